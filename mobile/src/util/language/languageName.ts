import { phrasebookLanguages } from '@quietword/contract';

/** Hermes has no names of languages, and a polyfill's are megabytes for 70 readers. So each goes by its own name. */
export function languageName(tag: string, _locale: string): string | null {
    return Object.entries(phrasebookLanguages).find(([language]) => language === tag)?.[1] ?? null;
}
