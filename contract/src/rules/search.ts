import { asciiDigits } from './text';

// Accents, Hebrew points, Arabic vowel signs and invisible controls.
// Marks that spell a word, as in Hindi, Thai and kana, stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\ufe00-\ufe0f\p{Cf}]/gu;
const APOSTROPHES = /[‘’ʻʼ´`]/g;
// A Japanese keyboard's hyphen key types the long vowel mark.
const HYPHENS = /[\p{Pd}\u2212]|(\d)ー/gu;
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
        .replace(HYPHENS, '$1-')
        .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim()
        .normalize('NFC');
}

/** Marks that people type or leave out as they please. */
const LOOSE_PUNCTUATION = /['".&·・!?¡¿:;()«»“”„/-]/g;
/** Each stands for "&" in some language. */
const CONNECTORS = new Set(['and', 'n', 'und', 'et', 'y', 'e', 'en', 'og', 'och', 'i', 'и', 've', 'dan']);
const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const HIRAGANA_TO_KATAKANA = 0x60;

function bare(word: string): string {
    return word
        .replace(LOOSE_PUNCTUATION, '')
        .replace(/[ぁ-ゖゝゞ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA));
}

/** In lower case, as typed on a keyboard without umlauts: "müller" is "mueller". */
export function spelledOut(text: string): string {
    return text
        .normalize('NFC')
        .toLowerCase()
        .replace(/[äöüøå]/g, (letter) => SPELLED_OUT[letter] ?? letter);
}

/** The words of a search. A place is found when its `searchTextOf` holds them all. */
export function searchWords(query: string): string[] {
    const words = searchForm(query)
        .split(/[ ,،、/-]+/)
        .map(bare)
        .filter((word) => word !== '');
    const telling = words.filter((word) => !CONNECTORS.has(word));
    return [...new Set(telling.length > 0 ? telling : words)];
}

/** Name, address, and the other ways to type their words. The server stores it: a change must mark those rows stale. */
export function searchTextOf({ name, address }: { name: string; address: string }): string {
    const written = `${searchForm(name)}\n${searchForm(address)}`;
    const others = [written, searchForm(spelledOut(`${name} ${address}`)), written.replace(/([aou])e|(a)a/g, '$1$2')]
        .flatMap((text) => text.replace(/ & /g, '&').split(/[\s,،、]+/))
        .map(bare)
        .filter((word) => !written.includes(word));
    return others.length > 0 ? `${written}\n${[...new Set(others)].join(' ')}` : written;
}
