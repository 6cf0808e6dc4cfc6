import { DAY_MS, durations } from '@quietword/contract';
import { sql } from 'kysely';

import { fromNow } from '../database/queries';
import { newRewardCode } from './codes';

import type { Db } from '../database/tables';

/** How many automatic rewards a place gives in a day to accounts whose address is unconfirmed. */
export const UNCONFIRMED_REWARDS_PER_DAY = 10;

// A rating from a day ago can still be claimed, and is compared with the day before it.
const EARNERS_KEPT_MS = 3 * DAY_MS;

/**
 * Issues the automatic rewards that waited for this consumer's address, or notes why one can't be had any more.
 * Gives the ids of the feedback to announce as changed after the commit.
 */
export async function claimRewards(trx: Db, consumerId: string): Promise<string[]> {
    const waiting = await trx
        .selectFrom('feedback')
        .select(['id', 'placeId'])
        .where((eb) => eb.and({ consumerId, withheldReward: 'unconfirmed' }))
        .where('createdAt', '>', fromNow(-durations.rewardClaimMs))
        .orderBy('placeId')
        .orderBy('ratedAt')
        .forUpdate()
        .execute();
    for (const { id, placeId } of waiting) {
        await trx.selectFrom('places').where('id', '=', placeId).forNoKeyUpdate().execute();
        await sql`select earn_reward(feedback, claim_device_id, ${newRewardCode()}, 0) from feedback where id = ${id}`.execute(
            trx
        );
    }
    return waiting.map(({ id }) => id);
}

export async function forgetOldEarners(db: Db): Promise<void> {
    await db.deleteFrom('rewardEarners').where('ratedAt', '<', fromNow(-EARNERS_KEPT_MS)).execute();
}
