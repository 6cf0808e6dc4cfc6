import { type GeocodeMatch, primaryLanguage } from '@quietword/contract';

import { citiesNamed } from './cityList';
import { bestCities, isWholePart, phrasesOf, stateOf } from './cityRanking';

const MOST_MATCHES = 8;
const englishCountries = new Intl.DisplayNames('en', { type: 'region' });

function countryNamesIn(language: string): Intl.DisplayNames {
    return new Intl.DisplayNames([primaryLanguage(language), 'en'], { type: 'region' });
}

/** Cities named anywhere in the query. A country or state beside the name narrows them, in English or the caller's language. */
export async function matchCities(query: string, language: string): Promise<GeocodeMatch[]> {
    const phrases = phrasesOf(query);
    const unfinished = new Set(phrases.filter(isWholePart).map(({ text }) => text));
    const texts = [...new Set(phrases.map(({ text }) => text))];
    const candidates = await Promise.all(texts.map((text) => citiesNamed(text, unfinished.has(text))));

    const countries = countryNamesIn(language);
    const namesOf = (country: string): string[] =>
        [countries, englishCountries].map((names) => names.of(country) ?? country);
    const matches = new Map<string, GeocodeMatch>();
    for (const city of bestCities(candidates.flat(), phrases, namesOf)) {
        const { lat, lng } = city;
        const label = [city.name, stateOf(city), countries.of(city.country)].filter(Boolean).join(', ');
        if (!matches.has(`${lat} ${lng}`)) matches.set(`${lat} ${lng}`, { label, lat, lng, kind: 'city' });
    }
    return [...matches.values()].slice(0, MOST_MATCHES);
}
