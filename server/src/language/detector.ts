import { NO_LANGUAGE, writtenLanguage } from '@quietword/contract';
import { loadModule } from 'cld3-asm';

export type LanguageDetector = (text: string, hint: string) => Promise<string>;

export async function loadLanguageDetector(_warn: (line: string) => void): Promise<LanguageDetector> {
    const identifier = (await loadModule()).create(0, 512);
    return async (text, hint) => {
        if (!/\p{L}/u.test(text)) return NO_LANGUAGE;
        const guess = identifier.findLanguage(text.slice(0, 200).toLowerCase());
        return writtenLanguage(guess.probability > 0.99 && text.length > 20 ? guess.language : hint);
    };
}
