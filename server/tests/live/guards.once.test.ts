import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { closeCodes, limits } from '@quietword/contract';
import { expect, it, vi } from 'vitest';

import { makeThread, makeUser } from '../support/fixtures';
import { startServer } from '../support/server';
import { connectAs, openSocket } from '../support/sockets';
import { mirrorOf, seedFeedback } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer({ RATE_LIMIT: 'on' });
const PATIENT = { timeout: 30_000 };
const TOO_BIG = 1009;
const CUT_OFF = 1006;

it('closes a socket that never signs in', async () => {
    expect(await (await openSocket(server)).closed).toBe(closeCodes.unauthorized);
});

it.each(['{"event":"auth","data":{"token":"wrong"}}', '{"event":"ping"}', 'hello', '[]'])(
    'closes a socket that opens with %s',
    async (text) => {
        const socket = await openSocket(server);
        socket.raw.send(text);
        expect(await socket.closed).toBe(closeCodes.unauthorized);
    }
);

it('buffers no large frame for a stranger', async () => {
    const socket = await openSocket(server);
    socket.raw.send('x'.repeat(50_000), { fin: false });
    expect(await socket.closed).toBe(CUT_OFF);
});

it('takes frames that follow auth at once, in order', async () => {
    const { consumer, params } = await makeThread(server);
    const socket = await openSocket(server);
    const auth = socket.ask('auth', { token: consumer.sessionToken });
    const sent = await Promise.all([1, 2, 3].map(() => socket.say(params.id, '👨‍👩‍👧‍👦'.repeat(1000))));
    expect([(await auth).event, socket.frames[0].event]).toEqual(['ack', 'ready']);
    expect(sent.map(({ seq }) => seq)).toEqual([1, 2, 3]);
});

it('answers a malformed or deep frame with an error, and closes on an oversized one', async () => {
    const socket = await connectAs(server, await makeUser(server, 'consumer'));
    for (const text of [
        '{',
        'null',
        '['.repeat(60_000) + ']'.repeat(60_000),
        Buffer.from([0xff, 0]),
        '{"event":"auth"}'
    ]) {
        socket.raw.send(text);
        expect((await socket.next('error')).code).toBe('invalid');
    }
    expect((await socket.ask('ping')).data.serverTime).toMatch(/Z$/);
    socket.raw.send('x'.repeat(limits.frameBytes + 1));
    expect(await socket.closed).toBe(TOO_BIG);
});

it('closes a socket that floods', async () => {
    const socket = await connectAs(server, await makeUser(server, 'consumer'));
    for (let count = 0; count < 5000; count++) socket.raw.send('{"event":"ping"}');
    expect(await socket.closed).toBe(closeCodes.tooFast);
});

it('refuses messages past the limit, and stays open', async () => {
    const { consumer, params } = await makeThread(server);
    const socket = await connectAs(server, consumer);
    const send = () => socket.ask('message:send', { feedbackId: params.id, clientId: randomUUID(), text: '👍' });
    const replies = await Promise.all(Array.from({ length: 301 }, send));
    expect(replies.slice(299)).toMatchObject([{ event: 'ack' }, { event: 'error', data: { code: 'too_fast' } }]);
    expect((await socket.ask('ping')).event).toBe('ack');
});

it('cuts off a socket that never reads, and keeps serving the other party', async () => {
    const { owner, consumer, params } = await makeThread(server, { text: '👨‍👩‍👧‍👦'.repeat(2000) });
    const [stalled, guest] = [await connectAs(server, owner), await connectAs(server, consumer)];
    stalled.raw.pause();
    for (let round = 0; round < 2000 && server.services.live.sockets.has(owner.id); round++) {
        await server.services.live.feedbackChanged([{ id: params.id, ownerId: owner.id, consumerId: consumer.id }]);
        guest.frames.length = 0;
    }
    expect(server.services.live.sockets.has(owner.id)).toBe(false);
    expect((await guest.say(params.id, 'Still here')).seq).toBe(1);
    stalled.raw.terminate();
});

it('drops a socket that misses a heartbeat, and keeps one that answers', async () => {
    const [silent, awake] = [await makeUser(server, 'consumer'), await makeUser(server, 'consumer')];
    const [dead, alive] = [await connectAs(server, silent), await connectAs(server, awake)];
    dead.raw.pause();
    for (let beat = 0; beat < 2; beat++) {
        const ponged = once(server.services.live.sockets.of(awake.id)[0].socket, 'pong');
        await server.services.jobs.runNow('ping sockets');
        await ponged;
    }
    await vi.waitFor(() => expect(server.services.live.sockets.has(silent.id)).toBe(false), PATIENT);
    expect((await alive.ask('ping')).event).toBe('ack');
    dead.raw.terminate();
});

it("closes a user's oldest socket past 50", async () => {
    const user = await makeUser(server, 'business');
    const sockets = [];
    for (let count = 0; count < 51; count++) sockets.push(await connectAs(server, user));
    expect(await sockets[0].closed).toBe(closeCodes.tooFast);
    expect((await sockets[1].ask('ping')).event).toBe('ack');
});

it('has the parties catch up when very many threads change at once', async () => {
    const { owner, consumer, place } = await makeThread(server);
    await seedFeedback(server, consumer, place, 200);
    const socket = await connectAs(server, consumer);
    const mirror = await mirrorOf(server, owner);
    await server.ok(owner, 'changePlace', { params: place, body: { name: 'Renamed' } });
    expect(await socket.closed).toBe(closeCodes.catchUp);
    expect((await mirror.catchUp()).map(({ placeName }) => placeName)).toEqual(Array(201).fill('Renamed'));
});

it('has its sockets reconnect when it stops, and waits for none that is stuck', async () => {
    const stopping = await startServer();
    const user = await makeUser(stopping, 'consumer');
    const [polite, stuck] = [await connectAs(stopping, user), await connectAs(stopping, user)];
    stuck.raw.pause();
    await stopping.close();
    expect(await polite.closed).toBe(closeCodes.catchUp);
    stuck.raw.terminate();
});
