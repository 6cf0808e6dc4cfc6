import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Text from '@components/text/Text';

import { call, endSession } from '@util/account/session';

import type { RouteReply } from '@quietword/contract';

export default function DeleteAccount(): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const [losses, setLosses] = useState<RouteReply<'previewDeletion'> | null>(null);
    const ask = useAction(async () => setLosses(await call('previewDeletion', {})));
    const erase = useAction(async () => {
        await call('deleteMe', {});
        await endSession('deleted', user);
    });

    return (
        <Screen title={t('settings.deleteAccount')}>
            <ScrollBody>
                <Text>{t('deleteAccount.erases')}</Text>
                <ErrorText>{ask.errorText}</ErrorText>
                <Button label={t('settings.deleteAccount')} onPress={ask.run} isBusy={ask.isBusy} />
            </ScrollBody>
            {losses && (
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
