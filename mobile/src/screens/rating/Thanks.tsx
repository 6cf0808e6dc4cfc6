import { isFeedback } from '@quietword/client/outbox/items';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';

import { leaveStack } from '@util/navigation/navigate';

import FailedRating from './FailedRating';
import Outcome from './Outcome';
import SentPraise from './SentPraise';
import SentProblem from './SentProblem';
import WaitingRating from './WaitingRating';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

/** Follows one rating or call from the outbox to the server. */
export default function Thanks({ route }: ScreenProps<'Thanks'>): ReactElement {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const { cache, outbox, receipts } = useAccount().conversations;
    const queued = useStore(outbox.store, ({ items }) => items.find((item) => item.clientId === clientId));
    // A call may have joined one that was open already, which keeps its own `clientId`.
    const feedbackId = useStore(receipts, (all) => all[clientId]?.feedbackId);
    const feedback = useStore(cache, (state) =>
        [...state.feedback.values()].find((item) => item.clientId === clientId || item.id === feedbackId)
    );

    if (feedback) return feedback.isProblem ? <SentProblem feedback={feedback} /> : <SentPraise feedback={feedback} />;
    if (queued && isFeedback(queued)) {
        return queued.failure ? <FailedRating item={queued} /> : <WaitingRating item={queued} />;
    }
    return (
        <Screen title={t('thanks.title')} onBack={leaveStack}>
            <ScrollBody>
                <Outcome icon='help-circle-outline' tone='muted' title={t('common.errors.not_found')} />
            </ScrollBody>
        </Screen>
    );
}
