import { durations } from '@quietword/contract';
import { type RawBuilder, sql } from 'kysely';

import { fromNow } from '../database/queries';
import { ApiError, notFound } from '../http/errors';

import type { Db, Row, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { SelectQueryBuilder } from 'kysely';

type PlaceQuery = SelectQueryBuilder<Tables, 'places', Row<'places'>>;

/** A manager's own places, or all of them for an operator. */
export function managedPlaces(db: Db, caller: Caller): PlaceQuery {
    const places = db.selectFrom('places').selectAll('places');
    return caller.role === 'operator' ? places : places.where('ownerId', '=', caller.id);
}

/** For a query with a place's id in that column: the caller owns the place, or is in its team. */
export function worksAt(caller: Pick<Caller, 'id'>, column: string): RawBuilder<boolean> {
    return sql`${sql.ref(column)} in (select place_id from staff where user_id = ${caller.id})`;
}

/** The places for which the caller answers: in the Inbox and chat, with rewards, and in Redeem. */
export function workplaces(db: Db, caller: Caller): PlaceQuery {
    return db.selectFrom('places').selectAll('places').where(worksAt(caller, 'places.id'));
}

export function workplace(db: Db, caller: Caller, id: string): Promise<Row<'places'>> {
    return workplaces(db, caller).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export async function isStaff(db: Db, userId: string, placeId: string): Promise<boolean> {
    const place = db.selectFrom('places').select('id').where('id', '=', placeId);
    return (await place.where(worksAt({ id: userId }, 'places.id')).executeTakeFirst()) !== undefined;
}

/** For what only a place's owner may do. Its team knows that the place exists, and nobody else does. */
export async function refuseNonOwner(db: Db, caller: Caller, placeId: string): Promise<never> {
    await workplace(db, caller, placeId);
    throw new ApiError('forbidden');
}

/** The caller's workplaces, and what anyone may see: active places that aren't closed, until a day after an event's end. */
export function visiblePlaces(db: Db, caller: Caller): PlaceQuery {
    if (caller.role === 'operator') return managedPlaces(db, caller);
    return db
        .selectFrom('places')
        .selectAll('places')
        .where((eb) => {
            const isCurrent = eb('endsAt', 'is', null).or('endsAt', '>', fromNow(-durations.endedEventListedMs));
            return eb.or([
                eb('status', '=', 'active').and('closedAt', 'is', null).and(isCurrent),
                worksAt(caller, 'places.id')
            ]);
        });
}

export async function managedPlace(db: Db, caller: Caller, id: string): Promise<Row<'places'>> {
    return (await managedPlaces(db, caller).where('id', '=', id).executeTakeFirst()) ?? refuseNonOwner(db, caller, id);
}

/** Changes to a place, its questions and its offers take turns on this lock, with each other and with ratings. */
export async function lockManagedPlace(trx: Db, caller: Caller, id: string): Promise<Row<'places'>> {
    const place = await managedPlaces(trx, caller).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
    return place ?? refuseNonOwner(trx, caller, id);
}
