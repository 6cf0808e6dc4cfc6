import { matchesFilter, mostPressingFirst } from '@quietword/contract';

import { failedWith } from '../api/ApiError';
import { type Cache, type CacheState, dropFeedback, keepFeedback, newestFirst, resetCache } from './cache';

import type { Call } from '../api/client';
import type { Feedback, FeedbackFilter } from '@quietword/contract';

export interface Sync {
    /** Resolves once the cache has a sync token. Nothing may enter it earlier, or its later changes could be missed. */
    begun(): Promise<void>;
    /** Fetches every change since the token. */
    catchUp(): Promise<void>;
    loadPage(filter: FeedbackFilter, which: 'first' | 'next'): Promise<void>;
}

const nothing = (): Promise<void> => Promise.resolve();
export const noSync: Sync = { begun: nothing, catchUp: nothing, loadPage: nothing };

export function rangeKey(filter: FeedbackFilter): string {
    const given = Object.entries(filter).filter(([, value]) => value !== undefined);
    return JSON.stringify(given.sort());
}

/** The cached part of a list, as far as paging has reached. What needs a reply is ordered by how pressing it is. */
export function listOf(
    { feedback, ranges }: Pick<CacheState, 'feedback' | 'ranges'>,
    filter: FeedbackFilter
): Feedback[] {
    const order = filter.needsReply ? mostPressingFirst : newestFirst;
    const range = ranges[rangeKey(filter)];
    const edge = range?.nextCursor ? range.last : undefined;
    return [...feedback.values()]
        .filter((item) => matchesFilter(item, filter) && (!edge || order(item, edge) <= 0))
        .sort(order);
}

/** `keepNews` takes what changed while the app was away, as opposed to pages of older items. */
export function createSync(cache: Cache, call: Call, keepNews: (items: Feedback[]) => void): Sync {
    let beginning: Promise<void> | null = null;

    async function begin(): Promise<void> {
        const { items, nextCursor, syncToken } = await call('listFeedback', { query: {} });
        cache.setState({ syncToken, ranges: { [rangeKey({})]: { nextCursor, last: items.at(-1) } } });
        keepFeedback(cache, items);
    }

    async function begun(): Promise<void> {
        if (cache.getState().syncToken === null) await (beginning ??= begin().finally(() => (beginning = null)));
    }

    async function loadPage(filter: FeedbackFilter, which: 'first' | 'next'): Promise<void> {
        await begun();
        const key = rangeKey(filter);
        const range = cache.getState().ranges[key];
        if (which === 'next' && !range?.nextCursor) return;
        const cursor = which === 'next' ? (range?.nextCursor ?? undefined) : undefined;
        const { items, nextCursor } = filter.needsReply
            ? await call('listWaiting', { query: { placeId: filter.placeId, cursor } })
            : await call('listFeedback', { query: { ...filter, cursor } });
        keepFeedback(cache, items);
        // Catching up keeps the pages below current, so a refresh of the first one leaves the range as it is.
        if (which === 'first' && cache.getState().ranges[key]) return;
        cache.setState(({ ranges }) => ({
            ranges: { ...ranges, [key]: { nextCursor, last: items.at(-1) ?? range?.last } }
        }));
    }

    async function fetchChanges(): Promise<void> {
        for (let more = true; more;) {
            await begun();
            const changes = await call('listFeedback', { query: { since: cache.getState().syncToken ?? undefined } });
            keepNews(changes.items);
            dropFeedback(cache, changes.deletedIds ?? []);
            cache.setState({ syncToken: changes.syncToken });
            more = changes.more === true;
        }
    }

    async function catchUp(): Promise<void> {
        try {
            await fetchChanges();
        } catch (error) {
            if (!failedWith(error, 'expired', 'invalid')) throw error;
            resetCache(cache);
            await begun();
        }
        const { ranges } = cache.getState();
        if (ranges[rangeKey({})]?.nextCursor === null || ranges[rangeKey({ unread: true })]) return;
        // So that what is unread can be opened when the signal has gone again.
        await loadPage({ unread: true }, 'first');
    }

    return { begun, catchUp, loadPage };
}
