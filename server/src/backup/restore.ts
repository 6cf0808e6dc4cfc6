import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { type RawBuilder, sql } from 'kysely';
import split from 'split2';

import { DatabaseUnavailable, isDiskFull } from '../database/engine';
import { appliedMigrations, knowsMigrations, lockSchema, migrate, runMigrations } from '../database/migrate';
import { routines } from '../database/routines';
import { renewSyncEpoch } from '../database/syncEpoch';
import { countRows, FORMAT_VERSION, headerSchema, versionSchema } from './format';
import { holdsData, SAVED_TABLES, UNSAVED_TABLES } from './tables';

import type { Db } from '../database/tables';
import type { Header, Progress } from './format';

const BATCH_CHARACTERS = 2_000_000;
const LONGEST_LINE = 32_000_000;

type Lines = AsyncIterator<string, undefined>;

class Refusal extends Error {}

async function nextLine(lines: Lines): Promise<string> {
    const { value } = await lines.next();
    if (value === undefined) throw new Error('It ends too early');
    return value;
}

async function readHeader(lines: Lines): Promise<Header> {
    const fields: unknown = JSON.parse(await nextLine(lines));
    const header = versionSchema.parse(fields).version === FORMAT_VERSION ? headerSchema.parse(fields) : null;
    if (!header || !knowsMigrations(header.migrations)) {
        throw new Refusal('A newer Quietword made this backup. Upgrade, then restore it.');
    }
    if (!header.tables.every(({ name }) => SAVED_TABLES.includes(name))) throw new Error('It names a strange table');
    return header;
}

/** Takes away a schema that holds no data, since the backup's own may be an earlier one. */
async function clear(trx: Db): Promise<void> {
    const refuseData = async (): Promise<void> => {
        if (await holdsData(trx)) throw new Refusal('The database holds data. Restore into an empty one.');
    };
    // Asked before the locks too, so that a mistake does not stall a running server.
    await refuseData();
    await lockSchema(trx);
    if ((await appliedMigrations(trx)).length === 0) return;
    await sql`lock table users in exclusive mode`.execute(trx);
    await refuseData();
    // After this, the tables and routines are the ones that this release can name.
    await migrate(trx);
    const names = (all: string[]): RawBuilder<unknown> => sql.join(all.map((name) => sql.id(name)));
    await sql`drop table if exists ${names([...SAVED_TABLES, ...UNSAVED_TABLES])} cascade`.execute(trx);
    await sql`drop function if exists ${names(routines.map(({ name }) => name))} cascade`.execute(trx);
}

async function load(db: Db, header: Header, lines: Lines, progress: Progress): Promise<void> {
    let done = 0;
    for (const { name, columns, rows } of header.tables) {
        const names = sql.join(columns.map((column) => sql.id(column)));
        for (let left = rows; left > 0;) {
            const batch: string[] = [];
            for (let size = 0; left > 0 && size < BATCH_CHARACTERS; left--) {
                const line = await nextLine(lines);
                batch.push(line);
                size += line.length;
            }
            await sql`
                insert into ${sql.id(name)} (${names})
                select ${names} from jsonb_populate_recordset(null::${sql.id(name)}, ${`[${batch.join()}]`}::text::jsonb)
            `.execute(db);
            progress((done += batch.length), countRows(header));
        }
    }
    // Reading to the end is also what checks gzip's checksum.
    if (!(await lines.next()).done) throw new Error('It goes on after its last row');
}

/** The database's own messages may quote a row, so only the cause's code is passed on. */
function explain(file: string, error: NodeJS.ErrnoException): Error {
    if (isDiskFull(error)) return new Error("The database's disk is full. Make room, then restore again.");
    if (error instanceof Refusal || error instanceof DatabaseUnavailable) return error;
    const code = error.code ? ` (${error.code})` : '';
    return new Error(`${file} is damaged, or is not a Quietword backup${code}. Nothing was changed.`);
}

/**
 * Fills an empty database at the backup's own schema, and then migrates it. It is one transaction, so a failure changes
 * nothing. Gives the row count.
 */
export async function restore(db: Db, file: string, progress: Progress): Promise<number> {
    const source = (await open(file)).createReadStream();
    // A failure reaches the reader of the last stream.
    const text = pipeline(
        source,
        createGunzip({ chunkSize: 256 * 1024 }),
        split({ maxLength: LONGEST_LINE }),
        () => {}
    );
    const lines: Lines = text[Symbol.asyncIterator]();
    try {
        const header = await readHeader(lines);
        await db.transaction().execute(async (trx) => {
            await clear(trx);
            await runMigrations(trx, header.migrations);
            await load(trx, header, lines, progress);
            await migrate(trx);
            await renewSyncEpoch(trx);
            await sql`analyze`.execute(trx);
        });
        return countRows(header);
    } catch (error) {
        throw explain(file, error as Error);
    } finally {
        text.destroy();
    }
}
