import { StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import TapGuard from '@components/controls/TapGuard';

import { palette, sizes, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface FooterProps {
    children: ReactNode;
}

/** The main action, fixed at the foot of a screen that has no tab bar, clear of the home bar. */
export default function Footer({ children }: FooterProps): ReactElement {
    const { bottom } = useSafeAreaInsets();

    return (
        <TapGuard style={[styles.footer, { paddingBottom: Math.max(bottom, space.s) }]}>
            <View style={styles.column}>{children}</View>
        </TapGuard>
    );
}

const styles = StyleSheet.create({
    footer: {
        paddingTop: space.s,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: palette.line,
        backgroundColor: palette.white
    },
    column: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, paddingHorizontal: space.m, gap: space.s }
});
