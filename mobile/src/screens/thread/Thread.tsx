import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import AlertsOffer from '@components/AlertsOffer';
import EmptyState from '@components/EmptyState';
import Pending from '@components/Pending';
import Screen from '@components/Screen';

import Conversation from './Conversation';
import StateBar from './StateBar';
import ThreadMenu from './ThreadMenu';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

export default function Thread({ route }: ScreenProps<'Thread'>): ReactElement {
    const { feedbackId } = route.params;
    const { t } = useTranslation();
    const { loop, user } = useAccount();
    const feedback = useStore(loop.cache, (cache) => cache.feedback.get(feedbackId));
    const isGone = useStore(loop.cache, ({ deletedIds }) => deletedIds.has(feedbackId));
    const load = useQuery({
        queryKey: ['getFeedback', feedbackId],
        queryFn: () => loop.threads.load(feedbackId).then(() => null)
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
