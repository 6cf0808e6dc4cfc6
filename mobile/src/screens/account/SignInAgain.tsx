import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import PasswordField from '@components/forms/PasswordField';
import Notice from '@components/status/Notice';

import { call, signInWith } from '@util/account/session';

interface SignInAgainProps {
    /** The path to return to. */
    next: string;
}

/** For what must not be done by whoever finds the device unlocked. */
export default function SignInAgain({ next }: SignInAgainProps): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const email = user.email ?? '';
    const [password, setPassword] = useState('');
    const [isMailed, setMailed] = useState(false);
    const signIn = useAction(() => signInWith('signIn', { body: { email, password } }, { landingPath: next }), {
        fields: ['password']
    });
    const mailLink = useAction(async () => {
        await call('requestLink', { body: { email, language: user.language, next } });
        setMailed(true);
    });

    return (
        <>
            <Notice kind='waiting' icon='lock-closed-outline' text={t('common.errors.sign_in_again')} />
            {user.needsCurrentPassword && (
                <>
                    <PasswordField
                        label={t('account.password')}
                        value={password}
                        onChangeText={setPassword}
                        {...signIn.field('password')}
                        onSubmit={signIn.run}
                    />
                    <ErrorText>{signIn.errorText}</ErrorText>
                    <Button label={t('account.signIn')} onPress={signIn.run} isBusy={signIn.isBusy} />
                </>
            )}
            <ErrorText>{mailLink.errorText}</ErrorText>
            {isMailed && <Notice kind='good' icon='mail-outline' text={t('signInLink.sent', { email })} />}
            <Button kind='outlined' label={t('account.useLink')} onPress={mailLink.run} isBusy={mailLink.isBusy} />
        </>
    );
}
