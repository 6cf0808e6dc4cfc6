import * as z from 'zod';

import { textLimits } from '../limits';
import { placeStatuses } from '../rules/placeKinds';
import { userSchema } from './accounts';
import { booleanInQuery, pageQuery, requiredText, time, writtenText } from './fields';
import { placeSchema, searchInput } from './places';

const optionalReason = writtenText(textLimits.reason).nullish();

export const placeReviewInput = z.object({ status: z.enum(['active', 'suspended']), reason: optionalReason });

export const flagInput = z.object({ reason: requiredText(textLimits.reason) });

export const userReviewInput = z.object({ suspended: z.boolean(), reason: optionalReason });

export const placeQueueQuery = pageQuery.extend({
    status: z.enum(placeStatuses).optional(),
    q: searchInput.optional()
});

export const userQueueQuery = pageQuery.extend({ suspended: booleanInQuery.optional(), q: searchInput.optional() });

export const queuedPlaceSchema = placeSchema.extend({
    ownerName: z.string(),
    ownerEmail: z.string().nullable(),
    ownerSuspended: z.boolean()
});
export type QueuedPlace = z.infer<typeof queuedPlaceSchema>;

export const queuedUserSchema = userSchema
    .pick({ id: true, role: true, displayName: true, email: true, createdAt: true })
    .extend({ suspended: z.boolean() });
export type QueuedUser = z.infer<typeof queuedUserSchema>;

export const flagSchema = z.object({
    id: z.string(),
    /** Users raise the first two. The server raises the others: on edits of an approved place, and on a burst of ratings. */
    kind: z.enum(['place', 'thread', 'renamed', 'moved', 'burst']),
    /** The user's words. For `renamed` it is the former name, and for `moved` the former coordinates. */
    reason: z.string(),
    placeId: z.string(),
    placeName: z.string(),
    /** Where the place is now. */
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    feedbackId: z.string().nullable(),
    reporterName: z.string().nullable(),
    against: z.enum(['consumer', 'business']),
    /** The other party of the thread, or the place's owner. Null for a burst, and once that account is deleted. */
    accusedId: z.string().nullable(),
    accusedName: z.string().nullable(),
    /** A burst's new accounts and guests, and the average of their ratings of the place. */
    group: z.object({ size: z.number(), averageScore: z.number().nullable(), suspended: z.boolean() }).nullable(),
    createdAt: time
});
export type Flag = z.infer<typeof flagSchema>;
