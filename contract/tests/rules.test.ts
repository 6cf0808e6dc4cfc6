import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
    distanceMetres,
    eventPhase,
    feedbackStates,
    isForeign,
    matchesFilter,
    plainRewardCode,
    positionRefusal,
    REWARD_CODE_ALPHABET,
    rewardStateAt,
    stateAfter,
    writtenLanguage
} from '../src';

const seeded = { seed: 11, numRuns: 500 };
const METRES_PER_DEGREE = 111_194.93;

describe('distanceMetres', () => {
    it.each([
        [51.48, 0.0005, 69],
        [-16.8, 179.9995, 106]
    ])('at latitude %d, across ±%d, is %d m', (lat, lng, metres) => {
        expect(Math.round(distanceMetres({ lat, lng }, { lat, lng: -lng }))).toBe(metres);
    });

    it('is a metric on the whole globe', () => {
        const degrees = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((n) => n / 1e5);
        const point = fc.record({ lat: degrees(90), lng: degrees(180) });
        fc.assert(
            fc.property(point, point, point, (a, b, c) => {
                expect(distanceMetres(a, a)).toBe(0);
                expect(distanceMetres(a, b)).toBeCloseTo(distanceMetres(b, a), 3);
                expect(distanceMetres(a, c)).toBeLessThanOrEqual(distanceMetres(a, b) + distanceMetres(b, c) + 1);
                expect(distanceMetres(a, { lat: -a.lat, lng: a.lng + 180 })).toBeCloseTo(180 * METRES_PER_DEGREE, -1);
            }),
            seeded
        );
    });
});

describe('positionRefusal', () => {
    it.each([
        [199.9, 100, null],
        [200.1, 5, 'too_far'],
        [0, 100.1, 'poor_accuracy'],
        [0, 0, 'poor_accuracy'],
        [0, -1, 'poor_accuracy'],
        [0, NaN, 'poor_accuracy'],
        [500, 900, 'poor_accuracy']
    ])('at %d m with accuracy %d is %s', (metres, accuracy, refusal) => {
        expect(positionRefusal({ lat: metres / METRES_PER_DEGREE, lng: 0, accuracy }, { lat: 0, lng: 0 })).toBe(
            refusal
        );
    });
});

describe('eventPhase', () => {
    const event = { kind: 'event', startsAt: '2030-05-01T10:00:00Z', endsAt: '2030-05-01T18:00:00Z' };
    const [start, end] = [Date.parse(event.startsAt), Date.parse(event.endsAt)];

    it('runs from the first moment to the last', () => {
        expect([start - 1, start, end, end + 1].map((at) => eventPhase(event, at))).toEqual([
            'upcoming',
            'running',
            'running',
            'ended'
        ]);
    });

    it('ignores the dates of other kinds', () => {
        expect(eventPhase({ ...event, kind: 'business' }, end + 1)).toBe('running');
    });
});

describe('feedback states', () => {
    it.each([
        ['open', ['seen', 'seen', 'in_conversation', 'resolved']],
        ['message', ['in_conversation', 'in_conversation', 'in_conversation', 'resolved']],
        ['resolve', ['resolved', 'resolved', 'resolved', 'resolved']],
        ['reopen', ['new', 'seen', 'in_conversation', 'in_conversation']]
    ])('after %s', (change, states) => {
        expect(feedbackStates.map((state) => stateAfter(state, change))).toEqual(states);
    });

    const feedback = {
        placeId: 'p',
        consumerId: 'guest',
        score: 2,
        opinionType: 'complaint',
        state: 'new',
        needsReply: true,
        unread: true
    };

    it('matches a filter only when every named field agrees', () => {
        const matching = {
            placeId: 'p',
            score: 2,
            opinionType: 'complaint',
            state: 'new',
            needsReply: true,
            unread: true
        };
        const differing = {
            placeId: 'q',
            score: 3,
            opinionType: 'praise',
            state: 'seen',
            needsReply: false,
            unread: false
        };
        expect(matchesFilter(feedback, {})).toBe(true);
        expect(matchesFilter(feedback, matching)).toBe(true);
        for (const [field, value] of Object.entries(differing)) {
            expect(matchesFilter(feedback, { ...matching, [field]: value }), field).toBe(false);
        }
    });
});

describe('language tags', () => {
    it.each([
        ['de-AT', 'de'],
        ['PT_br', 'pt'],
        ['iw-IL', 'he'],
        ['no', 'nb'],
        ['fil-PH', 'tl'],
        ['zh', 'zh-Hans'],
        ['zh-TW', 'zh-Hant'],
        ['zh-Hans-HK', 'zh-Hans'],
        ['constructor', 'constructor']
    ])('%s is written in %s', (tag, language) => expect(writtenLanguage(tag)).toBe(language));

    it.each([
        ['de', 'de-AT', false],
        ['und', 'ar', false],
        ['ja', 'ar', true],
        ['zh-Hant', 'zh-CN', true]
    ])('%s for a reader of %s is foreign: %s', (text, reader, foreign) =>
        expect(isForeign(text, reader)).toBe(foreign)
    );
});

describe('rewards', () => {
    it('has no look-alikes in its codes', () => {
        expect(REWARD_CODE_ALPHABET).not.toMatch(/[01OILBGSUZ]/);
    });

    it('reads a code in any case, width and grouping', () => {
        const wide = (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
        const arabic = (letter) => letter.replace(/\d/, (digit) => String.fromCharCode(0x660 + Number(digit)));
        const typed = fc.tuple(
            fc.constantFrom(...REWARD_CODE_ALPHABET),
            fc.constantFrom((letter) => letter.toLowerCase(), wide, arabic),
            fc.constantFrom('', ' ', '-', '–', '\u00a0', '\u200e', '\n', 'ー')
        );
        fc.assert(
            fc.property(fc.array(typed, { minLength: 8, maxLength: 8 }), (keys) => {
                expect(plainRewardCode(keys.map(([letter, style, gap]) => style(letter) + gap).join(''))).toBe(
                    keys.map(([letter]) => letter).join('')
                );
            }),
            seeded
        );
    });

    it('expires an unused reward at its time, and never a redeemed one', () => {
        const expiresAt = '2030-01-01T00:00:00.000Z';
        const at = Date.parse(expiresAt);
        expect(rewardStateAt({ state: 'issued', expiresAt }, at - 1)).toBe('issued');
        expect(rewardStateAt({ state: 'issued', expiresAt }, at)).toBe('expired');
        expect(rewardStateAt({ state: 'redeemed', expiresAt }, at + 1)).toBe('redeemed');
    });
});
