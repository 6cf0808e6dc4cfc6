import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useDeviceStatus } from '@hooks/useDeviceStatus';

import Button from '@components/controls/Button';
import Notice from '@components/status/Notice';
import Spinner from '@components/status/Spinner';

import { call } from '@util/account/session';
import { requestPermission, usePermission } from '@util/alerts/permission';
import { registerDevice } from '@util/alerts/pushToken';
import { openSystemSettings } from '@util/alerts/systemPermission';
import { showToast } from '@util/toast';

import type { ReactElement } from 'react';

/** Whether this device will be notified, and if not, what would help. */
export default function DeviceState(): ReactElement | null {
    const { t } = useTranslation();
    const { notifyByPush } = useAccount().user;
    const permission = usePermission();
    const status = useDeviceStatus();
    const ask = useAction(requestPermission, { toastsErrors: true });
    const test = useAction(
        async () => {
            if (status === 'none') await registerDevice().catch(console.warn);
            const after = await call('testDevice', {});
            showToast(t(after.status === 'working' ? 'alerts.testSent' : 'alerts.failing'));
        },
        { refreshes: ['getDevice'], toastsErrors: true }
    );

    if (permission === null) return null;
    if (!notifyByPush) return <Notice icon='notifications-off-outline' text={t('alerts.switchedOff')} />;
    if (permission !== 'granted') {
        return (
            <Notice icon='notifications-off-outline' text={t(`alerts.${permission}`)}>
                {permission === 'askable' && <Button label={t('alerts.turnOn')} onPress={ask.run} />}
                {permission === 'refused' && openSystemSettings && (
                    <Button label={t('alerts.openSettings')} onPress={openSystemSettings} />
                )}
            </Notice>
        );
    }
    if (!status) return <Spinner />;

    const works = status === 'working';
    return (
        <Notice
            kind={works ? 'good' : 'waiting'}
            icon={works ? 'checkmark-circle-outline' : 'notifications-off-outline'}
            text={t(`alerts.${status === 'none' ? 'failing' : status}`)}
        >
            {status !== 'unsupported' && (
                <Button kind='outlined' label={t('alerts.test')} onPress={test.run} isBusy={test.isBusy} />
            )}
        </Notice>
    );
}
