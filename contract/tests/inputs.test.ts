import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
    emailInput,
    errorSchema,
    failsAs,
    languageInput,
    lineOfText,
    nearbyQuery,
    newPasswordInput,
    offerInput,
    offerProblem,
    placeChangeInput,
    placeInput,
    placeProblem,
    problemOf,
    questionsInput,
    redeemInput,
    reportQuery,
    requiredText,
    routes,
    timeInput,
    writtenText
} from '../src';

const place = { name: 'Café Río', kind: 'business', address: 'Calle Mayor 1', lat: 40.4, lng: -3.7 };
const offer = { title: 'Coffee', kind: 'gift', expiryDays: 30, auto: false };
const question = { text: 'Clean?', type: 'yesno' };
const problem = (schema, input) => problemOf(schema.safeParse(input).error.issues[0]);

describe('fields clean what people type', () => {
    it.each([
        [emailInput, ' Ana@Example.com', 'ana@example.com'],
        [emailInput, '\u200eａｎａ＠example.com\n', 'ana@example.com'],
        [writtenText(20), ' cold\u0000soup\n', ' coldsoup\n'],
        [lineOfText(20), '  Café\n\tRío ', 'Café Río'],
        [languageInput, 'pt_BR', 'pt-BR'],
        [newPasswordInput, 'contrasen\u0303a', 'contraseña'],
        [redeemInput, { code: 'abcd - 2345' }, { code: 'ABCD2345' }],
        [offerInput, { ...offer, currency: ' eur' }, { ...offer, currency: 'EUR' }],
        [nearbyQuery, { lat: ' 40.5', lng: '-3' }, { lat: 40.5, lng: -3 }],
        [reportQuery, { placeId: 'A' }, { placeId: 'a', days: 7 }],
        [placeChangeInput, { name: 'Río' }, { name: 'Río' }]
    ])('case %#', (schema, typed, clean) => expect(schema.parse(typed)).toEqual(clean));
});

describe('a refusal names its field, reason and limit', () => {
    it.each([
        [placeInput, { ...place, name: undefined }, { field: 'name', reason: 'required' }],
        [placeInput, { ...place, name: ' \u0000' }, { field: 'name', reason: 'required' }],
        [placeInput, { ...place, name: '\u200b\u2060 \u3164' }, { field: 'name', reason: 'required' }],
        [placeInput, { ...place, name: 'x'.repeat(121) }, { field: 'name', reason: 'too_long', limit: 120 }],
        [placeInput, { ...place, lat: 91 }, { field: 'lat', reason: 'too_big', limit: 90 }],
        [placeInput, { ...place, kind: 'shop' }, { field: 'kind', reason: 'not_allowed' }],
        [placeInput, { ...place, startsAt: '2030-02-30T10:00:00Z' }, { field: 'startsAt', reason: 'not_date' }],
        [placeInput, { ...place, timeZone: '+02:00' }, { field: 'timeZone', reason: 'not_time_zone' }],
        [placeInput, { ...place, timeZone: 'Mars/Olympus' }, { field: 'timeZone', reason: 'not_time_zone' }],
        [nearbyQuery, { lat: 'north', lng: '0' }, { field: 'lat', reason: 'not_number' }],
        [nearbyQuery, { lat: '0x10', lng: '0' }, { field: 'lat', reason: 'not_number' }],
        [nearbyQuery, { lat: '40,5', lng: '0' }, { field: 'lat', reason: 'not_number' }],
        [nearbyQuery, { lat: '', lng: '0' }, { field: 'lat', reason: 'not_number' }],
        [nearbyQuery, { lat: '0' }, { field: 'lng', reason: 'required' }],
        [nearbyQuery, { lat: '0', lng: '0', radius: '5001' }, { field: 'radius', reason: 'too_big', limit: 5000 }],
        [offerInput, { ...offer, stock: 1.5 }, { field: 'stock', reason: 'not_whole_number' }],
        [offerInput, { ...offer, expiryDays: 0 }, { field: 'expiryDays', reason: 'too_small', limit: 1 }],
        [
            questionsInput,
            { questions: Array(11).fill(question) },
            { field: 'questions', reason: 'too_many', limit: 10 }
        ],
        [
            questionsInput,
            { questions: [question, { ...question, text: '' }] },
            { field: 'questions.1.text', reason: 'required' }
        ],
        [redeemInput, { code: 'ABC' }, { field: 'code', reason: 'not_reward_code', limit: 8 }],
        [newPasswordInput, 'short', { field: '', reason: 'too_short', limit: 8 }],
        [emailInput, 'ana@example.com, bob@example.com', { field: '', reason: 'not_email' }],
        [requiredText(10), ' \n', { field: '', reason: 'required' }],
        [timeInput, '9999-12-31T23:00:00-10:00', { field: '', reason: 'not_date' }]
    ])('case %#', (schema, input, expected) => expect(problem(schema, input)).toEqual(expected));

    it('words the reason for callers without translations', () => {
        expect(failsAs('too_long', 5).message).toBe('too long (limit 5)');
    });

    it('fits the error reply, whatever any route is sent', () => {
        const inputs = Object.values(routes).flatMap(({ params, query, body }) =>
            [params, query, body].filter(Boolean)
        );
        for (const schema of inputs) {
            const fields = Object.fromEntries(
                Object.keys(schema.shape).map((name) => [name, fc.jsonValue({ maxDepth: 2 })])
            );
            fc.assert(
                fc.property(fc.record(fields, { requiredKeys: [] }), (input) =>
                    (schema.safeParse(input).error?.issues ?? []).every(
                        (issue) =>
                            errorSchema.safeParse({ code: 'invalid', message: issue.message, ...problemOf(issue) })
                                .success
                    )
                ),
                { seed: 3, numRuns: 40 }
            );
        }
    });
});

describe('rules over a whole place or offer', () => {
    it('wants dates, in order, from events only', () => {
        const startsAt = '2030-05-01T12:00:00+02:00';
        expect(placeProblem({ kind: 'business' })).toBeNull();
        expect(placeProblem({ kind: 'event' })).toEqual({ field: 'startsAt', reason: 'required' });
        expect(placeProblem({ kind: 'event', startsAt })).toEqual({ field: 'endsAt', reason: 'required' });
        expect(placeProblem({ kind: 'event', startsAt, endsAt: '2030-05-01T10:00:00Z' })).toEqual({
            field: 'endsAt',
            reason: 'ends_before_start'
        });
        expect(placeProblem({ kind: 'event', startsAt, endsAt: '2030-05-01T11:00:00Z' })).toBeNull();
    });

    it('wants a value from all but gifts, and at most 100 percent', () => {
        expect(offerProblem({ kind: 'gift' })).toBeNull();
        expect(offerProblem({ kind: 'fixed', value: 0 })).toEqual({ field: 'value', reason: 'not_above_zero' });
        expect(offerProblem({ kind: 'fixed', value: 250 })).toBeNull();
        expect(offerProblem({ kind: 'percent', value: 101 })).toEqual({
            field: 'value',
            reason: 'too_big',
            limit: 100
        });
    });
});
