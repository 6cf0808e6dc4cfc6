import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { setServerTime } from './api/serverClock';
import { type Connection, keepConnected, type Timing } from './connection/connection';
import { watchLateness } from './connection/lateness';
import { openSocket, type Socket } from './connection/socket';
import { createDelivery, type PhotoFiles } from './outbox/delivery';
import { openOutbox, type Outbox } from './outbox/outbox';
import { type KeepStranded, tidyOutbox } from './outbox/tidyOutbox';
import { type KeyValueStorage, openCollection } from './storage/collection';
import { type Cache, type Change, createCache, dropFeedback, keepFeedback } from './sync/cache';
import { createEmitter } from './sync/emitter';
import { readCache, writeCache } from './sync/storedCache';
import { createSync, noSync, type Sync } from './sync/sync';
import { createThreads, type Threads } from './sync/threads';

import type { Call, Client } from './api/client';
import type { Feedback, Reward, ServerEventFrame } from '@quietword/contract';

const USUAL_TIMING: Timing = {
    heartbeatMs: 15_000,
    answerWithinMs: 8000,
    firstRetryMs: 500,
    graceMs: 2500,
    storeCacheAfterMs: 400
};

interface ConversationsOptions {
    userId: string;
    /** An operator is party to no thread, so nothing is synced or stored for one. */
    isParty: boolean;
    client: Client;
    storage: KeyValueStorage;
    photos: PhotoFiles;
    newSocket: () => WebSocket;
    keepStranded: KeepStranded;
    onPhotoLeftOut: (placeName: string) => void;
    timing?: Timing;
}

/** One account's feedback and messages: cached, kept current over the socket, and sent through the outbox. */
export interface Conversations {
    cache: Cache;
    sync: Sync;
    threads: Threads;
    connection: Connection;
    /** True while the server is slow to answer. */
    isLate: StoreApi<boolean>;
    outbox: Outbox;
    /** Rewards that came with a rating's reply, by its `clientId`. */
    receipts: StoreApi<Record<string, Reward>>;
    /** Hears each socket event after the cache has it. Returns the way to stop. */
    listen(listener: (frame: ServerEventFrame) => void): () => void;
    /** Hears how feedback changed, whether the socket told or a catch-up. Returns the way to stop. */
    onChanges(listener: (changes: Change[]) => void): () => void;
    close(): void;
}

export async function openConversations(options: ConversationsOptions): Promise<Conversations> {
    const { userId, isParty, client, storage, photos, newSocket, keepStranded, onPhotoLeftOut } = options;
    const { timing = USUAL_TIMING } = options;
    const cache = createCache(await readCache(storage, userId));
    const frames = createEmitter<ServerEventFrame>();
    const changes = createEmitter<Change[]>();
    const keepNews = (items: Feedback[]): void => changes.emit(keepFeedback(cache, items));
    const { store: isLate, watch } = watchLateness(timing.graceMs);
    // A photo takes long on a weak signal, with nothing wrong.
    const watchedCall: Call = (name, request) =>
        name === 'uploadPhoto' ? client.call(name, request) : watch(client.call(name, request));
    const sync = isParty ? createSync(cache, watchedCall, keepNews) : noSync;
    const call: Call = async (name, request) => {
        await sync.begun();
        return watchedCall(name, request);
    };
    const threads = createThreads(cache, call);
    const receipts = createStore<Record<string, Reward>>(() => ({}));

    const outbox = await openOutbox({
        collection: openCollection(storage, userId, 'outbox'),
        firstRetryMs: timing.firstRetryMs,
        deliver: createDelivery({
            call,
            request: (event, data) => connection.request(event, data),
            cache,
            threads,
            photos,
            onPhotoLeftOut,
            onReward: (clientId, reward) => receipts.setState({ [clientId]: reward })
        }),
        onRemoved(item) {
            if (item.kind === 'rating' && item.photoUri !== null) photos.discard(item.photoUri);
        }
    });

    // A change of read state also comes as `feedback:state`, so `message:read` needs no handling.
    function onEvent(frame: ServerEventFrame): void {
        if (frame.event === 'ready') setServerTime(frame.data.serverTime);
        if (frame.event === 'feedback:new' || frame.event === 'feedback:state') keepNews([frame.data]);
        if (frame.event === 'feedback:deleted') dropFeedback(cache, [frame.data.id]);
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
    const tidy = (): void => tidyOutbox(outbox, cache.getState(), keepStranded);
    const stops = [cache.subscribe(tidy), outbox.store.subscribe(tidy), cache.subscribe(() => isParty && storeCache())];
    const connection = keepConnected({ open, catchUp, timing, watch });
    tidy();
    outbox.flush();

    return {
        cache,
        sync,
        threads,
        connection,
        isLate,
        outbox,
        receipts,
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
