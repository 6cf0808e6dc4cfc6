import type { CachedMessage } from './cache';
import type { MessageParcel, Queued } from './outboxItems';
import type { Feedback, ThreadReward } from '@quietword/contract';

export type TimelineEntry = { key: string } & (
    | { kind: 'message'; message: CachedMessage }
    | { kind: 'reward'; reward: ThreadReward }
    | { kind: 'unsent'; item: Queued<MessageParcel> }
);

/** A thread as it is shown: messages in the server's order, rewards where they were given, then what is unsent. */
export function timelineOf(
    feedback: Feedback,
    messages: CachedMessage[],
    outbox: Queued[],
    userId: string
): TimelineEntry[] {
    // An unsent message keeps its key on arrival, so its bubble doesn't jump.
    const entries: TimelineEntry[] = messages.map((message) => ({
        kind: 'message',
        key: message.senderId + message.clientId,
        message
    }));
    const arrived = new Set(entries.map(({ key }) => key));
    for (const reward of feedback.rewards) {
        const next = entries.findIndex((entry) => entry.kind === 'message' && entry.message.sentAt > reward.issuedAt);
        entries.splice(next === -1 ? entries.length : next, 0, { kind: 'reward', key: reward.id, reward });
    }
    for (const item of outbox) {
        const key = userId + item.clientId;
        if (item.kind === 'message' && item.message.feedbackId === feedback.id && !arrived.has(key)) {
            entries.push({ kind: 'unsent', key, item });
        }
    }
    return entries;
}
