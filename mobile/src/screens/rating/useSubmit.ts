import { answersAmong, draftKey, givenAnswers, opinionTypeOf, type RatingDraft } from '@quietword/client/rating/draft';
import { LAST_PROMISE, type Promised } from '@quietword/client/rating/promise';

import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';

import { deviceId } from '@util/device/deviceId';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { leaveStack, push } from '@util/navigation/navigate';

import { useDraftChange } from './useRatingDraft';

import type { Fix } from '@quietword/client/location/presence';
import type { OutgoingFeedback } from '@quietword/client/outbox/items';
import type { Place } from '@quietword/contract';

export interface CallWords {
    spotCode: string;
    text: string;
    phraseKeys: string[];
}

interface Submit {
    rating: Action<{ fix: Fix; spotCode: string | undefined; askedIds: string[] }>;
    call: Action<CallWords>;
}

/** Moves a place's draft into the outbox. The draft goes only once the outbox has stored it. */
export function useSubmit({ id: placeId, name: placeName }: Place): Submit {
    const { drafts, conversations } = useAccount();
    const change = useDraftChange();
    const languageHint = useReaderLanguage(({ language }) => language);
    const currentDraft = (): RatingDraft => change(placeId, {});

    async function queue(item: OutgoingFeedback): Promise<void> {
        await conversations.outbox.add(item);
        leaveStack();
        push('Thanks', { clientId: item.clientId });
        await drafts.save(draftKey(placeId), undefined);
    }

    const rating: Submit['rating'] = useAction(async ({ fix, spotCode, askedIds }) => {
        const draft = currentDraft();
        const { clientId, photoUri, text, phraseKeys, promised } = draft;
        if (promised) await drafts.save(LAST_PROMISE, { clientId, terms: promised } satisfies Promised);
        await queue({
            kind: 'rating',
            clientId,
            placeName,
            photoUri,
            rating: {
                placeId,
                spotCode,
                deviceId: await deviceId(),
                score: draft.score ?? 0,
                answers: givenAnswers(answersAmong(askedIds, draft.answers)),
                opinionType: opinionTypeOf(draft),
                text,
                phraseKeys,
                languageHint,
                recommend: draft.recommend === true,
                position: { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy }
            }
        });
    });

    const call = useAction((words: CallWords) => {
        const { clientId, photoUri } = currentDraft();
        return queue({ kind: 'call', clientId, placeId, placeName, photoUri, call: { ...words, languageHint } });
    });

    return { rating, call };
}
