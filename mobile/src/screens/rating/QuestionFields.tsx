import { StyleSheet, View } from 'react-native';

import { type Answer, type Answers, textLimits, type Wording } from '@quietword/contract';

import { usePhrase } from '@hooks/usePhrase';

import StarPicker from '@components/controls/StarPicker';
import TranslatableText from '@components/text/TranslatableText';

import { space } from '@util/theme';

import LimitedText from './LimitedText';
import YesNo from './YesNo';

import type { ReactElement } from 'react';

interface QuestionFieldsProps {
    questions: Wording[];
    answers: Answers;
    onChange: (answers: Answers) => void;
}

export default function QuestionFields({ questions, answers, onChange }: QuestionFieldsProps): ReactElement {
    const phrase = usePhrase();

    function field({ id, type, text, phraseKey }: Wording): ReactElement {
        const label = phrase(phraseKey, text);
        const { [id]: given, ...others } = answers;
        // Choosing the same answer again takes it back, since every question is optional.
        const answer = (next: Answer): void =>
            onChange(next === given && type !== 'text' ? others : { ...answers, [id]: next });

        if (type === 'stars') return <StarPicker label={label} value={Number(given ?? 0)} onChange={answer} />;
        if (type === 'yesno') {
            return <YesNo label={label} value={typeof given === 'boolean' ? given : null} onChange={answer} />;
        }
        return (
            <LimitedText
                label={label}
                hidesLabel
                value={String(given ?? '')}
                onChangeText={answer}
                limit={textLimits.answer}
            />
        );
    }

    return (
        <>
            {questions.map((question) => (
                <View key={question.id} style={styles.question}>
                    <TranslatableText
                        variant='name'
                        text={question.text}
                        language={question.language}
                        phraseKey={question.phraseKey}
                    />
                    {field(question)}
                </View>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    question: { gap: space.xs }
});
