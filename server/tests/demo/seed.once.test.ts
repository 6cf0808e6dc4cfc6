import { distanceMetres, limits } from '@quietword/contract';
import { beforeAll, expect, test } from 'vitest';

import { demo, seed } from '../../demo/seed';
import { rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer();
const as: Record<string, any> = {};

beforeAll(async () => {
    await seed(server);
    for (const body of demo.accounts) {
        as[body.role] = await server.ok(null, 'signIn', { body });
    }
});

test('the manager has three places, 90 days of reports, and threads in several languages that need a reply', async () => {
    const { items: places } = await server.ok(as.business, 'listMyPlaces');
    expect(places.map(({ status }) => status)).toEqual(['active', 'active', 'active']);
    for (const { id, ratingCount } of places) {
        const report = await server.ok(as.business, 'getReport', { query: { placeId: id, days: 90 } });
        expect(report.days.filter(({ count }) => count > 0).length).toBeGreaterThan(60);
        expect(report.total.count).toBeGreaterThan(ratingCount! * 0.9);
    }
    const { items } = await server.ok(as.business, 'listFeedback', { query: { needsReply: true } });
    expect(items.map(({ language }) => language)).toEqual(['ja', 'ar', 'es']);

    const reply = await (await connectAs(server, as.business)).say(items[1].id, 'On our way');
    const thread = await server.ok(as.business, 'listMessages', { params: items[1] });
    expect([reply.seq, thread.items.length]).toEqual([3, 3]);
});

test('the consumer has a history and a reward, and can rate at every spot but the last', async () => {
    expect((await server.ok(as.consumer, 'listFeedback')).items).toHaveLength(3);
    expect((await server.ok(as.consumer, 'listRewards')).items.map(({ state }) => state)).toEqual([
        'issued',
        'redeemed'
    ]);
    for (const spot of demo.positions) {
        const [nearest] = (await server.ok(as.consumer, 'findPlaces', { query: { lat: spot.lat, lng: spot.lng } }))
            .items;
        expect(nearest.name).toMatch(/ \(sample\)$/);
        if (spot === demo.positions.at(-1)) expect(distanceMetres(spot, nearest)).toBeGreaterThan(limits.onSiteMetres);
        else expect((await rate(server, as.consumer, nearest)).feedback.placeName).toBe(spot.name);
    }
});

test('the operator has a place to review and a flag', async () => {
    expect((await server.ok(as.operator, 'listQueuedPlaces', { query: { status: 'pending' } })).items).toHaveLength(1);
    expect((await server.ok(as.operator, 'listFlags')).items).toHaveLength(1);
});
