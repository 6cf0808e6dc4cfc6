import { promiseOf } from '@quietword/client/rating/promise';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import LocationNotice from '@components/status/LocationNotice';

import { push } from '@util/navigation/navigate';

import DiscardButton from '../rating/DiscardButton';
import EarlierRating from '../rating/EarlierRating';
import UnsentWords from '../rating/UnsentWords';
import { useEarlierRating } from '../rating/useEarlierRating';
import { usePresence } from '../rating/usePresence';
import { useRatingDraft } from '../rating/useRatingDraft';

import type { PlaceDetail } from '@quietword/contract';
import type { ReactElement } from 'react';

interface RateNowProps {
    place: PlaceDetail;
    spotCode: string | undefined;
}

export default function RateNow({ place, spotCode }: RateNowProps): ReactElement {
    const { t } = useTranslation();
    const { draft, change, discard } = useRatingDraft(place.id);
    const presence = usePresence()(place, draft.fix);
    const earlier = useEarlierRating(place.id, spotCode);
    const isHere = presence.kind === 'here';

    function start(): void {
        change({ spotCode, promised: promiseOf(place.offer) });
        push('Rate', { placeId: place.id, spotCode });
    }

    return (
        <>
            <Button icon='star' label={t('placeDetail.rateNow')} disabled={!isHere} onPress={earlier?.open ?? start} />
            {earlier ? <EarlierRating earlier={earlier} /> : !isHere && <LocationNotice obstacle={presence} />}
            {draft.score !== null && (!isHere || earlier) && (
                <>
                    <UnsentWords said={draft} />
                    <DiscardButton onDiscard={discard} />
                </>
            )}
        </>
    );
}
