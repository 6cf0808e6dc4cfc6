import { distanceMetres } from '@quietword/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { placeLabels } from '@util/map/labels';
import { cluster, coordinatesAt, offsetOf } from '@util/map/projection';
import { dragged, pixelsOf, viewAround } from '@util/map/view';
import { missingFrom, searchSaved } from '@util/places/nearby';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const here = { lat: 40.4168, lng: -3.7038 };
const place = (name, more = {}) => ({
    ...here,
    name,
    address: '',
    kind: 'business',
    startsAt: null,
    endsAt: null,
    ...more
});
const offset = fc.record({ x: fc.integer({ min: -5000, max: 5000 }), y: fc.integer({ min: -5000, max: 5000 }) });

test('saved places are searched by distance, kind, text and event dates', () => {
    const places = [
        place('Café Río'),
        place('東京寿司店'),
        place('Closed café', { closedAt: '2027-02-28T13:00:00Z' }),
        place('Far café', { lat: 41 }),
        place('Last night', { kind: 'event', endsAt: '2027-02-28T13:00:00Z' }),
        place('Long over', { kind: 'event', endsAt: '2027-02-28T11:00:00Z' })
    ];
    const names = (filter) => searchSaved(places, here, filter, NOW).map(({ name }) => name);
    expect(names({ q: 'CAFE' })).toEqual(['Café Río']);
    expect(names({ q: 'rio cafe' })).toEqual(['Café Río']);
    expect(names({ q: '寿司' })).toEqual(['東京寿司店']);
    expect(names({ kind: 'event' })).toEqual(['Last night']);
});

test('a point on the plot is a true distance away, also across the date line', () => {
    const centres = fc.constantFrom(here, { lat: -16.8, lng: 179.9995 }, { lat: 69.6, lng: 18.9 });
    fc.assert(
        fc.property(centres, offset, (centre, point) => {
            const spot = coordinatesAt(point, centre);
            expect(Math.abs(spot.lng)).toBeLessThanOrEqual(180);
            expect(offsetOf(spot, centre).x).toBeCloseTo(point.x);
            expect(Math.abs(distanceMetres(spot, centre) - Math.hypot(point.x, point.y))).toBeLessThan(10);
        }),
        { seed: 1 }
    );
});

test('clusters hold every pin and never overlap', () => {
    fc.assert(
        fc.property(fc.array(offset), (points) => {
            const clusters = cluster(points, (point) => point, 2000);
            expect(clusters.flatMap(({ items }) => items)).toHaveLength(points.length);
            for (const a of clusters) {
                expect(clusters.filter((b) => Math.abs(a.x - b.x) < 2000 && Math.abs(a.y - b.y) < 2000)).toEqual([a]);
            }
        }),
        { seed: 1 }
    );
});

test('an opened cluster shows all its pins, and they follow a drag', () => {
    fc.assert(
        fc.property(fc.array(offset, { minLength: 1 }), offset, (points, drag) => {
            const view = viewAround(points);
            for (const point of points) {
                const { x, y } = pixelsOf(point, view, 100);
                expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThanOrEqual(100.001);
                expect(pixelsOf(point, dragged(view, drag, 100), 100).x).toBeCloseTo(x + drag.x);
            }
        }),
        { seed: 1 }
    );
});

const north = (metres) => coordinatesAt({ x: 0, y: -metres }, here);

test('a saved place is missing only within the reach of the answer', () => {
    const at = (metres): any => ({ id: metres, ...north(metres) });
    const saved = [at(10), at(25.5), at(900), at(6000)];
    const fullPage = Array.from({ length: 50 }, (_, metres) => at(metres));
    expect(missingFrom([at(10)], saved, here)).toEqual([at(25.5), at(900)]);
    expect(missingFrom(fullPage, saved, here)).toEqual([at(25.5)]);
});

test("pins' names stay in view and cover neither each other nor a pin", () => {
    const dot = fc.record({
        x: fc.integer({ min: -190, max: 190 }),
        y: fc.integer({ min: -110, max: 110 }),
        name: fc.string()
    });
    expect(placeLabels([{ x: 180, y: 0, name: 'Bakery' }], { width: 390, height: 230 })).toMatchObject([
        { side: 'west' }
    ]);
    fc.assert(
        fc.property(fc.array(dot), (dots) => {
            const labels = placeLabels(dots, { width: 390, height: 230 }).filter((label) => label !== undefined);
            const boxes = [...labels, ...dots.map((each) => ({ ...each, width: 18, height: 18 }))];
            for (const a of labels) {
                const covered = boxes.filter(
                    (b) => 2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height
                );
                expect(covered).toEqual([a]);
                expect(Math.abs(a.x) + a.width / 2).toBeLessThanOrEqual(195);
            }
        }),
        { seed: 1 }
    );
});
