import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';

import { transact } from '../../src/database/queries';
import { emptyBusiness, emptyPlace, recountDays } from '../../src/feedback/businesses';
import { moveThreads, setConsumerSuspended } from '../../src/feedback/consumers';
import { backdate, expectExactAggregates, expectExactSummary, HOUR_MS, outcome } from '../support/checks';
import {
    makeGuest,
    makeMember,
    makeOffer,
    makePlace,
    makeQuestion,
    makeThread,
    makeUser,
    rate
} from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { fetchAll, mirrorOf, seedFeedback } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer();
afterAll(() => expectExactAggregates(server.db));

it("takes a suspended consumer's rating out of every figure, and puts it back", async () => {
    const { owner, place } = await makeThread(server, { score: 4 });
    const [question, greedy] = [
        await makeQuestion(server, place, { type: 'text' }),
        await makeUser(server, 'consumer')
    ];
    const figures = async () => [
        (await server.ok(owner, 'getPlace', { params: place })).avgScore,
        await server.ok(owner, 'getReport', { query: { placeId: place.id, days: 7 } }),
        await server.ok(owner, 'getInboxSummary'),
        await server.ok(owner, 'getWaiting')
    ];
    const without = await figures();
    const { feedback } = await rate(server, greedy, place, {
        score: 1,
        answers: { [question.id]: 'Bad' },
        phraseKeys: ['problem.fire']
    });
    const within = await figures();

    for (const suspended of [true, true, false]) {
        await setConsumerSuspended(server.db, greedy.id, suspended);
        expect(await figures()).toEqual(suspended ? without : within);
        expect((await server.ok(owner, 'getFeedback', { params: feedback })).otherSideSuspended).toBe(suspended);
    }
});

it("moves a guest's threads to an account, with their messages and under its blocks", async () => {
    const { owner, consumer, place, params } = await makeThread(server, { clientId: 'same' });
    const guest = await makeGuest(server);
    const { id } = (await rate(server, guest, place, { clientId: 'same' })).feedback;
    await (await connectAs(server, guest)).say(id, 'Hello?');
    await server.ok(owner, 'block', { params: { id } });
    const mirror = await mirrorOf(server, consumer);

    const moved = await transact(server.db, (trx) => moveThreads(trx, guest.id, consumer.id));
    expect(moved.map((thread) => thread.id)).toEqual([id, params.id]);
    expect(await mirror.catchUp()).toMatchObject([
        { id, consumerName: consumer.displayName, blockedByOwner: true, lastMessage: { senderId: consumer.id } },
        { id: params.id, blockedByOwner: true }
    ]);
    expect((await server.ok(consumer, 'listMessages', { params: { id } })).items).toMatchObject([
        { senderId: consumer.id }
    ]);
    expect(await fetchAll(server, guest)).toEqual([]);
});

it('empties a place in slices, between which a message gets through', async () => {
    const [{ owner, consumer, place }, other] = [await makeThread(server), await makeThread(server)];
    await makeOffer(server, place);
    const [holder, member] = [await makeUser(server, 'consumer'), await makeMember(server, owner, place)];
    await rate(server, holder, place);
    await seedFeedback(server, consumer, place, 400);
    const [mirror, team, guest] = [
        await mirrorOf(server, consumer),
        await connectAs(server, member),
        await connectAs(server, other.consumer)
    ];

    const left = async () =>
        (await server.db.selectFrom('feedback').select('id').where('placeId', '=', place.id).execute()).length;
    const emptied = emptyPlace(server.services, place.id);
    while ((await left()) === 402);
    await guest.say(other.params.id, 'Hello?', { phraseKey: 'guest.stillHere' });
    expect(await left()).toBeGreaterThan(0);
    await emptied;

    expect([await left(), await mirror.catchUp()]).toEqual([0, []]);
    expect((await team.next('team:changed')).placeIds).toEqual([]);
    expect((await server.ok(holder, 'listRewards')).items).toMatchObject([{ expiredReason: 'place_closed' }]);
    await expectExactSummary(server, owner);

    await emptyBusiness(server.services, owner.id);
    expect(
        await server.db.selectFrom('deletedFeedback').where('ownerId', '=', owner.id).select('id').execute()
    ).toEqual([]);
});

it('counts feedback under the days of a new time zone, which no device has to fetch again', async () => {
    const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
    const place = await makePlace(server, owner, { timeZone: 'Pacific/Pago_Pago' });
    await seedFeedback(server, consumer, place, 60);
    const before = await fetchAll(server, owner);
    const report = () => server.ok(owner, 'getReport', { query: { placeId: place.id, days: 7 } });

    await server.db.updateTable('places').set({ timeZone: 'Pacific/Kiritimati' }).where('id', '=', place.id).execute();
    await recountDays(server.db, place.id);
    const localDay = new Intl.DateTimeFormat('en-CA', { timeZone: 'Pacific/Kiritimati' }).format(
        new Date(before[0].ratedAt)
    );
    expect((await report()).days.filter(({ count }) => count > 0)).toMatchObject([{ date: localDay, count: 54 }]);
    expect(await fetchAll(server, owner)).toEqual(before);
});

it('prunes tombstones after 30 days, and tells a device that could have missed one to fetch afresh', async () => {
    const { owner, consumer, params } = await makeThread(server);
    const tokenNow = async () => (await server.ok(owner, 'listFeedback')).syncToken;
    const catchUp = async (since: string) => outcome(await server.call(owner, 'listFeedback', { query: { since } }));
    await backdate(server.db, params.id, 40 * 24 * HOUR_MS);
    const before = await tokenNow();
    await server.ok(consumer, 'deleteFeedback', { params });
    await server.services.jobs.runNow('prune tombstones');
    expect(await catchUp(before)).toBe('200');

    await sql`update deleted_feedback set deleted_at = now() - interval '31 days'`.execute(server.db);
    await server.services.jobs.runNow('prune tombstones');
    expect(await server.db.selectFrom('deletedFeedback').select('id').execute()).toEqual([]);
    expect(await catchUp(before)).toBe('409 expired');
    await expect.poll(async () => catchUp(await tokenNow())).toBe('200');
});
