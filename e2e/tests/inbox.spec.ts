import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { tapLine, test, timeline } from '../support/chat';
import { button, openTab, openThread, row, text } from '../support/screens';
import { COMPLAINT, type Seed } from '../support/seed';

import type { Feedback, Invitation, Place, Session, Spot } from '@quietword/contract';

const band = (page: Page) => page.getByRole('button', { name: /waiting, the longest/ });
const rows = (page: Page) => page.getByRole('button', { name: 'Sample Guest' });

const spotsAt = async (seed: Seed, owner: Session, { id }: Place, labels: string) =>
    (await seed.call<{ items: Spot[] }>(owner, 'POST', `/places/${id}/spots`, { kind: 'table', labels })).items;

async function memberOf(seed: Seed, owner: Session, { id }: Place) {
    const member = await seed.manager();
    await seed.call(member, 'PATCH', '/me', { displayName: 'Sample Waiter' });
    const { token } = await seed.call<Invitation>(owner, 'POST', `/places/${id}/invitations`);
    await seed.call(member, 'POST', '/invitations/accept', { token });
    return member;
}

test('a member takes a thread, the owner takes over and handles it, and the guest says it is solved', async ({
    chat,
    seed,
    open
}) => {
    const member = await open(await memberOf(seed, chat.manager, chat.place));
    const [owner, guest] = [await open(chat.manager), await open(chat.consumer)];
    for (const page of [member, owner]) await openThread(page, 'Inbox', COMPLAINT);
    await openThread(guest, 'My Feedback', COMPLAINT);

    await button(member, "I'm on it").click();
    await button(member, "We're sorry about this.").click();
    for (const page of [owner, guest])
        await expect(timeline(page)).toContainText(/Sample Waiter.? is on it.*Sample WaiterWe're sorry/);
    await button(owner, 'Take over').click();
    await expect(button(member, 'Take over')).toBeVisible();

    await button(owner, 'Handled').click();
    await expect(text(guest, /^Is the problem solved/)).toBeVisible();
    await button(guest, 'No, not yet.').click();
    await button(owner, 'Handled').click();
    await button(guest, "Yes, it's solved.").click();
    await expect(timeline(member)).toContainText(
        /Marked as handled by .?Sample Manager.*Marked as resolved by .?Sample Guest/
    );
});

test('a leak under five stars reads as a problem, at the spot of the second scan', async ({ server, seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    const [first, second] = await spotsAt(seed, manager, place, '1, 12');
    const praise = { score: 5, opinionType: 'praise', text: 'Lovely', spotCode: first.code } as const;
    const { feedback } = await seed.rating(consumer, place, praise);
    await seed.call(consumer, 'POST', `/feedback/${feedback.id}/resolve`);
    const [inbox, guest] = [await open(manager), await open(consumer)];
    await openTab(inbox, 'Inbox');
    await expect(row(inbox, 'Table 1')).toContainText('Praise');

    await guest.goto(`${server.url}/thread/${feedback.id}?spotCode=${second.code}`);
    await button(guest, 'Something else is wrong').click();
    await button(guest, 'The room').click();
    await button(guest, 'A leak or a blocked drain').click();

    await expect(row(inbox, 'Table 12')).toContainText(/A leak or a blocked drain.*In conversation.*Waiting/);
    await expect(row(inbox, 'Table 12')).not.toContainText('Praise');
    await row(inbox, 'Table 12').click();
    await expect(timeline(inbox)).toContainText('Reopened by');
    await expect(button(inbox, "We're fixing this right now.")).toBeInViewport();
});

test('the band opens an urgent call before a longer wait, and its guest is told not to wait', async ({
    chat,
    seed,
    open
}) => {
    const [spot] = await spotsAt(seed, chat.manager, chat.place, '7');
    const caller = await seed.consumer();
    const inbox = await open(chat.manager);
    await inbox.setViewportSize({ width: 320, height: 640 });
    await openTab(inbox, 'Inbox');
    await seed.call(caller, 'POST', '/calls', {
        clientId: randomUUID(),
        spotCode: spot.code,
        phraseKeys: ['problem.fainted']
    });
    await seed.rating(await seed.consumer(), chat.place, { text: 'No napkins' });

    await expect(band(inbox)).toContainText(/Urgent.*3 waiting/);
    await expect(rows(inbox).first()).toContainText('No napkins');
    await band(inbox).click();
    await expect(rows(inbox).first()).toContainText(/Table 7.*Urgent · Someone has fainted/);
    await expect(rows(inbox).nth(1)).toContainText(COMPLAINT);

    await rows(inbox).first().click();
    const replies = inbox.getByRole('group', { name: 'Ready replies' }).getByRole('button');
    await expect(replies).toHaveCount(4);
    for (const reply of await replies.all()) await expect(reply).toBeInViewport({ ratio: 1 });
    const guest = await open(caller);
    await openThread(guest, 'My Feedback', 'fainted');
    await expect(guest.getByRole('alert')).toContainText('call the emergency number');
});

test('a promise of money asks once, and a number travels with its phrase', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const { feedback } = await seed.rating(consumer, await seed.place(manager), { phraseKeys: ['problem.cold'] });
    const sent = () => seed.list(consumer, `/feedback/${feedback.id}/messages`);
    const inbox = await open(manager);
    await openThread(inbox, 'Inbox', COMPLAINT);

    await button(inbox, "We'll replace it at no charge.").click();
    await expect(text(inbox, 'Send this promise?')).toBeVisible();
    expect(await sent()).toEqual([]);
    await inbox.getByRole('dialog').getByRole('button', { name: 'Send', exact: true }).click();
    await button(inbox, 'More replies').click();
    await button(inbox, "What we'll do").click();
    await inbox
        .getByRole('dialog')
        .getByRole('button', { name: /It will take about/ })
        .click();
    await inbox.getByRole('dialog').getByRole('button', { name: /^10\b/ }).click();

    await expect
        .poll(sent)
        .toMatchObject([{ phraseKey: 'reply.replace' }, { phraseKey: 'reply.inMinutes', phraseValue: 10 }]);
    await expect(timeline(inbox)).toContainText('It will take about 10 minutes.');
});

test('a reload keeps the filters, also beside an open thread', async ({ chat, seed, open }) => {
    await seed.rating(await seed.consumer(), chat.place, { score: 5, opinionType: 'praise', text: 'Lovely bread' });
    const inbox = await open(chat.manager, { wide: true });
    await openTab(inbox, 'Inbox');
    await button(inbox, 'Filters').click();
    await inbox.getByRole('radio', { name: 'Praise' }).click();
    await button(inbox, 'Show').click();

    await inbox.reload();
    await expect(rows(inbox)).toHaveText([/Lovely bread/]);
    await row(inbox, 'Lovely bread').click();
    await expect(inbox).toHaveURL(/thread.*opinionType=praise/);
    await inbox.reload();
    await expect(rows(inbox)).toHaveText([/Lovely bread/]);
    await inbox.getByRole('checkbox', { name: 'Praise' }).click();
    await inbox.getByRole('checkbox', { name: 'Unread' }).click();
    await expect(rows(inbox)).toHaveText([/The soup was cold/]);
    await expect(inbox).toHaveURL(/\?unread=true$/);
});

test('an arrival leaves a scrolled list where it is, and paging resumes when the connection returns', async ({
    chat,
    seed,
    open
}) => {
    const guests = await Promise.all([1, 2, 3, 4, 5, 6].map(() => seed.consumer()));
    for (let round = 0; round < 10; round++) {
        const place = await seed.place(chat.manager);
        for (const [at, guest] of guests.entries()) {
            const { feedback } = await seed.rating(guest, place, { text: `Item ${round}-${at}` });
            await seed.call(chat.manager, 'POST', `/feedback/${feedback.id}/open`);
        }
    }
    const inbox = await open(chat.manager);
    const setLine = await tapLine(inbox);
    await inbox.goto(inbox.url());
    await openTab(inbox, 'Inbox');
    const scrollTo = (words: string) =>
        expect(async () => {
            await inbox.mouse.move(200, 500);
            await inbox.mouse.wheel(0, 400);
            await expect(row(inbox, words)).toBeInViewport({ timeout: 200 });
        }).toPass({ intervals: [0] });
    await scrollTo('Item 7-3');
    const before = await row(inbox, 'Item 7-3').boundingBox();

    await seed.rating(guests[0], chat.place);
    await expect(band(inbox)).toContainText('62 waiting');
    await expect
        .poll(async () => Math.abs((await row(inbox, 'Item 7-3').boundingBox())!.y - before!.y))
        .toBeLessThan(3);

    await setLine('down');
    await scrollTo('Item 1-4');
    await expect(button(inbox, 'Try again')).toBeVisible();
    await setLine('up');
    await expect(row(inbox, 'Item 1-3')).toBeAttached();
});

test('a message stays unread while its reader has scrolled back', async ({ chat, seed, say, open }) => {
    const { manager, consumer, feedback, path } = chat;
    await say(consumer, feedback, ...Array.from({ length: 25 }, (_, at) => `Line ${at + 1}`));
    const unread = async () => (await seed.call<Feedback>(manager, 'GET', path)).unreadCount;
    const inbox = await open(manager);
    await openThread(inbox, 'Inbox', 'Line 25');
    await expect.poll(unread).toBe(0);
    await timeline(inbox).hover();
    await inbox.mouse.wheel(0, -600);
    await expect(button(inbox, 'Go to the newest message')).toBeVisible();

    await say(consumer, feedback, 'Hello?');
    await expect(inbox).toHaveTitle(/^\(1\)/);
    await expect(timeline(inbox)).toContainText('Hello?');
    expect(await unread()).toBe(1);
    await button(inbox, 'Go to the newest message').click();
    await expect.poll(unread).toBe(0);
});

test('removal closes the thread that a member has open, and a suspended guest cannot be written to', async ({
    chat,
    seed,
    open
}) => {
    const session = await memberOf(seed, chat.manager, chat.place);
    const [member, owner] = [await open(session), await open(chat.manager)];
    for (const page of [member, owner]) await openThread(page, 'Inbox', COMPLAINT);
    await expect(timeline(member)).toContainText(COMPLAINT);

    await seed.call(chat.manager, 'DELETE', `/places/${chat.place.id}/members/${session.user.id}`);
    await expect(text(member, 'This is no longer available.')).toBeVisible();
    expect(await member.evaluate(() => Object.values(localStorage).join())).not.toContain(COMPLAINT);

    await seed.call(await seed.operator(), 'POST', `/operator/users/${chat.consumer.user.id}/review`, {
        suspended: true,
        reason: 'Sample'
    });
    await expect(text(owner, /other side is suspended/)).toBeVisible();
});
