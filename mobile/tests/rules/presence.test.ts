import {
    allowsCall,
    centreAfter,
    likeliest,
    onSiteFix,
    presenceAt,
    withFix
} from '@quietword/client/location/presence';
import { keepFix, presenceWithDraft, withDeparture } from '@quietword/client/rating/keptFix';
import { distanceMetres, durations, positionRefusal } from '@quietword/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { METRES_PER_DEGREE } from '@util/map/projection';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const MINUTE = 60_000;
const cafe = { lat: 40.4168, lng: -3.7038, kind: 'business', startsAt: null, endsAt: null } as const;

const fix = (metres, accuracy, minutesAgo = 0, mocked = false) => ({
    lat: cafe.lat + metres / METRES_PER_DEGREE,
    lng: cafe.lng,
    accuracy,
    takenAt: NOW - minutesAgo * MINUTE,
    mocked
});
const presence = (fixes, place = cafe) => presenceAt(place, { status: 'found', fixes }, { device: NOW, server: NOW });

describe('presence', () => {
    test.each([
        ['a good fix in range', [fix(199, 100)], 'here'],
        ['a good fix out of range', [fix(201, 5)], 'too_far'],
        ['a vague fix', [fix(0, 101)], 'poor_accuracy'],
        ['a vague fix that is surely elsewhere', [fix(3000, 500)], 'too_far'],
        ['an unknown accuracy', [fix(0, 0)], 'poor_accuracy'],
        ['a mocked fix', [fix(0, 5, 0, true)], 'mocked'],
        ['an old fix', [fix(0, 5, 11)], 'no_fix'],
        ['walking indoors', [fix(10, 5, 9), fix(400, 900)], 'here'],
        ['walking away', [fix(10, 5, 2), fix(400, 20)], 'too_far'],
        ['walking away, then indoors', [fix(10, 5, 2), fix(400, 20, 1), fix(400, 900)], 'poor_accuracy']
    ])('%s', (_, fixes, kind) => expect(presence(fixes).kind).toBe(kind));

    test("an event's dates come before the position, and no draft gets past them", () => {
        const event = { ...cafe, kind: 'event', startsAt: '2027-02-01T00:00:00Z', endsAt: '2027-02-02T00:00:00Z' };
        expect(presenceWithDraft(presence([fix(0, 5)], event), fix(0, 5), NOW).kind).toBe('ended');
    });

    test("a draft's fix holds for 30 minutes", () => {
        const indoors = presence([fix(0, 900)]);
        expect(presenceWithDraft(indoors, fix(0, 5, 30), NOW).kind).toBe('here');
        expect(presenceWithDraft(indoors, fix(0, 5, 31), NOW).kind).toBe('poor_accuracy');
    });

    test("once a good fix contradicts a draft's, it serves only a flow that stayed open, for 10 minutes", () => {
        const kept = keepFix(fix(0, 5, 20), cafe);
        const after = (away, hasStayedOpen, latest = away) =>
            presenceWithDraft(presence([latest]), withDeparture(kept, [away]), NOW, hasStayedOpen).kind;
        expect(after(fix(4000, 10), false)).toBe('too_far');
        expect(after(fix(4000, 10, 5), false, fix(0, 9000))).toBe('poor_accuracy');
        expect(after(fix(4000, 10, 10), true)).toBe('here');
        expect(after(fix(4000, 10, 11), true, fix(4000, 10))).toBe('too_far');
        expect(after(fix(4000, 900), false)).toBe('here');
        expect(after(fix(4000, 10, 25), false, fix(0, 900))).toBe('here');
    });

    test('only a good fix that is far away stops a call', () => {
        const fixes = [[], [fix(0, 900)], [fix(3000, 500)], [fix(3000, 10)]];
        expect(fixes.map((held) => allowsCall(presence(held)))).toEqual([true, true, true, false]);
    });

    test('the guessed place gives way to a clearly nearer one, however vague the fix', () => {
        const [a, b] = [0, 110].map((metres) => ({ ...fix(metres, 0), id: String(metres) }));
        const guessAt = (metres) =>
            likeliest(
                [b, a].map((place) => ({ place, fix: fix(metres, 60) })),
                a.id
            ).place;
        expect([guessAt(60), guessAt(110)]).toEqual([a, b]);
    });

    test('only a fix that rules the shown spot out moves it', () => {
        expect(centreAfter(cafe, fix(800, 900))).toBe(cafe);
        expect(centreAfter(cafe, fix(30, 10)).lat).toBe(fix(30, 10).lat);
    });

    test('a fix is found exactly when a good, fresh one is uncontradicted, whatever was pruned', () => {
        const reading = fc.tuple(
            fc.integer({ min: 0, max: 500 }),
            fc.integer({ min: -1, max: 200 }),
            fc.integer({ min: 0, max: 15 }),
            fc.boolean()
        );
        fc.assert(
            fc.property(fc.array(reading), (readings) => {
                const fixes = readings.map((values) => fix(...values)).sort((a, b) => a.takenAt - b.takenAt);
                const usable = fixes.filter(
                    (one, index) =>
                        !one.mocked &&
                        positionRefusal(one, cafe) === null &&
                        NOW - one.takenAt <= durations.freshFixMs &&
                        fixes
                            .slice(index + 1)
                            .every(
                                (later) => later.accuracy <= 0 || distanceMetres(later, cafe) - later.accuracy <= 200
                            )
                );
                expect(onSiteFix(fixes.reduce(withFix, []), cafe, NOW)).toBe(usable.at(-1) ?? null);
            }),
            { seed: 1, numRuns: 500 }
        );
    });
});
