import { sql } from 'kysely';

import type { Db } from '../../src/database/tables';
import type { NoticeWorker } from '../../src/notifications/worker';

/** Enough rounds for a notice to become a push or a mail, and be sent. */
export async function settle(worker: NoticeWorker) {
    for (let round = 0; round < 3; round++) await worker.runOnce();
}

/** Moves all that the worker measures time by into the past. */
export async function age(db: Db, seconds: number) {
    const span = sql`${seconds}::float8 * interval '1 second'`;
    await db.transaction().execute(async (trx) => {
        await sql`update feedback set created_at = created_at - ${span}`.execute(trx);
        await sql`update notices set created_at = created_at - ${span}`.execute(trx);
        await sql`update pending_mail set due_at = due_at - ${span}`.execute(trx);
        await sql`update deliveries set due_at = due_at - ${span}`.execute(trx);
        await sql`update reminder_sweep set swept_at = swept_at - ${span}`.execute(trx);
    });
}
