import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { usePhrase } from '@hooks/usePhrase';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import DayCharts from './DayCharts';
import ExportButton from './ExportButton';
import QuestionFigures from './QuestionFigures';
import ShareBar from './ShareBar';
import TextAnswers from './TextAnswers';

import type { Place } from '@quietword/contract';
import type { ReactElement } from 'react';

interface PlaceReportProps {
    /** Left out for all places. */
    place?: Place;
    days: number;
}

export default function PlaceReport({ place, days }: PlaceReportProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phrase = usePhrase();
    const query = { placeId: place?.id, days };
    const { data: report, error, refetch } = useApi('getReport', { query });
    // No event announces midnight.
    useRefreshWhileShown('getReport');
    if (!report) return <Pending error={error} onRetry={refetch} />;

    // A report that an earlier release left in the cache has no problems.
    const { problems = [], questions } = report;
    const exported = {
        query,
        name: place?.name ?? t('reports.allPlaces'),
        refresh: async () => (await refetch()).data?.days.at(-1)?.date ?? ''
    };

    return (
        <>
            {report.total.count === 0 && <Notice icon='stats-chart-outline' text={t('reports.noRatings')} />}
            <DayCharts report={report} />
            {problems.length > 0 && (
                <View style={styles.problems}>
                    <Text role='heading' aria-level={2} variant='heading'>
                        {t('reports.problems')}
                    </Text>
                    {problems.map(({ phraseKey, count }) => (
                        <ShareBar
                            key={phraseKey}
                            hasLongName
                            share={count / (problems[0]?.count ?? 1)}
                            figure={formats.number(count)}
                        >
                            <Text>{phrase(phraseKey, phraseKey)}</Text>
                        </ShareBar>
                    ))}
                </View>
            )}
            <View style={styles.exports}>
                <ExportButton route='exportReport' {...exported} />
                <ExportButton route='exportFeedback' {...exported} />
            </View>
            {questions.length > 0 && (
                <Text role='heading' aria-level={2} variant='heading'>
                    {t('reports.questions')}
                </Text>
            )}
            {questions.map((question) => (
                <QuestionFigures key={question.id} question={question}>
                    {place && question.type === 'text' && (
                        <TextAnswers question={question} placeId={place.id} days={days} />
                    )}
                </QuestionFigures>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    problems: { gap: space.xs },
    exports: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s }
});
