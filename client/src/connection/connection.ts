import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { setServerTime } from '../api/serverClock';
import { createBackoff } from './backoff';

import type { Lateness } from './lateness';
import type { Socket } from './socket';

export interface Timing {
    heartbeatMs: number;
    answerWithinMs: number;
    firstRetryMs: number;
    /** How long a connection or an answer may be missing before the user is told. */
    graceMs: number;
    /** The least time between two counts of what is unread. */
    gatherMs: number;
    storeCacheAfterMs: number;
}

export interface ConnectionState {
    status: 'connecting' | 'online' | 'offline';
}

export interface Connection {
    store: StoreApi<ConnectionState>;
    request: Socket['request'];
    /** Tests the socket now, or stops waiting to retry. For when the network or the app comes back. */
    check(): void;
    /** Gives up the socket, so that a new one catches up. */
    restart(): void;
    stop(): void;
}

interface ConnectionOptions {
    /** Nothing is opened, and nothing counts as offline, before this resolves. */
    needed: Promise<void>;
    open: () => Promise<Socket>;
    catchUp: () => Promise<void>;
    timing: Timing;
    watch: Lateness['watch'];
}

/** Keeps one socket open, and catches up each time it has to be opened again. */
export function keepConnected({ needed, open, catchUp, timing, watch }: ConnectionOptions): Connection {
    const store = createStore<ConnectionState>(() => ({ status: 'connecting' }));
    const backoff = createBackoff(timing.firstRetryMs);
    let socket: Socket | null = null;
    let stopped = false;
    let grace: ReturnType<typeof setTimeout> | undefined;

    function startGrace(): ReturnType<typeof setTimeout> {
        return setTimeout(() => store.setState({ status: 'offline' }), timing.graceMs);
    }

    function ping(): void {
        if (socket)
            watch(socket.request('ping', null)).then(({ serverTime }) => setServerTime(serverTime), socket.close);
    }

    async function hold(): Promise<void> {
        socket = await open();
        if (stopped) return;
        await catchUp();
        clearTimeout(grace);
        backoff.reset();
        store.setState({ status: 'online' });
        const heartbeat = setInterval(ping, timing.heartbeatMs);
        await socket.closed;
        clearInterval(heartbeat);
        store.setState({ status: 'connecting' });
        if (!stopped) grace = startGrace();
    }

    async function run(): Promise<void> {
        await needed;
        if (!stopped) grace = startGrace();
        while (!stopped) {
            await hold().catch((error: unknown) => {
                if (!(error instanceof ApiError)) console.error(error);
            });
            socket?.close();
            socket = null;
            if (!stopped) await backoff.wait();
        }
    }
    void run();

    return {
        store,
        request: (event, data) =>
            socket ? watch(socket.request(event, data)) : Promise.reject(new ApiError('offline')),
        check() {
            ping();
            backoff.skip();
        },
        restart: () => socket?.close(),
        stop() {
            stopped = true;
            clearTimeout(grace);
            socket?.close();
            backoff.skip();
        }
    };
}
