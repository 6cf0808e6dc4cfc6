import { NO_LANGUAGE } from '@quietword/contract';

import { wordsOf } from './sample';
import { scriptShares } from './scripts';
import { countUnseen, likelihoods, type Runs, runsOf, type Spelling } from './spelling';

import type { Cld2Guess, Engines, Guess } from './engines';

/** What the engines and the spelling table say of one sample, whatever the hint. */
interface Evidence {
    sample: string;
    words: string[];
    cld2: Cld2Guess | undefined;
    cld2Words: string[];
    cld3: Guess;
    fastText: Guess[];
    runs: Runs;
    /** For each language of the spelling table, how far its likelihood is behind the best. */
    spellingGaps: Float32Array;
    scriptShare: (language: string) => number;
    latinShare: number;
}

export interface Candidate {
    language: string;
    /** Its column in the spelling table, or -1 for a language that the tuning data lacks. */
    column: number;
    features: number[];
}

const WORDS_ASKED = 8;
const FASTTEXT_CANDIDATES = 3;
const SPELLING_CANDIDATES = 3;

export function gatherEvidence(
    engines: Engines,
    spelling: Spelling,
    sample: string,
    asked: Pick<Evidence, 'cld2' | 'fastText'>
): Evidence {
    const { cld2, cld3 } = engines;
    const words = wordsOf(sample);
    const runs = runsOf(words);
    const sums = likelihoods(spelling, runs);
    const best = Math.max(...sums);
    const scriptShare = scriptShares(sample);
    return {
        sample,
        words,
        ...asked,
        cld2Words: cld2 ? words.slice(0, WORDS_ASKED).map((word) => cld2.ask(word).language) : [],
        cld3: cld3.ask(sample),
        runs,
        spellingGaps: sums.map((sum) => best - sum),
        scriptShare,
        latinShare: scriptShare('en')
    };
}

export function candidatesOf(engines: Engines, spelling: Spelling, evidence: Evidence, hint: string): Candidate[] {
    const { cld2, cld3, fastText, spellingGaps } = evidence;
    const widestGap = spellingGaps.toSorted()[SPELLING_CANDIDATES - 1] ?? Infinity;
    const languages = new Set([
        hint,
        ...[cld2 ?? cld3, cld3, ...fastText.slice(0, FASTTEXT_CANDIDATES)].map(({ language }) => language),
        ...spelling.languages.filter((_, column) => spellingGaps[column]! <= widestGap)
    ]);
    languages.delete(NO_LANGUAGE);
    // Any language can be typed in Latin letters, but not in another's script.
    const possible = [...languages].filter((language) => evidence.latinShare + evidence.scriptShare(language) > 0);
    return possible.map((language) => {
        const column = spelling.languages.indexOf(language);
        const features = [
            ...contextFeatures(evidence, language, hint),
            ...cld2Features(engines, evidence, language),
            ...neuralFeatures(engines, evidence, language),
            ...spellingFeatures(spelling, evidence, column)
        ];
        return { language, column, features };
    });
}

function contextFeatures(evidence: Evidence, language: string, hint: string): number[] {
    const { sample, words, scriptShare, latinShare } = evidence;
    return [
        1,
        Number(language === hint),
        Number(language === hint && hint === 'en'),
        Math.log(sample.length) - 3,
        1 / Math.max(words.length, 1),
        scriptShare(language),
        scriptShare(hint),
        latinShare
    ];
}

function cld2Features({ cld2: engine }: Engines, { sample, cld2, cld2Words }: Evidence, language: string): number[] {
    if (!engine || !cld2) return [];
    const known = engine.languages.has(language);
    // CLD2 names no runner-up, but a hint that sways it shows that the language came close.
    const nudged = known ? engine.ask(sample, language) : cld2;
    const vote = (guess: Cld2Guess): number[] =>
        guess.language === language
            ? [1, Number(guess.reliable), Math.log((guess.confidence + 100) / 1000)]
            : [0, 0, 0];
    const wordVotes = cld2Words.filter((each) => each === language).length;
    return [
        Number(known),
        Number(cld2.reliable),
        ...vote(cld2),
        ...vote(nudged),
        wordVotes / Math.max(cld2Words.length, 1),
        Math.log1p(wordVotes)
    ];
}

function neuralFeatures(engines: Engines, { cld3, fastText }: Evidence, language: string): number[] {
    const confidence = fastText.find((guess) => guess.language === language)?.confidence ?? 0;
    const cld3Certainty = -Math.log(1.0001 - cld3.confidence) / 5;
    return [
        Number(engines.fastText.languages.has(language)),
        fastText[0]?.confidence ?? 0,
        confidence,
        Math.log1p(confidence * 1000) / 4,
        -Math.log(1.001 - Math.min(confidence, 1)) / 4,
        Number(engines.cld3.languages.has(language)),
        cld3Certainty,
        Number(cld3.language === language),
        cld3.language === language ? cld3Certainty : 0
    ];
}

function spellingFeatures(spelling: Spelling, { runs, spellingGaps }: Evidence, column: number): number[] {
    const gap = spellingGaps[column];
    if (gap === undefined) return [1, 0, 0, 0, 0, 0, 0, 0];
    const seenShare = (buckets: number[]): number =>
        1 - countUnseen(spelling, buckets, column) / Math.max(buckets.length, 1);
    return [
        0,
        Math.log1p(gap / 5) / 2,
        Math.min(gap / 40, 3),
        Math.min(gap / runs.letters.length, 6) / 2,
        Math.min(countUnseen(spelling, runs.letters, column), 3) / 2,
        seenShare(runs.short),
        seenShare(runs.long),
        seenShare(runs.words)
    ];
}
