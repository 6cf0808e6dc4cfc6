import { randomUUID } from 'node:crypto';

import {
    durations,
    EARTH_RADIUS_METRES,
    eventPhase,
    isAccurate,
    limits,
    positionRefusal,
    type RatingResult,
    type RouteInput
} from '@quietword/contract';

import { type FeedbackRow, preparedFeedback } from '../database/feedbackRows';
import { prepared, retrying } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { checkOwnPhoto } from '../photos/queries';
import { newRewardCode } from '../rewards/codes';
import { toReward } from '../rewards/view';
import { readAnswers, taggerFor } from './opinion';
import { toFeedback } from './view';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

type Rating = RouteInput<'submitFeedback'>['body'];
type Site = Pick<Row<'places'>, 'lat' | 'lng' | 'kind' | 'startsAt' | 'endsAt'>;

const interval = (ms: number): string => `${Math.round(ms)} milliseconds`;
const GAP = interval(durations.betweenRatingsMs);
// No way is longer than the one along a meridian and then a parallel, and a degree is longest on a great circle.
const SURELY_ON_SITE_DEGREES = (((limits.onSiteMetres - 1) / EARTH_RADIUS_METRES) * 180) / Math.PI;

const findSite = prepared<Site, [placeId: string]>(
    "select lat, lng, kind, starts_at, ends_at from places where id = $1 and status = 'active'"
);
const storeRating = preparedFeedback<[row: string, age: string, gap: string, rewardCode: string, reach: number | null]>(
    'submit_feedback($1, $2, $3, $4, $5)'
);
const findByClientId = preparedFeedback<[consumerId: string, clientId: string]>(
    'feedback_views',
    'consumer_id = $1 and client_id = $2'
);
const findRatingNear = prepared<{ id: string }, [consumerId: string, placeId: string, age: string, gap: string]>(
    'select id from rating_near($1, $2, now() - $3::interval, $4)'
);

async function checkOnSite(db: Db, { placeId, position, ageMs }: Rating): Promise<void> {
    const site = (await findSite(db, placeId))[0] ?? notFound();
    const refusal = positionRefusal(position, site);
    if (refusal) throw new ApiError(refusal);
    if (eventPhase(site, Date.now() - ageMs) !== 'running') throw new ApiError('outside_event_dates');
}

async function explainRefusal(db: Db, caller: Caller, { placeId, ageMs }: Rating): Promise<never> {
    const [earlier] = await findRatingNear(db, caller.id, placeId, interval(ageMs), GAP);
    throw earlier ? new ApiError('already_rated', { feedbackId: earlier.id }) : new ApiError('not_found');
}

async function rowOf({ db, detectLanguage }: Services, caller: Caller, rating: Rating): Promise<string> {
    const { placeId, photoId, text = '', position } = rating;
    const tag = taggerFor(detectLanguage, rating.languageHint ?? caller.language);
    if (photoId != null) await checkOwnPhoto(db, caller, photoId, 'photoId');
    const { answers, asked } = await readAnswers(db, placeId, rating.answers ?? {}, tag);
    return JSON.stringify({
        id: randomUUID(),
        client_id: rating.clientId,
        place_id: placeId,
        consumer_id: caller.id,
        score: rating.score,
        answers,
        asked,
        opinion_type: rating.opinionType,
        text,
        language: await tag(text),
        phrase_keys: rating.phraseKeys ?? [],
        photo_id: photoId,
        recommend: rating.recommend,
        consumer_lat: position.lat,
        consumer_lng: position.lng
    });
}

async function store(services: Services, caller: Caller, rating: Rating): Promise<FeedbackRow> {
    const { db } = services;
    if (rating.ageMs > durations.queuedRatingMs) throw new ApiError('too_old');
    const row = await rowOf(services, caller, rating);
    const tryToStore = async (reach: number | null): Promise<FeedbackRow | undefined> =>
        (await retrying(() => storeRating(db, row, interval(rating.ageMs), GAP, newRewardCode(), reach)))[0];

    // Most ratings are plainly on site, and take one round trip without a look at the place first.
    const stored = isAccurate(rating.position.accuracy) && (await tryToStore(SURELY_ON_SITE_DEGREES));
    if (stored) return stored;

    await checkOnSite(db, rating);
    return (await tryToStore(null)) ?? explainRefusal(db, caller, rating);
}

function resultOf(row: FeedbackRow): RatingResult {
    const reward = row.rewards?.find(({ automatic }) => automatic);
    return { feedback: toFeedback(row, row.consumerId), reward: reward ? toReward(reward) : null };
}

export async function submitFeedback(
    services: Services,
    caller: Caller,
    rating: Rating
): Promise<{ result: RatingResult; isRepeat: boolean }> {
    try {
        const row = await store(services, caller, rating);
        services.live.feedback('feedback:new', row);
        return { result: resultOf(row), isRepeat: false };
    } catch (error) {
        // A rating that was stored once stays accepted, though by now it may be too old or its place suspended.
        const [first] = error instanceof ApiError ? await findByClientId(services.db, caller.id, rating.clientId) : [];
        if (!first) throw error;
        return { result: resultOf(first), isRepeat: true };
    }
}
