import { expect } from '@playwright/test';

import { test as base } from '../support/fixtures';
import { attachPhoto, radio, sidewaysPhoto, WORDS } from '../support/rating';
import { button, field, openThread, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

import type { Page } from '@playwright/test';
import type { Feedback } from '@quietword/contract';

interface Editing {
    guest: Page;
    received: () => Promise<Feedback[]>;
    openAsManager: () => Promise<unknown>;
}

const test = base.extend<{ editing: Editing }>({
    async editing({ seed, open }, use) {
        const [manager, consumer] = [await seed.manager(), await seed.consumer()];
        const { feedback } = await seed.rating(consumer, await seed.place(manager));
        const guest = await open(consumer);
        await openThread(guest, 'My Feedback', COMPLAINT);
        await button(guest, 'Edit').click();
        await use({
            guest,
            received: () => seed.list<Feedback>(manager, '/feedback'),
            openAsManager: () => seed.call(manager, 'POST', `/feedback/${feedback.id}/open`)
        });
    }
});

test('an edit survives a reload, and adds or removes the photo', async ({ editing: { guest, received } }) => {
    await radio(guest, '3 stars').click();
    await field(guest, WORDS).fill('The soup was lukewarm.');
    await attachPhoto(guest, await sidewaysPhoto(400, 300));
    await expect(button(guest, 'Remove photo')).toBeVisible();
    await guest.reload();
    await button(guest, 'Save').click();
    await expect(field(guest, 'Message')).toBeVisible();
    expect(await received()).toMatchObject([
        { score: 3, text: 'The soup was lukewarm.', photoUrl: expect.any(String) }
    ]);

    await button(guest, 'Edit').click();
    await button(guest, 'Remove photo').click();
    await button(guest, 'Save').click();
    await expect(field(guest, 'Message')).toBeVisible();
    expect(await received()).toMatchObject([{ score: 3, photoUrl: null }]);
});

test('an edit that loses the race with the manager is offered as a message', async ({ editing }) => {
    const { guest, received, openAsManager } = editing;
    await field(guest, WORDS).fill('The soup was frozen.');
    await attachPhoto(guest, await sidewaysPhoto(400, 300));
    await expect(button(guest, 'Remove photo')).toBeVisible();
    await guest.route(/\/api\/v1\/feedback\/[^/]+$/, async (route) => {
        if (route.request().method() === 'PATCH') await openAsManager();
        await route.continue();
    });

    await button(guest, 'Save').click();

    await expect(text(guest, 'The business has opened this feedback')).toBeVisible();
    await expect(text(guest, "Messages can't carry a photo.")).toBeVisible();
    await button(guest, 'Send as a message').click();
    await expect.poll(received).toMatchObject([{ text: COMPLAINT, lastMessage: { text: 'The soup was frozen.' } }]);
});

test('a late change of stars alone is put into words', async ({ editing: { guest, received, openAsManager } }) => {
    await radio(guest, '1 star').click();
    await openAsManager();

    await button(guest, 'Send as a message').click();

    await expect.poll(received).toMatchObject([{ lastMessage: { text: '1 star' } }]);
});

test('an edit that was left is found again from its thread, and sent whole', async ({ editing }) => {
    const { guest, received, openAsManager } = editing;
    await radio(guest, '1 star').click();
    await field(guest, WORDS).fill('The soup was frozen.');
    await button(guest, 'Back').click();
    await openAsManager();

    await button(guest, 'Show changes').click();
    await button(guest, 'Send as a message').click();

    await expect.poll(received).toMatchObject([{ lastMessage: { text: '1 star The soup was frozen.' } }]);
    await expect(button(guest, 'Show changes')).toHaveCount(0);
});

test("a guest's own message ends editing, and nobody is said to have opened it", async ({ editing: { guest } }) => {
    await radio(guest, '1 star').click();
    await button(guest, 'Back').click();
    await field(guest, 'Message').fill('Hello?');
    await button(guest, 'Send').click();

    await button(guest, 'Show changes').click();

    await expect(text(guest, "The conversation has begun, so this feedback can't be changed.")).toBeVisible();
});
