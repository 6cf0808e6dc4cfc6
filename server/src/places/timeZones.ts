import timeZoneAt from '@photostructure/tz-lookup';
import { type Coordinates, limits, type RouteReply, searchForm, searchWords } from '@quietword/contract';
import { sql } from 'kysely';

import { matchCities } from '../geocoding/cities';
import { invalid } from '../http/errors';

import type { Db } from '../database/tables';

const INVALID_PARAMETER = '22023';

/** Approximate near borders, which is why the manager can correct it. */
export function likelyTimeZone({ lat, lng }: Coordinates): string {
    return timeZoneAt(lat, lng);
}

/** The name to store. The database must read it as the app does, since it works out the day of every rating. */
export async function storableTimeZone(db: Db, typed: string): Promise<string> {
    // The database would take a short name such as CET for a fixed offset. Intl gives some long ones an older spelling.
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    const name = typed.includes('/') && timeZone.toLowerCase() !== typed.toLowerCase() ? typed : timeZone;
    await sql`select now() at time zone ${name}::text`.execute(db).catch((error: { code?: string }) => {
        throw error.code === INVALID_PARAMETER ? invalid({ field: 'timeZone', reason: 'not_time_zone' }) : error;
    });
    return name;
}

/** Phones have no list of zones. Few people know their zone's name, so any city finds it too. */
export async function findTimeZones(query: string, language: string): Promise<RouteReply<'findTimeZones'>['items']> {
    const words = searchWords(query.replaceAll('_', ' '));
    const named = ['UTC', ...Intl.supportedValuesOf('timeZone')]
        .filter((timeZone) => words.every((word) => searchForm(timeZone).includes(word)))
        .map((timeZone) => ({ timeZone, city: null }));
    const { cities } = await matchCities(query, language);
    const matches = [...named, ...cities.map((city) => ({ timeZone: likelyTimeZone(city), city: city.label }))];
    return matches
        .filter((match) => matches.find(({ timeZone }) => timeZone === match.timeZone) === match)
        .slice(0, limits.pageSize);
}
