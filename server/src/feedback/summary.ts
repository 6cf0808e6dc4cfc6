import { DAY_MS, type InboxSummary } from '@quietword/contract';

import { fromNow, prepared } from '../database/queries';

import type { Inbox } from '../access/inbox';
import type { Db } from '../database/tables';

const DAYS = 30;
/** As in `tally_outcome`: a band's longest wait over its shortest. */
const BAND_WIDTH = 1.1;
const IN_PERIOD = `day > (now() at time zone 'UTC')::date - ${DAYS}`;

type Band = [count: number, waitMsSum: number];

const readTallies = prepared<
    { count: number; resolvedCount: number; settledCount: number; bands: Band[] },
    [ownerIds: string[], scopeIds: string[]]
>(`
    select coalesce(sum(resolved_count), 0) as resolved_count, coalesce(sum(settled_count), 0) as settled_count,
        coalesce(json_agg(array[count, wait_ms_sum] order by band) filter (where band >= 0 and count > 0), '[]') as bands,
        (
            select coalesce(sum((select sum(problem_count) from place_days where place_id = places.id and ${IN_PERIOD})), 0)
            from places where owner_id = any ($1) and (id = any ($2) or owner_id = any ($2))
        ) as count
    from (
        select band, sum(count) as count, sum(resolved_count) as resolved_count, sum(settled_count) as settled_count,
            sum(wait_ms_sum::float8) as wait_ms_sum
        from unnest($1::uuid[], $2::uuid[]) as scopes (owner, scope), lateral (
            select * from outcomes where owner_id = owner and scope_id = scope and ${IN_PERIOD} offset 0
        ) tallied
        group by band
    ) tallies
`);

/** Exact for a wait that is alone in its band. Several are taken to be spread evenly around their mean. */
function waitAt(bands: Band[], rank: number): number {
    for (const [count, waitMsSum] of bands) {
        if (rank < count) return (waitMsSum / count) * BAND_WIDTH ** ((rank + 0.5) / count - 0.5);
        rank -= count;
    }
    throw new RangeError('The rank is past the last band');
}

function medianWaitMs(bands: Band[]): number | null {
    const middle = (bands.reduce((sum, [count]) => sum + count, 0) - 1) / 2;
    return middle < 0 ? null : Math.round((waitAt(bands, Math.floor(middle)) + waitAt(bands, Math.ceil(middle))) / 2);
}

export async function summarizeInbox(db: Db, inbox: Inbox): Promise<InboxSummary> {
    const scopes = inbox.flatMap(({ ownerId, placeIds }) => (placeIds ?? [ownerId]).map((id) => ({ ownerId, id })));
    const [ownerIds, scopeIds] = [scopes.map(({ ownerId }) => ownerId), scopes.map(({ id }) => id)];
    const { count, resolvedCount, settledCount, bands } = (await readTallies(db, ownerIds, scopeIds))[0]!;
    return {
        count,
        medianFirstReplyMs: medianWaitMs(bands),
        resolvedShare: count === 0 ? null : resolvedCount / count,
        settledShare: count === 0 ? null : settledCount / count
    };
}

export async function forgetOldOutcomes(db: Db): Promise<void> {
    await db
        .deleteFrom('outcomes')
        .where('day', '<', fromNow(-(DAYS + 3) * DAY_MS))
        .execute();
}
