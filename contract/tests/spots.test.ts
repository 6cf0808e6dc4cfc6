import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { limits, parseSpotLabels, spotCodeInput, spotsInput } from '../src';

describe('labels as an owner types them', () => {
    it.each([
        ['1-4', '1 2 3 4'],
        [' 1 – 3 ', '1 2 3'],
        ['1, 2,5-7;Terrace\nBar', '1 2 5 6 7 Terrace Bar'],
        ['1 2 4-5', '1 2 4 5'],
        ['1..3', '1 2 3'],
        ['A1-A3, B8-10', 'A1 A2 A3 B8 B9 B10'],
        ['1A-3A', '1A 2A 3A'],
        ['08-11', '08 09 10 11'],
        ['１〜３、テラス', '1 2 3 テラス'],
        ['1ー3，5', '1 2 3 5'],
        ['١-٣، ٥', '1 2 3 5'],
        ['1-3, 2-4, 4,', '1 2 3 4'],
        ['Drive-in, B-2', 'Drive-in B-2']
    ])('%j is %s', (typed, labels) => {
        expect(parseSpotLabels(typed)).toEqual({ labels: labels.split(' ') });
    });

    it('keeps the words of a label together', () => {
        expect(parseSpotLabels('Bar 1-2, Roof  terrace').labels).toEqual(['Bar 1', 'Bar 2', 'Roof terrace']);
    });

    it.each([
        ['', 'required'],
        [' ,\u200b, ', 'required'],
        ['30-1', 'not_labels'],
        ['1-', 'not_labels'],
        ['A1-B5', 'not_labels'],
        ['1-1001', 'too_many'],
        ['1-999999999', 'too_many'],
        ['1-600, A1-A600', 'too_many'],
        ['a'.repeat(21), 'too_long']
    ])('%j is refused as %s', (typed, reason) => {
        expect(parseSpotLabels(typed).problem).toMatchObject({ field: 'labels', reason });
    });

    it('gives only labels that the server takes as they stand', () => {
        const typed = fc.string({ unit: fc.constantFrom(...'0123456789-–, \nAb.٣\u0000\u200d\u3164é') });
        fc.assert(
            fc.property(typed, (text) => {
                const { labels } = parseSpotLabels(text);
                if (labels) expect(spotsInput.parse({ kind: 'table', labels }).labels).toEqual(labels);
            }),
            { seed: 1, numRuns: 2000 }
        );
        expect(parseSpotLabels('1-1000').labels).toHaveLength(limits.spotsPerPlace);
    });
});

it("reads a card's code in lower case, with a space or a dash", () => {
    expect(spotCodeInput.parse(' ac4d-7 kmx')).toBe('AC4D7KMX');
});
