import { describe, expect, it } from 'vitest';

import { makeOffer, makePlace, makeQuestion, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';
import { allPages, approvedPlace, CAFE, hoursFromNow } from './support';
import { useCast } from './useCast';

const server = useServer();
const cast = useCast(server);
const create = (fields = {}) => server.ok(cast.owner, 'createPlace', { body: { ...CAFE, ...fields } });
const change = ({ id }, body, sender = cast.owner) => server.call(sender, 'changePlace', { params: { id }, body });
const detail = (sender, { id }) => server.call(sender, 'getPlace', { params: { id } });

describe('a new place', () => {
    it('is created once under one clientId, for each manager', async () => {
        const [owner, other] = [await makeUser(server, 'business'), await makeUser(server, 'business')];
        const body = { ...CAFE, clientId: crypto.randomUUID() };
        const send = (sender) => server.call(sender, 'createPlace', { body });
        const replies = await Promise.all([send(owner), send(owner)]);
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
        expect(await allPages(server, owner, 'listMyPlaces', {})).toEqual([replies[0].body]);
        expect(await send(other)).toMatchObject({ status: 201, body: { ownerId: other.id } });
    });

    it('waits, unseen, until an operator approves it', async () => {
        const place = await create({ name: '  Café   Río ', status: 'active' });
        const found = async () =>
            (await allPages(server, cast.guest, 'findPlaces', { query: { lat: CAFE.lat, lng: CAFE.lng } })).map(
                ({ id }) => id
            );
        expect(place).toMatchObject({
            ...CAFE,
            status: 'pending',
            geohash: 'ezjmgtwuz',
            timeZone: 'Europe/Madrid',
            ratingCount: 0
        });
        expect(await allPages(server, cast.owner, 'listMyPlaces')).toEqual([place]);
        expect(await allPages(server, cast.rival, 'listMyPlaces')).toEqual([]);
        expect(await found()).not.toContain(place.id);
        const statuses = await Promise.all(
            [cast.guest, cast.rival, cast.owner, cast.operator].map(async (user) => (await detail(user, place)).status)
        );
        expect(statuses).toEqual([404, 404, 200, 200]);

        await server.ok(cast.operator, 'reviewPlace', { params: place, body: { status: 'active' } });
        expect(await found()).toContain(place.id);
    });

    it('queues a notice for the operators', async () => {
        await server.db.deleteFrom('jobs').execute();
        await create();
        expect(await server.db.selectFrom('jobs').select('name').execute()).toEqual([{ name: 'waiting places' }]);
    });

    it('is listed page by page', async () => {
        const places = await Promise.all(
            Array.from({ length: 51 }, () => makePlace(server, cast.owner, { status: 'pending' }))
        );
        const listed = await allPages(server, cast.owner, 'listMyPlaces');
        expect(listed.map(({ id }) => id).sort()).toEqual(places.map(({ id }) => id).sort());
    });
});

describe('changing a place', () => {
    it('touches only the fields named, and only for its owner', async () => {
        const place = await create({ openingHours: 'Mon–Fri\n9–17' });
        expect((await change(place, { name: 'Taken' }, cast.rival)).status).toBe(404);
        expect((await change(place, {})).body).toEqual(place);
        expect((await change(place, { address: 'Sol 2' })).body).toEqual({ ...place, address: 'Sol 2' });
        expect((await change(place, { openingHours: null })).body.openingHours).toBeNull();
    });

    it('checks event dates on the whole place', async () => {
        const place = await create();
        expect((await change(place, { kind: 'event' })).error).toMatchObject({ field: 'startsAt', reason: 'required' });
        const event = await change(place, {
            kind: 'event',
            startsAt: '2040-05-01T12:00:00+23:00',
            endsAt: '2040-05-02T12:00:00Z'
        });
        expect(event.body.startsAt).toBe('2040-04-30T13:00:00.000Z');
        expect((await change(place, { endsAt: '2040-04-01T00:00:00Z' })).error.reason).toBe('ends_before_start');
        expect((await change(place, { kind: 'product' })).body).toMatchObject({ startsAt: null, endsAt: null });
    });

    it("keeps a manager's time zone until the pin leaves for another zone", async () => {
        const place = await create();
        const zoneAfter = async (body) => (await change(place, body)).body.timeZone;
        expect(await zoneAfter({ timeZone: ' atlantic/canary' })).toBe('Atlantic/Canary');
        expect(await zoneAfter({ lat: 40.42 })).toBe('Atlantic/Canary');
        expect(await zoneAfter({ lat: 35.68, lng: 139.76 })).toBe('Asia/Tokyo');
        expect(await zoneAfter({ timeZone: 'Asia/Kolkata' })).toBe('Asia/Kolkata');
        expect((await change(place, { timeZone: 'SystemV/EST5EDT/Nowhere' })).error.reason).toBe('not_time_zone');
        expect(await server.ok(cast.owner, 'getTimeZone', { query: { lat: 90, lng: 180 } })).toHaveProperty('timeZone');
    });

    it('never lifts a suspension, whose reason the manager sees', async () => {
        const place = await create();
        await server.ok(cast.operator, 'reviewPlace', {
            params: place,
            body: { status: 'suspended', reason: 'No such shop' }
        });
        expect((await change(place, { name: 'New', status: 'active' })).body).toMatchObject({
            status: 'suspended',
            statusReason: 'No such shop'
        });
        expect((await detail(cast.guest, place)).status).toBe(404);
    });

    it('carries a new name into open threads', async () => {
        const { owner, consumer, place, feedback } = await makeThread(server);
        const socket = await connectAs(server, consumer);
        await change(place, { name: 'Luna' }, owner);
        expect(await socket.next('feedback:state')).toMatchObject({ placeName: 'Luna', version: feedback.version + 1 });
        socket.close();
    });
});

describe('Place Detail', () => {
    it('shows the figures to others from the third rating, and never the private ones', async () => {
        const place = await approvedPlace(server, cast.owner, cast.operator);
        for (const score of [5, 4])
            await rate(server, await makeUser(server, 'consumer'), place, { score, recommend: true });
        expect((await detail(cast.guest, place)).body).toMatchObject({ avgScore: null, ratingCount: null });
        expect((await detail(cast.rival, place)).body).toMatchObject({ avgScore: null, ratingCount: null });
        expect((await detail(cast.owner, place)).body).toMatchObject({
            avgScore: 4.5,
            ratingCount: 2,
            recommendCount: 2
        });

        await rate(server, cast.guest, place, { score: 1 });
        const { body } = await detail(cast.guest, place);
        expect(body).toMatchObject({ avgScore: 10 / 3, ratingCount: 3 });
        for (const field of ['recommendCount', 'statusReason', 'scoreSum', 'approved'])
            expect(body).not.toHaveProperty(field);
    });

    it('shows an ended event for 24 hours', async () => {
        const ended = (hours) =>
            makePlace(server, cast.owner, { kind: 'event', startsAt: hoursFromNow(-99), endsAt: hoursFromNow(-hours) });
        expect((await detail(cast.guest, await ended(23.9))).status).toBe(200);
        expect((await detail(cast.guest, await ended(24.1))).status).toBe(404);
        expect((await detail(cast.owner, await ended(24.1))).status).toBe(200);
    });

    it('gives several places with their own questions, and only offers that have stock', async () => {
        const [stocked, soldOut, manual, pending] = await Promise.all(
            ['active', 'active', 'active', 'pending'].map((status) => makePlace(server, cast.owner, { status }))
        );
        const offer = await makeOffer(server, stocked, { stock: 1 });
        await makeOffer(server, soldOut, { stock: 0 });
        await makeOffer(server, manual, { auto: false });
        const question = await makeQuestion(server, soldOut);
        await makeQuestion(server, soldOut, { active: false });

        const ids = [manual.id, 'nonsense', pending.id, stocked.id.toUpperCase(), soldOut.id].join();
        expect((await server.ok(cast.guest, 'getPlaces', { query: { ids } })).items).toMatchObject([
            { id: manual.id, offer: { auto: false }, questions: [] },
            { id: stocked.id, offer: { id: offer.id }, questions: [] },
            { id: soldOut.id, offer: null, questions: [question] }
        ]);
    });
});
