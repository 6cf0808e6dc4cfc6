import { type FeedbackRow, preparedFeedback } from '../database/feedbackRows';
import { ApiError } from '../http/errors';

import type { Db } from '../database/tables';
import type { ErrorCode } from '@quietword/contract';

interface Refusal {
    code: ErrorCode;
    feedbackId?: string;
    retryAfterSeconds?: number;
}

/** Calls a database function that gives a feedback, or says why it refused. A refusal is thrown as the API's error. */
export function refusable<Values extends unknown[], Result = FeedbackRow>(
    call: string
): (db: Db, ...values: Values) => Promise<Result> {
    const run = preparedFeedback<Values>(`select ${call} as packed`);
    return async (db, ...values) => {
        const row: (FeedbackRow & { refusal?: Refusal }) | undefined = await run(db, ...values);
        if (row?.refusal) throw new ApiError(row.refusal.code, row.refusal);
        return row as Result;
    };
}
