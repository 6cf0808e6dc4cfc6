import { ApiError } from '../api/ApiError';
import { createRetryQueue } from '../connection/retryQueue';
import { type Cache, keepFeedback, type SeenMark } from './cache';

import type { Call } from '../api/client';
import type { Connection, Timing } from '../connection/connection';

export interface Seen {
    /** Tells the server what the user has had in front of them, now or when the connection returns. */
    mark(feedbackId: string, mark: SeenMark): void;
    /** Stops waiting to retry. */
    flush(): void;
    stop(): void;
}

export function createSeen(cache: Cache, call: Call, request: Connection['request'], { firstRetryMs }: Timing): Seen {
    let isStopped = false;

    async function attempt([id, mark]: [string, SeenMark]): Promise<boolean> {
        const { side, upTo, movedAt } = mark;
        const name = side === 'business' ? 'openFeedback' : 'markSeen';
        try {
            if (upTo) await request('message:read', { feedbackId: id, upTo });
            keepFeedback(cache, [await call(name, { params: { id }, body: { upTo: movedAt } })]);
        } catch (error) {
            if (!(error instanceof ApiError) || error.isTransient) {
                showAsRead();
                return false;
            }
        }
        const { [id]: latest, ...others } = cache.getState().seen;
        if (latest === mark) cache.setState({ seen: others });
        return true;
    }

    // The server's copies replace these when the marks arrive.
    function showAsRead(): void {
        const { feedback, seen } = cache.getState();
        const unmoved = [...feedback.values()].filter(({ id, movedAt }) => seen[id]?.movedAt === movedAt);
        keepFeedback(
            cache,
            unmoved.map((item) => ({ ...item, unread: false, unreadCount: 0 }))
        );
    }

    const next = (): [string, SeenMark] | undefined =>
        isStopped ? undefined : Object.entries(cache.getState().seen)[0];
    const flush = createRetryQueue({ next, attempt, firstRetryMs });

    return {
        flush,
        mark(id, mark) {
            cache.setState(({ seen }) => ({ seen: { ...seen, [id]: mark } }));
            flush();
        },
        stop() {
            isStopped = true;
            flush();
        }
    };
}
