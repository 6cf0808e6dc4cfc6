import { assertValid } from '@quietword/client/api/ApiError';
import { draftKey, givenAnswers, opinionTypeOf } from '@quietword/client/rating/draft';
import { type PlaceDetail, ratingInput } from '@quietword/contract';

import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { leaveStack, push } from '@util/navigation/navigate';

import { useDraftChange } from './useRatingDraft';

import type { Fix } from '@quietword/client/location/presence';

/** Moves the draft into the outbox. The draft goes only once the outbox has stored it. */
export function useSubmitRating(place: PlaceDetail): Action<Fix> {
    const { drafts, conversations } = useAccount();
    const change = useDraftChange();
    const languageHint = useReaderLanguage(({ language }) => language);

    return useAction(async (fix: Fix) => {
        const draft = change(place.id, { fix });
        const { clientId, photoUri, text, phraseKeys } = draft;
        const rating = {
            placeId: place.id,
            score: draft.score ?? 0,
            answers: givenAnswers(draft.answers),
            opinionType: opinionTypeOf(draft),
            text,
            phraseKeys,
            languageHint,
            recommend: draft.recommend === true,
            position: { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy }
        };
        assertValid(ratingInput, { ...rating, clientId });

        await conversations.outbox.add({ kind: 'rating', clientId, placeName: place.name, rating, photoUri });
        leaveStack();
        push('Thanks', { clientId });
        await drafts.save(draftKey(place.id), undefined);
    });
}
