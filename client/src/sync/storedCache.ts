import { type Feedback, limits } from '@quietword/contract';

import { type KeyValueStorage, storageKey } from '../storage/collection';
import { withinBudget } from '../storage/withinBudget';
import { type CachedMessage, type CacheState, newestFirst } from './cache';

const FEEDBACK_CHARACTERS = 350_000;
const MESSAGE_CHARACTERS = 200_000;

/** Raise it when a cached item gains a field. A cache of another format is fetched again. */
const FORMAT = 2;

interface StoredCache extends Pick<CacheState, 'syncToken' | 'unreadTotal' | 'seen'> {
    format: number;
    feedback: Feedback[];
    threads: [string, CachedMessage[]][];
}

export async function readCache(storage: KeyValueStorage, userId: string): Promise<Partial<CacheState>> {
    const json = await storage.getItem(storageKey(userId, 'cache', 'feedback'));
    if (json === null) return {};
    const { format, feedback, threads, ...rest } = JSON.parse(json) as StoredCache;
    if (format !== FORMAT) return {};
    return { ...rest, feedback: new Map(feedback.map((item) => [item.id, item])), threads: new Map(threads) };
}

/** Stores what is unread, then the newest items, with the end of each one's thread. */
export function writeCache(storage: KeyValueStorage, userId: string, state: CacheState): Promise<void> {
    const unreadFirst = (a: Feedback, b: Feedback): number => Number(b.unread) - Number(a.unread) || newestFirst(a, b);
    const feedback = withinBudget([...state.feedback.values()].sort(unreadFirst), FEEDBACK_CHARACTERS);
    const threads = feedback.flatMap(({ id }): StoredCache['threads'] => {
        const messages = state.threads.get(id);
        return messages ? [[id, messages.slice(-limits.pageSize)]] : [];
    });
    const stored: StoredCache = {
        format: FORMAT,
        syncToken: state.syncToken,
        unreadTotal: state.unreadTotal,
        seen: state.seen,
        feedback,
        threads: withinBudget(threads, MESSAGE_CHARACTERS)
    };
    return storage.setItem(storageKey(userId, 'cache', 'feedback'), JSON.stringify(stored));
}
