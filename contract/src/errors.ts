import type * as z from 'zod';

export const errorStatuses = {
    invalid: 400,
    wrong_code: 400,
    unauthorized: 401,
    wrong_credentials: 401,
    link_expired: 401,
    forbidden: 403,
    suspended: 403,
    blocked: 403,
    sign_in_again: 403,
    not_found: 404,
    email_taken: 409,
    already_rated: 409,
    locked: 409,
    already_used: 409,
    expired: 409,
    out_of_stock: 409,
    unconfirmed: 409,
    outdated: 409,
    limit_reached: 409,
    too_large: 413,
    too_far: 422,
    poor_accuracy: 422,
    outside_event_dates: 422,
    too_old: 422,
    too_fast: 429,
    internal: 500,
    mail_failed: 502,
    unavailable: 503,
    storage_full: 507
} as const;
export type ErrorCode = keyof typeof errorStatuses;

/** Why a field is `invalid`, as a code that the app puts into the reader's language. */
export const fieldReasons = [
    'required',
    'too_long',
    'too_short',
    'too_big',
    'too_small',
    'too_many',
    'not_email',
    'not_number',
    'not_whole_number',
    'ambiguous_number',
    'not_coordinates',
    'not_date',
    'ends_before_start',
    'not_time_zone',
    'not_currency',
    'not_reward_code',
    'not_image',
    'short_link',
    'ambiguous_direction',
    'too_precise',
    'not_above_zero',
    'not_labels',
    'wrong_password',
    'not_allowed'
] as const;
export type FieldReason = (typeof fieldReasons)[number];

export interface FieldProblem {
    /** A dotted path, such as `questions.2.text`. */
    field: string;
    reason: FieldReason;
    limit?: number;
}

/** Options for a zod refinement, so that its failure carries a reason. */
export function failsAs(reason: FieldReason, limit?: number): { message: string; params: Omit<FieldProblem, 'field'> } {
    const words = reason.replaceAll('_', ' ');
    return { message: limit === undefined ? words : `${words} (limit ${limit})`, params: { reason, limit } };
}

export function problemOf(issue: z.core.$ZodIssue): FieldProblem {
    const field = issue.path.join('.');
    switch (issue.code) {
        case 'custom':
            return { field, reason: 'not_allowed', ...issue.params };
        case 'too_big': {
            const reason = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_big';
            return { field, reason, limit: Number(issue.maximum) };
        }
        case 'too_small':
            return {
                field,
                reason: issue.origin === 'string' ? 'too_short' : 'too_small',
                limit: Number(issue.minimum)
            };
        case 'invalid_type':
            return { field, reason: issue.expected === 'int' ? 'not_whole_number' : 'required' };
        case 'invalid_format':
            return { field, reason: issue.format === 'datetime' ? 'not_date' : 'not_allowed' };
        case 'invalid_union': {
            const fitsNoType = issue.errors.every(([first]) => first?.code === 'invalid_type');
            return { field, reason: fitsNoType ? 'required' : 'not_allowed' };
        }
        default:
            return { field, reason: 'not_allowed' };
    }
}
