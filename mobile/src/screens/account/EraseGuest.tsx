import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ConfirmSheet from '@components/sheets/ConfirmSheet';

import { deleteAccount } from '@util/account/session';
import { showToast } from '@util/toast';

interface EraseGuestProps {
    onErased?: () => void;
}

/** A guest has no account to delete, but can erase all that they sent. */
export default function EraseGuest({ onErased }: EraseGuestProps): ReactElement {
    const { t } = useTranslation();
    const [isAsking, setAsking] = useState(false);
    const erase = useAction(async () => {
        await deleteAccount();
        setAsking(false);
        showToast(t('guest.erased'));
        onErased?.();
    });

    return (
        <>
            <Button kind='plain' icon='trash-outline' label={t('guest.erase')} onPress={() => setAsking(true)} />
            {isAsking && (
                <ConfirmSheet
                    title={t('guest.erase')}
                    text={t('deleteAccount.erases')}
                    confirmLabel={t('common.delete')}
                    action={erase}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
