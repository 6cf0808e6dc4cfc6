// Writes the table types from a freshly migrated database. With --check, it fails if they are out of date.
import { readFile, writeFile } from 'node:fs/promises';

import { generate, PostgresDialect } from 'kysely-codegen';

import { embeddedEngine, startPglite } from '../src/database/embedded';
import { databaseOn } from '../src/database/open';

const FILE = new URL('../src/database/tables/generated.ts', import.meta.url);

const db = await databaseOn(embeddedEngine(await startPglite()));
const types = await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect({ domains: false, partitions: true }),
    camelCase: true,
    excludePattern: '*_views',
    outFile: null,
    // As `columnParsers` reads them.
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' }
}).finally(() => db.destroy());

if (!process.argv.includes('--check')) await writeFile(FILE, types);
else if (types !== (await readFile(FILE, 'utf8'))) throw new Error('The table types are out of date: npm run types');
