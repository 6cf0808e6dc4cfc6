import { type ReactElement, useContext } from 'react';

import { StyleSheet, View } from 'react-native';

import { rangeKey } from '@quietword/client/sync/sync';
import { useTranslation } from 'react-i18next';

import { useFeedbackList } from '@hooks/useFeedbackList';

import Button from '@components/controls/Button';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import AlertsOffer from '@components/status/AlertsOffer';
import EmptyState from '@components/status/EmptyState';
import OffDutyNotice from '@screens/team/OffDutyNotice';

import { palette, space } from '@util/theme';

import FeedbackRow from './FeedbackRow';
import InboxFigures from './InboxFigures';
import InboxFilters from './InboxFilters';
import StrandedWords from './StrandedWords';
import { InboxFilterContext } from './useInboxFilter';
import WaitingBand from './WaitingBand';

interface InboxListProps {
    openId?: string;
}

export default function InboxList({ openId }: InboxListProps): ReactElement {
    const { t } = useTranslation();
    const [filter, setFilter] = useContext(InboxFilterContext);
    const source = useFeedbackList(filter);
    const isFiltered = Object.values(filter).some((value) => value !== undefined);

    return (
        <Screen title={t('common.tabs.inbox')} isRoot>
            <AlertsOffer />
            <OffDutyNotice />
            <WaitingBand
                placeId={filter.placeId}
                onPress={() => setFilter({ placeId: filter.placeId, needsReply: true })}
            />
            <PagedList
                source={source}
                listKey={rangeKey(filter)}
                renderItem={(item) => <FeedbackRow feedback={item} selected={item.id === openId} />}
                header={
                    <View style={styles.head}>
                        <StrandedWords />
                        <InboxFigures placeId={filter.placeId} />
                        <InboxFilters filter={filter} onChange={setFilter} />
                    </View>
                }
                empty={
                    isFiltered ? (
                        <EmptyState icon='options-outline' title={t('inbox.noMatch')}>
                            <Button kind='outlined' label={t('inbox.clearFilters')} onPress={() => setFilter({})} />
                        </EmptyState>
                    ) : (
                        <EmptyState
                            icon='chatbubbles-outline'
                            title={t('inbox.emptyTitle')}
                            text={t('inbox.emptyText')}
                        />
                    )
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    head: { gap: space.xs, paddingVertical: space.xs, backgroundColor: palette.white }
});
