import { sql } from 'kysely';

import { transact } from '../database/queries';

import type { Db } from '../database/tables';

export const BURST_CHECK_MS = 30_000;
const FEWEST_IN_A_BURST = 20;
// Keeps the check short on a busy server. It comes round again before more than these arrive.
const MOST_RATINGS_READ = 5000;

/**
 * A burst is more ratings from new accounts and guests within 10 minutes than the place gets on a usual day. For
 * an hour, those who follow join its open flag. A dismissed one was a real crowd, which is left alone for 6 hours.
 */
const findBursts = sql<{ placeId: string; userIds: string[]; flagId: string | null }>`
    with newcomers as (
        select place_id, array_agg(distinct consumer_id::text) as user_ids from (
            select place_id, consumer_id from feedback
            where created_at > now() - interval '10 minutes' and score is not null
            order by created_at desc limit ${MOST_RATINGS_READ}
        ) recent
        join users on users.id = consumer_id
        where (is_guest or users.created_at > now() - interval '24 hours') and not suspended
        group by place_id
    )
    select place_id, user_ids, open.id as flag_id from newcomers
    left join lateral (
        select id from flags where place_id = newcomers.place_id and kind = 'burst' and closed_at is null
            and created_at > now() - interval '1 hour'
        order by created_at desc limit 1
    ) open on true
    where cardinality(user_ids) >= ${FEWEST_IN_A_BURST}
        and cardinality(user_ids) > (
            select coalesce(sum(count), 0) / 28.0 from place_days
            where place_id = newcomers.place_id and day between current_date - 29 and current_date - 2
        )
        and not exists (
            select from flags where place_id = newcomers.place_id and kind = 'burst' and group_suspended_at is null
                and closed_at > now() - interval '6 hours'
        )
`;

/** Runs apart from the ratings themselves, so that it costs a submit nothing. */
export function flagBursts(db: Db): Promise<void> {
    return transact(db, async (trx) => {
        await sql`select pg_advisory_xact_lock(hashtextextended('bursts', 0))`.execute(trx);
        for (const { placeId, userIds, flagId } of (await findBursts.execute(trx)).rows) {
            const raise = trx.insertInto('flags').values({ kind: 'burst', reason: '', placeId }).returning('id');
            const id = flagId ?? (await raise.executeTakeFirstOrThrow()).id;
            await sql`
                insert into flag_members (flag_id, user_id)
                select ${id}, id from users where id = any (${userIds}::uuid[]) on conflict do nothing
            `.execute(trx);
        }
    });
}
