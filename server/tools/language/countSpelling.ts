import { sampleOf, wordsOf } from '../../src/language/sample';
import { BUCKETS, runsOf, SMOOTHING, type Spelling } from '../../src/language/spelling';

import type { Row } from './rows';

export function countSpelling(rows: Row[], languages: string[]): Spelling {
    const counts = new Uint8ClampedArray(BUCKETS * languages.length);
    const unseen = languages.map((language, column) => {
        const words = rows.filter(({ lang }) => lang === language).flatMap(({ text }) => wordsOf(sampleOf(text)));
        const buckets = Object.values(runsOf(words)).flat();
        for (const bucket of buckets) counts[bucket * languages.length + column]!++;
        return Math.log(SMOOTHING / (buckets.length + SMOOTHING * BUCKETS));
    });
    return { languages, counts: new Uint8Array(counts.buffer), unseen };
}
