import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';

import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { renewSyncEpochIfMoved } from './syncEpoch';

import type { Settings } from '../settings';
import type { Engine } from './engine';
import type { Db, Tables } from './tables';

/** The database as it stands, at whatever schema. `destroy()` closes it. */
export function connect(engine: Engine): Db {
    return new Kysely<Tables>({
        dialect: new PostgresDialect({ pool: engine as unknown as PostgresPool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })]
    });
}

/** Brings an engine's schema up to date. `destroy()` closes it. */
export async function databaseOn(engine: Engine): Promise<Db> {
    const db = connect(engine);
    try {
        await db.transaction().execute(migrate);
        await renewSyncEpochIfMoved(db);
        return db;
    } catch (error) {
        await db.destroy();
        throw error;
    }
}

// A frozen PostgreSQL closes no connection, so only a clock can tell.
const QUERY_TIMEOUT_MS = 10_000;

/** The database to serve from, migrated. */
export async function openDatabase({ DATABASE_URL, DATABASE_POOL, DATA_DIR }: Settings): Promise<Db> {
    if (!DATABASE_URL) return databaseOn(await openEmbedded(DATA_DIR));
    // Migrations take as long as they need.
    await (await databaseOn(openPostgres(DATABASE_URL, 1))).destroy();
    return connect(openPostgres(DATABASE_URL, DATABASE_POOL, QUERY_TIMEOUT_MS));
}
