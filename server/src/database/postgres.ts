import pg from 'pg';

import { columnParsers, type Connection, DatabaseUnavailable, type Engine, type QueryResult } from './engine';
import { statementNames } from './queries';

const CONNECT_TIMEOUT_MS = 10_000;
// Connection failures, exhausted resources, a shutdown, and a standby that was the primary.
const UNAVAILABLE_CODES = /^(08|53|57P|25006)/;

export function connectionOptions(url: string): pg.ClientConfig {
    return {
        connectionString: url,
        application_name: 'quietword',
        options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS
    };
}

function isLostConnection(error: unknown): boolean {
    return error instanceof pg.DatabaseError ? UNAVAILABLE_CODES.test(error.code ?? '') : !(error instanceof TypeError);
}

function connectionOf(client: pg.PoolClient): Connection {
    let lost: DatabaseUnavailable | undefined;
    return {
        async query(text, values) {
            // The rollback that follows would only wait as long again.
            if (lost) throw lost;
            try {
                const result = await client.query({ text, values, name: statementNames.get(text) });
                // A text of several statements gives an array of results, which no caller reads.
                const { command, rowCount, rows = [] } = result as QueryResult;
                // Under load V8 puts pg's own array straight into old space, where it would keep the rows alive.
                return { command, rowCount, rows: rows.splice(0) };
            } catch (error) {
                if (isLostConnection(error)) lost = new DatabaseUnavailable(error);
                throw lost ?? error;
            }
        },
        release: () => client.release(lost)
    };
}

/** A query that takes longer than `queryTimeoutMs` counts as a lost connection. Without one, it may take any time. */
export function openPostgres(url: string, poolSize: number, queryTimeoutMs?: number): Engine {
    const types = new pg.TypeOverrides();
    for (const [id, parse] of Object.entries(columnParsers)) types.setTypeParser(Number(id), parse);

    const pool = new pg.Pool({
        ...connectionOptions(url),
        types,
        max: poolSize,
        idleTimeoutMillis: 0,
        query_timeout: queryTimeoutMs
    });
    // A broken connection fails its query and leaves the pool. Without listeners it would also end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));

    return {
        connect: () =>
            pool.connect().then(connectionOf, (error: unknown) => {
                throw new DatabaseUnavailable(error);
            }),
        end: () => pool.end()
    };
}
