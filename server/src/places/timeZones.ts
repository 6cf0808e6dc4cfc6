import timeZoneAt from '@photostructure/tz-lookup';
import { sql } from 'kysely';

import { invalid } from '../http/errors';

import type { Db } from '../database/tables';
import type { Coordinates } from '@quietword/contract';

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
