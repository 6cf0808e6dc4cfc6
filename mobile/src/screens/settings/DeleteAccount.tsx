import { type ReactElement, useState } from 'react';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Text from '@components/text/Text';
import SignInAgain from '@screens/account/SignInAgain';

import { call, deleteAccount } from '@util/account/session';
import { screenPaths } from '@util/navigation/screenMap';

import type { RouteReply } from '@quietword/contract';

export default function DeleteAccount(): ReactElement {
    const { t } = useTranslation();
    const title = t(useAccount().user.isGuest ? 'guest.erase' : 'settings.deleteAccount');
    const [losses, setLosses] = useState<RouteReply<'previewDeletion'> | null>(null);
    const ask = useAction(async () => setLosses(await call('previewDeletion', {})));
    const erase = useAction(deleteAccount);
    const needsSignIn = losses?.needsSignIn || failedWith(erase.error, 'sign_in_again');
    const refusal = failedWith(ask.error, 'locked') ? t('deleteAccount.lastOperator') : ask.errorText;

    return (
        <Screen title={title}>
            <ScrollBody>
                <Text>{t('deleteAccount.erases')}</Text>
                <ErrorText>{refusal}</ErrorText>
                {needsSignIn ? (
                    <SignInAgain next={screenPaths.DeleteAccount} />
                ) : (
                    <Button label={title} onPress={ask.run} isBusy={ask.isBusy} />
                )}
            </ScrollBody>
            {losses && !needsSignIn && (
                <ConfirmSheet
                    title={t('deleteAccount.confirm')}
                    confirmLabel={t('common.delete')}
                    action={erase}
                    onClose={() => setLosses(null)}
                >
                    {losses.places > 0 && <Text>{t('deleteAccount.places', { n: losses.places })}</Text>}
                    <Text>{t('deleteAccount.rewards', { n: losses.unredeemedRewards })}</Text>
                </ConfirmSheet>
            )}
        </Screen>
    );
}
