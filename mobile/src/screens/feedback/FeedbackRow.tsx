import { memo, type ReactElement } from 'react';

import { View } from 'react-native';

import { unsentIn } from '@quietword/client/thread/timeline';
import { type Feedback, shorten } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { usePhrase } from '@hooks/usePhrase';

import Logo from '@components/images/Logo';
import Stars from '@components/images/Stars';
import Line from '@components/layout/Line';
import Row from '@components/lists/Row';
import CountBadge from '@components/status/CountBadge';
import StateTag from '@components/status/StateTag';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { goTo } from '@util/navigation/navigate';

interface FeedbackRowProps {
    feedback: Feedback;
    forOwner: boolean;
    selected?: boolean;
}

const PREVIEW_CHARACTERS = 90;
const brief = (text: string): string => shorten(text, PREVIEW_CHARACTERS);

export default memo(function FeedbackRow({ feedback, forOwner, selected }: FeedbackRowProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phrase = usePhrase();
    const { conversations, user } = useAccount();
    const { unreadCount, waitingSince } = feedback;
    const title = forOwner ? feedback.consumerName : feedback.placeName;
    const unsent = useStore(conversations.outbox.store, ({ items }) => {
        const own = unsentIn(items, feedback.id);
        return own.find(({ failure }) => failure) ?? own.at(-1);
    });

    function previews(): string[] {
        const last = unsent ? { ...unsent.message, senderId: user.id } : feedback.lastMessage;
        // The phrases are in the reader's language and the text is in its writer's, so each gets a line and a direction.
        if (!last)
            return [
                feedback.phraseKeys
                    .map((key) => phrase(key))
                    .filter(Boolean)
                    .join(' · '),
                feedback.text
            ].map(brief);
        const text = brief(phrase(last.phraseKey, last.text));
        return [last.senderId === user.id ? t('inbox.ownWords', { text }) : text];
    }

    return (
        <Row
            title={title}
            selected={selected}
            onPress={() => goTo('Thread', { feedbackId: feedback.id })}
            leading={<Logo name={title} url={forOwner ? null : feedback.placeLogoUrl} />}
            trailing={
                <>
                    {unreadCount > 0 && (
                        <View role='img' aria-label={t('inbox.unread', { total: unreadCount })}>
                            <CountBadge count={unreadCount} />
                        </View>
                    )}
                    <Text variant='caption' tone='muted'>
                        {formats.timeOrDay(feedback.createdAt)}
                    </Text>
                </>
            }
        >
            <Line>
                <Stars score={feedback.score} />
                <Text variant='label'>{t(`common.opinionTypes.${feedback.opinionType}`)}</Text>
                {forOwner && (
                    <UserText variant='caption' tone='muted' inRow>
                        {feedback.placeName}
                    </UserText>
                )}
            </Line>
            {previews().map(
                (preview, line) =>
                    preview !== '' && (
                        <UserText key={line} inRow>
                            {preview}
                        </UserText>
                    )
            )}
            <Line>
                <StateTag state={feedback.state} />
                {unsent?.failure && <Tag icon='alert-circle' tone='deepAccent' label={t('thread.failed')} />}
                {unsent && !unsent.failure && <Tag icon='time-outline' tone='waiting' label={t('thread.waiting')} />}
                {forOwner && !unsent && waitingSince !== null && <Waiting since={waitingSince} />}
            </Line>
        </Row>
    );
});

function Waiting({ since }: { since: string }): ReactElement {
    const { t } = useTranslation();
    const duration = useFormats().duration(useNow() - Date.parse(since));

    return <Tag icon='time-outline' tone='waiting' label={t('inbox.waiting', { duration })} />;
}
