import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { recountDays } from '../../src/feedback/businesses';
import { backdate, expectExactAggregates, expectExactSummary, HOUR_MS } from '../support/checks';
import { makeMember, makeOffer, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { seedFeedback } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer();

it("times the first reply to a person's answer, not to the automatic reward", async () => {
    const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
    const [place, quiet] = [await makePlace(server, owner), await makePlace(server, owner)];
    await makeOffer(server, place);
    const { feedback } = await rate(server, consumer, place);
    await rate(server, consumer, quiet);
    expect(await server.ok(owner, 'getInboxSummary')).toEqual({
        count: 2,
        medianFirstReplyMs: null,
        resolvedShare: 0,
        settledShare: 0
    });

    await backdate(server.db, feedback.id, 10 * 60_000);
    await (await connectAs(server, owner)).say(feedback.id, 'Sorry');
    await server.ok(consumer, 'resolveFeedback', { params: feedback });
    const summary = await server.ok(owner, 'getInboxSummary');
    expect([Math.floor(summary.medianFirstReplyMs! / 60_000), summary.resolvedShare]).toEqual([10, 0.5]);
    expect((await server.ok(owner, 'getInboxSummary', { query: { placeId: quiet.id } })).count).toBe(1);
});

it('counts problems only, and times a late one from when it was raised', async () => {
    const { owner, consumer, place, params } = await makeThread(server, { score: 5, opinionType: 'praise' });
    const [guest, manager] = [await connectAs(server, consumer), await connectAs(server, owner)];
    await backdate(server.db, params.id, 20 * HOUR_MS);
    await manager.say(params.id, 'Thank you');
    expect(await server.ok(owner, 'getInboxSummary')).toMatchObject({ count: 0, medianFirstReplyMs: null });

    await guest.say(params.id, 'Something is broken', { phraseKey: 'problem.broken' });
    await manager.say(params.id, 'Coming');
    await server.ok(owner, 'handleFeedback', { params });
    await rate(server, await makeUser(server, 'consumer'), place);
    const summary = await server.ok(owner, 'getInboxSummary');
    expect(summary).toMatchObject({ count: 2, resolvedShare: 0, settledShare: 0.5 });
    expect(summary.medianFirstReplyMs).toBeLessThan(HOUR_MS);
});

it("leaves out what is older than 30 days, and another manager's place", async () => {
    const [old, other] = [await makeThread(server), await makeThread(server)];
    await server.ok(old.consumer, 'resolveFeedback', old);
    await server.ok(other.consumer, 'resolveFeedback', other);
    await backdate(server.db, old.feedback.id, 31 * 24 * HOUR_MS);
    for (const query of [{}, { placeId: other.place.id }]) {
        expect(await server.ok(old.owner, 'getInboxSummary', { query })).toEqual({
            count: 0,
            medianFirstReplyMs: null,
            resolvedShare: null,
            settledShare: null
        });
    }
});

it('follows the rows through replies, resolutions, new time zones and deletions', async () => {
    const step = fc.record({
        kind: fc.constantFrom('reply', 'resolve', 'reopen', 'handle', 'suspend', 'age', 'zone', 'delete'),
        share: fc.integer({ min: 1, max: 5 }),
        zone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu')
    });
    await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 12 }), async (steps) => {
            const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
            const places = [await makePlace(server, owner), await makePlace(server, owner)];
            for (const place of places) await seedFeedback(server, consumer, place, 60);
            for (const [index, { kind, share, zone }] of steps.entries()) {
                const draw = sql`abs(hashtext(score || opinion_type || ${index}::text))`;
                const some = sql`where owner_id = ${owner.id} and ${draw} % ${share + 1} = 0`;
                const statements = {
                    reply: sql`update feedback set problem_wait_ms = ${draw} % 9999 * 1000 ${some}`,
                    resolve: sql`update feedback set state = 'resolved' ${some}`,
                    reopen: sql`update feedback set state = 'in_conversation' ${some}`,
                    handle: sql`update feedback set handled_at = case when handled_at is null then now() end ${some}`,
                    suspend: sql`update feedback set consumer_suspended = not consumer_suspended ${some}`,
                    age: sql`update feedback set rated_at = now() - (660 + ${draw} % 130) * interval '1 hour' ${some}`,
                    zone: sql`update places set time_zone = ${zone} where id = ${places[share % 2].id}`,
                    delete: sql`delete from feedback ${some} and score = ${share}`
                };
                await statements[kind].execute(server.db);
            }
            for (const { id } of places) await recountDays(server.db, id);
            await server.services.jobs.runNow('forget outcomes');
            for (const placeId of [undefined, places[0].id]) await expectExactSummary(server, owner, placeId);
            const member = await makeMember(server, owner, places[1]);
            await expectExactSummary(server, member);
            await expectExactSummary(server, await makeMember(server, owner, places[0], member));
            await expectExactAggregates(server.db);

            const tallied = await server.ok(owner, 'getInboxSummary');
            await sql`select recount_place(${places[0].id})`.execute(server.db);
            expect(await server.ok(owner, 'getInboxSummary')).toEqual(tallied);
        }),
        { seed: 1, numRuns: 12 }
    );
});
