import { setImmediate } from 'node:timers/promises';

import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';

import { retrying } from '../database/queries';

import type { Db, Tables } from '../database/tables';

/** A feedback, and whose it is. */
export interface Thread {
    id: string;
    consumerId: string;
    ownerId: string;
    placeId: string;
}

export type FeedbackCondition = ExpressionOrFactory<Tables, 'feedback', SqlBool>;

const FIRST_SLICE = 10;
const LARGEST_SLICE = 200;
const SLICE_MS = 12;

export const THREAD_COLUMNS = ['id', 'consumerId', 'ownerId', 'placeId'] as const;

/**
 * Works through much feedback outside a transaction, a few at a time, so that no chat message waits long for it: the
 * embedded database has one connection. Each slice is sized by how long the last one took.
 */
export async function inSlices(
    db: Db,
    condition: FeedbackCondition,
    work: (ids: string[]) => Promise<Thread[]>
): Promise<Thread[]> {
    const { list } = await db
        .selectFrom('feedback')
        .select(sql<string | null>`string_agg(id::text, ',')`.as('list'))
        .where(condition)
        .executeTakeFirstOrThrow();
    const ids = list?.split(',') ?? [];
    const threads = [];
    for (let size = FIRST_SLICE; ids.length > 0; await setImmediate()) {
        const [slice, start] = [ids.splice(0, size), performance.now()];
        threads.push(...(await retrying(() => work(slice))));
        const fitting = Math.round((size * SLICE_MS) / (performance.now() - start));
        size = Math.max(FIRST_SLICE, Math.min(fitting, 2 * size, LARGEST_SLICE));
    }
    return threads;
}

function touch(db: Db, condition: FeedbackCondition): Promise<Thread[]> {
    return db
        .updateTable('feedback')
        .set((eb) => ({ version: eb.ref('version') }))
        .where(condition)
        .returning(THREAD_COLUMNS)
        .execute();
}

/**
 * Marks feedback as changed when something that it shows has changed elsewhere, such as a reward or a name.
 * It raises the version and locks the rows. After the commit, hand the result to `live.feedbackChanged`.
 */
export function touchFeedback(trx: Db, match: { id: string } | { consumerId: string }): Promise<Thread[]> {
    return touch(trx, (eb) => eb.and(match));
}

/** The same for what can be much, outside a transaction. */
export function touchInSlices(
    db: Db,
    match: { placeId: string } | { ownerId: string } | { takenBy: string }
): Promise<Thread[]> {
    return inSlices(
        db,
        (eb) => eb.and(match),
        (ids) => touch(db, (eb) => eb('id', 'in', ids))
    );
}
