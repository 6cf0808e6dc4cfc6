import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import Screen from '@components/layout/Screen';
import AlertsOffer from '@components/status/AlertsOffer';
import EmptyState from '@components/status/EmptyState';
import Pending from '@components/status/Pending';

import Conversation from './Conversation';
import StateBar from './StateBar';
import ThreadMenu from './ThreadMenu';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

export default function Thread({ route }: ScreenProps<'Thread'>): ReactElement {
    const { feedbackId } = route.params;
    const { t } = useTranslation();
    const { conversations, user } = useAccount();
    const feedback = useStore(conversations.cache, (cache) => cache.feedback.get(feedbackId));
    const isGone = useStore(conversations.cache, ({ deletedIds }) => deletedIds.has(feedbackId));
    const load = useQuery({
        queryKey: ['getFeedback', feedbackId],
        queryFn: () => conversations.threads.load(feedbackId).then(() => null)
    });

    const pending = <Pending error={load.error} onRetry={load.refetch} />;

    if (!feedback) {
        return (
            <Screen title={t('thread.title')}>
                {isGone ? <EmptyState icon='trash-outline' title={t('common.errors.not_found')} /> : pending}
            </Screen>
        );
    }

    return (
        <Screen
            title={user.role === 'consumer' ? feedback.placeName : feedback.consumerName}
            actions={user.role !== 'operator' && <ThreadMenu feedback={feedback} forOwner={user.role === 'business'} />}
        >
            <StateBar feedback={feedback} />
            {user.role === 'consumer' && <AlertsOffer />}
            <Conversation feedback={feedback} pending={pending} />
        </Screen>
    );
}
