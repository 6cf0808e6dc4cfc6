import { type ErrorCode, type ErrorDetail, type FieldProblem, problemOf, type Reward } from '@quietword/contract';

import type { ZodType } from 'zod';

/** `offline` stands for any call that got no answer from the server. */
export type FailureCode = ErrorCode | 'offline';

const TRANSIENT: FailureCode[] = ['offline', 'unavailable', 'internal', 'too_fast', 'unauthorized'];

export class ApiError extends Error {
    constructor(
        readonly code: FailureCode,
        readonly problems: FieldProblem[] = [],
        readonly feedbackId?: string,
        readonly reward?: Reward,
        /** The server's whole error. */
        readonly detail?: ErrorDetail
    ) {
        super(code);
    }

    static from(detail: ErrorDetail): ApiError {
        const { code, field, reason = 'not_allowed', limit, feedbackId, reward } = detail;
        return new ApiError(code, field ? [{ field, reason, limit }] : [], feedbackId, reward, detail);
    }

    /** The same call may work later. */
    get isTransient(): boolean {
        return TRANSIENT.includes(this.code);
    }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
    return error instanceof ApiError && codes.includes(error.code);
}

/** Throws what the server would answer, but for every bad field at once and without a round trip. */
export function assertValid(schema: ZodType, value: unknown): void {
    const { error } = schema.safeParse(value);
    if (error) throw new ApiError('invalid', error.issues.map(problemOf));
}
