import { setTimeout as sleep } from 'node:timers/promises';

import { closeCodes } from '@quietword/contract';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { expectExactAggregates, outcome, stockOf } from '../support/checks';
import { startCluster } from '../support/cluster';
import { makeOffer, makePlace, makeThread, makeUser, rate, ratingOf } from '../support/fixtures';
import { startServer, type TestServer } from '../support/server';
import { connectAs, openSocket } from '../support/sockets';
import { mirrorOf } from '../support/syncing';

const PATIENT = { timeout: 30_000, interval: 5 };
let cluster: Awaited<ReturnType<typeof startCluster>>;
let server: TestServer;

beforeAll(async () => {
    cluster = await startCluster();
    server = await startServer({ DATABASE_URL: cluster.url });
});
afterAll(() => server.close().finally(cluster.remove));

async function lockRow(table: string, id: string) {
    const client = new pg.Client(cluster.url).on('error', () => {});
    onTestFinished(() => client.end());
    await client.connect();
    await client.query('begin');
    await client.query(`select from ${table} where id = $1 for update`, [id]);
    return client;
}

it('answers 503 while PostgreSQL is down, and recovers by itself', async () => {
    const { owner, params } = await makeThread(server);

    await cluster.stop();
    const refused = await server.call(owner, 'openFeedback', { params });
    expect([outcome(refused), refused.headers['retry-after']]).toEqual(['503 unavailable', '1']);
    expect(outcome(await server.call(null, 'health'))).toBe('503 unavailable');
    const socket = await openSocket(server);
    expect((await socket.ask('auth', { token: owner.sessionToken })).data.code).toBe('unavailable');
    expect(await socket.closed).toBe(closeCodes.catchUp);

    await cluster.start();
    expect((await server.ok(owner, 'openFeedback', { params })).state).toBe('seen');
});

it.each(['fast', 'immediate'] as const)(
    'loses and doubles nothing over a restart under load, in %s mode',
    async (mode) => {
        const owner = await makeUser(server, 'business');
        const guests = await Promise.all(Array.from({ length: 8 }, () => makeUser(server, 'consumer')));
        const places = await Promise.all(Array.from({ length: 20 }, () => makePlace(server, owner)));
        const offer = await makeOffer(server, places[3], { stock: 100 });
        const mirror = await mirrorOf(server, owner);
        const manager = await connectAs(server, owner);
        server.services.jobs.start();
        const outcomes = new Set<string>();
        const accepted: string[] = [];

        // The lock holds the last ratings back, so that the restart finds them under way however fast the machine is.
        await lockRow('places', places[19].id);
        // As the app does: the same rating again, until it is taken.
        const load = guests.map(async (guest) => {
            for (const body of places.map((place) => ratingOf(place))) {
                let reply;
                while ((reply = await server.call(guest, 'submitFeedback', { body })).status === 503) {
                    outcomes.add(outcome(reply));
                    await sleep(20);
                }
                outcomes.add(outcome(reply).replace('200', '201'));
                accepted.push(reply.body.feedback?.id);
            }
        });
        await vi.waitUntil(() => accepted.length >= 16, PATIENT);
        await cluster.stop(mode);
        await cluster.start();
        await Promise.all(load);

        expect([...outcomes].sort()).toEqual(['201', '503 unavailable']);
        expect((await mirror.catchUp()).map(({ id }) => id).sort()).toEqual(accepted.sort());
        expect([accepted.length, await stockOf(server.db, offer)]).toEqual([160, 92]);
        await expectExactAggregates(server.db);
        expect(await manager.closed).toBe(closeCodes.catchUp);
        await vi.waitFor(async () => {
            const returned = await connectAs(server, owner);
            await rate(server, await makeUser(server, 'consumer'), places[0]);
            await returned.next('feedback:new');
        }, PATIENT);
        const news = server.db.selectFrom('jobs').select('id').where('name', '=', 'thread news');
        await vi.waitFor(async () => expect(await news.execute()).toEqual([]), PATIENT);
    }
);

it('stops only once a message under way is acknowledged, and announced to the other server', async () => {
    const stopping = await startServer({ DATABASE_URL: cluster.url });
    const { owner, consumer, params } = await makeThread(server);
    const manager = await vi.waitFor(async () => {
        const socket = await connectAs(server, owner);
        await rate(stopping, consumer, await makePlace(server, owner));
        await socket.next('feedback:new');
        return socket;
    }, PATIENT);
    const guest = await connectAs(stopping, consumer);
    const lock = await lockRow('feedback', params.id);
    const said = guest.say(params.id, '👍');
    await vi.waitUntil(async () => (await lock.query('select from pg_locks where not granted')).rowCount, PATIENT);

    const stopped = stopping.close();
    await sleep(200);
    await lock.query('rollback');
    expect(await manager.next('message:new')).toEqual(await said);
    expect(await guest.closed).toBe(closeCodes.catchUp);
    await stopped;
});
