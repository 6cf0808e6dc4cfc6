import { limits } from '@quietword/contract';

import { failedWith } from '../api/ApiError';
import { type Cache, type CachedMessage, dropFeedback, keepFeedback, keepMessages, newestFirst } from './cache';

import type { Call } from '../api/client';
import type { Feedback } from '@quietword/contract';

export type ThreadAct = 'resolveFeedback' | 'reopenFeedback' | 'handleFeedback' | 'block' | 'unblock';

export interface Threads {
    /** Changes the feedback on the server, and keeps the result. */
    act(name: ThreadAct, feedbackId: string): Promise<void>;
    /** Takes it from that user, or from nobody. Resolves to whoever has it then, since somebody else may be first. */
    take(feedbackId: string, from?: string): Promise<Feedback['takenBy']>;
    /** Fetches the feedback, and whatever its thread lacks of the last page. */
    load(feedbackId: string): Promise<void>;
    loadOlder(feedbackId: string): Promise<void>;
    /** Adds a message from the socket, fetching any that were missed before it. */
    receive(message: CachedMessage): Promise<void>;
    /** After a catch-up, completes every cached thread. */
    completeAll(): Promise<void>;
    /** Fetches the newest few threads that have unread messages. */
    loadUnread(): Promise<void>;
}

const UNREAD_THREADS_AHEAD = 10;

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

    async function extend(id: string): Promise<void> {
        const [oldest] = held(id);
        if (oldest && oldest.seq > 1) keepMessages(cache, id, await page(id, oldest));
    }

    async function refresh(id: string): Promise<void> {
        keepFeedback(cache, [await call('getFeedback', { params: { id } })]);
    }

    return {
        act: async (name, id) => void keepFeedback(cache, [await call(name, { params: { id } })]),
        async take(id, from) {
            const feedback = await call('takeFeedback', { params: { id }, body: { from } });
            keepFeedback(cache, [feedback]);
            return feedback.takenBy;
        },
        load: (id) =>
            unlessDeleted(id, async () => {
                await Promise.all([refresh(id), complete(id)]);
                await complete(id);
                // The socket may have brought just the last few.
                if (held(id).length < limits.pageSize) await extend(id);
            }),
        loadOlder: (id) => unlessDeleted(id, () => extend(id)),
        receive: (message) => unlessDeleted(message.feedbackId, () => joinBackwards(message.feedbackId, [message])),
        async loadUnread() {
            const unread = [...cache.getState().feedback.values()].filter(({ unreadCount }) => unreadCount > 0);
            for (const { id } of unread.sort(newestFirst).slice(0, UNREAD_THREADS_AHEAD)) {
                await unlessDeleted(id, () => complete(id));
            }
        },
        async completeAll() {
            for (const id of cache.getState().threads.keys()) await unlessDeleted(id, () => complete(id));
        }
    };
}
