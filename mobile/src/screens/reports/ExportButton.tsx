import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';

import { call } from '@util/account/session';
import { csvName } from '@util/export/csvName';
import { shareFile } from '@util/export/shareFile';
import { useReaderLanguage } from '@util/language/readerLanguage';

import type { ReactElement } from 'react';

interface ExportButtonProps {
    route: 'exportReport' | 'exportFeedback';
    query: { placeId?: string; days: number };
    name: string;
    /** Brings the screen up to the days that are exported, and gives the last of them. */
    refresh: () => Promise<string>;
}

export default function ExportButton({ route, query, name, refresh }: ExportButtonProps): ReactElement {
    const { t } = useTranslation();
    const language = useReaderLanguage((reader) => reader.language);
    const ofFeedback = route === 'exportFeedback';
    const exportCsv = useAction(
        async () => {
            // A spreadsheet follows the device's region, whatever the app's language is.
            const asked = { ...query, decimalMark: getLocales()[0]?.decimalSeparator === ',' ? ',' : '.' } as const;
            const [csv, lastDay] = await Promise.all([
                ofFeedback ? call(route, { query: { ...asked, language } }) : call(route, { query: asked }),
                refresh()
            ]);
            await shareFile(csv, (ofFeedback ? 'feedback-' : '') + csvName(name, lastDay, query.days), 'text/csv');
        },
        { toastsErrors: true }
    );

    return (
        <Button
            kind='outlined'
            icon='share-outline'
            label={t(ofFeedback ? 'reports.exportFeedback' : 'reports.export')}
            onPress={exportCsv.run}
            isBusy={exportCsv.isBusy}
        />
    );
}
