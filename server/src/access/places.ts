import { durations } from '@quietword/contract';

import { fromNow } from '../database/queries';
import { notFound } from '../http/errors';

import type { Db, Row, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { SelectQueryBuilder } from 'kysely';

type PlaceQuery = SelectQueryBuilder<Tables, 'places', Row<'places'>>;

/** A manager's own places, or all of them for an operator. */
export function managedPlaces(db: Db, caller: Caller): PlaceQuery {
    const places = db.selectFrom('places').selectAll('places');
    return caller.role === 'operator' ? places : places.where('ownerId', '=', caller.id);
}

/** Those, and what anyone may see: active places, until a day after an event's end. */
export function visiblePlaces(db: Db, caller: Caller): PlaceQuery {
    if (caller.role === 'operator') return managedPlaces(db, caller);
    return db
        .selectFrom('places')
        .selectAll('places')
        .where((eb) => {
            const isCurrent = eb('endsAt', 'is', null).or('endsAt', '>', fromNow(-durations.endedEventListedMs));
            return eb.or([eb('status', '=', 'active').and(isCurrent), eb('ownerId', '=', caller.id)]);
        });
}

export function managedPlace(db: Db, caller: Caller, id: string): Promise<Row<'places'>> {
    return managedPlaces(db, caller).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Changes to a place, its questions and its offers take turns on this lock, with each other and with ratings. */
export function lockManagedPlace(trx: Db, caller: Caller, id: string): Promise<Row<'places'>> {
    return managedPlaces(trx, caller).where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
}
