import type { CacheState } from './cache';
import type { Outbox } from './outbox';
import type { Queued } from './outboxItems';

function isSpent(item: Queued, { feedback, deletedIds }: CacheState): boolean {
    if (item.kind === 'message') return deletedIds.has(item.message.feedbackId);
    return [...feedback.values()].some(({ clientId }) => clientId === item.clientId);
}

/**
 * Removes a rating that has arrived though its reply was lost, even if it has since run out of time, and the messages
 * of a thread that is gone.
 */
export function tidyOutbox(outbox: Outbox, cache: CacheState): void {
    for (const item of outbox.store.getState().items) {
        if (isSpent(item, cache)) outbox.remove(item.clientId).catch(console.error);
    }
}
