import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { space } from '@util/theme';

import DayChart from './DayChart';

import type { Report } from '@quietword/contract';

interface DayChartsProps {
    report: Report;
}

const FIGURES = ['average', 'count', 'recommendRate', 'complaintShare'] as const;

/** The four figures, which share one chosen day: today, at first. */
export default function DayCharts({ report }: DayChartsProps): ReactElement {
    const [date, setDate] = useState<string>();
    const found = report.days.findIndex((day) => day.date === date);

    return (
        <View style={styles.charts}>
            {FIGURES.map((figure) => (
                <DayChart
                    key={figure}
                    figure={figure}
                    report={report}
                    chosen={found < 0 ? report.days.length - 1 : found}
                    onChoose={(day) => setDate(report.days[day]?.date)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    charts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.l, columnGap: space.xl }
});
