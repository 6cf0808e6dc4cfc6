import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { setServerTime } from '../serverClock';
import { type KeyValueStorage, openShelf } from '../storage/shelf';
import { type Cache, createCache, dropFeedback, keepFeedback } from './cache';
import { type Connection, keepConnected, type Timing } from './connection';
import { createCourier, type PhotoFiles } from './couriers';
import { type Link, openLink } from './link';
import { openOutbox, type Outbox } from './outbox';
import { readCache, writeCache } from './storedCache';
import { createSync, noSync, type Sync } from './sync';
import { createThreads, type Threads } from './threads';

import type { Call, Client } from '../api/client';
import type { Reward, ServerEventFrame } from '@quietword/contract';

const USUAL_TIMING: Timing = { heartbeatMs: 15_000, answerWithinMs: 8000, firstRetryMs: 500, graceMs: 2500 };
const STORE_CACHE_AFTER_MS = 400;

export interface LoopOptions {
    userId: string;
    /** An operator is party to no thread, so nothing is synced or stored for one. */
    isParty: boolean;
    client: Client;
    storage: KeyValueStorage;
    photos: PhotoFiles;
    newSocket: () => WebSocket;
    timing?: Timing;
}

/** One account's feedback and messages: cached, kept current over the socket, and sent through the outbox. */
export interface Loop {
    cache: Cache;
    sync: Sync;
    threads: Threads;
    connection: Connection;
    outbox: Outbox;
    /** Rewards that came with a rating's reply, by its `clientId`. */
    receipts: StoreApi<Record<string, Reward>>;
    /** Hears each socket event after the cache has it. Returns the way to stop. */
    listen(listener: (frame: ServerEventFrame) => void): () => void;
    close(): void;
}

export async function openLoop(options: LoopOptions): Promise<Loop> {
    const { userId, isParty, client, storage, photos, newSocket, timing = USUAL_TIMING } = options;
    const cache = createCache(await readCache(storage, userId));
    const sync = isParty ? createSync(cache, client.call) : noSync;
    const call: Call = async (name, request) => {
        await sync.begun();
        return client.call(name, request);
    };
    const threads = createThreads(cache, call);
    const receipts = createStore<Record<string, Reward>>(() => ({}));
    const listeners = new Set<(frame: ServerEventFrame) => void>();

    const outbox = await openOutbox({
        shelf: openShelf(storage, userId, 'outbox'),
        firstRetryMs: timing.firstRetryMs,
        deliver: createCourier({
            call,
            request: (event, data) => connection.request(event, data),
            cache,
            threads,
            photos,
            onReward: (clientId, reward) => receipts.setState({ [clientId]: reward })
        }),
        onRemoved(item) {
            if (item.kind === 'rating' && item.photoUri !== null) photos.discard(item.photoUri);
        }
    });

    // A change of read state also comes as `feedback:state`, so `message:read` needs no handling.
    function onEvent(frame: ServerEventFrame): void {
        if (frame.event === 'ready') setServerTime(frame.data.serverTime);
        if (frame.event === 'feedback:new' || frame.event === 'feedback:state') keepFeedback(cache, [frame.data]);
        if (frame.event === 'feedback:deleted') dropFeedback(cache, [frame.data.id]);
        if (frame.event === 'message:new') threads.receive(frame.data).catch(connection.restart);
        listeners.forEach((listener) => listener(frame));
    }

    async function open(): Promise<Link> {
        await sync.begun();
        const { answerWithinMs } = timing;
        return client.authorized((token) => openLink({ socket: newSocket(), token, answerWithinMs, onEvent }));
    }

    async function catchUp(): Promise<void> {
        outbox.flush();
        await sync.catchUp();
        await threads.completeAll();
    }

    // A rating whose reply was lost shows up here, even if it has since run out of time in the outbox.
    function clearArrivedRatings(): void {
        const ratings = outbox.store.getState().items.filter(({ kind }) => kind === 'rating');
        if (ratings.length === 0) return;
        const arrived = new Set([...cache.getState().feedback.values()].map(({ clientId }) => clientId));
        for (const { clientId } of ratings) if (arrived.has(clientId)) outbox.remove(clientId).catch(console.error);
    }

    const storeCache = debounce(
        () => writeCache(storage, userId, cache.getState()).catch(console.error),
        STORE_CACHE_AFTER_MS,
        { maxWait: 5 * STORE_CACHE_AFTER_MS }
    );
    const unsubscribe = cache.subscribe(() => {
        clearArrivedRatings();
        if (isParty) void storeCache();
    });
    const connection = keepConnected({ open, catchUp, timing });
    outbox.flush();

    return {
        cache,
        sync,
        threads,
        connection,
        outbox,
        receipts,
        listen(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        close() {
            unsubscribe();
            storeCache.cancel();
            outbox.stop();
            connection.stop();
        }
    };
}
