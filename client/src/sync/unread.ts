import { createRetryQueue } from '../connection/retryQueue';

import type { Call } from '../api/client';
import type { Timing } from '../connection/connection';
import type { Cache } from './cache';

export interface UnreadCounter {
    /** Asks the server until it answers. Many calls in a row make few requests. */
    recount(): void;
    stop(): void;
}

/**
 * Keeps the cache's `unreadTotal` exact. Only the server can count what isn't cached, but a cached thread that is
 * read moves the total at once, also offline.
 */
export function countUnread(cache: Cache, call: Call, { firstRetryMs, gatherMs }: Timing): UnreadCounter {
    let isStale = false;
    let isStopped = false;
    let ownChanges = 0;

    async function attempt(): Promise<boolean> {
        const changesBefore = ownChanges;
        isStale = false;
        const unread = await call('getUnread', {}).catch(() => void (isStale = true));
        if (!unread) return false;
        // A count from before a thread was read would make the badge flicker.
        if (ownChanges === changesBefore) cache.setState({ unreadTotal: unread.count });
        await new Promise((resolve) => setTimeout(resolve, gatherMs));
        return true;
    }

    const wake = createRetryQueue({ next: () => (isStale && !isStopped) || undefined, attempt, firstRetryMs });

    function recount(): void {
        isStale = true;
        wake();
    }

    const unsubscribe = cache.subscribe(({ feedback, unreadTotal }, before) => {
        if (feedback === before.feedback) return;
        let change = 0;
        for (const { id, unread } of before.feedback.values())
            change += Number(feedback.get(id)?.unread ?? false) - Number(unread);
        if (change !== 0) {
            ownChanges++;
            cache.setState({ unreadTotal: Math.max(0, unreadTotal + change) });
        }
        if (change !== 0 || feedback.size !== before.feedback.size) recount();
    });

    return {
        recount,
        stop() {
            isStopped = true;
            unsubscribe();
            wake();
        }
    };
}
