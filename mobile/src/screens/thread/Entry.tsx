import { StyleSheet, View } from 'react-native';

import { type Feedback, rewardStateAt, type ThreadReward } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { usePhrase } from '@hooks/usePhrase';

import Button from '@components/Button';
import Line from '@components/Line';
import Notice from '@components/Notice';
import Tag from '@components/Tag';
import Text from '@components/Text';
import TranslatableText from '@components/TranslatableText';
import UserText from '@components/UserText';

import { goTo } from '@util/navigation/navigate';
import { space } from '@util/theme';

import Bubble from './Bubble';

import type { MessageParcel, Queued } from '@util/loop/outboxItems';
import type { TimelineEntry } from '@util/loop/timeline';
import type { ReactElement } from 'react';

interface EntryProps {
    entry: TimelineEntry;
    feedback: Feedback;
}

export default function Entry({ entry, feedback }: EntryProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phrase = usePhrase();
    const { user } = useAccount();
    if (entry.kind === 'reward') return <RewardEntry reward={entry.reward} />;
    if (entry.kind === 'unsent') return <UnsentEntry item={entry.item} />;

    const { message } = entry;
    const byConsumer = message.senderId === feedback.consumerId;
    const isOwn = byConsumer === (user.role === 'consumer');
    const isRead = message.seq <= (byConsumer ? feedback.ownerReadSeq : feedback.consumerReadSeq);

    return (
        <Bubble
            isOwn={isOwn}
            footer={
                <Line>
                    <Text variant='caption' tone='muted'>
                        {formats.moment(message.sentAt)}
                    </Text>
                    {isOwn && (
                        <Tag
                            icon={isRead ? 'checkmark-done' : 'checkmark'}
                            label={t(isRead ? 'thread.read' : 'thread.sent')}
                        />
                    )}
                </Line>
            }
        >
            {message.senderId === user.id ? (
                <UserText selectable>{phrase(message.phraseKey, message.text)}</UserText>
            ) : (
                <TranslatableText text={message.text} language={message.language} phraseKey={message.phraseKey} />
            )}
        </Bubble>
    );
}

function UnsentEntry({ item }: { item: Queued<MessageParcel> }): ReactElement {
    const { t } = useTranslation();
    const { outbox } = useAccount().loop;
    const footer = item.failure ? (
        <Line>
            <Tag icon='alert-circle' tone='deepAccent' label={t('thread.failed')} />
            <Text variant='caption'>{t(`common.errors.${item.failure.code}`)}</Text>
            <Button kind='plain' label={t('common.retry')} onPress={() => void outbox.retry(item.clientId)} />
            <Button kind='plain' label={t('common.delete')} onPress={() => void outbox.remove(item.clientId)} />
        </Line>
    ) : (
        <Tag icon='time-outline' label={t('thread.waiting')} />
    );

    return (
        <Bubble isOwn footer={footer}>
            <UserText selectable>{item.message.text}</UserText>
        </Bubble>
    );
}

function RewardEntry({ reward }: { reward: ThreadReward }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { user } = useAccount();
    const state = rewardStateAt(reward, useNow());

    return (
        <View style={styles.reward}>
            <Notice kind='good' icon='gift-outline' text={formats.worth(reward)}>
                <Line>
                    <UserText variant='name' inRow>
                        {reward.title}
                    </UserText>
                    <Tag icon='ticket-outline' tone='resolved' label={t(`common.rewardStates.${state}`)} />
                    {user.role === 'consumer' && (
                        <Button kind='plain' label={t('common.tabs.wallet')} onPress={() => goTo('Wallet')} />
                    )}
                </Line>
            </Notice>
        </View>
    );
}

const styles = StyleSheet.create({
    reward: { paddingHorizontal: space.m, paddingVertical: space.xs }
});
