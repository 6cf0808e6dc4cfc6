import { createStore, type StoreApi } from 'zustand/vanilla';

import { failedWith } from '../api/ApiError';

export interface Lateness {
    /** True from when an answer is overdue until the server answers again. */
    store: StoreApi<boolean>;
    watch<Answer>(pending: Promise<Answer>): Promise<Answer>;
}

/** Notices a server that is connected but slow, long before a call gives up on it. */
export function watchLateness(dueMs: number): Lateness {
    const store = createStore<boolean>(() => false);
    const overdue = new Set<Promise<unknown>>();

    return {
        store,
        watch(pending) {
            const timer = setTimeout(() => {
                overdue.add(pending);
                store.setState(true);
            }, dueMs);
            function settle(isAnswered: boolean): void {
                clearTimeout(timer);
                overdue.delete(pending);
                if (isAnswered) store.setState(overdue.size > 0);
            }
            pending.then(
                () => settle(true),
                (error: unknown) => settle(!failedWith(error, 'offline'))
            );
            return pending;
        }
    };
}
