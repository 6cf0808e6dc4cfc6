import type { OutgoingMessage, Queued } from '../outbox/items';
import type { CachedMessage } from '../sync/cache';
import type { Feedback, ThreadReward } from '@quietword/contract';

const RUN_GAP_MS = 2 * 60_000;

export type TimelineEntry = { key: string } & (
    | {
          kind: 'message';
          message: CachedMessage;
          isRead: boolean;
          /** Messages that follow each other closely share the last one's time and read state. */
          endsRun: boolean;
      }
    | { kind: 'reward'; reward: ThreadReward }
    | { kind: 'unsent'; item: Queued<OutgoingMessage> }
);

export function unsentIn(outbox: Queued[], feedbackId: string): Queued<OutgoingMessage>[] {
    return outbox.flatMap((item) => (item.kind === 'message' && item.message.feedbackId === feedbackId ? [item] : []));
}

/** A thread as it is shown: messages in the server's order, rewards where they were given, then what is unsent. */
export function timelineOf(
    feedback: Feedback,
    messages: CachedMessage[],
    outbox: Queued[],
    userId: string
): TimelineEntry[] {
    const isRead = ({ senderId, seq }: CachedMessage): boolean =>
        seq <= (senderId === feedback.consumerId ? feedback.ownerReadSeq : feedback.consumerReadSeq);
    const entries = messages.map((message, at): TimelineEntry => {
        const next = messages[at + 1];
        const runsOn =
            next?.senderId === message.senderId &&
            isRead(next) === isRead(message) &&
            Date.parse(next.sentAt) - Date.parse(message.sentAt) < RUN_GAP_MS;
        // An unsent message keeps its key on arrival, so its bubble doesn't jump.
        const key = message.senderId + message.clientId;
        return { kind: 'message', key, message, isRead: isRead(message), endsRun: !runsOn };
    });
    for (const reward of feedback.rewards) {
        const next = entries.findIndex((entry) => entry.kind === 'message' && entry.message.sentAt > reward.issuedAt);
        entries.splice(next === -1 ? entries.length : next, 0, { kind: 'reward', key: reward.id, reward });
    }
    for (const item of unsentIn(outbox, feedback.id)) {
        const key = userId + item.clientId;
        if (!entries.some((entry) => entry.key === key)) entries.push({ kind: 'unsent', key, item });
    }
    return entries;
}
