import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { usePushRegistration } from '@hooks/usePushRegistration';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { requestPermission, usePermission } from '@util/alerts/permission';
import { usePreferences } from '@util/storage/preferences';
import { palette, space } from '@util/theme';

import type { ReactElement } from 'react';

/** Offers notifications where their use is plain, once per device. */
export default function AlertsOffer(): ReactElement | null {
    const { t } = useTranslation();
    const { user } = useAccount();
    const permission = usePermission();
    const isDeclined = usePreferences(({ declinedAlerts }) => declinedAlerts);
    const decline = (): void => void usePreferences.setState({ declinedAlerts: true });
    // Android lets an app ask again after one refusal, which would bring the offer back.
    const ask = useAction(() => requestPermission().then(decline), { toastsErrors: true });

    usePushRegistration();

    // A guest would not install a site for one conversation, and is offered mail instead.
    const needsInstall = permission === 'needsInstall' && user.role === 'business';
    if (!(permission === 'askable' || needsInstall) || isDeclined || !user.notifyByPush || user.role === 'operator')
        return null;

    return (
        <View style={styles.offer}>
            <Icon name='notifications-outline' />
            <Text variant='label' style={styles.reason}>
                {t(
                    needsInstall
                        ? 'alerts.needsInstall'
                        : user.role === 'business'
                          ? 'alerts.offerBusiness'
                          : 'alerts.offerConsumer'
                )}
            </Text>
            {!needsInstall && (
                <Button kind='plain' label={t('alerts.turnOn')} onPress={ask.run} style={styles.button} />
            )}
            <IconButton icon='close' tone='muted' label={t('account.notNow')} onPress={decline} />
        </View>
    );
}

const styles = StyleSheet.create({
    offer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingStart: space.m,
        backgroundColor: palette.wash
    },
    reason: { flex: 1, paddingStart: space.xs, paddingVertical: space.xs },
    button: { maxWidth: '40%' }
});
