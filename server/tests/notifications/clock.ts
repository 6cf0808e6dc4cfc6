import { sql } from 'kysely';

import type { Db } from '../../src/database/tables';
import type { Jobs } from '../../src/jobs/worker';

/** Enough rounds for a reminder to become news, a digest and a mail, and be sent. */
export async function settle(jobs: Jobs) {
    for (let round = 0; round < 5; round++) await jobs.runOnce();
}

/** Moves all that alerts are timed by into the past. */
export async function age(db: Db, seconds: number) {
    const span = sql`${seconds}::float8 * interval '1 second'`;
    await db.transaction().execute(async (trx) => {
        await sql`update pending_mail set due_at = due_at - ${span}`.execute(trx);
        await sql`update jobs set due_at = due_at - ${span}`.execute(trx);
    });
}
