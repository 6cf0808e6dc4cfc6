import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';

import { spawnStandIn } from '../../../server/tests/support/spawnStandIn';
import { createClient, tokensOf } from '../../src/api/client';
import { createTransport } from '../../src/api/transport';
import { openConversations } from '../../src/conversations';
import { newestFirst } from '../../src/sync/cache';
import { newNetwork } from './network';

const HERE = { lat: 40.4168, lng: -3.7038 };
const timing = {
    heartbeatMs: 1000,
    answerWithinMs: 20_000,
    firstRetryMs: 2,
    graceMs: 50,
    gatherMs: 5,
    storeCacheAfterMs: 10
};
export const photos = { formOf: vi.fn(async () => null), discard: () => undefined };

let server;
export let operator;
const phones = [];

export function runServer() {
    beforeAll(async () => {
        server = await spawnStandIn(fileURLToPath(new URL('../../..', import.meta.url)));
        operator = callerFor(await callerFor(null)('signIn', { body: server.operator }));
    });
    afterEach(switchOffPhones);
    afterAll(() => server.stop());
}

export const switchOffPhones = () => phones.splice(0).forEach(({ conversations }) => conversations.close());

export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 30 });

export function clientOf(transport, session) {
    let tokens = session && tokensOf(session);
    const vault = {
        read: async () => tokens,
        write: async (next) => void (tokens = next),
        exclusively: (job) => job()
    };
    return createClient({ transport, vault, userId: session?.user.id ?? null, onSessionEnded: () => (tokens = null) });
}

const callerFor = (session) => clientOf(createTransport(server.url), session).call;

/** `call` goes straight to the server, past the app and its network. */
export async function newUser(role) {
    const body = { email: `${randomUUID()}@example.com`, password: 'sample-password', displayName: 'Sample', role };
    const session = await callerFor(null)('signUp', { body });
    return { session, id: session.user.id, call: callerFor(session), network: newNetwork(server.url) };
}

/** A user with the app's own conversations running, over a network that can fail. */
export async function newPhone(role, stored = new Map(), options = {}) {
    const user = await newUser(role);
    let launches = 0;
    const stranded = new Map();
    const keepStranded = async ({ clientId, message }) => void stranded.set(clientId, message.text);
    const onPhotoLeftOut = vi.fn();

    function launch() {
        // An app that was killed writes nothing more.
        const own = ++launches;
        const storage = {
            getItem: async (key) => stored.get(key) ?? null,
            setItem: async (key, value) => void (own === launches && stored.set(key, value)),
            removeItem: async (key) => void (own === launches && stored.delete(key)),
            getAllKeys: async () => [...stored.keys()]
        };
        const { transport, newSocket } = user.network;
        const client = clientOf(transport, user.session);
        const device = { client, storage, photos, newSocket, keepStranded, onPhotoLeftOut };
        return openConversations({ userId: user.id, isParty: true, timing, ...device, ...options });
    }

    const phone = {
        ...user,
        stored,
        onPhotoLeftOut,
        stranded: () => [...stranded.values()],
        conversations: await launch(),
        queued: () => phone.conversations.outbox.store.getState().items,
        cached: () => [...phone.conversations.cache.getState().feedback.values()].sort(newestFirst),
        thread: (id) => phone.conversations.cache.getState().threads.get(id) ?? [],
        status: () => phone.conversations.connection.store.getState().status,
        unread: () => phone.conversations.cache.getState().unreadTotal,
        /** Has the end of a thread on the screen. */
        look(id) {
            const { movedAt } = phone.conversations.cache.getState().feedback.get(id);
            const upTo = phone.thread(id).findLast(({ side }) => side !== role)?.id;
            phone.conversations.seen.mark(id, { side: role, upTo, movedAt });
        },
        say: (feedbackId, text) =>
            phone.conversations.outbox.add({ kind: 'message', clientId: randomUUID(), message: { feedbackId, text } }),
        async restart() {
            phone.conversations.close();
            phone.conversations = await launch();
        }
    };
    phones.push(phone);
    return phone;
}

export async function newPlace(owner) {
    const body = { name: 'Sample café', kind: 'business', address: 'Sample street', ...HERE };
    const { id } = await owner.call('createPlace', { body });
    await operator('reviewPlace', { params: { id }, body: { status: 'active' } });
    return id;
}

export function ratingOf(placeId, text = 'The soup was cold.') {
    const position = { ...HERE, accuracy: 10 };
    const rating = { placeId, score: 2, opinionType: 'complaint', text, recommend: false, position };
    return { kind: 'rating', clientId: randomUUID(), placeName: 'Sample café', rating, photoUri: null };
}

export async function rate(guest, placeId, text?: string) {
    const { rating, clientId } = ratingOf(placeId, text);
    return (await guest.call('submitFeedback', { body: { ...rating, clientId } })).feedback;
}

export async function newThread() {
    const [guest, owner] = [await newPhone('consumer'), await newPhone('business')];
    const placeId = await newPlace(owner);
    const { id } = await rate(guest, placeId);
    for (const phone of [guest, owner])
        await eventually(() => expect([phone.status(), phone.cached().length]).toEqual(['online', 1]));
    return { guest, owner, placeId, id };
}

export async function join(member, owner, id) {
    const { token } = await owner.call('createInvitation', { params: { id } });
    await member.call('acceptInvitation', { body: { token } });
}
