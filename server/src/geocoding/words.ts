import { searchForm } from '@quietword/contract';

/** The words of a text in search form, without punctuation. */
export function wordsOf(text: string): string[] {
    return (
        searchForm(text)
            .replaceAll("'", '')
            .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
    );
}

/** The parts of an address, such as street, town and country. */
export function partsOf(address: string): string[] {
    return address.split(/[,;،、，]/).map((part) => part.trim());
}

const ABBREVIATIONS = new Map(Object.entries({ st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' }));

/** Those words, with the abbreviations in cities' names spelled out. */
export function cityWordsOf(text: string): string[] {
    return wordsOf(text).map((word) => ABBREVIATIONS.get(word) ?? word);
}
