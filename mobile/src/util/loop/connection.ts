import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { setServerTime } from '../serverClock';
import { createBackoff } from './backoff';

import type { Lateness } from './lateness';
import type { Link } from './link';

export interface Timing {
    heartbeatMs: number;
    answerWithinMs: number;
    firstRetryMs: number;
    /** How long a connection or an answer may be missing before the user is told. */
    graceMs: number;
    storeCacheAfterMs: number;
}

export interface ConnectionState {
    status: 'connecting' | 'online' | 'offline';
}

export interface Connection {
    store: StoreApi<ConnectionState>;
    request: Link['request'];
    /** Tests the socket now, or stops waiting to retry. For when the network or the app comes back. */
    check(): void;
    /** Gives up the socket, so that a new one catches up. */
    restart(): void;
    stop(): void;
}

interface ConnectionOptions {
    open: () => Promise<Link>;
    catchUp: () => Promise<void>;
    timing: Timing;
    watch: Lateness['watch'];
}

/** Keeps one socket open, and catches up each time it has to be opened again. */
export function keepConnected({ open, catchUp, timing, watch }: ConnectionOptions): Connection {
    const store = createStore<ConnectionState>(() => ({ status: 'connecting' }));
    const backoff = createBackoff(timing.firstRetryMs);
    let link: Link | null = null;
    let stopped = false;
    let grace = startGrace();

    function startGrace(): ReturnType<typeof setTimeout> {
        return setTimeout(() => store.setState({ status: 'offline' }), timing.graceMs);
    }

    function ping(): void {
        if (link) watch(link.request('ping', null)).then(({ serverTime }) => setServerTime(serverTime), link.close);
    }

    async function hold(): Promise<void> {
        link = await open();
        if (stopped) return;
        await catchUp();
        clearTimeout(grace);
        backoff.reset();
        store.setState({ status: 'online' });
        const heartbeat = setInterval(ping, timing.heartbeatMs);
        await link.closed;
        clearInterval(heartbeat);
        store.setState({ status: 'connecting' });
        if (!stopped) grace = startGrace();
    }

    async function run(): Promise<void> {
        while (!stopped) {
            await hold().catch((error: unknown) => {
                if (!(error instanceof ApiError)) console.error(error);
            });
            link?.close();
            link = null;
            if (!stopped) await backoff.wait();
        }
    }
    void run();

    return {
        store,
        request: (event, data) => (link ? watch(link.request(event, data)) : Promise.reject(new ApiError('offline'))),
        check() {
            ping();
            backoff.skip();
        },
        restart: () => link?.close(),
        stop() {
            stopped = true;
            clearTimeout(grace);
            link?.close();
            backoff.skip();
        }
    };
}
