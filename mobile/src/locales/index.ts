import { english } from './en';

export { english };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

// Spelled out, because Metro splits only on a literal path.
const loaders = {
    en: async () => ({ default: english }),
    es: () => import('./es.json'),
    pt: () => import('./pt.json'),
    fr: () => import('./fr.json'),
    de: () => import('./de.json'),
    it: () => import('./it.json'),
    tr: () => import('./tr.json'),
    ru: () => import('./ru.json'),
    ar: () => import('./ar.json'),
    he: () => import('./he.json'),
    hi: () => import('./hi.json'),
    id: () => import('./id.json'),
    ja: () => import('./ja.json'),
    ko: () => import('./ko.json'),
    'zh-Hans': () => import('./zh-Hans.json'),
    'zh-Hant': () => import('./zh-Hant.json')
} satisfies Record<string, () => Promise<{ default: object }>>;
type ScreenLanguage = keyof typeof loaders;

export function isScreenLanguage(language: string): language is ScreenLanguage {
    return Object.hasOwn(loaders, language);
}

export async function loadScreenTexts(language: ScreenLanguage): Promise<object> {
    return (await loaders[language]()).default;
}
