import { StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAfter } from '@hooks/useAfter';

import { palette, sizes, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface FooterProps {
    children: ReactNode;
}

/** The button of the screen before stood at the same spot, so the second half of a double tap would land here. */
const DOUBLE_TAP_MS = 300;

/** The main action, fixed at the foot of a screen that has no tab bar, clear of the home bar. */
export default function Footer({ children }: FooterProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const takesTaps = useAfter(DOUBLE_TAP_MS);

    return (
        <View style={[styles.footer, !takesTaps && styles.deaf, { paddingBottom: Math.max(bottom, space.s) }]}>
            <View style={styles.column}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        paddingTop: space.s,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: palette.line,
        backgroundColor: palette.white
    },
    deaf: { pointerEvents: 'box-only' },
    column: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, paddingHorizontal: space.m, gap: space.s }
});
