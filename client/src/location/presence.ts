import {
    type Coordinates,
    distanceMetres,
    durations,
    eventPhase,
    isAccurate,
    limits,
    type Place,
    type Position,
    positionRefusal
} from '@quietword/contract';

export interface Fix extends Position {
    /** By the device's clock. Only differences are used. */
    takenAt: number;
    mocked: boolean;
}

export type Access = 'granted' | 'not_asked' | 'refused' | 'services_off' | 'approximate' | 'insecure';
export type LocationStatus = Exclude<Access, 'granted'> | 'locating' | 'no_fix' | 'found';

export interface Whereabouts {
    status: LocationStatus;
    /** Oldest first. */
    fixes: Fix[];
    /** Where to show the user. Unlike the fixes, it holds still while they do. */
    centre: Coordinates | null;
}

export type Obstacle =
    | { kind: Exclude<LocationStatus, 'found'> | 'poor_accuracy' | 'mocked' | 'ended' }
    | { kind: 'upcoming'; startsAt: string; timeZone: string }
    /** It is sure when a good fix says so, and not only a vague one. */
    | { kind: 'too_far'; metres: number; isSure: boolean };

export type Presence = { kind: 'here'; fix: Fix } | Obstacle;

export interface InRange {
    place: Place;
    fix: Fix;
}

/** How much nearer another place must be, at most, to take over as the one that the user stands in. */
const CLEARLY_NEARER_METRES = 30;

export function isYoungerThan(fix: Fix, ms: number, deviceNow: number): boolean {
    return Math.abs(deviceNow - fix.takenAt) <= ms;
}

export function withFix(fixes: Fix[], fix: Fix): Fix[] {
    return [...fixes.filter((held) => isYoungerThan(held, durations.freshFixMs, fix.takenAt)), fix];
}

/** A fix moves the centre only when it rules the centre out, so a vague one indoors doesn't throw it across town. */
export function centreAfter(centre: Coordinates | null, fix: Fix): Coordinates {
    return centre && distanceMetres(centre, fix) <= Math.max(fix.accuracy, 0) ? centre : { lat: fix.lat, lng: fix.lng };
}

export function contradicts(fix: Fix, place: Coordinates): boolean {
    return fix.accuracy > 0 && distanceMetres(fix, place) - fix.accuracy > limits.onSiteMetres;
}

/** The newest good, fresh fix at the place that no newer one contradicts. Walking indoors doesn't lose it. */
export function onSiteFix(fixes: Fix[], place: Coordinates, deviceNow: number): Fix | null {
    for (const fix of [...fixes].reverse()) {
        if (!isYoungerThan(fix, durations.freshFixMs, deviceNow) || contradicts(fix, place)) return null;
        if (!fix.mocked && positionRefusal(fix, place) === null) return fix;
    }
    return null;
}

/** Whether the user may rate a place now, or what stands in the way. */
export function presenceAt(
    place: Pick<Place, 'lat' | 'lng' | 'kind' | 'startsAt' | 'endsAt' | 'timeZone'>,
    { status, fixes }: Omit<Whereabouts, 'centre'>,
    now: { device: number; server: number }
): Presence {
    const phase = eventPhase(place, now.server);
    if (phase === 'ended') return { kind: phase };
    const { startsAt, timeZone } = place;
    if (phase === 'upcoming' && startsAt !== null) return { kind: phase, startsAt, timeZone };

    const fix = onSiteFix(fixes, place, now.device);
    if (fix) return { kind: 'here', fix };
    if (status !== 'found') return { kind: status };

    const latest = fixes.at(-1);
    if (!latest || !isYoungerThan(latest, durations.freshFixMs, now.device)) return { kind: 'no_fix' };
    if (latest.mocked) return { kind: 'mocked' };
    return isAccurate(latest.accuracy) || contradicts(latest, place)
        ? { kind: 'too_far', metres: distanceMetres(latest, place), isSure: isAccurate(latest.accuracy) }
        : { kind: 'poor_accuracy' };
}

/** A spot's card is enough for a call, unless the guest is surely elsewhere or the event isn't on. */
export function allowsCall(presence: Presence): boolean {
    return presence.kind === 'too_far' ? !presence.isSure : presence.kind !== 'upcoming' && presence.kind !== 'ended';
}

/** The earlier guess stands until another place is clearly nearer, so a wandering fix can't swap it under a thumb. */
export function likeliest([nearest, ...others]: [InRange, ...InRange[]], guessedId: string | undefined): InRange {
    const guess = others.find(({ place }) => place.id === guessedId);
    const { place, fix } = nearest;
    const margin = Math.min(2 * fix.accuracy, CLEARLY_NEARER_METRES);
    return guess && distanceMetres(fix, guess.place) - distanceMetres(fix, place) <= margin ? guess : nearest;
}
