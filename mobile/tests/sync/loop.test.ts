import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { durations } from '@quietword/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createTransport } from '@util/api/transport';
import { newestFirst } from '@util/loop/cache';

import { clientOf, newPhone, newPlace, ratingOf, startServer } from './harness';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 30 });
const queued = (phone) => phone.loop.outbox.store.getState().items;
const cached = (phone) => [...phone.loop.cache.getState().feedback.values()].sort(newestFirst);
const withoutReadAt = (messages) => messages.map((message) => ({ ...message, readAt: null }));

const step = fc.record({
    does: fc.constantFrom('rate', 'say', 'say', 'say', 'read', 'resolve', 'restart', 'wait'),
    side: fc.nat(1),
    target: fc.nat(1)
});

test('through drops, repeats and restarts, each word arrives once and in order, and the cache equals a fresh fetch', async () => {
    const runs = fc.asyncProperty(
        fc.array(step, { minLength: 20, maxLength: 40 }),
        fc.array(fc.nat(4), { minLength: 150, maxLength: 150 }),
        async (steps, luck) => {
            const losses = luck.map((value) => value === 0);
            const network = { loses: () => losses.pop() ?? false };
            const phones = [await newPhone(server, 'consumer', network), await newPhone(server, 'business', network)];
            const [guest, owner] = phones;
            const unrated = [
                await newPlace(server, owner),
                await newPlace(server, owner),
                await newPlace(server, owner)
            ];
            const said = [];
            let rated = 1;
            await guest.loop.outbox.add(ratingOf(unrated.pop()));
            await eventually(() => expect(phones.map((phone) => cached(phone).length)).toEqual([1, 1]));

            for (const { does, side, target } of steps) {
                const phone = phones[side];
                const feedbackId = (cached(phone)[target] ?? cached(phone)[0])?.id;
                const upTo = phone.loop.cache.getState().threads.get(feedbackId)?.at(-1)?.id;
                if (does === 'rate' && unrated.length > 0)
                    await guest.loop.outbox.add(ratingOf(unrated.pop())).then(() => rated++);
                if (does === 'say' && feedbackId) {
                    const text = `Message ${said.length}`;
                    said.push({ feedbackId, senderId: phone.session.user.id, text });
                    await phone.loop.outbox.add({
                        kind: 'message',
                        clientId: randomUUID(),
                        message: { feedbackId, text }
                    });
                }
                if (does === 'read' && upTo)
                    await phone.loop.connection.request('message:read', { feedbackId, upTo }).catch(() => null);
                if (does === 'resolve' && feedbackId)
                    await guest.call('resolveFeedback', { params: { id: feedbackId } });
                if (does === 'restart') await phone.restart();
                await pause(does === 'wait' ? 100 : 5);
            }

            losses.length = 0;
            await eventually(() => expect(phones.flatMap(queued)).toEqual([]));
            for (const phone of phones) {
                const senderId = phone.session.user.id;
                await eventually(async () =>
                    expect(cached(phone)).toEqual((await phone.call('listFeedback', { query: {} })).items)
                );
                expect(cached(phone)).toHaveLength(rated);
                for (const { id } of cached(phone)) {
                    const { items } = await phone.call('listMessages', { params: { id }, query: {} });
                    const own = (messages) =>
                        messages.filter((m) => m.feedbackId === id && m.senderId === senderId).map(({ text }) => text);
                    expect(own(items)).toEqual(own(said));
                    await phone.loop.threads.load(id);
                    await phone.loop.threads.loadOlder(id);
                    expect(withoutReadAt(phone.loop.cache.getState().threads.get(id) ?? [])).toEqual(
                        withoutReadAt(items)
                    );
                }
            }
            phones.forEach(({ loop }) => loop.close());
        }
    );
    await fc.assert(runs, { seed: 20270106, numRuns: 8, endOnFailure: true });
});

test('a rating that is not sent within 2 hours fails, and keeps its text', async () => {
    const guest = await newPhone(server, 'consumer', { loses: () => true });
    await guest.loop.outbox.add(ratingOf(randomUUID()));
    guest.loop.close();
    const [[key, json]] = guest.stored;
    guest.stored.set(
        key,
        JSON.stringify({ ...JSON.parse(json), queuedAt: Date.now() - durations.queuedRatingMs - 1000 })
    );
    await guest.restart();
    await eventually(() =>
        expect(queued(guest)).toMatchObject([{ failure: { code: 'too_old' }, rating: { text: 'The soup was cold.' } }])
    );
    guest.loop.close();
});

test('five calls that get 401 together share one refresh', async () => {
    const { session, loop } = await newPhone(server, 'consumer');
    loop.close();
    const transport = vi.fn(createTransport(server.url));
    const { call } = clientOf(transport, { ...session, sessionToken: 'outdated' });
    const users = await Promise.all(Array.from({ length: 5 }, () => call('getMe', {})));
    expect(users.map(({ id }) => id)).toEqual(Array(5).fill(session.user.id));
    expect(transport.mock.calls.filter(([route]) => route.path === '/auth/refresh')).toHaveLength(1);
});
