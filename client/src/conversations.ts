import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from './api/ApiError';
import { setServerTime } from './api/serverClock';
import { type Connection, keepConnected, type Timing } from './connection/connection';
import { watchLateness } from './connection/lateness';
import { openSocket, type Socket } from './connection/socket';
import { createDelivery, type PhotoFiles, type Receipt } from './outbox/delivery';
import { openOutbox, type Outbox } from './outbox/outbox';
import { type Losses, tidyOutbox } from './outbox/tidyOutbox';
import { type KeyValueStorage, openCollection } from './storage/collection';
import { type Cache, type Change, createCache, dropFeedback, keepFeedback, resetCache } from './sync/cache';
import { createEmitter } from './sync/emitter';
import { createSeen, type Seen } from './sync/seen';
import { readCache, writeCache } from './sync/storedCache';
import { createSync, noSync, type Sync } from './sync/sync';
import { createThreads, type Threads } from './sync/threads';
import { countUnread } from './sync/unread';

import type { Call, Client } from './api/client';
import type { Feedback, RouteName, ServerEventFrame } from '@quietword/contract';

const USUAL_TIMING: Timing = {
    heartbeatMs: 15_000,
    answerWithinMs: 8000,
    firstRetryMs: 500,
    graceMs: 2500,
    gatherMs: 300,
    storeCacheAfterMs: 400
};

/** What these make is the newest item, so the first page has it whenever that is fetched. */
const SENT_AT_ONCE: RouteName[] = ['submitFeedback', 'submitCall'];

interface ConversationsOptions extends Losses {
    /** Whose storage to use. */
    userId: string;
    /** An operator is party to no thread, so nothing is synced or stored for one. */
    isParty: boolean;
    /** For a visitor with no session: nothing reaches the network until the outbox has something to send. */
    isDormant?: boolean;
    client: Client;
    storage: KeyValueStorage;
    photos: PhotoFiles;
    newSocket: () => WebSocket;
    timing?: Timing;
}

/** One account's feedback and messages: cached, kept current over the socket, and sent through the outbox. */
export interface Conversations {
    cache: Cache;
    sync: Sync;
    threads: Threads;
    seen: Seen;
    connection: Connection;
    /** True while the server is slow to answer. */
    isLate: StoreApi<boolean>;
    outbox: Outbox;
    /** By the `clientId` of the rating or call. */
    receipts: StoreApi<Record<string, Receipt>>;
    /** Whether the outbox holds a rating, a call or a message. */
    hasUnsentWords(): boolean;
    /** Hears each socket event after the cache has it. Returns the way to stop. */
    listen(listener: (frame: ServerEventFrame) => void): () => void;
    /** Hears how feedback changed, whether the socket told or a catch-up. Returns the way to stop. */
    onChanges(listener: (changes: Change[]) => void): () => void;
    close(): void;
}

export async function openConversations(options: ConversationsOptions): Promise<Conversations> {
    const { userId, isParty, isDormant, client, storage, photos, newSocket, timing = USUAL_TIMING } = options;
    const cache = createCache(await readCache(storage, userId));
    const frames = createEmitter<ServerEventFrame>();
    const changes = createEmitter<Change[]>();
    const keepNews = (items: Feedback[]): void => changes.emit(keepFeedback(cache, items));
    const { store: isLate, watch } = watchLateness(timing.graceMs);
    const currentCall: Call = async (name, request) => {
        const { generation } = cache.getState();
        // A photo takes long on a weak signal, with nothing wrong.
        const reply = await (name === 'uploadPhoto' ? client.call(name, request) : watch(client.call(name, request)));
        if (generation !== cache.getState().generation) throw new ApiError('unavailable');
        return reply;
    };
    const sync = isParty ? createSync(cache, currentCall, keepNews) : noSync;
    const call: Call = async (name, request) => {
        if (!SENT_AT_ONCE.includes(name)) await sync.begun();
        return currentCall(name, request);
    };
    const request: Connection['request'] = (event, data) => connection.request(event, data);
    const threads = createThreads(cache, call);
    const unread = countUnread(cache, call, timing);
    const seen = createSeen(cache, call, request, timing);
    const receipts = createStore<Record<string, Receipt>>(() => ({}));

    const outbox = await openOutbox({
        collection: openCollection(storage, userId, 'outbox'),
        firstRetryMs: timing.firstRetryMs,
        deliver: createDelivery({
            call,
            request,
            cache,
            threads,
            photos,
            onReceipt: (clientId, receipt) => receipts.setState({ [clientId]: receipt })
        }),
        onRemoved(item) {
            if (item.kind !== 'message' && item.photoUri !== null) photos.discard(item.photoUri);
        }
    });

    function startAfresh(): void {
        resetCache(cache);
        void storeCache.flush();
        connection.restart();
    }

    // A change of read state also comes as `feedback:state`, so `message:read` needs no handling.
    function onEvent(frame: ServerEventFrame): void {
        if (frame.event === 'ready') setServerTime(frame.data.serverTime);
        if (frame.event === 'feedback:new' || frame.event === 'feedback:state') keepNews([frame.data]);
        if (frame.event === 'feedback:deleted') {
            dropFeedback(cache, [frame.data.id]);
            unread.recount();
        }
        if (frame.event === 'team:changed') startAfresh();
        if (frame.event === 'message:new') threads.receive(frame.data).catch(connection.restart);
        frames.emit(frame);
    }

    async function open(): Promise<Socket> {
        await sync.begun();
        const { answerWithinMs } = timing;
        return client.authorized((token) => openSocket({ webSocket: newSocket(), token, answerWithinMs, onEvent }));
    }

    async function catchUp(): Promise<void> {
        outbox.flush();
        await sync.catchUp();
        await threads.completeAll();
        // What is unread should open at once, also when the signal has gone again.
        threads.loadUnread().catch(() => null);
    }

    const storeCache = debounce(
        () => writeCache(storage, userId, cache.getState()).catch(console.error),
        timing.storeCacheAfterMs,
        { maxWait: 5 * timing.storeCacheAfterMs }
    );
    const tidy = (): void => tidyOutbox(outbox, cache.getState(), options);
    const stops = [cache.subscribe(tidy), outbox.store.subscribe(tidy), cache.subscribe(() => isParty && storeCache())];
    const needed = new Promise<void>((resolve) => {
        const check = (): void => void ((!isDormant || outbox.store.getState().items.length > 0) && resolve());
        stops.push(outbox.store.subscribe(check));
        check();
    });
    const connection = keepConnected({ needed, open, catchUp, timing, watch });
    stops.push(
        unread.stop,
        seen.stop,
        connection.store.subscribe(({ status }) => {
            if (status !== 'online' || !isParty) return;
            seen.flush();
            unread.recount();
        })
    );
    tidy();
    outbox.flush();

    return {
        cache,
        sync,
        threads,
        seen,
        connection,
        isLate,
        outbox,
        receipts,
        hasUnsentWords: () => outbox.store.getState().items.some(({ kind }) => kind !== 'photo'),
        listen: frames.listen,
        onChanges: changes.listen,
        close() {
            stops.forEach((stop) => stop());
            storeCache.cancel();
            outbox.stop();
            connection.stop();
        }
    };
}
