import type { Feedback, FeedbackFilter } from '../schemas/feedback';

export const opinionTypes = ['praise', 'suggestion', 'criticism', 'complaint'] as const;
export type OpinionType = (typeof opinionTypes)[number];

export const feedbackStates = ['new', 'seen', 'in_conversation', 'resolved'] as const;
export type FeedbackState = (typeof feedbackStates)[number];

export const scores = [1, 2, 3, 4, 5] as const;

export const stateChanges = {
    open: { from: ['new'], to: 'seen' },
    message: { from: ['new', 'seen'], to: 'in_conversation' },
    resolve: { from: ['new', 'seen', 'in_conversation'], to: 'resolved' },
    reopen: { from: ['resolved'], to: 'in_conversation' }
} as const satisfies Record<string, { from: FeedbackState[]; to: FeedbackState }>;
export type StateChange = keyof typeof stateChanges;

export function stateAfter(state: FeedbackState, change: StateChange): FeedbackState {
    const { from, to } = stateChanges[change];
    return (from as readonly FeedbackState[]).includes(state) ? to : state;
}

/** What a badge counts: unread messages, and for the owner an item that was never opened. */
export function isUnread(feedback: Feedback, userId: string): boolean {
    return feedback.unreadCount > 0 || (feedback.state === 'new' && feedback.consumerId !== userId);
}

/** The app's side of `GET /feedback` filters, for items that arrive over the socket. */
export function matchesFilter(feedback: Feedback, filter: FeedbackFilter, userId: string): boolean {
    const fields = ['placeId', 'score', 'opinionType', 'state', 'needsReply'] as const;
    return (
        fields.every((field) => filter[field] === undefined || filter[field] === feedback[field]) &&
        (filter.unread === undefined || filter.unread === isUnread(feedback, userId))
    );
}
