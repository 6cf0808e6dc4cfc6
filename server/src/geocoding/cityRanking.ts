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

/** A run of the query's words that may name a city. */
export interface Phrase {
    text: string;
    words: string[];
    /** Nothing else stands between its commas, so it may be only the start of a name. */
    isWholePart: boolean;
    opensPart: boolean;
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
                const isWholePart = words.length === partWords.length;
                return { text: words.join(' '), words, isWholePart, opensPart: start === 0 };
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
            // Only after the name: the "de" of "Rue de Berlin" is not Germany.
            const qualifying = phrases.slice(index + 1).filter(({ text }) => qualifiers.includes(text));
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

function names(phrase: Phrase, city: City): boolean {
    if (phrase.isWholePart) return city.searchName.startsWith(phrase.text);
    return city.searchName === phrase.text && (phrase.opensPart || city.population >= WELL_KNOWN_POPULATION);
}

function fitOf(phrase: Phrase): number {
    return phrase.words.length + (phrase.isWholePart ? 1 : 0);
}
