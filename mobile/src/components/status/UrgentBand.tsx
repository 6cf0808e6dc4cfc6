import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTranslation } from 'react-i18next';

import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { MOST_FRAME_SCALE, palette, space } from '@util/theme';

import type { ReactElement } from 'react';

interface UrgentBandProps {
    /** What is wrong, if that is known. */
    problem: string;
    style?: StyleProp<ViewStyle>;
}

export default function UrgentBand({ problem, style }: UrgentBandProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View style={[styles.band, style]}>
            <Icon name='warning' tone='white' />
            <Text variant='name' tone='white' maxFontSizeMultiplier={MOST_FRAME_SCALE}>
                {[t('thread.urgent'), problem].filter(Boolean).join(' · ')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    band: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingHorizontal: space.m,
        paddingVertical: space.xs,
        backgroundColor: palette.deepAccent
    }
});
