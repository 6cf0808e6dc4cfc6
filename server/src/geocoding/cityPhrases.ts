import { cityWordsOf, partsOf } from './words';

/** A run of the query's words that may name a city, within one of the parts between its commas. */
export interface Phrase {
    text: string;
    /** The index of its part. */
    part: number;
    opensPart: boolean;
    closesPart: boolean;
    /** It follows a comma or a postal code, as the town of an address does. */
    isTownsTurn: boolean;
    /** Alone in a part without numbers, it may be only the start of a name. */
    mayBeUnfinished: boolean;
}

const MOST_WORDS_IN_A_NAME = 5;
const MOST_PARTS = 8;
const MOST_PHRASES = 100;
const UNSPACED_RUN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]{2,}/gu;
const UNSPACED_NAME_LENGTHS = [2, 3, 4, 5, 6];
/** What ends the name of a prefecture or province. */
const AREA_ENDING = /[県省府道都]/g;

function spacedPhrases(text: string, part: number): Phrase[] {
    const all = cityWordsOf(text);
    const words = all
        .map((word, at) => ({ word, followsCode: /\d{3}/.test(all[at - 1] ?? '') && at > 1 }))
        .filter(({ word }) => !/\d/.test(word));
    return words.flatMap(({ followsCode }, start) =>
        words.slice(start, start + MOST_WORDS_IN_A_NAME).map((_last, extra) => {
            const run = words.slice(start, start + extra + 1).map(({ word }) => word);
            return {
                text: run.join(' '),
                part,
                opensPart: start === 0,
                closesPart: start + run.length === words.length,
                isTownsTurn: followsCode || (start === 0 && part > 0),
                mayBeUnfinished: run.length === all.length
            };
        })
    );
}

/** A Chinese or Japanese address runs from the largest area down, without spaces. */
function unspacedPhrases(text: string, part: number): Phrase[] {
    const position = { part, opensPart: true, closesPart: false, isTownsTurn: false, mayBeUnfinished: false };
    return (cityWordsOf(text).join(' ').match(UNSPACED_RUN) ?? [])
        .flatMap((run) => [run, ...[...run.matchAll(AREA_ENDING)].map(({ index }) => run.slice(index + 1))])
        .flatMap((rest) =>
            UNSPACED_NAME_LENGTHS.filter((length) => length <= rest.length).map((length) => rest.slice(0, length))
        )
        .map((name) => ({ ...position, text: name }));
}

/** Towns come late in an address, so the last phrases are the ones kept. */
export function phrasesOf(query: string): Phrase[] {
    return partsOf(query)
        .slice(-MOST_PARTS)
        .flatMap((text, part) => [...spacedPhrases(text, part), ...unspacedPhrases(text, part)])
        .slice(-MOST_PHRASES);
}
