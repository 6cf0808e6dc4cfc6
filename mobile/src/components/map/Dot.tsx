import { StyleSheet, View } from 'react-native';

import Text from '@components/text/Text';

import { palette, radii, sizes } from '@util/theme';

import type { ReactElement } from 'react';

export interface DotProps {
    kind: keyof typeof kinds;
    /** For a cluster. */
    count?: string;
}

/** The dot for one pin, or for several that overlap. */
export function dotOf(
    pins: { id: string }[],
    selectedId: string | null | undefined,
    write: (count: number) => string
): DotProps {
    const count = pins.length > 1 ? write(pins.length) : undefined;
    return { kind: pins.some(({ id }) => id === selectedId) ? 'selected' : count ? 'cluster' : 'place', count };
}

export default function Dot({ kind, count }: DotProps): ReactElement {
    // A native marker takes its size from this view, which would otherwise be optimised away.
    return (
        <View collapsable={false} style={styles.box}>
            <View style={[styles.dot, kinds[kind]]}>
                {count !== undefined && (
                    <Text variant='label' tone='white' maxFontSizeMultiplier={1}>
                        {count}
                    </Text>
                )}
            </View>
        </View>
    );
}

const glow = (color: string, spread: number): { backgroundColor: string; boxShadow: string } => ({
    backgroundColor: color,
    boxShadow: `0 0 8px ${spread}px ${color}55`
});

const kinds = StyleSheet.create({
    place: { width: 18, height: 18, ...glow(palette.accent, 4) },
    selected: { width: 26, height: 26, ...glow(palette.deepAccent, 5) },
    cluster: { width: 30, height: 30, ...glow(palette.accent, 3) },
    // The halo shows around a pin that covers the dot.
    user: { width: 16, height: 16, backgroundColor: palette.text, boxShadow: `0 0 0 14px ${palette.text}22` }
});

const styles = StyleSheet.create({
    box: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
    dot: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: palette.white
    }
});
