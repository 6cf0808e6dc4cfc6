import { prepared } from '../database/queries';

import type { Db } from '../database/tables';

/** A kind of job. Its name is stored, so it stays the same from release to release. */
export interface Job<Data> {
    name: string;
    /** Only carries the type. */
    data?: Data;
}

interface Timing {
    delayMs?: number;
    /** Of two waiting jobs with one key, the one that is due sooner stays. */
    key?: string;
}

const insertJob = prepared<unknown, [name: string, data: string, delay: string, key: string | null]>(
    'select enqueue_job($1, $2::text::jsonb, $3, $4)'
);

export const intervalOf = (ms: number): string => `${Math.round(ms)} milliseconds`;

export function defineJob<Data extends object>(name: string): Job<Data> {
    return { name };
}

/** Given a transaction, the job exists only if that commits. */
export async function enqueue<Data>(db: Db, job: Job<Data>, data: Data, timing: Timing = {}): Promise<void> {
    await insertJob(db, job.name, JSON.stringify(data), intervalOf(timing.delayMs ?? 0), timing.key ?? null);
}
