import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { closeCodes } from '@quietword/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { openChannel } from '../../src/live/channel';
import { outcome } from '../support/checks';
import { createPostgresDatabase } from '../support/databases';
import { makeMember, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { startServer, type TestServer } from '../support/server';
import { connectAs } from '../support/sockets';
import { mirrorOf } from '../support/syncing';

const PATIENT = { timeout: 30_000 };
let a: TestServer;
let b: TestServer;

beforeAll(async () => {
    // Both start at once on an empty database.
    const env = { DATABASE_URL: await createPostgresDatabase('template0'), RATE_LIMIT: 'on' };
    [a, b] = await Promise.all([startServer(env), startServer(env)]);
});
afterAll(() => Promise.all([a.close(), b.close()]));

const listeners = sql`pg_stat_activity where datname = current_database() and query like '%pg_notify%' and pid <> pg_backend_pid()`;

it('migrates once and creates one operator', () => {
    expect([a.operator, b.operator].filter(Boolean)).toHaveLength(1);
});

it('lets a member on one server hear a place from joining until their removal on the other', async () => {
    const { owner, place, params } = await makeThread(a);
    const member = await makeUser(a, 'business');
    const [socket, manager, watcher] = [
        await connectAs(b, member),
        await connectAs(a, owner),
        await connectAs(b, owner)
    ];
    await makeMember(a, owner, place, member);
    const message = await manager.say(params.id, 'Sorry');
    expect(await socket.next('message:new')).toEqual(message);

    await a.ok(owner, 'removeMember', { params: { id: place.id, userId: member.id } });
    await manager.say(params.id, 'Private');
    await watcher.next('message:new', ({ seq }) => seq === 2);
    expect(JSON.stringify(await socket.events())).not.toContain('Private');
});

it('carries the whole loop between a consumer on one server and a manager on the other', async () => {
    const [owner, consumer] = [await makeUser(a, 'business'), await makeUser(a, 'consumer')];
    const place = await makePlace(a, owner);
    const [guest, manager] = [await connectAs(a, consumer), await connectAs(b, owner)];

    const withdrawn = (await rate(a, consumer, place)).feedback;
    expect(await manager.next('feedback:new')).toEqual(await b.ok(owner, 'getFeedback', { params: withdrawn }));
    await a.ok(consumer, 'deleteFeedback', { params: withdrawn });
    expect(await manager.next('feedback:deleted')).toEqual({ id: withdrawn.id });

    const { id } = (await rate(a, consumer, place)).feedback;
    const sent = await Promise.all(Array.from({ length: 40 }, (_, n) => manager.say(id, `${n}${'👨‍👩‍👧‍👦'.repeat(990)}`)));
    for (const message of sent) expect(await guest.next('message:new')).toEqual(message);
    await guest.ask('message:read', { feedbackId: id, upTo: sent[39].id });
    expect((await manager.next('message:read')).upTo).toBe(sent[39].id);
    await manager.next('feedback:state', (feedback) => feedback.consumerReadSeq === 40);
    expect((await guest.events()).filter(({ event }) => event === 'message:new')).toHaveLength(40);
});

it('ends a cached session and its socket on the other server', async () => {
    const operator = await makeUser(a, 'operator');
    const endings = [
        (user) => a.ok(user, 'signOut'),
        (user) => a.ok(user, 'deleteMe'),
        (user) => a.ok(operator, 'reviewUser', { params: user, body: { suspended: true } })
    ];
    for (const end of endings) {
        const user = await makeUser(a, 'consumer');
        const socket = await connectAs(b, user);
        await b.ok(user, 'getMe');
        await end(user);
        expect(outcome(await b.call(user, 'getMe'))).toBe('401 unauthorized');
        expect(await socket.closed).toBe(closeCodes.unauthorized);
    }
});

it('knows a role that was chosen on the other server', async () => {
    const user = await makeUser(a, null);
    expect(outcome(await b.call(user, 'listMyPlaces'))).toBe('403 forbidden');
    await a.ok(user, 'changeMe', { body: { role: 'business' } });
    expect(outcome(await b.call(user, 'listMyPlaces'))).toBe('200');
});

it('shares the sign-in limit', async () => {
    const body = { email: 'guessed@example.com', password: 'a wrong guess' };
    for (let guess = 0; guess < 10; guess++)
        expect((await [a, b][guess % 2].call(null, 'signIn', { body })).status).toBe(401);
    for (const server of [a, b]) expect(outcome(await server.call(null, 'signIn', { body }))).toBe('429 too_fast');
});

it('sends its clients to catch up after losing the listening connection, and trusts no cached session', async () => {
    const { owner, consumer, params } = await makeThread(a);
    const mirror = await mirrorOf(b, owner);
    const manager = await connectAs(b, owner);
    await b.ok(consumer, 'getMe');

    await sql`select pg_terminate_backend(pid) from ${listeners}`.execute(a.db);
    await a.ok(consumer, 'resolveFeedback', { params });
    await a.ok(consumer, 'signOut');
    expect(await manager.closed).toBe(closeCodes.catchUp);
    expect((await b.call(consumer, 'getMe')).status).toBe(401);
    expect(await mirror.catchUp()).toMatchObject([{ state: 'resolved' }]);

    // Coming back closes sockets once more, since they may have missed news in between.
    await vi.waitFor(async () => {
        const returned = await connectAs(b, owner);
        const { feedback } = await rate(a, await makeUser(a, 'consumer'), await makePlace(a, owner));
        await returned.next('feedback:new', ({ id }) => id === feedback.id);
    }, PATIENT);
});

it('sends its clients to catch up when a peer dies without a word, but not when one leaves', async () => {
    const DATABASE_URL = await createPostgresDatabase();
    const survivor = await startServer({ DATABASE_URL });
    onTestFinished(survivor.close);
    const socket = await connectAs(survivor, await makeUser(survivor, 'business'));
    await (await startServer({ DATABASE_URL })).close();

    const script = `import('./tests/support/server.ts').then(async (s) => console.log((await s.startServer(process.env)).url))`;
    const peer = spawn(process.execPath, ['--import', 'tsx', '-e', script], {
        cwd: new URL('../..', import.meta.url),
        env: { DATABASE_URL, DATA_DIR: survivor.settings.DATA_DIR, TMPDIR: survivor.settings.DATA_DIR }
    });
    onTestFinished(() => void peer.kill('SIGKILL'));
    await once(peer.stdout, 'data');
    expect((await socket.ask('ping')).event).toBe('ack');
    peer.kill('SIGKILL');
    expect(await socket.closed).toBe(closeCodes.catchUp);
});

it('has a peer catch up if it kept news to itself before it knew of that peer', async () => {
    const DATABASE_URL = await createPostgresDatabase();
    const alone = await startServer({ DATABASE_URL });
    onTestFinished(alone.close);
    const heard: string[] = [];
    const handlers = { onPayload: (payload) => void heard.push(payload), onLost() {}, onBack() {} };
    const peer = await openChannel(DATABASE_URL, alone.services.log, handlers);
    onTestFinished(peer.close);

    await makeThread(alone);
    await peer.send([JSON.stringify({ from: 'a peer' })]);
    await vi.waitFor(() => expect(heard.join()).toContain('rejoin'), PATIENT);
    expect(heard.join()).not.toContain('feedback:new');
    await makeThread(alone);
    await vi.waitFor(() => expect(heard.join()).toContain('feedback:new'), PATIENT);
});
