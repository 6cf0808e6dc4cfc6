import type { OutgoingMessage, Queued } from '../outbox/items';
import type { CachedMessage } from '../sync/cache';
import type { Feedback, Side, ThreadLine, ThreadReward } from '@quietword/contract';

const RUN_GAP_MS = 2 * 60_000;

export type TimelineEntry = { key: string } & (
    | {
          kind: 'message';
          message: CachedMessage;
          isRead: boolean;
          /** One writer's messages that follow each other closely share a name above, and a time and read state below. */
          startsRun: boolean;
          endsRun: boolean;
      }
    | { kind: 'line'; line: ThreadLine }
    | { kind: 'reward'; reward: ThreadReward }
    | { kind: 'unsent'; item: Queued<OutgoingMessage> }
);

export function unsentIn(outbox: Queued[], feedbackId: string): Queued<OutgoingMessage>[] {
    return outbox.flatMap((item) => (item.kind === 'message' && item.message.feedbackId === feedbackId ? [item] : []));
}

function timeOf(entry: TimelineEntry): string {
    if (entry.kind === 'message') return entry.message.sentAt;
    return entry.kind === 'line' ? entry.line.at : '';
}

function continues(earlier: TimelineEntry | undefined, later: TimelineEntry | undefined): boolean {
    if (earlier?.kind !== 'message' || later?.kind !== 'message') return false;
    return (
        earlier.message.senderId === later.message.senderId &&
        earlier.isRead === later.isRead &&
        Date.parse(later.message.sentAt) - Date.parse(earlier.message.sentAt) < RUN_GAP_MS
    );
}

/** A thread as `side` sees it: messages in the server's order, lines and rewards between them, then what is unsent. */
export function timelineOf(
    feedback: Feedback,
    messages: CachedMessage[],
    outbox: Queued[],
    side: Side | null
): TimelineEntry[] {
    const entries = messages.map((message): TimelineEntry => {
        const isRead = message.seq <= (message.side === 'consumer' ? feedback.ownerReadSeq : feedback.consumerReadSeq);
        // An unsent message keeps its key on arrival, so its bubble doesn't jump.
        return {
            kind: 'message',
            key: message.side + message.clientId,
            message,
            isRead,
            startsRun: true,
            endsRun: true
        };
    });
    function insert(entry: TimelineEntry, isLater: (other: TimelineEntry) => boolean): void {
        const next = entries.findIndex(isLater);
        entries.splice(next === -1 ? entries.length : next, 0, entry);
    }

    for (const line of feedback.lines) {
        const key = line.kind + line.at + line.name;
        insert({ kind: 'line', key, line }, (other) => other.kind === 'message' && other.message.seq > line.afterSeq);
    }
    for (const reward of feedback.rewards)
        insert({ kind: 'reward', key: reward.id, reward }, (other) => timeOf(other) > reward.issuedAt);
    for (const item of unsentIn(outbox, feedback.id)) {
        const key = side + item.clientId;
        if (!entries.some((entry) => entry.key === key)) entries.push({ kind: 'unsent', key, item });
    }
    return entries.map((entry, at) =>
        entry.kind === 'message'
            ? { ...entry, startsRun: !continues(entries[at - 1], entry), endsRun: !continues(entry, entries[at + 1]) }
            : entry
    );
}
