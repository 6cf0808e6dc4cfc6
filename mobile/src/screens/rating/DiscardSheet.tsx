import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import ConfirmSheet from '@components/sheets/ConfirmSheet';

import { leaveStack } from '@util/navigation/navigate';

import type { ReactElement } from 'react';

interface DiscardSheetProps {
    onDiscard: () => unknown;
    onClose: () => void;
}

/** Asks before a rating's words are lost, then returns to Nearby. */
export default function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactElement {
    const { t } = useTranslation();
    const discard = useAction(async () => {
        onClose();
        leaveStack();
        await onDiscard();
    });

    return (
        <ConfirmSheet
            title={t('rate.discardTitle')}
            text={t('rate.discardText')}
            confirmLabel={t('thanks.discard')}
            action={discard}
            onClose={onClose}
        />
    );
}
