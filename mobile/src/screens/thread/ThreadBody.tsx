import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { timelineOf } from '@quietword/client/thread/timeline';
import { type Feedback, isUrgentPhrase, sideOf } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useInsets } from '@hooks/useInsets';
import { usePhrase } from '@hooks/usePhrase';

import EmergencyNote from '@components/language/EmergencyNote';
import AlertsOffer from '@components/status/AlertsOffer';
import EmptyState from '@components/status/EmptyState';
import Pending from '@components/status/Pending';
import UrgentBand from '@components/status/UrgentBand';

import { sizes, space } from '@util/theme';

import Answering from './Answering';
import StateBar from './StateBar';
import Timeline from './Timeline';

import type { CachedMessage } from '@quietword/client/sync/cache';

interface ThreadBodyProps {
    feedbackId: string;
    /** The card that the guest has scanned again. What they send moves the thread to its spot. */
    spotCode?: string;
    /** Shown to the guest, below the rating. */
    intro?: ReactNode;
}

const NO_MESSAGES: CachedMessage[] = [];

/** A thread without a screen's frame, for the app and the card page alike. */
export default function ThreadBody({ feedbackId, ...rest }: ThreadBodyProps): ReactElement {
    const { t } = useTranslation();
    const { cache, connection, threads } = useAccount().conversations;
    const feedback = useStore(cache, (state) => state.feedback.get(feedbackId));
    const isGone = useStore(cache, ({ deletedIds }) => deletedIds.has(feedbackId));
    const generation = useStore(cache, (state) => state.generation);
    const isOnline = useStore(connection.store, ({ status }) => status === 'online');
    const [error, setError] = useState<unknown>(null);

    const load = (): void => void threads.load(feedbackId).then(() => setError(null), setError);
    const loadAfresh = useEffectEvent(load);
    useEffect(() => loadAfresh(), [feedbackId, generation]);
    useEffect(() => void (isOnline && loadAfresh()), [isOnline]);

    const pending = <Pending error={error} onRetry={load} />;
    if (feedback) return <Conversation feedback={feedback} pending={pending} {...rest} />;
    return isGone ? <EmptyState icon='trash-outline' title={t('common.errors.not_found')} /> : pending;
}

interface ConversationProps extends Omit<ThreadBodyProps, 'feedbackId'> {
    feedback: Feedback;
    /** Shown while the thread's messages haven't come. */
    pending: ReactNode;
}

function Conversation({ feedback, pending, spotCode, intro }: ConversationProps): ReactElement {
    const { id, urgent, latestProblem } = feedback;
    const { conversations, user } = useAccount();
    const side = sideOf(user);
    const phrase = usePhrase();
    const { bottom } = useInsets();
    const window = useWindowDimensions();
    const [height, setHeight] = useState(window.height);
    const messages = useStore(conversations.cache, ({ threads }) => threads.get(id) ?? NO_MESSAGES);
    const outbox = useStore(conversations.outbox.store, ({ items }) => items);
    const entries = useMemo(() => timelineOf(feedback, messages, outbox, side), [feedback, messages, outbox, side]);
    // A guest with no signal needs the advice most.
    const isUrgent =
        urgent || entries.some((entry) => entry.kind === 'unsent' && isUrgentPhrase(entry.item.message.phraseKey));

    // Once the business has answered, its words come last.
    const isAnswered = messages.at(-1)?.side === 'business' && entries.at(-1)?.kind !== 'unsent';

    return (
        <View
            onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
            style={[styles.body, { paddingBottom: Math.max(bottom, space.s) }]}
        >
            <StateBar feedback={feedback} />
            {isUrgent && side !== 'consumer' && (
                <UrgentBand problem={isUrgentPhrase(latestProblem) ? phrase(latestProblem) : ''} />
            )}
            <View style={styles.column}>
                <Timeline
                    feedback={feedback}
                    entries={entries}
                    intro={
                        side === 'consumer' && (
                            <>
                                {isUrgent && isAnswered && <EmergencyNote />}
                                {intro}
                                <AlertsOffer />
                            </>
                        )
                    }
                >
                    {messages.length === 0 && feedback.messageCount > 0 && pending}
                    {isUrgent && !isAnswered && side === 'consumer' && (
                        <View style={styles.note}>
                            <EmergencyNote />
                        </View>
                    )}
                </Timeline>
                {side && (
                    <Answering feedback={feedback} entries={entries} side={side} spotCode={spotCode} room={height} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.wideWindow },
    note: { paddingHorizontal: space.m, paddingBottom: space.s }
});
