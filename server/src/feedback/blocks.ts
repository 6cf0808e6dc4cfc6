import { sql } from 'kysely';

import { readableFeedback } from '../access/feedback';
import { transact } from '../database/queries';
import { touchFeedback } from '../live/changes';
import { toFeedback } from './view';

import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Feedback } from '@quietword/contract';

/** A block covers every thread of that consumer and that place. Each side can lift only its own. */
export async function setBlock(
    { db, live }: Services,
    caller: Caller,
    id: string,
    blocked: boolean
): Promise<Feedback> {
    const { row, threads } = await transact(db, async (trx) => {
        const { consumerId, placeId } = await readableFeedback(trx, caller, id);
        const side = caller.id === consumerId ? { byConsumer: blocked } : { byOwner: blocked };
        await sql`select lock_visits(${consumerId}, ${placeId})`.execute(trx);
        const threads = await touchFeedback(trx, { consumerId, placeId });
        await trx
            .insertInto('blocks')
            .values({ consumerId, placeId, ...side })
            .onConflict((conflict) => conflict.columns(['consumerId', 'placeId']).doUpdateSet(side))
            .execute();
        return { row: await readableFeedback(trx, caller, id), threads };
    });
    await live.feedbackChanged(threads);
    return toFeedback(row, caller.id);
}
