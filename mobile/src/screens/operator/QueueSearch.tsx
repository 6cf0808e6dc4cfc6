import { StyleSheet, View } from 'react-native';

import SearchPill from '@components/forms/SearchPill';

import { space } from '@util/theme';

import type { ComponentProps, ReactElement } from 'react';

export default function QueueSearch(props: ComponentProps<typeof SearchPill>): ReactElement {
    return (
        <View style={styles.search}>
            <SearchPill {...props} />
        </View>
    );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.m, paddingBottom: space.s } });
