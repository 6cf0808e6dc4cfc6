import { recentFeedback } from '@quietword/client/rating/draft';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useNow } from '@hooks/useNow';

import { goTo } from '@util/navigation/navigate';

export interface Earlier {
    isWaiting: boolean;
    open: () => void;
}

/** This place's rating of the last 24 hours, sent or still waiting. */
export function useEarlierRating(placeId: string): Earlier | null {
    const { conversations } = useAccount();
    const now = useNow();
    const feedbackId = useStore(
        conversations.cache,
        ({ feedback }) => recentFeedback(feedback.values(), placeId, now)?.id
    );
    const clientId = useStore(
        conversations.outbox.store,
        ({ items }) =>
            items.find((item) => item.kind === 'rating' && !item.failure && item.rating.placeId === placeId)?.clientId
    );

    if (feedbackId) return { isWaiting: false, open: () => goTo('Thread', { feedbackId }) };
    return clientId ? { isWaiting: true, open: () => goTo('Thanks', { clientId }) } : null;
}
