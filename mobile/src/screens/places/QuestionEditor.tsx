import { type ReactElement, useEffect, useRef } from 'react';

import { StyleSheet, View } from 'react-native';

import { questionTypes, type Wording } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Choice from '@components/controls/Choice';
import IconButton from '@components/controls/IconButton';
import TextField from '@components/forms/TextField';
import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { focusOn } from '@util/accessibility/focusOn';
import { palette, space } from '@util/theme';

import type { Action } from '@hooks/useAction';

/** `key` is the question's id, once it has been saved. */
export type EditedQuestion = Pick<Wording, 'text' | 'type' | 'phraseKey'> & { key: string };

interface QuestionEditorProps {
    question: EditedQuestion;
    index: number;
    isLast: boolean;
    field: ReturnType<Action<void>['field']>;
    /** Each new object leads the focus here, since a move or a removal takes the pressed button away. */
    lead?: object;
    onChange: (question: EditedQuestion) => void;
    onMove: (index: number) => void;
    onRemove: () => void;
}

export default function QuestionEditor({
    question,
    index,
    isLast,
    field,
    lead,
    onChange,
    onMove,
    onRemove
}: QuestionEditorProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const n = index + 1;
    const number = useRef<View>(null);
    useEffect(() => {
        if (lead && number.current) focusOn(number.current);
    }, [lead]);

    return (
        <View style={styles.question}>
            <View style={styles.head}>
                <View ref={number} accessible role='heading' aria-level={2} tabIndex={-1} style={styles.number}>
                    <Text variant='label' tone='muted'>
                        {t('questionnaire.question', { n })}
                    </Text>
                </View>
                <IconButton
                    icon='arrow-up'
                    tone='text'
                    label={t('questionnaire.moveUp', { n })}
                    disabled={index === 0}
                    onPress={() => onMove(index - 1)}
                />
                <IconButton
                    icon='arrow-down'
                    tone='text'
                    label={t('questionnaire.moveDown', { n })}
                    disabled={isLast}
                    onPress={() => onMove(index + 1)}
                />
                <IconButton icon='trash-outline' label={t('questionnaire.remove', { n })} onPress={onRemove} />
            </View>
            {question.phraseKey ? (
                <>
                    <UserText inRow>{phrase(question.phraseKey, question.text)}</UserText>
                    <Line>
                        <Text variant='label'>{t(`questionnaire.types.${question.type}`)}</Text>
                        <Tag icon='language-outline' label={t('questionnaire.readyHint')} />
                    </Line>
                </>
            ) : (
                <>
                    <TextField
                        hidesLabel
                        label={t('questionnaire.question', { n })}
                        value={question.text}
                        onChangeText={(text) => onChange({ ...question, text })}
                        autoFocus={question.text === ''}
                        {...field}
                    />
                    <Choice
                        label={t('questionnaire.type')}
                        options={questionTypes.map((type) => ({
                            value: type,
                            label: t(`questionnaire.types.${type}`)
                        }))}
                        value={question.type}
                        onChange={(type) => onChange({ ...question, type })}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    question: { gap: space.xs, borderTopWidth: 1, borderColor: palette.wash },
    head: { flexDirection: 'row', alignItems: 'center' },
    number: { flex: 1, padding: space.xs, marginStart: -space.xs }
});
