import { open } from 'node:fs/promises';

import { sql } from 'kysely';
import { glob } from 'tinyglobby';

import { isTakingSnapshot } from './snapshot';

import type { Db } from './tables';

export const TIDY_EVERY_MS = 30_000;

const LOG_BYTES_BETWEEN_TIDIES = 8 * 1024 * 1024;
/** It samples 300 rows for each. PostgreSQL's 100 would hold everything up for most of a second. */
const STATISTICS_TARGET = 5;

/** A checkpoint waits for the disk on the server's one thread. After this, which doesn't, little is left for it. */
async function syncTables(dataDir: string): Promise<void> {
    for (const path of await glob('database/base/**', { cwd: dataDir, absolute: true })) {
        // A table may be dropped meanwhile.
        const file = await open(path, 'r+').catch(() => null);
        await file?.datasync().finally(() => file.close());
    }
}

/** The embedded database runs no background work, so without this its tables and its log only grow. */
export async function tidyEmbedded(db: Db, dataDir: string): Promise<void> {
    const { rows: due } = await sql`
        select 1 from pg_control_checkpoint() where pg_current_wal_insert_lsn() - redo_lsn > ${LOG_BYTES_BETWEEN_TIDIES}
    `.execute(db);
    if (due.length === 0 || (await isTakingSnapshot(dataDir))) return;

    // As in PostgreSQL's autovacuum, a table waits until enough of it has changed. The large values have a table apart.
    const { rows: tables } = await sql<{ name: string; isStale: boolean; isWasteful: boolean }>`
        select oid::regclass::text as name,
            relkind = 'r' and pg_stat_get_mod_since_analyze(oid) > reltuples / 10 as is_stale,
            pg_stat_get_dead_tuples(oid) > reltuples / 10 as is_wasteful
        from pg_class where relkind in ('r', 't')
    `.execute(db);
    await sql`set default_statistics_target = ${sql.lit(STATISTICS_TARGET)}`.execute(db);
    // One step at a time, so that requests get their turns in between.
    for (const { name, isStale, isWasteful } of tables) {
        if (isWasteful) await sql`vacuum (process_toast false) ${sql.raw(name)}`.execute(db);
        if (isStale) await sql`analyze ${sql.raw(name)}`.execute(db);
    }
    await syncTables(dataDir);
    await sql`checkpoint`.execute(db);
}
