import { sql } from 'kysely';

import { isBlocked, lockOwnFeedback } from '../access/feedback';
import { transact } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { THREAD_COLUMNS } from '../live/changes';
import { announce } from '../notifications/announce';
import { newRewardCode } from './codes';
import { heldRewards, toHeldReward } from './wallet';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Reward, RouteInput } from '@quietword/contract';

type Grant = RouteInput<'grantReward'>['body'];

async function issue(trx: Db, thread: Row<'feedback'>, { offerId, clientId }: Grant): Promise<Row<'rewards'>> {
    const { id, placeId } = thread;
    // A reward's title would carry words past a block.
    if (isBlocked(thread)) throw new ApiError('blocked');

    const { rows } = await sql<Row<'rewards'>>`
        select reward.* from feedback, issue_reward(${offerId}, feedback, ${newRewardCode()}, false, ${clientId ?? null}) reward
        where feedback.id = ${id}
    `.execute(trx);
    if (rows[0]) return rows[0];

    const { active } = await trx
        .selectFrom('offers')
        .select('active')
        .where((eb) => eb.and({ id: offerId, placeId }))
        .executeTakeFirstOrThrow(notFound);
    throw new ApiError('out_of_stock', active ? {} : { message: 'This offer has been stopped.' });
}

export async function grantReward(
    { db, live }: Services,
    staff: Caller,
    feedbackId: string,
    grant: Grant
): Promise<{ reward: Reward; isRepeat: boolean }> {
    const { clientId } = grant;
    const { row, changed } = await transact(db, async (trx) => {
        const feedback = await lockOwnFeedback(trx, staff, feedbackId);
        const first =
            clientId &&
            (await trx
                .selectFrom('rewards')
                .selectAll()
                .where((eb) => eb.and({ feedbackId, clientId }))
                .executeTakeFirst());
        if (first) return { row: first, changed: null };

        const issued = await issue(trx, feedback, grant);
        await sql`select note_reward(${feedbackId})`.execute(trx);
        await announce(trx, feedbackId, 'reward', 'consumer');
        return {
            row: issued,
            changed: await trx.selectFrom('feedback').select(THREAD_COLUMNS).where('id', '=', feedbackId).execute()
        };
    });
    if (changed) await live.feedbackChanged(changed);
    const reward = await heldRewards(db).where('id', '=', row.id).executeTakeFirstOrThrow(notFound);
    return { reward: toHeldReward(reward), isRepeat: !changed };
}
