export interface Coordinates {
    lat: number;
    lng: number;
}

export const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine. */
export function distanceMetres(from: Coordinates, to: Coordinates): number {
    const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const east = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
    const chord =
        north ** 2 + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * east ** 2;
    return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(chord)));
}
