import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import LocationNotice from '@components/status/LocationNotice';

import { push } from '@util/navigation/navigate';

import EarlierRating from '../rating/EarlierRating';
import { useEarlierRating } from '../rating/useEarlierRating';
import { usePresence } from '../rating/usePresence';
import { useRatingDraft } from '../rating/useRatingDraft';

import type { Place } from '@quietword/contract';
import type { ReactElement } from 'react';

interface RateNowProps {
    place: Place;
}

export default function RateNow({ place }: RateNowProps): ReactElement {
    const { t } = useTranslation();
    const { draft } = useRatingDraft(place.id);
    const presence = usePresence()(place, draft.fix);
    const earlier = useEarlierRating(place.id);
    const isHere = presence.kind === 'here';

    return (
        <>
            <Button
                icon='star'
                label={t('placeDetail.rateNow')}
                disabled={!isHere}
                onPress={earlier?.open ?? (() => push('Rate', { placeId: place.id }))}
            />
            {earlier ? <EarlierRating earlier={earlier} /> : !isHere && <LocationNotice obstacle={presence} />}
        </>
    );
}
