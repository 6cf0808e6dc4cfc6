import pg from 'pg';

import { connectionOptions } from '../database/postgres';

import type { FastifyBaseLogger } from 'fastify';

const CHANNEL = 'quietword';
const RECONNECT_MS = 250;
const ANSWER_TIMEOUT_MS = 5000;

interface Handlers {
    onPayload: (payload: string) => void;
    onLost: () => void;
    onBack: () => void;
}

export interface Channel {
    /** Never rejects: a failure loses the connection, and `onLost` tells of that. */
    send: (payloads: string[]) => Promise<void>;
    close: () => Promise<void>;
}

/** One connection that listens and notifies, and that comes back by itself. */
export async function openChannel(url: string, log: FastifyBaseLogger, handlers: Handlers): Promise<Channel> {
    let current: pg.Client | null = null;
    let retry: NodeJS.Timeout | undefined;
    let closed = false;
    let lastSend = Promise.resolve();

    function reconnectSoon(): void {
        if (!closed)
            retry = setTimeout(
                () => void connect().then(() => closed || handlers.onBack(), reconnectSoon),
                RECONNECT_MS
            );
    }

    function lose(client: pg.Client): void {
        if (current !== client) return;
        current = null;
        client.connection.stream.destroy();
        log.warn('Lost the listening connection to the database');
        handlers.onLost();
        reconnectSoon();
    }

    async function connect(): Promise<void> {
        const client = new pg.Client({ ...connectionOptions(url), query_timeout: ANSWER_TIMEOUT_MS });
        client.on('error', () => lose(client));
        client.on('notification', ({ payload = '' }) => current === client && handlers.onPayload(payload));
        try {
            await client.connect();
            // A notification is worth nothing after a crash, so it need not wait for the disk.
            await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
        } catch (error) {
            client.connection.stream.destroy();
            throw error;
        }
        if (closed) return client.end();
        current = client;
    }

    await connect();
    return {
        send(payloads) {
            const client = current;
            lastSend = lastSend.then(async () => {
                await client
                    ?.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
                    .catch(() => lose(client));
            });
            return lastSend;
        },
        async close() {
            closed = true;
            clearTimeout(retry);
            const client = current;
            current = null;
            await client?.end();
        }
    };
}
