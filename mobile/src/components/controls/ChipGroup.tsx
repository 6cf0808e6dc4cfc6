import { StyleSheet, View } from 'react-native';

import SideScroller from '@components/layout/SideScroller';

import { space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface ChipGroupProps {
    children: ReactNode;
    /** The accessible name. */
    label: string;
    role?: 'group' | 'radiogroup';
    /** One edge-to-edge line that scrolls, in place of wrapping. */
    scrolls?: boolean;
}

export default function ChipGroup({ children, label, role = 'group', scrolls }: ChipGroupProps): ReactElement {
    const group = (
        <View role={role} aria-label={label} style={[styles.chips, scrolls ? styles.line : styles.wrapped]}>
            {children}
        </View>
    );
    return scrolls ? <SideScroller>{group}</SideScroller> : group;
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    wrapped: { flexWrap: 'wrap' },
    line: { paddingHorizontal: space.m, paddingVertical: space.xs }
});
