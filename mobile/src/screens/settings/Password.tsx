import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import PasswordField from '@components/forms/PasswordField';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Text from '@components/text/Text';

import { call, keepUser } from '@util/account/session';
import { placeIdIn } from '@util/account/tableCard';
import { goTo } from '@util/navigation/navigate';
import { showToast } from '@util/toast';

import type { ScreenProps } from '@util/navigation/screenMap';

const HOMES = { consumer: 'Nearby', business: 'MyPlaces', operator: 'PlaceQueue' } as const;

/** With `next`, it is the offer that follows a sign-in link. */
export default function Password({ route }: ScreenProps<'Password'>): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const next = route.params?.next;
    const [current, setCurrent] = useState('');
    const [password, setPassword] = useState('');

    function leave(): void {
        goTo('Settings');
        if (!next || !user.role) return;
        const placeId = placeIdIn(next);
        if (placeId && user.role === 'consumer') goTo('PlaceDetail', { placeId });
        else goTo(HOMES[user.role]);
    }

    const save = useAction(
        async () => {
            const currentPassword = user.needsCurrentPassword ? current : undefined;
            await keepUser(await call('setPassword', { body: { password, currentPassword } }));
            showToast(t('common.saved'));
            leave();
        },
        { fields: user.needsCurrentPassword ? ['currentPassword', 'password'] : ['password'] }
    );

    return (
        <Screen title={t('account.password')} onBack={leave}>
            <ScrollBody>
                <Text tone='muted'>{t(next ? 'password.offer' : 'password.note')}</Text>
                {user.needsCurrentPassword && (
                    <PasswordField
                        label={t('password.current')}
                        value={current}
                        onChangeText={setCurrent}
                        {...save.field('currentPassword')}
                        onSubmit={() => save.focus('password')}
                    />
                )}
                <PasswordField
                    isNew
                    label={t('password.new')}
                    value={password}
                    onChangeText={setPassword}
                    {...save.field('password')}
                    onSubmit={save.run}
                />
                <ErrorText>{save.errorText}</ErrorText>
                <Button label={t('common.save')} onPress={save.run} isBusy={save.isBusy} />
                {next !== undefined && <Button kind='outlined' label={t('account.notNow')} onPress={leave} />}
            </ScrollBody>
        </Screen>
    );
}
