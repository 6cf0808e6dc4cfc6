import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { usePhrase } from '@hooks/usePhrase';
import { useSpoken } from '@hooks/useSpoken';

import Notice from '@components/Notice';
import Spinner from '@components/Spinner';
import Text from '@components/Text';

import { type TimelineEntry, timelineOf } from '@util/loop/timeline';
import { space } from '@util/theme';

import Composer from './Composer';
import Entry from './Entry';
import RatingCard from './RatingCard';
import ReadyReplies from './ReadyReplies';
import { useSeen } from './useSeen';

import type { Feedback } from '@quietword/contract';
import type { CachedMessage } from '@util/loop/cache';

interface ConversationProps {
    feedback: Feedback;
}

const NO_MESSAGES: CachedMessage[] = [];

export default function Conversation({ feedback }: ConversationProps): ReactElement {
    const { t } = useTranslation();
    const { loop, user } = useAccount();
    const { bottom } = useSafeAreaInsets();
    const phrase = usePhrase();
    const list = useRef<FlashListRef<TimelineEntry>>(null);
    const messages = useStore(loop.cache, ({ threads }) => threads.get(feedback.id) ?? NO_MESSAGES);
    const outbox = useStore(loop.outbox.store, ({ items }) => items);
    const entries = useMemo(
        () => timelineOf(feedback, messages, outbox, user.id),
        [feedback, messages, outbox, user.id]
    );
    const older = useAction(() => loop.threads.loadOlder(feedback.id));
    const [countAtOpening] = useState(feedback.messageCount);
    const last = messages.at(-1);
    const isNews = last && last.seq > countAtOpening && last.senderId !== user.id;
    const news = isNews ? t('thread.newMessage', { text: phrase(last.phraseKey, last.text) }) : null;
    const said = entries.flatMap((entry) =>
        entry.kind === 'reward' ? [] : [(entry.kind === 'message' ? entry : entry.item).message.phraseKey]
    );
    const lastKey = entries.at(-1)?.key;
    useSeen(feedback, messages);
    useSpoken(news);

    useEffect(() => {
        if (lastKey === undefined) return;
        // The new entry has to be laid out first.
        const frame = requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }));
        return () => cancelAnimationFrame(frame);
    }, [lastKey]);

    return (
        <View style={[styles.conversation, { paddingBottom: Math.max(bottom, space.s) }]}>
            <FlashList
                ref={list}
                data={entries}
                keyExtractor={({ key }) => key}
                getItemType={({ kind }) => kind}
                renderItem={({ item }) => <Entry entry={item} feedback={feedback} />}
                ListHeaderComponent={
                    <>
                        <RatingCard feedback={feedback} />
                        {older.isBusy && <Spinner />}
                    </>
                }
                onStartReached={() => older.run()}
                maintainVisibleContentPosition={{ autoscrollToBottomThreshold: 0.2 }}
                keyboardShouldPersistTaps='handled'
            />
            <Text role='status' style={styles.unseen}>
                {news}
            </Text>
            {feedback.blockedByConsumer || feedback.blockedByOwner ? (
                <Notice banner icon='ban-outline' text={t('common.errors.blocked')} />
            ) : (
                user.role !== 'operator' && (
                    <>
                        <ReadyReplies feedback={feedback} forOwner={user.role === 'business'} said={said} />
                        <Composer feedbackId={feedback.id} />
                    </>
                )
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    conversation: { flex: 1 },
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' }
});
