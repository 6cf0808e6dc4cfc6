import { DAY_MS, type InboxSummary } from '@quietword/contract';

import { fromNow, prepared } from '../database/queries';

import type { Db } from '../database/tables';

const DAYS = 30;
/** As in `tally_outcome`: a band's longest wait over its shortest. */
const BAND_WIDTH = 1.1;
const PERIOD_START = `now() - interval '${DAYS * 24} hours'`;

type Band = [count: number, waitMsSum: number];

// The period is made of the places' local days, as in their reports.
const readTallies = prepared<
    { count: number; resolvedCount: number; bands: Band[] },
    [ownerId: string, placeId: string | null]
>(`
    select coalesce(sum(resolved_count), 0) as resolved_count,
        coalesce(json_agg(array[count, wait_ms_sum] order by band) filter (where band >= 0 and count > 0), '[]') as bands,
        (
            select coalesce(sum((
                select sum(count) from place_days where place_id = places.id and day > local_start::date
            )), 0)
            from places, timezone(time_zone, ${PERIOD_START}) local_start
            where owner_id = $1 and id = coalesce($2, id)
        ) as count
    from (
        select band, sum(count) as count, sum(resolved_count) as resolved_count, sum(wait_ms_sum::float8) as wait_ms_sum
        from outcomes where owner_id = $1 and scope_id = coalesce($2::uuid, $1) and day_start > ${PERIOD_START}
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

export async function summarizeInbox(db: Db, ownerId: string, placeId: string | undefined): Promise<InboxSummary> {
    const { count, resolvedCount, bands } = (await readTallies(db, ownerId, placeId ?? null))[0]!;
    return {
        count,
        resolvedShare: count === 0 ? null : resolvedCount / count,
        medianFirstReplyMs: medianWaitMs(bands)
    };
}

export async function forgetOldOutcomes(db: Db): Promise<void> {
    await db
        .deleteFrom('outcomes')
        .where('dayStart', '<', fromNow(-DAYS * DAY_MS))
        .execute();
}
