import { joinWords } from '@quietword/client/rating/draft';
import { keepFix } from '@quietword/client/rating/keptFix';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import LocationNotice from '@components/status/LocationNotice';

import { replaceWith } from '@util/navigation/navigate';
import { photoFiles } from '@util/photos/photoFiles';
import { shrinkPhoto } from '@util/photos/shrinkPhoto';

import { usePlace } from './usePlace';
import { usePresence } from './usePresence';
import { useRatingDraft } from './useRatingDraft';

import type { Fix } from '@quietword/client/location/presence';
import type { OutgoingRating, Queued } from '@quietword/client/outbox/items';
import type { ReactElement } from 'react';

interface RateAgainProps {
    item: Queued<OutgoingRating>;
}

/** Turns a failed rating back into a draft, but only where it could be sent. Until then it stays as it is. */
export default function RateAgain({ item: { clientId, rating, photoUri } }: RateAgainProps): ReactElement {
    const { placeId, spotCode, score, answers, opinionType, phraseKeys = [], recommend, text = '' } = rating;
    const { t } = useTranslation();
    const { outbox } = useAccount().conversations;
    const { draft, change } = useRatingDraft(placeId);
    const { place } = usePlace(placeId);
    const presenceAt = usePresence();
    const presence = place && presenceAt(place, null);

    const rateAgain = useAction(async (fix: Fix) => {
        // The outbox item's photo goes with it, so the draft gets a copy. One that can't be read must not cost the words.
        const photo =
            draft.photoUri ?? (photoUri && (await shrinkPhoto(photoFiles.addressOf(photoUri)).catch(() => null)));
        change({
            score,
            opinionType,
            recommend,
            answers: { ...answers, ...draft.answers },
            phraseKeys: [...new Set([...draft.phraseKeys, ...phraseKeys])],
            text: joinWords(draft.text, text),
            photoUri: photo,
            fix
        });
        replaceWith('Rate', { placeId, spotCode: spotCode ?? undefined });
        await outbox.remove(clientId);
    });

    return (
        <>
            {presence && presence.kind !== 'here' && <LocationNotice obstacle={presence} isForRating />}
            <ErrorText>{rateAgain.errorText}</ErrorText>
            <Button
                label={t('thanks.rateAgain')}
                disabled={presence?.kind !== 'here'}
                isBusy={rateAgain.isBusy}
                onPress={() => place && presence?.kind === 'here' && rateAgain.run(keepFix(presence.fix, place))}
            />
        </>
    );
}
