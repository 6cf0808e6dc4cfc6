import fc from 'fast-check';
import { expect, test } from 'vitest';

import { placeLabels } from '../../src/screens/reports/placeLabels';
import { wholePercents } from '../../src/screens/reports/wholePercents';

test('shares add up to 100%, each within a point of its own', () => {
    const counts = fc.array(fc.nat(400), { minLength: 2, maxLength: 5 }).filter((given) => given.some(Boolean));
    fc.assert(
        fc.property(counts, (given) => {
            const shares = given.map((count) => count / given.reduce((a, b) => a + b));
            const percents = wholePercents(shares);
            expect(percents.reduce((a, b) => a + b)).toBeCloseTo(1, 9);
            shares.forEach((share, index) => expect(Math.abs(percents[index]! - share)).toBeLessThan(0.01));
        }),
        { seed: 3, examples: [[[1, 7]]] }
    );
});

test('places with one name get different chips', () => {
    const places = [
        ['Luna', 'High St'],
        ['Sol', 'High St'],
        ['Luna', 'Quay 2'],
        ['Luna', 'Quay 2']
    ];
    expect(placeLabels(places.map(([name, address]) => ({ name, address })))).toEqual([
        'Luna, High St',
        'Sol',
        'Luna, Quay 2 (1)',
        'Luna, Quay 2 (2)'
    ]);
});
