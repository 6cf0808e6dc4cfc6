import { useTranslation } from 'react-i18next';

import Sheet from '@components/sheets/Sheet';

import ConfirmEmail from '../account/ConfirmEmail';

import type { ReactElement } from 'react';

interface ConfirmEmailSheetProps {
    onClose: () => void;
}

export default function ConfirmEmailSheet({ onClose }: ConfirmEmailSheetProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Sheet title={t('reward.claim')} onClose={onClose}>
            <ConfirmEmail onConfirmed={onClose} />
        </Sheet>
    );
}
