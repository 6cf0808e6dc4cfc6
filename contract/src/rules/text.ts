import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

import { limits } from '../limits';

// With the u flag, the surrogate range matches only a half that has no partner.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export function storableText(text: string): string {
    return text.replace(UNSTORABLE, '');
}

export function countCharacters(text: string): number {
    return countGraphemes(text);
}

export function fitsCharacters(text: string, most: number): boolean {
    if (text.length <= most) return true;
    return text.length <= most * limits.unitsPerCharacter && countGraphemes(text) <= most;
}

/** One line of at most `most` characters, never cut inside one. */
export function shorten(text: string, most: number): string {
    const line = text.trim().replace(/\s+/g, ' ');
    if (line.length <= most) return line;
    let count = 0;
    for (const { index } of graphemeSegments(line)) {
        if (count++ === most) return `${line.slice(0, index).trimEnd()}…`;
    }
    return line;
}

/** Pieces of at most `most` characters that add up to the text, cut after a space where there is one nearby. */
export function splitText(text: string, most: number): string[] {
    const characters = Array.from(graphemeSegments(text), ({ segment }) => segment);
    const pieces = [];
    for (let start = 0; start < characters.length;) {
        const piece = characters.slice(start, start + most);
        const afterSpace = piece.map((character) => character.trim()).lastIndexOf('') + 1;
        const length = start + most < characters.length && afterSpace > most / 2 ? afterSpace : most;
        pieces.push(piece.slice(0, length).join(''));
        start += length;
    }
    return pieces;
}

export function firstCharacter(text: string): string {
    for (const { segment } of graphemeSegments(text.trim())) return segment;
    return '';
}

export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * The direction of the first letter, or null when the text has none. A right-to-left sentence that starts with a
 * Latin name is told by having at least as many words in its own script.
 */
export function directionOf(text: string): Direction | null {
    const letter = /\p{L}/u.exec(text)?.[0];
    if (letter === undefined) return null;
    if (RIGHT_TO_LEFT_LETTER.test(letter)) return 'rtl';
    if (!RIGHT_TO_LEFT_LETTER.test(text)) return 'ltr';
    const words = text.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
    const rightToLeft = words.filter((start) => RIGHT_TO_LEFT_LETTER.test(start)).length;
    return rightToLeft > 1 && 2 * rightToLeft >= words.length ? 'rtl' : 'ltr';
}

/** Wraps a name so that it cannot reorder the sentence around it. */
export function isolate(text: string): string {
    return `\u2068${text.replace(/[\u202a-\u202e\u2066-\u2069]/g, '')}\u2069`;
}

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in order from zero, so a digit's value is its distance from the run's start. */
export function asciiDigits(text: string): string {
    return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
        const point = digit.codePointAt(0) ?? 0;
        let start = point;
        while (DIGIT.test(String.fromCodePoint(start - 1))) start--;
        return String((point - start) % 10);
    });
}
