import { memo, type ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { unsentIn } from '@quietword/client/thread/timeline';
import { type Feedback, isUrgentPhrase, shorten } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { usePhrase } from '@hooks/usePhrase';

import Icon from '@components/images/Icon';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';
import Row from '@components/lists/Row';
import CountBadge from '@components/status/CountBadge';
import Tag from '@components/status/Tag';
import UrgentBand from '@components/status/UrgentBand';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';
import Opinion from '@screens/thread/Opinion';
import Standing from '@screens/thread/Standing';
import { useThreadNames } from '@screens/thread/useThreadNames';

import { goTo } from '@util/navigation/navigate';
import { radii, space } from '@util/theme';

interface FeedbackRowProps {
    feedback: Feedback;
    selected?: boolean;
}

const PREVIEW_CHARACTERS = 90;
const brief = (text: string): string => shorten(text, PREVIEW_CHARACTERS);

export default memo(function FeedbackRow({ feedback, selected }: FeedbackRowProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phrase = usePhrase();
    const { conversations, user } = useAccount();
    const { unread, unreadCount, waitingSince, latestProblem, phraseKeys } = feedback;
    const forBusiness = user.role === 'business';
    const { title, subtitle } = useThreadNames(feedback);
    const unsent = useStore(conversations.outbox.store, ({ items }) => {
        const own = unsentIn(items, feedback.id);
        return own.find(({ failure }) => failure) ?? own.at(-1);
    });
    // Yesterday's stars say nothing about today's flood.
    const isOvertaken = latestProblem !== null && !phraseKeys.includes(latestProblem);
    const isBanded = feedback.urgent && isUrgentPhrase(latestProblem);

    function previews(): string[] {
        const last = unsent ? { ...unsent.message, senderId: user.id } : feedback.lastMessage;
        const others = phraseKeys.filter((key) => key !== latestProblem).map((key) => phrase(key));
        // The phrases are in the reader's language and the text is in its writer's, so each gets a line and a direction.
        if (!last) return [others.filter(Boolean).join(' · '), feedback.text].map(brief);
        if (last.phraseKey && last.phraseKey === latestProblem) return [];
        const text = brief(phrase(last.phraseKey, last.text, last.phraseValue));
        return [last.senderId === user.id ? t('inbox.ownWords', { text }) : text];
    }

    return (
        <Row
            title={title}
            selected={selected}
            onPress={() => goTo('Thread', { feedbackId: feedback.id })}
            leading={!forBusiness && <Logo name={title} url={feedback.placeLogoUrl} />}
            trailing={
                <>
                    {unread && (
                        <View role='img' aria-label={t('inbox.isUnread')}>
                            {unreadCount > 0 ? <CountBadge count={unreadCount} /> : <Icon name='ellipse' size={12} />}
                        </View>
                    )}
                    <Text variant='caption' tone='muted'>
                        {formats.timeOrDay(feedback.movedAt)}
                    </Text>
                </>
            }
        >
            {feedback.urgent && <UrgentBand problem={isBanded ? phrase(latestProblem) : ''} style={styles.urgent} />}
            {latestProblem !== null && !isBanded && (
                <UserText variant='name' inRow>
                    {phrase(latestProblem)}
                </UserText>
            )}
            {previews().map(
                (preview, line) =>
                    preview !== '' && (
                        <UserText key={line} inRow>
                            {preview}
                        </UserText>
                    )
            )}
            <Line>
                {!isOvertaken && <Opinion feedback={feedback} />}
                {subtitle !== undefined && (
                    <UserText variant='caption' tone='muted' inRow numberOfLines={1}>
                        {subtitle}
                    </UserText>
                )}
            </Line>
            <Line>
                <Standing feedback={feedback} />
                {unsent?.failure && <Tag icon='alert-circle' tone='deepAccent' label={t('thread.failed')} />}
                {unsent && !unsent.failure && <Tag icon='time-outline' tone='waiting' label={t('thread.waiting')} />}
                {forBusiness && !unsent && waitingSince !== null && <Waiting since={waitingSince} />}
            </Line>
        </Row>
    );
});

function Waiting({ since }: { since: string }): ReactElement {
    const { t } = useTranslation();
    const duration = useFormats().duration(useNow() - Date.parse(since));

    return <Tag icon='time-outline' tone='waiting' label={t('inbox.waiting', { duration })} />;
}

const styles = StyleSheet.create({
    urgent: { marginVertical: 2, paddingHorizontal: space.s, borderRadius: radii.button }
});
