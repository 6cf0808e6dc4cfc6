import {
    type Coordinates,
    distanceMetres,
    durations,
    eventPhase,
    limits,
    type Place,
    type PlaceKind,
    searchForm
} from '@quietword/contract';

import type { Fix } from '@quietword/client/location/presence';

const PLACES_IN_VIEW = 8;

export interface InRange {
    place: Place;
    fix: Fix;
}

export interface PlaceFilter {
    kind?: PlaceKind;
    q?: string;
}

export function nearestFirst(places: Place[], from: Coordinates): Place[] {
    return [...places].sort((a, b) => distanceMetres(from, a) - distanceMetres(from, b));
}

/** The earlier guess stands until another place is clearly nearer, so a wandering fix can't swap it under a thumb. */
export function likeliest([nearest, ...others]: [InRange, ...InRange[]], guessedId: string | undefined): InRange {
    const guess = others.find(({ place }) => place.id === guessedId);
    const { place, fix } = nearest;
    const isClose = guess && distanceMetres(fix, guess.place) - distanceMetres(fix, place) <= 2 * fix.accuracy;
    return isClose ? guess : nearest;
}

/** The server's search, over the places saved on this device. */
export function searchSaved(places: Place[], from: Coordinates, { kind, q = '' }: PlaceFilter, now: number): Place[] {
    const wanted = searchForm(q);
    return places.filter(
        (place) =>
            distanceMetres(from, place) <= limits.searchRadiusMetres &&
            eventPhase(place, now - durations.endedEventListedMs) !== 'ended' &&
            (kind === undefined || place.kind === kind) &&
            searchForm(`${place.name} ${place.address}`).includes(wanted)
    );
}

/** Wide enough for the nearest few of a list that comes nearest first. */
export function mapRadius(places: Place[], centre: Coordinates): number {
    const farthest = places.slice(0, PLACES_IN_VIEW).at(-1);
    return farthest ? Math.max(limits.onSiteMetres, distanceMetres(centre, farthest)) : limits.searchRadiusMetres;
}

/** An event's times are the place's own, wherever the device's clock is set. */
export function eventClock({ timeZone }: Pick<Place, 'timeZone'>): Intl.DateTimeFormatOptions {
    return { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit', timeZone };
}
