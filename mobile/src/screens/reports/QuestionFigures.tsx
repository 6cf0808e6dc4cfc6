import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Stars from '@components/images/Stars';
import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import TranslatableText from '@components/text/TranslatableText';

import { palette, radii, space } from '@util/theme';

import type { QuestionReport } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

interface QuestionFiguresProps {
    question: QuestionReport;
}

export default function QuestionFigures({ question }: QuestionFiguresProps): ReactElement {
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
                starCounts
                    ?.map((given, index) => (
                        <Share key={index} share={given / count}>
                            <Stars score={index + 1} />
                        </Share>
                    ))
                    .reverse()}
            {yesShare !== null &&
                [yesShare, 1 - yesShare].map((share, index) => (
                    <Share key={index} share={share}>
                        <Text variant='caption'>{t(index === 0 ? 'common.yes' : 'common.no')}</Text>
                    </Share>
                ))}
            {question.latestTexts.map(({ feedbackId, text, language }) => (
                <View key={feedbackId} style={styles.answer}>
                    <TranslatableText text={text} language={language} />
                </View>
            ))}
        </View>
    );
}

function Share({ share, children }: { share: number; children: ReactNode }): ReactElement {
    const formats = useFormats();

    return (
        <View style={styles.share}>
            <View style={styles.answered}>{children}</View>
            <View style={styles.track}>
                <View style={[styles.fill, { flex: share }]} />
            </View>
            <Text variant='caption' style={styles.percent}>
                {formats.percent(share)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    question: { gap: space.xs },
    answer: { padding: space.s, borderRadius: radii.button, backgroundColor: palette.wash },
    share: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    answered: { minWidth: 75 },
    track: { flex: 1, flexDirection: 'row', height: space.s, borderRadius: radii.pill, backgroundColor: palette.wash },
    fill: { borderRadius: radii.pill, backgroundColor: palette.accent },
    percent: { minWidth: 40 }
});
