import { once } from 'node:events';
import { connect as dial, createServer, type Socket } from 'node:net';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { DatabaseUnavailable } from '../../src/database/engine';
import { connect } from '../../src/database/open';
import { openPostgres } from '../../src/database/postgres';
import { createPostgresDatabase } from '../support/databases';

test('a PostgreSQL that stops answering counts as unavailable, and is used again when it is back', async () => {
    const url = new URL(await createPostgresDatabase());
    const port = Number(url.port);
    const clients: Socket[] = [];
    const proxy = createServer((client) => {
        clients.push(client);
        client
            .pipe(dial(port, '127.0.0.1'))
            .on('error', () => {})
            .pipe(client)
            .on('error', () => {});
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    url.port = String((proxy.address() as any).port);
    const db = connect(openPostgres(url.href, 2, 2000));
    onTestFinished(() => db.destroy().finally(() => proxy.close()));

    const stalled = db.transaction().execute(async (trx) => {
        for (const client of clients) client.unpipe().resume();
        await sql`select 1`.execute(trx);
    });

    await expect(stalled).rejects.toThrow(DatabaseUnavailable);
    expect((await sql`select 1 as one`.execute(db)).rows).toEqual([{ one: 1 }]);
});
