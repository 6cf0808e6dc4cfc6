import { isFeedback, type OutgoingFeedback, type Queued } from '@quietword/client/outbox/items';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useFeedbackList } from '@hooks/useFeedbackList';

import Button from '@components/controls/Button';
import Logo from '@components/images/Logo';
import Stars from '@components/images/Stars';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import EmptyState from '@components/status/EmptyState';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';

import { goTo } from '@util/navigation/navigate';

import FeedbackRow from './FeedbackRow';
import StrandedWords from './StrandedWords';

import type { ReactElement } from 'react';

const EVERYTHING = {};

export default function MyFeedback(): ReactElement {
    const { t } = useTranslation();
    const sent = useFeedbackList(EVERYTHING);
    const queued = useStore(useAccount().conversations.outbox.store, (outbox) => outbox.items);
    const unsent = queued
        .filter(isFeedback)
        .map((item) => ({ id: item.clientId, item }))
        .reverse();

    return (
        <Screen title={t('common.tabs.feedback')} isRoot>
            <PagedList
                source={{ ...sent, items: [...unsent, ...sent.items] }}
                renderItem={(row) => ('item' in row ? <UnsentRow item={row.item} /> : <FeedbackRow feedback={row} />)}
                header={<StrandedWords />}
                empty={
                    <EmptyState
                        icon='chatbubbles-outline'
                        title={t('inbox.emptyTitle')}
                        text={t('myFeedback.emptyText')}
                    >
                        <Button label={t('myFeedback.find')} onPress={() => goTo('Nearby')} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}

function UnsentRow({ item }: { item: Queued<OutgoingFeedback> }): ReactElement {
    const { t } = useTranslation();

    return (
        <Row
            title={item.placeName}
            leading={<Logo name={item.placeName} />}
            onPress={() => goTo('Thanks', { clientId: item.clientId })}
        >
            {item.kind === 'rating' ? (
                <Stars score={item.rating.score} />
            ) : (
                <Text variant='label'>{t('thread.call')}</Text>
            )}
            {item.failure ? (
                <Tag icon='alert-circle' tone='deepAccent' label={t(`common.errors.${item.failure.code}`)} />
            ) : (
                <Tag icon='time-outline' tone='waiting' label={t('thread.waiting')} />
            )}
        </Row>
    );
}
