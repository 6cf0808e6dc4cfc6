import { distanceMetres } from '@quietword/contract';

import areaNames from './areaNames.json';
import { cityWordsOf } from './words';

import type { City } from './cityList';
import type { Phrase } from './cityPhrases';

interface Reading {
    city: City;
    phrase: Phrase;
}

/** Deep inside "1 High Street", only a well-known name counts: there is a town called Street. */
const WELL_KNOWN_POPULATION = 50_000;
const FULL_NAME_WEIGHT = 50;
const MAIN_NAME_WEIGHT = 4;
/** Bounds the work for a query that is nothing but names of towns. */
const MOST_WEIGHED = 400;
const SURROUNDINGS_METRES = 100_000;

/** What people write after a town, by country code, or by that and the GeoNames code of a state. */
const AREA_NAMES: Record<string, string[] | undefined> = areaNames;

/** The state, as an address gives it, in countries where that is usual. */
export function stateOf({ country, region }: City): string | undefined {
    return AREA_NAMES[`${country} ${region}`]?.[0];
}

const isWholePart = ({ opensPart, closesPart }: Phrase): boolean => opensPart && closesPart;
const isFullName = ({ city, phrase }: Reading): boolean => city.searchName === phrase.text;

function isPlausible(reading: Reading): boolean {
    const { city, phrase } = reading;
    if (isFullName(reading)) return phrase.opensPart || phrase.isTownsTurn || city.population >= WELL_KNOWN_POPULATION;
    // Beside a number, a word is taken as finished: "5th Ave" is not the start of Averill Park.
    return isWholePart(phrase) && city.searchName.startsWith(phrase.mayBeUnfinished ? phrase.text : `${phrase.text} `);
}

/** "York" in "New York" names no city of its own. */
function withoutFragments(readings: Reading[]): Reading[] {
    const names = [...new Set(readings.filter(isFullName).map(({ phrase }) => phrase))];
    const isFragment = ({ text, part }: Phrase): boolean =>
        names.some((name) => name.part === part && name.text !== text && name.text.includes(text));
    return readings.filter(({ phrase }) => !isFragment(phrase));
}

function fitOf(phrase: Phrase): number {
    if (isWholePart(phrase)) return 4;
    return phrase.isTownsTurn ? 3 : 2;
}

function weightOf(reading: Reading): number {
    const { population, isMainName } = reading.city;
    return population * (isFullName(reading) ? FULL_NAME_WEIGHT : 1) * (isMainName ? MAIN_NAME_WEIGHT : 1);
}

/** The cities that explain the most of the query, largest first. */
export function bestCities(cities: City[], phrases: Phrase[], countryNames: (country: string) => string[]): City[] {
    const largest = [...cities].sort((a, b) => b.population - a.population).slice(0, MOST_WEIGHED);
    const readings = withoutFragments(
        largest.flatMap((city) => phrases.map((phrase) => ({ city, phrase })).filter(isPlausible))
    );
    const largeCities = readings.filter(
        (reading) => isFullName(reading) && reading.city.population >= WELL_KNOWN_POPULATION
    );

    /** Its country, its state, and the large city that it lies by, as in "Campinas, São Paulo". */
    function qualifiersOf({ city, phrase }: Reading): string[] {
        const areas = [city.country, `${city.country} ${city.region}`].flatMap((code) => AREA_NAMES[code] ?? []);
        const neighbours = largeCities
            .filter((other) => isWholePart(phrase) && phrase.mayBeUnfinished && other.city.region === city.region)
            .filter((other) => distanceMetres(other.city, city) < SURROUNDINGS_METRES)
            .map((other) => other.phrase.text);
        return [
            ...[city.country, ...countryNames(city.country), ...areas].map((name) => cityWordsOf(name).join(' ')),
            ...neighbours
        ];
    }

    const ranked = readings.map((reading) => {
        const { city, phrase } = reading;
        const qualifiers = qualifiersOf(reading);
        // Only after the name: "Rue de Berlin" is not in Germany, nor "Albany Street, New York" in Albany.
        const qualifying = phrases
            .slice(phrases.indexOf(phrase) + 1)
            .filter(
                ({ text, part }) =>
                    qualifiers.includes(text) && (part === phrase.part ? text !== phrase.text : phrase.closesPart)
            );
        return {
            city,
            fit: [phrase, ...qualifying].reduce((sum, each) => sum + fitOf(each), 0),
            weight: weightOf(reading)
        };
    });
    const bestFit = Math.max(...ranked.map(({ fit }) => fit));
    return ranked
        .filter(({ fit }) => fit === bestFit)
        .sort((a, b) => b.weight - a.weight)
        .map(({ city }) => city);
}
