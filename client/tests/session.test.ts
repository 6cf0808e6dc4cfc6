import { afterEach, expect, it } from 'vitest';

import { openConversations } from '../src/conversations';
import { createSession, VISITOR } from '../src/session/session';
import { storageIdOf } from '../src/session/storedWork';
import { openCollection } from '../src/storage/collection';
import { openDrafts } from '../src/storage/drafts';
import { eventually, newPlace, newUser, operator, photos, ratingOf, runServer } from './sync/harness';

runServer();

const opened = [];
afterEach(() => opened.splice(0).forEach((conversations) => conversations.close()));

/** A device with its own storage, at a place, on a network that can fail. */
async function newDevice() {
    const owner = await newUser('business');
    const { network } = owner;
    const stored = new Map<string, string>();
    const paths: string[] = [];
    let tokens = null;
    const storage = {
        getItem: async (key) => stored.get(key) ?? null,
        setItem: async (key, value) => void stored.set(key, value),
        removeItem: async (key) => void stored.delete(key),
        getAllKeys: async () => [...stored.keys()]
    };
    const session = createSession({
        transport: (route, parts, token) => (paths.push(route.path), network.transport(route, parts, token)),
        storage,
        vault: { read: async () => tokens, write: async (next) => void (tokens = next), exclusively: (job) => job() },
        cookie: null,
        discardPhoto: photos.discard,
        language: () => 'es',
        async openAccount(user, client) {
            const userId = storageIdOf(user);
            const device = { client, storage, photos, newSocket: network.newSocket };
            const told = { keepStranded: async () => {}, onPhotoLeftOut() {} };
            const conversations = await openConversations({
                userId,
                isParty: true,
                isDormant: user === VISITOR,
                ...device,
                ...told
            });
            opened.push(conversations);
            return {
                conversations,
                drafts: await openDrafts(openCollection(storage, userId, 'drafts')),
                close: conversations.close
            };
        }
    });
    await session.restoreSession({ allowsVisitor: true });
    const placeId = await newPlace(owner);
    const state = session.store.getState;
    const cached = () => [...state().account!.conversations.cache.getState().feedback.values()];
    const send = () => state().account!.conversations.outbox.add(ratingOf(placeId) as never);
    const arrived = () => eventually(() => expect(cached()).toHaveLength(1));
    return { session, state, owner, network, stored, paths, cached, send, arrived };
}

it('makes no guest for looking, and one for sending, with no new screens', async () => {
    const { session, state, paths, send, arrived } = await newDevice();
    await state().account!.drafts.save('words', 'Cold soup');
    await expect(session.call('getMe', {})).rejects.toMatchObject({ code: 'unauthorized' });
    expect(paths).toEqual([]);

    const { number, account } = state();
    await send();
    await arrived();
    expect(state()).toMatchObject({ number, user: { isGuest: true, language: 'es' } });
    expect(state().account).toBe(account);
    expect(paths.filter((path) => path === '/auth/guest')).toHaveLength(1);
});

it('delivers once what a visitor queued offline, through a reload and a lost reply', async () => {
    const { session, owner, network, send, arrived } = await newDevice();
    network.cut();
    await send();
    await session.restoreSession({ allowsVisitor: true });
    let lost = 0;
    network.strikes = (fault, path) => fault === 'reply lost' && path === '/auth/guest' && lost++ === 0;
    await arrived();
    expect((await owner.call('listFeedback', { query: {} })).items).toHaveLength(1);
});

it("takes a guest's thread and drafts into the account that they sign in to", async () => {
    const { session, state, stored, send, arrived } = await newDevice();
    const { user } = (await newUser('consumer')).session;
    await send();
    await arrived();
    await state().account!.drafts.save('words', 'Still cold');

    await session.signInWith('signIn', { body: { email: user.email!, password: 'sample-password' } });
    await arrived();
    expect(state().user!.id).toBe(user.id);
    expect(state().account!.drafts.store.getState()).toEqual({ words: 'Still cold' });
    expect([...stored.keys()].filter((key) => key.includes('.guest.'))).toEqual([]);
});

it('leaves a visitor with nothing after a guest erases what they sent', async () => {
    const { session, state, stored, cached, send, arrived } = await newDevice();
    await send();
    await arrived();
    await session.deleteAccount();
    expect([state().user, cached()]).toEqual([VISITOR, []]);
    expect(JSON.stringify([...stored])).not.toContain('soup');
});

it('ends the session on the server once it can be reached, after signing out offline', async () => {
    const { session, state, network } = await newDevice();
    const user = await newUser('consumer');
    await session.startSession(user.session);
    network.cut();
    await session.signOut();
    expect(state().endedBy).toBe('signedOut');
    await user.call('getMe', {});

    network.mend();
    await eventually(() => expect(user.call('getMe', {})).rejects.toMatchObject({ code: 'unauthorized' }));
});

it('says that the account is deleted, also when the reply was lost', async () => {
    const { session, state, network } = await newDevice();
    await session.startSession((await newUser('consumer')).session);
    network.strikes = (fault, path) => fault === 'reply lost' && path === '/me';
    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    await eventually(() => expect(state().endedBy).toBe('deleted'));
});

it('tells a suspended guest why, and has their thread again once they are restored', async () => {
    const { session, state, paths, send, arrived } = await newDevice();
    await send();
    await arrived();
    const params = { id: state().user!.id };
    await operator('reviewUser', { params, body: { suspended: true, reason: 'Threats' } });
    await eventually(() => expect(state()).toMatchObject({ endedBy: 'suspended', suspensionReason: 'Threats' }));

    await operator('reviewUser', { params, body: { suspended: false } });
    await session.restoreSession({ allowsVisitor: true });
    expect((await session.call('listFeedback', { query: {} })).items).toHaveLength(1);
    expect(paths.filter((path) => path === '/auth/guest')).toHaveLength(1);
});
