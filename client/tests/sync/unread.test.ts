import { expect, test } from 'vitest';

import { listOf } from '../../src/sync/sync';
import { eventually, join, newPhone, newPlace, newThread, newUser, rate, runServer } from './harness';

runServer();

const times = <Item>(count: number, make: () => Promise<Item>) => Promise.all(Array.from({ length: count }, make));

test('the count of unread threads is exact though most are not cached, and what waits pages from the longest wait', async () => {
    const owner = await newPhone('business');
    owner.network.cut();
    const [guests, places] = [await times(3, () => newUser('consumer')), await times(37, () => newPlace(owner))];
    const rated = [];
    for (const place of places) for (const guest of guests) rated.push({ guest, ...(await rate(guest, place)) });
    owner.conversations.close();
    owner.stored.clear();
    owner.network.mend();
    await owner.restart();

    await eventually(() => expect([owner.unread(), owner.cached().length]).toEqual([111, 50]));
    await owner.call('openFeedback', { params: { id: rated[0].id }, body: {} });
    await eventually(() => expect(owner.unread()).toBe(110));
    await rated[1].guest.call('deleteFeedback', { params: { id: rated[1].id } });
    await eventually(() => expect(owner.unread()).toBe(109));

    const { sync, cache } = owner.conversations;
    const waiting = () => listOf(cache.getState(), { needsReply: true }).map(({ id }) => id);
    const expected = rated.filter((_, at) => at !== 1).map(({ id }) => id);
    await sync.loadPage({ needsReply: true }, 'first');
    expect(waiting()).toEqual(expected.slice(0, 50));
    for (let page = 0; page < 2; page++) await sync.loadPage({ needsReply: true }, 'next');
    expect(waiting()).toEqual(expected);
});

test.each([
    ['is read once the connection returns', false],
    ['leaves what came meanwhile unread', true]
])('a message read offline %s', async (_, writesAgain) => {
    const { guest, owner, id } = await newThread();
    await guest.say(id, 'Table 4');
    await eventually(() =>
        expect([owner.thread(id).length, owner.cached()[0].unreadCount, owner.unread()]).toEqual([1, 1, 1])
    );
    owner.network.cut();

    owner.look(id);
    await eventually(() => expect(owner.unread()).toBe(0));
    await eventually(() => expect([...owner.stored.values()].join()).toContain('"upTo"'));
    await owner.restart();
    if (writesAgain) await guest.say(id, 'Hello?');
    await eventually(() => expect(guest.queued()).toEqual([]));
    owner.network.mend();

    await eventually(() => expect(guest.cached()[0].ownerReadSeq).toBe(1));
    await eventually(() => expect(owner.conversations.cache.getState().seen).toEqual({}));
    expect(await owner.call('getUnread', {})).toEqual({ count: Number(writesAgain) });
    await eventually(() => expect(owner.unread()).toBe(Number(writesAgain)));
});

test.each([
    ['at once', false],
    ['when they are back', true]
])("a removed member's phone forgets the place %s, and keeps their own", async (_, isAway) => {
    const { guest, owner, placeId, id } = await newThread();
    const member = await newPhone('business');
    const own = await rate(guest, await newPlace(member));
    await join(member, owner, placeId);
    await guest.say(id, 'Private words');
    await eventually(() => expect([member.cached().length, member.unread()]).toEqual([2, 2]));
    await member.conversations.threads.load(id).catch(() => null);
    await eventually(() => expect([...member.stored.values()].join()).toContain('Private words'));
    if (isAway) member.network.cut();

    await owner.call('removeMember', { params: { id: placeId, userId: member.id } });
    member.network.mend();

    await eventually(() => expect([member.cached().map((item) => item.id), member.unread()]).toEqual([[own.id], 1]));
    await eventually(() => expect([...member.stored.values()].join()).not.toContain('Private words'));
    expect(member.thread(id)).toEqual([]);
});
