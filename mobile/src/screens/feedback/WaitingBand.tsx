import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { MOST_FRAME_SCALE, palette, sizes, space } from '@util/theme';

import type { ReactElement } from 'react';

interface WaitingBandProps {
    placeId: string | undefined;
    onPress: () => void;
}

/** It keeps its place when nobody waits, so that an arrival moves nothing under the finger. */
export default function WaitingBand({ placeId, onPress }: WaitingBandProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const now = useNow();
    const { data } = useApi('getWaiting', { query: { placeId } }, { keepPrevious: true });

    if (!data?.since)
        return (
            <View style={styles.band}>
                {data && <Icon name='checkmark-circle-outline' tone='muted' />}
                {data && (
                    <Text tone='muted' maxFontSizeMultiplier={MOST_FRAME_SCALE}>
                        {t('inbox.nobodyWaits')}
                    </Text>
                )}
            </View>
        );

    const isUrgent = data.urgentCount > 0;
    const tone = isUrgent ? 'white' : 'waiting';
    const duration = formats.duration(now - Date.parse(data.since));
    const waiting = t('inbox.waitingBand', { n: data.count, duration });

    return (
        <Touchable onPress={onPress} style={[styles.band, isUrgent ? styles.urgent : styles.waiting]}>
            <Icon name={isUrgent ? 'warning' : 'time-outline'} tone={tone} />
            <View style={styles.words}>
                {isUrgent && (
                    <Text variant='name' tone={tone} maxFontSizeMultiplier={MOST_FRAME_SCALE}>
                        {t('thread.urgent')}
                    </Text>
                )}
                <Text variant={isUrgent ? 'label' : 'name'} tone={tone} maxFontSizeMultiplier={MOST_FRAME_SCALE}>
                    {waiting}
                </Text>
            </View>
            <Icon name='chevron-forward' tone={tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    band: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: sizes.target + space.s + space.xs,
        paddingHorizontal: space.m,
        paddingVertical: space.xs,
        backgroundColor: palette.wash
    },
    waiting: { backgroundColor: palette.waitingWash },
    urgent: { backgroundColor: palette.deepAccent },
    words: { flex: 1 }
});
