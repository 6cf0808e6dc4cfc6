import { limits, type RouteReply } from '@quietword/contract';
import { sql } from 'kysely';

import { visibleTo } from '../access/feedback';
import { loadFeedback } from '../database/feedbackRows';
import { prepared } from '../database/queries';
import { ApiError, invalid, isId } from '../http/errors';
import { LOWEST_ID, ROWS_PER_PAGE } from '../http/paging';
import { toFeedback } from './view';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

interface Horizon {
    epoch: string;
    /** Every transaction below this one has ended, so no change below it can still appear. */
    horizon: number;
}

interface Change {
    id: string;
    changed: number;
    deleted: boolean;
}

// Transactions commit out of order, hence the snapshot's xmin. It is capped just above the last stored change,
// because the ids of transactions that left nothing on disk are given out again after a crash.
const findHorizon = prepared<Horizon, []>(`
    select epoch, least(
        pg_snapshot_xmin(pg_current_snapshot())::text::bigint,
        greatest(0, (select max(changed) from feedback), (select max(changed) from deleted_feedback)) + 1
    ) as horizon
    from sync_epoch
`);

async function currentHorizon(db: Db): Promise<Horizon> {
    return (await findHorizon(db))[0] as Horizon;
}

/** Take it before reading what it vouches for. */
export async function newSyncToken(db: Db): Promise<string> {
    const { epoch, horizon } = await currentHorizon(db);
    return `${epoch}.${horizon}`;
}

/** `epoch.horizon` between rounds. Within one, `epoch.horizon.changed.id`: the next round's horizon, and how far it got. */
function readToken(token: string, now: Horizon): { after: Omit<Change, 'deleted'>; nextHorizon: number } {
    const [, epoch, horizon, changed, id = LOWEST_ID] = /^(\w+)\.(\d{1,15})(?:\.(\d{1,15})\.(.+))?$/.exec(token) ?? [];
    if (!epoch || !isId(id)) throw invalid({ field: 'since', reason: 'not_allowed' }, 'is not a sync token');
    // A token from the future was given out by a database that has since been put back to an older copy.
    if (epoch !== now.epoch || Number(horizon) > now.horizon) throw new ApiError('expired');
    return { after: { changed: Number(changed ?? horizon), id }, nextHorizon: changed ? Number(horizon) : now.horizon };
}

export async function changesSince(db: Db, caller: Caller, token: string): Promise<RouteReply<'listFeedback'>> {
    const now = await currentHorizon(db);
    const { after, nextHorizon } = readToken(token, now);
    const inOrder = sql`order by changed, id limit ${sql.lit(ROWS_PER_PAGE)}`;
    const unseen = sql`where ${visibleTo(caller)} and (changed, id) > (${after.changed}, ${after.id}) ${inOrder}`;
    const { rows } = await sql<Change>`
        (select id, changed, false as deleted from feedback ${unseen})
        union all (select id, changed, true from deleted_feedback ${unseen})
        ${inOrder}
    `.execute(db);

    const changes = rows.slice(0, limits.pageSize);
    const last = rows.length > changes.length ? changes.at(-1) : undefined;
    const idsOf = (deleted: boolean): string[] =>
        changes.filter((change) => change.deleted === deleted).map(({ id }) => id);
    return {
        items: (await loadFeedback(db, idsOf(false))).map((row) => toFeedback(row, caller.id)),
        deletedIds: idsOf(true),
        nextCursor: null,
        syncToken: [now.epoch, nextHorizon, ...(last ? [last.changed, last.id] : [])].join('.'),
        more: last !== undefined
    };
}
