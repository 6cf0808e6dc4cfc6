import { type ReactElement, useState } from 'react';

import { limits, type PlaceDetail, questionBank } from '@quietword/contract';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useEdits } from '@hooks/useEdits';
import { usePhrase } from '@hooks/usePhrase';

import Button from '@components/Button';
import Row from '@components/Row';
import SaveActions from '@components/SaveActions';
import ScrollBody from '@components/ScrollBody';
import Sheet from '@components/Sheet';
import Text from '@components/Text';

import { call } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';
import { showToast } from '@util/toast';

import PlaceScreen from './PlaceScreen';
import QuestionEditor, { type EditedQuestion } from './QuestionEditor';

import type { ScreenProps } from '@util/navigation/screenMap';

const BANK = Object.entries(questionBank);

export default function Questionnaire({ route }: ScreenProps<'Questionnaire'>): ReactElement {
    const { t } = useTranslation();

    return (
        <PlaceScreen placeId={route.params.placeId} title={t('questionnaire.title')}>
            {(place) => <QuestionList place={place} />}
        </PlaceScreen>
    );
}

function QuestionList({ place }: { place: PlaceDetail }): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const [isBankOpen, setBankOpen] = useState(false);
    const edits = useEdits<{ questions: EditedQuestion[] }>(`questions.${place.id}`, {
        questions: place.questions.map(({ id, text, type, phraseKey }) => ({ key: id, text, type, phraseKey }))
    });
    const { questions } = edits.fields;
    const isFull = questions.length >= limits.questionsPerPlace;
    const save = useAction(
        async () => {
            const asked = questions.map(({ key, ...question }) => ({
                ...question,
                id: place.questions.find(({ id }) => id === key)?.id
            }));
            await call('setQuestions', { params: { id: place.id }, body: { questions: asked } });
            showToast(t('common.saved'));
            goTo('ManagePlace', { placeId: place.id });
            edits.discard();
        },
        { refreshes: ['getPlace', 'getReport'], fields: ['questions'] }
    );

    function arrange(next: EditedQuestion[]): void {
        // Errors are by position, which may have changed.
        if (save.error) save.reset();
        edits.change({ questions: next });
    }

    function add(question: Omit<EditedQuestion, 'key'>): void {
        arrange([...questions, { key: randomUUID(), ...question }]);
        setBankOpen(false);
    }

    function move(question: EditedQuestion, to: number): void {
        const others = questions.filter((other) => other !== question);
        arrange([...others.slice(0, to), question, ...others.slice(to)]);
    }

    return (
        <ScrollBody>
            <Text tone='muted'>{t('questionnaire.intro', { limit: limits.questionsPerPlace })}</Text>
            {questions.map((question, index) => (
                <QuestionEditor
                    key={question.key}
                    question={question}
                    index={index}
                    isLast={index === questions.length - 1}
                    error={save.fieldError(`questions.${index}.text`)}
                    onChange={(changed) => arrange(questions.map((other) => (other === question ? changed : other)))}
                    onMove={(to) => move(question, to)}
                    onRemove={() => arrange(questions.filter((other) => other !== question))}
                />
            ))}
            <Button
                kind='outlined'
                icon='language-outline'
                label={t('questionnaire.addReady')}
                disabled={isFull}
                onPress={() => setBankOpen(true)}
            />
            <Button
                kind='outlined'
                icon='create-outline'
                label={t('questionnaire.addOwn')}
                disabled={isFull}
                onPress={() => add({ text: '', type: 'stars', phraseKey: null })}
            />
            <SaveActions save={save} edits={edits} />
            {isBankOpen && (
                <Sheet title={t('questionnaire.addReady')} onClose={() => setBankOpen(false)}>
                    <Text tone='muted'>{t('questionnaire.readyHint')}</Text>
                    {BANK.filter(([key]) => !questions.some(({ phraseKey }) => phraseKey === key)).map(
                        ([phraseKey, type]) => (
                            <Row
                                key={phraseKey}
                                title={phrase(phraseKey)}
                                onPress={() => add({ text: phrase(phraseKey), type, phraseKey })}
                            >
                                <Text variant='caption' tone='muted'>
                                    {t(`questionnaire.types.${type}`)}
                                </Text>
                            </Row>
                        )
                    )}
                </Sheet>
            )}
        </ScrollBody>
    );
}
