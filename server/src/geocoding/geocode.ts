import { matchCities } from './cities';
import { matchPlaces, matchPostalCode, nearestPostalCode } from './ownPlaces';
import { asPostalCode, postalCodeIn } from './postalCodes';

import type { Db } from '../database/tables';
import type { GeocodeMatch } from '@quietword/contract';

/**
 * The most exact matches first: this server's places, then postal codes from their addresses, then cities.
 * A query that is just a city's name gives the city first.
 */
export async function geocode(
    db: Db,
    query: string,
    caller: { id: string; language: string }
): Promise<GeocodeMatch[]> {
    const bareCode = asPostalCode(query);
    const code = bareCode ?? postalCodeIn(query);
    const areas = code ? await matchPostalCode(db, code, caller.id) : [];
    if (bareCode && areas.length > 0) return areas;

    const { exact, near } = await matchPlaces(db, query, caller.id);
    const { cities, isJustCity } = await matchCities(query, caller.language);
    const matches = isJustCity ? [...cities, ...exact] : [...exact, ...areas, ...cities];
    if (matches.length > 0) return matches;

    const neighbour = code && (await nearestPostalCode(db, code, caller.id));
    return neighbour ? matchPostalCode(db, neighbour, caller.id) : near;
}
