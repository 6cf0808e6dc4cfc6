import { expect } from '@playwright/test';

import { test, timeline } from '../support/chat';
import { button, field, openTab, openThread, row, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

test('check 5: feedback appears in the open Inbox within 5 seconds, as new', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const inbox = await open(manager, { wide: true });
    await openTab(inbox, 'Inbox');
    await expect(text(inbox, 'No feedback yet')).toBeVisible();

    await seed.rating(await seed.consumer(), place);

    await expect(row(inbox, COMPLAINT)).toBeVisible({ timeout: 5000 });
    await expect(row(inbox, COMPLAINT).getByText('New', { exact: true })).toBeVisible();
});

test('check 6: opening feedback marks it seen and takes away Edit and Delete', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    await seed.rating(consumer, await seed.place(manager));
    const guest = await open(consumer);
    await openThread(guest, 'My Feedback', COMPLAINT);
    await expect(button(guest, 'Edit')).toBeVisible();
    await expect(button(guest, 'Delete')).toBeVisible();

    const inbox = await open(manager, { wide: true });
    await openThread(inbox, 'Inbox', COMPLAINT);

    await expect(row(inbox, COMPLAINT)).toContainText('Seen');
    await expect(text(guest, /^Seen$/)).toBeVisible();
    await expect(button(guest, 'Edit')).toBeHidden();
    await expect(button(guest, 'Delete')).toBeHidden();
});

test('check 7: a reply reaches the consumer as a push and in the thread', async ({ seed, open }) => {
    const reply = 'Sorry, a fresh bowl is on its way.';
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    const { feedback } = await seed.rating(consumer, place);
    const pushes = await seed.phone(consumer, 'ios');
    const inbox = await open(manager, { wide: true });
    await openThread(inbox, 'Inbox', COMPLAINT);

    await field(inbox, 'Message').fill(reply);
    await button(inbox, 'Send').click();

    await expect
        .poll(pushes)
        .toMatchObject([{ title: place.name, body: 'You have a new message.', data: { feedbackId: feedback.id } }]);
    await expect(row(inbox, reply)).toContainText('In conversation');
    const guest = await open(consumer);
    await openThread(guest, 'My Feedback', reply);
    await expect(field(guest, 'Message')).toBeVisible();
    await expect(timeline(guest).getByText(reply)).toBeVisible();
    await expect(text(guest, 'In conversation')).toBeVisible();
    await expect(text(inbox, /^Read$/)).toBeVisible();
});
