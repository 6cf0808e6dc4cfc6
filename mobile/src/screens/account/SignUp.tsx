import { type ReactElement, useState } from 'react';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import NameField from '@components/forms/NameField';
import PasswordField from '@components/forms/PasswordField';

import { call, startSession } from '@util/account/session';
import { placeIdIn } from '@util/account/tableCard';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { goTo } from '@util/navigation/navigate';

import EmailField from './EmailField';
import OtherWays from './OtherWays';
import RolePicker, { type ChosenRole } from './RolePicker';
import { useTypedEmail } from './useTypedEmail';
import Welcome from './Welcome';

import type { ScreenProps } from '@util/navigation/screenMap';

export default function SignUp({ route }: ScreenProps<'SignUp'>): ReactElement {
    const { t } = useTranslation();
    const next = route.params?.next;
    const language = useReaderLanguage((reader) => reader.language);
    const [role, setRole] = useState<ChosenRole>('consumer');
    const [displayName, setDisplayName] = useState('');
    const [email, setEmail] = useTypedEmail();
    const [password, setPassword] = useState('');
    const signUp = useAction(
        async () =>
            startSession(await call('signUp', { body: { role, displayName, email, password, language } }), next),
        { fields: ['displayName', 'email', 'password'] }
    );
    const isFromCard = Boolean(placeIdIn(next));
    const isTaken = failedWith(signUp.error, 'email_taken');

    return (
        <Welcome intro={isFromCard ? t('account.fromCard') : undefined}>
            {!isFromCard && <RolePicker value={role} onChange={setRole} />}
            <NameField
                value={displayName}
                onChangeText={setDisplayName}
                {...signUp.field('displayName')}
                enterKeyHint='next'
                onSubmitEditing={() => signUp.focus('email')}
            />
            <EmailField
                {...signUp.field('email')}
                value={email}
                onChangeText={setEmail}
                error={isTaken ? t('common.errors.email_taken') : signUp.fieldError('email')}
                onSubmitEditing={() => signUp.focus('password')}
            />
            <PasswordField
                isNew
                label={t('account.password')}
                value={password}
                onChangeText={setPassword}
                {...signUp.field('password')}
                onSubmit={signUp.run}
            />
            {!isTaken && <ErrorText>{signUp.errorText}</ErrorText>}
            <Button label={t('account.signUp')} onPress={signUp.run} isBusy={signUp.isBusy} />
            <Button kind='outlined' label={t('account.haveAccount')} onPress={() => goTo('SignIn', { next })} />
            <OtherWays next={next} />
        </Welcome>
    );
}
