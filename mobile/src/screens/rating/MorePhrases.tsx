import { openingTopics, type Setting } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import PhrasePicker from '@components/language/PhrasePicker';

import type { ReactElement } from 'react';

interface MorePhrasesProps {
    setting: Setting;
    chosen: string[];
    onPick: (phraseKey: string) => void;
    onClose: () => void;
}

export default function MorePhrases({ setting, chosen, onPick, onClose }: MorePhrasesProps): ReactElement {
    const { t } = useTranslation();

    return (
        <PhrasePicker
            title={t('common.flag.reason')}
            topics={openingTopics(setting)}
            chosen={chosen}
            onPick={({ phraseKey }) => {
                onPick(phraseKey);
                onClose();
            }}
            onClose={onClose}
        />
    );
}
