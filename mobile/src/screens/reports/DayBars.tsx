import { memo, type ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { reportPeriods } from '@quietword/contract';

import Text from '@components/text/Text';

import { palette, space } from '@util/theme';

interface DayBarsProps {
    /** Null for a day without ratings. */
    values: (number | null)[];
    top: number;
    format: (value: number) => string;
}

const TALLEST = 72;
// A value of zero keeps a sliver, which tells it from a day without ratings.
const SLIVER = 2;

function DayBars({ values, top, format }: DayBarsProps): ReactElement {
    const hasRoomForValues = values.length <= reportPeriods[0];

    return (
        <View aria-hidden style={styles.bars}>
            {values.map(
                (value, day) =>
                    value !== null && (
                        <View key={day} style={[styles.day, spanOf(day, values.length)]}>
                            {hasRoomForValues && (
                                <Text variant='caption' maxFontSizeMultiplier={1} numberOfLines={1}>
                                    {format(value)}
                                </Text>
                            )}
                            <View style={[styles.bar, { height: Math.max(SLIVER, (value / top) * TALLEST) }]} />
                        </View>
                    )
            )}
        </View>
    );
}

/** Where one of `days` lies across the chart. */
export function spanOf(day: number, days: number): { start: `${number}%`; width: `${number}%` } {
    return { start: `${(100 * day) / days}%`, width: `${100 / days}%` };
}

// Choosing a day redraws the charts at every move of a finger, but not their bars.
export default memo(DayBars);

const styles = StyleSheet.create({
    bars: { height: TALLEST + space.l, pointerEvents: 'none' },
    day: { position: 'absolute', bottom: 0, alignItems: 'center' },
    bar: { width: '70%', borderTopStartRadius: 2, borderTopEndRadius: 2, backgroundColor: palette.muted }
});
