import { limits, type Page } from '@quietword/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import { invalid, isId } from './errors';

/** One more than a page, to learn whether another follows. */
export const ROWS_PER_PAGE = limits.pageSize + 1;

/** Where a walk in order of ids begins. */
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export function badCursor(): never {
    throw invalid({ field: 'cursor', reason: 'not_allowed' });
}

export function cutPage<Item>(rows: Item[], cursorOf: (last: Item) => string): Page<Item> {
    const items = rows.slice(0, limits.pageSize);
    const last = items.at(-1);
    return { items, nextCursor: rows.length > items.length && last ? cursorOf(last) : null };
}

export function timeCursor(time: string, id: string): string {
    return `${Date.parse(time)}_${id}`;
}

export function readTimeCursor(cursor: string): { time: string; id: string } {
    const [, ms, id = ''] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
    return isId(id) ? { time: new Date(Number(ms)).toISOString(), id } : badCursor();
}

interface Order<Item> {
    table: string;
    /** A time column of that table, which the query selects under its own name. */
    by: keyof Item & string;
    direction: 'asc' | 'desc';
}

/** One page of a query, in order of a time and then the id. Rows added meanwhile shift nothing. */
export async function pageByTime<Tables, Table extends keyof Tables, Item extends { id: string }>(
    query: SelectQueryBuilder<Tables, Table, Item>,
    { table, by, direction }: Order<Item>,
    cursor: string | undefined
): Promise<Page<Item>> {
    const [time, id] = [sql.ref(`${table}.${by}`), sql.ref(`${table}.id`)];
    const after = cursor ? readTimeCursor(cursor) : null;
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    const rest = after ? query.where(sql<boolean>`(${time}, ${id}) ${beyond} (${after.time}, ${after.id})`) : query;
    const rows = await rest.orderBy(time, direction).orderBy(id, direction).limit(ROWS_PER_PAGE).execute();
    return cutPage(rows as Item[], (last) => timeCursor(last[by] as string, last.id));
}
