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

export async function openEngine({ DATABASE_URL, DATABASE_POOL, DATA_DIR }: Settings): Promise<Engine> {
    return DATABASE_URL ? openPostgres(DATABASE_URL, DATABASE_POOL) : openEmbedded(DATA_DIR);
}

export async function openDatabase(settings: Settings): Promise<Db> {
    return databaseOn(await openEngine(settings));
}
