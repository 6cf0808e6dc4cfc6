import { type PlaceDetail, ratingInput } from '@quietword/contract';

import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';

import { assertValid } from '@util/api/ApiError';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { replaceWith } from '@util/navigation/navigate';
import { givenAnswers, opinionTypeOf } from '@util/rating/draft';

import { useRatingDraft } from './useRatingDraft';

import type { Fix } from '@util/location/presence';

/** Moves the draft into the outbox. The draft goes only once the outbox has stored it. */
export function useSubmitRating(place: PlaceDetail): Action<Fix> {
    const { loop } = useAccount();
    const { change, clear } = useRatingDraft(place.id);
    const languageHint = useReaderLanguage(({ language }) => language);

    return useAction(async (fix: Fix) => {
        const draft = change({ fix });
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

        await loop.outbox.add({ kind: 'rating', clientId, placeName: place.name, rating, photoUri });
        replaceWith('Thanks', { clientId });
        clear();
    });
}
