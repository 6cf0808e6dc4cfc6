import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { DAY_MS, limits, type RouteReply, sideOf } from '@quietword/contract';
import { type RawBuilder, sql } from 'kysely';

import { visibleTo } from '../access/feedback';
import { acrossInbox, type Inbox, wholeInbox } from '../access/inbox';
import { loadFeedback } from '../database/feedbackRows';
import { fromNow, prepared } from '../database/queries';
import { ApiError, invalid, isId } from '../http/errors';
import { LOWEST_ID, ROWS_PER_PAGE } from '../http/paging';
import { toFeedback } from './view';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

interface Horizon {
    epoch: string;
    /** Every transaction below this one has ended, so no change below it can still appear. */
    horizon: number;
    /** The newest change whose tombstone is gone, or -1. */
    pruned: number;
}

interface Change {
    id: string;
    changed: number;
    deleted: boolean;
}

/** A device that has been away for longer may have to fetch its list afresh. */
export const TOMBSTONES_KEPT_MS = 30 * DAY_MS;
const TOMBSTONES_PER_SLICE = 500;
const IN_ORDER = sql`order by changed, id limit ${sql.lit(ROWS_PER_PAGE)}`;

// Transactions commit out of order, hence the snapshot's xmin. It is capped just above the last stored change,
// because the ids of transactions that left nothing on disk are given out again after a crash.
const findHorizon = prepared<Horizon, []>(`
    select epoch, coalesce(pruned.changed, -1) as pruned, least(
        pg_snapshot_xmin(pg_current_snapshot())::text::bigint,
        greatest(0, pruned.changed, (select max(changed) from feedback), (select max(changed) from deleted_feedback)) + 1
    ) as horizon
    from sync_epoch left join pruned_tombstones pruned using (epoch)
`);

/**
 * Take it before reading what it vouches for. The caller's teams are part of their epoch: joining or leaving one
 * changes no feedback, yet changes what a device should hold.
 */
export async function beginSync(db: Db, caller: Caller): Promise<Horizon & { inbox: Inbox; syncToken: string }> {
    const [[now], { inbox, teamPlaceIds }] = await Promise.all([findHorizon(db), wholeInbox(db, caller)]);
    const teams = teamPlaceIds.length > 0 ? createHash('sha256').update(teamPlaceIds.join()).digest('hex') : '';
    const epoch = now!.epoch + teams.slice(0, 16);
    return { ...now!, epoch, inbox, syncToken: `${epoch}.${now!.horizon}` };
}

/** `epoch.horizon` between rounds. Within one, `epoch.horizon.changed.id`: the next round's horizon, and how far it got. */
function readToken(token: string, now: Horizon): { after: Omit<Change, 'deleted'>; nextHorizon: number } {
    const [, epoch, horizon, changed, id = LOWEST_ID] = /^(\w+)\.(\d{1,15})(?:\.(\d{1,15})\.(.+))?$/.exec(token) ?? [];
    if (!epoch || !isId(id)) throw invalid({ field: 'since', reason: 'not_allowed' }, 'is not a sync token');
    const after = { changed: Number(changed ?? horizon), id };
    // A token from the future was given out by a database that has since been put back to an older copy.
    if (epoch !== now.epoch || Number(horizon) > now.horizon || after.changed <= now.pruned) {
        throw new ApiError('expired');
    }
    return { after, nextHorizon: changed ? Number(horizon) : now.horizon };
}

export async function changesSince(db: Db, caller: Caller, token: string): Promise<RouteReply<'listFeedback'>> {
    const now = await beginSync(db, caller);
    const { after, nextHorizon } = readToken(token, now);
    const changesIn = (scope: RawBuilder<unknown>): RawBuilder<unknown> => {
        const unseen = sql`where ${scope} and (changed, id) > (${after.changed}, ${after.id}) ${IN_ORDER}`;
        return sql`
            (select id, changed, false as deleted from feedback ${unseen})
            union all (select id, changed, true from deleted_feedback as feedback ${unseen})`;
    };
    const all = caller.role === 'business' ? acrossInbox(now.inbox, changesIn) : changesIn(visibleTo(caller));
    const { rows } = await sql<Change>`${all} ${IN_ORDER}`.execute(db);

    const changes = rows.slice(0, limits.pageSize);
    const last = rows.length > changes.length ? changes.at(-1) : undefined;
    const idsOf = (deleted: boolean): string[] =>
        changes.filter((change) => change.deleted === deleted).map(({ id }) => id);
    return {
        items: (await loadFeedback(db, idsOf(false))).map((row) => toFeedback(row, sideOf(caller))),
        deletedIds: idsOf(true),
        nextCursor: null,
        syncToken: [now.epoch, nextHorizon, ...(last ? [last.changed, last.id] : [])].join('.'),
        more: last !== undefined
    };
}

export async function pruneTombstones(db: Db): Promise<void> {
    const slice = sql`
        with pruned as (
            delete from deleted_feedback where id in (
                select id from deleted_feedback where deleted_at < ${fromNow(-TOMBSTONES_KEPT_MS)}
                order by changed limit ${sql.lit(TOMBSTONES_PER_SLICE)}
            ) returning changed
        )
        insert into pruned_tombstones as kept select epoch, max(changed) from sync_epoch, pruned group by epoch
        on conflict (epoch) do update set changed = greatest(kept.changed, excluded.changed) returning epoch`;
    while ((await slice.execute(db)).rows.length > 0) await setImmediate();
}
