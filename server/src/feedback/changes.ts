import type { Db } from '../database/tables';

/** A feedback and its two parties. */
export interface Thread {
    id: string;
    consumerId: string;
    ownerId: string;
}

export const THREAD_COLUMNS = ['id', 'consumerId', 'ownerId'] as const;

/**
 * Marks feedback as changed when something that it shows has changed elsewhere: a reward, a name, a block.
 * It raises the version and locks the rows. After the commit, hand the result to `live.feedbackChanged`.
 */
export function touchFeedback(
    trx: Db,
    match: { id: string } | { placeId: string; consumerId?: string } | { consumerId: string }
): Promise<Thread[]> {
    return trx
        .updateTable('feedback')
        .set((eb) => ({ version: eb.ref('version') }))
        .where((eb) => eb.and(match))
        .returning(THREAD_COLUMNS)
        .execute();
}
