import { phraseText } from '@quietword/contract';

import { useReaderLanguage } from '@util/language/readerLanguage';

type Phrase = (key: string | null | undefined, storedText?: string, value?: number | null) => string;

/** Gives a phrase in the reader's language, or the stored text when the key is missing or unknown. */
export function usePhrase(): Phrase {
    const { phrasebook, locale } = useReaderLanguage();
    return (key, storedText = '', value) => phraseText(phrasebook, locale, key ?? '', value) ?? storedText;
}
