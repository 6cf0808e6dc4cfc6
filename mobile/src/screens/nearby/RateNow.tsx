import { useTranslation } from 'react-i18next';

import Button from '@components/Button';
import LocationNotice from '@components/LocationNotice';
import Text from '@components/Text';

import { goTo } from '@util/navigation/navigate';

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
    const openEarlier = useEarlierRating(place.id);
    const isHere = presence.kind === 'here';

    return (
        <>
            <Button
                icon='star'
                label={t('placeDetail.rateNow')}
                disabled={!isHere}
                onPress={openEarlier ?? (() => goTo('Rate', { placeId: place.id }))}
            />
            {!isHere && <LocationNotice obstacle={presence} />}
            {openEarlier && (
                <>
                    <Text tone='muted'>{t('common.errors.already_rated')}</Text>
                    <Button kind='outlined' label={t('thanks.openChat')} onPress={openEarlier} />
                </>
            )}
        </>
    );
}
