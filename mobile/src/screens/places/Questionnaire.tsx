import { type ReactElement, useDeferredValue, useState } from 'react';

import { limits, type PlaceDetail } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useEdits } from '@hooks/useEdits';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Button from '@components/controls/Button';
import EditsForm from '@components/forms/EditsForm';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { newId } from '@util/device/newId';
import { goTo } from '@util/navigation/navigate';
import { showToast } from '@util/toast';

import PlaceScreen from './PlaceScreen';
import QuestionBank from './QuestionBank';
import QuestionEditor, { type EditedQuestion } from './QuestionEditor';

import type { ScreenProps } from '@util/navigation/screenMap';

interface Fields {
    questions: EditedQuestion[];
    /** The ids of the saved questions when the editing began. */
    basedOn?: string[];
}

const wordingOf = (questions: Omit<EditedQuestion, 'key'>[]): string =>
    JSON.stringify(questions.map(({ text, type }) => [text, type]));

/** Those below the fold follow the first frame. */
const DRAWN_FIRST = 4;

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
    const [led, setLed] = useState<{ key?: string }>();
    const [isBankOpen, setBankOpen] = useState(false);
    const edits = useEdits<Fields>(`questions.${place.id}`, {
        questions: place.questions.map(({ id, text, type, phraseKey }) => ({ key: id, text, type, phraseKey }))
    });
    const savedIds = place.questions.map(({ id }) => id);
    const { questions, basedOn = edits.hasEdits ? [] : savedIds } = edits.fields;
    const isOutdated = basedOn.join() !== savedIds.join() && wordingOf(questions) !== wordingOf(place.questions);
    useRefreshWhileShown('getPlace');
    const drawn = useDeferredValue(Infinity, DRAWN_FIRST);
    const isFull = questions.length >= limits.questionsPerPlace;
    const save = useAction(
        async () => {
            const asked = questions.map(({ key, ...question }) => ({
                ...question,
                id: place.questions.find(({ id }) => id === key)?.id
            }));
            await call('setQuestions', { params: { id: place.id }, body: { questions: asked, basedOn } });
            showToast(t('common.saved'));
            goTo('ManagePlace', { placeId: place.id });
            edits.discard();
        },
        { refreshes: ['getPlace', 'getReport'], fields: ['questions'] }
    );

    function arrange(next: EditedQuestion[]): void {
        // Errors are by position, which may have changed.
        if (save.error) save.reset();
        if (wordingOf(next) === wordingOf(place.questions)) edits.discard();
        else edits.change({ questions: next, basedOn });
    }

    function keepOwn(): void {
        save.reset();
        edits.change({ basedOn: savedIds });
    }

    function takeSaved(): void {
        save.reset();
        edits.discard();
    }

    function add(question: Omit<EditedQuestion, 'key'>): void {
        arrange([...questions, { key: newId(), ...question }]);
        setBankOpen(false);
    }

    function move(question: EditedQuestion, to: number): void {
        const others = questions.filter((other) => other !== question);
        arrange([...others.slice(0, to), question, ...others.slice(to)]);
        setLed({ key: question.key });
    }

    function remove(index: number): void {
        arrange(questions.filter((_other, at) => at !== index));
        setLed({ key: (questions[index + 1] ?? questions[index - 1])?.key });
    }

    return (
        <EditsForm save={save} edits={edits}>
            {isOutdated && (
                <Notice kind='waiting' icon='alert-circle-outline' text={t('common.errors.outdated')}>
                    <Button kind='outlined' label={t('questionnaire.takeSaved')} onPress={takeSaved} />
                    <Button kind='plain' label={t('questionnaire.keepOwn')} onPress={keepOwn} />
                </Notice>
            )}
            <Text tone='muted'>{t('questionnaire.intro', { limit: limits.questionsPerPlace })}</Text>
            {questions.slice(0, drawn).map((question, index) => (
                <QuestionEditor
                    key={question.key}
                    question={question}
                    index={index}
                    isLast={index === questions.length - 1}
                    field={save.field(`questions.${index}.text`)}
                    lead={led?.key === question.key ? led : undefined}
                    onChange={(changed) => arrange(questions.map((other) => (other === question ? changed : other)))}
                    onMove={(to) => move(question, to)}
                    onRemove={() => remove(index)}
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
            {isBankOpen && <QuestionBank asked={questions} onChoose={add} onClose={() => setBankOpen(false)} />}
        </EditsForm>
    );
}
