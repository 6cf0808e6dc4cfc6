import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useApi } from '@hooks/useApi';

import Button from '@components/controls/Button';
import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { csvName } from '@util/export/csvName';
import { shareCsv } from '@util/export/shareCsv';

import DayCharts from './DayCharts';
import QuestionFigures from './QuestionFigures';

import type { Place } from '@quietword/contract';
import type { ReactElement } from 'react';

interface PlaceReportProps {
    place: Place;
    days: number;
}

export default function PlaceReport({ place, days }: PlaceReportProps): ReactElement {
    const { t } = useTranslation();
    const query = { placeId: place.id, days };
    const { data: report, error, refetch } = useApi('getReport', { query });
    const exportCsv = useAction(
        async () => {
            // A spreadsheet follows the device's region, whatever the app's language is.
            const decimalMark = getLocales()[0]?.decimalSeparator === ',' ? ',' : '.';
            const csv = await call('exportReport', { query: { ...query, decimalMark } });
            await shareCsv(csv, csvName(place.name, report?.days.at(-1)?.date ?? '', days));
        },
        { toastsErrors: true }
    );
    if (!report) return <Pending error={error} onRetry={refetch} />;

    return (
        <>
            {report.total.count === 0 && <Notice icon='stats-chart-outline' text={t('reports.noRatings')} />}
            <DayCharts report={report} />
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
        </>
    );
}
