import { distanceMetres } from '@quietword/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { coverCircle, geohashOf } from '../../src/places/geohashCover';
import { pointAt } from './points';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const evenly = (min, max) => fc.noBias(fc.integer({ min: 0, max: 1e9 })).map((n) => min + ((max - min) * n) / 1e9);
const latitude = fc.oneof(evenly(-90, 90), evenly(89.9, 90), evenly(-90, -89.9), evenly(-0.05, 0.05), between(-90, 90));
const longitude = fc.oneof(evenly(-180, 180), evenly(179.9, 180), evenly(-180, -179.9), between(-180, 180));
const centres = fc.record({ lat: latitude, lng: longitude });
const radii = fc.oneof(evenly(0.01, 5000), evenly(0.01, 50), fc.constant(5000));

function covers({ ranges, box }, point) {
    const isInBox = point.lat >= box.south && point.lat <= box.north && point.lng >= box.west && point.lng <= box.east;
    return isInBox
        ? ranges.filter(({ from, before }) => geohashOf(point) >= from && geohashOf(point) < before).length
        : 0;
}

describe('covering a circle with geohashes', () => {
    it('holds every point within the radius exactly once', () => {
        const offsets = fc.array(fc.tuple(evenly(0, 360), fc.oneof(evenly(0, 1), fc.constant(0.999999))), {
            minLength: 10
        });
        fc.assert(
            fc.property(centres, radii, offsets, (centre, radius, points) => {
                const cover = coverCircle(centre, radius);
                const inside = [
                    centre,
                    ...points.map(([bearing, share]) => pointAt(centre, radius * share, bearing))
                ].filter((point) => distanceMetres(centre, point) <= radius);
                return cover.ranges.length <= 12 && inside.every((point) => covers(cover, point) === 1);
            }),
            { seed: 41, numRuns: 3000 }
        );
    });

    it.each([
        [
            { lat: 51.48, lng: 0.0005 },
            { lat: 51.48, lng: -0.0005 }
        ],
        [
            { lat: -16.8, lng: 179.9995 },
            { lat: -16.8, lng: -179.9995 }
        ],
        [
            { lat: 0, lng: 180 },
            { lat: 0, lng: -180 }
        ],
        [
            { lat: 90, lng: 0 },
            { lat: 89.9995, lng: -135 }
        ],
        [
            { lat: -89.9995, lng: 10 },
            { lat: -89.9995, lng: -170 }
        ]
    ])('reaches from %o to %o and back', (one, other) => {
        expect(covers(coverCircle(one, 200), other)).toBe(1);
        expect(covers(coverCircle(other, 200), one)).toBe(1);
    });

    it('leaves out what is far away, outside the polar circles', () => {
        fc.assert(
            fc.property(evenly(-60, 60), longitude, evenly(100, 5000), evenly(0, 360), (lat, lng, radius, bearing) => {
                return covers(coverCircle({ lat, lng }, radius), pointAt({ lat, lng }, radius * 5, bearing)) === 0;
            }),
            { seed: 42, numRuns: 1000 }
        );
    });
});
