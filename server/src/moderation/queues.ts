import { type RawBuilder, sql } from 'kysely';

import { pageByTime } from '../http/paging';
import { wordPatterns } from '../places/searchText';
import { toPlace } from '../places/view';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Page, QueuedPlace, QueuedUser, RouteInput } from '@quietword/contract';

/** Users have no stored search form. Most names are close enough to it without case and Latin accents. */
function nameOrAddressHolds(q: string): RawBuilder<boolean> {
    const person = sql`lower(concat_ws(' ', users.display_name, users.email))`;
    return sql`(
        normalize(regexp_replace(normalize(${person}, nfkd), '[\\u0300-\\u036f]', '', 'g')) like all (${wordPatterns(q)})
        or strpos(${person}, lower(${q.trim()})) > 0
    )`;
}

/** Places that wait come oldest first, and any others newest first. */
export async function listQueuedPlaces(
    db: Db,
    operator: Caller,
    { status, q, cursor }: RouteInput<'listQueuedPlaces'>['query']
): Promise<Page<QueuedPlace>> {
    let places = db
        .selectFrom('places')
        .innerJoin('users', 'users.id', 'ownerId')
        .selectAll('places')
        .select(['displayName as ownerName', 'email as ownerEmail', 'suspended as ownerSuspended']);
    if (status) places = places.where('status', '=', status);
    if (q)
        places = places.where(
            sql<boolean>`(search_text like all (${wordPatterns(q)}) or users.email = lower(${q.trim()}))`
        );
    const direction = status === 'pending' ? 'asc' : 'desc';
    const page = await pageByTime(places, { table: 'places', by: 'createdAt', direction }, cursor);
    return { ...page, items: page.items.map((place) => toPlace(place, operator)) };
}

export function listUsers(
    db: Db,
    { suspended, q, cursor }: RouteInput<'listUsers'>['query']
): Promise<Page<QueuedUser>> {
    let users = db.selectFrom('users').select(['id', 'role', 'displayName', 'email', 'createdAt', 'suspended']);
    if (suspended !== undefined) users = users.where('suspended', '=', suspended);
    if (q) users = users.where(nameOrAddressHolds(q));
    return pageByTime(users, { table: 'users', by: 'createdAt', direction: 'desc' }, cursor);
}
