import { StyleSheet, View } from 'react-native';

import { useFormats } from '@hooks/useFormats';

import Text from '@components/text/Text';

import { roundDistance } from '@util/map/projection';
import { palette, space } from '@util/theme';

import type { ReactElement } from 'react';

interface RingsProps {
    pixelsPerMetre: number;
    /** The distance to the plot's farthest corner, in pixels. */
    reach: number;
}

const WIDEST_GAP = 130;
const MOST_RINGS = 12;

/** Distance rings around the middle of its parent. */
export default function Rings({ pixelsPerMetre, reach }: RingsProps): ReactElement {
    const formats = useFormats();
    const step = roundDistance(WIDEST_GAP / pixelsPerMetre);
    const count = Math.min(MOST_RINGS, Math.ceil(reach / (step * pixelsPerMetre)));

    return (
        <>
            {Array.from({ length: count }, (_, index) => {
                const metres = (count - index) * step;
                const radius = metres * pixelsPerMetre;
                return (
                    <View
                        key={metres}
                        aria-hidden
                        style={[styles.ring, { width: 2 * radius, height: 2 * radius, borderRadius: radius }]}
                    >
                        <Text variant='caption' tone='muted' maxFontSizeMultiplier={1} style={styles.label}>
                            {formats.distance(metres)}
                        </Text>
                    </View>
                );
            })}
        </>
    );
}

const styles = StyleSheet.create({
    ring: {
        position: 'absolute',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: palette.line,
        backgroundColor: `${palette.white}44`,
        pointerEvents: 'none'
    },
    label: { paddingHorizontal: space.xs }
});
