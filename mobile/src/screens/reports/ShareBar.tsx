import { StyleSheet, View } from 'react-native';

import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface ShareBarProps {
    /** From 0 to 1. */
    share: number;
    figure: string;
    /** Gives the name half of the line, for a phrase. */
    hasLongName?: boolean;
    children: ReactNode;
}

export default function ShareBar({ share, figure, hasLongName, children }: ShareBarProps): ReactElement {
    return (
        <View style={styles.line}>
            <View style={hasLongName ? styles.longName : styles.name}>{children}</View>
            <View style={styles.track}>
                <View style={[styles.fill, { flex: share }]} />
            </View>
            <Text variant='caption' style={styles.figure}>
                {figure}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    name: { minWidth: 75 },
    longName: { width: '50%', maxWidth: 300 },
    track: { flex: 1, flexDirection: 'row', height: space.s, borderRadius: radii.pill, backgroundColor: palette.wash },
    fill: { borderRadius: radii.pill, backgroundColor: palette.muted },
    figure: { minWidth: 40 }
});
