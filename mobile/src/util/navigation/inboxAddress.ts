import { type FeedbackFilter, feedbackQuery } from '@quietword/contract';

const FIELDS = ['placeId', 'score', 'opinionType', 'state', 'needsReply', 'unread'] as const;

export const isInboxRoute = ({ name }: { name: string }): boolean => name === 'Inbox' || name === 'Thread';

/** The filters in an address. One that makes no sense is left out, and the others hold. */
export function filterIn(params: object = {}): FeedbackFilter {
    const given = params as Record<string, unknown>;
    const values = FIELDS.map((field) => [field, feedbackQuery.shape[field].safeParse(given[field]).data] as const);
    return Object.fromEntries(values.filter(([, value]) => value !== undefined && value !== false));
}

/** Names every field, so that a filter that was cleared leaves the address. */
export function paramsOf(filter: FeedbackFilter): Record<string, string | undefined> {
    return Object.fromEntries(FIELDS.map((field) => [field, filter[field]?.toString()]));
}
