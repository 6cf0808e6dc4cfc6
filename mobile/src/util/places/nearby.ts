import {
    type Coordinates,
    distanceMetres,
    durations,
    eventPhase,
    limits,
    type Place,
    type PlaceKind,
    searchTextOf,
    searchWords
} from '@quietword/contract';

const PLACES_IN_VIEW = 8;

export interface PlaceFilter {
    kind?: PlaceKind;
    q?: string;
}

export function nearestFirst(places: Place[], from: Coordinates): Place[] {
    return [...places].sort((a, b) => distanceMetres(from, a) - distanceMetres(from, b));
}

/** Whether search still shows a place that it showed earlier, as far as a device can tell. */
export function isStillListed(place: Place, now: number): boolean {
    return !place.closedAt && eventPhase(place, now - durations.endedEventListedMs) !== 'ended';
}

/** The server's search, over the places saved on this device. */
export function searchSaved(places: Place[], from: Coordinates, { kind, q = '' }: PlaceFilter, now: number): Place[] {
    const words = searchWords(q);
    const holdsWords = (text: string): boolean => words.every((word) => text.includes(word));
    return places.filter(
        (place) =>
            distanceMetres(from, place) <= limits.searchRadiusMetres &&
            isStillListed(place, now) &&
            (kind === undefined || place.kind === kind) &&
            holdsWords(searchTextOf(place))
    );
}

/** The saved places that an unfiltered answer would hold if they were still listed: they were suspended or closed. */
export function missingFrom(answer: Place[], saved: Place[], from: Coordinates): Place[] {
    const last = answer.length < limits.pageSize ? undefined : answer.at(-1);
    const reach = last ? distanceMetres(from, last) : limits.searchRadiusMetres;
    const listed = new Set(answer.map(({ id }) => id));
    return saved.filter((place) => !listed.has(place.id) && distanceMetres(from, place) < reach);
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
