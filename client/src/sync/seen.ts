import { ApiError } from '../api/ApiError';
import { type Cache, keepFeedback, type SeenMark } from './cache';

import type { Call } from '../api/client';
import type { Connection } from '../connection/connection';

export interface Seen {
    /** Tells the server what the user has had in front of them, now or when the connection returns. */
    mark(feedbackId: string, mark: SeenMark): void;
    /** Sends the marks that have waited. */
    flush(): Promise<void>;
}

export function createSeen(cache: Cache, call: Call, request: Connection['request']): Seen {
    async function send(id: string, mark: SeenMark): Promise<void> {
        const { side, upTo, movedAt } = mark;
        const name = side === 'business' ? 'openFeedback' : 'markSeen';
        try {
            if (upTo) await request('message:read', { feedbackId: id, upTo });
            keepFeedback(cache, [await call(name, { params: { id }, body: { upTo: movedAt } })]);
        } catch (error) {
            if (!(error instanceof ApiError) || error.isTransient) return showAsRead(id, mark);
        }
        const { [id]: latest, ...others } = cache.getState().seen;
        if (latest === mark) cache.setState({ seen: others });
    }

    // The server's copy replaces this one when the mark arrives.
    function showAsRead(id: string, { movedAt }: SeenMark): void {
        const feedback = cache.getState().feedback.get(id);
        if (feedback?.movedAt === movedAt) keepFeedback(cache, [{ ...feedback, unread: false, unreadCount: 0 }]);
    }

    return {
        mark(id, mark) {
            cache.setState(({ seen }) => ({ seen: { ...seen, [id]: mark } }));
            void send(id, mark);
        },
        async flush() {
            await Promise.all(Object.entries(cache.getState().seen).map(([id, mark]) => send(id, mark)));
        }
    };
}
