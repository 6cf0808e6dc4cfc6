import { expect } from '@playwright/test';
import sharp from 'sharp';

import { test, timeline, write } from '../support/chat';
import { button, field, openTab, openThread, row, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

test('a thread opens with the rating and its photo, and a reward given there shows on both sides', async ({
    server,
    seed,
    open
}) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    const offer = { title: 'Free dessert', kind: 'gift', expiryDays: 30, stock: 2, auto: false };
    await seed.call(manager, 'POST', `/places/${place.id}/offers`, offer);
    const create = { width: 300, height: 400, channels: 3, background: 'orange' } as const;
    const body = new FormData();
    body.append('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]));
    const headers = { authorization: `Bearer ${consumer.sessionToken}` };
    const photo = await (await fetch(`${server.url}/api/v1/photos`, { method: 'POST', headers, body })).json();
    await seed.rating(consumer, place, { photoId: photo.id });
    const [inbox, guest] = [await open(manager), await open(consumer)];
    await openThread(inbox, 'Inbox', COMPLAINT);
    await openThread(guest, 'My Feedback', COMPLAINT);

    await button(inbox, 'Enlarge the photo').click();
    await expect(inbox.getByRole('img', { name: 'Photo', exact: true })).toHaveJSProperty('naturalWidth', 300);
    await button(inbox, 'Close').click();
    await button(inbox, 'Give a reward').click();
    await row(inbox, 'Free dessert').click();

    for (const page of [inbox, guest]) await expect(timeline(page)).toContainText(/Free dessert.*Ready to use/);
    await timeline(guest).getByRole('button', { name: 'Wallet' }).click();
    await expect(row(guest, 'Free dessert')).toBeVisible();
});

test('the manager asks whether it is solved, only the guest resolves, and either reopens', async ({ chat, open }) => {
    const [inbox, guest] = [await open(chat.manager), await open(chat.consumer)];
    await openThread(inbox, 'Inbox', COMPLAINT);
    await openThread(guest, 'My Feedback', COMPLAINT);
    await expect(button(inbox, 'Mark as resolved')).toBeHidden();

    await button(inbox, 'Someone is coming to you now.').click();
    await button(inbox, 'Is the problem solved?').click();
    await button(guest, 'No, not yet.').click();
    await expect(timeline(inbox)).toContainText('No, not yet.');
    await button(inbox, 'Is the problem solved?').click();
    await button(guest, "Yes, it's solved.").click();

    await button(inbox, 'Reopen').click();
    await button(guest, 'Mark as resolved').click();
    await expect(button(inbox, 'Reopen')).toBeVisible();
    await write(guest, 'Thanks again');
    await expect(timeline(inbox)).toContainText('Thanks again');
    await button(guest, 'Reopen').click();
    await expect(button(inbox, 'Reopen')).toBeHidden();
});

test('a double tap sends one ready reply, and a mouse reaches the ones out of sight', async ({ chat, open }) => {
    const inbox = await open(chat.manager);
    await openThread(inbox, 'Inbox', COMPLAINT);

    await button(inbox, 'Someone is coming to you now.').dblclick();
    await expect(button(inbox, 'Is the problem solved?')).toBeVisible();
    await button(inbox, 'More replies').dblclick();
    await button(inbox, 'Close').click();
    await expect(timeline(inbox).getByText('You', { exact: true })).toHaveCount(1);

    // As above a keyboard, where the replies keep to one line.
    await inbox.setViewportSize({ width: 390, height: 450 });
    await expect(button(inbox, 'More replies')).not.toBeInViewport();
    await expect(async () => {
        await inbox
            .getByTestId('scroll-forward')
            .filter({ visible: true })
            .click({ timeout: 1000 })
            .catch(() => null);
        await expect(button(inbox, 'More replies')).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass({ intervals: [0] });
});

test('a ready reply that changes under the finger is not sent', async ({ chat, open }) => {
    const [inbox, guest] = [await open(chat.manager), await open(chat.consumer)];
    await openThread(inbox, 'Inbox', COMPLAINT);
    await openThread(guest, 'My Feedback', COMPLAINT);
    await button(inbox, 'Someone is coming to you now.').click();

    await button(guest, 'Thank you.').hover();
    await guest.mouse.down();
    await button(inbox, 'Is the problem solved?').click();
    await button(guest, "Yes, it's solved.").hover();
    await guest.mouse.up();

    await write(guest, 'Still waiting');
    await expect(timeline(inbox)).toContainText('Still waiting');
    await expect(timeline(guest).getByText('You', { exact: true })).toHaveCount(1);
});

test('a block stops both sides until its maker lifts it, and a report reaches the operator', async ({
    chat,
    seed,
    open
}) => {
    const [inbox, guest] = [await open(chat.manager), await open(chat.consumer)];
    await openThread(inbox, 'Inbox', COMPLAINT);
    await openThread(guest, 'My Feedback', COMPLAINT);
    await field(inbox, 'Message').fill('Half a thought');

    await button(guest, 'More actions').click();
    await button(guest, 'Block').click();
    await expect(text(inbox, 'Messages in this conversation are blocked.')).toBeVisible();
    await expect(button(inbox, 'Unblock')).toBeHidden();
    await button(guest, 'Unblock').click();
    await expect(field(inbox, 'Message')).toHaveValue('Half a thought');

    await button(guest, 'More actions').click();
    await button(guest, 'Report this conversation').click();
    await field(guest, 'What is wrong?').fill(`Rude in ${chat.feedback.id}`);
    await guest.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
    await expect(text(guest, 'Reported. Thank you.')).toBeVisible();
    expect(await seed.list(await seed.operator(), '/operator/flags')).toContainEqual(
        expect.objectContaining({ reason: `Rude in ${chat.feedback.id}` })
    );
});

test('the Inbox filters by score, type, place and state, and by what needs a reply, live', async ({
    chat,
    seed,
    say,
    open
}) => {
    const { manager, feedback, consumer } = chat;
    const bakery = await seed.place(manager, 'Sample Bakery');
    await seed.rating(consumer, bakery, { score: 5, opinionType: 'praise', text: 'Lovely bread' });
    const inbox = await open(manager);
    await openTab(inbox, 'Inbox');
    const rows = inbox.getByRole('button', { name: 'Sample Guest' });

    for (const choice of ['5 stars', 'Praise', 'Sample Bakery']) {
        await button(inbox, 'Filters').click();
        await inbox.getByRole('radio', { name: choice }).click();
        await button(inbox, 'Show').click();
        await expect(rows).toHaveText([/Lovely bread/]);
        await inbox.getByRole('checkbox', { name: choice }).click();
        await expect(rows).toHaveCount(2);
    }

    await inbox.getByRole('checkbox', { name: 'Needs a reply' }).click();
    await expect(rows).toHaveText([/The soup was cold.*Waiting/]);
    await say(manager, feedback, 'Sorry!');
    await expect(text(inbox, 'Nothing matches these filters')).toBeVisible();
    await expect(text(inbox, /^under 1 min$/)).toBeVisible();
    await button(inbox, 'Clear filters').click();

    await button(inbox, 'Filters').click();
    await inbox.getByRole('radio', { name: 'Resolved' }).click();
    await button(inbox, 'Show').click();
    await seed.call(consumer, 'POST', `/feedback/${feedback.id}/resolve`);
    await expect(rows).toHaveText([/You: .?Sorry!.*Resolved/]);
    // The praise is no problem, so it doesn't count.
    await expect(text(inbox, /^100%$/)).toBeVisible();
});

test('a long thread opens at its end, pages back to the rating, and keeps the place when more comes', async ({
    chat: { manager, consumer, feedback },
    say,
    open
}) => {
    const lines = Array.from({ length: 110 }, (_, at) => `Line ${at + 1}`);
    await say(consumer, feedback, ...lines);
    const inbox = await open(manager);
    await openThread(inbox, 'Inbox', 'Line 110');
    const line = (number: number) => timeline(inbox).getByText(`Line ${number}`, { exact: true });
    await expect(line(110)).toBeInViewport();

    await timeline(inbox).hover();
    await expect(async () => {
        await inbox.mouse.wheel(0, -1500);
        await expect(line(1)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await expect(timeline(inbox).getByText(/^Line \d+$/)).toHaveText(lines);

    await say(consumer, feedback, 'Line 111');
    await expect(line(111)).toBeAttached();
    await expect(line(1)).toBeInViewport();
    await button(inbox, 'Go to the newest message').click();
    await expect(line(111)).toBeInViewport();
});
