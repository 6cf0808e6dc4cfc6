import { type RawBuilder, sql } from 'kysely';

import { prepared } from '../database/queries';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

/** The part of one owner's feedback that a person reads. Feedback is indexed by owner, so an Inbox is read by these. */
export interface InboxPart {
    ownerId: string;
    /** Null for all of that owner's places. */
    placeIds: string[] | null;
    /** How much of that owner's feedback it holds, from 0 to 1. */
    share: number;
}

export type Inbox = InboxPart[];

const findParts = prepared<InboxPart & { placeIds: string[]; isAll: boolean }, [userId: string]>(`
    select owner_id, place_ids, cardinality(place_ids) = whole.places as is_all,
        (ratings + 1)::float8 / (whole.all_ratings + 1) as share
    from (
        select staff.owner_id, array_agg(place_id::text order by place_id) as place_ids, sum(rating_count) as ratings
        from staff join places on places.id = place_id where user_id = $1 and not is_owner group by 1
    ) teams, lateral (
        select count(*) as places, sum(rating_count) as all_ratings from places where owner_id = teams.owner_id
    ) whole
    order by owner_id
`);

const findPlace = prepared<{ ownerId: string }, [userId: string, placeId: string]>(
    'select owner_id from staff where user_id = $1 and place_id = $2'
);

/** A business account's own places and those in whose teams it is, and the ids of the latter. */
export async function wholeInbox(db: Db, caller: Caller): Promise<{ inbox: Inbox; teamPlaceIds: string[] }> {
    if (caller.role !== 'business') return { inbox: [], teamPlaceIds: [] };
    const teams = await findParts(db, caller.id);
    const parts = teams.map(({ ownerId, placeIds, share, isAll }) => ({
        ownerId,
        placeIds: isAll ? null : placeIds,
        share
    }));
    return {
        inbox: [{ ownerId: caller.id, placeIds: null, share: 1 }, ...parts],
        teamPlaceIds: teams.flatMap(({ placeIds }) => placeIds)
    };
}

/** The whole Inbox, or one place of it. A place that is not the caller's holds nothing. */
export async function inboxOf(db: Db, caller: Caller, placeId?: string): Promise<Inbox> {
    if (placeId === undefined) return (await wholeInbox(db, caller)).inbox;
    return (await findPlace(db, caller.id, placeId)).map(({ ownerId }) => ({ ownerId, placeIds: [placeId], share: 0 }));
}

/** Runs a query once for each owner of an Inbox, giving it the condition that picks out that owner's part. */
export function acrossInbox(
    inbox: Inbox,
    query: (inPart: RawBuilder<unknown>) => RawBuilder<unknown>
): RawBuilder<unknown> {
    const wholeOwnerIds = inbox.filter(({ placeIds }) => !placeIds).map(({ ownerId }) => ownerId);
    const placeIds = inbox.flatMap((part) => part.placeIds ?? []);
    // As a subquery, the list can't tempt the planner away from the owner's index.
    const inPart =
        placeIds.length === 0
            ? sql`owner_id = inbox_owner`
            : sql`owner_id = inbox_owner and (
                inbox_owner = any (${wholeOwnerIds}::uuid[]) or place_id in (select unnest(${placeIds}::uuid[]))
            )`;
    return sql`
        select found.* from unnest(${inbox.map(({ ownerId }) => ownerId)}::uuid[]) inbox_owner,
            lateral (${query(inPart)}) found`;
}
