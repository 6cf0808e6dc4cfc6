import { durations } from '@quietword/contract';
import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { createRetryQueue } from '../connection/retryQueue';
import { type Outgoing, type Queued, queueKeyOf } from './items';

import type { Collection } from '../storage/collection';

export interface OutboxState {
    /** In the order they were written. */
    items: Queued[];
}

export interface Outbox {
    store: StoreApi<OutboxState>;
    /** Resolves once the outbox item is stored on the device. Sending goes on in the background. */
    add(outgoing: Outgoing): Promise<void>;
    retry(clientId: string): Promise<void>;
    remove(clientId: string): Promise<void>;
    /** Ends an item that has arrived. What is still to be sent of it takes its place, in one write. */
    finish(item: Queued, rest?: Queued): Promise<void>;
    /** Stops waiting to retry. */
    flush(): void;
    stop(): void;
}

export interface Attempt {
    ageMs: () => number;
    /** Stores progress, so that a retry doesn't repeat it. */
    save: (item: Queued) => Promise<void>;
}

/** Resolves to what is still to be sent of the item, if anything. */
export type Deliver = (item: Queued, attempt: Attempt) => Promise<Queued | void>;

interface OutboxOptions {
    collection: Collection<Queued>;
    deliver: Deliver;
    onRemoved: (item: Queued) => void;
    firstRetryMs: number;
}

/** A browser tab gets this long to send its own outbox item. Then the other tabs try too, in case it was closed. */
const TAKE_OVER_AFTER_MS = 3000;

const inOrder = (items: Queued[]): Queued[] => items.sort((a, b) => a.order - b.order);

/** Sends each outbox item until the server answers. The server knows a repeat by its `clientId`, so each arrives once. */
export async function openOutbox({ collection, deliver, onRemoved, firstRetryMs }: OutboxOptions): Promise<Outbox> {
    const stored = inOrder([...(await collection.all()).values()]);
    const store = createStore<OutboxState>(() => ({ items: stored }));
    const find = (clientId: string): Queued | undefined =>
        store.getState().items.find((item) => item.clientId === clientId);
    const addedAt = new Map<string, number>();
    let stopped = false;

    // The wall clock can be set back, and the steady one pauses while a phone sleeps.
    function ageOf({ clientId, queuedAt }: Queued): number {
        const steadyAge = performance.now() - (addedAt.get(clientId) ?? Infinity);
        return Math.round(Math.max(0, Date.now() - queuedAt, steadyAge));
    }

    function hold(clientId: string, item: Queued | undefined): void {
        const others = store.getState().items.filter((held) => held.clientId !== clientId);
        store.setState({ items: item ? inOrder([...others, item]) : others });
    }

    async function save(item: Queued): Promise<void> {
        if (stopped || !find(item.clientId)) return;
        hold(item.clientId, item);
        await collection.put(item.clientId, item);
    }

    async function remove(clientId: string): Promise<void> {
        const item = find(clientId);
        if (stopped || !item) return;
        hold(clientId, undefined);
        await collection.remove(clientId);
        onRemoved(item);
    }

    // The socket may tell of an arrival before the reply does, and the item may have become its photo by then.
    const isHeld = ({ clientId, kind }: Queued): boolean => find(clientId)?.kind === kind;

    async function finish(item: Queued, rest?: Queued): Promise<void> {
        if (!isHeld(item)) return;
        if (!rest) return remove(item.clientId);
        await save(rest);
        startQueues();
    }

    async function attempt(item: Queued): Promise<boolean> {
        try {
            await finish(item, (await deliver(item, { ageMs: () => ageOf(item), save })) ?? undefined);
            return true;
        } catch (error) {
            if (!(error instanceof ApiError)) console.error(error);
            if (!isHeld(item)) return true;
            const refusal = error instanceof ApiError && !error.isTransient ? error : null;
            const ranOut = item.kind !== 'message' && ageOf(item) > durations.queuedRatingMs;
            if (!refusal && !ranOut) return false;
            const failure = { code: refusal?.code ?? 'too_old', feedbackId: refusal?.feedbackId } as const;
            await save({ ...(find(item.clientId) ?? item), failure }).catch(console.error);
            return true;
        }
    }

    const queues = new Map<string, () => void>();

    function startQueues(): void {
        for (const key of store.getState().items.map(queueKeyOf)) {
            if (queues.has(key)) continue;
            const next = (): Queued | undefined =>
                stopped ? undefined : store.getState().items.find((item) => queueKeyOf(item) === key && !item.failure);
            const wake = createRetryQueue({ next, attempt, firstRetryMs, onEmpty: () => queues.delete(key) });
            queues.set(key, wake);
            wake();
        }
    }

    function flush(): void {
        [...queues.values()].forEach((wake) => wake());
        startQueues();
    }

    const takeOver = debounce(flush, TAKE_OVER_AFTER_MS);
    const stopWatching = collection.watch((clientId, item) => {
        hold(clientId, item);
        takeOver();
    });

    return {
        store,
        remove,
        finish,
        flush,
        async add(outgoing) {
            if (find(outgoing.clientId)) return;
            const order = Math.max(Date.now(), (store.getState().items.at(-1)?.order ?? 0) + 1);
            const item: Queued = { ...outgoing, queuedAt: Date.now(), order };
            addedAt.set(item.clientId, performance.now());
            hold(item.clientId, item);
            try {
                await collection.put(item.clientId, item);
            } catch (error) {
                hold(item.clientId, undefined);
                throw error;
            }
            flush();
        },
        async retry(clientId) {
            const item = find(clientId);
            if (item) await save({ ...item, failure: undefined });
            flush();
        },
        stop() {
            stopped = true;
            stopWatching();
            takeOver.cancel();
            flush();
        }
    };
}
