import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useDuty } from '@hooks/useDuty';

import Button from '@components/controls/Button';
import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { palette, space } from '@util/theme';

import type { ReactElement } from 'react';

/** So that nobody waits for an alert that goes to others. */
export default function OffDutyNotice(): ReactElement | null {
    const { t } = useTranslation();
    const { isOnDuty, setDuty } = useDuty();
    if (isOnDuty) return null;

    return (
        <View role='status' style={styles.notice}>
            <Icon name='moon-outline' />
            <Text variant='label' style={styles.words}>
                {t('duty.youAreOff')}
            </Text>
            <Button kind='plain' label={t('duty.goOn')} onPress={() => setDuty.run(true)} style={styles.button} />
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingStart: space.m,
        paddingEnd: space.xs,
        backgroundColor: palette.wash
    },
    words: { flex: 1 },
    button: { maxWidth: '50%' }
});
