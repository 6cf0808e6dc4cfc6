import { type GeocodeMatch, primaryLanguage } from '@quietword/contract';
import { sql } from 'kysely';

import { loadCities } from './cityList';
import { bestCities, type City, isWholePart, phrasesOf, stateOf } from './cityRanking';

import type { Db } from '../database/tables';

const CANDIDATES_PER_PHRASE = 100;
const MOST_MATCHES = 8;
const SHORTEST_PREFIX = 3;
const LAST_CHARACTER = '\u{10ffff}';
const englishCountries = new Intl.DisplayNames('en', { type: 'region' });

function countryNamesIn(language: string): Intl.DisplayNames {
    return new Intl.DisplayNames([primaryLanguage(language), 'en'], { type: 'region' });
}

/** Cities named anywhere in the query. A country or state beside the name narrows them, in English or the caller's language. */
export async function matchCities(db: Db, query: string, language: string): Promise<GeocodeMatch[]> {
    const phrases = phrasesOf(query);
    if (phrases.length === 0) return [];
    await loadCities(db);

    const ranges = phrases.map((phrase) => ({
        first: phrase.text,
        last: phrase.text + (isWholePart(phrase) && phrase.text.length >= SHORTEST_PREFIX ? LAST_CHARACTER : '')
    }));
    const { rows } = await sql<City>`
        select distinct city.* from json_to_recordset(${JSON.stringify(ranges)}::text::json) as phrase (first text, last text),
        lateral (
            select * from cities where search_name between phrase.first and phrase.last
            order by search_name = phrase.first desc, population desc limit ${CANDIDATES_PER_PHRASE}
        ) city
    `.execute(db);

    const countries = countryNamesIn(language);
    const namesOf = (country: string): string[] =>
        [countries, englishCountries].map((names) => names.of(country) ?? country);
    const matches = new Map<string, GeocodeMatch>();
    for (const city of bestCities(rows, phrases, namesOf)) {
        const { lat, lng } = city;
        const label = [city.name, stateOf(city), countries.of(city.country)].filter(Boolean).join(', ');
        if (!matches.has(`${lat} ${lng}`)) matches.set(`${lat} ${lng}`, { label, lat, lng, kind: 'city' });
    }
    return [...matches.values()].slice(0, MOST_MATCHES);
}
