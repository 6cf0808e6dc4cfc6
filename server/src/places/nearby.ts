import { durations, EARTH_RADIUS_METRES, limits, type RouteInput } from '@quietword/contract';
import { LRUCache } from 'lru-cache';

import { prepared } from '../database/queries';
import { isId } from '../http/errors';
import { badCursor, LOWEST_ID } from '../http/paging';
import { coverCircle, geohashOf } from './geohashCover';
import { pairsQuery, wordPatterns } from './searchText';

import type { Db } from '../database/tables';

type NearbyQuery = RouteInput<'findPlaces'>['query'];

interface Position {
    gap: number;
    id: string;
}

interface Found {
    items: string | null;
    nextCursor: string | null;
}

const START: Position = { gap: -1, id: LOWEST_ID };
/** About 1.2 by 0.6 km. */
const NEIGHBOURHOOD_LETTERS = 6;
const SPARE_REACH = 1.25;
const SHORTEST_REACH_METRES = 20;
const CROWDED_REACH_METRES = limits.searchRadiusMetres / 2;
const WIDENING = 2.5;

/** How far a first page reached in crowded neighbourhoods. A wrong or missing entry only costs time. */
const pageReaches = new LRUCache<string, number>({ max: 20_000 });

const readPage = prepared<Found>(`
    select * from nearby_places(
        $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14,
        ${limits.pageSize}, '${durations.endedEventListedMs} milliseconds'
    )`);

function gapOf(metres: number): number {
    return Math.sin(metres / EARTH_RADIUS_METRES / 2) ** 2;
}

function metresOf(gap: number): number {
    return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.max(gap, 0)));
}

function positionIn(cursor: string): Position {
    const [, gap, id = ''] = /^(0|0\.\d{1,30}|\d(?:\.\d{1,20})?e-[12]?\d{1,2})_(.+)$/.exec(cursor) ?? [];
    return isId(id) && Number(gap) < 1 ? { gap: Number(gap), id } : badCursor();
}

async function readWithin(db: Db, query: NearbyQuery, after: Position, reach: number, isRare = false): Promise<Found> {
    const { ranges, box } = coverCircle(query, reach);
    const [found] = await readPage(
        db,
        `{${ranges.map(({ from }) => from).join()}}`,
        `{${ranges.map(({ before }) => before).join()}}`,
        box.south,
        box.north,
        box.west,
        box.east,
        query.lat,
        query.lng,
        gapOf(reach),
        after.gap,
        after.id,
        query.kind ?? null,
        query.q ? wordPatterns(query.q) : null,
        query.q && isRare ? pairsQuery(query.q) : null
    );
    return found as Found;
}

function learnReach(neighbourhood: string, { nextCursor }: Found): void {
    const reach = nextCursor
        ? Math.max(metresOf(parseFloat(nextCursor)) * SPARE_REACH, SHORTEST_REACH_METRES)
        : Infinity;
    if (reach < CROWDED_REACH_METRES) pageReaches.set(neighbourhood, reach);
    else pageReaches.delete(neighbourhood);
}

/** A page of Places as JSON text, nearest first. In a crowd it reads only as far as the page is likely to reach. */
export async function nearbyPage(db: Db, query: NearbyQuery): Promise<string> {
    const radius = query.radius ?? limits.searchRadiusMetres;
    const after = query.cursor ? positionIn(query.cursor) : START;
    const neighbourhood = geohashOf(query).slice(0, NEIGHBOURHOOD_LETTERS) + (query.kind ?? '');
    const pageReach = pageReaches.get(neighbourhood) ?? radius;

    let reach = Math.min(Math.hypot(metresOf(after.gap), pageReach), radius);
    let found = await readWithin(db, query, after, reach);
    while (!found.nextCursor && reach < radius) {
        // Words that nothing here matches are rare, and each wider try would read these places again.
        const isRare = Boolean(query.q) && found.items === null;
        reach = isRare ? radius : Math.min(reach * WIDENING, radius);
        found = await readWithin(db, query, after, reach, isRare);
    }
    const showsCrowd = after === START && !query.q && (found.nextCursor || radius >= CROWDED_REACH_METRES);
    if (showsCrowd) learnReach(neighbourhood, found);

    return `{"items":[${found.items ?? ''}],"nextCursor":${JSON.stringify(found.nextCursor)}}`;
}
