import anyAscii from 'any-ascii';

import { sampleOf, wordsOf } from '../../src/language/sample';
import { scriptShares } from '../../src/language/scripts';
import { pick, type Random } from './random';
import { hintsFor, type Row, type WeightedHint } from './rows';

export interface Variant {
    text: string;
    lang: string;
    hints: WeightedHint[];
}

const EXCERPTS = 3;
const MOST_EXCERPT_WORDS = 4;
/** An English hint is nearly always right in life, and nearly always wrong in a file with 80 equal languages. */
const ENGLISH_WEIGHT = 20;
const ENGLISH_EXCERPTS = 24;
/** A lone word is often a name or a loan, so it should seldom overrule the phone. */
const LONE_WORD_HINT_WEIGHT = 6;
const BORROWING_WEIGHT = 0.08;
const ROMANISED_WEIGHT = 0.3;
/** A private-use code, which no engine knows. */
const UNKNOWN_LANGUAGE = 'qaa';
const UNKNOWN_WEIGHT = 0.03;

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

function excerptsOf(text: string, count: number, random: Random): string[] {
    const words = [...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike);
    if (words.length === 0) return [];
    return Array.from({ length: count }, () => {
        const size = Math.min(Math.ceil(random() * MOST_EXCERPT_WORDS), words.length);
        const first = Math.floor(random() * (words.length - size + 1));
        const last = words[first + size - 1]!;
        return text.slice(words[first]!.index, last.index + last.segment.length);
    });
}

function asWritten(text: string, row: Row, other: Row, share: number): Variant {
    const loneWord = wordsOf(text).length === 1;
    const hints = [...hintsFor(row, other), { hint: UNKNOWN_LANGUAGE, weight: UNKNOWN_WEIGHT / 3 }];
    return {
        text,
        lang: row.lang,
        hints: hints.map(({ hint, weight }) => ({
            hint,
            weight: share * weight * (loneWord && hint === row.lang ? LONE_WORD_HINT_WEIGHT : 1)
        }))
    };
}

/** Typed in Latin letters, a text also stands in for a language that no engine knows. */
function romanised(text: string, lang: string): Variant[] {
    const latin = anyAscii(text);
    return [
        { text: latin, lang, hints: [{ hint: lang, weight: ROMANISED_WEIGHT }] },
        { text: latin, lang: UNKNOWN_LANGUAGE, hints: [{ hint: UNKNOWN_LANGUAGE, weight: UNKNOWN_WEIGHT }] }
    ];
}

/** English speakers name dishes, places and people in other languages. */
function withBorrowing(english: string, other: Row, random: Random): Variant {
    const borrowed = wordsOf(anyAscii(excerptsOf(other.text, 1, random).join(''))).slice(0, 2);
    const text = [english, ...borrowed].join(' ');
    return { text, lang: 'en', hints: [{ hint: 'en', weight: BORROWING_WEIGHT }] };
}

/** A row as people also write: a few words at a time, with borrowed words, or in Latin letters. */
export function variantsOf(row: Row, rows: Row[], random: Random): Variant[] {
    const [weight, count] = row.lang === 'en' ? [ENGLISH_WEIGHT, ENGLISH_EXCERPTS] : [1, EXCERPTS];
    const excerpts = excerptsOf(row.text, count, random);
    const otherScript = scriptShares(sampleOf(row.text))('en') === 0;
    return [
        asWritten(row.text, row, pick(rows, random), weight),
        ...excerpts.map((excerpt) => asWritten(excerpt, row, pick(rows, random), weight / count)),
        ...(row.lang === 'en' ? excerpts.map((excerpt) => withBorrowing(excerpt, pick(rows, random), random)) : []),
        ...(otherScript ? [row.text, ...excerpts.slice(0, 1)].flatMap((text) => romanised(text, row.lang)) : [])
    ];
}
