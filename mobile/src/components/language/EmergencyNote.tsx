import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement } from 'react';

/** For a guest, wherever they choose or have sent an urgent phrase. */
export default function EmergencyNote(): ReactElement {
    const { t } = useTranslation();

    return (
        <View role='alert' style={styles.note}>
            <Icon name='warning' tone='white' />
            <Text variant='name' tone='white'>
                {t('phrases.urgent')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        padding: space.s,
        borderRadius: radii.button,
        backgroundColor: palette.deepAccent
    }
});
