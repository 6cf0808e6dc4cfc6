import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';

import Text from '@components/text/Text';

import { space } from '@util/theme';

import type { ReactElement } from 'react';

interface InboxFiguresProps {
    placeId: string | undefined;
}

const NO_FIGURE = '–';

/** How problems have fared. Praise would only dilute it. */
export default function InboxFigures({ placeId }: InboxFiguresProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { data } = useApi('getInboxSummary', { query: { placeId } }, { keepPrevious: true });
    const { medianFirstReplyMs = null, settledShare = null } = data ?? {};
    const figures = [
        [t('inbox.replyTime'), medianFirstReplyMs === null ? NO_FIGURE : formats.duration(medianFirstReplyMs)],
        [t('inbox.settledShare'), settledShare === null ? NO_FIGURE : formats.percent(settledShare)]
    ];

    return (
        <View style={styles.figures}>
            {figures.map(([label, value]) => (
                <View key={label} accessible style={styles.figure}>
                    <Text variant='name'>{value}</Text>
                    <Text variant='caption' tone='muted'>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.m, paddingTop: space.xs },
    figure: { flex: 1 }
});
