import { MINUTE_MS, placeProblem, type RouteInput } from '@quietword/contract';

import { lockManagedPlace, managedPlaces } from '../access/places';
import { transact } from '../database/queries';
import { recountDays } from '../feedback/businesses';
import { postalCodeIn } from '../geocoding/postalCodes';
import { invalid } from '../http/errors';
import { defineJob, enqueue } from '../jobs/queue';
import { touchInSlices } from '../live/changes';
import { announceWaitingPlace } from '../notifications/announce';
import { checkOwnPhoto } from '../photos/queries';
import { flagEdit } from './editFlags';
import { geohashOf } from './geohashCover';
import { searchTextOf } from './searchText';
import { likelyTimeZone, storableTimeZone } from './timeZones';

import type { Db, Row, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Insertable } from 'kysely';

type NewPlace = RouteInput<'createPlace'>['body'];
type PlaceFields = Omit<NewPlace, 'clientId'>;
type PlaceChange = RouteInput<'changePlace'>['body'];

/** Finishes the recount for a new time zone, should the server stop in the middle of it. */
export const finishRecount = defineJob<{ placeId: string }>('recount days');

async function checkLogo(db: Db, owner: Caller, { logoId }: PlaceChange): Promise<void> {
    if (typeof logoId === 'string') await checkOwnPhoto(db, owner, logoId, 'logoId');
}

/** Checks a whole place, and adds the columns that follow from it. */
async function columnsOf(db: Db, place: PlaceFields): Promise<Omit<Insertable<Tables['places']>, 'ownerId'>> {
    const problem = placeProblem(place);
    if (problem) throw invalid(problem);
    const { name, kind, address, lat, lng, logoId } = place;
    const timeOf = (time?: string | null): string | null =>
        kind === 'event' && time ? new Date(time).toISOString() : null;
    return {
        name,
        kind,
        address,
        lat,
        lng,
        logoId,
        startsAt: timeOf(place.startsAt),
        endsAt: timeOf(place.endsAt),
        openingHours: place.openingHours?.trim() ? place.openingHours : null,
        timeZone: await storableTimeZone(db, place.timeZone ?? likelyTimeZone(place)),
        geohash: geohashOf(place),
        searchText: searchTextOf(place),
        searchIsStale: false,
        postalCode: postalCodeIn(address)
    };
}

export function createPlace(
    db: Db,
    owner: Caller,
    { clientId, ...fields }: NewPlace
): Promise<{ place: Row<'places'>; isRepeat: boolean }> {
    return transact(db, async (trx) => {
        await checkLogo(trx, owner, fields);
        const created = await trx
            .insertInto('places')
            .values({ ...(await columnsOf(trx, fields)), ownerId: owner.id, clientId })
            .onConflict((conflict) => conflict.doNothing())
            .returningAll()
            .executeTakeFirst();
        if (!created) {
            const first = managedPlaces(trx, owner).where((eb) => eb.and({ clientId }));
            return { place: await first.executeTakeFirstOrThrow(), isRepeat: true };
        }
        await announceWaitingPlace(trx);
        return { place: created, isRepeat: false };
    });
}

/** A manager's correction of the time zone stands until the pin leaves for another zone. */
function merged(before: Row<'places'>, change: PlaceChange): PlaceFields {
    const place = { ...before, ...change };
    const hasLeftZone = likelyTimeZone(place) !== likelyTimeZone(before);
    return { ...place, timeZone: change.timeZone ?? (hasLeftZone ? undefined : before.timeZone) };
}

export async function changePlace(
    { db, live }: Services,
    owner: Caller,
    id: string,
    change: PlaceChange
): Promise<Row<'places'>> {
    const [before, after] = await transact(db, async (trx) => {
        const stored = await lockManagedPlace(trx, owner, id);
        await checkLogo(trx, owner, change);
        const changed = await trx
            .updateTable('places')
            .set(await columnsOf(trx, merged(stored, change)))
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
        if (changed.timeZone !== stored.timeZone) {
            await enqueue(trx, finishRecount, { placeId: id }, { delayMs: MINUTE_MS });
        }
        if (stored.status === 'active') await flagEdit(trx, stored, changed);
        return [stored, changed];
    });
    // After the commit, so that a place with much feedback takes ratings meanwhile.
    if (after.timeZone !== before.timeZone) await recountDays(db, id);
    if (after.name !== before.name || after.logoId !== before.logoId) {
        await live.feedbackChanged(await touchInSlices(db, { placeId: id }));
    }
    return after;
}
