import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { openEmbeddedOrCopy } from '../../src/database/embedded';
import { DatabaseUnavailable } from '../../src/database/engine';
import { lockFolder } from '../../src/database/folderLock';
import { connect, openDatabase } from '../../src/database/open';
import { tidyEmbedded } from '../../src/database/tidy';
import { readSettings } from '../../src/settings';

import type { Db } from '../../src/database/tables';

const root = fs.mkdtempSync(join(tmpdir(), 'quietword-disk-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

describe('the embedded database', () => {
    const settings = readSettings({ DATA_DIR: join(root, 'data') });
    const value = async (query: string) => Object.values((await sql.raw<object>(query).execute(db)).rows[0])[0];
    let db: Db;

    beforeAll(async () => {
        // What an interrupted first start leaves behind.
        fs.mkdirSync(join(settings.DATA_DIR, 'database.new'), { recursive: true });
        fs.writeFileSync(join(settings.DATA_DIR, 'database.new', 'PG_VERSION'), '');
        db = await openDatabase(settings);
        await sql`create table notes (id integer, text text)`.execute(db);
    });
    afterAll(() => db.destroy());

    it('syncs its log to disk before a commit returns', async () => {
        const logFolder = join(settings.DATA_DIR, 'database', 'pg_wal');
        const logFiles = fs.readdirSync(logFolder).map((name) => fs.statSync(join(logFolder, name)).ino);
        const sync = vi.spyOn(fs, 'fsyncSync');
        onTestFinished(() => sync.mockRestore());
        for (let id = 0; id < 3; id++) {
            sync.mockClear();
            await sql`insert into notes values (${id}, 'kept')`.execute(db);
            expect(sync.mock.calls.some(([file]) => logFiles.includes(fs.fstatSync(file).ino))).toBe(true);
        }
    });

    it("does not let one request's rollback undo another's write", async () => {
        let other: Promise<unknown> | undefined;
        const failing = db.transaction().execute(async (trx) => {
            other = sql`insert into notes values (10, 'other')`.execute(db);
            for (let count = 0; count < 3; count++) await sql`insert into notes values (11, 'undone')`.execute(trx);
            throw new Error('Changed its mind');
        });
        await expect(failing).rejects.toThrow('Changed its mind');
        await other;
        expect(await value('select array_agg(id) from notes where id >= 10')).toEqual([10]);
    });

    it('reuses the room of old rows, keeps statistics, and checkpoints', async () => {
        await sql`create table churn as select n, repeat('x', 1000) as text from generate_series(1, 9000) n`.execute(
            db
        );
        const size = await value("select pg_relation_size('churn')");
        for (let round = 0; round < 4; round++) {
            await sql`update churn set n = n + 1`.execute(db);
            await sql`select pg_stat_force_next_flush()`.execute(db);
            await tidyEmbedded(db, settings.DATA_DIR);
        }
        expect(await value("select pg_relation_size('churn')")).toBeLessThan(2.5 * size);
        expect(await value("select pg_stat_get_analyze_count('churn'::regclass)")).toBe(4);
        expect(await value('select pg_current_wal_insert_lsn() - redo_lsn from pg_control_checkpoint()')).toBeLessThan(
            100_000
        );
    });

    it('can be copied while it is written to, with every commit up to some moment', async () => {
        await sql`create table pairs (n integer primary key, text text)`.execute(db);
        let written = 0;
        let isCopying = true;
        const write = () =>
            sql`insert into pairs select n, repeat('x', 900) from generate_series(${written + 1}::int, ${(written += 50)}::int) n`.execute(
                db
            );
        await write();
        const writing = (async () => {
            while (isCopying && written < 20_000) await write().then(() => tidyEmbedded(db, settings.DATA_DIR));
        })();

        const copy = connect(await openEmbeddedOrCopy(settings.DATA_DIR).finally(() => (isCopying = false)));
        await writing;
        const { rows } = await sql<any>`select count(*), max(n) from pairs`.execute(copy).finally(() => copy.destroy());

        expect(rows[0].count).toBeGreaterThan(50);
        expect([rows[0].count % 50, rows[0].max]).toEqual([0, rows[0].count]);
    });

    it('answers again once a full disk has room, and has lost nothing that it confirmed', async () => {
        await sql`insert into notes values (20, 'confirmed')`.execute(db);
        const write = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
            throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
        });
        const refusal = await sql`insert into notes values (21, 'refused')`.execute(db).catch((error) => error);
        write.mockRestore();

        expect(refusal).toBeInstanceOf(DatabaseUnavailable);
        await sql`insert into notes values (22, 'afterwards')`.execute(db);
        expect(await value('select array_agg(id order by id) from notes where id >= 20')).toEqual([20, 22]);
    });

    it('refuses a second opening, and keeps its rows and sync tokens over a restart', async () => {
        await expect(openDatabase(settings)).rejects.toThrow(/in use by another Quietword process/);
        await sql`insert into notes values (-1, 'kept')`.execute(db);
        const epoch = await value('select epoch from sync_epoch');
        await db.destroy();
        db = await openDatabase(settings);
        expect([
            await value('select text from notes where id = -1'),
            await value('select epoch from sync_epoch')
        ]).toEqual(['kept', epoch]);
    });
});

describe('the lock on DATA_DIR', () => {
    it('holds against another process, and is free once that one is killed', async () => {
        const folder = join(root, 'a long name '.repeat(15).trim());
        const script = `import('./src/database/folderLock.ts').then((m) => m.lockFolder(process.argv[1])).then(() => {
            console.log('locked');
            process.stdin.resume();
        })`;
        const holder = spawn(process.execPath, ['--import', 'tsx', '-e', script, folder], {
            cwd: new URL('../..', import.meta.url)
        });
        onTestFinished(() => void holder.kill('SIGKILL'));
        await once(holder.stdout, 'data');
        await expect(lockFolder(folder)).rejects.toThrow(/in use/);

        holder.kill('SIGKILL');
        await once(holder, 'exit');
        await (
            await lockFolder(folder)
        )();
    });

    it('is never won twice', async () => {
        const results = await Promise.allSettled(Array.from({ length: 8 }, () => lockFolder(join(root, 'contested'))));
        expect(results.filter(({ status }) => status === 'fulfilled').length).toBeLessThanOrEqual(1);
    });
});
