import { failedWith } from '../api/ApiError';
import { type Cache, type CachedMessage, dropFeedback, keepFeedback, keepMessages } from './cache';

import type { Call } from '../api/client';

export interface Threads {
    /** Fetches the feedback, and the messages that its thread lacks at the end. */
    load(feedbackId: string): Promise<void>;
    loadOlder(feedbackId: string): Promise<void>;
    /** Adds a message from the socket, fetching any that were missed before it. */
    receive(message: CachedMessage): Promise<void>;
    /** After a catch-up, completes every cached thread. */
    completeAll(): Promise<void>;
}

export function createThreads(cache: Cache, call: Call): Threads {
    const held = (id: string): CachedMessage[] => cache.getState().threads.get(id) ?? [];

    async function page(id: string, before?: CachedMessage): Promise<CachedMessage[]> {
        const cursor = before && String(before.seq);
        return (await call('listMessages', { params: { id }, query: { cursor } })).items;
    }

    async function joinBackwards(id: string, newest: CachedMessage[]): Promise<void> {
        let run = newest;
        while (!keepMessages(cache, id, run)) {
            const [first] = run;
            // A run from before the cached part is a late copy of what paging will bring anyway.
            if (!first || first.seq < (held(id)[0]?.seq ?? 0)) return;
            run = [...(await page(id, first)), ...run];
        }
    }

    async function unlessDeleted(id: string, job: () => Promise<void>): Promise<void> {
        try {
            await job();
        } catch (error) {
            if (!failedWith(error, 'not_found')) throw error;
            dropFeedback(cache, [id]);
        }
    }

    async function complete(id: string): Promise<void> {
        const count = cache.getState().feedback.get(id)?.messageCount ?? 0;
        if ((held(id).at(-1)?.seq ?? 0) < count) await joinBackwards(id, await page(id));
    }

    async function refresh(id: string): Promise<void> {
        keepFeedback(cache, [await call('getFeedback', { params: { id } })]);
    }

    return {
        load: (id) =>
            unlessDeleted(id, async () => {
                await Promise.all([refresh(id), complete(id)]);
                await complete(id);
            }),
        loadOlder: (id) =>
            unlessDeleted(id, async () => {
                const [oldest] = held(id);
                if (oldest && oldest.seq > 1) keepMessages(cache, id, await page(id, oldest));
            }),
        receive: (message) => unlessDeleted(message.feedbackId, () => joinBackwards(message.feedbackId, [message])),
        async completeAll() {
            for (const id of cache.getState().threads.keys()) await unlessDeleted(id, () => complete(id));
        }
    };
}
