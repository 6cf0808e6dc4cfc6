import { memo, type ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Answer, type Feedback, isPhraseKey, NO_LANGUAGE } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';
import { usePhrase } from '@hooks/usePhrase';

import Stars from '@components/images/Stars';
import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import TranslatableText from '@components/text/TranslatableText';
import UserText from '@components/text/UserText';

import { palette, radii, sizes, space } from '@util/theme';

import RatingPhoto from './RatingPhoto';

interface RatingCardProps {
    feedback: Feedback;
}

/** What a thread opens with: the rating, its answers and its photo. */
export default memo(function RatingCard({ feedback }: RatingCardProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phrase = usePhrase();

    return (
        <View style={styles.card}>
            <Line>
                <Stars score={feedback.score} size={sizes.icon} />
                <Text variant='name'>{t(`common.opinionTypes.${feedback.opinionType}`)}</Text>
            </Line>
            {feedback.phraseKeys.filter(isPhraseKey).map((key) => (
                <UserText key={key} variant='name' tone='deepAccent' inRow>
                    {phrase(key)}
                </UserText>
            ))}
            {feedback.text.trim() !== '' && <TranslatableText text={feedback.text} language={feedback.language} />}
            {feedback.photoUrl !== null && <RatingPhoto url={feedback.photoUrl} />}
            {feedback.asked.map((question) => (
                <View key={question.id}>
                    <TranslatableText
                        variant='caption'
                        text={question.text}
                        language={question.language}
                        phraseKey={question.phraseKey}
                    />
                    <GivenAnswer answer={feedback.answers[question.id] ?? ''} language={question.answerLanguage} />
                </View>
            ))}
            <Line>
                {feedback.recommend ? (
                    <Tag icon='thumbs-up-outline' tone='resolved' label={t('thread.recommends')} />
                ) : (
                    <Tag icon='thumbs-down-outline' tone='deepAccent' label={t('thread.doesNotRecommend')} />
                )}
                <Tag icon='time-outline' label={formats.moment(feedback.ratedAt)} />
                <Tag icon='lock-closed-outline' label={t('thread.private')} />
            </Line>
        </View>
    );
});

function GivenAnswer({ answer, language }: { answer: Answer; language: string | null }): ReactElement {
    const { t } = useTranslation();
    if (typeof answer === 'number') return <Stars score={answer} />;
    if (typeof answer === 'boolean') return <Text variant='name'>{t(answer ? 'common.yes' : 'common.no')}</Text>;

    return <TranslatableText text={answer} language={language ?? NO_LANGUAGE} />;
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
