import { DAY_MS, fitsCharacters, textLimits } from '@quietword/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCardAddress } from '../src/rating/cardAddress';
import {
    answersAmong,
    emptyDraft,
    givenAnswers,
    inMessages,
    joinWords,
    openCall,
    overlongStep,
    recentFeedback,
    stepToShow
} from '../src/rating/draft';
import { promiseOf, rewardNews } from '../src/rating/promise';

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

test('an answer to a question that is gone is left out', () => {
    expect(answersAmong(['a', 'c'], { a: 1, b: 'Old' })).toEqual({ a: 1 });
});

test('a call stands in the way of no rating, and is open until it is resolved', () => {
    const call = { kind: 'call', state: 'seen', placeId: 'cafe', ratedAt: new Date(0).toISOString() };
    expect(recentFeedback([call], 'cafe', 1)).toBeUndefined();
    expect(openCall([call], 'cafe', 1)).toBe(call);
    expect(openCall([{ ...call, state: 'resolved' }], 'cafe', 1)).toBeUndefined();
});

test('a long text becomes messages that each fit, and loses no word', () => {
    const piece = fc.tuple(fc.constantFrom('soup ', '寿司', '👍', '\n', 'a'), fc.nat(700));
    fc.assert(
        fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
            const text = pieces.map(([unit, times]) => unit.repeat(times)).join('');
            const parts = inMessages(text);
            expect(parts.every((part) => part.trim() !== '' && fitsCharacters(part, textLimits.message))).toBe(true);
            expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        }),
        { seed: 1, numRuns: 60 }
    );
});

const PLACE_ID = '0b1f6c1e-7a52-4f0e-9d55-3c1f0a2b4c6d';

test.each([
    ['https://example.com/c/AB23CD45', { code: 'AB23CD45' }],
    [' example.com/C/ab23 cd45/?lang=de ', { code: 'ab23cd45' }],
    ['AB23CD45', { code: 'AB23CD45' }],
    [`https://example.com/place/${PLACE_ID}#top`, { placeId: PLACE_ID }],
    ['https://example.com/menu', null],
    ['WIFI:S:cafe;T:WPA;P:secret;;', null],
    ['', null]
])('the scanned text %j names %j', (scanned, card) => expect(readCardAddress(scanned)).toEqual(card));

const HALF_OFF = { title: 'Sale', description: '', kind: 'percent', value: 50, currency: null };

test('only an automatic offer that the guest can still earn is a promise', () => {
    expect(promiseOf({ ...HALF_OFF, auto: true })).toEqual(HALF_OFF);
    expect(promiseOf({ ...HALF_OFF, auto: false })).toBeUndefined();
    expect(promiseOf({ ...HALF_OFF, auto: true, alreadyEarned: true })).toBeUndefined();
});

test.each([
    [null, { rewards: [{ ...HALF_OFF, automatic: true }] }, HALF_OFF, 0],
    [null, {}, undefined, 0],
    ['changed', { rewards: [{ ...HALF_OFF, value: 5, automatic: true }] }, HALF_OFF, 0],
    ['sold_out', { rewards: [{ ...HALF_OFF, automatic: false }] }, HALF_OFF, 0],
    ['already_rewarded', { withheldReward: 'already_rewarded' }, HALF_OFF, 0],
    ['unconfirmed', { withheldReward: 'unconfirmed' }, undefined, DAY_MS - 1],
    ['too_late', { withheldReward: 'unconfirmed' }, undefined, DAY_MS]
])('the news of a reward is %s', (news, fields, promised, now) => {
    const feedback = { withheldReward: null, rewards: [], createdAt: new Date(0).toISOString(), ...fields };
    expect(rewardNews(feedback, promised, now)).toBe(news);
});
