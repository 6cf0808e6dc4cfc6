import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Stars from '@components/images/Stars';
import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import TranslatableText from '@components/text/TranslatableText';

import { space } from '@util/theme';

import ShareBar from './ShareBar';
import { wholePercents } from './wholePercents';

import type { QuestionReport } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

interface QuestionFiguresProps {
    question: QuestionReport;
    /** A text question's answers. */
    children: ReactNode;
}

export default function QuestionFigures({ question, children }: QuestionFiguresProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { count, average, starCounts, yesShare } = question;

    return (
        <View style={styles.question}>
            <TranslatableText
                variant='name'
                text={question.text}
                language={question.language}
                phraseKey={question.phraseKey}
            />
            <Line>
                <Text variant='caption' tone='muted'>
                    {count === 0 ? t('reports.noAnswers') : t('reports.answers', { count })}
                </Text>
                {average !== null && <Tag icon='star' tone='text' label={formats.score(average)} />}
                {!question.active && <Tag icon='archive-outline' label={t('reports.retired')} />}
            </Line>
            {count > 0 &&
                starCounts &&
                wholePercents(starCounts.map((given) => given / count))
                    .map((share, index) => (
                        <ShareBar key={index} share={share} figure={formats.percent(share)}>
                            <Stars score={index + 1} />
                        </ShareBar>
                    ))
                    .reverse()}
            {yesShare !== null &&
                wholePercents([yesShare, 1 - yesShare]).map((share, index) => (
                    <ShareBar key={index} share={share} figure={formats.percent(share)}>
                        <Text variant='caption'>{t(index === 0 ? 'common.yes' : 'common.no')}</Text>
                    </ShareBar>
                ))}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    question: { gap: space.xs }
});
