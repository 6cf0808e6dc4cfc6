import type { Feedback, FeedbackFilter } from '../schemas/feedback';
import type { Role } from './roles';

export const feedbackKinds = ['rating', 'call'] as const;
export type FeedbackKind = (typeof feedbackKinds)[number];

export const opinionTypes = ['praise', 'suggestion', 'criticism', 'complaint'] as const;
export type OpinionType = (typeof opinionTypes)[number];

export const feedbackStates = ['new', 'seen', 'in_conversation', 'resolved'] as const;
export type FeedbackState = (typeof feedbackStates)[number];

export const scores = [1, 2, 3, 4, 5] as const;

/** The two ends of a thread. The business is the place's owner and team. */
export const sides = ['consumer', 'business'] as const;
export type Side = (typeof sides)[number];

/** A role is chosen once, so a user is on the same side of all their threads. An operator is on neither. */
export function sideOf({ role }: { role: Role | null }): Side | null {
    return role === 'operator' ? null : role;
}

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

/** The app's side of `GET /feedback` filters, for items that arrive over the socket. */
export function matchesFilter(feedback: Feedback, filter: FeedbackFilter): boolean {
    const fields = ['placeId', 'score', 'opinionType', 'state', 'needsReply', 'unread'] as const;
    return fields.every((field) => filter[field] === undefined || filter[field] === feedback[field]);
}

/** The order of what needs a reply: urgent first, then the longest wait. */
export function mostPressingFirst(a: Feedback, b: Feedback): number {
    const keyOf = ({ urgent, waitingSince, id }: Feedback): string => `${Number(!urgent)} ${waitingSince} ${id}`;
    return Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));
}
