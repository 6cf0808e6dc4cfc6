import { alertLines, type Feedback, isProblemPhrase, type Side, type ThreadEvent } from '@quietword/contract';

import type { Conversations } from '@quietword/client/conversations';
import type { Change } from '@quietword/client/sync/cache';
import type { AlertReader } from '@quietword/contract';

export interface News {
    event: ThreadEvent;
    about: Feedback;
}

const sideIn = (thread: Feedback, userId: string): Side => (thread.consumerId === userId ? 'consumer' : 'business');

/** What is news to this user in a change of a thread. */
export function noticeFor({ before, after }: Change, userId: string): ThreadEvent | null {
    const side = sideIn(after, userId);
    const isAuthor = side === 'consumer';
    // Of a thread that wasn't cached, only what is unread is known to be news.
    if (!before && !isAuthor && after.state === 'new') return 'feedback';
    if (after.unreadCount > (before?.unreadCount ?? 0)) {
        return !isAuthor && isProblemPhrase(after.lastMessage?.phraseKey) ? 'problem' : 'message';
    }
    if (!before) return null;
    if (isAuthor && after.rewards.length > before.rewards.length) return 'reward';
    const line = after.lines.at(-1);
    return line && line.side !== side && line.at !== before.lines?.at(-1)?.at ? line.kind : null;
}

/** Whether this user should drop what they are doing. Whoever has taken a thread spares the others, as with pushes. */
export function isPressing({ event, about }: News, userId: string): boolean {
    const isSpared =
        about.takenBy !== null && about.takenBy.userId !== userId && !(event === 'problem' && about.urgent);
    return (
        sideIn(about, userId) === 'business' &&
        about.isProblem &&
        (about.needsReply || event === 'feedback') &&
        !isSpared
    );
}

export function newsText({ event, about }: News, userId: string, reader: Omit<AlertReader, 'side'>): string {
    return alertLines(event, about, { ...reader, side: sideIn(about, userId) }).join('\n');
}

/** Hears each piece of news, and of a batch that was caught up on only one. Returns the way to stop. */
export function onNotice(conversations: Conversations, userId: string, tell: (news: News) => void): () => void {
    return conversations.onChanges((changes) => {
        const all = changes.flatMap((change) => {
            const event = noticeFor(change, userId);
            return event ? [{ event, about: change.after }] : [];
        });
        const news = all.filter((each) => isPressing(each, userId)).at(-1) ?? all.at(-1);
        if (news) tell(news);
    });
}
