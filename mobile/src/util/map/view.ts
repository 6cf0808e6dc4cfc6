import type { Point } from './projection';

/** What a plot shows: the point in its middle, in metres from its centre, and the metres from there to its edge. */
export interface PlotView {
    middle: Point;
    radius: number;
}

const NEAREST_METRES = 25;
const FARTHEST_METRES = 20_000;

const inRange = (radius: number): number => Math.min(FARTHEST_METRES, Math.max(NEAREST_METRES, radius));

export function zoomed(view: PlotView, by: number): PlotView {
    return { ...view, radius: inRange(view.radius / by) };
}

/** `reach` is the radius in pixels. */
export function dragged({ middle, radius }: PlotView, pixels: Point, reach: number): PlotView {
    return { radius, middle: { x: middle.x - (pixels.x * radius) / reach, y: middle.y - (pixels.y * radius) / reach } };
}

/** In pixels from the plot's middle. */
export function pixelsOf({ x, y }: Point, { middle, radius }: PlotView, reach: number): Point {
    return { x: ((x - middle.x) * reach) / radius, y: ((y - middle.y) * reach) / radius };
}

/** The closest view that holds all the points. */
export function viewAround(points: Point[]): PlotView {
    const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
    const [west, east, north, south] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
    return {
        middle: { x: (west + east) / 2, y: (north + south) / 2 },
        radius: inRange(Math.max(east - west, south - north) / 2)
    };
}
