import { memo, type ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Answer, type Feedback, NO_LANGUAGE } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';
import { usePhrase } from '@hooks/usePhrase';

import Stars from '@components/images/Stars';
import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import TranslatableText from '@components/text/TranslatableText';
import UserText from '@components/text/UserText';

import { palette, radii, space } from '@util/theme';

import Opinion from './Opinion';
import RatingPhoto from './RatingPhoto';

interface RatingCardProps {
    feedback: Feedback;
}

/** What a thread opens with: the rating or call, its answers and its photo. */
export default memo(function RatingCard({ feedback }: RatingCardProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phrase = usePhrase();
    const isPhotoWaiting = useStore(useAccount().conversations.outbox.store, ({ items }) =>
        items.some((item) => item.kind === 'photo' && item.feedbackId === feedback.id)
    );

    return (
        <View style={styles.card}>
            <Line>
                <Opinion feedback={feedback} large />
            </Line>
            {feedback.phraseKeys.map((key) => (
                <UserText key={key} variant='name' inRow>
                    {phrase(key)}
                </UserText>
            ))}
            {feedback.text.trim() !== '' && (
                <TranslatableText
                    text={feedback.text}
                    language={feedback.language}
                    source={{ feedbackId: feedback.id }}
                />
            )}
            {feedback.photoUrl !== null && <RatingPhoto url={feedback.photoUrl} />}
            {isPhotoWaiting && <Tag icon='image-outline' tone='waiting' label={t('thread.waiting')} />}
            {feedback.asked.map((question) => (
                <View key={question.id}>
                    <TranslatableText
                        variant='caption'
                        text={question.text}
                        language={question.language}
                        phraseKey={question.phraseKey}
                    />
                    <GivenAnswer
                        answer={feedback.answers[question.id] ?? ''}
                        language={question.answerLanguage}
                        source={{ feedbackId: feedback.id, questionId: question.id }}
                    />
                </View>
            ))}
            <Line>
                {feedback.recommend === true && <Tag icon='thumbs-up-outline' label={t('thread.recommends')} />}
                {feedback.recommend === false && (
                    <Tag icon='thumbs-down-outline' label={t('thread.doesNotRecommend')} />
                )}
                <Tag icon='time-outline' label={formats.moment(feedback.ratedAt)} />
                <Tag icon='lock-closed-outline' label={t('thread.private')} />
            </Line>
        </View>
    );
});

interface GivenAnswerProps {
    answer: Answer;
    language: string | null;
    source: { feedbackId: string; questionId: string };
}

function GivenAnswer({ answer, language, source }: GivenAnswerProps): ReactElement {
    const { t } = useTranslation();
    if (typeof answer === 'number') return <Stars score={answer} />;
    if (typeof answer === 'boolean') return <Text variant='name'>{t(answer ? 'common.yes' : 'common.no')}</Text>;

    return <TranslatableText text={answer} language={language ?? NO_LANGUAGE} source={source} />;
}

const styles = StyleSheet.create({
    card: {
        gap: space.s,
        margin: space.m,
        padding: space.m,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: palette.line
    }
});
