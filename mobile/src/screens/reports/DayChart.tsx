import { type ReactElement, useMemo } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Report, type ReportFigures, scores } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Line from '@components/layout/Line';
import Text from '@components/text/Text';

import DayBars from './DayBars';
import DaySlider from './DaySlider';

interface DayChartProps {
    figure: keyof ReportFigures;
    report: Report;
    /** An index into the report's days. */
    chosen: number;
    onChoose: (day: number) => void;
}

/** One figure: its total, over a bar per day and the chosen day's value. */
export default function DayChart({ figure, report: { days, total }, chosen, onChoose }: DayChartProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const values = useMemo(() => days.map((day) => (day.count > 0 ? day[figure] : null)), [days, figure]);
    const { top, format } = {
        average: { top: scores.length, format: formats.score },
        count: { top: Math.max(...days.map(({ count }) => count)), format: formats.number },
        recommendRate: { top: 1, format: formats.percent },
        complaintShare: { top: 1, format: formats.percent }
    }[figure];
    const title = t(`reports.figures.${figure}`);
    const dayName = (day: number, weekday?: 'short'): string =>
        formats.time(days[day]?.date ?? 0, { weekday, month: 'short', day: 'numeric', timeZone: 'UTC' });
    const value = values[chosen] ?? null;
    const reading = `${dayName(chosen, 'short')}: ${value === null ? t('reports.noneThatDay') : format(value)}`;

    return (
        <View style={styles.chart}>
            <Line style={styles.spread}>
                <Text role='heading' aria-level={2} variant='name'>
                    {title}
                </Text>
                <Text variant='title'>{total[figure] === null ? '–' : format(total[figure])}</Text>
            </Line>
            <Text variant='caption' tone='muted' aria-hidden>
                {reading}
            </Text>
            <DaySlider label={title} days={days.length} chosen={chosen} reading={reading} onChoose={onChoose}>
                <DayBars values={values} top={top} format={format} />
            </DaySlider>
            <Line aria-hidden style={styles.spread}>
                {[0, Math.floor(days.length / 2), days.length - 1].map((day) => (
                    <Text key={day} variant='caption' tone='muted'>
                        {dayName(day)}
                    </Text>
                ))}
            </Line>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexGrow: 1, flexBasis: '40%', minWidth: 270 },
    spread: { alignItems: 'baseline', justifyContent: 'space-between' }
});
