import { StyleSheet, View } from 'react-native';

import { useInsets } from '@hooks/useInsets';

import { palette, sizes, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface FooterProps {
    children: ReactNode;
}

/** The main action, fixed at the foot of a screen that has no tab bar, clear of the home bar. */
export default function Footer({ children }: FooterProps): ReactElement {
    const { bottom } = useInsets();

    return (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.s) }]}>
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
    column: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, paddingHorizontal: space.m, gap: space.s }
});
