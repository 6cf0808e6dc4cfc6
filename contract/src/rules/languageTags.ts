export const NO_LANGUAGE = 'und';

const CURRENT_CODES: Record<string, string> = { no: 'nb', iw: 'he', in: 'id', ji: 'yi', fil: 'tl', jw: 'jv' };
const TRADITIONAL_CHINESE = /^(hant|tw|hk|mo)$/;

export function primaryLanguage(tag: string): string {
    const primary = tag.toLowerCase().split(/[-_]/)[0] ?? NO_LANGUAGE;
    return Object.hasOwn(CURRENT_CODES, primary) ? (CURRENT_CODES[primary] ?? primary) : primary;
}

/** The language without its region. Only Chinese keeps a script: `de-AT` gives `de`, `zh-TW` gives `zh-Hant`. */
export function writtenLanguage(tag: string): string {
    const primary = primaryLanguage(tag);
    if (!['zh', 'cmn', 'yue'].includes(primary)) return primary;
    const subtags = tag.toLowerCase().split(/[-_]/);
    // Cantonese is written in Traditional characters, except on the mainland.
    const isCantonese = subtags.includes('yue') && !subtags.includes('cn');
    const traditional =
        !subtags.includes('hans') && (isCantonese || subtags.some((subtag) => TRADITIONAL_CHINESE.test(subtag)));
    return traditional ? 'zh-Hant' : 'zh-Hans';
}

export function isForeign(textLanguage: string, readerLanguage: string): boolean {
    return textLanguage !== NO_LANGUAGE && writtenLanguage(textLanguage) !== writtenLanguage(readerLanguage);
}

// Letters that draw faces, such as (ノ^_^)ノ and ಠ_ಠ. They count as a face only where they make up a whole word.
const FACE = /^[ノﾉツヽヾㅅωДдಠಥ益ºʕʔᴥʖ٩۶]+$/u;

export function withoutFaces(text: string): string {
    return text.replace(/[\p{L}\p{M}]+/gu, (word) => (FACE.test(word) ? ' ' : word));
}

const GREETING = /^\P{L}*(?:hi|hey|hello|thanks)[ ,]+\p{L}+\P{L}*$/iu;
const SHARED_WORD =
    /^(?:[a-z]|ok|okay|hi|hey|hello|bye|yes|no|thanks|thx|sorry|good|great|super|top|wow|lol|(?:ha)+|wi|fi|wifi|wc|table|room|seat)$/i;
const LATIN_WORD = /^[\p{sc=Latin}\p{M}]+$/u;
const IN_OTHER_SCRIPTS = new Set(
    'am ar be bg bn el fa gu he hi hy ja ka kk km kn ko ky lo mk ml mn mr my ne or pa ps ru si ta te tg th ti uk ur yi zh'.split(
        ' '
    )
);

/**
 * How far a text bears out its tag, which for a few words is only the writer's language. `none` is a text that
 * anyone can read, `unsure` may be worth translating, and `sure` may be named too.
 */
export function languageEvidence(text: string, language: string): 'none' | 'unsure' | 'sure' {
    const plain = withoutFaces(text);
    const words: string[] = plain.match(/[\p{L}\p{M}]+/gu) ?? [];
    if (words.every((word) => SHARED_WORD.test(word))) return 'none';
    if (!words.every((word) => LATIN_WORD.test(word))) return 'sure';
    if (GREETING.test(plain)) return 'none';
    const isFew = words.length <= 2 && /^[a-z]+$/i.test(words.join(''));
    return isFew || IN_OTHER_SCRIPTS.has(primaryLanguage(language)) ? 'unsure' : 'sure';
}
