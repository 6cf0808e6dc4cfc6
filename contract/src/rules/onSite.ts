import { limits } from '../limits';
import { type Coordinates, distanceMetres } from './geography';

import type { Position } from '../schemas/feedback';
import type { Place } from '../schemas/places';

/** Phones report an unknown accuracy as zero or below. */
export function isAccurate(accuracy: number): boolean {
    return accuracy > 0 && accuracy <= limits.accuracyMetres;
}

export function positionRefusal(position: Position, place: Coordinates): 'poor_accuracy' | 'too_far' | null {
    if (!isAccurate(position.accuracy)) return 'poor_accuracy';
    return distanceMetres(position, place) > limits.onSiteMetres ? 'too_far' : null;
}

export type EventPhase = 'upcoming' | 'running' | 'ended';

/** A place that is not an event is always running. */
export function eventPhase(place: Pick<Place, 'kind' | 'startsAt' | 'endsAt'>, atMs: number): EventPhase {
    if (place.kind !== 'event') return 'running';
    if (place.startsAt !== null && atMs < Date.parse(place.startsAt)) return 'upcoming';
    return place.endsAt !== null && atMs > Date.parse(place.endsAt) ? 'ended' : 'running';
}
