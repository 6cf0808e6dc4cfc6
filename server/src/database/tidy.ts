import { sql } from 'kysely';

import type { Db } from './tables';

export const TIDY_EVERY_MS = 30_000;
const LOG_BYTES_BETWEEN_TIDIES = 8 * 1024 * 1024;

/** The embedded database runs no background work, so without this its tables and its log only grow. */
export async function tidyEmbedded(db: Db): Promise<void> {
    const { rows: due } = await sql`
        select 1 from pg_control_checkpoint() where pg_current_wal_insert_lsn() - redo_lsn > ${LOG_BYTES_BETWEEN_TIDIES}
    `.execute(db);
    if (due.length === 0) return;

    // Analysing a large table holds everything up for most of a second, so it waits until a tenth has changed.
    const { rows: tables } = await sql<{ name: string; isStale: boolean }>`
        select relname as name, pg_stat_get_mod_since_analyze(oid) > reltuples / 10 as is_stale
        from pg_class where relnamespace = current_schema()::regnamespace and relkind = 'r'
    `.execute(db);
    // One table at a time, so that requests get their turns in between.
    for (const { name, isStale } of tables) await sql`vacuum (analyze ${sql.lit(isStale)}) ${sql.id(name)}`.execute(db);
    await sql`checkpoint`.execute(db);
}
