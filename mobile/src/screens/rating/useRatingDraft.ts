import { draftKey, emptyDraft, type RatingDraft } from '@quietword/client/rating/draft';

import { useAccount } from '@providers/AccountProvider';
import { useFocusedStore } from '@hooks/useFocusedStore';

import { newId } from '@util/device/newId';
import { errorText } from '@util/language/errorTexts';
import { photoFiles } from '@util/photos/photoFiles';
import { showToast } from '@util/toast';

interface DraftControls {
    draft: Omit<RatingDraft, 'clientId'>;
    change: (changes: Partial<RatingDraft>) => RatingDraft;
    discard: () => Promise<void>;
}

/** Changes any place's draft without following it. */
export function useDraftChange(): (placeId: string, changes: Partial<RatingDraft>) => RatingDraft {
    const { drafts, conversations } = useAccount();

    // A draft outlives its sending when the app dies in between, and its id must not be used again.
    function unsent(draft: RatingDraft | undefined): RatingDraft | undefined {
        const sent = [
            ...conversations.outbox.store.getState().items,
            ...conversations.cache.getState().feedback.values()
        ];
        return sent.some(({ clientId }) => clientId === draft?.clientId) ? undefined : draft;
    }

    return (placeId, changes) => {
        // Read afresh, since a photo arrives long after the render that asked for it.
        const current = unsent(drafts.store.getState()[draftKey(placeId)] as RatingDraft | undefined);
        const next = { ...(current ?? { ...emptyDraft, clientId: newId() }), ...changes };
        drafts.save(draftKey(placeId), next).catch((error: unknown) => showToast(errorText(error)));
        return next;
    };
}

export function useRatingDraft(placeId: string): DraftControls {
    const { drafts } = useAccount();
    const change = useDraftChange();
    const stored = useFocusedStore(drafts.store, (all) => all[draftKey(placeId)] as RatingDraft | undefined);

    return {
        draft: stored ?? emptyDraft,
        change: (changes) => change(placeId, changes),
        async discard() {
            await drafts.save(draftKey(placeId), undefined);
            if (stored?.photoUri) photoFiles.discard(stored.photoUri);
        }
    };
}
