import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { demo, seed } from '../../demo/seed';
import { backUp } from '../../src/backup/backup';
import { restore } from '../../src/backup/restore';
import { holdsData, SAVED_TABLES, UNSAVED_TABLES } from '../../src/backup/tables';
import { openMemoryDatabase } from '../support/databases';
import { makeMember, makeOffer, makeSpot, makeThread, makeUser, rate } from '../support/fixtures';
import { useServer } from '../support/useServer';

import type { Db } from '../../src/database/tables';

const source = useServer();
const target = useServer();
const folder = mkdtempSync(join(tmpdir(), 'quietword-backup-'));
const file = join(folder, 'first');
const quietly = () => {};
const steps: number[] = [];
let thread: Awaited<ReturnType<typeof makeThread>>;
let syncToken: string;
let saved: Record<string, string[]>;

async function contentsOf(db: Db) {
    const contents: Record<string, string[]> = {};
    for (const table of SAVED_TABLES) {
        const { rows } = await sql<any>`select (to_jsonb(t) - 'changed')::text as row from ${sql.id(table)} t`.execute(
            db
        );
        contents[table] = rows.map(({ row }) => row).sort();
    }
    return contents;
}

beforeAll(async () => {
    await target.db.deleteFrom('users').execute();
    await seed(source);
    thread = await makeThread(source, { text: 'Line\nbreaks\r\n\u2028 "quoted" \\ 👨‍👩‍👧‍👦 الطعام' });
    const { owner, consumer, place, params } = thread;
    await source.db
        .insertInto('photos')
        .values({ ownerId: consumer.id, data: randomBytes(3_000_000) })
        .execute();
    await source.ok(owner, 'setDevice', { body: { platform: 'ios', token: 'token' } });
    await source.ok(owner, 'block', { params });
    const other = await makeUser(source, 'consumer');
    await source.ok(other, 'deleteFeedback', { params: (await rate(source, other, place)).feedback });
    await makeSpot(source, owner, place);
    await makeOffer(source, place);
    await rate(source, await makeUser(source, 'consumer'), place);
    await makeMember(source, owner, place);
    await source.ok(owner, 'createInvitation', { params: place, body: {} });
    await source.ok(owner, 'getPushKey');
    const { id: flagId } = await source.db.selectFrom('flags').select('id').executeTakeFirstOrThrow();
    await source.db.insertInto('flagMembers').values({ flagId, userId: other.id }).execute();
    await source.db
        .insertInto('pendingMail')
        .values({ feedbackId: params.id, recipientId: owner.id, reminder: false })
        .execute();
    ({ syncToken } = await source.ok(owner, 'listFeedback'));
    saved = await contentsOf(source.db);
    await backUp(source.db, file, (done, all) => steps.push(done / all));
});
afterAll(() => rmSync(folder, { recursive: true }));

test('every table is either saved or listed as left out, and this test fills all that are saved', async () => {
    const { rows } = await sql<any>`select tablename from pg_tables where schemaname = current_schema()`.execute(
        source.db
    );
    expect(rows.map(({ tablename }) => tablename).sort()).toEqual([...SAVED_TABLES, ...UNSAVED_TABLES].sort());
    expect(SAVED_TABLES.filter((table) => saved[table].length === 0)).toEqual([]);
});

test('the file is private, progress reaches the end, and neither a file nor an empty database is taken', async () => {
    expect([statSync(file).mode & 0o077, steps.length > 10, steps.at(-1)]).toEqual([0, true, 1]);
    await expect(backUp(source.db, file, quietly)).rejects.toThrow('exists');
    await expect(backUp(target.db, join(folder, 'empty'), quietly)).rejects.toThrow('is empty');
    expect(readdirSync(folder)).toEqual(['first']);
});

const edited = (edit: (text: string) => string) => (bytes: Buffer) => gzipSync(edit(gunzipSync(bytes).toString()));
const flipped = (at: (length: number) => number) => (bytes: Buffer) => {
    bytes[at(bytes.length)] ^= 1;
    return bytes;
};

test.each([
    ['nothing', () => Buffer.alloc(0), 'damaged'],
    ['plain text', () => Buffer.from('hello'), 'damaged'],
    ['half of it', (bytes: Buffer) => bytes.subarray(0, bytes.length / 2), 'damaged'],
    ['all but its last byte', (bytes: Buffer) => bytes.subarray(0, -1), 'damaged'],
    ['a flipped bit', flipped((length) => length >> 1), 'damaged'],
    ['a wrong checksum', flipped((length) => length - 6), 'damaged'],
    ['a row too few', edited((text) => text.slice(0, text.lastIndexOf('\n', text.length - 2) + 1)), 'damaged'],
    ['a row too many', edited((text) => `${text}{}\n`), 'damaged'],
    ['a strange table', edited((text) => text.replace('"users"', '"pg_authid"')), 'damaged'],
    ['a later format', edited((text) => text.replace('"version":1', '"version":2')), 'newer'],
    ['a later schema', edited((text) => text.replace('"001-', '"999-')), 'newer']
])('a file that holds %s changes nothing', async (_what, damage, words) => {
    writeFileSync(join(folder, 'damaged'), damage(readFileSync(file)));
    await expect(restore(target.db, join(folder, 'damaged'), quietly)).rejects.toThrow(words);
    expect(await holdsData(target.db)).toBe(false);
});

test('a database that holds data is refused', async () => {
    await expect(restore(source.db, file, quietly)).rejects.toThrow('holds data');
});

test('through the embedded database and back, every row is the same, and the server works on it', async () => {
    const between = await openMemoryDatabase();
    await restore(between, file, quietly);
    await backUp(between, join(folder, 'second'), quietly);
    await between.destroy();
    await restore(target.db, join(folder, 'second'), quietly);
    expect(await contentsOf(target.db)).toEqual(saved);

    await target.ok(null, 'signIn', { body: demo.accounts[0] });
    const stale = await target.call(thread.owner, 'listFeedback', { query: { since: syncToken } });
    expect(stale.error.code).toBe('expired');
    const fresh = await target.ok(thread.owner, 'listFeedback');
    const { feedback } = await rate(target, await makeUser(target, 'consumer'), thread.place);
    const changes = await target.ok(thread.owner, 'listFeedback', { query: { since: fresh.syncToken } });
    expect(changes.items.map(({ id }) => id)).toContain(feedback.id);
});

test('ratings that arrive during a backup are wholly outside it', async () => {
    const during: Promise<unknown>[] = [];
    const before = await contentsOf(source.db);
    await backUp(source.db, join(folder, 'busy'), () => during.push(makeThread(source)));
    await Promise.all(during);
    const copy = await openMemoryDatabase();
    await restore(copy, join(folder, 'busy'), quietly);
    expect(await contentsOf(copy)).toEqual(before);
    await copy.destroy();
});
