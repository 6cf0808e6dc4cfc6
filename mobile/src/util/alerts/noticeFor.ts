import type { Conversations } from '@quietword/client/conversations';
import type { Change } from '@quietword/client/sync/cache';
import type { Feedback, PhraseKey } from '@quietword/contract';

/** What is news to this user in a change of a thread. */
export function noticeFor({ before, after }: Change, userId: string): PhraseKey | null {
    const isAuthor = after.consumerId === userId;
    // Of a thread that wasn't cached, only what is unread is known to be news.
    if (!before && !isAuthor && after.state === 'new') return 'notice.feedback';
    if (before && isAuthor && after.rewards.length > before.rewards.length) return 'notice.reward';
    if (before && !isAuthor && after.state === 'resolved' && before.state !== 'resolved') return 'notice.resolved';
    if (before?.state === 'resolved' && after.state !== 'resolved') return 'notice.reopened';
    return after.unreadCount > (before?.unreadCount ?? 0) ? 'notice.message' : null;
}

/** Hears each piece of news, and of a batch that was caught up on only the last. Returns the way to stop. */
export function onNotice(
    conversations: Conversations,
    userId: string,
    tell: (notice: PhraseKey, about: Feedback) => void
): () => void {
    return conversations.onChanges((changes) => {
        const change = changes.filter((candidate) => noticeFor(candidate, userId)).at(-1);
        const notice = change && noticeFor(change, userId);
        if (notice) tell(notice, change.after);
    });
}
