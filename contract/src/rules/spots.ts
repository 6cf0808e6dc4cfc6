import { limits, textLimits } from '../limits';
import { asciiDigits, fitsCharacters, storableText } from './text';

import type { FieldProblem } from '../errors';

export const spotKinds = ['table', 'room', 'seat', 'area'] as const;
export type SpotKind = (typeof spotKinds)[number];

export type SpotLabels = { labels: string[]; problem?: never } | { labels?: never; problem: FieldProblem };

const SEPARATOR = /[,;\n\r\t、،؛]/;
const DASH = /\s*(?:[\p{Pd}\u2212~]|\.{2,3}|ー(?=\s*\d))\s*/gu;
/** "1-30", "A1-A9", "A1-9", "Bar 1-4" or "1A-9A". */
const RANGE = /^([^\d-]*)(\d{1,9})([^\d\s-]*)-([^\d-]*)(\d{1,9})([^\d\s-]*)$/;
/** Plain numbers and their ranges, with only spaces between them. */
const NUMBERS = /^\d+(-\d+)?( \d+(-\d+)?)*$/;

const plainForm = (item: string): string => asciiDigits(item).replace(DASH, '-');

function splitNumbers(item: string): string[] {
    return NUMBERS.test(plainForm(item)) ? plainForm(item).split(' ') : [item];
}

/** What one item stands for: itself, or a whole range. Null for a range that runs backwards or lacks an end. */
function expand(item: string): string[] | null {
    const plain = plainForm(item);
    const [, prefix = '', first, suffix = '', lastPrefix, last, lastSuffix] = RANGE.exec(plain) ?? [];
    if (!first || !last) return /^(\d*-|-\d+)$/.test(plain) ? null : [item];
    if (suffix !== lastSuffix || (lastPrefix && lastPrefix !== prefix) || Number(last) < Number(first)) return null;

    const length = Math.min(Number(last) - Number(first), limits.spotsPerPlace) + 1;
    return Array.from({ length }, (_, at) => prefix + String(Number(first) + at).padStart(first.length, '0') + suffix);
}

/** Reads labels as an owner types them, such as "1-30" or "1, 2, 5-8, Terrace". Repeats count once. */
export function parseSpotLabels(typed: string): SpotLabels {
    const refuse = (reason: FieldProblem['reason'], limit?: number): SpotLabels => ({
        problem: { field: 'labels', reason, limit }
    });
    const items = storableText(typed)
        .normalize('NFKC')
        .split(SEPARATOR)
        .map((item) =>
            item
                .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\u115f\u1160\u2800]/g, '')
                .replace(/[\s\p{Cc}]+/gu, ' ')
                .trim()
        )
        .filter((item) => /[\p{L}\p{N}\p{P}\p{S}]/u.test(item))
        .flatMap(splitNumbers);

    const labels = new Set<string>();
    for (const item of new Set(items)) {
        const expanded = expand(item);
        if (!expanded) return refuse('not_labels');
        for (const label of expanded) labels.add(label);
        if (labels.size > limits.spotsPerPlace) return refuse('too_many', limits.spotsPerPlace);
        if (!expanded.every((label) => fitsCharacters(label, textLimits.spotLabel))) {
            return refuse('too_long', textLimits.spotLabel);
        }
    }
    return labels.size > 0 ? { labels: [...labels] } : refuse('required');
}
