import { failedWith } from '../api/ApiError';
import { type Cache, dropFeedback, emptyCache, keepFeedback } from './cache';

import type { Call } from '../api/client';
import type { Feedback, FeedbackFilter } from '@quietword/contract';

/** Enough unread items for a badge that stops at 99. */
const UNREAD_PAGES = 2;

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

/** `keepNews` takes what changed while the app was away, as opposed to pages of older items. */
export function createSync(cache: Cache, call: Call, keepNews: (items: Feedback[]) => void): Sync {
    let beginning: Promise<void> | null = null;

    async function begin(): Promise<void> {
        const { items, nextCursor, syncToken } = await call('listFeedback', { query: {} });
        cache.setState({ syncToken, ranges: { [rangeKey({})]: { nextCursor, oldest: items.at(-1) } } });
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
        const { items, nextCursor } = await call('listFeedback', { query: { ...filter, cursor } });
        keepFeedback(cache, items);
        // Catching up keeps the pages below current, so a refresh of the first one leaves the range as it is.
        if (which === 'first' && cache.getState().ranges[key]) return;
        cache.setState(({ ranges }) => ({
            ranges: { ...ranges, [key]: { nextCursor, oldest: items.at(-1) ?? range?.oldest } }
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
            // The server was restored from a backup: nothing that is cached can be trusted.
            if (!failedWith(error, 'expired', 'invalid')) throw error;
            cache.setState(emptyCache);
            await begun();
        }
        const { ranges } = cache.getState();
        if (ranges[rangeKey({})]?.nextCursor === null || ranges[rangeKey({ unread: true })]) return;
        for (let page = 0; page < UNREAD_PAGES; page++) await loadPage({ unread: true }, page === 0 ? 'first' : 'next');
    }

    return { begun, catchUp, loadPage };
}
