import { asciiDigits } from './text';

// Accents, Hebrew points, Arabic vowel signs and invisible controls.
// Marks that spell a word, as in Hindi, Thai and kana, stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\ufe00-\ufe0f\p{Cf}]/gu;
const APOSTROPHES = /[‘’ʻʼ´`]/g;
// A Japanese keyboard's hyphen key types the long vowel mark.
const HYPHENS = /[\p{Pd}\u2212]|(?<=\d)ー/gu;
const PLAIN_LETTERS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ı: 'i',
    ς: 'σ',
    // Persian and Arabic keyboards type different letters that look the same.
    ک: 'ك',
    ی: 'ي',
    ى: 'ي'
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form in which texts are compared for search: without case, accents or width. */
export function searchForm(text: string): string {
    return asciiDigits(text.replace(APOSTROPHES, "'").normalize('NFKD').toLowerCase())
        .replace(OPTIONAL_MARKS, '')
        .replace(HYPHENS, '-')
        .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim()
        .normalize('NFC');
}
