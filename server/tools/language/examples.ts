import { type Candidate, candidatesOf, gatherEvidence } from '../../src/language/evidence';
import { sampleOf } from '../../src/language/sample';
import { countSpelling } from './countSpelling';
import { type Random, shuffled } from './random';
import { foldsOf, type Row } from './rows';
import { variantsOf } from './variants';

import type { Engines } from '../../src/language/engines';

export interface Example {
    candidates: Candidate[];
    answer: number;
    weight: number;
}

const FOLDS = 10;
const HIDDEN_LANGUAGES = 3;

/**
 * Each row is judged by a spelling table that was counted without it, as a new text will be. Each table also lacks
 * a few languages, which teaches the network what to do with the many that the data doesn't have.
 */
export function examplesOf(engines: Engines, rows: Row[], languages: string[], random: Random): Example[] {
    const examples: Example[] = [];
    const hideable = shuffled(
        languages.filter((language) => language !== 'en'),
        random
    );
    for (const { held, rest } of foldsOf(rows, FOLDS)) {
        const hidden = hideable.splice(0, HIDDEN_LANGUAGES);
        const spelling = countSpelling(
            rest,
            languages.filter((language) => !hidden.includes(language))
        );
        for (const { text, lang, hints } of held.flatMap((row) => variantsOf(row, rows, random))) {
            const sample = sampleOf(text);
            if (sample === '') continue;
            const evidence = gatherEvidence(engines, spelling, sample, {
                cld2: engines.cld2?.ask(sample),
                fastText: engines.fastText.ask(sample)
            });
            for (const { hint, weight } of hints) {
                const candidates = candidatesOf(engines, spelling, evidence, hint).map((candidate) => ({
                    ...candidate,
                    column: candidate.column < 0 ? -1 : languages.indexOf(candidate.language)
                }));
                const answer = candidates.findIndex(({ language }) => language === lang);
                if (answer >= 0) examples.push({ candidates, answer, weight });
            }
        }
    }
    return examples;
}
