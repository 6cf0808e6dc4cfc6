import { managedPlace } from '../access/places';
import { prepared } from '../database/queries';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

/** The places and the local days that a report covers. */
export interface Scope {
    ownerId: string;
    /** Null for all of the owner's places. */
    place: { id: string; name: string } | null;
    placeIds: string[];
    firstDay: string;
    lastDay: string;
}

// Places in several time zones end on the latest of their todays, so that none's newest feedback is left out.
const readPeriod = prepared<
    Pick<Scope, 'placeIds' | 'firstDay' | 'lastDay'>,
    [ownerId: string, placeId: string | null, days: number]
>(`
    select place_ids, today - ($3::integer - 1) as first_day, today as last_day from (
        select coalesce(json_agg(id), '[]') as place_ids,
            coalesce(max((now() at time zone time_zone)::date), current_date) as today
        from places where owner_id = $1 and ($2::uuid is null or id = $2)
    ) covered`);

export async function scopeOf(
    db: Db,
    caller: Caller,
    { placeId, days }: { placeId?: string; days: number }
): Promise<Scope> {
    const place = placeId === undefined ? null : await managedPlace(db, caller, placeId);
    const ownerId = place?.ownerId ?? caller.id;
    const [period] = await readPeriod(db, ownerId, place?.id ?? null, days);
    return { ownerId, place, ...period! };
}
