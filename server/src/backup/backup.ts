import { createWriteStream, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'kysely';

import { syncPath } from '../database/diskSync';
import { appliedMigrations, knowsMigrations } from '../database/migrate';
import { countRows, FORMAT, FORMAT_VERSION } from './format';
import { holdsData, savedColumns, savedTables } from './tables';

import type { Db } from '../database/tables';
import type { Header, Progress } from './format';

const ROWS_PER_FETCH = 500;
const PHOTOS_PER_FETCH = 10;

async function describe(db: Db): Promise<Header> {
    const tables: Header['tables'] = [];
    for (const name of await savedTables(db)) {
        const { rows } = await sql<{ count: number }>`select count(*) from ${sql.id(name)}`.execute(db);
        tables.push({ name, columns: await savedColumns(db, name), rows: rows[0]?.count ?? 0 });
    }
    const createdAt = new Date().toISOString();
    return { format: FORMAT, version: FORMAT_VERSION, createdAt, migrations: await appliedMigrations(db), tables };
}

async function* linesOf(db: Db, header: Header, progress: Progress): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    let done = 0;
    for (const { name, columns } of header.tables) {
        await sql`
            declare backup no scroll cursor for select to_jsonb(saved)::text as line
            from (select ${sql.join(columns.map((column) => sql.id(column)))} from ${sql.id(name)}) saved
        `.execute(db);
        const fetch = sql<{
            line: string;
        }>`fetch ${sql.lit(name === 'photos' ? PHOTOS_PER_FETCH : ROWS_PER_FETCH)} from backup`;
        for (let { rows } = await fetch.execute(db); rows.length > 0; { rows } = await fetch.execute(db)) {
            yield rows.map(({ line }) => `${line}\n`).join('');
            progress((done += rows.length), countRows(header));
        }
        await sql`close backup`.execute(db);
    }
}

/** Writes one snapshot of the database. The file appears only once it is whole and on disk. Gives the row count. */
export async function backUp(db: Db, file: string, progress: Progress): Promise<number> {
    // Typing `backup` for `restore` must not cost the only copy.
    if (statSync(file, { throwIfNoEntry: false })?.size) throw new Error(`${file} exists. Name a new file.`);
    const draft = `${file}.${process.pid}.part`;
    try {
        const header = await db
            .transaction()
            .setIsolationLevel('repeatable read')
            .setAccessMode('read only')
            .execute(async (trx) => {
                if (!(await holdsData(trx))) throw new Error('The database is empty. Check DATA_DIR or DATABASE_URL.');
                const header = await describe(trx);
                if (!knowsMigrations(header.migrations)) throw new Error('Back this up with the newer Quietword.');
                await pipeline(linesOf(trx, header, progress), createGzip(), createWriteStream(draft, { mode: 0o600 }));
                return header;
            });
        syncPath(draft);
        await rename(draft, file);
        syncPath(dirname(file));
        return countRows(header);
    } finally {
        await rm(draft, { force: true });
    }
}
