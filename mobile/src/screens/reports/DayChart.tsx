import { StyleSheet, View } from 'react-native';

import { type Report, type ReportFigures, scores } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Text from '@components/Text';

import { palette, space } from '@util/theme';

import type { ReactElement } from 'react';

interface DayChartProps {
    figure: keyof ReportFigures;
    report: Report;
}

const PLOT_HEIGHT = 72;
// A value of zero keeps a sliver, which tells it from a day without ratings.
const SLIVER = 2;

/** One figure: its total, over a bar per day. */
export default function DayChart({ figure, report: { days, total } }: DayChartProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { top, format } = {
        average: { top: scores.length, format: formats.score },
        count: { top: Math.max(1, ...days.map(({ count }) => count)), format: formats.number },
        recommendRate: { top: 1, format: formats.percent },
        complaintShare: { top: 1, format: formats.percent }
    }[figure];
    const title = t(`reports.figures.${figure}`);
    const dayName = (date: string): string => formats.time(date, { month: 'short', day: 'numeric', timeZone: 'UTC' });
    const spoken = days
        .filter(({ count }) => count > 0)
        .map((day) => `${dayName(day.date)}: ${format(day[figure] ?? 0)}`);

    return (
        <View style={styles.chart}>
            <View style={styles.spread}>
                <Text variant='name'>{title}</Text>
                <Text variant='title'>{total[figure] === null ? '–' : format(total[figure])}</Text>
            </View>
            <Text variant='caption' tone='muted' aria-hidden>
                {format(top)}
            </Text>
            <View accessible role='img' aria-label={[title, ...spoken].join('; ')} style={styles.plot}>
                {days.map((day) => (
                    <View key={day.date} style={styles.day}>
                        {day.count > 0 && (
                            <View
                                style={[
                                    styles.bar,
                                    { height: Math.max(SLIVER, ((day[figure] ?? 0) / top) * PLOT_HEIGHT) }
                                ]}
                            />
                        )}
                    </View>
                ))}
            </View>
            <View aria-hidden style={styles.spread}>
                {[days[0], days[Math.floor(days.length / 2)], days.at(-1)].map(
                    (day) =>
                        day && (
                            <Text key={day.date} variant='caption' tone='muted'>
                                {dayName(day.date)}
                            </Text>
                        )
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexGrow: 1, flexBasis: 270 },
    spread: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.s },
    plot: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        height: PLOT_HEIGHT + 2,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderTopColor: palette.wash,
        borderBottomColor: palette.line
    },
    day: { flex: 1, alignItems: 'center' },
    bar: { width: '70%', borderTopStartRadius: 2, borderTopEndRadius: 2, backgroundColor: palette.accent }
});
