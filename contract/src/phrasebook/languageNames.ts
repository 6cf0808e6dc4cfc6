import { NO_LANGUAGE, writtenLanguage } from '../rules/languageTags';

import type { Direction } from '../rules/text';

/** Every phrasebook language, under its own name. */
export const phrasebookLanguages = {
    af: 'Afrikaans',
    am: 'አማርኛ',
    ar: 'العربية',
    az: 'Azərbaycan',
    be: 'Беларуская',
    bg: 'Български',
    bn: 'বাংলা',
    ca: 'Català',
    cs: 'Čeština',
    da: 'Dansk',
    de: 'Deutsch',
    el: 'Ελληνικά',
    en: 'English',
    es: 'Español',
    et: 'Eesti',
    fa: 'فارسی',
    fi: 'Suomi',
    fr: 'Français',
    gu: 'ગુજરાતી',
    ha: 'Hausa',
    he: 'עברית',
    hi: 'हिन्दी',
    hr: 'Hrvatski',
    hu: 'Magyar',
    hy: 'Հայերեն',
    id: 'Bahasa Indonesia',
    is: 'Íslenska',
    it: 'Italiano',
    ja: '日本語',
    jv: 'Basa Jawa',
    ka: 'ქართული',
    kk: 'Қазақ тілі',
    km: 'ខ្មែរ',
    kn: 'ಕನ್ನಡ',
    ko: '한국어',
    lt: 'Lietuvių',
    lv: 'Latviešu',
    mk: 'Македонски',
    ml: 'മലയാളം',
    mr: 'मराठी',
    ms: 'Bahasa Melayu',
    my: 'မြန်မာ',
    nb: 'Norsk bokmål',
    ne: 'नेपाली',
    nl: 'Nederlands',
    or: 'ଓଡ଼ିଆ',
    pa: 'ਪੰਜਾਬੀ',
    pl: 'Polski',
    pt: 'Português',
    ro: 'Română',
    ru: 'Русский',
    si: 'සිංහල',
    sk: 'Slovenčina',
    sl: 'Slovenščina',
    sq: 'Shqip',
    sr: 'Српски',
    sv: 'Svenska',
    sw: 'Kiswahili',
    ta: 'தமிழ்',
    te: 'తెలుగు',
    th: 'ไทย',
    tl: 'Filipino',
    tr: 'Türkçe',
    uk: 'Українська',
    ur: 'اردو',
    uz: 'O‘zbek',
    vi: 'Tiếng Việt',
    yo: 'Yorùbá',
    'zh-Hans': '简体中文',
    'zh-Hant': '繁體中文'
} as const;
export type PhrasebookLanguage = keyof typeof phrasebookLanguages;

// Readers of these can read a language that is here, and could not read the one that their tag starts with.
const READABLE_INSTEAD: [RegExp, PhrasebookLanguage][] = [
    [/^(pnb|pa[-_](arab|aran|pk))(?![a-z])/i, 'ur'],
    [/^(bs|sh|cnr|sr[-_](latn|me))(?![a-z])(?![-_]cyrl)/i, 'hr'],
    [/^(bs|cnr)[-_]cyrl/i, 'sr'],
    [/^(prs|(az|uz)[-_]arab)(?![a-z])/i, 'fa'],
    [/^nn(?![a-z])/i, 'nb'],
    [/^gsw(?![a-z])/i, 'de']
];

export function phrasebookLanguageOf(tag: string): PhrasebookLanguage | null {
    const language = READABLE_INSTEAD.find(([tags]) => tags.test(tag))?.[1] ?? writtenLanguage(tag);
    return Object.hasOwn(phrasebookLanguages, language) ? (language as PhrasebookLanguage) : null;
}

/** The first of a person's languages that there are texts in, or English. Any string will do as a tag. */
export function bestLanguage(tags: readonly string[]): PhrasebookLanguage {
    return tags.map(phrasebookLanguageOf).find((language) => language !== null) ?? 'en';
}

export interface ChosenLanguage {
    /** What the person writes in, which may be one that has no texts. Always a well-formed tag. */
    language: string;
    /** The language of the screens and the phrases. */
    screens: PhrasebookLanguage;
    /** `screens`, with the device's region when it is the device's own. It formats numbers and dates. */
    locale: string;
    direction: Direction;
}

/** Leaves out what `Intl` would refuse: `C` gives nothing, and `en_US@posix` gives `en-US`. */
function wellFormed(tag: string): string[] {
    const start = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?(?![a-z\d])/i.exec(tag.trim().replace(/_/g, '-'))?.[0];
    return start === undefined || start === NO_LANGUAGE ? [] : [start];
}

/** `chosen` is null until a person chooses. A language that has no texts gives way to the device's next one. */
export function chooseLanguage(chosen: string | null, deviceTags: readonly string[]): ChosenLanguage {
    const tags = [chosen ?? '', ...deviceTags].flatMap(wellFormed);
    const screens = bestLanguage(tags);
    const [first = screens] = tags;
    const written = writtenLanguage(first);
    const isOwn = (tag: string): boolean => writtenLanguage(tag) === screens && phrasebookLanguageOf(tag) === screens;
    return {
        // `sr-Latn` stays whole, since `sr` would bring its notifications in Cyrillic.
        language: phrasebookLanguageOf(first) === phrasebookLanguageOf(written) ? written : first,
        screens,
        locale: deviceTags.flatMap(wellFormed).find((tag) => isOwn(tag) && !/^(yue|cmn)/i.test(tag)) ?? screens,
        direction: directionOfLanguage(screens)
    };
}

export function directionOfLanguage(language: string): Direction {
    return ['ar', 'fa', 'he', 'ur'].includes(language) ? 'rtl' : 'ltr';
}
