import { failedWith } from '@quietword/client/api/ApiError';
import { overlongStep } from '@quietword/client/rating/draft';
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
import QuestionFields from './QuestionFields';
import { useEdit } from './useEdit';
import { usePlace } from './usePlace';
import YesNo from './YesNo';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface EditFormProps {
    feedback: Feedback;
}

export default function EditForm({ feedback }: EditFormProps): ReactElement {
    const { t } = useTranslation();
    const { opinion, hasEdits, change, discard, save, sendAsMessage } = useEdit(feedback);
    const { photo } = opinion;
    const sentPhoto = usePhoto(feedback.photoUrl);

    const current = usePlace(feedback.placeId).place?.questions ?? [];
    const retired = feedback.asked.filter(({ id }) => !current.some((question) => question.id === id));
    const isLocked = feedback.state !== 'new' || failedWith(save.error, 'locked');

    return (
        <>
            <ScrollBody>
                <Text variant='name'>{t('rate.score')}</Text>
                <StarPicker label={t('rate.score')} value={opinion.score} onChange={(score) => change({ score })} />
                <QuestionFields
                    questions={[...current, ...retired]}
                    answers={opinion.answers}
                    onChange={(answers) => change({ answers })}
                />
                <OpinionFields opinion={opinion} onChange={change}>
                    <PhotoField
                        photo={photo && { uri: photo === 'sent' ? sentPhoto : photoFiles.addressOf(photo.uri) }}
                        onChange={(uri) => change({ photo: uri === null ? null : { uri } })}
                    />
                </OpinionFields>
                <Text variant='name'>{t('rate.recommend')}</Text>
                <YesNo
                    label={t('rate.recommend')}
                    value={opinion.recommend}
                    onChange={(recommend) => change({ recommend })}
                />
                {hasEdits && <Button kind='plain' label={t('placeForm.discard')} onPress={discard} />}
            </ScrollBody>
            {isLocked ? (
                <Footer>
                    <ErrorText>{sendAsMessage.errorText ?? t('common.errors.locked')}</ErrorText>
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
                        disabled={overlongStep(opinion) !== null}
                        isBusy={save.isBusy}
                        onPress={save.run}
                    />
                </Footer>
            )}
        </>
    );
}
