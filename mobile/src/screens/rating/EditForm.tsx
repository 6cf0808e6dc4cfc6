import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useDraft } from '@hooks/useDraft';
import { useRead } from '@hooks/useRead';

import Button from '@components/Button';
import ErrorText from '@components/ErrorText';
import Footer from '@components/Footer';
import Notice from '@components/Notice';
import ScrollBody from '@components/ScrollBody';
import StarPicker from '@components/StarPicker';
import Text from '@components/Text';

import { call } from '@util/account/session';
import { failedWith } from '@util/api/ApiError';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { keepFeedback } from '@util/loop/cache';
import { goTo } from '@util/navigation/navigate';
import { givenAnswers, type Opinion, overlongStep } from '@util/rating/draft';
import { showToast } from '@util/toast';

import OpinionFields from './OpinionFields';
import QuestionFields from './QuestionFields';
import { useWords } from './useWords';
import YesNo from './YesNo';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface EditFormProps {
    feedback: Feedback;
}

export default function EditForm({ feedback }: EditFormProps): ReactElement {
    const { id: feedbackId, asked } = feedback;
    const { t } = useTranslation();
    const { loop } = useAccount();
    const { offerAsMessage } = useWords();
    const languageHint = useReaderLanguage(({ language }) => language);
    const [changes, saveChanges] = useDraft<Partial<Opinion>>(`edit.${feedbackId}`);
    const opinion = { ...feedback, ...changes };
    const change = (more: Partial<Opinion>): void => saveChanges({ ...changes, ...more });

    const current = useRead('getPlace', { params: { id: feedback.placeId } }).data?.questions ?? [];
    const retired = asked.filter(({ id }) => !current.some((question) => question.id === id));

    function finish(): void {
        goTo('Thread', { feedbackId });
        saveChanges(undefined);
    }

    const save = useAction(async () => {
        const body = {
            score: opinion.score ?? undefined,
            answers: givenAnswers(opinion.answers),
            opinionType: opinion.opinionType ?? undefined,
            text: opinion.text,
            phraseKeys: opinion.phraseKeys,
            recommend: opinion.recommend ?? undefined,
            languageHint
        };
        keepFeedback(loop.cache, [await call('changeFeedback', { params: { id: feedbackId }, body })]);
        showToast(t('common.saved'));
        finish();
    });

    const sendInstead = useAction(async () => {
        await offerAsMessage(feedbackId, changes ?? {});
        finish();
    });

    const isLocked = feedback.state !== 'new' || failedWith(save.error, 'locked');

    return (
        <>
            <ScrollBody>
                <Text variant='name'>{t('rate.score')}</Text>
                <StarPicker label={t('rate.score')} value={opinion.score} onChange={(score) => change({ score })} />
                <QuestionFields questions={[...current, ...retired]} answers={opinion.answers} onChange={change} />
                <OpinionFields opinion={opinion} onChange={change} />
                <Text variant='name'>{t('rate.recommend')}</Text>
                <YesNo
                    label={t('rate.recommend')}
                    value={opinion.recommend}
                    onChange={(recommend) => change({ recommend })}
                />
            </ScrollBody>
            {isLocked ? (
                <Footer>
                    <Notice kind='waiting' icon='lock-closed-outline' text={t('common.errors.locked')} />
                    <ErrorText>{sendInstead.errorText}</ErrorText>
                    <Button label={t('editFeedback.asMessage')} onPress={sendInstead.run} />
                </Footer>
            ) : (
                <Footer>
                    <ErrorText>{save.errorText}</ErrorText>
                    <Button
                        label={t('common.save')}
                        disabled={overlongStep(opinion) !== null}
                        isBusy={save.isBusy}
                        onPress={save.run}
                    />
                </Footer>
            )}
        </>
    );
}
