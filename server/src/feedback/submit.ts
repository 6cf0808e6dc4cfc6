import { randomUUID } from 'node:crypto';

import {
    durations,
    type FeedbackKind,
    isAccurate,
    limits,
    type RatingResult,
    type RouteInput
} from '@quietword/contract';

import { type FeedbackRow, feedbackWhere } from '../database/feedbackRows';
import { retrying } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { intervalOf } from '../jobs/queue';
import { checkOwnPhoto } from '../photos/queries';
import { UNCONFIRMED_REWARDS_PER_DAY } from '../rewards/claims';
import { newRewardCode } from '../rewards/codes';
import { toReward } from '../rewards/view';
import { findSpot } from '../spots/spots';
import { problemsIn, readAnswers, taggerFor } from './opinion';
import { refusable } from './refusals';
import { toFeedback } from './view';

import type { Caller } from '../http/caller';
import type { Services } from '../services';

type Rating = RouteInput<'submitFeedback'>['body'];
type Call = RouteInput<'submitCall'>['body'];
type Draft = Partial<Rating> & Pick<Rating, 'clientId' | 'placeId' | 'ageMs'>;

export interface Submission {
    result: RatingResult;
    isRepeat: boolean;
}

const GAP = intervalOf(durations.betweenRatingsMs);

const storeFeedback = refusable<
    [
        draft: string,
        age: string,
        gap: string,
        reachMetres: number,
        spotCode: string | null,
        limitsCalls: boolean,
        deviceId: string | null,
        rewardCode: string,
        unconfirmedRewards: number | null
    ]
>('submit_feedback($1, $2, $3, $4, $5, $6, $7, $8, $9)');

const findByClientId = feedbackWhere<[consumerId: string, clientId: string]>('consumer_id = $1 and client_id = $2');

async function rowOf(services: Services, caller: Caller, kind: FeedbackKind, draft: Draft): Promise<string> {
    const { db, detectLanguage } = services;
    const { placeId, photoId, text = '', phraseKeys = [], position } = draft;
    const tag = taggerFor(detectLanguage, draft.languageHint ?? caller.language);
    if (photoId != null) await checkOwnPhoto(db, caller, photoId, 'photoId');
    const { answers, asked } = await readAnswers(db, placeId, draft.answers ?? {}, tag);
    const { problemKeys, latestProblem, holdsUrgent } = problemsIn(phraseKeys);
    return JSON.stringify({
        id: randomUUID(),
        client_id: draft.clientId,
        kind,
        place_id: placeId,
        consumer_id: caller.id,
        consumer_name: caller.displayName,
        score: draft.score,
        answers,
        asked,
        opinion_type: draft.opinionType,
        text,
        language: await tag(text),
        phrase_keys: phraseKeys,
        problem_keys: problemKeys,
        latest_problem: latestProblem,
        holds_urgent: holdsUrgent,
        photo_id: photoId,
        recommend: draft.recommend,
        consumer_lat: position?.lat,
        consumer_lng: position?.lng
    });
}

async function store(services: Services, caller: Caller, kind: FeedbackKind, draft: Draft): Promise<FeedbackRow> {
    const { db, settings } = services;
    const { ageMs, spotCode = null, deviceId = null } = draft;
    if (ageMs > durations.queuedRatingMs) throw new ApiError('too_old');
    const row = await rowOf(services, caller, kind, draft);
    const unconfirmedRewards = settings.RATE_LIMIT ? UNCONFIRMED_REWARDS_PER_DAY : null;
    const [age, reach] = [intervalOf(ageMs), limits.onSiteMetres];
    return retrying(() =>
        storeFeedback(
            db,
            row,
            age,
            GAP,
            reach,
            spotCode,
            settings.RATE_LIMIT,
            deviceId,
            newRewardCode(),
            unconfirmedRewards
        )
    );
}

function resultOf(row: FeedbackRow): RatingResult {
    const reward = row.rewards?.find(({ automatic }) => automatic);
    return {
        feedback: toFeedback(row, 'consumer'),
        reward: reward ? toReward(reward) : null,
        claimable: row.withheldReward === 'unconfirmed'
    };
}

/** What was stored once stays accepted, though by now it may be too old, its card revoked or its place closed. */
async function once(
    { db, live }: Services,
    caller: Caller,
    clientId: string,
    attempt: () => Promise<FeedbackRow>
): Promise<Submission> {
    try {
        const row = await attempt();
        live.feedback('feedback:new', row);
        return { result: resultOf(row), isRepeat: false };
    } catch (error) {
        const first = error instanceof ApiError && (await findByClientId(db, caller.id, clientId));
        if (!first) throw error;
        return { result: resultOf(first), isRepeat: true };
    }
}

export function submitRating(services: Services, caller: Caller, rating: Rating): Promise<Submission> {
    return once(services, caller, rating.clientId, async () => {
        if (!isAccurate(rating.position.accuracy)) throw new ApiError('poor_accuracy');
        return store(services, caller, 'rating', rating);
    });
}

export function submitCall(services: Services, caller: Caller, { position, ...call }: Call): Promise<Submission> {
    return once(services, caller, call.clientId, async () => {
        const { placeId } = (await findSpot(services.db, call.spotCode)) ?? notFound();
        const goodFix = position && isAccurate(position.accuracy) ? position : undefined;
        return store(services, caller, 'call', { ...call, placeId, position: goodFix });
    });
}
