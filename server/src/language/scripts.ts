import { LRUCache } from 'lru-cache';

// Scripts that Unicode splits in several, and languages that are commonly written in two.
const SCRIPT_PARTS: Record<string, string[]> = {
    Hans: ['Hani'],
    Hant: ['Hani'],
    Jpan: ['Hani', 'Hira', 'Kana'],
    Kore: ['Hang']
};
const SECOND_SCRIPTS: Record<string, string> = { ku: 'Arab', pa: 'Arab', sr: 'Latn', uz: 'Cyrl' };
const LETTERS = /\p{L}/gu;

function lettersPattern(language: string): RegExp {
    try {
        const usual = new Intl.Locale(language).maximize().script ?? 'Latn';
        const scripts = [SCRIPT_PARTS[usual] ?? usual, SECOND_SCRIPTS[language] ?? []].flat();
        return new RegExp(`(?=\\p{L})[${scripts.map((script) => `\\p{scx=${script}}`).join('')}]`, 'gu');
    } catch {
        // The locale data names a few scripts that regular expressions don't know.
        return LETTERS;
    }
}

const patterns = new LRUCache<string, RegExp>({ max: 500, memoMethod: lettersPattern });

/** For one sample, gives the share of its letters that belong to a language's script. */
export function scriptShares(sample: string): (language: string) => number {
    const letters = sample.match(LETTERS)?.length ?? 1;
    const shares = new Map<string, number>();
    return (language) => {
        const pattern = patterns.memo(language);
        const share = shares.get(pattern.source) ?? (sample.match(pattern)?.length ?? 0) / letters;
        shares.set(pattern.source, share);
        return share;
    };
}
