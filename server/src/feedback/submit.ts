import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { durations, eventPhase, positionRefusal, type RatingResult, type RouteInput } from '@quietword/contract';

import { prepared, retrying } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { checkOwnPhoto } from '../photos/queries';
import { newRewardCode } from '../rewards/codes';
import { toReward } from '../rewards/view';
import { readAnswers, taggerFor } from './opinion';
import { type FeedbackRow, toFeedback } from './view';

import type { Caller } from '../accounts/callers';
import type { Db, Row } from '../database/tables';
import type { Services } from '../services';

type Rating = RouteInput<'submitFeedback'>['body'];
type Site = Pick<Row<'places'>, 'lat' | 'lng' | 'kind' | 'startsAt' | 'endsAt'>;

const interval = (ms: number): string => `${Math.round(ms)} milliseconds`;
const GAP = interval(durations.betweenRatingsMs);

const findSite = prepared<Site, [placeId: string]>(
    "select lat, lng, kind, starts_at, ends_at from places where id = $1 and status = 'active'"
);
const storeRating = prepared<FeedbackRow, [row: string, age: string, gap: string, rewardCode: string]>(
    'select * from submit_feedback($1, $2, $3, $4)'
);
const findByClientId = prepared<FeedbackRow, [consumerId: string, clientId: string]>(
    'select * from feedback_views where consumer_id = $1 and client_id = $2'
);
const findRatingNear = prepared<{ id: string }, [consumerId: string, placeId: string, age: string, gap: string]>(
    'select id from rating_near($1, $2, now() - $3::interval, $4) order by rated_at desc limit 1'
);

function checkOnSite(site: Site, { position, ageMs }: Rating): void {
    if (ageMs > durations.queuedRatingMs) throw new ApiError('too_old');
    const refusal = positionRefusal(position, site);
    if (refusal) throw new ApiError(refusal);
    if (eventPhase(site, Date.now() - ageMs) !== 'running') throw new ApiError('outside_event_dates');
}

async function explainRefusal(db: Db, caller: Caller, { placeId, ageMs }: Rating): Promise<never> {
    const [earlier] = await findRatingNear(db, caller.id, placeId, interval(ageMs), GAP);
    throw earlier ? new ApiError('already_rated', { feedbackId: earlier.id }) : new ApiError('not_found');
}

async function store({ db, detectLanguage }: Services, caller: Caller, rating: Rating): Promise<FeedbackRow> {
    const { placeId, photoId, text = '', position } = rating;
    const tag = taggerFor(detectLanguage, rating.languageHint ?? caller.language);
    // The language is worked out while the database looks for the place.
    const [[site], language] = await Promise.all([findSite(db, placeId), setImmediate(text).then(tag)]);
    checkOnSite(site ?? notFound(), rating);
    if (photoId != null) await checkOwnPhoto(db, caller, photoId, 'photoId');

    const row = JSON.stringify({
        ...(await readAnswers(db, placeId, rating.answers ?? {}, tag)),
        id: randomUUID(),
        client_id: rating.clientId,
        place_id: placeId,
        consumer_id: caller.id,
        score: rating.score,
        opinion_type: rating.opinionType,
        text,
        language,
        phrase_keys: rating.phraseKeys ?? [],
        photo_id: photoId,
        recommend: rating.recommend,
        consumer_lat: position.lat,
        consumer_lng: position.lng
    });
    const [stored] = await retrying(() => storeRating(db, row, interval(rating.ageMs), GAP, newRewardCode()));
    return stored ?? explainRefusal(db, caller, rating);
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
