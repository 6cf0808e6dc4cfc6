import debounce from 'lodash.debounce';

import type { Call } from '../api/client';
import type { Cache } from './cache';

export interface UnreadCounter {
    /** Asks the server soon. Many calls in a row make few requests. */
    recount(): void;
    stop(): void;
}

/**
 * Keeps the cache's `unreadTotal` exact. Only the server can count what isn't cached, but a cached thread that is
 * read moves the total at once, also offline.
 */
export function countUnread(cache: Cache, call: Call, gatherMs: number): UnreadCounter {
    let round = 0;
    const recount = debounce(
        () => {
            const own = ++round;
            call('getUnread', {}).then(
                ({ count }) => own === round && cache.setState({ unreadTotal: count }),
                // The next connection counts again.
                () => null
            );
        },
        gatherMs,
        { leading: true, maxWait: gatherMs }
    );

    const unsubscribe = cache.subscribe(({ feedback, unreadTotal }, before) => {
        if (feedback === before.feedback) return;
        let change = 0;
        for (const { id, unread } of before.feedback.values())
            change += Number(feedback.get(id)?.unread ?? false) - Number(unread);
        if (change === 0) return;
        // A count that is on its way may be from before this.
        round++;
        cache.setState({ unreadTotal: Math.max(0, unreadTotal + change) });
        recount();
    });

    return {
        recount,
        stop() {
            round++;
            unsubscribe();
            recount.cancel();
        }
    };
}
