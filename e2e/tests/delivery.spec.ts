import { expect, type Page } from '@playwright/test';

import { playDesktop, tapLine, test, timeline, write } from '../support/chat';
import { button, field, openTab, openThread, row, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

import type { Feedback, Message } from '@quietword/contract';

const banner = (page: Page) => text(page, "You're offline. Showing what is saved.").first();

async function throughLine(page: Page) {
    const setLine = await tapLine(page);
    await page.goto(page.url());
    await openThread(page, 'Inbox', COMPLAINT);
    await expect(page.getByRole('status').filter({ hasText: 'Seen' })).toBeVisible();
    return setLine;
}

test('with the server down, the Inbox and the thread show what is saved, and a reply waits', async ({
    chat: { manager, consumer, feedback },
    say,
    open
}) => {
    const inbox = await open(manager);
    const setLine = await throughLine(inbox);
    await say(consumer, feedback, 'Table 4');
    await inbox.waitForFunction(() => Object.values(localStorage).some((json) => /"threads".*Table 4/.test(json)));

    await setLine('down');
    await write(inbox, 'On my way');
    await inbox.reload();
    await expect(banner(inbox)).toBeVisible();
    await expect(timeline(inbox)).toContainText(/The soup was cold.*Table 4.*On my way.*Waiting to send/);
    await button(inbox, 'Back').click();
    await expect(row(inbox, 'On my way')).toContainText('Waiting to send');

    await setLine('up');
    await expect(row(inbox, 'On my way')).toContainText('In conversation');
    await expect(row(inbox, 'On my way')).not.toContainText('Waiting');
    await expect(banner(inbox)).toBeHidden();
});

test('a server that is only slow shows the banner too, and the reply arrives once', async ({ chat, seed, open }) => {
    const inbox = await open(chat.manager);
    const setLine = await throughLine(inbox);

    await setLine('silent');
    await write(inbox, 'On my way');
    await expect(banner(inbox)).toBeVisible();
    await setLine('up');

    await expect(timeline(inbox)).toContainText(/On my way.*Sent/);
    await expect(banner(inbox)).toBeHidden();
    expect(await seed.list(chat.consumer, `${chat.path}/messages`)).toHaveLength(1);
});

test('a refused message says why, also in the Inbox, and can be sent again or deleted', async ({
    chat,
    seed,
    open
}) => {
    const inbox = await open(chat.manager);
    const setLine = await throughLine(inbox);
    await setLine('down');
    await write(inbox, 'Sorry about that');
    await write(inbox, 'Second thoughts');
    await seed.call(chat.consumer, 'PUT', `${chat.path}/block`);
    await setLine('up');

    await expect(button(inbox, 'Try again')).toHaveCount(2);
    await expect(timeline(inbox)).toContainText('Not sentMessages in this conversation are blocked.');
    await button(inbox, 'Back').click();
    await inbox.setViewportSize({ width: 390, height: 400 });
    await row(inbox, 'Not sent').click();
    await expect(button(inbox, 'Try again').last()).toBeInViewport();
    await seed.call(chat.consumer, 'DELETE', `${chat.path}/block`);
    for (const name of ['Delete', 'Try again']) {
        await button(inbox, name).last().click();
        await expect(timeline(inbox)).toBeFocused();
    }

    await expect(timeline(inbox)).toContainText(/Sorry about that.*Sent$/);
    expect(await seed.list(chat.consumer, `${chat.path}/messages`)).toMatchObject([{ text: 'Sorry about that' }]);
});

test('words written to a thread that is then deleted stay until they are discarded', async ({ chat, seed, open }) => {
    const guest = await open(chat.consumer);
    const setLine = await tapLine(guest);
    await guest.goto(guest.url());
    await openThread(guest, 'My Feedback', COMPLAINT);
    await setLine('down');
    await write(guest, 'Table 4');
    await field(guest, 'Message').fill('And the bread');
    await seed.call(chat.consumer, 'DELETE', chat.path);
    await setLine('up');
    await expect(field(guest, 'Message')).toHaveCount(0);

    await button(guest, 'Back').click();
    await guest.reload();
    const notice = text(guest, 'A conversation was deleted before this was sent.');
    await expect(notice.locator('../..')).toContainText('Table 4And the bread');
    await button(guest, 'Discard').click();
    await expect(notice).toHaveCount(0);
    expect(await guest.evaluate(() => Object.values(localStorage).join())).not.toMatch(/Table 4|the bread/);
});

test('two tabs share drafts and unsent messages, and one sends what the other left', async ({ chat, seed, open }) => {
    const first = await open(chat.manager);
    const second = await first.context().newPage();
    await second.goto(first.url());
    const lines = [await throughLine(first), await throughLine(second)];
    for (const setLine of lines) await setLine('down');

    await field(first, 'Message').fill('Begun here');
    await expect(field(second, 'Message')).toHaveValue('Begun here');
    await write(second, 'Begun here, ended there');
    await expect(timeline(first)).toContainText('ended there');
    await write(first, 'From the first tab');
    await expect(timeline(second)).toContainText('From the first tab');
    await first.close();
    await lines[1]('up');

    await expect(timeline(second)).toContainText(/From the first tab.*Sent$/);
    expect((await seed.list<Message>(chat.consumer, `${chat.path}/messages`)).map(({ text }) => text)).toEqual([
        'Begun here, ended there',
        'From the first tab'
    ]);
});

test('in a background tab a message stays unread, counts in the title, and notifies with a sound', async ({
    chat: { manager, consumer, place, feedback, path },
    seed,
    say,
    open
}) => {
    const inbox = await open(manager);
    const desktop = await playDesktop(inbox);
    await inbox.goto(inbox.url());
    await openTab(inbox, 'Inbox');
    await expect(inbox).toHaveTitle(/^\(1\) Inbox/);
    await button(inbox, 'Turn on').click();
    await row(inbox, COMPLAINT).click();
    await expect(inbox).toHaveTitle(/^Inbox/);

    await desktop.hide(true);
    await say(consumer, feedback, 'Anyone there?');
    await expect.poll(desktop.notices).toEqual([`${place.name}: 2 stars\nYou have a new message.`]);
    await expect(inbox).toHaveTitle(/^\(1\) /);
    expect(await desktop.chimes()).toBe(1);
    expect((await seed.call<Feedback>(manager, 'GET', path)).unreadCount).toBe(1);
    await desktop.hide(false);
    await expect(inbox).toHaveTitle(/^Inbox/);

    await desktop.hide(true);
    await seed.rating(await seed.consumer(), place, { text: 'No napkins' });
    await expect.poll(desktop.notices).toContain(`${place.name}: 2 stars\nYou have new feedback.`);
    await desktop.clickLastNotice();
    await expect(timeline(inbox)).toContainText('No napkins');
});

test('when a guest deletes their account in mid-chat, the thread says so and the Inbox goes on', async ({
    chat: { manager, consumer, place },
    seed,
    open
}) => {
    await seed.rating(await seed.consumer(), place, { text: 'No napkins' });
    const inbox = await open(manager, { wide: true });
    await openThread(inbox, 'Inbox', COMPLAINT);
    await write(inbox, 'Which table?');
    await expect(timeline(inbox)).toContainText('Sent');

    await seed.call(consumer, 'DELETE', '/me');

    await expect(text(inbox, 'This is no longer available.')).toBeVisible();
    await inbox.reload();
    await expect(text(inbox, 'This is no longer available.')).toBeVisible();
    await expect(inbox.getByRole('button', { name: 'Sample Guest' })).toHaveText([/No napkins/]);
});
