import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import Button from '@components/controls/Button';
import Sheet from '@components/sheets/Sheet';
import Notice from '@components/status/Notice';

import ConfirmEmail from '../account/ConfirmEmail';

/** For a guest with no address, whose browser may get no pushes, or lose the conversation when it closes. */
export default function MailOffer(): ReactElement | null {
    const { t } = useTranslation();
    const { user } = useAccount();
    const [isOpen, setOpen] = useState(false);
    if (!user.isGuest) return null;

    return (
        <Notice icon='mail-outline' text={t('card.mailOffer')}>
            <Button kind='outlined' label={t('email.missing')} onPress={() => setOpen(true)} />
            {isOpen && (
                <Sheet title={t('email.missing')} onClose={() => setOpen(false)}>
                    <ConfirmEmail intro={t('email.why')} onConfirmed={() => setOpen(false)} />
                </Sheet>
            )}
        </Notice>
    );
}
