import {
    type Feedback,
    type FeedbackFilter,
    feedbackStates,
    opinionTypes,
    type Page,
    scores
} from '@quietword/contract';
import { type RawBuilder, sql } from 'kysely';

import { visibleTo } from '../access/feedback';
import { cutPage, readTimeCursor, ROWS_PER_PAGE, timeCursor } from '../http/paging';
import { toFeedback } from './view';

import type { FeedbackRow } from '../database/feedbackRows';
import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

const NEWEST_FIRST = sql`order by created_at desc, id desc limit ${sql.lit(ROWS_PER_PAGE)}`;

function allOf(conditions: (RawBuilder<unknown> | false)[]): RawBuilder<unknown> {
    return sql.join([sql`true`, ...conditions.filter((condition) => condition !== false)], sql` and `);
}

function equals(column: RawBuilder<unknown>, value: unknown): RawBuilder<unknown> | false {
    return value !== undefined && sql`${column} = ${value}`;
}

function plainPage(caller: Caller, filter: FeedbackFilter, older: RawBuilder<unknown> | false): RawBuilder<unknown> {
    const unread = caller.role === 'consumer' ? sql`(consumer_unread_count > 0)` : sql`(state = 'new')`;
    const conditions = allOf([
        visibleTo(caller),
        older,
        equals(sql`place_id`, filter.placeId),
        equals(sql`score`, filter.score),
        equals(sql`opinion_type`, filter.opinionType),
        equals(sql`state`, filter.state),
        equals(sql`needs_reply`, filter.needsReply),
        equals(unread, filter.unread)
    ]);
    return sql`select id from feedback where ${conditions} ${NEWEST_FIRST}`;
}

/**
 * A filter that matches little would read a whole Inbox. But the filtered columns have only a few hundred combinations,
 * and each is one index range in order of time. A page lies within the ranges whose newest rows are the newest.
 */
function filteredInboxPage(
    owner: Caller,
    filter: FeedbackFilter,
    older: RawBuilder<unknown> | false
): RawBuilder<unknown> {
    const allowed = <Value>(value: Value | undefined, all: readonly Value[]): readonly Value[] =>
        value === undefined ? all : [value];
    const scope =
        filter.placeId === undefined
            ? visibleTo(owner)
            : sql`place_id = (select id from places where id = ${filter.placeId} and owner_id = ${owner.id})`;
    const range = sql`
        select created_at, id from feedback
        where ${allOf([scope, older])} and (score, opinion_type, state, needs_reply, unread_by_owner) = (s, o, t, n, u)`;

    return sql`
        select item.id from (
            select s, o, t, n, u
            from unnest(${allowed(filter.score, scores)}::smallint[]) s,
                unnest(${allowed(filter.opinionType, opinionTypes)}::text[]) o,
                unnest(${allowed(filter.state, feedbackStates)}::text[]) t,
                unnest(${allowed(filter.needsReply, [true, false])}::boolean[]) n,
                unnest(${allowed(filter.unread, [true, false])}::boolean[]) u,
                lateral (${range} order by created_at desc, id desc limit 1) newest
            ${NEWEST_FIRST}
        ) ranges, lateral (${range} ${NEWEST_FIRST}) item
        ${NEWEST_FIRST}`;
}

export async function listFeedback(
    db: Db,
    caller: Caller,
    filter: FeedbackFilter,
    cursor: string | undefined
): Promise<Page<Feedback>> {
    const after = cursor ? readTimeCursor(cursor) : null;
    const older = after !== null && sql`(created_at, id) < (${after.time}, ${after.id})`;
    const isFilteredInbox = caller.role === 'business' && Object.keys(filter).length > 0;
    const ids = (isFilteredInbox ? filteredInboxPage : plainPage)(caller, filter, older);

    const { rows } = await sql<FeedbackRow>`
        select * from feedback_views where id = any (array(${ids})) order by created_at desc, id desc
    `.execute(db);
    const items = rows.map((row) => toFeedback(row, caller.id));
    return cutPage(items, (last) => timeCursor(last.createdAt, last.id));
}
