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
