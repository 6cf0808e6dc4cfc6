import { type Coordinates, EARTH_RADIUS_METRES } from '@quietword/contract';

export interface Point {
    x: number;
    y: number;
}

interface Cluster<Item> extends Point {
    items: [Item, ...Item[]];
}

export const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

const wrapped = (degrees: number): number => ((((degrees + 180) % 360) + 360) % 360) - 180;
const eastMetresPerDegree = (lat: number): number => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** Metres east and south of the centre, as a screen's axes run. Flat, which is close enough within a town. */
export function offsetOf({ lat, lng }: Coordinates, centre: Coordinates): Point {
    return {
        x: wrapped(lng - centre.lng) * eastMetresPerDegree(centre.lat),
        y: (centre.lat - lat) * METRES_PER_DEGREE
    };
}

export function coordinatesAt({ x, y }: Point, centre: Coordinates): Coordinates {
    return {
        lat: Math.max(-90, Math.min(90, centre.lat - y / METRES_PER_DEGREE)),
        lng: wrapped(centre.lng + x / eastMetresPerDegree(centre.lat))
    };
}

/** Groups items so that no two groups are nearer than `gap`. */
export function cluster<Item>(items: Item[], pointOf: (item: Item) => Point, gap: number): Cluster<Item>[] {
    const clusters: Cluster<Item>[] = [];
    for (const item of items) {
        const point = pointOf(item);
        const near = clusters.find(({ x, y }) => Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) < gap);
        if (near) near.items.push(item);
        else clusters.push({ ...point, items: [item] });
    }
    return clusters;
}

/** The largest round distance (1, 2 or 5 times a power of ten) that is at most `metres`. */
export function roundDistance(metres: number): number {
    const power = 10 ** Math.floor(Math.log10(metres));
    return power * ([5, 2].find((factor) => factor * power <= metres) ?? 1);
}

/** On a street map, whose world is 256 pixels wide at zoom 0. */
export function metresPerPixel(lat: number, zoom: number): number {
    return (eastMetresPerDegree(lat) * 360) / (256 * 2 ** zoom);
}

/** Places in one building never come apart, so each tap picks the next of them. */
export function nextIn<Item extends { id: string }>(group: [Item, ...Item[]], selectedId?: string | null): Item {
    return group[group.findIndex(({ id }) => id === selectedId) + 1] ?? group[0];
}
