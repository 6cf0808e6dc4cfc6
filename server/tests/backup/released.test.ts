import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { backUp } from '../../src/backup/backup';
import { restore } from '../../src/backup/restore';
import { embeddedEngine, startPglite } from '../../src/database/embedded';
import { appliedMigrations, runMigrations } from '../../src/database/migrate';
import { migrations } from '../../src/database/migrations';
import { connect, databaseOn } from '../../src/database/open';
import { openPostgres } from '../../src/database/postgres';
import { searchTextOf } from '../../src/places/searchText';
import { expectExactAggregates, expectExactSummary } from '../support/checks';
import { createPostgresDatabase, onPostgres } from '../support/databases';
import { makeUser, rate } from '../support/fixtures';
import { startServer, type TestServer } from '../support/server';
import { connectAs } from '../support/sockets';
import { backupOf, readRelease, type Release } from './releases';

/** What the server derives, and a later migration has derived anew or dropped. */
const REWORKED = ['places.search_text', 'feedback.last_message', 'deleted_feedback.reward_redeemed'];

async function expectWhole(server: TestServer, { tables }: Release) {
    for (const { name, rows } of tables) {
        const { rows: kept } = await sql<any>`select to_jsonb(t) as row from ${sql.id(name)} t`.execute(server.db);
        const stored = rows.map((row) =>
            Object.fromEntries(Object.entries(row).filter(([key]) => !REWORKED.includes(`${name}.${key}`)))
        );
        expect(
            kept.map(({ row }) => row),
            name
        ).toEqual(expect.arrayContaining(stored.map((row) => expect.objectContaining(row))));
        expect(kept, name).toHaveLength(rows.length);
    }

    const body = { email: 'business@example.com', password: 'sample-password' };
    const { user, ...tokens } = await server.ok(null, 'signIn', { body });
    const owner = { ...user, ...tokens };
    const place = (await server.ok(owner, 'listMyPlaces')).items.find(({ name }) => name === 'Sample Café')!;
    const [, complaint] = (await server.ok(owner, 'listFeedback')).items;
    expect(complaint).toMatchObject({ state: 'resolved', messageCount: 2, rewards: [{ state: 'redeemed' }] });
    expect(complaint.lastMessage).toMatchObject({ text: 'Gracias', side: 'consumer' });
    expect(await server.ok(owner, 'getInboxSummary')).toMatchObject({ count: 1, resolvedShare: 1 });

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

function scratchFile() {
    const folder = mkdtempSync(join(tmpdir(), 'quietword-released-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return join(folder, 'backup');
}

async function emptyEngine() {
    const DATABASE_URL = onPostgres ? await createPostgresDatabase('template0') : undefined;
    return { DATABASE_URL, engine: DATABASE_URL ? openPostgres(DATABASE_URL, 4) : embeddedEngine(await startPglite()) };
}

async function oldDatabase({ header, tables }: Release) {
    const { DATABASE_URL, engine } = await emptyEngine();
    const old = connect(engine);
    await runMigrations(old, header.migrations);
    for (const { name, columns, rows } of tables) {
        const names = sql.join(columns.map((column) => sql.id(column)));
        await sql`
            insert into ${sql.id(name)} (${names})
            select ${names} from jsonb_populate_recordset(null::${sql.id(name)}, ${JSON.stringify(rows)}::text::jsonb)
        `.execute(old);
    }
    return { DATABASE_URL, engine, old };
}

async function serve({ DATABASE_URL, engine }: Awaited<ReturnType<typeof emptyEngine>>) {
    const server = await startServer({ DATABASE_URL }, { db: await databaseOn(engine) });
    onTestFinished(server.close);
    return server;
}

async function fromBackup(release: Release) {
    const [empty, file] = [await emptyEngine(), scratchFile()];
    writeFileSync(file, backupOf(release));
    await restore(connect(empty.engine), file, () => {});
    return serve(empty);
}

const fromDatabase = async (release: Release) => serve(await oldDatabase(release));

describe.each([
    ['backup', fromBackup],
    ['database', fromDatabase]
])("a release's %s", (_, start) => {
    test.each(['0.1.0', '0.2.0'])('opens whole, from %s', async (version) => {
        const release = readRelease(version);
        await expectWhole(await start(release), release);
    });

    test('has its addresses with Japanese hyphens searched like new ones', async () => {
        const place = { name: 'ラーメン', address: '〒１５０ー０００２ 渋谷２ー２１ー１' };
        const old = { ...place, search_text: 'ラーメン\n〒150ー0002 渋谷2ー21ー1', postal_code: '0002' };
        const release = readRelease('0.1.0');
        for (const row of release.tables.find(({ name }) => name === 'places').rows) Object.assign(row, old);
        const { db } = await start(release);
        expect(await db.selectFrom('places').select(['searchText', 'postalCode']).executeTakeFirst()).toEqual({
            searchText: searchTextOf(place),
            postalCode: '1500002'
        });
    });
});

test("backing up a release's database leaves it as it is, and gives that release's own backup", async () => {
    const release = readRelease('0.2.0');
    const { old } = await oldDatabase(release);
    onTestFinished(() => old.destroy());
    const file = scratchFile();

    await backUp(old, file, () => {});

    expect(await appliedMigrations(old)).toEqual(release.header.migrations);
    const [header] = gunzipSync(readFileSync(file)).toString().split('\n');
    expect(JSON.parse(header)).toEqual({ ...release.header, createdAt: expect.any(String) });
});
