import { openCall, recentFeedback } from '@quietword/client/rating/draft';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useNow } from '@hooks/useNow';

import { goTo } from '@util/navigation/navigate';

import type { Queued } from '@quietword/client/outbox/items';

export interface Earlier {
    isWaiting: boolean;
    open: () => void;
}

function useEarlier(kind: 'rating' | 'call', placeId: string, spotCode: string | undefined): Earlier | null {
    const { conversations } = useAccount();
    const now = useNow();
    const findSent = kind === 'rating' ? recentFeedback : openCall;
    const isWaitingHere = (item: Queued): boolean =>
        item.kind === kind &&
        !item.failure &&
        (item.kind === 'rating' ? item.rating.placeId : item.placeId) === placeId;
    const feedbackId = useStore(conversations.cache, ({ feedback }) => findSent(feedback.values(), placeId, now)?.id);
    const clientId = useStore(conversations.outbox.store, ({ items }) => items.find(isWaitingHere)?.clientId);

    if (feedbackId) return { isWaiting: false, open: () => goTo('Thread', { feedbackId, spotCode }) };
    return clientId ? { isWaiting: true, open: () => goTo('Thanks', { clientId }) } : null;
}

/** This place's rating of the last 24 hours, sent or still waiting. */
export function useEarlierRating(placeId: string, spotCode?: string): Earlier | null {
    return useEarlier('rating', placeId, spotCode);
}

/** The guest's open call at this place, sent or still waiting. */
export function useEarlierCall(placeId: string, spotCode?: string): Earlier | null {
    return useEarlier('call', placeId, spotCode);
}
