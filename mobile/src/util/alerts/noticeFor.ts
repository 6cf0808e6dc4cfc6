import type { Feedback, PhraseKey } from '@quietword/contract';

/** What is news to this user in a change of a thread. `before` is missing for feedback that has just arrived. */
export function noticeFor(before: Feedback | undefined, after: Feedback, userId: string): PhraseKey | null {
    const isAuthor = after.consumerId === userId;
    if (!before) return isAuthor ? null : 'notice.feedback';
    if (isAuthor && after.rewards.length > before.rewards.length) return 'notice.reward';
    if (!isAuthor && after.state === 'resolved' && before.state !== 'resolved') return 'notice.resolved';
    return after.unreadCount > before.unreadCount ? 'notice.message' : null;
}
