import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useAfter } from '@hooks/useAfter';
import { useIsOffline } from '@hooks/useIsOffline';

import Button from '@components/controls/Button';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import AlertsOffer from '@components/status/AlertsOffer';

import { goTo, leaveStack } from '@util/navigation/navigate';

import EarnedReward from './EarnedReward';
import FailedRating from './FailedRating';
import Outcome from './Outcome';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

/** After this long, "Sending" gives way to saying that the rating is safe and will go by itself. */
const SLOW_AFTER_MS = 4000;

/** Follows one rating from the outbox to the server. */
export default function Thanks({ route }: ScreenProps<'Thanks'>): ReactElement {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const { cache, outbox } = useAccount().conversations;
    const queued = useStore(outbox.store, ({ items }) => items.find((item) => item.clientId === clientId));
    const feedback = useStore(cache, (state) =>
        [...state.feedback.values()].find((item) => item.clientId === clientId)
    );
    const isOffline = useIsOffline();
    const isSlow = useAfter(SLOW_AFTER_MS);

    if (!feedback && queued?.kind === 'rating' && queued.failure) return <FailedRating item={queued} />;

    function outcome(): ReactElement {
        if (feedback) {
            const title = t('thanks.sent', { name: feedback.placeName });
            return <Outcome icon='checkmark-circle' tone='resolved' title={title} text={t('thanks.sentText')} />;
        }
        if (!queued) return <Outcome icon='help-circle-outline' tone='muted' title={t('common.errors.not_found')} />;
        if (!isOffline && !isSlow)
            return <Outcome icon='paper-plane-outline' tone='muted' title={t('thanks.sending')} />;
        return <Outcome icon='time-outline' tone='waiting' title={t('thanks.queued')} text={t('thanks.queuedText')} />;
    }

    function openChat(feedbackId: string): void {
        leaveStack();
        goTo('Thread', { feedbackId });
    }

    return (
        <Screen title={t('thanks.title')} onBack={leaveStack}>
            <ScrollBody>
                {outcome()}
                {feedback && <EarnedReward feedback={feedback} />}
                <AlertsOffer />
            </ScrollBody>
            <Footer>
                {feedback && <Button label={t('thanks.openChat')} onPress={() => openChat(feedback.id)} />}
                <Button kind='outlined' label={t('thanks.done')} onPress={leaveStack} />
            </Footer>
        </Screen>
    );
}
