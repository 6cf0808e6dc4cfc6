import { type Coordinates, EARTH_RADIUS_METRES } from '@quietword/contract';
import ngeohash from 'ngeohash';

/** Every geohash from `from` up to, but without, `before`. */
interface GeohashRange {
    from: string;
    before: string;
}

interface Box {
    south: number;
    north: number;
    west: number;
    east: number;
}

interface Grid {
    bits: number;
    rows: number[];
    columns: number[];
}

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const AFTER_EVERY_GEOHASH = '~';
const BITS_PER_LETTER = 5;
const FINEST_BITS = 40;
/** More cells hug the circle closer, but each range costs one descent of the index. */
const MOST_CELLS = 12;
const DEGREES_PER_RADIAN = 180 / Math.PI;
/** A centimetre, so that rounding never drops a pin that lies on a cell's edge. */
const MARGIN_DEGREES = 1e-7;

export function geohashOf({ lat, lng }: Coordinates): string {
    return ngeohash.encode(lat, lng);
}

/** A few ranges of geohashes, and a box, that each hold every point of the circle, also across ±180° and at the poles. */
export function coverCircle(centre: Coordinates, radiusMetres: number): { ranges: GeohashRange[]; box: Box } {
    const box = boxAround(centre, radiusMetres);
    const wraps = box.west <= -180 || box.east >= 180;
    return { ranges: rangesOf(finestGrid(box)), box: wraps ? { ...box, west: -180, east: 180 } : box };
}

function rangesOf(grid: Grid): GeohashRange[] {
    const cells = [];
    for (const lat of grid.rows) for (const lng of grid.columns) cells.push(ngeohash.encode_int(lat, lng, grid.bits));
    const runs: { first: number; next: number }[] = [];
    for (const cell of cells.sort((a, b) => a - b)) {
        const run = runs.at(-1);
        if (run?.next === cell) run.next++;
        else runs.push({ first: cell, next: cell + 1 });
    }
    return runs.map(({ first, next }) => ({ from: cellStart(first, grid.bits), before: cellStart(next, grid.bits) }));
}

/** Its west and east may lie past ±180°. */
function boxAround({ lat, lng }: Coordinates, radiusMetres: number): Box {
    const angle = radiusMetres / EARTH_RADIUS_METRES + MARGIN_DEGREES / DEGREES_PER_RADIAN;
    const south = lat - angle * DEGREES_PER_RADIAN;
    const north = lat + angle * DEGREES_PER_RADIAN;
    const holdsPole = south <= -90 || north >= 90;
    const sine = Math.min(1, Math.sin(angle) / Math.cos(lat / DEGREES_PER_RADIAN));
    const halfWidth = holdsPole ? 180 : Math.asin(sine) * DEGREES_PER_RADIAN;
    return { south: Math.max(south, -90), north: Math.min(north, 90), west: lng - halfWidth, east: lng + halfWidth };
}

/** The middles of the rows and columns that the box touches. */
function finestGrid({ south, north, west, east }: Box): Grid {
    for (let bits = FINEST_BITS; ; bits--) {
        const rowCount = 1 << (bits >> 1);
        const columnCount = 1 << (bits - (bits >> 1));
        const height = 180 / rowCount;
        const width = 360 / columnCount;
        const firstRow = Math.floor((south + 90) / height);
        const firstColumn = Math.floor((west + 180) / width);
        const rows = Math.min(Math.floor((north + 90) / height) + 1, rowCount) - firstRow;
        const columns = Math.min(Math.floor((east + 180) / width) + 1 - firstColumn, columnCount);
        if (rows * columns > MOST_CELLS) continue;
        return {
            bits,
            rows: counted(rows, (row) => (firstRow + row + 0.5) * height - 90),
            columns: counted(
                columns,
                (column) => (((firstColumn + column + columnCount) % columnCount) + 0.5) * width - 180
            )
        };
    }
}

function counted(count: number, valueAt: (index: number) => number): number[] {
    const values = [];
    while (values.length < count) values.push(valueAt(values.length));
    return values;
}

/** The shortest geohash that sorts before everything in the cell. */
function cellStart(cell: number, bits: number): string {
    if (cell === 2 ** bits) return AFTER_EVERY_GEOHASH;
    const letters = Math.ceil(bits / BITS_PER_LETTER);
    let rest = cell * (1 << (letters * BITS_PER_LETTER - bits));
    let geohash = '';
    while (geohash.length < letters) {
        geohash = ALPHABET.charAt(rest % ALPHABET.length) + geohash;
        rest = Math.floor(rest / ALPHABET.length);
    }
    return geohash;
}
