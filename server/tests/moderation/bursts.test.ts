import { expect, it } from 'vitest';

import { allPages } from '../places/support';
import { useCast } from '../places/useCast';
import { expectExactAggregates, outcome } from '../support/checks';
import { makeOffer, makePlace, makeUser, rate } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();
const cast = useCast(server);

const listed = async (place, name: 'listFlags' | 'listSuspendedGroups' = 'listFlags') =>
    (await allPages(server, cast.operator, name)).filter(({ placeId }) => placeId === place.id);
const averageOf = async (params) => (await server.ok(cast.owner, 'getPlace', { params })).avgScore;
const reviewGroup = (params, suspended) =>
    server.ok(cast.operator, 'reviewGroup', { params, body: { suspended, reason: 'Made up' } });
const reviewUser = (params, suspended) => server.ok(cast.operator, 'reviewUser', { params, body: { suspended } });

async function crowd(place, size: number, score: number, fields = {}) {
    const people = [];
    while (people.length < size) {
        const user = await makeUser(server, 'consumer', fields);
        people.push({ ...user, ...(await rate(server, user, place, { score })) });
    }
    return people;
}

it('flags a burst from new accounts, whose suspension as a group can be undone', async () => {
    const place = await makePlace(server, cast.owner);
    await makeOffer(server, place);
    await crowd(place, 20, 5, { createdAt: '2020-01-01T00:00:00Z' });
    const [first, second] = await crowd(place, 19, 1);
    expect(await listed(place)).toEqual([]);
    await crowd(place, 1, 1);
    await server.services.jobs.runNow('flag bursts');
    await crowd(place, 2, 1, { isGuest: true, email: null });
    const [flag, ...more] = await listed(place);
    expect([flag.kind, flag.group, more]).toEqual(['burst', { size: 22, averageScore: 1, suspended: false }, []]);

    await reviewUser(second, true);
    for (let time = 0; time < 2; time++) await reviewGroup(flag, true);
    expect(await averageOf(place)).toBe(5);
    expect((await server.call(cast.owner, 'redeemReward', { body: first.reward })).status).not.toBe(200);
    expect((await server.call(null, 'refreshSession', { body: first })).error.suspensionReason).toBe('Made up');
    expect([await listed(place), await listed(place, 'listSuspendedGroups')]).toMatchObject([[], [{ id: flag.id }]]);

    await reviewGroup(flag, false);
    expect(await averageOf(place)).toBeCloseTo(121 / 41);
    expect(outcome(await server.call(cast.owner, 'redeemReward', { body: first.reward }))).toBe('200');
    expect([await listed(place), await listed(place, 'listSuspendedGroups')]).toEqual([[], []]);
    await reviewUser(second, false);
    await expectExactAggregates(server.db);
});

it('leaves a real crowd alone once its flag is dismissed', async () => {
    const place = await makePlace(server, cast.owner);
    await crowd(place, 20, 4);
    await server.ok(cast.operator, 'dismissFlag', { params: (await listed(place))[0] });
    await crowd(place, 2, 4);
    expect(await listed(place)).toEqual([]);
});
