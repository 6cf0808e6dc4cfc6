import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import PasswordField from '@components/forms/PasswordField';
import Notice from '@components/status/Notice';

import { signInWith, useSession } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';

import EmailField from './EmailField';
import OtherWays from './OtherWays';
import Refusal from './Refusal';
import Suspended from './Suspended';
import { useTypedEmail } from './useTypedEmail';
import Welcome from './Welcome';

import type { ScreenProps } from '@util/navigation/screenMap';

export default function SignIn({ route }: ScreenProps<'SignIn'>): ReactElement {
    const { t } = useTranslation();
    const next = route.params?.next;
    const endedBy = useSession((session) => session.endedBy);
    const suspensionReason = useSession((session) => session.suspensionReason);
    const [email, setEmail] = useTypedEmail();
    const [password, setPassword] = useState('');
    const signIn = useAction(() => signInWith('signIn', { body: { email, password } }, { landingPath: next }), {
        fields: ['email', 'password']
    });

    return (
        <Welcome>
            {endedBy === 'expired' && <Notice kind='waiting' icon='time-outline' text={t('account.expired')} />}
            {endedBy === 'deleted' && <Notice icon='trash-outline' text={t('account.deleted')} />}
            {endedBy === 'suspended' && !signIn.error && <Suspended reason={suspensionReason} />}
            <EmailField
                value={email}
                onChangeText={setEmail}
                {...signIn.field('email')}
                onSubmitEditing={() => signIn.focus('password')}
            />
            <PasswordField
                label={t('account.password')}
                value={password}
                onChangeText={setPassword}
                {...signIn.field('password')}
                onSubmit={signIn.run}
            />
            <Refusal error={signIn.error} text={signIn.errorText} />
            <Button label={t('account.signIn')} onPress={signIn.run} isBusy={signIn.isBusy} />
            <Button kind='outlined' label={t('account.signUp')} onPress={() => goTo('SignUp', { next })} />
            <OtherWays next={next} />
        </Welcome>
    );
}
