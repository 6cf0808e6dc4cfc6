import { expect, test } from 'vitest';

import { doubtsAbout, placeBodyOf, placeChangeOf, placeFieldsOf, zoneOfPin } from '@util/places/placeFields';
import { blankOffer, offerBodyOf, offerChangeOf, offerFieldsOf } from '@util/rewards/offerFields';

const offer: any = {
    title: 'Coffee',
    description: '',
    kind: 'fixed',
    value: 2.5,
    currency: 'EUR',
    expiryDays: 30,
    stock: 4,
    auto: true
};
const place: any = {
    name: 'Fair',
    kind: 'event',
    address: 'Hall 1',
    lat: 35.68123456,
    lng: 139.76,
    timeZone: 'Asia/Tokyo',
    startsAt: '2027-03-01T15:30:20.000Z',
    endsAt: '2027-03-02T10:00:00.000Z'
};

function problemsOf(attempt: () => unknown): Record<string, string> {
    try {
        attempt();
        return {};
    } catch (error: any) {
        return Object.fromEntries(error.problems.reverse().map(({ field, reason }: any) => [field, reason]));
    }
}

test('an offer takes numbers as they are typed', () => {
    const typed = {
        ...blankOffer,
        title: 'Coffee',
        kind: 'fixed',
        value: '2,50',
        currency: 'eur',
        stock: '١٠'
    } as const;
    expect(offerBodyOf(typed, 'de')).toMatchObject({ value: 2.5, stock: 10, expiryDays: 30 });
});

test('an offer names every bad field at once', () => {
    expect(
        problemsOf(() => offerBodyOf({ ...blankOffer, value: '101', expiryDays: '1,5', stock: '1,000' }, 'de'))
    ).toEqual({
        title: 'required',
        value: 'too_big',
        expiryDays: 'not_whole_number',
        stock: 'ambiguous_number'
    });
});

test("an offer's edit names the stock only when it was changed", () => {
    const fields = offerFieldsOf(offer, 'de');
    expect(offerChangeOf(offer, { ...fields, title: 'Tea' }, 'de')).toEqual({ title: 'Tea' });
    expect(offerChangeOf(offer, { ...fields, stock: '' }, 'de')).toEqual({ stock: null });
});

test("a place's edit leaves its pin and dates alone", () => {
    expect(placeChangeOf(place, placeBodyOf({ ...placeFieldsOf(place), name: 'Expo' }, place.timeZone))).toEqual({
        name: 'Expo'
    });
});

test('a new address with the old pin, and dates that are newly past, raise a doubt', () => {
    const doubts = (change: object) =>
        doubtsAbout(
            placeChangeOf(place, placeBodyOf({ ...placeFieldsOf(place), ...change }, place.timeZone)),
            Date.parse('2028-01-01')
        );
    expect(doubts({ name: 'Expo' })).toEqual([]);
    expect(doubts({ address: 'Hall 9' })).toEqual(['oldPin']);
    expect(doubts({ address: 'Hall 9', pin: '35.7, 139.76' })).toEqual([]);
    expect(doubts({ endsAt: '2027-04-01T10:00' })).toEqual(['pastDates']);
});

test("a corrected zone keeps the event's local times", () => {
    expect(placeChangeOf(place, placeBodyOf(placeFieldsOf(place), 'UTC'))).toEqual({
        timeZone: 'UTC',
        startsAt: '2027-03-02T00:30:00.000Z',
        endsAt: '2027-03-02T19:00:00.000Z'
    });
});

test('a corrected zone holds until the pin leaves it', async () => {
    const call: any = async (_name: string, { query }: any) => ({
        timeZone: query.lng > 0 ? 'Asia/Seoul' : 'Europe/Madrid'
    });
    expect(await zoneOfPin(call, { lat: 35, lng: 139 }, place)).toBe('Asia/Tokyo');
    expect(await zoneOfPin(call, { lat: 40, lng: -3 }, place)).toBe('Europe/Madrid');
});

test('a place names every bad field at once', () => {
    const fields = { ...placeFieldsOf(place), name: ' ', pin: 'Tokyo', endsAt: '2027-01-01T10:00' };
    expect(problemsOf(() => placeBodyOf(fields, 'Mars/Olympus'))).toEqual({
        name: 'required',
        pin: 'not_coordinates',
        endsAt: 'ends_before_start',
        timeZone: 'not_time_zone'
    });
});
