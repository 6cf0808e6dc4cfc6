import { isPhraseKey } from '@quietword/contract';

import { useReaderLanguage } from '@util/language/readerLanguage';

/** Gives a phrase in the reader's language, or the stored text when the key is missing or unknown. */
export function usePhrase(): (key: string | null | undefined, storedText?: string) => string {
    const phrasebook = useReaderLanguage((reader) => reader.phrasebook);
    return (key, storedText = '') => (isPhraseKey(key) ? phrasebook[key] : storedText);
}
