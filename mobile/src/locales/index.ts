import account from './en/account.json';
import common from './en/common.json';
import guest from './en/guest.json';
import manager from './en/manager.json';
import operator from './en/operator.json';
import thread from './en/thread.json';

export const english = { common, ...account, ...guest, ...manager, ...operator, ...thread };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

// Spelled out, because Metro splits only on a literal path.
const loaders = {
    en: async () => ({ default: english })
} satisfies Record<string, () => Promise<{ default: object }>>;
type ScreenLanguage = keyof typeof loaders;

export function isScreenLanguage(language: string): language is ScreenLanguage {
    return Object.hasOwn(loaders, language);
}

export async function loadScreenTexts(language: ScreenLanguage): Promise<object> {
    return (await loaders[language]()).default;
}
