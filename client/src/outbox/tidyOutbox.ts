import { isFeedback, type OutgoingMessage, photoAfter, type Queued } from './items';

import type { CacheState } from '../sync/cache';
import type { Outbox } from './outbox';

export interface Losses {
    /** Resolves once the words are stored elsewhere. It may be called again for the same message. */
    keepStranded: (item: Queued<OutgoingMessage>) => Promise<void>;
    onPhotoLeftOut: (placeName: string) => void;
}

/**
 * Ends a rating or a call that has arrived though its reply was lost, even if it has since run out of time. Removes a
 * photo that can't be sent, and the messages of a thread that is gone. Typed ones are handed on first.
 */
export function tidyOutbox(outbox: Outbox, { feedback, deletedIds }: CacheState, losses: Losses): void {
    async function tidy(item: Queued): Promise<void> {
        const isGone = (id: string): boolean => item.failure?.code === 'not_found' || deletedIds.has(id);
        if (isFeedback(item)) {
            const arrived = [...feedback.values()].find(({ clientId }) => clientId === item.clientId);
            if (arrived) await outbox.finish(item, photoAfter(item, arrived.id));
        } else if (item.kind === 'photo') {
            if (!item.failure && !isGone(item.feedbackId)) return;
            // Each removal starts another round of tidying, which may have got here first.
            if (!outbox.store.getState().items.includes(item)) return;
            if (!isGone(item.feedbackId)) losses.onPhotoLeftOut(item.placeName);
            await outbox.remove(item.clientId);
        } else if (isGone(item.message.feedbackId)) {
            if (!item.message.phraseKey) await losses.keepStranded(item);
            await outbox.remove(item.clientId);
        }
    }

    for (const item of outbox.store.getState().items) tidy(item).catch(console.error);
}
