// The sample is an unpacked backup that release 0.1.0 made, with rows in every table. Never regenerate it.
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { DAY_MS } from '@quietword/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { restore } from '../../src/backup/restore';
import { embeddedEngine, startPglite } from '../../src/database/embedded';
import { migrations } from '../../src/database/migrations';
import { databaseOn } from '../../src/database/open';
import { openPostgres } from '../../src/database/postgres';
import { searchTextOf } from '../../src/places/searchText';
import { expectExactAggregates, expectExactSummary } from '../support/checks';
import { createPostgresDatabase, onPostgres } from '../support/databases';
import { makeUser, rate } from '../support/fixtures';
import { startServer, type TestServer } from '../support/server';
import { connectAs } from '../support/sockets';

const original = readFileSync(new URL('sampleFromRelease.jsonl', import.meta.url), 'utf8');
// Moved on by whole days, so that it stays within the periods of reports and summaries.
const age = Math.floor((Date.now() - Date.parse(JSON.parse(original.split('\n')[0]).createdAt)) / DAY_MS) * DAY_MS;
const sample = original.replace(/(?<=")\d{4}-\d\d-\d\d(?=["T])/g, (day) =>
    new Date(Date.parse(day) + age).toISOString().slice(0, 10)
);
const [header, ...lines] = sample
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const tables = header.tables.map((table) => ({ ...table, rows: lines.splice(0, table.rows) }));
const released = Object.fromEntries(header.migrations.map((name) => [name, migrations[name]]));

async function expectWhole(server: TestServer) {
    for (const { name, rows } of tables) {
        const { rows: kept } = await sql<any>`select to_jsonb(t) as row from ${sql.id(name)} t`.execute(server.db);
        expect(
            kept.map(({ row }) => row),
            name
        ).toEqual(expect.arrayContaining(rows.map((row) => expect.objectContaining(row))));
        expect(kept, name).toHaveLength(rows.length);
    }
    const body = { email: 'business@example.com', password: 'sample-password' };
    const { user, ...tokens } = await server.ok(null, 'signIn', { body });
    const owner = { ...user, ...tokens };
    const [place] = (await server.ok(owner, 'listMyPlaces')).items;
    const [, complaint] = (await server.ok(owner, 'listFeedback')).items;
    expect(complaint).toMatchObject({ state: 'resolved', messageCount: 2, rewards: [{ state: 'redeemed' }] });
    expect(await server.ok(owner, 'getInboxSummary')).toMatchObject({ count: 2, resolvedShare: 0.5 });

    await server.ok(owner, 'reopenFeedback', { params: complaint });
    expect((await (await connectAs(server, owner)).say(complaint.id, 'One more thing')).seq).toBe(3);
    const guest = await makeUser(server, 'consumer');
    expect((await rate(server, guest, place)).reward).not.toBeNull();
    const found = await server.ok(guest, 'findPlaces', { query: { lat: place.lat, lng: place.lng, q: 'cafe' } });
    expect(found.items).toMatchObject([{ id: place.id, ratingCount: 3 }]);
    await expectExactAggregates(server.db);
    await expectExactSummary(server, owner);
}

test.each([
    ['0.1.0', 10, 'c6148b1fa90512fd060d4ae6e164bcb2361aa9b29e9708a93be81353fa22de91'],
    ['0.2.0', 16, 'db98fd545d6cfa7bc1d251800188c804b29bb02163ca9d809d5fe0a57fcc216b']
])('the migrations of release %s are as they were', (_, count, hash) => {
    const ofRelease = Object.fromEntries(Object.entries(migrations).slice(0, count));
    expect(createHash('sha256').update(JSON.stringify(ofRelease)).digest('hex')).toBe(hash);
});

async function fromBackup(stored: typeof tables) {
    const server = await startServer();
    onTestFinished(server.close);
    const folder = mkdtempSync(join(tmpdir(), 'quietword-released-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const saved = [header, ...stored.flatMap(({ rows }) => rows)].map((line) => `${JSON.stringify(line)}\n`);
    writeFileSync(join(folder, 'backup'), gzipSync(saved.join('')));

    await server.db.deleteFrom('users').execute();
    await restore(server.db, join(folder, 'backup'), () => {});
    return server;
}

async function fromDatabase(stored: typeof tables) {
    const DATABASE_URL = onPostgres ? await createPostgresDatabase('template0') : undefined;
    const engine = DATABASE_URL ? openPostgres(DATABASE_URL, 4) : embeddedEngine(await startPglite());
    const old = await databaseOn(engine, released);
    for (const { name, columns, rows } of stored) {
        const names = sql.join(columns.map((column) => sql.id(column)));
        await sql`
            insert into ${sql.id(name)} (${names})
            select ${names} from jsonb_populate_recordset(null::${sql.id(name)}, ${JSON.stringify(rows)}::text::jsonb)
        `.execute(old);
    }

    const server = await startServer({ DATABASE_URL }, { db: await databaseOn(engine) });
    onTestFinished(server.close);
    return server;
}

describe.each([
    ['backup', fromBackup],
    ['database', fromDatabase]
])("the release's %s", (_, start) => {
    test('opens whole', async () => expectWhole(await start(tables)));

    test('has its addresses with Japanese hyphens searched like new ones', async () => {
        const place = { name: 'ラーメン', address: '〒１５０ー０００２ 渋谷２ー２１ー１' };
        const old = { ...place, search_text: 'ラーメン\n〒150ー0002 渋谷2ー21ー1', postal_code: '0002' };
        const stored = structuredClone(tables);
        for (const row of stored.find(({ name }) => name === 'places').rows) Object.assign(row, old);

        const { db } = await start(stored);
        expect(await db.selectFrom('places').select(['searchText', 'postalCode']).executeTakeFirst()).toEqual({
            searchText: searchTextOf(place),
            postalCode: '1500002'
        });
    });
});
