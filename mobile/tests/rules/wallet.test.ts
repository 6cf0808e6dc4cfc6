import { describe, expect, it } from 'vitest';

import { csvName } from '../../src/util/export/csvName';
import { walletEntries } from '../../src/util/rewards/wallet';

const NOW = Date.parse('2040-01-02T00:00:00Z');
const reward = (id, placeId, more = {}) => ({
    id,
    placeId,
    state: 'issued',
    expiresAt: '2040-01-03T00:00:00Z',
    ...more
});

describe('the Wallet', () => {
    it('puts usable rewards first, also when one ran out since it was read', () => {
        const rewards = [
            reward('used', 'a', { state: 'redeemed' }),
            reward('old', 'a', { expiresAt: '2040-01-01T00:00:00Z' }),
            reward('good', 'a')
        ];
        expect(walletEntries(rewards, NOW)).toMatchObject([
            { id: 'good', isUsable: true, isScannable: true },
            { id: 'used', isUsable: false, isScannable: false },
            { id: 'old', isUsable: false, isScannable: false }
        ]);
    });

    it('never shows two codes of one place to a scanner', () => {
        const entries = walletEntries([reward(1, 'a'), reward(2, 'b'), reward(3, 'a')], NOW);
        expect(entries.map(({ isScannable }) => isScannable)).toEqual([false, true, false]);
    });
});

it.each([
    ['../東京 寿司: "Río"', '東京-寿司-Río'],
    ['🍣', 'quietword'],
    ['𠮷'.repeat(120), '𠮷'.repeat(40)]
])('names a CSV after %s', (place, start) =>
    expect(csvName(place, '2040-01-02', 7)).toBe(`${start}-2040-01-02-7-days.csv`)
);
