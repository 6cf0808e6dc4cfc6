import { CamelCasePlugin, Kysely, type Migration, Migrator, PostgresDialect, type PostgresPool, sql } from 'kysely';

import { openEmbedded } from './embedded';
import { migrations } from './migrations';
import { openPostgres } from './postgres';
import { renewSyncEpochIfMoved } from './syncEpoch';

import type { Settings } from '../settings';
import type { Engine } from './engine';
import type { Db, Tables } from './tables';

/** Kysely's migrator holds an advisory lock, so processes that start together take turns. */
async function migrate(db: Db, schema: Record<string, string>): Promise<void> {
    const steps = Object.entries(schema).map(([name, text]): [string, Migration] => [
        name,
        { up: async (trx) => void (await sql.raw(text).execute(trx)) }
    ]);
    const provider = { getMigrations: async (): Promise<Record<string, Migration>> => Object.fromEntries(steps) };
    const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
    if (error) throw error;
}

/** Brings an engine's schema up to date. `destroy()` closes it. */
export async function databaseOn(engine: Engine, schema = migrations): Promise<Db> {
    const db = new Kysely<Tables>({
        dialect: new PostgresDialect({ pool: engine as unknown as PostgresPool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })]
    });
    try {
        await migrate(db, schema);
        await renewSyncEpochIfMoved(db);
        return db;
    } catch (error) {
        await db.destroy();
        throw error;
    }
}

export async function openDatabase({ DATABASE_URL, DATABASE_POOL, DATA_DIR }: Settings): Promise<Db> {
    return databaseOn(DATABASE_URL ? openPostgres(DATABASE_URL, DATABASE_POOL) : await openEmbedded(DATA_DIR));
}
