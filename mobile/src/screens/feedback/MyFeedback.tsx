import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useFeedbackList } from '@hooks/useFeedbackList';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import Logo from '@components/Logo';
import PagedList from '@components/PagedList';
import Row from '@components/Row';
import Screen from '@components/Screen';
import Stars from '@components/Stars';
import Tag from '@components/Tag';

import { goTo } from '@util/navigation/navigate';

import FeedbackRow from './FeedbackRow';
import StrandedWords from './StrandedWords';

import type { Queued, RatingParcel } from '@util/loop/outboxItems';
import type { ReactElement } from 'react';

const EVERYTHING = {};

export default function MyFeedback(): ReactElement {
    const { t } = useTranslation();
    const sent = useFeedbackList(EVERYTHING);
    const queued = useStore(useAccount().loop.outbox.store, (outbox) => outbox.items);
    const unsent = queued.flatMap((item) => (item.kind === 'rating' ? [{ id: item.clientId, item }] : [])).reverse();

    return (
        <Screen title={t('common.tabs.feedback')} isRoot>
            <PagedList
                source={{ ...sent, items: [...unsent, ...sent.items] }}
                renderItem={(row) =>
                    'item' in row ? <UnsentRow item={row.item} /> : <FeedbackRow feedback={row} forOwner={false} />
                }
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

function UnsentRow({ item }: { item: Queued<RatingParcel> }): ReactElement {
    const { t } = useTranslation();

    return (
        <Row
            title={item.placeName}
            leading={<Logo name={item.placeName} />}
            onPress={() => goTo('Thanks', { clientId: item.clientId })}
        >
            <Stars score={item.rating.score} />
            {item.failure ? (
                <Tag icon='alert-circle' tone='deepAccent' label={t(`common.errors.${item.failure.code}`)} />
            ) : (
                <Tag icon='time-outline' tone='waiting' label={t('thread.waiting')} />
            )}
        </Row>
    );
}
