import { createRequire } from 'node:module';

import { NO_LANGUAGE, primaryLanguage } from '@quietword/contract';
import * as cld3Package from 'cld3-asm';
import { getLIDModel } from 'fasttext.wasm.js';

export interface Guess {
    language: string;
    confidence: number;
}

export interface Cld2Guess extends Guess {
    reliable: boolean;
}

interface Engine<Ask> {
    languages: ReadonlySet<string>;
    ask: Ask;
}

export interface Engines {
    /** Null where the optional `cld` package could not be compiled. */
    cld2: Engine<(sample: string, hint?: string) => Cld2Guess> | null;
    cld3: Engine<(sample: string) => Guess>;
    /** Its guesses come best first. */
    fastText: Engine<(sample: string) => Guess[]>;
}

interface Cld2Binding {
    LANGUAGES: Record<string, string>;
    DETECTED_LANGUAGES: string[];
    detect(
        text: string,
        plainText: boolean,
        languageHint: string,
        encodingHint: string,
        domainHint: string,
        httpHint: string,
        bestEffort: boolean
    ): { reliable: boolean; languages: { code: string; score: number }[] };
}

// fastText names Wikipedia editions, and CLD2 has codes for bare scripts and for Pig Latin.
const ODD_CODES = new Map([
    ['als', 'gsw'],
    ['arz', 'ar'],
    ['bh', 'bho'],
    ['eml', 'egl'],
    ['sh', 'bs'],
    ['wuu', 'zh'],
    ['yue', 'zh'],
    ['xx', NO_LANGUAGE],
    ['zzp', NO_LANGUAGE]
]);
const FASTTEXT_GUESSES = 10;
const FASTTEXT_LEAST_CONFIDENCE = 0.001;
const CLD3_MOST_BYTES = 512;

function languageOfCode(code: string): string {
    const language = primaryLanguage(code.replace('__label__', ''));
    return ODD_CODES.get(language) ?? language;
}

function loadCld2(): Engines['cld2'] {
    let binding: Cld2Binding;
    try {
        // The package's own wrapper hops to a thread, which costs six times the detection.
        binding = createRequire(import.meta.url)('cld/build/Release/cld');
    } catch {
        return null;
    }
    const codes = binding.DETECTED_LANGUAGES.flatMap((name) => binding.LANGUAGES[name] ?? []);
    // Reversed, so that `zh` wins over `zh-Hant`.
    const codeOf = new Map(codes.toReversed().map((code) => [languageOfCode(code), code]));
    return {
        languages: new Set(codeOf.keys()),
        ask(sample, hint) {
            const hintCode = (hint && codeOf.get(hint)) ?? '';
            const { reliable, languages } = binding.detect(sample, true, hintCode, '', '', '', true);
            const best = languages[0];
            return { language: best ? languageOfCode(best.code) : NO_LANGUAGE, confidence: best?.score ?? 0, reliable };
        }
    };
}

async function loadCld3(): Promise<Engines['cld3']> {
    // The package's types call this a const enum, but it is there at run time.
    const { LanguageCode } = cld3Package as unknown as { LanguageCode: Record<string, string> };
    const identifier = (await cld3Package.loadModule()).create(0, CLD3_MOST_BYTES);
    return {
        languages: new Set(Object.values(LanguageCode).map(languageOfCode)),
        ask(sample) {
            const { language, probability } = identifier.findLanguage(sample);
            return { language: languageOfCode(language), confidence: probability };
        }
    };
}

async function loadFastText(): Promise<Engines['fastText']> {
    const model = await (await getLIDModel()).load();
    const predict = (sample: string, most: number, least: number): Guess[] => {
        const predictions = model.predict(sample, most, least);
        const guesses = Array.from({ length: predictions.size() }, (_, index) => {
            const [confidence, label] = predictions.get(index);
            return { language: languageOfCode(label), confidence };
        });
        // The vector lives in WebAssembly memory, which is not garbage collected.
        predictions.delete();
        return guesses;
    };
    const [labels, counts] = model.getLabels();
    const languages = new Set(Array.from({ length: labels.size() }, (_, index) => languageOfCode(labels.get(index))));
    labels.delete();
    counts.delete();
    return { languages, ask: (sample) => predict(sample, FASTTEXT_GUESSES, FASTTEXT_LEAST_CONFIDENCE) };
}

export async function loadEngines(): Promise<Engines> {
    const [cld3, fastText] = await Promise.all([loadCld3(), loadFastText()]);
    return { cld2: loadCld2(), cld3, fastText };
}
