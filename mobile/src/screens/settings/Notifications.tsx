import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import SwitchRow from '@components/controls/SwitchRow';
import ErrorText from '@components/forms/ErrorText';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import DeviceState from '@screens/alerts/DeviceState';
import OffDutyNotice from '@screens/team/OffDutyNotice';

import { call, keepUser } from '@util/account/session';
import { useKeepsAwake } from '@util/alerts/keepAwake';

export default function Notifications(): ReactElement {
    const { t } = useTranslation();
    const { role, email } = useAccount().user;
    const isOperator = role === 'operator';
    const keepsAwake = useKeepsAwake(({ isOn }) => isOn);

    return (
        <Screen title={t('settings.notifications')}>
            <OffDutyNotice />
            <ScrollBody>
                {!isOperator && <DeviceState />}
                {!isOperator && (
                    <ChannelSwitch field='notifyByPush' label={t('alerts.push')} hint={t('alerts.pushHint')} />
                )}
                {email !== null && (
                    <ChannelSwitch
                        field='notifyByMail'
                        label={t('account.email')}
                        hint={t(isOperator ? 'alerts.operatorMailHint' : 'alerts.mailHint')}
                    />
                )}
                {role === 'business' && (
                    <SwitchRow
                        label={t('duty.keepAwake')}
                        hint={t('duty.keepAwakeHint')}
                        value={keepsAwake}
                        onChange={(isOn) => useKeepsAwake.setState({ isOn })}
                    />
                )}
            </ScrollBody>
        </Screen>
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
