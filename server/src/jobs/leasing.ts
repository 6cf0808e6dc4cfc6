import { DAY_MS, HOUR_MS } from '@quietword/contract';

import { batchWrites } from '../database/batchWrites';
import { fromNow, prepared } from '../database/queries';
import { intervalOf, type Job } from './queue';

import type { Db } from '../database/tables';

export const MOST_ATTEMPTS = 10;

export interface LeasedJob<Data> {
    /** The same at every attempt. */
    id: string;
    data: Data;
    attempts: number;
    /** When the lease ends. A job that another process has leased since has another. */
    dueAt: string;
}

/** `more`: a slice is done, and the job goes on at once. `retryAfterMs`: it failed, and waits at least that long. */
export type Outcome = void | 'more' | { retryAfterMs: number };

export interface BatchWork<Data> {
    batchSize: number;
    /** Longer than a batch can take, after which another process tries it. */
    leaseMs: number;
    /** Looks up what a batch needs, and gives the way to do each job of it. */
    prepare: (batch: LeasedJob<Data>[]) => Promise<(job: LeasedJob<Data>) => Promise<Outcome>>;
    /** A job that must not be given up is tried for ever, an hour apart in the end. */
    mostAttempts?: number;
}

const lease = prepared<LeasedJob<unknown>, [name: string, most: number, lease: string]>(
    'select id, data, attempts, due_at from lease_jobs($1, $2, $3)'
);

/** 3 seconds, then 9, 27 and so on, with jitter so that a backlog does not return all at once. */
function backoffMs(attempts: number): number {
    return Math.min(HOUR_MS, 1000 * 3 ** attempts) * (1 + Math.random() / 4);
}

/**
 * Does one batch of what is due, and tells whether more may wait. Each job is struck off as soon as it is done, so
 * a crash repeats only those that were under way.
 */
export async function runBatch<Data>(db: Db, { name }: Job<Data>, work: BatchWork<Data>): Promise<boolean> {
    const batch = (await lease(db, name, work.batchSize, intervalOf(work.leaseMs))) as LeasedJob<Data>[];
    if (!batch[0]) return false;
    const leased = { name, dueAt: batch[0].dueAt };
    const run = await work.prepare(batch);
    const strikeOff = batchWrites((ids: string[]) =>
        db
            .deleteFrom('jobs')
            .where((eb) => eb.and(leased))
            .where('id', 'in', ids)
            .execute()
    );
    const putOff = (id: string, waitMs: number, attempts: number): Promise<unknown> =>
        db
            .updateTable('jobs')
            .set({ dueAt: fromNow(waitMs), attempts })
            .where((eb) => eb.and({ ...leased, id }))
            .execute();

    async function finish(job: LeasedJob<Data>): Promise<Outcome> {
        const { id, attempts } = job;
        const outcome = await (attempts > (work.mostAttempts ?? MOST_ATTEMPTS) ? undefined : run(job))?.catch(
            async (error: unknown) => {
                await putOff(id, backoffMs(attempts), attempts);
                throw error;
            }
        );
        if (!outcome) await strikeOff(id);
        else if (outcome === 'more') await putOff(id, 0, 0);
        else await putOff(id, Math.max(backoffMs(attempts), Math.min(outcome.retryAfterMs, DAY_MS)), attempts);
        return outcome;
    }

    const endings = batch.map(finish);
    // A failure is reported only once the others have ended, since a stop waits for this.
    await Promise.allSettled(endings);
    return (await Promise.all(endings)).includes('more') || batch.length === work.batchSize;
}
