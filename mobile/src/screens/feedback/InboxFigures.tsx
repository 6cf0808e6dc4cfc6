import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';

import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement } from 'react';

interface InboxFiguresProps {
    placeId: string | undefined;
}

const NO_FIGURE = '–';

export default function InboxFigures({ placeId }: InboxFiguresProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { data } = useApi('getInboxSummary', { query: { placeId } }, { keepPrevious: true });
    const { medianFirstReplyMs = null, resolvedShare = null } = data ?? {};
    const figures = [
        [t('inbox.firstReply'), medianFirstReplyMs === null ? NO_FIGURE : formats.duration(medianFirstReplyMs)],
        [t('inbox.resolvedShare'), resolvedShare === null ? NO_FIGURE : formats.percent(resolvedShare)]
    ];

    return (
        <View style={styles.figures}>
            {figures.map(([label, value]) => (
                <View key={label} accessible style={styles.figure}>
                    <Text variant='heading'>{value}</Text>
                    <Text variant='caption' tone='muted'>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.m },
    figure: { flex: 1, padding: space.s, borderRadius: radii.button, backgroundColor: palette.wash }
});
