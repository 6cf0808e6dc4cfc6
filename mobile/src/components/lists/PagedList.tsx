import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { RefreshControl, StyleSheet, View } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import Pending from '@components/status/Pending';
import Spinner from '@components/status/Spinner';

import { palette, sizes, space } from '@util/theme';

import ListCell from './ListCell';

import type { PagedSource } from '@hooks/useApi';

interface PagedListProps<Item> {
    source: PagedSource<Item>;
    renderItem: (item: Item) => ReactElement;
    /** An `EmptyState`. */
    empty: ReactElement;
    header?: ReactElement;
    /** When it changes, these are other rows, and they show from their top. */
    listKey?: string;
}

/** Rows on the wash, with refresh, paging, and the loading, empty and failed states. */
export default function PagedList<Item extends { id: string }>({
    source,
    renderItem,
    empty,
    header,
    listKey
}: PagedListProps<Item>): ReactElement {
    const { t } = useTranslation();
    const [isRefreshing, setRefreshing] = useState(false);
    const [isScrolled, setScrolled] = useState(false);
    const list = useRef<FlashListRef<Item>>(null);
    const lengthAtEnd = useRef(0);
    const hasFailed = Boolean(source.error);

    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);

    function loadMore(): void {
        lengthAtEnd.current = source.items.length;
        source.loadMore();
    }

    // The list tells of its end once, so a page that failed is asked for again when reading works again.
    const resume = useEffectEvent(() => lengthAtEnd.current === source.items.length && source.loadMore());
    useEffect(() => void (hasFailed || resume()), [hasFailed]);

    function refresh(): void {
        setRefreshing(true);
        void source.refresh().finally(() => setRefreshing(false));
    }

    return (
        <View style={styles.list}>
            <FlashList
                ref={list}
                data={source.items}
                keyExtractor={({ id }) => id}
                CellRendererComponent={ListCell}
                renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    source.isLoading || source.error ? <Pending error={source.error} onRetry={source.refresh} /> : empty
                }
                ListFooterComponent={
                    <View style={styles.foot}>
                        {source.isLoadingMore && <Spinner />}
                        {hasFailed && !source.isLoadingMore && source.items.length > 0 && (
                            <Button kind='plain' label={t('common.retry')} onPress={refresh} />
                        )}
                    </View>
                }
                onEndReached={loadMore}
                onEndReachedThreshold={2}
                onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > sizes.target)}
                // New rows belong in view at the top, but must not move what somebody has scrolled to.
                maintainVisibleContentPosition={{ disabled: !isScrolled }}
                keyboardShouldPersistTaps='handled'
                refreshControl={
                    <RefreshControl
                        refreshing={isRefreshing}
                        onRefresh={refresh}
                        tintColor={palette.accent}
                        colors={[palette.accent]}
                    />
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1, backgroundColor: palette.wash },
    item: { paddingTop: sizes.rowGap },
    foot: { padding: space.s }
});
