import { type ErrorCode, type ErrorDetail, errorStatuses, type FieldProblem, problemOf } from '@quietword/contract';

import { DatabaseUnavailable } from '../database/engine';

import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';

const MESSAGES: Record<ErrorCode, string> = {
    invalid: 'The request is not valid.',
    unauthorized: 'Sign in first.',
    wrong_credentials: 'The e-mail address or the password is wrong.',
    link_expired: 'This sign-in link has expired or was already used.',
    forbidden: 'This account may not do that.',
    suspended: 'This account is suspended.',
    blocked: 'Messages between this guest and this place are blocked.',
    not_found: 'Not found.',
    email_taken: 'This e-mail address already has an account.',
    already_rated: 'You have rated this place within 24 hours.',
    locked: 'This can no longer be changed.',
    already_used: 'Already used.',
    expired: 'This has expired.',
    out_of_stock: 'This offer is out of stock.',
    too_large: 'The request is too large.',
    too_far: 'You are too far from this place.',
    poor_accuracy: 'Move outdoors to confirm you are here.',
    outside_event_dates: 'This event takes ratings only while it runs.',
    too_old: 'This rating waited too long to be sent.',
    too_fast: 'Too many requests. Try again shortly.',
    wrong_code: 'The code is wrong, or has expired.',
    sign_in_again: 'Sign in again to do this.',
    unconfirmed: 'This address has an account that never confirmed it.',
    outdated: 'This was changed elsewhere in the meantime.',
    limit_reached: 'The limit for these has been reached.',
    mail_failed: 'The mail server did not take the mail.',
    storage_full: 'The server has no room for this.',
    internal: 'Something failed on the server.',
    unavailable: 'The server is unavailable. Try again shortly.'
};

/** An answer that the caller is meant to get, as opposed to a fault. */
export class ApiError extends Error {
    readonly detail: ErrorDetail;
    readonly retryAfterSeconds?: number;

    constructor(code: ErrorCode, extra: Partial<Omit<ErrorDetail, 'code'>> & { retryAfterSeconds?: number } = {}) {
        super(code);
        const { retryAfterSeconds, ...detail } = extra;
        this.detail = { code, message: MESSAGES[code], ...detail };
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

export function invalid(problem: FieldProblem, words = problem.reason.replaceAll('_', ' ')): ApiError {
    const field = problem.field.slice(0, 200) || 'body';
    return new ApiError('invalid', { ...problem, field, message: `${field}: ${words}` });
}

export function notFound(): never {
    throw new ApiError('not_found');
}

export function validated<Value>(schema: z.ZodType<Value>, input: unknown): Value {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const issue = result.error.issues[0] as z.core.$ZodIssue;
    throw invalid(problemOf(issue), issue.message);
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isId(text: string): boolean {
    return UUID.test(text);
}

const FOREIGN_KEY_VIOLATION = '23503';

/** What the caller is told about any failure. Faults are logged here. */
export function apiErrorOf(error: unknown, log: FastifyBaseLogger): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof DatabaseUnavailable) {
        log.warn({ code: error.code }, error.message);
        return new ApiError('unavailable', { retryAfterSeconds: 1 });
    }

    const { code, routine, statusCode = 500 } = error as { code?: string; routine?: string; statusCode?: number };
    // An id that is no UUID names nothing, and neither does one whose row was deleted a moment ago.
    if (routine === 'string_to_uuid' || code === FOREIGN_KEY_VIOLATION) return new ApiError('not_found');
    if (statusCode === 413) return new ApiError('too_large');
    if (statusCode === 403 || statusCode === 404 || statusCode === 414) return new ApiError('not_found');
    if (statusCode < 500) return invalid({ field: 'request', reason: 'not_allowed' }, 'malformed');

    log.error({ err: error }, 'A request failed');
    return new ApiError('internal');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { detail, retryAfterSeconds } = apiErrorOf(error, request.log);
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    void reply.code(errorStatuses[detail.code]).type('application/json').send({ error: detail });
}
