import { randomUUID } from 'expo-crypto';

import { useAccount } from '@providers/AccountProvider';
import { useDraft } from '@hooks/useDraft';

import { emptyDraft, type RatingDraft } from '@util/rating/draft';

interface DraftControls {
    draft: Omit<RatingDraft, 'clientId'>;
    change: (changes: Partial<RatingDraft>) => RatingDraft;
    clear: () => void;
}

export function useRatingDraft(placeId: string): DraftControls {
    const key = `rating.${placeId}`;
    const { drafts, loop } = useAccount();
    const [stored, save] = useDraft<RatingDraft>(key);

    // A draft outlives its sending when the app dies in between, and its id must not be used again.
    function unsent(draft: RatingDraft | undefined): RatingDraft | undefined {
        const sent = [...loop.outbox.store.getState().items, ...loop.cache.getState().feedback.values()];
        return sent.some(({ clientId }) => clientId === draft?.clientId) ? undefined : draft;
    }

    return {
        draft: stored ?? emptyDraft,
        change(changes) {
            // Read afresh, since a photo arrives long after the render that asked for it.
            const current = unsent(drafts.store.getState()[key] as RatingDraft | undefined);
            const next = { ...(current ?? { ...emptyDraft, clientId: randomUUID() }), ...changes };
            save(next);
            return next;
        },
        clear: () => save(undefined)
    };
}
