import { type ReactElement, useEffect, useRef } from 'react';

import { useTranslation } from 'react-i18next';

import { useIsInFront } from '@hooks/useIsInFront';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';

import CardStart from './CardStart';
import OpenCard from './OpenCard';
import { useReturnToThread } from './useReturnToThread';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ComponentProps } from 'react';

export default function SpotCard({ route }: ScreenProps<'SpotCard'>): ReactElement {
    const { t } = useTranslation();
    useRefreshWhileShown('getCard');

    return (
        <OpenCard query={{ code: route.params.code }} title={t('placeDetail.rateNow')}>
            {(place, spot) => <Scanned place={place} spot={spot} />}
        </OpenCard>
    );
}

function Scanned({ place, spot }: ComponentProps<typeof CardStart>): ReactElement {
    const { t } = useTranslation();
    const thread = useReturnToThread(place.id, spot?.code);
    const isInFront = useIsInFront();
    const hasLeft = useRef(false);

    // A second scan opens the thread. Coming back from it, or from a new rating, doesn't.
    useEffect(() => {
        if (!isInFront) hasLeft.current = true;
        if (!thread || hasLeft.current) return;
        // On a cold start, the navigators are ready only after this effect.
        const timer = setTimeout(thread.open);
        return () => clearTimeout(timer);
    }, [thread, isInFront]);

    return (
        <Screen title={t('placeDetail.rateNow')}>
            <ScrollBody>
                <CardStart place={place} spot={spot} />
            </ScrollBody>
        </Screen>
    );
}
