import * as z from 'zod';

import { failsAs, type FieldProblem } from '../errors';
import { limits, textLimits } from '../limits';
import { type PlaceKind, placeKinds, placeStatuses, questionTypes } from '../rules/placeKinds';
import {
    idInput,
    latitudeInput,
    lineOfText,
    longitudeInput,
    numberInQuery,
    pageQuery,
    phraseKeyInput,
    time,
    timeInput,
    writtenText
} from './fields';
import { offerSchema } from './rewards';

export const placeSchema = z.object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    kind: z.enum(placeKinds),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    geohash: z.string(),
    startsAt: time.nullable(),
    endsAt: time.nullable(),
    openingHours: z.string().nullable(),
    timeZone: z.string(),
    status: z.enum(placeStatuses),
    /** Set while its owner has closed it. */
    closedAt: time.nullable(),
    /** A path on this server, fetched with the session token. */
    logoUrl: z.string().nullable(),
    avgScore: z.number().nullable(),
    ratingCount: z.number().nullable(),
    // These two are for the owner and operators only.
    recommendCount: z.number().optional(),
    statusReason: z.string().nullable().optional()
});
export type Place = z.infer<typeof placeSchema>;

export const wordingSchema = z.object({
    id: z.string(),
    text: z.string(),
    type: z.enum(questionTypes),
    phraseKey: z.string().nullable(),
    language: z.string()
});
export type Wording = z.infer<typeof wordingSchema>;

export const questionSchema = wordingSchema.extend({ placeId: z.string(), order: z.number(), active: z.boolean() });
export type Question = z.infer<typeof questionSchema>;

export const placeDetailSchema = placeSchema.extend({
    questions: z.array(questionSchema),
    /** An active offer with stock: the automatic one, or else the newest manual one, which promises nothing. */
    offer: offerSchema.nullable()
});
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

// Intl takes other three-letter names for zones that few mean: BST is Bangladesh to it.
const ZONE_NAME = /^(UTC|GMT|[CEMW]ET|[EMH]ST|[a-z].{3,})$/i;

/** By this device's own data, which may be older than the server's. */
export function isTimeZone(name: string): boolean {
    try {
        // Offsets are refused: PostgreSQL reads their sign the other way round.
        return ZONE_NAME.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
    } catch {
        return false;
    }
}

export const placeInput = z.object({
    name: lineOfText(textLimits.placeName),
    kind: z.enum(placeKinds),
    address: lineOfText(textLimits.address),
    lat: latitudeInput,
    lng: longitudeInput,
    startsAt: timeInput.nullish(),
    endsAt: timeInput.nullish(),
    openingHours: writtenText(textLimits.openingHours).nullish(),
    /** Derived from the pin when it is left out. */
    timeZone: z.string().trim().max(64).refine(isTimeZone, failsAs('not_time_zone')).optional(),
    logoId: idInput.nullish(),
    /** Sending the same one again gets the first place. */
    clientId: z.guid().optional()
});

export const placeChangeInput = placeInput.omit({ clientId: true }).partial();

/** Checked on the whole place, after a change has been merged into it. */
export function placeProblem(place: {
    kind: PlaceKind;
    startsAt?: string | null;
    endsAt?: string | null;
}): FieldProblem | null {
    if (place.kind !== 'event') return null;
    if (!place.startsAt) return { field: 'startsAt', reason: 'required' };
    if (!place.endsAt) return { field: 'endsAt', reason: 'required' };
    if (Date.parse(place.endsAt) <= Date.parse(place.startsAt)) return { field: 'endsAt', reason: 'ends_before_start' };
    return null;
}

export const searchInput = writtenText(textLimits.search);

export const pinQuery = z.object({ lat: numberInQuery(latitudeInput), lng: numberInQuery(longitudeInput) });

export const nearbyQuery = pageQuery.extend({
    ...pinQuery.shape,
    radius: numberInQuery(z.number().positive().max(limits.searchRadiusMetres)).optional(),
    kind: z.enum(placeKinds).optional(),
    q: searchInput.optional()
});

export const placeIdsQuery = z.object({
    /** Separated by commas. */
    ids: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(idInput).max(limits.pageSize))
});

export const questionsInput = z.object({
    questions: z
        .array(
            z.object({
                id: idInput.optional(),
                text: lineOfText(textLimits.question),
                type: z.enum(questionTypes),
                phraseKey: phraseKeyInput.nullish()
            })
        )
        .max(limits.questionsPerPlace),
    /** The ids that the editor started from, in order. If another device has changed them since, 409 `outdated`. */
    basedOn: z.array(idInput).max(limits.questionsPerPlace).optional()
});

export const geocodeQuery = z.object({ q: lineOfText(textLimits.address) });

export const geocodeMatchSchema = z.object({
    label: z.string(),
    lat: z.number(),
    lng: z.number(),
    kind: z.enum(['place', 'postal_code', 'city']),
    /** Only one of the caller's own places is sure enough for a pin. Other matches centre the map. */
    isOwn: z.boolean().optional()
});
export type GeocodeMatch = z.infer<typeof geocodeMatchSchema>;

export const pinCheckQuery = pinQuery.extend({ address: lineOfText(textLimits.address) });

export const pinCheckSchema = z.object({ city: z.object({ label: z.string(), metres: z.number() }).nullable() });

export const timeZoneQuery = z.object({ q: searchInput.optional() });

export const timeZoneMatchSchema = z.object({
    timeZone: z.string(),
    /** The city that was searched for, when it is not the one in the zone's name. */
    city: z.string().nullable()
});
