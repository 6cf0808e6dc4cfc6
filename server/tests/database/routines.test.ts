import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { migrate } from '../../src/database/migrate';
import { routines } from '../../src/database/routines';
import { makeThread } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();

const identity = async () => (await sql<any>`select 'iso_time'::regproc::oid as id`.execute(server.db)).rows[0].id;

test('routines are made again when a file has changed, and only then', async () => {
    const before = await identity();
    await server.db.transaction().execute(migrate);
    expect(await identity()).toBe(before);

    await server.db.updateTable('routines').set({ hash: 'earlier' }).where('position', '=', 0).execute();
    await server.db.transaction().execute(migrate);

    expect(await identity()).not.toBe(before);
    expect((await makeThread(server)).feedback.state).toBe('new');
});

test('every function and view in the database has one file', async () => {
    const { rows } = await sql<any>`
        select proname as name from pg_proc where pronamespace = current_schema()::regnamespace
        union all select viewname from pg_views where schemaname = current_schema()
    `.execute(server.db);
    expect(rows.map(({ name }) => name).sort()).toEqual(routines.map(({ name }) => name).sort());
});

test('a database that a newer release has migrated is refused', async () => {
    const upgrading = server.db.transaction().execute(async (trx) => {
        await sql`insert into kysely_migration values ('999-later', '')`.execute(trx);
        await migrate(trx);
    });
    await expect(upgrading).rejects.toThrow('newer Quietword');
});
