import { memo, type ReactElement } from 'react';

import { View } from 'react-native';

import { type Feedback, shorten } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { usePhrase } from '@hooks/usePhrase';

import CountBadge from '@components/CountBadge';
import Line from '@components/Line';
import Logo from '@components/Logo';
import Row from '@components/Row';
import Stars from '@components/Stars';
import StateTag from '@components/StateTag';
import Tag from '@components/Tag';
import Text from '@components/Text';
import UserText from '@components/UserText';

import { unsentIn } from '@util/loop/timeline';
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
    const { loop, user } = useAccount();
    const { unreadCount, waitingSince } = feedback;
    const title = forOwner ? feedback.consumerName : feedback.placeName;
    const unsent = useStore(loop.outbox.store, ({ items }) => {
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
