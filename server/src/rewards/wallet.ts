import { type Page, type Reward, rewardSchema } from '@quietword/contract';
import { sql } from 'kysely';

import { transact } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { pageByTime } from '../http/paging';
import { touchFeedback } from '../live/changes';
import { toReward } from './view';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const WRONG_CODES_IN_A_ROW: RateLimit = { name: 'reward codes', most: 20, windowMs: 60_000 };

export async function listRewards(db: Db, consumer: Caller, cursor?: string): Promise<Page<Reward>> {
    const rewards = db.selectFrom('rewards').selectAll().where('consumerId', '=', consumer.id);
    const page = await pageByTime(rewards, { table: 'rewards', by: 'issuedAt', direction: 'desc' }, cursor);
    return { ...page, items: page.items.map((reward) => toReward(reward)) };
}

/** To anyone but the place's owner, a code does not exist. */
export async function redeemReward({ db, limiter, live }: Services, owner: Caller, code: string): Promise<Reward> {
    // Counted before the look-up, so that past the limit a lucky guess looks like any other.
    await limiter.takeShared(WRONG_CODES_IN_A_ROW, owner.id);
    const { id, feedbackId } = await db
        .selectFrom('rewards')
        .innerJoin('places', 'places.id', 'placeId')
        .select(['rewards.id', 'feedbackId'])
        .where('code', '=', code)
        .where('ownerId', '=', owner.id)
        .executeTakeFirstOrThrow(notFound);
    await limiter.clearShared(WRONG_CODES_IN_A_ROW, owner.id);

    const { redeemed, changed } = await transact(db, async (trx) => {
        // The feedback is locked first, as when its author deletes it and so withdraws the reward.
        const touched = feedbackId ? await touchFeedback(trx, { id: feedbackId }) : [];
        const reward = toReward(
            await trx
                .selectFrom('rewards')
                .selectAll()
                .where('id', '=', id)
                .forUpdate()
                .executeTakeFirstOrThrow(notFound)
        );
        if (reward.state !== 'issued') {
            // An error is sent as it stands, so the schema has to drop the private columns here.
            const detail = { reward: rewardSchema.parse(reward) };
            throw new ApiError(reward.state === 'redeemed' ? 'already_used' : 'expired', detail);
        }
        const row = await trx
            .updateTable('rewards')
            .set({ redeemedAt: sql`now()` })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
        return { redeemed: row, changed: touched };
    });
    await live.feedbackChanged(changed);
    return toReward(redeemed);
}
