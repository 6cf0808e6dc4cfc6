import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Text from '@components/text/Text';

import Sheet from './Sheet';

import type { Action } from '@hooks/useAction';
import type { ReactElement, ReactNode } from 'react';

interface ConfirmSheetProps {
    title: string;
    text?: string;
    confirmLabel: string;
    /** It closes the sheet itself when it succeeds. Without one, there is nothing to confirm yet. */
    action?: Action<void>;
    onClose: () => void;
    /** Fields to fill in before confirming. */
    children?: ReactNode;
}

export default function ConfirmSheet({
    title,
    text,
    confirmLabel,
    action,
    onClose,
    children
}: ConfirmSheetProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Sheet title={title} onClose={onClose}>
            {text !== undefined && <Text>{text}</Text>}
            {children}
            <ErrorText>{action?.errorText}</ErrorText>
            {action && <Button label={confirmLabel} onPress={action.run} isBusy={action.isBusy} />}
            <Button kind='plain' label={t('common.cancel')} onPress={onClose} />
        </Sheet>
    );
}
