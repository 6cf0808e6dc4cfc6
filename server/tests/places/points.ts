import { EARTH_RADIUS_METRES } from '@quietword/contract';

const RADIANS = Math.PI / 180;

/** The point that many metres away, on a bearing in degrees. Worked out with vectors, so it holds at the poles. */
export function pointAt(from, metres, bearing = 0) {
    const [lat, lng, turn] = [from.lat * RADIANS, from.lng * RADIANS, bearing * RADIANS];
    const up = [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
    const north = [-Math.sin(lat) * Math.cos(lng), -Math.sin(lat) * Math.sin(lng), Math.cos(lat)];
    const east = [-Math.sin(lng), Math.cos(lng), 0];
    const angle = metres / EARTH_RADIUS_METRES;
    const [x, y, z] = up.map(
        (part, axis) =>
            part * Math.cos(angle) + (north[axis] * Math.cos(turn) + east[axis] * Math.sin(turn)) * Math.sin(angle)
    );
    return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lng: Math.atan2(y, x) / RADIANS };
}
