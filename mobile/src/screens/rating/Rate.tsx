import { type ReactElement, useEffect, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAfter } from '@hooks/useAfter';
import { useIsOffline } from '@hooks/useIsOffline';

import Screen from '@components/layout/Screen';

import { leaveStack } from '@util/navigation/navigate';

import MissingPlace from './MissingPlace';
import RateStep from './RateStep';
import { useEarlierRating } from './useEarlierRating';
import { usePlace } from './usePlace';

import type { ScreenProps } from '@util/navigation/screenMap';

/** On a weak signal, the rating goes on without the questions after this long. */
const QUESTIONS_WAIT_MS = 3000;
const PLACE_FRESH_MS = 60_000;

/** Each step is a route of its own, so that every kind of Back goes one step back. */
export default function Rate({ route: { params } }: ScreenProps<'Rate'>): ReactElement {
    const { placeId, step, spotCode } = params;
    const { t } = useTranslation();
    // Until the questions have been asked, the place is read afresh, since it may have got its first.
    const isEarly = step === undefined || step === 'questions';
    const { place, isLoading, error, refetch } = usePlace(placeId, isEarly ? 0 : PLACE_FRESH_MS);
    const isOffline = useIsOffline();
    const isSlow = useAfter(QUESTIONS_WAIT_MS);

    // Only as it stood on arrival, by a link: the rating made here must not count as an earlier one.
    const [earlier] = useState(useEarlierRating(placeId, spotCode));
    useEffect(() => {
        if (!earlier) return;
        // On a cold start, the navigators are ready only after this effect.
        const timer = setTimeout(() => {
            leaveStack();
            earlier.open();
        });
        return () => clearTimeout(timer);
    }, [earlier]);

    const [wasShown, setShown] = useState(false);
    const awaitsQuestions = step === 'questions' && isLoading && !isOffline && !isSlow && !wasShown;
    if (place && !earlier && !awaitsQuestions) {
        if (!wasShown) setShown(true);
        return <RateStep place={place} params={params} />;
    }
    return (
        <Screen title={place?.name ?? t('placeDetail.rateNow')}>
            <MissingPlace placeId={placeId} error={error} onRetry={refetch} />
        </Screen>
    );
}
