import { memo, type ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import TranslatableText from '@components/text/TranslatableText';
import UserText from '@components/text/UserText';

import Bubble from './Bubble';

import type { CachedMessage } from '@quietword/client/sync/cache';

interface SentMessageProps {
    message: CachedMessage;
    /** Null for the reader's own. */
    sender: string | null;
    showsSender: boolean;
    /** True for a colleague's too. */
    isOwnSide: boolean;
    isRead: boolean;
    endsRun: boolean;
}

export default memo(function SentMessage(props: SentMessageProps): ReactElement {
    const { message, sender, showsSender, isOwnSide, isRead, endsRun } = props;
    const { t } = useTranslation();
    const formats = useFormats();
    const isOwn = sender === null;

    function footer(): ReactElement {
        return (
            <Line>
                <Text variant='caption' tone='muted'>
                    {formats.moment(message.sentAt)}
                </Text>
                {isOwnSide && (
                    <Tag
                        icon={isRead ? 'checkmark-done' : 'checkmark'}
                        label={t(isRead ? 'thread.read' : 'thread.sent')}
                    />
                )}
            </Line>
        );
    }

    return (
        <Bubble
            isOwn={isOwnSide}
            sender={sender ?? t('thread.you')}
            showsSender={showsSender}
            footer={endsRun && footer()}
        >
            {isOwn && !message.phraseKey ? (
                <UserText selectable>{message.text}</UserText>
            ) : (
                <TranslatableText
                    text={message.text}
                    language={message.language}
                    phraseKey={message.phraseKey}
                    phraseValue={message.phraseValue}
                    source={{ feedbackId: message.feedbackId, messageId: message.id }}
                />
            )}
        </Bubble>
    );
});
