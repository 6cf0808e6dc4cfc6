import { beforeAll, describe, expect, it } from 'vitest';

import { approvedPlace, CAFE } from '../places/support';
import { makeUser } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();
let owner, guest;
const find = async (q, sender = guest) => (await server.ok(sender, 'geocode', { query: { q } })).items;

beforeAll(async () => {
    [owner, guest] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
    const operator = await makeUser(server, 'operator');
    const places = [
        { lat: 40.41 },
        { name: 'Bar Sol', address: 'Calle Mayor 12, 28013 Madrid', lat: 40.43 },
        { name: "Queen's Tea", address: '2 The Mall, London SW1A 1AA', lat: 51.5, lng: -0.14 },
        { name: 'Pizzeria Bologna', address: '3 Park Row, Leeds', lat: 53.8, lng: -1.55 },
        { name: '東京寿司店', address: '〒150-0002 東京都渋谷区渋谷2-21-1', lat: 35.66, lng: 139.7 },
        { name: '«Луна»·Bistro🌙Nord', address: `ถนนสุขุมวิท ${'Llanfair'.repeat(5)}${'a\u0489'.repeat(200)}` }
    ];
    for (const fields of places) await approvedPlace(server, owner, operator, fields);
    await server.ok(owner, 'createPlace', { body: { ...CAFE, name: 'Qqhidden', address: 'Qqroad 5, 99123 Qqtown' } });
});

describe('the city list', () => {
    it.each([
        ['paris', 'Paris, France'],
        ['Paris, FR', 'Paris, France'],
        ['paris tx', 'Paris, TX, United States'],
        ['Paris, Canada', 'Paris, ON, Canada'],
        ['London, Ontario', 'London, ON, Canada'],
        ['Portland, Maine', 'Portland, ME, United States'],
        ['5 Albany Street, New York', 'New York, NY, United States'],
        ['60311 Frankfurt', 'Frankfurt am Main, Germany'],
        ['Washington DC', 'Washington, DC, United States'],
        ['münchen', 'München, Germany'],
        ['MUNCHEN', 'München, Germany'],
        ['Munich', 'Munich, Germany'],
        ['sao paulo', 'São Paulo, Brazil'],
        ['new york ny', 'New York, NY, United States'],
        ['Frankfurt', 'Frankfurt am Main, Germany'],
        ['barcel', 'Barcelona, Spain'],
        ['Москва', 'Москва, Russia'],
        ['大阪', '大阪, Japan'],
        ['St Louis', 'St. Louis, MO, United States'],
        ['Valencia, Spain', 'Valencia, Spain'],
        ['Rue de Berlin 5, 59000 Lille', 'Lille, France'],
        ['10 Downing Street London UK', 'London, England, United Kingdom'],
        ['Calle de Alcalá 99, Madrid, Spain', 'Madrid, Spain'],
        ['St. Paul, MN', 'Saint Paul, MN, United States'],
        ['Saint Louis, MO', 'St. Louis, MO, United States'],
        ['Saint Petersburg, FL', 'St. Petersburg, FL, United States'],
        ['Ft. Worth', 'Fort Worth, TX, United States'],
        ['Muenster, Germany', 'Münster, Germany'],
        ['Zuerich', 'Zürich, Switzerland'],
        ['Aarhus', 'Aarhus, Denmark'],
        ['Cancun, Quintana Roo', 'Cancún, Mexico'],
        ['Campinas, São Paulo', 'Campinas, Brazil'],
        ['東京都渋谷区', '東京都, Japan'],
        ['神奈川県横浜市中区山下町10', '横浜市, Japan'],
        ['北京市', '北京市, China'],
        ['서울특별시', '서울특별시, South Korea'],
        ['仙台', '仙台, Japan'],
        ['Самара', 'Самара, Russia'],
        ['Via Roma 1, 20121 Milano MI', 'Milano, Italy'],
        ['Via Roma 1 20121 Milano', 'Milano, Italy'],
        ['Bologna', 'Bologna, Italy'],
        ['350 5th Ave, New York, NY 10118, USA', 'New York, NY, United States']
    ])('reads %s as %s', async (q, label) => expect((await find(q))[0]).toMatchObject({ label, kind: 'city' }));

    it("reads and names countries in the caller's language", async () => {
        const german = await makeUser(server, 'consumer', { language: 'de-AT' });
        expect((await find('Valencia, Spanien', german))[0]).toEqual({
            label: 'Valencia, Spanien',
            kind: 'city',
            lat: expect.closeTo(39.47, 1),
            lng: expect.closeTo(-0.38, 1)
        });
    });

    it.each(['%', '_', '\\', '1 Qzx Street', '00000'])('finds nothing for %s', async (q) =>
        expect(await find(q)).toEqual([])
    );
});

describe("the server's own places", () => {
    it.each([
        ['calle mayor 1, madrid', 'Café Río, Calle Mayor 1, 28013 Madrid'],
        ['CAFE RIO', 'Café Río, Calle Mayor 1, 28013 Madrid'],
        ['queens tea', "Queen's Tea, 2 The Mall, London SW1A 1AA"],
        ['寿司', '東京寿司店, 〒150-0002 東京都渋谷区渋谷2-21-1']
    ])('come first for %s', async (q, label) => {
        const matches = await find(q);
        expect(matches[0]).toMatchObject({ label, kind: 'place' });
        expect(matches.filter(({ kind }) => kind === 'place')).toHaveLength(1);
    });

    it.each(['лун', 'BISTRO nord', 'Луна สุขุม', `Луна ${'llanfair'.repeat(4)}`])(
        'are found by %s, whatever parts their words',
        async (q) => expect((await find(q))[0]).toMatchObject({ label: expect.stringContaining('Луна'), kind: 'place' })
    );

    it.each(['Madrid', 'Calle Mayor, Madrid', '28013 Madrid', 'Calle Mayor 2, Madrid', '渋谷区'])(
        'give no pin for %s, only a centre',
        async (q) => {
            const kinds = (await find(q)).map(({ kind }) => kind);
            expect(kinds).not.toEqual([]);
            expect(kinds).not.toContain('place');
        }
    );

    it.each([
        ['28 013', '28013 Madrid', 40.42],
        ['٢٨٠١٣', '28013 Madrid', 40.42],
        ['Arenal 9, 28013 Madrid', '28013 Madrid', 40.42],
        ['SW1A1AA', 'London SW1A 1AA', 51.5],
        ['1500002', '〒150-0002 東京都渋谷区渋谷2-21-1', 35.66]
    ])('give the middle of postal code %s', async (q, label, lat) => {
        expect((await find(q))[0]).toMatchObject({ label, kind: 'postal_code', lat: expect.closeTo(lat, 5) });
    });

    it('follow a city of the same name, and are a pin to their owner alone', async () => {
        const pizzeria = (matches) => matches.find(({ label }) => label.startsWith('Pizzeria'));
        expect(pizzeria(await find('Bologna'))).toMatchObject({ kind: 'place', isOwn: false });
        expect(pizzeria(await find('Bologna', owner))).toMatchObject({ kind: 'place', isOwn: true });
    });

    it.each([
        ['28014', '28013 Madrid'],
        ['28 002', '28013 Madrid'],
        ['SW1P 3PA', 'London SW1A 1AA']
    ])('stand in for %s with the nearest known code', async (q, label) => {
        expect(await find(q)).toMatchObject([{ label, kind: 'postal_code' }]);
    });

    it.each(['Qqhidden', '99123', 'Qqtown'])('show a pending one, by %s, to its owner alone', async (q) => {
        expect(await find(q, owner)).toHaveLength(1);
        expect(await find(q)).toEqual([]);
    });
});

describe('a pin', () => {
    const check = async (address, pin) => (await server.ok(owner, 'checkPin', { query: { address, ...pin } })).city;

    it("is measured from its address's city", async () => {
        expect(await check('Calle de Alcalá 237, 28028 Madrid', { lat: 41.39, lng: 2.17 })).toEqual({
            label: 'Madrid, Spain',
            metres: expect.closeTo(505_000, -4)
        });
        expect(await check('1 Qzx Street', { lat: 0, lng: 0 })).toBeNull();
    });

    it('settles which of several cities is meant', async () => {
        expect((await check('1 Main Street, Portland', { lat: 43.66, lng: -70.26 })).label).toContain('ME');
    });
});

describe('time zones', () => {
    const zones = async (q) =>
        (await server.ok(owner, 'findTimeZones', { query: { q } })).items.map(({ timeZone }) => timeZone);

    it.each([
        ['london', 'Europe/London'],
        ['America/New_York', 'America/New_York'],
        ['Manchester', 'Europe/London'],
        ['Kolkata', 'Asia/Kolkata'],
        ['大阪', 'Asia/Tokyo']
    ])('are found by %s', async (q, zone) => expect((await zones(q))[0]).toBe(zone));

    it('are never guessed from an abbreviation', async () => {
        expect(await zones('BST')).toEqual([]);
        const { error } = await server.call(owner, 'createPlace', { body: { ...CAFE, timeZone: 'BST' } });
        expect(error).toMatchObject({ field: 'timeZone', reason: 'not_time_zone' });
    });
});
