import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Notice from '@components/status/Notice';

import { call } from '@util/account/session';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { goBack } from '@util/navigation/navigate';

import EmailField from './EmailField';
import { useTypedEmail } from './useTypedEmail';
import Welcome from './Welcome';

import type { ScreenProps } from '@util/navigation/screenMap';

export default function RequestLink({ route }: ScreenProps<'RequestLink'>): ReactElement {
    const { t } = useTranslation();
    const language = useReaderLanguage((reader) => reader.language);
    const [email, setEmail] = useTypedEmail();
    const [sentTo, setSentTo] = useState<string | null>(null);
    const request = useAction(
        async () => {
            setSentTo(null);
            await call('requestLink', { body: { email, language, next: route.params?.next } });
            setSentTo(email.trim());
        },
        { fields: ['email'] }
    );

    return (
        <Welcome title={t('signInLink.title')} intro={t('signInLink.intro')}>
            <EmailField
                value={email}
                onChangeText={setEmail}
                {...request.field('email')}
                enterKeyHint='send'
                onSubmitEditing={() => request.run()}
            />
            <ErrorText>{request.errorText}</ErrorText>
            {sentTo !== null && (
                <Notice kind='good' icon='mail-outline' text={t('signInLink.sent', { email: sentTo })} />
            )}
            <Button
                label={t(sentTo === null ? 'signInLink.send' : 'signInLink.askAgain')}
                kind={sentTo === null ? 'filled' : 'outlined'}
                onPress={request.run}
                isBusy={request.isBusy}
            />
            <Button kind='plain' label={t('common.back')} onPress={goBack} />
        </Welcome>
    );
}
