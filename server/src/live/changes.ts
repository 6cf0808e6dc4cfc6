import { retrying } from '../database/queries';

import type { Db, Tables } from '../database/tables';
import type { ExpressionOrFactory, SqlBool } from 'kysely';

/** A feedback and its two parties. */
export interface Thread {
    id: string;
    consumerId: string;
    ownerId: string;
}

const THREADS_PER_TOUCH = 200;

export const THREAD_COLUMNS = ['id', 'consumerId', 'ownerId'] as const;

function touch(db: Db, condition: ExpressionOrFactory<Tables, 'feedback', SqlBool>): Promise<Thread[]> {
    return db
        .updateTable('feedback')
        .set((eb) => ({ version: eb.ref('version') }))
        .where(condition)
        .returning(THREAD_COLUMNS)
        .execute();
}

/**
 * Marks feedback as changed when something that it shows has changed elsewhere: a reward, a name, a block.
 * It raises the version and locks the rows. After the commit, hand the result to `live.feedbackChanged`.
 */
export function touchFeedback(
    trx: Db,
    match: { id: string } | { consumerId: string; placeId?: string }
): Promise<Thread[]> {
    return touch(trx, (eb) => eb.and(match));
}

/** The same for all of a place, outside a transaction. It goes a few at a time, so that its threads stay usable. */
export async function touchPlaceFeedback(db: Db, placeId: string): Promise<Thread[]> {
    const rows = await db.selectFrom('feedback').select('id').where('placeId', '=', placeId).execute();
    const threads = [];
    for (let start = 0; start < rows.length; start += THREADS_PER_TOUCH) {
        const ids = rows.slice(start, start + THREADS_PER_TOUCH).map(({ id }) => id);
        threads.push(...(await retrying(() => touch(db, (eb) => eb('id', 'in', ids)))));
    }
    return threads;
}
