import * as z from 'zod';

import { failsAs } from '../errors';
import { limits, textLimits } from '../limits';
import { feedbackStates, opinionTypes } from '../rules/feedbackStates';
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
    writtenText
} from './fields';
import { wordingSchema } from './places';
import { rewardSchema, threadRewardSchema } from './rewards';

export type Answer = number | boolean | string;
export type Answers = Record<string, Answer>;

export const feedbackSchema = z.object({
    id: z.string(),
    clientId: z.string(),
    /** Rises with every change, so that the later of two copies can be told. */
    version: z.number(),
    placeId: z.string(),
    placeName: z.string(),
    placeLogoUrl: z.string().nullable(),
    consumerId: z.string(),
    consumerName: z.string(),
    score: z.number(),
    answers: z.record(z.string(), z.union([z.number(), z.boolean(), z.string()])),
    /** The answered questions as they were worded, in order, with the language of each text answer. */
    asked: z.array(wordingSchema.extend({ answerLanguage: z.string().nullable() })),
    opinionType: z.enum(opinionTypes),
    text: z.string(),
    language: z.string(),
    phraseKeys: z.array(z.string()),
    photoUrl: z.string().nullable(),
    recommend: z.boolean(),
    // The position is shown to its author only.
    consumerLat: z.number().optional(),
    consumerLng: z.number().optional(),
    state: z.enum(feedbackStates),
    needsReply: z.boolean(),
    /** When the consumer's first unanswered word arrived. Null unless it needs a reply. */
    waitingSince: time.nullable(),
    firstReplyAt: time.nullable(),
    messageCount: z.number(),
    /** Its text is shortened. */
    lastMessage: z.object({ senderId: z.string(), text: z.string(), phraseKey: z.string().nullable() }).nullable(),
    /** Each party has read the other's messages up to this `seq`. */
    consumerReadSeq: z.number(),
    ownerReadSeq: z.number(),
    unreadCount: z.number(),
    blockedByConsumer: z.boolean(),
    blockedByOwner: z.boolean(),
    rewards: z.array(threadRewardSchema),
    ratedAt: time,
    createdAt: time,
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

export const ratingInput = opinionInput.extend({
    clientId: clientIdInput,
    placeId: idInput,
    position: positionInput,
    /** How long ago the consumer submitted it. */
    ageMs: z.number().min(0).default(0)
});
export type RatingInput = z.input<typeof ratingInput>;

export const feedbackChangeInput = opinionInput.partial();

export const ratingResultSchema = z.object({ feedback: feedbackSchema, reward: rewardSchema.nullable() });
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

/** Over the last 30 days. */
export const inboxSummarySchema = z.object({
    count: z.number(),
    medianFirstReplyMs: z.number().nullable(),
    resolvedShare: z.number().nullable()
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;
