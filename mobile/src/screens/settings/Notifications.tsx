import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import SwitchRow from '@components/controls/SwitchRow';
import ErrorText from '@components/forms/ErrorText';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Notice from '@components/status/Notice';

import { call, keepUser } from '@util/account/session';
import { requestPermission, usePermission } from '@util/alerts/permission';
import { openSystemSettings } from '@util/alerts/systemPermission';

export default function Notifications(): ReactElement {
    const { t } = useTranslation();
    const isOperator = useAccount().user.role === 'operator';

    return (
        <Screen title={t('settings.notifications')}>
            <ScrollBody>
                {!isOperator && <PermissionState />}
                {!isOperator && (
                    <ChannelSwitch field='notifyByPush' label={t('alerts.push')} hint={t('alerts.pushHint')} />
                )}
                <ChannelSwitch
                    field='notifyByMail'
                    label={t('account.email')}
                    hint={t(isOperator ? 'alerts.operatorMailHint' : 'alerts.mailHint')}
                />
            </ScrollBody>
        </Screen>
    );
}

function PermissionState(): ReactElement | null {
    const { t } = useTranslation();
    const permission = usePermission();
    const ask = useAction(requestPermission, { toastsErrors: true });
    if (permission === null) return null;
    if (permission === 'granted')
        return <Notice kind='good' icon='checkmark-circle-outline' text={t('alerts.granted')} />;

    return (
        <Notice icon='notifications-off-outline' text={t(`alerts.${permission}`)}>
            {permission === 'askable' && <Button label={t('alerts.turnOn')} onPress={ask.run} />}
            {permission === 'refused' && openSystemSettings && (
                <Button label={t('alerts.openSettings')} onPress={openSystemSettings} />
            )}
        </Notice>
    );
}

interface ChannelSwitchProps {
    field: 'notifyByPush' | 'notifyByMail';
    label: string;
    hint: string;
}

function ChannelSwitch({ field, label, hint }: ChannelSwitchProps): ReactElement {
    const saved = useAccount().user[field];
    const [wanted, setWanted] = useState(saved);
    const change = useAction(async (value: boolean) => {
        setWanted(value);
        await keepUser(await call('changeMe', { body: { [field]: value } }));
    });

    return (
        <>
            <SwitchRow label={label} hint={hint} value={change.isBusy ? wanted : saved} onChange={change.run} />
            <ErrorText>{change.errorText}</ErrorText>
        </>
    );
}
