import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { embeddedEngine, startPglite } from '../../src/database/embedded';
import { migrations } from '../../src/database/migrations';
import { databaseOn } from '../../src/database/open';
import { routines } from '../../src/database/routines';

import type { Db } from '../../src/database/tables';

export const TEMPLATE = 'migrated';
export const onPostgres = process.env.TEST_ENGINE === 'postgres';

/** The path of a migrated in-memory database, made once for each state of the migrations. */
export async function migratedSnapshot(): Promise<string> {
    const name = createHash('sha256')
        .update(JSON.stringify([migrations, routines]))
        .digest('hex')
        .slice(0, 16);
    const path = fileURLToPath(new URL(`../../../node_modules/.cache/quietword/${name}.tgz`, import.meta.url));
    if (existsSync(path)) return path;

    const pglite = await startPglite();
    const db = await databaseOn(embeddedEngine(pglite));
    await pglite.exec('checkpoint');
    const snapshot = await pglite.dumpDataDir('gzip');
    await db.destroy();

    const draft = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, Buffer.from(await snapshot.arrayBuffer()));
    await rename(draft, path);
    return path;
}

export async function openMemoryDatabase(): Promise<Db> {
    const loadDataDir = new Blob([await readFile(await migratedSnapshot())], { type: 'application/x-gzip' });
    return databaseOn(embeddedEngine(await startPglite({ loadDataDir })));
}

/** Makes a database in the test run's cluster, and gives its address. `template0` gives one without tables. */
export async function createPostgresDatabase(template = TEMPLATE, name = `test_${randomUUID().slice(0, 8)}`) {
    const url = new URL(process.env.TEST_POSTGRES_URL!);
    const client = new pg.Client(url.href);
    await client.connect();
    await client.query(`create database ${name} template ${template}`).finally(() => client.end());
    url.pathname = name;
    return url.href;
}
