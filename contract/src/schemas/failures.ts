import * as z from 'zod';

import { type ErrorCode, errorStatuses, fieldReasons } from '../errors';
import { rewardSchema } from './rewards';

export const errorSchema = z.object({
    code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional(),
    reason: z.enum(fieldReasons).optional(),
    limit: z.number().optional(),
    /** With `suspended`. */
    suspensionReason: z.string().optional(),
    /** With `already_rated`. */
    feedbackId: z.string().optional(),
    /** When a code is `already_used` or `expired`, so that its owner sees what it was and when it ended. */
    reward: rewardSchema.optional()
});
export type ErrorDetail = z.infer<typeof errorSchema>;
