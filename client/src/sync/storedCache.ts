import { type Feedback, isUnread, limits } from '@quietword/contract';

import { type KeyValueStorage, storageKey } from '../storage/collection';
import { withinBudget } from '../storage/withinBudget';
import { type CachedMessage, type CacheState, newestFirst } from './cache';

const FEEDBACK_CHARACTERS = 350_000;
const MESSAGE_CHARACTERS = 200_000;

interface StoredCache {
    syncToken: string | null;
    feedback: Feedback[];
    threads: [string, CachedMessage[]][];
}

export async function readCache(storage: KeyValueStorage, userId: string): Promise<Partial<CacheState>> {
    const json = await storage.getItem(storageKey(userId, 'cache', 'feedback'));
    if (json === null) return {};
    const { syncToken, feedback, threads } = JSON.parse(json) as StoredCache;
    return { syncToken, feedback: new Map(feedback.map((item) => [item.id, item])), threads: new Map(threads) };
}

/** Stores what is unread, then the newest items, with the end of each one's thread. */
export function writeCache(storage: KeyValueStorage, userId: string, state: CacheState): Promise<void> {
    const unreadFirst = (a: Feedback, b: Feedback): number =>
        Number(isUnread(b, userId)) - Number(isUnread(a, userId)) || newestFirst(a, b);
    const feedback = withinBudget([...state.feedback.values()].sort(unreadFirst), FEEDBACK_CHARACTERS);
    const threads = feedback.flatMap(({ id }): StoredCache['threads'] => {
        const messages = state.threads.get(id);
        return messages ? [[id, messages.slice(-limits.pageSize)]] : [];
    });
    const stored: StoredCache = {
        syncToken: state.syncToken,
        feedback,
        threads: withinBudget(threads, MESSAGE_CHARACTERS)
    };
    return storage.setItem(storageKey(userId, 'cache', 'feedback'), JSON.stringify(stored));
}
