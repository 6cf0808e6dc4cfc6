import {
    type Card,
    type CardQuery,
    durations,
    eventPhase,
    placeDetailSchema,
    spotCodeInput
} from '@quietword/contract';

import { workplace } from '../access/places';
import { isId, notFound } from '../http/errors';
import { activeQuestions } from '../places/questions';
import { toPlace } from '../places/view';
import { shownOffers } from '../rewards/offers';
import { smallLogo } from './logos';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';

interface Found {
    place: Row<'places'>;
    spot: Card['spot'];
}

const hidden = (state: Card['state']): Card => ({ state, place: null, spot: null });

async function find(db: Db, { placeId = '', code }: CardQuery): Promise<Found | undefined> {
    const places = db.selectFrom('places').selectAll('places');
    if (code === undefined) {
        const place = isId(placeId) ? await places.where('id', '=', placeId).executeTakeFirst() : undefined;
        return place && { place, spot: null };
    }
    const plainCode = spotCodeInput.safeParse(code).data ?? '';
    const row = await places
        .innerJoin('spots', 'spots.placeId', 'places.id')
        .select(['spots.kind as spotKind', 'spots.label as spotLabel'])
        .where('spots.code', '=', plainCode)
        .executeTakeFirst();
    return row && { place: row, spot: { kind: row.spotKind, label: row.spotLabel, code: plainCode } };
}

function stateOf(place: Row<'places'>): Card['state'] {
    if (place.status !== 'active') return place.status;
    if (place.closedAt !== null) return 'closed';
    const phase = eventPhase(place, Date.now());
    return phase === 'running' ? 'open' : phase;
}

/** The schema leaves out every private column, since the page holds this as it is and anyone may ask. */
async function shown(db: Db, { place, spot }: Found): Promise<Card> {
    const [questions, [offer], logoUrl] = await Promise.all([
        activeQuestions(db, [place.id]),
        shownOffers(db, [place.id]),
        smallLogo(db, place.logoId)
    ]);
    const detail = placeDetailSchema.parse({
        ...toPlace(place, null),
        ownerId: '',
        avgScore: null,
        ratingCount: null,
        logoUrl,
        questions,
        offer: offer ? { ...offer, stock: null } : null
    });
    return { state: stateOf(place), place: detail, spot };
}

export async function readCard(db: Db, query: CardQuery): Promise<Card> {
    const found = await find(db, query);
    // A revoked code is forgotten, so it can't be told from a mistyped one.
    if (!found) return hidden(query.code === undefined ? 'unknown' : 'revoked');
    const state = stateOf(found.place);
    // An event stays public for as long as search lists it.
    const isListed = eventPhase(found.place, Date.now() - durations.endedEventListedMs) !== 'ended';
    return isListed && ['open', 'upcoming', 'ended'].includes(state) ? shown(db, found) : hidden(state);
}

export async function previewCard(db: Db, caller: Caller, query: CardQuery): Promise<Card> {
    const found = (await find(db, query)) ?? notFound();
    await workplace(db, caller, found.place.id);
    const card = await shown(db, found);
    return { ...card, place: card.place && { ...card.place, ownerId: found.place.ownerId } };
}
