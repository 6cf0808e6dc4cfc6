import { DAY_MS, limits } from '@quietword/contract';
import { expect, test } from 'vitest';

import {
    emptyDraft,
    givenAnswers,
    joinWords,
    overlongStep,
    phrasesFor,
    recentFeedback,
    stepToShow
} from '../src/rating/draft';

test('phrases suit the score, and all of them fit one feedback', () => {
    expect(phrasesFor(2)[0]).toMatch(/^problem\./);
    expect(phrasesFor(5)[0]).toMatch(/^compliment\./);
    expect(phrasesFor(3).length).toBeLessThanOrEqual(limits.phrasesPerFeedback);
});

test('a blank answer is left out, and a no is kept', () => {
    expect(givenAnswers({ a: ' ', b: false, c: 3, d: 'Cold' })).toEqual({ b: false, c: 3, d: 'Cold' });
});

test('limits count what a reader sees', () => {
    const text = `${'a'.repeat(1999)}👨‍👩‍👧‍👦`;
    expect(overlongStep({ ...emptyDraft, text })).toBeNull();
    expect(overlongStep({ ...emptyDraft, text: `${text}a` })).toBe('opinion');
    expect(overlongStep({ ...emptyDraft, answers: { a: text } })).toBe('questions');
});

test('a rating stands in the way for 24 hours, at its own place', () => {
    const feedback = { placeId: 'cafe', ratedAt: new Date(0).toISOString() };
    expect(recentFeedback([feedback], 'cafe', DAY_MS - 1)).toBe(feedback);
    expect(recentFeedback([feedback], 'cafe', DAY_MS)).toBeUndefined();
    expect(recentFeedback([feedback], 'bakery', 1)).toBeUndefined();
});

test('offered words never replace what is typed, and come once', () => {
    expect(joinWords('', 'Cold soup')).toBe('Cold soup');
    expect(joinWords(joinWords('Hello', 'Cold soup'), 'Cold soup')).toBe('Hello\nCold soup');
});

test.each([
    ['recommend', true, null, 'score'],
    ['recommend', true, 2, 'recommend'],
    ['questions', false, 2, 'opinion'],
    ['nonsense', true, 2, 'opinion'],
    [undefined, true, 2, 'score']
])('an address for %s, with questions %s and score %s, shows %s', (wanted, hasQuestions, score, step) => {
    expect(stepToShow(wanted, hasQuestions, score)).toBe(step);
});
