import { type ReactElement, type ReactNode, useMemo } from 'react';

import { StyleSheet, View } from 'react-native';

import { suggestionsFor } from '@quietword/client/thread/suggestions';
import { timelineOf } from '@quietword/client/thread/timeline';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import { sizes, space } from '@util/theme';

import Blocked from './Blocked';
import Composer from './Composer';
import ReadyReplies from './ReadyReplies';
import Timeline from './Timeline';
import { useSeen } from './useSeen';

import type { CachedMessage } from '@quietword/client/sync/cache';
import type { Feedback } from '@quietword/contract';

interface ConversationProps {
    feedback: Feedback;
    /** Shown while the thread's messages haven't come. */
    pending: ReactNode;
}

const NO_MESSAGES: CachedMessage[] = [];

export default function Conversation({ feedback, pending }: ConversationProps): ReactElement {
    const { id, blockedByConsumer, blockedByOwner } = feedback;
    const { conversations, user } = useAccount();
    const { bottom } = useSafeAreaInsets();
    const messages = useStore(conversations.cache, ({ threads }) => threads.get(id) ?? NO_MESSAGES);
    const outbox = useStore(conversations.outbox.store, ({ items }) => items);
    const entries = useMemo(
        () => timelineOf(feedback, messages, outbox, user.id),
        [feedback, messages, outbox, user.id]
    );
    const forOwner = user.role === 'business';
    useSeen(feedback, messages);

    function foot(): ReactNode {
        if (user.role === 'operator') return null;
        if (blockedByConsumer || blockedByOwner)
            return <Blocked feedbackId={id} isBlocker={forOwner ? blockedByOwner : blockedByConsumer} />;
        return (
            <>
                <ReadyReplies
                    feedbackId={id}
                    forOwner={forOwner}
                    suggestions={suggestionsFor(feedback, entries, forOwner)}
                />
                <Composer feedbackId={id} />
            </>
        );
    }

    return (
        <View style={[styles.conversation, { paddingBottom: Math.max(bottom, space.s) }]}>
            <Timeline
                feedback={feedback}
                entries={entries}
                pending={messages.length === 0 && feedback.messageCount > 0 && pending}
            />
            {foot()}
        </View>
    );
}

const styles = StyleSheet.create({
    conversation: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.wideWindow }
});
