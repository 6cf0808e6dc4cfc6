import { beforeEach, describe, expect, it } from 'vitest';

import { pointAt } from '../places/points';
import { allPages, approvedPlace, CAFE } from '../places/support';
import { useCast } from '../places/useCast';
import { makePlace, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer();
const cast = useCast(server);
let place;
beforeEach(async () => void (place = await approvedPlace(server, cast.owner, cast.operator)));

const flags = async () =>
    (await allPages(server, cast.operator, 'listFlags')).filter(({ placeId }) => placeId === place.id);
const edit = (body) => server.ok(cast.owner, 'changePlace', { params: place, body });
const dismiss = (params) => server.ok(cast.operator, 'dismissFlag', { params });
const review = (status) => server.ok(cast.operator, 'reviewPlace', { params: place, body: { status } });
const reviewUser = (params, suspended) => server.call(cast.operator, 'reviewUser', { params, body: { suspended } });
const flag = (sender, name, params) => server.call(sender, name, { params, body: { reason: 'Rude' } });

describe('editing an approved place', () => {
    it('keeps it live, and flags a new name once', async () => {
        await edit({ address: 'Sol 2', name: CAFE.name });
        expect(await flags()).toEqual([]);
        await edit({ name: 'Second' });
        expect(await edit({ name: 'Third' })).toMatchObject({ status: 'active' });
        expect(await flags()).toMatchObject([
            { kind: 'renamed', reason: CAFE.name, placeName: 'Third', accusedId: cast.owner.id, reporterName: null }
        ]);
        await edit({ name: CAFE.name });
        expect(await flags()).toEqual([]);
    });

    it('flags a move over 200 m, also by small steps, from where it was last approved', async () => {
        await edit(pointAt(CAFE, 150));
        expect(await flags()).toEqual([]);
        await edit(pointAt(CAFE, 300));
        const [moved] = await flags();
        expect(moved).toMatchObject({ kind: 'moved', reason: `${CAFE.lat}, ${CAFE.lng}` });
        await dismiss(moved);
        await edit(pointAt(CAFE, 450));
        expect(await flags()).toEqual([]);
        await review('active');
        await edit(pointAt(CAFE, 600));
        expect(await flags()).toEqual([]);
        await edit(pointAt(CAFE, 700));
        expect(await flags()).toHaveLength(1);
    });

    it('is not approved by dismissing a flag about an earlier edit', async () => {
        await edit({ name: 'Harmless' });
        const [seen] = await flags();
        await edit({ name: 'Misleading' });
        await dismiss(seen);
        expect(await flags()).toMatchObject([{ reason: CAFE.name, placeName: 'Misleading' }]);
    });

    it('differs from editing a pending one, which raises nothing', async () => {
        place = await makePlace(server, cast.owner, { status: 'pending' });
        await edit({ name: 'Other', lat: 0 });
        expect(await flags()).toEqual([]);
    });
});

describe("users' flags", () => {
    it('name the other party, and are not doubled by a repeat', async () => {
        const { feedback } = await rate(server, cast.guest, place);
        for (const sender of [cast.guest, cast.guest, cast.owner])
            expect((await flag(sender, 'flagThread', feedback)).status).toBe(204);
        const raised = await flags();
        expect(raised).toHaveLength(2);
        for (const [reporter, accused] of [
            [cast.guest, cast.owner],
            [cast.owner, cast.guest]
        ]) {
            expect(raised).toContainEqual(
                expect.objectContaining({
                    kind: 'thread',
                    reason: 'Rude',
                    feedbackId: feedback.id,
                    reporterName: reporter.displayName,
                    accusedId: accused.id
                })
            );
        }
    });

    it('need a thread or a place that the user may see', async () => {
        const { feedback } = await rate(server, cast.guest, place);
        expect((await flag(cast.rival, 'flagThread', feedback)).status).toBe(404);
        expect(
            (await flag(cast.guest, 'flagPlace', await makePlace(server, cast.owner, { status: 'pending' }))).status
        ).toBe(404);
    });

    it('say whom they are against, and outlive a reported guest without their name', async () => {
        const guest = await makeUser(server, 'consumer');
        await flag(cast.owner, 'flagThread', (await rate(server, guest, place)).feedback);
        await server.ok(guest, 'deleteMe');
        expect(await flags()).toMatchObject([
            { reason: 'Rude', against: 'consumer', accusedId: null, accusedName: null, feedbackId: null }
        ]);
    });

    it('outlast an approval, and are closed by a suspension', async () => {
        await flag(cast.guest, 'flagPlace', place);
        await review('active');
        expect(await flags()).toMatchObject([{ kind: 'place', accusedId: cast.owner.id }]);
        await review('suspended');
        expect(await flags()).toEqual([]);
    });
});

it('tells those whom a verdict affects, once', async () => {
    const [owner, reporter] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
    place = await makePlace(server, owner, { status: 'pending' });
    await review('active');
    await flag(reporter, 'flagPlace', place);
    for (const status of ['active', 'suspended', 'suspended', 'active']) await review(status);
    for (const suspended of [true, true, false]) await reviewUser(owner, suspended);

    const jobs = await server.db
        .selectFrom('jobs')
        .select('data')
        .where('name', '=', 'notice')
        .orderBy('dueAt')
        .execute();
    const toldTo = ({ id }) => jobs.flatMap(({ data }: any) => (data.userId === id ? data.notice.kind : []));
    expect(toldTo(owner)).toEqual([
        'placeApproved',
        'placeSuspended',
        'placeRestored',
        'accountSuspended',
        'accountRestored'
    ]);
    expect(toldTo(reporter)).toEqual(['flagSettled']);
});

describe('suspending a user', () => {
    it('ends their session and socket at once, and signs them in again only once restored', async () => {
        const body = { email: 'rude@example.com', password: 'sample password' };
        const session = await server.ok(null, 'signUp', { body: { ...body, displayName: 'Rude', role: 'consumer' } });
        const socket = await connectAs(server, session);
        expect((await reviewUser(session.user, true)).body).toMatchObject({ email: body.email, suspended: true });
        expect(await socket.closed).toBe(4401);
        expect((await server.call(session, 'getMe')).status).toBe(401);
        expect((await server.call(null, 'signIn', { body })).error.code).toBe('suspended');
        expect(await allPages(server, cast.operator, 'listUsers', { query: { suspended: true } })).toMatchObject([
            { id: session.user.id }
        ]);
        await reviewUser(session.user, false);
        expect((await server.call(null, 'signIn', { body })).status).toBe(200);
    });

    it('lets no place of theirs go live, since no one would answer its guests', async () => {
        const owner = await makeUser(server, 'business');
        const params = await makePlace(server, owner, { status: 'pending' });
        const approve = () => server.call(cast.operator, 'reviewPlace', { params, body: { status: 'active' } });
        await reviewUser(owner, true);
        expect((await approve()).error.code).toBe('suspended');
        expect(await allPages(server, cast.operator, 'listQueuedPlaces', { query: { q: owner.email } })).toMatchObject([
            { status: 'pending', ownerSuspended: true }
        ]);
        await reviewUser(owner, false);
        expect((await approve()).body.status).toBe('active');
    });

    it("takes a manager's live places along, and restores only those", async () => {
        const others = await Promise.all(
            ['pending', 'suspended'].map((status) => makePlace(server, cast.owner, { status }))
        );
        const statuses = () =>
            Promise.all(
                [place, ...others].map(
                    async (params) => (await server.ok(cast.operator, 'getPlace', { params })).status
                )
            );
        await flag(cast.guest, 'flagPlace', place);
        await reviewUser(cast.owner, true);
        expect(await statuses()).toEqual(['suspended', 'pending', 'suspended']);
        expect(await flags()).toEqual([]);
        await reviewUser(cast.owner, false);
        expect(await statuses()).toEqual(['active', 'pending', 'suspended']);
    });

    it('never works on an operator', async () => {
        expect((await reviewUser(cast.operator, true)).status).toBe(403);
        expect(await allPages(server, cast.operator, 'listUsers', { query: { q: cast.operator.email } })).toMatchObject(
            [{ suspended: false }]
        );
    });
});

describe("the operator's queues", () => {
    it('list waiting places oldest first, with their owners', async () => {
        for (const year of [2022, 2021])
            await makePlace(server, cast.owner, {
                status: 'pending',
                name: `Bäckerei ${year}`,
                createdAt: `${year}-01-01T00:00:00Z`
            });
        expect(
            await allPages(server, cast.operator, 'listQueuedPlaces', { query: { status: 'pending', q: 'BACKEREI' } })
        ).toMatchObject([
            { name: 'Bäckerei 2021', ownerEmail: cast.owner.email, ownerName: cast.owner.displayName },
            { name: 'Bäckerei 2022' }
        ]);
    });

    it('find users by name or address, and show no secrets', async () => {
        const { id, role, displayName, email, createdAt } = await makeUser(server, 'consumer', {
            displayName: 'José Søren Ким',
            email: 'j_s@example.com'
        });
        for (const q of ['jose', 'Søren', 'КИМ', ' J_S@Example.com', '_']) {
            expect(await allPages(server, cast.operator, 'listUsers', { query: { q } }), q).toEqual([
                { id, role, displayName, email, createdAt, suspended: false }
            ]);
        }
    });
});
