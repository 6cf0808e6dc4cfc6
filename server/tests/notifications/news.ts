import { sql } from 'kysely';

import type { Db } from '../../src/database/tables';

/** What has been announced of a thread and not yet sent, oldest first. */
export async function newsOf(db: Db, feedbackId: string) {
    const { rows } = await sql<{ kind: string; to: string }>`
        select data ->> 'kind' as kind, data ->> 'to' as to from jobs
        where name = 'thread news' and data ->> 'feedbackId' = ${feedbackId} order by due_at
    `.execute(db);
    return rows;
}
