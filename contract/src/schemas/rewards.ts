import * as z from 'zod';

import { failsAs, type FieldProblem } from '../errors';
import { limits, textLimits } from '../limits';
import { currencyDecimals } from '../rules/currencies';
import { plainRewardCode } from '../rules/rewards';
import { idInput, lineOfText, time, writtenText } from './fields';

export const offerKinds = ['percent', 'fixed', 'gift'] as const;
export type OfferKind = (typeof offerKinds)[number];

const rewardStates = ['issued', 'redeemed', 'expired'] as const;
export type RewardState = (typeof rewardStates)[number];

/** Why a rating has no automatic reward. `unconfirmed` is the one that a confirmed address ends. */
export const withheldRewardSchema = z.enum(['unconfirmed', 'already_rewarded', 'sold_out']);
export type WithheldReward = z.infer<typeof withheldRewardSchema>;

const termsSchema = z.object({
    title: z.string(),
    description: z.string(),
    /** Of the title and the description. */
    language: z.string().optional(),
    kind: z.enum(offerKinds),
    value: z.number(),
    currency: z.string().nullable()
});
export type RewardTerms = z.infer<typeof termsSchema>;

export const offerSchema = termsSchema.extend({
    id: z.string(),
    placeId: z.string(),
    expiryDays: z.number(),
    /** Null means unlimited. */
    stock: z.number().nullable(),
    auto: z.boolean(),
    active: z.boolean(),
    /** On a place's page: the caller has had this place's automatic reward within a day, so a rating earns none. */
    alreadyEarned: z.boolean().optional()
});
export type RewardOffer = z.infer<typeof offerSchema>;

/** A reward as its thread shows it, without the code. */
export const threadRewardSchema = termsSchema.extend({
    id: z.string(),
    state: z.enum(rewardStates),
    /** Earned by the rating, and not given by a person. */
    automatic: z.boolean().optional(),
    issuedAt: time,
    expiresAt: time
});
export type ThreadReward = z.infer<typeof threadRewardSchema>;

export const rewardSchema = threadRewardSchema.extend({
    offerId: z.string().nullable(),
    feedbackId: z.string().nullable(),
    consumerId: z.string(),
    placeId: z.string().nullable(),
    placeName: z.string(),
    code: z.string(),
    redeemedAt: time.nullable(),
    /** Set when it ended early, because the place was deleted. */
    expiredReason: z.enum(['place_closed']).nullable(),
    // The wallet and Redeem have the rest.
    placeAddress: z.string().nullish(),
    /** It can't be redeemed while its holder or the place's owner is suspended. */
    paused: z.boolean().optional(),
    /** For the business only. */
    redeemedByName: z.string().nullish()
});
export type Reward = z.infer<typeof rewardSchema>;

export const offerInput = z.object({
    title: lineOfText(textLimits.offerTitle),
    description: writtenText(textLimits.offerDescription).optional(),
    kind: z.enum(offerKinds),
    value: z.number().min(0).max(limits.largestAmount).nullish(),
    currency: z
        .string()
        .trim()
        .normalize('NFKC')
        .toUpperCase()
        .refine((code) => currencyDecimals(code) !== null, failsAs('not_currency'))
        .nullish(),
    expiryDays: z.int().min(1).max(limits.longestExpiryDays),
    stock: z.int().min(0).max(limits.largestAmount).nullish(),
    auto: z.boolean(),
    /** Sending the same one again gets the first offer. */
    clientId: z.guid().optional()
});

export const offerChangeInput = offerInput.omit({ clientId: true }).extend({ active: z.boolean() }).partial();

/** Checked on the whole offer, after a change has been merged into it. */
export function offerProblem(
    offer: Pick<z.infer<typeof offerInput>, 'kind' | 'value' | 'currency'>
): FieldProblem | null {
    const { kind, value, currency } = offer;
    if (kind === 'gift') return null;
    if (!value) return { field: 'value', reason: value === 0 ? 'not_above_zero' : 'required' };
    if (kind === 'percent' && value > 100) return { field: 'value', reason: 'too_big', limit: 100 };
    const decimals = (kind === 'fixed' && currency ? currencyDecimals(currency.trim().toUpperCase()) : null) ?? 2;
    return Number(value.toFixed(decimals)) === value ? null : { field: 'value', reason: 'too_precise' };
}

/** Sending the same `clientId` again gets the first reward. */
export const grantInput = z.object({ offerId: idInput, clientId: z.guid().optional() });

export const redeemInput = z.object({
    code: z
        .string()
        .overwrite(plainRewardCode)
        .refine(
            (code) => code.length === limits.rewardCodeLength && /^[A-Z0-9]+$/.test(code),
            failsAs('not_reward_code', limits.rewardCodeLength)
        )
});
