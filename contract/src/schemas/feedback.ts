import * as z from 'zod';

import { failsAs } from '../errors';
import { limits, textLimits } from '../limits';
import { feedbackKinds, feedbackStates, opinionTypes, sides } from '../rules/feedbackStates';
import { placeKinds } from '../rules/placeKinds';
import {
    booleanInQuery,
    clientIdInput,
    idInput,
    languageInput,
    latitudeInput,
    longitudeInput,
    numberInQuery,
    pageOf,
    pageQuery,
    phraseKeyInput,
    time,
    timeInput,
    writtenText
} from './fields';
import { messageSchema } from './messages';
import { wordingSchema } from './places';
import { rewardSchema, threadRewardSchema, withheldRewardSchema } from './rewards';
import { spotCodeInput, spotNameSchema } from './spots';

export type Answer = number | boolean | string;
export type Answers = Record<string, Answer>;

/** Something that happened in a thread, shown between its messages. */
export const threadLineSchema = z.object({
    kind: z.enum(['resolved', 'reopened', 'taken', 'handled']),
    side: z.enum(sides),
    /** Who did it for the business. Null for the consumer, and once that account is deleted. */
    name: z.string().nullable(),
    /** The `seq` of the message that it follows, or 0. */
    afterSeq: z.number(),
    at: time
});
export type ThreadLine = z.infer<typeof threadLineSchema>;

export const feedbackSchema = z.object({
    id: z.string(),
    clientId: z.string(),
    /** Rises with every change, so that the later of two copies can be told. */
    version: z.number(),
    /** A call has no score, opinion type, recommendation or position. */
    kind: z.enum(feedbackKinds),
    placeId: z.string(),
    placeName: z.string(),
    placeKind: z.enum(placeKinds),
    placeLogoUrl: z.string().nullable(),
    consumerId: z.string(),
    /** Empty for a guest. */
    consumerName: z.string(),
    spot: spotNameSchema.nullable(),
    score: z.number().nullable(),
    answers: z.record(z.string(), z.union([z.number(), z.boolean(), z.string()])),
    /** The answered questions as they were worded, in order, with the language of each text answer. */
    asked: z.array(wordingSchema.extend({ answerLanguage: z.string().nullable() })),
    opinionType: z.enum(opinionTypes).nullable(),
    text: z.string(),
    language: z.string(),
    phraseKeys: z.array(z.string()),
    photoUrl: z.string().nullable(),
    recommend: z.boolean().nullable(),
    // The position is shown to its author only.
    consumerLat: z.number().optional(),
    consumerLng: z.number().optional(),
    state: z.enum(feedbackStates),
    /** A complaint, a score of 2 or less, a call, or a thread in which the consumer sent a problem phrase. */
    isProblem: z.boolean(),
    /** The key of the consumer's last problem phrase. Of several sent together, an urgent one. */
    latestProblem: z.string().nullable(),
    /** It holds a phrase about health or safety, and is neither handled nor resolved. */
    urgent: z.boolean(),
    needsReply: z.boolean(),
    /** When the consumer's first unanswered word arrived. Null unless it needs a reply. */
    waitingSince: time.nullable(),
    /** When somebody at the business first opened it. */
    seenAt: time.nullable(),
    firstReplyAt: time.nullable(),
    takenBy: z.object({ userId: z.string(), displayName: z.string() }).nullable(),
    handledAt: time.nullable(),
    /** The latest 50, oldest first. */
    lines: z.array(threadLineSchema),
    messageCount: z.number(),
    /** Its text is shortened. */
    lastMessage: messageSchema
        .pick({ senderId: true, side: true, text: true, phraseKey: true, phraseValue: true })
        .nullable(),
    /** Each party has read the other's messages up to this `seq`. */
    consumerReadSeq: z.number(),
    ownerReadSeq: z.number(),
    /** Messages that the reader's side has not read. */
    unreadCount: z.number(),
    /** The other side has done something since the reader's side last looked. Never for an operator. */
    unread: z.boolean(),
    blockedByConsumer: z.boolean(),
    blockedByOwner: z.boolean(),
    otherSideSuspended: z.boolean(),
    rewards: z.array(threadRewardSchema),
    /** Why it earned no automatic reward. For its author only. */
    withheldReward: withheldRewardSchema.nullable(),
    ratedAt: time,
    createdAt: time,
    /** The last message, given reward, resolution or reopening, or else its arrival. */
    movedAt: time,
    updatedAt: time
});
export type Feedback = z.infer<typeof feedbackSchema>;

const score = z.int().min(1).max(5);

const positionInput = z.object({ lat: latitudeInput, lng: longitudeInput, accuracy: z.number() });
export type Position = z.infer<typeof positionInput>;

const opinionInput = z.object({
    score,
    answers: z
        .record(idInput, z.union([writtenText(textLimits.answer), score, z.boolean()]))
        .refine(
            (answers) => Object.keys(answers).length <= 2 * limits.questionsPerPlace,
            failsAs('too_many', 2 * limits.questionsPerPlace)
        )
        .optional(),
    opinionType: z.enum(opinionTypes),
    text: writtenText(textLimits.feedback).optional(),
    languageHint: languageInput.optional(),
    phraseKeys: z.array(phraseKeyInput).max(limits.phrasesPerFeedback).optional(),
    photoId: idInput.nullish(),
    recommend: z.boolean()
});

/** How long ago the consumer submitted it. */
const ageMs = z.number().min(0).default(0);

export const ratingInput = opinionInput.extend({
    clientId: clientIdInput,
    placeId: idInput,
    /** One that is revoked, or another place's, is ignored. */
    spotCode: spotCodeInput.nullish(),
    /** Random, and kept by the device: it earns one automatic reward per place and day. */
    deviceId: z.guid().optional(),
    position: positionInput,
    ageMs
});
export type RatingInput = z.input<typeof ratingInput>;

export const callInput = opinionInput
    .pick({ text: true, languageHint: true, phraseKeys: true, photoId: true })
    .extend({
        clientId: clientIdInput,
        spotCode: spotCodeInput,
        /** None is needed, but a good one that is far away refuses the call. It is not stored. */
        position: positionInput.nullish(),
        ageMs
    })
    .refine(({ text, phraseKeys, photoId }) => text?.trim() || phraseKeys?.length || photoId, {
        ...failsAs('required'),
        path: ['text']
    });
export type CallInput = z.input<typeof callInput>;

export const callResultSchema = z.object({ feedback: feedbackSchema });

/** `upTo` is the `movedAt` that the reader saw. Sent late, it leaves a newer move unread. */
export const sightingInput = z.object({ upTo: timeInput.optional() });

export const latePhotoInput = z.object({ photoId: idInput });

/** Without `from`, a thread that somebody has stays theirs. To take over, name them. */
export const takeInput = z.object({ from: idInput.optional() });

export const feedbackChangeInput = opinionInput.partial();

export const ratingResultSchema = z.object({
    feedback: feedbackSchema,
    reward: rewardSchema.nullable(),
    /** The automatic reward waits for a confirmed address. */
    claimable: z.boolean()
});
export type RatingResult = z.infer<typeof ratingResultSchema>;

const feedbackFilter = z
    .object({
        placeId: idInput,
        score: numberInQuery(score),
        opinionType: z.enum(opinionTypes),
        state: z.enum(feedbackStates),
        needsReply: booleanInQuery,
        unread: booleanInQuery
    })
    .partial();
export type FeedbackFilter = z.infer<typeof feedbackFilter>;

export const feedbackQuery = pageQuery.extend({ ...feedbackFilter.shape, since: z.string().max(200).optional() });

/** Ordered by `createdAt`, then `id`, newest first. With `since`, it holds changes and `nextCursor` is null. */
export const feedbackListSchema = pageOf(feedbackSchema).extend({
    syncToken: z.string(),
    deletedIds: z.array(z.string()).optional(),
    more: z.boolean().optional()
});

export const inboxSummaryQuery = z.object({ placeId: idInput.optional() });

/** Of the problems of the last 30 days. */
export const inboxSummarySchema = z.object({
    count: z.number(),
    medianFirstReplyMs: z.number().nullable(),
    resolvedShare: z.number().nullable(),
    /** Handled or resolved. */
    settledShare: z.number().nullable()
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

/** Of all that needs a reply. `since` is when the longest wait began. */
export const waitingSchema = z.object({ count: z.number(), urgentCount: z.number(), since: time.nullable() });
export type Waiting = z.infer<typeof waitingSchema>;

export const waitingQuery = pageQuery.extend(inboxSummaryQuery.shape);

export const unreadSchema = z.object({ count: z.number() });
