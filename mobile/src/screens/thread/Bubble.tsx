import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface BubbleProps {
    isOwn: boolean;
    children: ReactNode;
    footer: ReactNode;
}

export default function Bubble({ isOwn, children, footer }: BubbleProps): ReactElement {
    return (
        <View style={[styles.entry, isOwn && styles.ownEntry]}>
            <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>{children}</View>
            {footer}
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { alignItems: 'flex-start', gap: 2, paddingHorizontal: space.m, paddingVertical: space.xs },
    ownEntry: { alignItems: 'flex-end' },
    bubble: { maxWidth: '85%', paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radii.card },
    own: { backgroundColor: palette.accentWash, borderBottomEndRadius: space.xs },
    other: { backgroundColor: palette.wash, borderBottomStartRadius: space.xs }
});
