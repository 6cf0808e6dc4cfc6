import { type ReactElement, useState } from 'react';

import { RefreshControl, StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';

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
}

/** Rows on the wash, with refresh, paging, and the loading, empty and failed states. */
export default function PagedList<Item extends { id: string }>({
    source,
    renderItem,
    empty,
    header
}: PagedListProps<Item>): ReactElement {
    const [isRefreshing, setRefreshing] = useState(false);

    function refresh(): void {
        setRefreshing(true);
        void source.refresh().finally(() => setRefreshing(false));
    }

    return (
        <View style={styles.list}>
            <FlashList
                data={source.items}
                keyExtractor={({ id }) => id}
                CellRendererComponent={ListCell}
                renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    source.isLoading || source.error ? <Pending error={source.error} onRetry={source.refresh} /> : empty
                }
                ListFooterComponent={<View style={styles.foot}>{source.isLoadingMore && <Spinner />}</View>}
                onEndReached={source.loadMore}
                onEndReachedThreshold={2}
                // New rows belong in view at the top.
                maintainVisibleContentPosition={{ disabled: true }}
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
