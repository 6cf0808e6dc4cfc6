import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import TranslatableText from '@components/text/TranslatableText';

import { errorText } from '@util/language/errorTexts';
import { palette, radii, space } from '@util/theme';

import type { QuestionReport } from '@quietword/contract';

interface TextAnswersProps {
    question: QuestionReport;
    placeId: string;
    days: number;
}

/** The latest answers, and the rest a page at a time. */
export default function TextAnswers({ question, placeId, days }: TextAnswersProps): ReactElement {
    const { t } = useTranslation();
    const [showsMore, setShowsMore] = useState(false);
    const pages = useApiPages(
        'listAnswers',
        { query: { placeId, days, questionId: question.id } },
        { enabled: showsMore }
    );
    const loaded = showsMore ? pages.items : [];
    // The report follows new feedback, which the pages don't.
    const newer = question.latestTexts.filter(
        ({ feedbackId }) => !loaded.some((answer) => answer.feedbackId === feedbackId)
    );
    const answers = [...newer, ...loaded];

    function showMore(): void {
        if (!showsMore) setShowsMore(true);
        else if (loaded.length === 0) void pages.refresh();
        else pages.loadMore();
    }

    return (
        <>
            {answers.map(({ feedbackId, questionId, text, language }) => (
                <View key={feedbackId + questionId} style={styles.answer}>
                    <TranslatableText text={text} language={language} source={{ feedbackId, questionId }} />
                </View>
            ))}
            {showsMore && pages.error ? <ErrorText>{errorText(pages.error)}</ErrorText> : null}
            {answers.length < question.count && (
                <Button
                    kind='plain'
                    label={t('reports.moreAnswers')}
                    onPress={showMore}
                    isBusy={pages.isLoading || pages.isLoadingMore}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    answer: { padding: space.s, borderRadius: radii.button, backgroundColor: palette.wash }
});
