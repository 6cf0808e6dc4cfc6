import { matchCities } from './cities';
import { matchPlaces, matchPostalCode } from './ownPlaces';
import { asPostalCode, postalCodeIn } from './postalCodes';

import type { Db } from '../database/tables';
import type { GeocodeMatch } from '@quietword/contract';

/** The most exact matches first: this server's places, then postal codes from their addresses, then cities. */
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
    const matches = [...exact, ...areas, ...(await matchCities(query, caller.language))];
    return matches.length > 0 ? matches : near;
}
