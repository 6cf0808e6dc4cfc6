import areaNames from './areaNames.json';
import { partsOf, wordsOf } from './words';

import type { Coordinates } from '@quietword/contract';

export interface City extends Coordinates {
    name: string;
    searchName: string;
    country: string;
    region: string;
    population: number;
}

/** A run of the query's words that may name a city, within one of the parts between its commas. */
interface Phrase {
    text: string;
    wordCount: number;
    part: string;
    opensPart: boolean;
    closesPart: boolean;
}

const MOST_WORDS_IN_A_NAME = 5;
const MOST_PHRASES = 100;
/** Deep inside "1 High Street", only a well-known name counts: there is a town called Street. */
const WELL_KNOWN_POPULATION = 50_000;
const FULL_NAME_WEIGHT = 50;

/** What people write after a town, by country code, or by that and the GeoNames code of a state. */
const AREA_NAMES: Record<string, string[] | undefined> = areaNames;

/** The state, as an address gives it, in countries where that is usual. */
export function stateOf({ country, region }: City): string | undefined {
    return AREA_NAMES[`${country} ${region}`]?.[0];
}

/** Towns come late in an address, so the last phrases are the ones kept. */
export function phrasesOf(query: string): Phrase[] {
    const phrases = partsOf(query).flatMap((part) => {
        const partWords = wordsOf(part).filter((word) => !/\d/.test(word));
        return partWords.flatMap((_word, start) =>
            partWords.slice(start, start + MOST_WORDS_IN_A_NAME).map((_last, extra) => {
                const words = partWords.slice(start, start + extra + 1);
                const closesPart = start + words.length === partWords.length;
                return { text: words.join(' '), wordCount: words.length, part, opensPart: start === 0, closesPart };
            })
        );
    });
    return phrases.slice(-MOST_PHRASES);
}

/** The cities that explain the most of the query, largest first. */
export function bestCities(cities: City[], phrases: Phrase[], countryNames: (country: string) => string[]): City[] {
    const ranked = cities.flatMap((city) => {
        const areas = [city.country, `${city.country} ${city.region}`].flatMap((code) => AREA_NAMES[code] ?? []);
        const qualifiers = [city.country, ...countryNames(city.country), ...areas].map((name) =>
            wordsOf(name).join(' ')
        );
        return phrases.flatMap((phrase, index) => {
            if (!names(phrase, city)) return [];
            // Only after the name: "Rue de Berlin" is not in Germany, nor "Albany Street, New York" in Albany.
            const qualifying = phrases
                .slice(index + 1)
                .filter(({ text, part }) => qualifiers.includes(text) && (phrase.closesPart || part === phrase.part));
            const fit = [phrase, ...qualifying].reduce((sum, each) => sum + fitOf(each), 0);
            const weight = (city.population + 1) * (city.searchName === phrase.text ? FULL_NAME_WEIGHT : 1);
            return { city, fit, weight };
        });
    });
    const bestFit = Math.max(...ranked.map(({ fit }) => fit));
    return ranked
        .filter(({ fit }) => fit === bestFit)
        .sort((a, b) => b.weight - a.weight)
        .map(({ city }) => city);
}

/** Such a phrase may be only the start of a name. */
export function isWholePart({ opensPart, closesPart }: Phrase): boolean {
    return opensPart && closesPart;
}

function names(phrase: Phrase, { searchName, population }: City): boolean {
    if (!isWholePart(phrase))
        return searchName === phrase.text && (phrase.opensPart || population >= WELL_KNOWN_POPULATION);
    // Beside a number, a word is taken as finished: "5th Ave" is not the start of Averill Park.
    return `${searchName} `.startsWith(/\p{Nd}/u.test(phrase.part) ? `${phrase.text} ` : phrase.text);
}

function fitOf(phrase: Phrase): number {
    return phrase.wordCount + (isWholePart(phrase) ? 1 : 0);
}
