import { type ReactElement, useState } from 'react';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import PasswordField from '@components/forms/PasswordField';

import { call, keepUser } from '@util/account/session';
import { screenPaths } from '@util/navigation/screenMap';
import { showToast } from '@util/toast';

import SignInAgain from './SignInAgain';

interface PasswordFormProps {
    onSaved: () => void;
}

export default function PasswordForm({ onSaved }: PasswordFormProps): ReactElement {
    const { t } = useTranslation();
    const { needsCurrentPassword } = useAccount().user;
    const [current, setCurrent] = useState('');
    const [password, setPassword] = useState('');
    const save = useAction(
        async () => {
            const currentPassword = needsCurrentPassword ? current : undefined;
            try {
                await keepUser(await call('setPassword', { body: { password, currentPassword } }));
            } catch (error) {
                // The right that a link gave may have run out, and the form then needs its other field.
                if (failedWith(error, 'invalid') && !needsCurrentPassword) await keepUser(await call('getMe', {}));
                throw error;
            }
            setCurrent('');
            setPassword('');
            showToast(t('common.saved'));
            onSaved();
        },
        { fields: ['currentPassword', 'password'] }
    );
    if (failedWith(save.error, 'sign_in_again')) return <SignInAgain next={screenPaths.Settings} />;

    return (
        <>
            {needsCurrentPassword && (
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
        </>
    );
}
