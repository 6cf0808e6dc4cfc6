import { sql } from 'kysely';

import { partySide, readableFeedback } from '../access/feedback';
import { transact } from '../database/queries';
import { type Thread, THREAD_COLUMNS } from '../live/changes';
import { toFeedback } from './view';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Feedback } from '@quietword/contract';

/** Brings a consumer's threads in line with their blocks, of which each thread holds a copy. */
export function copyBlocks(trx: Db, consumerId: string): Promise<Thread[]> {
    return trx
        .updateTable('feedback')
        .from('blocks')
        .set((eb) => ({ blockedByConsumer: eb.ref('byConsumer'), blockedByOwner: eb.ref('byOwner') }))
        .where('feedback.consumerId', '=', consumerId)
        .where('blocks.consumerId', '=', consumerId)
        .whereRef('blocks.placeId', '=', 'feedback.placeId')
        .where(sql<boolean>`(blocked_by_consumer, blocked_by_owner) <> (by_consumer, by_owner)`)
        .returning(THREAD_COLUMNS.map((column) => `feedback.${column}` as const))
        .execute();
}

/** A block covers every thread of that consumer and that place. Each side can lift only its own. */
export async function setBlock(
    { db, live }: Services,
    caller: Caller,
    id: string,
    blocked: boolean
): Promise<Feedback> {
    const side = partySide(caller);
    const { row, threads } = await transact(db, async (trx) => {
        const { consumerId, placeId } = await readableFeedback(trx, caller, id);
        const block = side === 'consumer' ? { byConsumer: blocked } : { byOwner: blocked };
        await sql`select lock_visits(${consumerId}, ${placeId})`.execute(trx);
        await trx
            .insertInto('blocks')
            .values({ consumerId, placeId, ...block })
            .onConflict((conflict) => conflict.columns(['consumerId', 'placeId']).doUpdateSet(block))
            .execute();
        const threads = await copyBlocks(trx, consumerId);
        return { row: await readableFeedback(trx, caller, id), threads };
    });
    await live.feedbackChanged(threads);
    return toFeedback(row, side);
}
