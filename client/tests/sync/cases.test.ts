import { randomUUID } from 'node:crypto';

import { durations } from '@quietword/contract';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { serverNow } from '../../src/api/serverClock';
import {
    clientOf,
    eventually,
    newPhone,
    newPlace,
    newThread,
    newUser,
    photos,
    rate,
    ratingOf,
    runServer
} from './harness';

runServer();
afterEach(() => void vi.restoreAllMocks());

const MINUTE_MS = 60_000;
const realNow = Date.now;
const setClockBy = (ms: number) => vi.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
const textsOf = (messages) => messages.map(({ text }) => text);
const times = <Item>(count: number, make: () => Promise<Item>) => Promise.all(Array.from({ length: count }, make));

function formWithNoPicture() {
    const form = new FormData();
    form.append('photo', new Blob(['No picture']), 'photo.jpg');
    return form;
}

describe('the outbox', () => {
    test('a rating whose reply is lost gives one feedback and one reward', async () => {
        const [guest, owner] = [await newPhone('consumer'), await newUser('business')];
        const id = await newPlace(owner);
        const body = { title: 'Free coffee', kind: 'gift', expiryDays: 30, auto: true };
        await owner.call('createOffer', { params: { id }, body });
        await eventually(() => expect(guest.status()).toBe('online'));
        // Neither the reply nor the socket tells of the first try.
        guest.network.strikes = (fault) => guest.network.delivered.length === 1 && /reply lost|coming in/.test(fault);

        await guest.conversations.outbox.add(ratingOf(id));

        await eventually(() => expect([guest.queued().length, guest.cached().length]).toEqual([0, 1]));
        expect(guest.network.delivered).toHaveLength(2);
        expect((await guest.call('listRewards', { query: {} })).items).toHaveLength(1);
    });

    test('a slow clock changes neither the order of messages nor the 2 hours of a queued rating', async () => {
        setClockBy(-5 * MINUTE_MS);
        const { guest, owner, id } = await newThread();
        expect(Math.abs(serverNow() - realNow())).toBeLessThan(MINUTE_MS);
        await owner.say(id, 'First');
        await eventually(() => expect(guest.thread(id)).toHaveLength(1));
        await guest.say(id, 'Second');
        await eventually(() => expect(textsOf(guest.thread(id))).toEqual(['First', 'Second']));

        guest.network.cut();
        await guest.conversations.outbox.add(ratingOf(await newPlace(owner), 'Too late'));
        setClockBy(-3 * MINUTE_MS);
        await guest.conversations.outbox.add(ratingOf(await newPlace(owner), 'Just in time'));
        setClockBy(-4 * MINUTE_MS + durations.queuedRatingMs);
        await guest.restart();
        await eventually(() => expect(guest.queued()[0].failure).toEqual({ code: 'too_old' }));
        guest.network.mend();

        await eventually(() => expect(guest.cached()[0].text).toBe('Just in time'));
        await eventually(() => expect(guest.queued()).toMatchObject([{ rating: { text: 'Too late' } }]));
    });

    test("a rating that A queued is neither shown nor sent as B's, and goes when A returns", async () => {
        const owner = await newUser('business');
        const a = await newPhone('consumer');
        a.network.cut();
        await a.conversations.outbox.add(ratingOf(await newPlace(owner)));
        a.conversations.close();

        const b = await newPhone('consumer', a.stored);
        await eventually(() => expect(b.status()).toBe('online'));
        expect([b.queued(), b.cached(), b.network.delivered]).toEqual([[], [], []]);

        a.network.mend();
        await a.restart();
        await eventually(() => expect(a.cached()).toMatchObject([{ consumerId: a.id }]));
    });

    test('typed messages to a thread that was deleted meanwhile are handed back, and ready replies are dropped', async () => {
        const { guest, owner, id } = await newThread();
        owner.network.cut();
        await owner.say(id, 'Sorry');
        const ready = { feedbackId: id, text: 'Is the problem solved?', phraseKey: 'settled.ask' };
        await owner.conversations.outbox.add({ kind: 'message', clientId: randomUUID(), message: ready });
        await guest.call('deleteFeedback', { params: { id } });
        owner.network.mend();

        await eventually(() => expect([owner.cached(), owner.queued()]).toEqual([[], []]));
        expect(owner.stranded()).toEqual(['Sorry']);
    });

    test('a message to a thread that the server never had is handed back too', async () => {
        const guest = await newPhone('consumer');
        await guest.say(randomUUID(), 'Hello?');

        await eventually(() => expect([guest.queued(), guest.stranded()]).toEqual([[], ['Hello?']]));
    });

    test.each([
        ['is gone from the device', () => null],
        ['the server refuses', formWithNoPicture]
    ])('a rating with a photo that %s arrives, and its guest is told', async (_, formOf) => {
        const [guest, owner] = [await newPhone('consumer'), await newUser('business')];
        photos.formOf.mockResolvedValueOnce(formOf());

        await guest.conversations.outbox.add({ ...ratingOf(await newPlace(owner)), photoUri: 'soup.jpg' });

        await eventually(() => expect(guest.onPhotoLeftOut.mock.calls).toEqual([['Sample café']]));
        expect(guest.cached()).toMatchObject([{ text: 'The soup was cold.', photoUrl: null }]);
    });
});

describe('catching up', () => {
    test('a reply that came during a disconnect appears once, and is told as news', async () => {
        const { guest, owner, id } = await newThread();
        const changes = [];
        guest.conversations.onChanges((batch) => changes.push(...batch));
        guest.network.cut();
        await eventually(() => expect(guest.status()).toBe('offline'));
        await owner.say(id, 'Sorry');
        await eventually(() => expect(owner.queued()).toEqual([]));
        setClockBy(10 * MINUTE_MS);
        guest.network.mend();

        await eventually(() => expect(textsOf(guest.thread(id))).toEqual(['Sorry']));
        expect(changes).toMatchObject([{ before: { unreadCount: 0 }, after: { unreadCount: 1 } }]);
    });

    test('1,001 changes while the app is away all arrive', async () => {
        const { guest, owner, id } = await newThread();
        const [guests, places] = [await times(10, () => newUser('consumer')), await times(100, () => newPlace(owner))];
        owner.network.cut();
        const rated = [];
        for (const place of places) rated.push(...(await Promise.all(guests.map((each) => rate(each, place, '')))));
        await guest.call('deleteFeedback', { params: { id } });
        owner.network.mend();

        const idsOf = (items) => items.map((item) => item.id).sort();
        await eventually(() => expect(idsOf(owner.cached())).toEqual(idsOf(rated)));
        expect(rated).toHaveLength(1000);
    });

    test('a refresh while offline leaves the cached list, after a restart too', async () => {
        const { owner, id } = await newThread();
        await eventually(() => expect([...owner.stored.values()].join()).toContain(id));
        owner.network.cut();
        await owner.restart();

        await expect(owner.conversations.sync.loadPage({}, 'first')).rejects.toMatchObject({ code: 'offline' });
        expect(owner.cached()).toMatchObject([{ id }]);
    });

    test('a thread that the socket brought only the end of is filled in when it opens', async () => {
        const { guest, owner, id } = await newThread();
        for (const text of ['One', 'Two']) await guest.say(id, text);
        await eventually(() => expect(owner.thread(id)).toHaveLength(2));
        owner.conversations.cache.setState({ threads: new Map([[id, owner.thread(id).slice(1)]]) });

        await owner.conversations.threads.load(id);
        expect(textsOf(owner.thread(id))).toEqual(['One', 'Two']);
    });
});

describe('the session', () => {
    async function withOutdatedToken() {
        const { session, network, id } = await newUser('consumer');
        const transport = vi.fn(network.transport);
        const { call } = clientOf(transport, { ...session, sessionToken: randomUUID() });
        const refreshes = () => transport.mock.calls.filter(([route]) => route.path === '/auth/refresh').length;
        return { id, network, call, refreshes };
    }

    test('five calls that get 401 together share one refresh', async () => {
        const { id, call, refreshes } = await withOutdatedToken();
        expect(await times(5, () => call('getMe', {}))).toMatchObject(Array(5).fill({ id }));
        expect(refreshes()).toBe(1);
    });

    test('the user stays signed in when the reply to a refresh is lost', async () => {
        const { id, network, call } = await withOutdatedToken();
        network.strikes = (fault, path) => fault === 'reply lost' && path === '/auth/refresh';
        await expect(call('getMe', {})).rejects.toMatchObject({ code: 'offline' });
        network.mend();
        expect(await call('getMe', {})).toMatchObject({ id });
    });
});
