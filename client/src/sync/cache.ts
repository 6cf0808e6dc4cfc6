import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Feedback, Message, Side } from '@quietword/contract';

/** A message never changes. Whether it was read is told by its feedback's read marks. */
export type CachedMessage = Omit<Message, 'readAt'>;

export interface ListRange {
    nextCursor: string | null;
    /** The last item that paging has reached. Later cached items may have gaps between them. */
    last: Feedback | undefined;
}

/** How far the user has seen a thread. */
export interface SeenMark {
    side: Side;
    /** The id of the other side's last message that was seen. */
    upTo?: string;
    /** The feedback's `movedAt` at the time. */
    movedAt: string;
}

export interface CacheState {
    /** Rises when the cache starts afresh. What was asked for before then must not enter it. */
    generation: number;
    /** Every cached item is at least as new as this token. */
    syncToken: string | null;
    feedback: ReadonlyMap<string, Feedback>;
    /** Per thread, a run of messages without gaps. */
    threads: ReadonlyMap<string, CachedMessage[]>;
    /** Remembered so that a late reply can't bring an item back. */
    deletedIds: ReadonlySet<string>;
    /** How far each filtered list has been paged. */
    ranges: Readonly<Record<string, ListRange>>;
    /** How many threads are unread, cached or not. */
    unreadTotal: number;
    /** By feedback id, until the server has them. */
    seen: Readonly<Record<string, SeenMark>>;
}

export interface Change {
    /** Missing when the item wasn't cached. */
    before: Feedback | undefined;
    after: Feedback;
}

export type Cache = StoreApi<CacheState>;

const emptyCache: CacheState = {
    generation: 0,
    syncToken: null,
    feedback: new Map(),
    threads: new Map(),
    deletedIds: new Set(),
    ranges: {},
    unreadTotal: 0,
    seen: {}
};

export function createCache(stored: Partial<CacheState>): Cache {
    return createStore<CacheState>(() => ({ ...emptyCache, ...stored }));
}

/** For when the user's teams have changed, or the server was restored from a backup. */
export function resetCache(cache: Cache): void {
    cache.setState(({ generation, seen }) => ({ ...emptyCache, generation: generation + 1, seen }));
}

/** The server's order. */
export function newestFirst(a: Feedback, b: Feedback): number {
    if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
    return a.id === b.id ? 0 : a.id < b.id ? 1 : -1;
}

// An equal copy is passed over, so that its row isn't drawn again. A reward expires without a new version.
function isNewer(item: Feedback, held: Feedback | undefined): boolean {
    if (item.version !== held?.version) return item.version > (held?.version ?? -1);
    return JSON.stringify(item) !== JSON.stringify(held);
}

/** Keeps the items that are newer than their cached copies, and gives what changed. */
export function keepFeedback(cache: Cache, items: Feedback[]): Change[] {
    const { feedback, deletedIds } = cache.getState();
    const changes = items
        .map((after) => ({ before: feedback.get(after.id), after }))
        .filter(({ before, after }) => !deletedIds.has(after.id) && isNewer(after, before));
    if (changes.length > 0) {
        const next = new Map(feedback);
        for (const { after } of changes) next.set(after.id, after);
        cache.setState({ feedback: next });
    }
    return changes;
}

export function dropFeedback(cache: Cache, ids: string[]): void {
    if (ids.length === 0) return;
    const state = cache.getState();
    const feedback = new Map(state.feedback);
    const threads = new Map(state.threads);
    for (const id of ids) {
        feedback.delete(id);
        threads.delete(id);
    }
    cache.setState({ feedback, threads, deletedIds: new Set([...state.deletedIds, ...ids]) });
}

/** Joins a run of messages to a thread. Returns false, and keeps nothing, when that would leave a gap. */
export function keepMessages(cache: Cache, feedbackId: string, run: CachedMessage[]): boolean {
    const { threads, deletedIds } = cache.getState();
    const [first, last] = [run[0], run.at(-1)];
    if (!first || !last || deletedIds.has(feedbackId)) return true;
    const held = threads.get(feedbackId) ?? [];
    const touches = first.seq <= (held.at(-1)?.seq ?? Infinity) + 1 && last.seq >= (held[0]?.seq ?? 0) - 1;
    if (!touches) return false;
    const before = held.filter(({ seq }) => seq < first.seq);
    const after = held.filter(({ seq }) => seq > last.seq);
    cache.setState({ threads: new Map(threads).set(feedbackId, [...before, ...run, ...after]) });
    return true;
}
