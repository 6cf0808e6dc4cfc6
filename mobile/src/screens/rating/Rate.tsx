import { type ReactElement, useEffect, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useRead } from '@hooks/useRead';

import Pending from '@components/Pending';
import Screen from '@components/Screen';

import { leaveStack } from '@util/navigation/navigate';

import RateSteps from './RateSteps';
import { useEarlierRating } from './useEarlierRating';

import type { ScreenProps } from '@util/navigation/screenMap';

export default function Rate({ route }: ScreenProps<'Rate'>): ReactElement {
    const { placeId } = route.params;
    const { t } = useTranslation();
    const place = useRead('getPlace', { params: { id: placeId } });

    // Only as it stood on arrival, by a link: the rating made here must not count as an earlier one.
    const earlier = useEarlierRating(placeId);
    const [openEarlier] = useState(() => earlier);
    useEffect(() => {
        if (!openEarlier) return;
        // On a cold start, the navigators are ready only after this effect.
        const timer = setTimeout(() => {
            leaveStack();
            openEarlier();
        });
        return () => clearTimeout(timer);
    }, [openEarlier]);

    if (place.data && !openEarlier) return <RateSteps place={place.data} />;
    return (
        <Screen title={t('placeDetail.rateNow')}>
            <Pending error={place.error} onRetry={place.refetch} />
        </Screen>
    );
}
