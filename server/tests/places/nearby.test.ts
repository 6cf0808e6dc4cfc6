import { distanceMetres, type Place, searchTextOf, searchWords } from '@quietword/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { pairsQuery, renewStaleSearchTexts } from '../../src/places/searchText';
import { makePlace } from '../support/fixtures';
import { useServer } from '../support/useServer';
import { pointAt } from './points';
import { allPages, approvedPlace, hoursFromNow } from './support';
import { useCast } from './useCast';

const server = useServer();
const cast = useCast(server);
const near = ({ lat, lng }, more = {}): Promise<Place[]> =>
    allPages(server, cast.guest, 'findPlaces', { query: { lat, lng, ...more } });
const namesNear = async (centre, more = {}) => (await near(centre, more)).map(({ name }) => name);

describe('nearby search', () => {
    it.each([
        [51.48, 0.0005, 69],
        [-16.8, 179.9995, 106]
    ])('at latitude %d finds its neighbour across ±%d, at %d m', async (lat, lng, metres) => {
        const [east, west] = await Promise.all(
            [lng, -lng].map((side) => makePlace(server, cast.owner, { lat, lng: side, name: String(side) }))
        );
        expect(await namesNear(east, { radius: metres + 1 })).toEqual([east.name, west.name]);
        expect(await namesNear(west, { radius: metres + 1 })).toEqual([west.name, east.name]);
        expect(await namesNear(west, { radius: metres - 1 })).toEqual([west.name]);
    });

    it.each([
        { lat: 10, lng: 180 },
        { lat: 78.22, lng: 15.63 },
        { lat: -89.999, lng: 0 },
        { lat: 0, lng: 0 }
    ])('agrees with brute force around a crowded centre at %o', async (centre) => {
        const spots = (most, count, seed) =>
            fc
                .sample(fc.noBias(fc.tuple(fc.nat(1e6), fc.nat(359))), { numRuns: count, seed })
                .map(([share, bearing]) => pointAt(centre, (most * share) / 1e6, bearing));
        const places = await Promise.all(
            [...spots(400, 130, 1), ...spots(7000, 60, 2)].map((spot, n) =>
                makePlace(server, cast.owner, { ...spot, name: `Stall ${n}`, kind: n % 2 ? 'product' : 'business' })
            )
        );

        // Close askers share what the server has learnt about the crowd, whether it fits them or not.
        for (const [n, from] of [centre, centre, ...spots(700, 12, 3), ...spots(6000, 4, 4)].entries()) {
            const [radius, kind] = [[5000, 5000, 350][n % 3], n % 4 === 3 ? 'product' : undefined];
            const expected = places
                .filter((place) => distanceMetres(from, place) <= radius && (!kind || place.kind === kind))
                .sort((a, b) => distanceMetres(from, a) - distanceMetres(from, b));
            for (const q of [undefined, ['stall', '7', '15', '151'][n % 4]]) {
                const named = expected.filter(({ name }) => name.toLowerCase().includes(q ?? ''));
                expect((await near(from, { radius, kind, q })).map(({ id }) => id)).toEqual(named.map(({ id }) => id));
            }
        }
    });

    it('pages through places that share one pin, and ends on a full page', async () => {
        const mall = { lat: 20, lng: 20 };
        await Promise.all(Array.from({ length: 100 }, () => makePlace(server, cast.owner, mall)));
        const first = await server.ok(cast.guest, 'findPlaces', { query: mall });
        const second = await server.ok(cast.guest, 'findPlaces', { query: { ...mall, cursor: first.nextCursor } });
        expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(100);
        expect(second.nextCursor).toBeNull();
    });

    it('leaves out pending and suspended places, and events a day after their end', async () => {
        const spot = { lat: 21, lng: 21 };
        const event = (hours) => ({ kind: 'event', startsAt: hoursFromNow(hours - 5), endsAt: hoursFromNow(hours) });
        const places = {
            pending: { status: 'pending' },
            suspended: { status: 'suspended' },
            closed: { closedAt: hoursFromNow(-1) },
            over: event(-24.1),
            ended: event(-23.9),
            upcoming: event(100)
        };
        for (const [name, fields] of Object.entries(places))
            await makePlace(server, cast.owner, { ...spot, ...fields, name });
        expect((await namesNear(spot)).sort()).toEqual(['ended', 'upcoming']);
    });

    it('finds text in any script, with wildcards as plain text', async () => {
        const spot = { lat: 22, lng: 22 };
        for (const name of ['東京寿司店', 'Café Río', 'Кафе Луна', '100% Juice', 'a_b\\c', '"{null}"']) {
            await approvedPlace(server, cast.owner, cast.operator, {
                ...spot,
                name,
                address: name === 'Café Río' ? 'Hauptstraße 5' : 'X'
            });
        }
        const searches = {
            寿司: '東京寿司店',
            cafe: 'Café Río',
            КАФЕ: 'Кафе Луна',
            ' RIO, hauptstrasse ': 'Café Río',
            '%': '100% Juice',
            _: 'a_b\\c',
            '\\': 'a_b\\c',
            '"{NULL': '"{null}"'
        };
        for (const [q, name] of Object.entries(searches)) expect(await namesNear(spot, { q }), q).toEqual([name]);
        expect(await namesNear(spot, { q: ' ' })).toHaveLength(6);
        expect(await namesNear(spot, { q: 'c_fe' })).toEqual([]);
    });

    it('finds names as people type them, also those stored under an older rule', async () => {
        const spot = { lat: 25, lng: 25 };
        const searches = {
            "McDonald's": ['mcdonalds', 'mc donald’s'],
            'Marcos Pizza': ["marco's"],
            'Coca Cola Zero': ['coca-cola'],
            'Salt & Pepper': ['salt and pepper', 'salt&pepper', 'pepper & salt'],
            'Fish and Chips': ['fish & chips', "fish 'n' chips"],
            Müller: ['mueller', 'muller'],
            Schroeder: ['schröder'],
            'K.F.C.': ['kfc'],
            'Café Río': ['rio cafe'],
            ラーメン一番: ['らーめん'],
            すし太郎: ['スシ']
        };
        for (const name of Object.keys(searches)) {
            await makePlace(server, cast.owner, { ...spot, name, address: 'X', searchText: '', searchIsStale: true });
        }
        await renewStaleSearchTexts(server.db);
        for (const [name, typed] of Object.entries(searches)) {
            for (const q of typed) expect(await namesNear(spot, { q }), q).toEqual([name]);
        }
    });

    it("agrees with the device's search of saved places", async () => {
        const spot = { lat: 26, lng: 26 };
        const text = (maxLength) =>
            fc.string({ unit: fc.constantFrom(..."aeuü'-& %_\\らラ😀"), minLength: 1, maxLength });
        const places = [];
        for (const name of fc.sample(text(8), { numRuns: 40, seed: 1 }).filter((name) => name.trim())) {
            places.push(await approvedPlace(server, cast.owner, cast.operator, { ...spot, name, address: 'X' }));
        }
        for (const q of fc.sample(text(4), { numRuns: 80, seed: 2 })) {
            const expected = places.filter((place) =>
                searchWords(q).every((word) => searchTextOf(place).includes(word))
            );
            expect((await namesNear(spot, { q })).sort(), q).toEqual(expected.map(({ name }) => name).sort());
        }
    });

    it('never loses a match to the index of letter pairs', async () => {
        const text = fc.string({ unit: fc.constantFrom(...'abü\\%|&: \n寿😀'), minLength: 2, maxLength: 12 });
        for (const [name, from] of fc.sample(fc.tuple(text, fc.nat(4)), { numRuns: 150, seed: 3 })) {
            const q = [...name].slice(from, from + 5).join('');
            const stored = searchTextOf({ name, address: 'X' });
            const { rows } =
                await sql<any>`select letter_pairs(${stored}) @@ ${pairsQuery(q)}::tsquery as holds`.execute(server.db);
            if (searchWords(q).every((word) => stored.includes(word))) expect(rows[0].holds, q).not.toBe(false);
        }
    });

    it('has an index for `letter_pairs`', async () => {
        const { rows } = await server.db.transaction().execute(async (trx) => {
            await sql`set local enable_seqscan = off`.execute(trx);
            return sql`
                explain select from places where status = 'active' and closed_at is null
                    and letter_pairs(search_text) @@ 'ab' and point(lng, lat) <@ box '(0,0),(1,1)'
            `.execute(trx);
        });
        expect(JSON.stringify(rows)).toMatch(/Index Cond[^}]*@@/);
    });

    it('lists a place exactly as Place Detail shows it to a consumer', async () => {
        const { id: logo } = await server.db
            .insertInto('photos')
            .values({ ownerId: cast.owner.id, data: Buffer.from('') })
            .returning('id')
            .executeTakeFirstOrThrow();
        const text = fc.string({ unit: fc.constantFrom(...'a"\\}\n\t\u0001\u2028é寿😀'), minLength: 1 });
        const fields = fc.record({
            name: text,
            address: text,
            openingHours: fc.option(text),
            logoId: fc.option(fc.constant(logo)),
            ratingCount: fc.nat(7),
            scoreSum: fc.nat(35),
            lat: fc.double({ min: 23, max: 23.01, noNaN: true })
        });
        const dates = { kind: 'event', startsAt: hoursFromNow(1), endsAt: hoursFromNow(2) };
        for (const [n, sample] of fc.sample(fields, { numRuns: 30, seed: 5 }).entries()) {
            await makePlace(server, cast.owner, { ...sample, ...(n % 2 && dates), lng: 23, statusReason: 'private' });
        }
        const listed = await near({ lat: 23, lng: 23 });
        const { items } = await server.ok(cast.guest, 'getPlaces', {
            query: { ids: listed.map(({ id }) => id).join() }
        });
        expect(listed).toHaveLength(30);
        expect(listed).toEqual(items.map(({ questions, offer, ...place }) => place));
    });

    it('takes vanishingly small numbers, and refuses a made-up cursor', async () => {
        await makePlace(server, cast.owner, { lat: 24, lng: 5e-324, name: 'Tiny' });
        await makePlace(server, cast.owner, { lat: 0, lng: 24, name: 'Equator' });
        expect(await namesNear({ lat: 24, lng: 1e-200 })).toEqual(['Tiny']);
        expect(await namesNear({ lat: 5e-324, lng: 24 }, { radius: 1e-300 })).toEqual(['Equator']);
        for (const cursor of ['x', '0.5_x', `7_${cast.guest.id}`, `1e-999_${cast.guest.id}`]) {
            expect(
                (await server.call(cast.guest, 'findPlaces', { query: { lat: 0, lng: 0, cursor } })).error
            ).toMatchObject({ code: 'invalid', field: 'cursor' });
        }
    });
});
