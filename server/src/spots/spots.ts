import { limits, type Page, parseSpotLabels, type RouteInput } from '@quietword/contract';
import { sql } from 'kysely';

import { lockManagedPlace, managedPlace } from '../access/places';
import { prepared, transact } from '../database/queries';
import { ApiError, invalid, notFound } from '../http/errors';
import { badCursor, cutPage, ROWS_PER_PAGE } from '../http/paging';
import { newRewardCode } from '../rewards/codes';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';

type Spot = Row<'spots'>;
type NewSpots = RouteInput<'createSpots'>['body'];

const findByCode = prepared<Spot, [code: string]>('select * from spots where code = $1');

/** Takes a code as `spotCodeInput` has cleaned it. */
export async function findSpot(db: Db, code: string): Promise<Spot | undefined> {
    return (await findByCode(db, code))[0];
}

/** Eight random characters of a reward code's kind, since a guest without a camera has to type them. */
async function unusedCodes(db: Db, count: number): Promise<string[]> {
    for (;;) {
        const codes = [...new Set(Array.from({ length: count }, newRewardCode))];
        const { rows } = await sql`select 1 from spots where code = any (${codes}::text[])`.execute(db);
        if (codes.length === count && rows.length === 0) return codes;
    }
}

function labelsOf({ labels }: NewSpots): string[] {
    if (Array.isArray(labels)) return [...new Set(labels)];
    const parsed = parseSpotLabels(labels);
    if (parsed.problem) throw invalid(parsed.problem);
    return parsed.labels;
}

/** Gives a spot for every label, new or not, so that asking again after a lost reply gets the same. */
export function createSpots(
    db: Db,
    owner: Caller,
    placeId: string,
    wanted: NewSpots
): Promise<{ spots: Spot[]; isRepeat: boolean }> {
    const { kind } = wanted;
    const labels = labelsOf(wanted);
    return transact(db, async (trx) => {
        await lockManagedPlace(trx, owner, placeId);
        const stored = await trx.selectFrom('spots').selectAll().where('placeId', '=', placeId).execute();
        const byLabel = new Map(stored.filter((spot) => spot.kind === kind).map((spot) => [spot.label, spot]));
        const missing = labels.filter((label) => !byLabel.has(label));
        if (stored.length + missing.length > limits.spotsPerPlace) {
            throw new ApiError('limit_reached', { limit: limits.spotsPerPlace });
        }

        const lastPosition = Math.max(0, ...stored.map(({ position }) => position));
        const { rows: added } = await sql<Spot>`
            insert into spots (place_id, kind, position, label, code)
            select ${placeId}, ${kind}, ${lastPosition} + number, label, code
            from unnest(${missing}::text[], ${await unusedCodes(trx, missing.length)}::text[])
                with ordinality as added (label, code, number)
            returning *
        `.execute(trx);
        for (const spot of added) byLabel.set(spot.label, spot);
        return { spots: labels.map((label) => byLabel.get(label)!), isRepeat: added.length === 0 };
    });
}

export async function listSpots(db: Db, owner: Caller, placeId: string, cursor = '0'): Promise<Page<Spot>> {
    await managedPlace(db, owner, placeId);
    if (!/^\d{0,9}$/.test(cursor)) badCursor();
    const spots = await db
        .selectFrom('spots')
        .selectAll()
        .where('placeId', '=', placeId)
        .where('position', '>', Number(cursor))
        .orderBy('position')
        .limit(ROWS_PER_PAGE)
        .execute();
    return cutPage(spots, ({ position }) => String(position));
}

async function lockOwnSpot(trx: Db, owner: Caller, id: string): Promise<Spot> {
    const spot = await trx.selectFrom('spots').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
    await managedPlace(trx, owner, (spot ?? notFound()).placeId);
    return spot!;
}

export function replaceSpot(db: Db, owner: Caller, id: string, oldCode?: string): Promise<Spot> {
    return transact(db, async (trx) => {
        const spot = await lockOwnSpot(trx, owner, id);
        if (oldCode !== undefined && oldCode !== spot.code) return spot;
        const [code] = await unusedCodes(trx, 1);
        return trx
            .updateTable('spots')
            .set({ code, callsSince: null })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}

export function deleteSpot(db: Db, owner: Caller, id: string): Promise<void> {
    return transact(db, async (trx) => {
        await lockOwnSpot(trx, owner, id);
        await trx.deleteFrom('spots').where('id', '=', id).execute();
    });
}
