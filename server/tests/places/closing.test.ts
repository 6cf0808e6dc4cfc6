import { describe, expect, it } from 'vitest';

import {
    callOf,
    makeMember,
    makeOffer,
    makePlace,
    makeSpot,
    makeThread,
    makeUser,
    rate,
    ratingOf
} from '../support/fixtures';
import { useServer } from '../support/useServer';
import { allPages } from './support';
import { useCast } from './useCast';

const server = useServer();
const cast = useCast(server);
const isListed = async ({ id, lat, lng }) =>
    (await allPages(server, cast.guest, 'findPlaces', { query: { lat, lng } })).some((place) => place.id === id);

describe('a closed place', () => {
    it('leaves search and takes no rating or call, until it reopens', async () => {
        const place = await makePlace(server, cast.owner);
        const spot = await makeSpot(server, cast.owner, place);
        const { closedAt } = await server.ok(cast.owner, 'closePlace', { params: place });
        expect(await server.ok(cast.owner, 'closePlace', { params: place })).toMatchObject({ closedAt });
        expect(closedAt).not.toBeNull();
        expect(await isListed(place)).toBe(false);
        expect((await server.call(cast.guest, 'submitFeedback', { body: ratingOf(place) })).status).toBe(404);
        expect((await server.call(cast.guest, 'submitCall', { body: callOf(spot) })).status).toBe(404);

        expect(await server.ok(cast.owner, 'reopenPlace', { params: place })).toMatchObject({ closedAt: null });
        expect(await isListed(place)).toBe(true);
        await rate(server, cast.guest, place);
    });

    it('keeps its threads, rewards and reports', async () => {
        const place = await makePlace(server, cast.owner);
        await makeOffer(server, place);
        const { feedback, reward } = await rate(server, cast.guest, place);
        await server.ok(cast.owner, 'closePlace', { params: place });

        expect(await server.ok(cast.owner, 'openFeedback', { params: feedback })).toMatchObject({ state: 'seen' });
        expect(await server.ok(cast.owner, 'redeemReward', { body: { code: reward.code } })).toMatchObject({
            state: 'redeemed'
        });
        const { days } = await server.ok(cast.owner, 'getReport', { query: { placeId: place.id, days: 7 } });
        expect(days.at(-1).count).toBe(1);
    });

    it('stays suspended when it reopens', async () => {
        const place = await makePlace(server, cast.owner, { status: 'suspended' });
        for (const name of ['closePlace', 'reopenPlace'] as const) await server.ok(cast.owner, name, { params: place });
        expect(await isListed(place)).toBe(false);
    });
});

describe('deleting a place', () => {
    it('needs no closing while it has no feedback', async () => {
        const place = await makePlace(server, cast.owner);
        await server.ok(cast.owner, 'deletePlace', { params: place });
        expect(await allPages(server, cast.owner, 'listMyPlaces')).toEqual([]);
    });

    it('is refused while it is open and has feedback', async () => {
        const { owner, place } = await makeThread(server);
        expect(await server.ok(owner, 'previewPlaceDeletion', { params: place })).toMatchObject({ mustClose: true });
        expect((await server.call(owner, 'deletePlace', { params: place })).error.code).toBe('locked');
        expect(await isListed(place)).toBe(true);
    });

    it("erases its threads, ends its rewards, and leaves the owner's other place alone", async () => {
        const [place, other] = [await makePlace(server, cast.owner), await makePlace(server, cast.owner)];
        await makeOffer(server, place);
        await makeSpot(server, cast.owner, place);
        const [{ feedback }, kept] = [await rate(server, cast.guest, place), await rate(server, cast.guest, other)];
        const { syncToken: since } = await server.ok(cast.guest, 'listFeedback', { query: {} });
        await server.ok(cast.owner, 'closePlace', { params: place });
        expect(await server.ok(cast.owner, 'previewPlaceDeletion', { params: place })).toEqual({
            mustClose: false,
            unredeemedRewards: 1
        });

        await server.ok(cast.owner, 'deletePlace', { params: place });

        expect(await server.ok(cast.guest, 'listFeedback', { query: { since } })).toMatchObject({
            deletedIds: [feedback.id]
        });
        expect(await allPages(server, cast.owner, 'listFeedback')).toMatchObject([{ id: kept.feedback.id }]);
        expect(await allPages(server, cast.guest, 'listRewards')).toMatchObject([
            { state: 'expired', expiredReason: 'place_closed', placeName: place.name }
        ]);
    });
});

it.each(['closePlace', 'reopenPlace', 'previewPlaceDeletion', 'deletePlace'] as const)(
    "%s is the owner's alone",
    async (name) => {
        const place = await makePlace(server, cast.owner);
        const others = [await makeMember(server, cast.owner, place), await makeUser(server, 'business')];
        const statuses = await Promise.all(
            others.map(async (other) => (await server.call(other, name, { params: place })).status)
        );
        expect(statuses).toEqual([403, 404]);
    }
);
