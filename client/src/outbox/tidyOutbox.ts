import type { CacheState } from '../sync/cache';
import type { OutgoingMessage, Queued } from './items';
import type { Outbox } from './outbox';

/** Resolves once the words are stored elsewhere. It may be called again for the same message. */
export type KeepStranded = (item: Queued<OutgoingMessage>) => Promise<void>;

function isSpent(item: Queued, { feedback, deletedIds }: CacheState): boolean {
    if (item.kind === 'message') return item.failure?.code === 'not_found' || deletedIds.has(item.message.feedbackId);
    return [...feedback.values()].some(({ clientId }) => clientId === item.clientId);
}

/**
 * Removes a rating that has arrived though its reply was lost, even if it has since run out of time, and the messages
 * of a thread that is gone. Typed ones are handed on first.
 */
export function tidyOutbox(outbox: Outbox, cache: CacheState, keepStranded: KeepStranded): void {
    async function remove(item: Queued): Promise<void> {
        if (item.kind === 'message' && !item.message.phraseKey) await keepStranded(item);
        await outbox.remove(item.clientId);
    }

    for (const item of outbox.store.getState().items) {
        if (isSpent(item, cache)) remove(item).catch(console.error);
    }
}
