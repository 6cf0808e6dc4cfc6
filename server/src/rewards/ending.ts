import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../database/tables';

const STILL_VALID = sql`redeemed_at is null and expired_reason is null and expires_at > now()`;

// A reward that lost its feedback has been redeemed, so these two indexes find all of a place's.
function ofPlaces(placeIds: string[]): RawBuilder<boolean> {
    return sql`id in (
        select rewards.id from feedback join rewards on feedback_id = feedback.id
        where feedback.place_id = any (${placeIds}::uuid[])
        union all
        select id from rewards where place_id = any (${placeIds}::uuid[]) and redeemed_at is not null
    )`;
}

/** How many could still be used: of those that a consumer holds, or that some places gave. */
export async function countUnredeemed(db: Db, of: { consumerId: string } | { placeIds: string[] }): Promise<number> {
    const whose = 'consumerId' in of ? sql`consumer_id = ${of.consumerId}` : ofPlaces(of.placeIds);
    const { count } = await db
        .selectNoFrom(sql<number>`(select count(*) from rewards where ${whose} and ${STILL_VALID})`.as('count'))
        .executeTakeFirstOrThrow();
    return count;
}

async function end(trx: Db, which: RawBuilder<unknown>): Promise<void> {
    await sql`
        update rewards set place_id = null, offer_id = null, feedback_id = null,
            place_name = (select name from places where places.id = rewards.place_id),
            expired_reason = case when ${STILL_VALID} then 'place_closed' end
        where ${which}
    `.execute(trx);
}

/** Before feedback is deleted with its place. Its rewards stay in the wallets, expired and with the reason. */
export function endRewardsIn(trx: Db, feedbackIds: string[]): Promise<void> {
    return end(trx, sql`feedback_id = any (${feedbackIds}::uuid[])`);
}

/** The same for whatever rewards these places have left. */
export function endRewardsOf(trx: Db, placeIds: string[]): Promise<void> {
    return end(trx, ofPlaces(placeIds));
}
