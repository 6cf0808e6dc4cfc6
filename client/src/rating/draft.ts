import {
    type Answers,
    durations,
    type Feedback,
    fitsCharacters,
    type OpinionType,
    phraseGroup,
    type PhraseKey,
    textLimits,
    type Wording
} from '@quietword/contract';

import { type Fix, isYoungerThan, type Presence } from '../location/presence';

export type Step = 'score' | 'questions' | 'opinion' | 'recommend';

/** What the user says, in a new rating or an edit. */
export interface Opinion {
    score: number | null;
    answers: Answers;
    /** Null follows the score. */
    opinionType: OpinionType | null;
    text: string;
    phraseKeys: string[];
    recommend: boolean | null;
}

export interface RatingDraft extends Opinion {
    clientId: string;
    fix: Fix | null;
    photoUri: string | null;
}

export const emptyDraft: Omit<RatingDraft, 'clientId'> = {
    score: null,
    answers: {},
    opinionType: null,
    text: '',
    phraseKeys: [],
    recommend: null,
    fix: null,
    photoUri: null
};

export const draftKey = (placeId: string): string => `rating.${placeId}`;

/** The draft that names a place while the picker is open for its rating. */
export const PICKING_PHOTO_FOR = 'pickingPhotoFor';

export function stepsOf(hasQuestions: boolean): Step[] {
    return hasQuestions ? ['score', 'questions', 'opinion', 'recommend'] : ['score', 'opinion', 'recommend'];
}

/** An address can name any step, but the stars come first and an empty questionnaire is skipped. */
export function stepToShow(wanted: string | undefined, hasQuestions: boolean, score: number | null): Step {
    if (wanted === undefined || score === null) return 'score';
    return stepsOf(hasQuestions).find((step) => step === wanted) ?? 'opinion';
}

/** A questionnaire of one choice is done with one tap. */
export function answersOnlyChoice([only, ...more]: Wording[], answers: Answers): boolean {
    return only !== undefined && more.length === 0 && only.type !== 'text' && only.id in answers;
}

export function opinionTypeOf({ opinionType, score }: Opinion): OpinionType {
    if (opinionType) return opinionType;
    if (score === null || score === 3) return 'suggestion';
    return score < 3 ? 'complaint' : 'praise';
}

/** The group that suits the score comes first. */
export function phrasesFor(score: number | null): PhraseKey[] {
    const groups = [phraseGroup('problem'), phraseGroup('compliment')];
    return (score !== null && score > 3 ? groups.reverse() : groups).flat();
}

export function givenAnswers(answers: Answers): Answers {
    return Object.fromEntries(
        Object.entries(answers).filter(([, answer]) => typeof answer !== 'string' || answer.trim() !== '')
    );
}

/** The first step whose text is over its limit. */
export function overlongStep({ answers, text }: Opinion): Step | null {
    const isOverlong = (answer: unknown): boolean =>
        typeof answer === 'string' && !fitsCharacters(answer, textLimits.answer);
    if (Object.values(answers).some(isOverlong)) return 'questions';
    return fitsCharacters(text, textLimits.feedback) ? null : 'opinion';
}

/** A draft's own fix stands in for a fresh one for a while, so that a slow typist indoors can still send. */
export function presenceWithDraft(presence: Presence, kept: Fix | null, deviceNow: number): Presence {
    if (presence.kind === 'here' || presence.kind === 'upcoming' || presence.kind === 'ended') return presence;
    return kept && isYoungerThan(kept, durations.draftFixMs, deviceNow) ? { kind: 'here', fix: kept } : presence;
}

/** The feedback that stops another rating of this place. */
export function recentFeedback(all: Iterable<Feedback>, placeId: string, now: number): Feedback | undefined {
    return [...all].find(
        (feedback) => feedback.placeId === placeId && now - Date.parse(feedback.ratedAt) < durations.betweenRatingsMs
    );
}

/** Adds words to what is already typed, once. */
export function joinWords(typed: string, words: string): string {
    return typed.includes(words) ? typed : [typed, words].filter(Boolean).join('\n');
}
