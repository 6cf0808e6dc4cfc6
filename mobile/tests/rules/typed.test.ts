import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { pinProblem, readCoordinates, writeCoordinates } from '@util/typed/coordinates';
import { readNumber, writeNumber } from '@util/typed/numbers';
import { completePlusCode, readShortPlusCode } from '@util/typed/plusCodes';
import { instantOf, wallClockOf } from '@util/typed/wallClock';

const seeded = { seed: 7, numRuns: 300 };
const locale = fc.constantFrom('en', 'de', 'de-CH', 'fr', 'es', 'hi', 'ar-EG', 'fa', 'ru', 'tr', 'ja', 'bn');

describe('numbers', () => {
    test.each([
        ['١٠', 'en', 10],
        ['2,50', 'de', 2.5],
        ['2,50', 'en', 2.5],
        ['2.50', 'de', 2.5],
        ['２．５', 'ja', 2.5],
        [' 1 000 ', 'en', 1000],
        ['1.000', 'de', 1000],
        ['1,000', 'en', 1000],
        ['1.234,5', 'en', 1234.5],
        ['1,00,000', 'hi', 100000],
        ['10 %', 'fr', 10],
        ['€5', 'en', 5],
        ['−3', 'en', -3],
        ['1,000', 'de', 'ambiguous_number'],
        ['2.500', 'en', 'ambiguous_number'],
        ['2 50', 'en', 'not_number'],
        ['1.2.3', 'en', 'not_number'],
        ['1e3', 'en', 'not_number'],
        ['.', 'en', 'not_number'],
        [' ', 'en', 'required']
    ])('%s in %s is %s', (typed, tag, expected) => expect(readNumber(typed, tag)).toBe(expected));

    test('reads an amount as any locale writes it', () => {
        fc.assert(
            fc.property(fc.nat(1e11), locale, (cents, tag) => {
                expect(readNumber((cents / 100).toLocaleString(tag), tag)).toBe(cents / 100);
            }),
            seeded
        );
    });

    test('reads back what a field shows', () => {
        fc.assert(
            fc.property(fc.nat(1e7), locale, (thousandths, tag) => {
                expect(readNumber(writeNumber(thousandths / 1000, tag), tag)).toBe(thousandths / 1000);
            }),
            seeded
        );
    });
});

describe('coordinates', () => {
    test.each([
        '40.4168, -3.7038',
        '(40.4168,−3.7038)',
        '４０。４１６８、ー３。７０３８',
        '40,4168 -3,7038',
        '40,4168, -3,7038',
        '٤٠٫٤١٦٨، -٣٫٧٠٣٨',
        '40.4168° N, 3.7038° W',
        'w 3.7038 n 40.4168',
        `40°25'00.5"N 3°42'13.7"W`,
        '40º 25′ 0.5″ N, 3º 42′ 13.7″ W',
        'geo:40.4168,-3.7038',
        'https://maps.example/@40.4168,-3.7038,17z',
        'https://maps.example/?q=40.4168%2C-3.7038',
        'https://maps.example/place/Cafe/@40.5,-3.9,12z/data=!3d40.4168!4d-3.7038'
    ])('%s', (typed) => {
        expect(readCoordinates(typed)).toEqual({ lat: expect.closeTo(40.4168, 4), lng: expect.closeTo(-3.7038, 4) });
    });

    test.each(['', '40,4168', '91, 0', '0, 181', '40 N 3 S', '40 N 3 O', `40°61'N 3°W`, '1, 2, 3', 'Calle Mayor 1'])(
        'refuses "%s"',
        (typed) => expect(readCoordinates(typed)).toBeNull()
    );

    const tower = { lat: expect.closeTo(48.8584, 3), lng: expect.closeTo(2.2945, 3) };

    test.each([
        'https://www.google.com/maps/place/X/@48.9,2.3,12z/data=!3d51.5!4d-0.12!3m5!8m2!3d48.8584!4d2.2945!16s',
        'https://www.google.com/maps/search/48.8584,+2.2945?entry=tts',
        'https://www.google.com/maps/place/48.8584,2.2945/@48.9,2.3,12z',
        'https://www.google.com/maps/dir/?api=1&origin=51.5,-0.12&destination=48.8584%2C2.2945',
        'https://maps.apple.com/?sll=48.9,2.3&ll=48.8584,2.2945&q=Tour%20Eiffel',
        'https://maps.apple.com/place?coordinate=48.8584%2C2.2945',
        'https://www.openstreetmap.org/#map=17/48.8584/2.2945',
        'https://www.openstreetmap.org/?mlat=48.8584&mlon=2.2945#map=12/48.9/2.3',
        'https://www.bing.com/maps?cp=48.9~2.3&sp=point.48.8584_2.2945_Tower',
        'https://www.bing.com/maps?cp=48.8584%7E2.2945&lvl=17',
        'https://waze.com/ul?ll=48.8584%2C2.2945&navigate=yes',
        'https://yandex.com/maps/?ll=2.2945%2C48.8584&z=17',
        'geo:0,0?q=48.8584,2.2945(Tower)',
        'Eiffel Tower\nhttps://maps.google.com/?q=48.8584,2.2945',
        '8FW4V75V+9R',
        'https://plus.codes/8fw4v75v+9r'
    ])('finds the tower in %s', (typed) => expect(readCoordinates(typed)).toEqual(tower));

    test('completes a short plus code by its town', () => {
        const { code, town } = readShortPlusCode('v75v+9r Paris, France')!;
        expect(town).toBe('Paris, France');
        expect(readCoordinates(completePlusCode(code, { lat: 48.853, lng: 2.349 })!)).toEqual(tower);
    });

    test("reads O by the screen's language", () => {
        expect(readCoordinates('52,52 N 13,40 O', 'de-AT')).toEqual({ lat: 52.52, lng: 13.4 });
        expect(readCoordinates('40,42 N 3,70 O', 'es')).toEqual({ lat: 40.42, lng: -3.7 });
    });

    test.each([
        ['52,52 N 13,40 O', 'ambiguous_direction'],
        ['https://maps.app.goo.gl/AbCd123', 'short_link'],
        ['Café Río https://maps.apple/p/AbCd', 'short_link'],
        ['geo:0,0?q=Paris', 'not_coordinates']
    ])('says why %s is no pin', (typed, reason) => {
        expect(readCoordinates(typed, 'en')).toBeNull();
        expect(pinProblem(typed).reason).toBe(reason);
    });

    test('reads back what the field shows', () => {
        const degrees = (most: number) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((n) => n / 1e6);
        fc.assert(
            fc.property(degrees(90), degrees(180), (lat, lng) => {
                expect(readCoordinates(writeCoordinates({ lat, lng }))).toEqual({ lat, lng });
            }),
            seeded
        );
    });
});

describe('wall-clock times', () => {
    test("are read in the place's zone", () => {
        expect(instantOf('2027-03-02T00:30', 'Asia/Tokyo')).toBe('2027-03-01T15:30:00.000Z');
        expect(instantOf('2027-03-28T03:00', 'Europe/Madrid')).toBe('2027-03-28T01:00:00.000Z');
        expect(instantOf('', 'UTC')).toBeNull();
    });

    test('survive a round trip', () => {
        const zone = fc.constantFrom('Europe/Madrid', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati');
        fc.assert(
            fc.property(fc.integer({ min: 29e6, max: 32e6 }), zone, (minutes, timeZone) => {
                const shown = wallClockOf(minutes * 60_000, timeZone);
                expect(wallClockOf(instantOf(shown, timeZone)!, timeZone)).toBe(shown);
            }),
            seeded
        );
    });
});
