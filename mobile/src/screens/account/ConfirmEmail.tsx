import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { failedWith } from '@quietword/client/api/ApiError';
import { type Claim, codeDigits, limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useDraft } from '@hooks/useDraft';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import TextField from '@components/forms/TextField';
import Text from '@components/text/Text';

import { call, confirmEmail, useSession } from '@util/account/session';
import { space } from '@util/theme';
import { showToast } from '@util/toast';

import ClaimAddress from './ClaimAddress';
import EmailField from './EmailField';

interface ConfirmEmailProps {
    /** Why to give an address. */
    intro?: string;
    onConfirmed?: () => void;
    /** Shown when a business or an operator has to sign in again first. */
    signInAgain?: ReactElement;
}

/** The draft that holds the address to which a code is on its way. */
export const SENT_TO = 'codeSentTo';

/** An address, then the code that was mailed to it. A guest thereby gets an account. */
export default function ConfirmEmail({ intro, onConfirmed, signInAgain }: ConfirmEmailProps): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    // A draft, since a phone may drop the page while its user fetches the code.
    const [sentTo, setSentTo] = useDraft<string>(SENT_TO);
    const [email, setEmail] = useState(sentTo ?? (user.emailVerified ? '' : (user.email ?? '')));
    const [code, setCode] = useState('');

    async function confirmWith(typed: string, claim?: Claim): Promise<void> {
        await confirmEmail(typed, claim);
        // A guest's drafts have just moved to their account.
        await useSession.getState().account?.drafts.save(SENT_TO, undefined);
        showToast(t('email.confirmed'));
        onConfirmed?.();
    }

    const confirm = useAction(confirmWith, { fields: ['code'] });
    const send = useAction(
        async () => {
            await call('requestEmailCode', { body: { email } });
            if (sentTo !== undefined) showToast(t('email.sent', { email: sentTo }));
            setSentTo(email.trim());
            setCode('');
            confirm.reset();
        },
        { fields: sentTo === undefined ? ['email'] : [] }
    );

    function type(typed: string): void {
        setCode(typed);
        if (codeDigits(typed).length === limits.mailedCodeLength) confirm.run(typed);
    }

    if (signInAgain && failedWith(send.error, 'sign_in_again')) return signInAgain;

    if (sentTo === undefined) {
        return (
            <View style={styles.form}>
                {intro !== undefined && <Text>{intro}</Text>}
                <EmailField
                    value={email}
                    onChangeText={setEmail}
                    {...send.field('email')}
                    autoComplete='email'
                    enterKeyHint='send'
                    onSubmitEditing={() => send.run()}
                />
                <ErrorText>{send.errorText}</ErrorText>
                <Button label={t('email.send')} onPress={send.run} isBusy={send.isBusy} />
            </View>
        );
    }

    const isWrong = failedWith(confirm.error, 'wrong_code');
    return (
        <View style={styles.form}>
            {failedWith(confirm.error, 'unconfirmed') ? (
                <ClaimAddress refusal={confirm.error} onClaim={(claim) => confirmWith(code, claim)} />
            ) : (
                <>
                    <Text>{t('email.sent', { email: sentTo })}</Text>
                    <TextField
                        {...confirm.field('code')}
                        label={t('email.code')}
                        value={code}
                        onChangeText={type}
                        error={isWrong ? t('common.errors.wrong_code') : confirm.fieldError('code')}
                        inputMode='numeric'
                        autoComplete='one-time-code'
                        onSubmitEditing={() => confirm.run(code)}
                    />
                    <ErrorText>{confirm.errorText ?? send.errorText}</ErrorText>
                    <Button label={t('email.confirm')} onPress={() => confirm.run(code)} isBusy={confirm.isBusy} />
                </>
            )}
            <View style={styles.others}>
                <Button kind='plain' label={t('email.sendAgain')} onPress={send.run} isBusy={send.isBusy} />
                <Button kind='plain' label={t('email.other')} onPress={() => setSentTo(undefined)} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: space.s },
    others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }
});
