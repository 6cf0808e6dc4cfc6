import { durations } from '@quietword/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { createBackoff } from './backoff';

import type { Shelf } from '../storage/shelf';
import type { Parcel, Queued } from './outboxItems';

export interface OutboxState {
    /** In the order they were written. */
    items: Queued[];
}

export interface Outbox {
    store: StoreApi<OutboxState>;
    /** Resolves once the parcel is stored on the device. Sending goes on in the background. */
    add(parcel: Parcel): Promise<void>;
    retry(clientId: string): Promise<void>;
    remove(clientId: string): Promise<void>;
    /** Stops waiting to retry. */
    flush(): void;
    stop(): void;
}

export interface Delivery {
    ageMs: () => number;
    /** Stores progress, so that a retry doesn't repeat it. */
    save: (item: Queued) => Promise<void>;
}

interface OutboxOptions {
    shelf: Shelf<Queued>;
    deliver: (item: Queued, delivery: Delivery) => Promise<void>;
    onRemoved: (item: Queued) => void;
    firstRetryMs: number;
}

/** Sends each parcel until the server answers. The server knows a repeat by its `clientId`, so each arrives once. */
export async function openOutbox({ shelf, deliver, onRemoved, firstRetryMs }: OutboxOptions): Promise<Outbox> {
    const stored = [...(await shelf.all()).values()].sort((a, b) => a.order - b.order);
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

    async function save(item: Queued): Promise<void> {
        if (stopped || !find(item.clientId)) return;
        store.setState(({ items }) => ({
            items: items.map((held) => (held.clientId === item.clientId ? item : held))
        }));
        await shelf.put(item.clientId, item);
    }

    async function remove(clientId: string): Promise<void> {
        const item = find(clientId);
        if (stopped || !item) return;
        store.setState(({ items }) => ({ items: items.filter((held) => held !== item) }));
        await shelf.remove(clientId);
        onRemoved(item);
    }

    /** Resolves to false when the parcel has to wait. */
    async function attempt(item: Queued): Promise<boolean> {
        try {
            await deliver(item, { ageMs: () => ageOf(item), save });
            await remove(item.clientId);
            return true;
        } catch (error) {
            if (!(error instanceof ApiError)) console.error(error);
            const refusal = error instanceof ApiError && !error.isPassing ? error : null;
            const ranOut = item.kind === 'rating' && ageOf(item) > durations.queuedRatingMs;
            if (!refusal && !ranOut) return false;
            const failure = { code: refusal?.code ?? 'too_old', feedbackId: refusal?.feedbackId } as const;
            await save({ ...(find(item.clientId) ?? item), failure }).catch(console.error);
            return true;
        }
    }

    // Ratings and messages each go in order, and a slow photo holds up no message.
    function createLane(kind: Parcel['kind']): () => void {
        const backoff = createBackoff(firstRetryMs);
        const next = (): Queued | undefined =>
            store.getState().items.find((item) => item.kind === kind && !item.failure);
        let running = false;

        async function run(): Promise<void> {
            running = true;
            for (let item = next(); item && !stopped; item = next()) {
                if (await attempt(item)) backoff.reset();
                else if (!stopped) await backoff.wait();
            }
            running = false;
        }
        return () => (running ? backoff.skip() : void run());
    }

    const lanes = [createLane('rating'), createLane('message')];
    const flush = (): void => lanes.forEach((wake) => wake());

    return {
        store,
        remove,
        flush,
        async add(parcel) {
            if (find(parcel.clientId)) return;
            const order = Math.max(Date.now(), (store.getState().items.at(-1)?.order ?? 0) + 1);
            const item: Queued = { ...parcel, queuedAt: Date.now(), order };
            addedAt.set(item.clientId, performance.now());
            store.setState(({ items }) => ({ items: [...items, item] }));
            try {
                await shelf.put(item.clientId, item);
            } catch (error) {
                store.setState(({ items }) => ({ items: items.filter((held) => held !== item) }));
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
            flush();
        }
    };
}
