import { type ReactElement, useState } from 'react';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import NameField from '@components/forms/NameField';
import PasswordField from '@components/forms/PasswordField';

import { roleHeadingFor } from '@util/account/arrival';
import { signInWith, useSession } from '@util/account/session';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { goTo } from '@util/navigation/navigate';
import { showToast } from '@util/toast';

import { SENT_TO } from './ConfirmEmail';
import EmailField from './EmailField';
import OtherWays from './OtherWays';
import RolePicker, { type ChosenRole } from './RolePicker';
import TermsLine from './TermsLine';
import { useTypedEmail } from './useTypedEmail';
import Welcome from './Welcome';

import type { ScreenProps } from '@util/navigation/screenMap';

export default function SignUp({ route }: ScreenProps<'SignUp'>): ReactElement {
    const { t } = useTranslation();
    const next = route.params?.next;
    const language = useReaderLanguage((reader) => reader.language);
    const knownRole = roleHeadingFor(next);
    const [chosenRole, setRole] = useState<ChosenRole>('consumer');
    const role = knownRole ?? chosenRole;
    const [displayName, setDisplayName] = useState('');
    const [email, setEmail] = useTypedEmail();
    const [password, setPassword] = useState('');
    const signUp = useAction(
        async () => {
            await signInWith(
                'signUp',
                { body: { role, displayName, email, password, language } },
                { landingPath: next }
            );
            await useSession.getState().account?.drafts.save(SENT_TO, email.trim());
            showToast(t('email.codeWaits'));
        },
        { fields: ['displayName', 'email', 'password'] }
    );
    const isTaken = failedWith(signUp.error, 'email_taken');

    return (
        <Welcome intro={knownRole && t(knownRole === 'business' ? 'account.invited' : 'account.fromCard')}>
            {!knownRole && <RolePicker value={role} onChange={setRole} />}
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
            <TermsLine />
            <Button kind='outlined' label={t('account.haveAccount')} onPress={() => goTo('SignIn', { next })} />
            <OtherWays next={next} />
        </Welcome>
    );
}
