import { sql } from 'kysely';

import { migrations } from './migrations';
import { routines } from './routines';

import type { Db } from './tables';

// Earlier releases migrated through Kysely's migrator. Its table and its lock keep them and this one in step.
const LOCK = '3853314791062309107';

export async function tableNames(db: Db): Promise<string[]> {
    const { rows } = await sql<{ name: string }>`
        select tablename as name from pg_tables where schemaname = current_schema()
    `.execute(db);
    return rows.map(({ name }) => name);
}

export async function appliedMigrations(db: Db): Promise<string[]> {
    if (!(await tableNames(db)).includes('kysely_migration')) return [];
    const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
    return rows.map(({ name }) => name);
}

/** Makes processes that start together take turns, until the transaction ends. */
export async function lockSchema(trx: Db): Promise<void> {
    await sql`select pg_advisory_xact_lock(${sql.raw(LOCK)})`.execute(trx);
}

export function knowsMigrations(names: string[]): boolean {
    return names.every((name) => Object.hasOwn(migrations, name));
}

/** Runs the named migrations, in the caller's transaction. */
export async function runMigrations(trx: Db, names: string[]): Promise<void> {
    await sql`
        create table if not exists kysely_migration (name varchar(255) primary key, timestamp varchar(255) not null)
    `.execute(trx);
    for (const [name, text] of Object.entries(migrations).filter(([name]) => names.includes(name))) {
        await sql.raw(text).execute(trx);
        await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(trx);
    }
}

/**
 * Brings the schema up to date, in the caller's transaction. When anything has changed, the routines are dropped
 * first and made again last, so a migration is free to change a table under a view, and fires no trigger.
 */
export async function migrate(trx: Db): Promise<void> {
    await lockSchema(trx);
    const applied = await appliedMigrations(trx);
    if (!knowsMigrations(applied)) {
        throw new Error('A newer Quietword has used this database. Upgrade, or restore a backup into an empty one.');
    }
    const pending = Object.keys(migrations).filter((name) => !applied.includes(name));
    const present = (await tableNames(trx)).includes('routines')
        ? await trx.selectFrom('routines').selectAll().orderBy('position').execute()
        : [];
    const hashesOf = (list: { hash: string }[]): string => list.map(({ hash }) => hash).join();
    if (pending.length === 0 && hashesOf(present) === hashesOf(routines)) return;

    for (const { dropStatement } of present.reverse()) if (dropStatement) await sql.raw(dropStatement).execute(trx);
    await runMigrations(trx, pending);
    for (const { text } of routines) await sql.raw(text).execute(trx);
    await trx.deleteFrom('routines').execute();
    await trx
        .insertInto('routines')
        .values(routines.map(({ hash, dropStatement }, position) => ({ position, hash, dropStatement })))
        .execute();
}
