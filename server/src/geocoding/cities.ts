import {
    type Coordinates,
    distanceMetres,
    type GeocodeMatch,
    primaryLanguage,
    type RouteReply
} from '@quietword/contract';

import { citiesNamed } from './cityList';
import { phrasesOf } from './cityPhrases';
import { bestCities, stateOf } from './cityRanking';
import { cityWordsOf } from './words';

const MOST_MATCHES = 8;
const englishCountries = new Intl.DisplayNames('en', { type: 'region' });

interface CityMatches {
    cities: GeocodeMatch[];
    /** The query is a city's name, and nothing else. */
    isJustCity: boolean;
}

/** Cities named anywhere in the query. A country or state beside the name narrows them, in English or the caller's language. */
export async function matchCities(query: string, language: string): Promise<CityMatches> {
    const phrases = phrasesOf(query);
    const candidates = await citiesNamed(
        new Set(phrases.map(({ text }) => text)),
        new Set(phrases.filter(({ opensPart, closesPart }) => opensPart && closesPart).map(({ text }) => text))
    );

    const countries = new Intl.DisplayNames([primaryLanguage(language), 'en'], { type: 'region' });
    const namesOf = (country: string): string[] =>
        [countries, englishCountries].map((names) => names.of(country) ?? country);
    const best = bestCities(candidates, phrases, namesOf);
    const matches = new Map<string, GeocodeMatch>();
    for (const city of best) {
        const { lat, lng } = city;
        const label = [city.name, stateOf(city), countries.of(city.country)].filter(Boolean).join(', ');
        if (!matches.has(`${lat} ${lng}`)) matches.set(`${lat} ${lng}`, { label, lat, lng, kind: 'city' });
    }
    return {
        cities: [...matches.values()].slice(0, MOST_MATCHES),
        isJustCity: best[0]?.searchName === cityWordsOf(query).join(' ')
    };
}

/** Of the cities that the address may mean, the one nearest to the pin. */
export async function cityOfAddress(
    address: string,
    pin: Coordinates,
    language: string
): Promise<RouteReply<'checkPin'>['city']> {
    const { cities } = await matchCities(address, language);
    const nameOf = (city?: GeocodeMatch): string | undefined => city?.label.split(',')[0];
    const distances = cities
        .filter((city) => nameOf(city) === nameOf(cities[0]))
        .map((city) => ({ label: city.label, metres: Math.round(distanceMetres(city, pin)) }));
    return distances.sort((a, b) => a.metres - b.metres)[0] ?? null;
}
