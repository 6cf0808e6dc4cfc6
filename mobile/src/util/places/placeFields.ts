import {
    type Coordinates,
    type Place,
    placeInput,
    type PlaceKind,
    placeProblem,
    type RouteRequest
} from '@quietword/contract';

import { assertFormValid, changesFrom } from '../typed/changes';
import { pinProblem, readCoordinates, writeCoordinates } from '../typed/coordinates';
import { instantOf, wallClockOf } from '../typed/wallClock';

import type { Call } from '@quietword/client/api/client';

export type Doubt = 'oldPin' | 'pastDates';
export type PlaceBody = RouteRequest<'createPlace'>['body'];

/** A place as its form holds it. */
export interface PlaceFields {
    name: string;
    kind: PlaceKind;
    address: string;
    pin: string;
    openingHours: string;
    /** Wall-clock times at the place. */
    startsAt: string;
    endsAt: string;
    /** Null follows the pin. */
    timeZone: string | null;
    /** An upload, or in an older draft a file on this device. */
    logo: { id: string } | { uri: string } | 'saved' | null;
    /** Kept from the first try to make a new place, so that no later try makes a second. */
    clientId?: string;
}

export function placeFieldsOf(place?: Place): PlaceFields {
    const local = (at?: string | null): string => (place && at ? wallClockOf(at, place.timeZone) : '');
    return {
        name: place?.name ?? '',
        kind: place?.kind ?? 'business',
        address: place?.address ?? '',
        pin: place ? writeCoordinates(place) : '',
        openingHours: place?.openingHours ?? '',
        startsAt: local(place?.startsAt),
        endsAt: local(place?.endsAt),
        timeZone: null,
        logo: place?.logoUrl ? 'saved' : null
    };
}

/** The zone that goes with a pin. One that the manager corrected holds until the pin leaves it. */
export async function zoneOfPin(call: Call, pin: Coordinates, place?: Place): Promise<string> {
    const likelyAt = async ({ lat, lng }: Coordinates): Promise<string> =>
        (await call('getTimeZone', { query: { lat, lng } })).timeZone;
    const [likely, before] = await Promise.all([likelyAt(pin), place && likelyAt(place)]);
    return place && likely === before ? place.timeZone : likely;
}

/** `timeZone` is undefined only while there is no pin to take it from. */
export function placeBodyOf(fields: PlaceFields, timeZone: string | undefined, language?: string): PlaceBody {
    const pin = readCoordinates(fields.pin, language);
    const zone = placeInput.shape.timeZone.safeParse(timeZone).data ?? 'UTC';
    const isEvent = fields.kind === 'event';
    const body = {
        name: fields.name,
        kind: fields.kind,
        address: fields.address,
        ...(pin ?? { lat: 0, lng: 0 }),
        openingHours: isEvent ? '' : fields.openingHours,
        startsAt: isEvent ? instantOf(fields.startsAt, zone) : null,
        endsAt: isEvent ? instantOf(fields.endsAt, zone) : null,
        timeZone
    };
    assertFormValid(placeInput, body, [pin ? null : pinProblem(fields.pin), placeProblem(body)]);
    return body;
}

/** Only what was changed. A moved pin always names its zone, which the dates were read in. */
export function placeChangeOf(place: Place, body: PlaceBody): Partial<PlaceBody> {
    const change = changesFrom(placeBodyOf(placeFieldsOf(place), place.timeZone), body);
    return 'lat' in change || 'lng' in change
        ? { ...change, lat: body.lat, lng: body.lng, timeZone: body.timeZone }
        : change;
}

/** What is allowed, but more likely a slip, in a new place or in the changes to one. */
export function doubtsAbout(changes: Partial<PlaceBody>, now: number): Doubt[] {
    const doubts: Doubt[] = [];
    if ('address' in changes && !('lat' in changes)) doubts.push('oldPin');
    if (changes.endsAt && Date.parse(changes.endsAt) < now) doubts.push('pastDates');
    return doubts;
}
