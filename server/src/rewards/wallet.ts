import { type Page, type Reward, rewardCodeReadings, rewardSchema } from '@quietword/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import { workplaces, worksAt } from '../access/places';
import { transact } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { pageByTime } from '../http/paging';
import { touchFeedback } from '../live/changes';
import { toReward } from './view';

import type { Db, Row, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

type HeldReward = Row<'rewards'> & { currentName: string | null; placeAddress: string | null; paused: boolean };

const WRONG_CODES_IN_A_ROW: RateLimit = { name: 'reward codes', most: 20, windowMs: 60_000 };
const LATEST_REDEMPTIONS = 20;

const redeemedByName = sql<string | null>`(select display_name from users where id = redeemed_by)`.as('redeemedByName');

/** With the place as it is now, and whether a suspension holds the reward up. */
export function heldRewards(db: Db): SelectQueryBuilder<Tables, 'rewards', HeldReward> {
    return db
        .selectFrom('rewards')
        .selectAll('rewards')
        .select([
            sql<string | null>`(select name from places where id = place_id)`.as('currentName'),
            sql<string | null>`(select address from places where id = place_id)`.as('placeAddress'),
            sql<boolean>`exists (
                select from users
                where suspended and id = any (array[consumer_id, (select owner_id from places where id = place_id)])
            )`.as('paused')
        ]);
}

export function toHeldReward(row: HeldReward): Reward {
    const reward = toReward(row);
    const paused = (row.paused && reward.state === 'issued') || undefined;
    return { ...reward, placeName: row.currentName ?? row.placeName, paused };
}

export async function listRewards(db: Db, consumer: Caller, cursor?: string): Promise<Page<Reward>> {
    const rewards = heldRewards(db).where('consumerId', '=', consumer.id);
    const page = await pageByTime(rewards, { table: 'rewards', by: 'issuedAt', direction: 'desc' }, cursor);
    return { ...page, items: page.items.map(toHeldReward) };
}

export async function listRedemptions(db: Db, staff: Caller): Promise<Page<Reward>> {
    // Each place's latest come straight from the index, however many it has had.
    const latest = sql<string>`(
        select latest.id from ${workplaces(db, staff)} place, lateral (
            select id, redeemed_at from rewards where place_id = place.id and redeemed_at is not null
            order by redeemed_at desc limit ${LATEST_REDEMPTIONS}
        ) latest
        order by redeemed_at desc limit ${LATEST_REDEMPTIONS}
    )`;
    const rows = await heldRewards(db)
        .select(redeemedByName)
        .where('id', 'in', latest)
        .orderBy('redeemedAt', 'desc')
        .execute();
    return { items: rows.map(toHeldReward), nextCursor: null };
}

function refusalOf({ state, paused }: Reward): 'already_used' | 'expired' | 'locked' | null {
    if (state === 'issued') return paused ? 'locked' : null;
    return state === 'redeemed' ? 'already_used' : 'expired';
}

/** To anyone but the place's owner and team, a code does not exist. */
export async function redeemReward({ db, limiter, live }: Services, staff: Caller, code: string): Promise<Reward> {
    // Counted before the look-up, so that past the limit a lucky guess looks like any other.
    await limiter.takeShared(WRONG_CODES_IN_A_ROW, staff.id);
    const { id, feedbackId } = await db
        .selectFrom('rewards')
        .select(['id', 'feedbackId'])
        .where('code', 'in', rewardCodeReadings(code))
        .where(worksAt(staff, 'rewards.placeId'))
        .orderBy(sql`code = ${code}`, 'desc')
        .executeTakeFirstOrThrow(notFound);
    await limiter.clearShared(WRONG_CODES_IN_A_ROW, staff.id);

    const { redeemed, changed } = await transact(db, async (trx) => {
        // The feedback is locked first, as when its author deletes it and so withdraws the reward.
        const touched = feedbackId ? await touchFeedback(trx, { id: feedbackId }) : [];
        const stored = heldRewards(trx).select(redeemedByName).where('id', '=', id);
        const reward = toHeldReward(await stored.forUpdate().executeTakeFirstOrThrow(notFound));
        const refusal = refusalOf(reward);
        if (refusal) {
            const message = refusal === 'locked' ? { message: "The reward's holder is suspended." } : {};
            // An error is sent as it stands, so the schema has to drop the private columns here.
            throw new ApiError(refusal, { ...message, reward: rewardSchema.parse(reward) });
        }
        await trx
            .updateTable('rewards')
            .set({ redeemedAt: sql`now()`, redeemedBy: staff.id })
            .where('id', '=', id)
            .execute();
        return { redeemed: await stored.executeTakeFirstOrThrow(), changed: touched };
    });
    await live.feedbackChanged(changed);
    return toHeldReward(redeemed);
}
