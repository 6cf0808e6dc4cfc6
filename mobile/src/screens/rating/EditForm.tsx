import { failedWith } from '@quietword/client/api/ApiError';
import { answersAmong, overlongStep } from '@quietword/client/rating/draft';
import { useTranslation } from 'react-i18next';

import { usePhoto } from '@hooks/usePhoto';

import Button from '@components/controls/Button';
import StarPicker from '@components/controls/StarPicker';
import ErrorText from '@components/forms/ErrorText';
import Footer from '@components/layout/Footer';
import ScrollBody from '@components/layout/ScrollBody';
import Text from '@components/text/Text';

import { photoFiles } from '@util/photos/photoFiles';

import OpinionFields from './OpinionFields';
import PhotoField from './PhotoField';
import PhraseFields from './PhraseFields';
import QuestionFields from './QuestionFields';
import { useEdit } from './useEdit';
import { usePlace } from './usePlace';
import WordsField from './WordsField';
import YesNo from './YesNo';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface EditFormProps {
    feedback: Feedback;
}

export default function EditForm({ feedback }: EditFormProps): ReactElement {
    const { t } = useTranslation();
    const sentPhoto = usePhoto(feedback.photoUrl);

    const current = usePlace(feedback.placeId).place?.questions ?? [];
    const retired = feedback.asked.filter(({ id }) => !current.some((question) => question.id === id));
    const questions = [...current, ...retired];
    const questionIds = questions.map(({ id }) => id);
    const { opinion, hasEdits, change, discard, save, sendAsMessage } = useEdit(feedback, questionIds);
    const { photo } = opinion;
    const isRating = feedback.kind === 'rating';
    // The guest's own first message, or their resolving it, ends editing too.
    const lockText = t(feedback.state === 'new' || feedback.seenAt ? 'common.errors.locked' : 'editFeedback.begun');
    const isLocked = feedback.state !== 'new' || failedWith(save.error, 'locked');

    const setting = { placeKind: feedback.placeKind, spotKind: feedback.spot?.kind };
    const photoField = (
        <PhotoField
            photo={photo && { uri: photo === 'sent' ? sentPhoto : photoFiles.addressOf(photo.uri) }}
            onChange={(uri) => change({ photo: uri === null ? null : { uri } })}
        />
    );

    return (
        <>
            <ScrollBody>
                {isRating ? (
                    <>
                        <Text variant='name'>{t('rate.score')}</Text>
                        <StarPicker
                            label={t('rate.score')}
                            value={opinion.score}
                            onChange={(score) => change({ score })}
                        />
                        <QuestionFields
                            questions={questions}
                            answers={opinion.answers}
                            onChange={(answers) => change({ answers })}
                        />
                        <OpinionFields opinion={opinion} setting={setting} onChange={change}>
                            {photoField}
                        </OpinionFields>
                        <Text variant='name'>{t('rate.recommend')}</Text>
                        <YesNo
                            label={t('rate.recommend')}
                            value={opinion.recommend}
                            onChange={(recommend) => change({ recommend })}
                        />
                    </>
                ) : (
                    <>
                        <PhraseFields
                            setting={setting}
                            isPleased={false}
                            phraseKeys={opinion.phraseKeys}
                            onChange={(phraseKeys) => change({ phraseKeys })}
                        />
                        <WordsField text={opinion.text} onChange={(text) => change({ text })}>
                            {photoField}
                        </WordsField>
                    </>
                )}
                {hasEdits && <Button kind='plain' label={t('thanks.discard')} onPress={discard} />}
            </ScrollBody>
            {isLocked ? (
                <Footer>
                    <ErrorText>{sendAsMessage.errorText ?? lockText}</ErrorText>
                    {photo !== null && photo !== 'sent' && <Text tone='muted'>{t('thread.noPhotos')}</Text>}
                    <Button
                        label={t(hasEdits ? 'editFeedback.asMessage' : 'thanks.openChat')}
                        onPress={sendAsMessage.run}
                    />
                </Footer>
            ) : (
                <Footer>
                    <ErrorText>{save.errorText}</ErrorText>
                    <Button
                        label={t('common.save')}
                        disabled={
                            overlongStep({ ...opinion, answers: answersAmong(questionIds, opinion.answers) }) !== null
                        }
                        isBusy={save.isBusy}
                        onPress={save.run}
                    />
                </Footer>
            )}
        </>
    );
}
