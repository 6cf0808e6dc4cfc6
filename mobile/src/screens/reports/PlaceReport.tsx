import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useRead } from '@hooks/useRead';

import Button from '@components/Button';
import Notice from '@components/Notice';
import Pending from '@components/Pending';
import ScrollBody from '@components/ScrollBody';
import Text from '@components/Text';

import { call } from '@util/account/session';
import { shareCsv } from '@util/export/shareCsv';
import { space } from '@util/theme';

import DayChart from './DayChart';
import QuestionFigures from './QuestionFigures';

import type { ReactElement } from 'react';

interface PlaceReportProps {
    placeId: string;
    days: number;
}

const FIGURES = ['average', 'count', 'recommendRate', 'complaintShare'] as const;

export default function PlaceReport(query: PlaceReportProps): ReactElement {
    const { t } = useTranslation();
    const { data: report, error, refetch } = useRead('getReport', { query });
    const exportCsv = useAction(
        async () =>
            shareCsv(
                await call('exportReport', { query }),
                `quietword-${report?.days.at(-1)?.date}-${query.days}-days.csv`
            ),
        { toastsErrors: true }
    );
    if (!report) return <Pending error={error} onRetry={refetch} />;

    return (
        <ScrollBody>
            {report.total.count === 0 && <Notice icon='stats-chart-outline' text={t('reports.noRatings')} />}
            <View style={styles.charts}>
                {FIGURES.map((figure) => (
                    <DayChart key={figure} figure={figure} report={report} />
                ))}
            </View>
            <Button
                kind='outlined'
                icon='share-outline'
                label={t('reports.export')}
                onPress={exportCsv.run}
                isBusy={exportCsv.isBusy}
            />
            {report.questions.length > 0 && (
                <Text role='heading' aria-level={2} variant='heading'>
                    {t('reports.questions')}
                </Text>
            )}
            {report.questions.map((question) => (
                <QuestionFigures key={question.id} question={question} />
            ))}
        </ScrollBody>
    );
}

const styles = StyleSheet.create({
    charts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.l }
});
