import {
    type Feedback,
    type FeedbackFilter,
    feedbackStates,
    opinionTypes,
    type Page,
    scores,
    sideOf
} from '@quietword/contract';
import { type RawBuilder, sql } from 'kysely';

import { visibleTo } from '../access/feedback';
import { acrossInbox, type Inbox, type InboxPart } from '../access/inbox';
import { cutPage, readTimeCursor, ROWS_PER_PAGE, timeCursor } from '../http/paging';
import { toFeedback } from './view';

import type { FeedbackRow } from '../database/feedbackRows';
import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

type Sql = RawBuilder<unknown>;

const NEWEST_FIRST = sql`order by created_at desc, id desc limit ${sql.lit(ROWS_PER_PAGE)}`;
const MOST_PLACES_READ_APART = 3;

function equals(column: Sql, value: unknown): Sql {
    return value === undefined ? sql`true` : sql`${column} = ${value}`;
}

/** A consumer has little feedback, and an index for the operator's list of all places would slow every rating. */
function plainPage(caller: Caller, filter: FeedbackFilter, older: Sql): Sql {
    const conditions = [
        visibleTo(caller),
        older,
        equals(sql`place_id`, filter.placeId),
        equals(sql`score`, filter.score),
        equals(sql`opinion_type`, filter.opinionType),
        equals(sql`state`, filter.state),
        equals(sql`needs_reply`, filter.needsReply),
        equals(sql`unread_by_consumer`, filter.unread)
    ];
    return sql`select id from feedback where ${sql.join(conditions, sql` and `)} ${NEWEST_FIRST}`;
}

/** Every value of the column `facets` that passes a filter. A call has neither a score nor an opinion type. */
function facetsPassing(filter: FeedbackFilter): Sql {
    const allowed = <Value>(value: Value | undefined, all: readonly Value[]): readonly Value[] =>
        value === undefined ? all : [value];
    return sql`
        select facets_of(s, o, t, n, u) as wanted
        from unnest(${allowed<number | null>(filter.score, [...scores, null])}::smallint[]) s,
            unnest(${allowed(filter.opinionType, [...opinionTypes, null])}::text[]) o,
            unnest(${allowed(filter.state, feedbackStates)}::text[]) t,
            unnest(${allowed(filter.needsReply, [true, false])}::boolean[]) n,
            unnest(${allowed(filter.unread, [true, false])}::boolean[]) u
        where (s is null) = (o is null) and not (n and t = 'resolved')`;
}

/**
 * A filter that matches little would read a whole Inbox. But the filtered columns have only a few hundred combinations,
 * and each is one index range in order of time. A page lies within the ranges whose newest rows are the newest.
 */
function filteredPage(scope: Sql, filter: FeedbackFilter, older: Sql): Sql {
    const range = sql`select created_at, id from feedback where ${scope} and facets = wanted and ${older}`;
    return sql`
        select item.* from (
            select wanted from (${facetsPassing(filter)} offset 0) passing,
                lateral (${range} order by created_at desc, id desc limit 1) newest
            ${NEWEST_FIRST}
        ) ranges, lateral (${range} ${NEWEST_FIRST}) item
        ${NEWEST_FIRST}`;
}

/** The owner's index serves many places at once, but is wasted on a few of them, or on quiet ones beside a busy one. */
function isReadByPlace({ placeIds, share }: InboxPart): boolean {
    return placeIds !== null && (placeIds.length <= MOST_PLACES_READ_APART || share < 1 / placeIds.length);
}

/** An operator has nothing unread. */
function operatorPage(operator: Caller, { placeId, unread, ...filter }: FeedbackFilter, older: Sql): Sql {
    if (unread) return sql`select null::uuid`;
    if (placeId === undefined) return plainPage(operator, filter, older);
    return sql`select id from (${filteredPage(sql`place_id = ${placeId}`, filter, older)}) page`;
}

function inboxPage(inbox: Inbox, { placeId: _, ...filter }: FeedbackFilter, older: Sql): Sql {
    const byOwner = acrossInbox(
        inbox.filter((part) => !isReadByPlace(part)),
        (inPart) =>
            Object.keys(filter).length > 0
                ? filteredPage(inPart, filter, older)
                : sql`select created_at, id from feedback where ${inPart} and ${older} ${NEWEST_FIRST}`
    );
    const placeIds = inbox.filter(isReadByPlace).flatMap((part) => part.placeIds);
    const byPlace = sql`
        select found.* from unnest(${placeIds}::uuid[]) inbox_place,
            lateral (${filteredPage(sql`place_id = inbox_place`, filter, older)}) found`;
    const both = placeIds.length === 0 ? byOwner : sql`${byOwner} union all ${byPlace}`;
    return sql`select id from (${both}) candidates ${NEWEST_FIRST}`;
}

export async function listFeedback(
    db: Db,
    caller: Caller,
    inbox: Inbox,
    filter: FeedbackFilter,
    cursor: string | undefined
): Promise<Page<Feedback>> {
    const after = cursor ? readTimeCursor(cursor) : null;
    const older = after ? sql`(created_at, id) < (${after.time}, ${after.id})` : sql`true`;
    const ids =
        caller.role === 'business'
            ? inboxPage(inbox, filter, older)
            : (caller.role === 'operator' ? operatorPage : plainPage)(caller, filter, older);

    const { rows } = await sql<FeedbackRow>`
        select * from feedback_views where id = any (array(${ids})) order by created_at desc, id desc
    `.execute(db);
    const items = rows.map((row) => toFeedback(row, sideOf(caller)));
    return cutPage(items, (last) => timeCursor(last.createdAt, last.id));
}
