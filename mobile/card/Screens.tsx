import { type ComponentType, type ReactElement, useEffect } from 'react';

import { useTranslation } from 'react-i18next';

import { refreshCard } from '@hooks/useApi.card';
import { useIsOffline } from '@hooks/useIsOffline';
import { useSocketProbe } from '@hooks/useSocketProbe';

import Screen from '@components/layout/Screen';
import ScreenErrorBoundary from '@components/layout/ScreenErrorBoundary';
import ScrollBody from '@components/layout/ScrollBody';
import Call from '@screens/rating/Call';
import Outcome from '@screens/rating/Outcome';
import Rate from '@screens/rating/Rate';

import { onReturn } from '@util/device/onReturn';
import { type CardScreenName, useStack } from '@util/navigation/navigate.card';

import { EditFeedback, Privacy, Terms, Thanks, Thread, useLaterParts } from './later';
import Start from './Start';

const SCREENS = { Rate, Call, Thanks, Thread, EditFeedback, Privacy, Terms } satisfies Record<CardScreenName, unknown>;

/** The open screen, and no other. */
export default function Screens(): ReactElement {
    const { stack } = useStack();
    const hasLaterParts = useLaterParts();
    useSocketProbe();
    // Meanwhile the place may have closed, or its offer sold out.
    useEffect(() => onReturn(() => void refreshCard().catch(() => null)), []);
    const open = stack.at(-1);
    if (!open) return <Start hasLaterParts={hasLaterParts} />;
    if (open.name === 'Thanks' && !hasLaterParts) return <Sending />;

    const Open = SCREENS[open.name] as ComponentType<{ route: { params: unknown } }>;
    return (
        <ScreenErrorBoundary key={JSON.stringify(open)}>
            <Open route={{ params: open.params }} />
        </ScreenErrorBoundary>
    );
}

/** Stands in for Thanks when the signal went before its code came. The outbox needs none of that. */
function Sending(): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline() || !navigator.onLine;

    return (
        <Screen title={t('thanks.title')}>
            <ScrollBody>
                {isOffline ? (
                    <Outcome
                        icon='time-outline'
                        tone='waiting'
                        title={t('thanks.queued')}
                        text={t('thanks.queuedText')}
                    />
                ) : (
                    <Outcome icon='paper-plane-outline' tone='muted' title={t('thanks.sending')} />
                )}
            </ScrollBody>
        </Screen>
    );
}
