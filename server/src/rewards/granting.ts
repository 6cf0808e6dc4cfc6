import { sql } from 'kysely';

import { lockOwnFeedback } from '../access/feedback';
import { transact } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { touchFeedback } from '../live/changes';
import { newRewardCode } from './codes';
import { toReward } from './view';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Reward, RouteInput } from '@quietword/contract';

type Grant = RouteInput<'grantReward'>['body'];

async function issue(
    trx: Db,
    { id, placeId, consumerId }: Row<'feedback'>,
    { offerId, clientId }: Grant
): Promise<Row<'rewards'>> {
    // A reward's title would carry words past a block.
    const block = await trx
        .selectFrom('blocks')
        .selectAll()
        .where((eb) => eb.and({ placeId, consumerId }))
        .executeTakeFirst();
    if (block?.byConsumer || block?.byOwner) throw new ApiError('blocked');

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
    owner: Caller,
    feedbackId: string,
    grant: Grant
): Promise<{ reward: Reward; isRepeat: boolean }> {
    const { clientId } = grant;
    const { row, changed } = await transact(db, async (trx) => {
        const feedback = await lockOwnFeedback(trx, owner, feedbackId);
        const first =
            clientId &&
            (await trx
                .selectFrom('rewards')
                .selectAll()
                .where((eb) => eb.and({ feedbackId, clientId }))
                .executeTakeFirst());
        if (first) return { row: first, changed: null };

        const issued = await issue(trx, feedback, grant);
        await trx
            .insertInto('notices')
            .values({ recipientId: feedback.consumerId, kind: 'reward', feedbackId })
            .execute();
        return { row: issued, changed: await touchFeedback(trx, { id: feedbackId }) };
    });
    if (changed) await live.feedbackChanged(changed);
    return { reward: toReward(row), isRepeat: !changed };
}
