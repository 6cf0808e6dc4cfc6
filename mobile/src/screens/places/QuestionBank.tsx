import { questionBank } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Row from '@components/lists/Row';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';

import type { EditedQuestion } from './QuestionEditor';
import type { ReactElement } from 'react';

interface QuestionBankProps {
    asked: EditedQuestion[];
    onChoose: (question: Omit<EditedQuestion, 'key'>) => void;
    onClose: () => void;
}

const BANK = Object.entries(questionBank);

/** The phrasebook's questions that the place doesn't ask yet. */
export default function QuestionBank({ asked, onChoose, onClose }: QuestionBankProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();

    return (
        <Sheet title={t('questionnaire.addReady')} onClose={onClose}>
            <Text tone='muted'>{t('questionnaire.readyHint')}</Text>
            {BANK.filter(([key]) => !asked.some(({ phraseKey }) => phraseKey === key)).map(([phraseKey, type]) => (
                <Row
                    key={phraseKey}
                    title={phrase(phraseKey)}
                    onPress={() => onChoose({ text: phrase(phraseKey), type, phraseKey })}
                >
                    <Text variant='caption' tone='muted'>
                        {t(`questionnaire.types.${type}`)}
                    </Text>
                </Row>
            ))}
        </Sheet>
    );
}
