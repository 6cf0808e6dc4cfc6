import { sql } from 'kysely';
import { expect } from 'vitest';

import { fromNow } from '../../src/database/queries';

import type { Db } from '../../src/database/tables';
import type { TestUser } from './fixtures';
import type { TestServer } from './server';

export const HOUR_MS = 3_600_000;

/** Every place's aggregates and day tallies equal what its feedback rows add up to. */
export async function expectExactAggregates(db: Db) {
    const { rows } = await sql`
        with actual as (
            select place_id, count(score), sum(score), count(*) filter (where recommend) recommends,
                count(*) filter (where is_problem) problems
            from feedback where not consumer_suspended group by 1
        ), tallied as (select place_id, sum(count) count, sum(score_sum) sum, sum(problem_count) problems from place_days group by 1)
        select places.id from places left join actual on actual.place_id = id left join tallied on tallied.place_id = id
        where (rating_count, score_sum, recommend_count, coalesce(tallied.count, 0), coalesce(tallied.sum, 0))
            <> (coalesce(actual.count, 0), coalesce(actual.sum, 0), coalesce(recommends, 0), rating_count, score_sum)
            or coalesce(actual.problems, 0) <> coalesce(tallied.problems, 0)
    `.execute(db);
    expect(rows).toEqual([]);
}

/** An Inbox's summary equals what its rows add up to. The median may be off by the width of a band. */
export async function expectExactSummary(server: TestServer, owner: TestUser, placeId?: string) {
    const { rows } = await sql<any>`
        select count(*), avg((state = 'resolved')::integer)::float8 as resolved_share,
            avg((state = 'resolved' or handled_at is not null)::integer)::float8 as settled_share,
            percentile_cont(0.5) within group (order by problem_wait_ms) / 1000 as wait
        from feedback join places on places.id = place_id
        where place_id in (select place_id from staff where user_id = ${owner.id})
            and place_id = coalesce(${placeId ?? null}, place_id) and is_problem and not consumer_suspended
            and timezone(time_zone, rated_at)::date > timezone('UTC', now())::date - 30
    `.execute(server.db);
    const { count, resolvedShare, settledShare, wait } = rows[0];
    const summary = await server.ok(owner, 'getInboxSummary', { query: { placeId } });
    const about = (share: number) => (count === 0 ? null : expect.closeTo(share, 9));
    expect(summary).toMatchObject({ count, resolvedShare: about(resolvedShare), settledShare: about(settledShare) });
    if (wait === null) expect(summary.medianFirstReplyMs).toBeNull();
    else expect(Math.abs(summary.medianFirstReplyMs! - wait * 1000)).toBeLessThanOrEqual(wait * 100 + 1);
}

export async function stockOf(db: Db, offer: { id: string }) {
    return (await db.selectFrom('offers').select('stock').where('id', '=', offer.id).executeTakeFirstOrThrow()).stock;
}

/** Makes a feedback look as if it had been given and had arrived that long ago. */
export async function backdate(db: Db, id: string, ms: number) {
    const then = fromNow(-ms);
    const unansweredSince = sql<string>`case when unanswered_since = created_at then ${then} else unanswered_since end`;
    await db
        .updateTable('feedback')
        .set({ ratedAt: then, createdAt: then, unansweredSince })
        .where('id', '=', id)
        .execute();
    await sql`
        update reward_earners set rated_at = ${then}
        where (place_id, consumer_id) = (select place_id, consumer_id from feedback where id = ${id})
    `.execute(db);
}

/** A reply's status and error code, as one comparable value. */
export function outcome({ status, error }: { status: number; error?: { code: string } }) {
    return error ? `${status} ${error.code}` : String(status);
}
