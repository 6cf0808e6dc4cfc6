import { type ReactElement, useState } from 'react';

import { isUrgentPhrase, needsStep, type PhraseKey, type PhraseTopic, phraseValueKind } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Button from '@components/controls/Button';
import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';

import EmergencyNote from './EmergencyNote';
import TopicList from './TopicList';
import ValuePicker from './ValuePicker';

export interface PickedPhrase {
    phraseKey: PhraseKey;
    phraseValue?: number;
}

interface PhrasePickerProps {
    title: string;
    topics: PhraseTopic[];
    /** A phrase that was tapped outside, and for which `needsStep` holds. */
    startWith?: PhraseKey;
    /** Makes the phrases checkboxes, with these ticked. */
    chosen?: readonly string[];
    /** The caller closes the sheet, or leaves it open for more. */
    onPick: (picked: PickedPhrase) => void;
    onClose: () => void;
}

/** A sheet of topics, then a topic's phrases, then a number or a confirmation where the phrase needs one. */
export default function PhrasePicker({
    title,
    topics,
    startWith,
    chosen,
    onPick,
    onClose
}: PhrasePickerProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const [topic, setTopic] = useState<PhraseTopic>();
    const [pending, setPending] = useState(startWith);

    function goBack(): void {
        if (startWith) onClose();
        else if (pending) setPending(undefined);
        else setTopic(undefined);
    }

    const valueKind = phraseValueKind(pending);
    const topicName = topic && t(`phrases.topics.${topic.name}`);
    const question = valueKind ? phrase(pending) : t('phrases.promise');
    const back = <Button kind='plain' icon='chevron-back' label={t('common.back')} onPress={goBack} />;

    return (
        <Sheet title={pending ? question : (topicName ?? title)} onClose={onClose} footer={(topic ?? pending) && back}>
            {!pending && !topic && <TopicList topics={topics} onPick={setTopic} />}
            {!pending && topic && (
                <>
                    {topic.keys.every(isUrgentPhrase) && <EmergencyNote />}
                    <ChipGroup label={topicName ?? title}>
                        {topic.keys.map((phraseKey) => (
                            <Chip
                                key={phraseKey}
                                role={chosen ? 'checkbox' : 'button'}
                                selected={chosen?.includes(phraseKey)}
                                label={phrase(phraseKey)}
                                onPress={() => (needsStep(phraseKey) ? setPending(phraseKey) : onPick({ phraseKey }))}
                            />
                        ))}
                    </ChipGroup>
                </>
            )}
            {pending && valueKind && (
                <ValuePicker kind={valueKind} onPick={(phraseValue) => onPick({ phraseKey: pending, phraseValue })} />
            )}
            {pending && !valueKind && (
                <>
                    <Text variant='name'>{phrase(pending)}</Text>
                    <Button label={t('common.send')} onPress={() => onPick({ phraseKey: pending })} />
                </>
            )}
        </Sheet>
    );
}
