import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';

import DiscardSheet from './DiscardSheet';

interface DiscardButtonProps {
    onDiscard: () => unknown;
    /** For a header. */
    isIcon?: boolean;
}

export default function DiscardButton({ onDiscard, isIcon }: DiscardButtonProps): ReactElement {
    const { t } = useTranslation();
    const [isAsking, setAsking] = useState(false);
    const button = { label: t('thanks.discard'), onPress: () => setAsking(true) };

    return (
        <>
            {isIcon ? (
                <IconButton icon='trash-outline' tone='muted' {...button} />
            ) : (
                <Button kind='plain' {...button} />
            )}
            {isAsking && <DiscardSheet onDiscard={onDiscard} onClose={() => setAsking(false)} />}
        </>
    );
}
