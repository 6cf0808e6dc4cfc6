import {
    type Answers,
    durations,
    type Feedback,
    fitsCharacters,
    type OpinionType,
    type RewardTerms,
    textLimits,
    type Wording
} from '@quietword/contract';

import type { KeptFix } from './keptFix';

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
    fix: KeptFix | null;
    photoUri: string | null;
    /** The card that it was begun from. */
    spotCode?: string;
    /** The automatic offer that was on screen when it was begun. */
    promised?: RewardTerms;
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

export const DRAFT_PREFIX = 'rating.';
export const draftKey = (placeId: string): string => DRAFT_PREFIX + placeId;
export const editKey = (feedbackId: string): string => `edit.${feedbackId}`;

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

export function givenAnswers(answers: Answers): Answers {
    return Object.fromEntries(
        Object.entries(answers).filter(([, answer]) => typeof answer !== 'string' || answer.trim() !== '')
    );
}

/** Answers outlive their questions in a draft, and what the guest can't see must not be sent. */
export function answersAmong(questionIds: string[], answers: Answers): Answers {
    return Object.fromEntries(Object.entries(answers).filter(([id]) => questionIds.includes(id)));
}

/** The first step whose text is over its limit. */
export function overlongStep({ answers, text }: Opinion): Step | null {
    const isOverlong = (answer: unknown): boolean =>
        typeof answer === 'string' && !fitsCharacters(answer, textLimits.answer);
    if (Object.values(answers).some(isOverlong)) return 'questions';
    return fitsCharacters(text, textLimits.feedback) ? null : 'opinion';
}

function isRecent(feedback: Feedback, placeId: string, now: number): boolean {
    return feedback.placeId === placeId && now - Date.parse(feedback.ratedAt) < durations.betweenRatingsMs;
}

/** The feedback that stops another rating of this place. */
export function recentFeedback(all: Iterable<Feedback>, placeId: string, now: number): Feedback | undefined {
    return [...all].find((feedback) => feedback.kind !== 'call' && isRecent(feedback, placeId, now));
}

/** The call of this visit that hasn't been resolved. */
export function openCall(all: Iterable<Feedback>, placeId: string, now: number): Feedback | undefined {
    return [...all].find(
        (feedback) => feedback.kind === 'call' && feedback.state !== 'resolved' && isRecent(feedback, placeId, now)
    );
}

/** Adds words to what is already typed, once. */
export function joinWords(typed: string, words: string): string {
    return typed.includes(words) ? typed : [typed, words].filter(Boolean).join('\n');
}

/** Cuts a text into parts that each fit a message, between words where it has any. */
export function inMessages(text: string): string[] {
    if (fitsCharacters(text, textLimits.message)) return text.trim() === '' ? [] : [text];
    const most = [...text].slice(0, textLimits.message).join('');
    const lastSpace = Math.max(most.lastIndexOf(' '), most.lastIndexOf('\n'));
    const end = lastSpace > most.length / 2 ? lastSpace + 1 : most.length;
    return [...inMessages(text.slice(0, end)), ...inMessages(text.slice(end))];
}
