import { storableText, withoutFaces } from '@quietword/contract';

/** More text than this adds time and no accuracy. */
const SAMPLE_LENGTH = 200;
const SEARCHED_LENGTH = 4000;

const LINKS = /(?:https?:\/\/|www\.)[!-~]*/gi;
// The look-behind allows one try per word, which keeps the search linear.
const ADDRESSES = /(?<![\w.+-])[\w.+-]+(?:@[\w-]+\.[\w.-]+|\.(?:com|org|net|[a-z]{2,6}(?=\/))\b[!-~]*)/gi;
const EMOTICONS = /(?<!\S)(?:[:;=]-?[dop]|xd)(?!\S)/gi;
// These go before NFKC, which would turn ™ and № into letters.
const SYMBOLS = /[\p{S}\p{N}\p{Cc}\p{Co}\p{Cn}\p{Extended_Pictographic}\u20e3\ufe0f]+/gu;
const LETTER = /\p{L}/u;

/** The start of a text's wording, in lower case. Empty when the text has no words. */
export function sampleOf(text: string): string {
    const wording = text
        .slice(0, SEARCHED_LENGTH)
        .replace(LINKS, ' ')
        .replace(ADDRESSES, ' ')
        .replace(EMOTICONS, ' ')
        .replace(SYMBOLS, ' ')
        .replace(/\s+/g, ' ');
    const start = wording.search(LETTER);
    if (start < 0) return '';
    const plain = withoutFaces(wording.slice(start, start + SAMPLE_LENGTH))
        .normalize('NFKC')
        .replaceAll('İ', 'i')
        .toLowerCase();
    const sample = storableText(plain.slice(0, SAMPLE_LENGTH)).trim();
    return LETTER.test(sample) ? sample : '';
}

export function wordsOf(sample: string): string[] {
    return sample.match(/[\p{L}\p{M}\u200c\u200d'’]+/gu) ?? [];
}
