import { expect, test } from 'vitest';

import { fitted } from '@util/photos/photoRules';

test.each([
    ['a photo', [3000, 4000], [810, 1080]],
    ['a small one', [400, 300], [400, 300]],
    ['a receipt', [1080, 9000], [800, 6667]],
    ['a panorama', [30_000, 1000], [12_000, 400]]
])('%s is sent at a size that can be read', (_, [width, height], size) => {
    expect(Object.values(fitted({ width, height }))).toEqual(size);
});
