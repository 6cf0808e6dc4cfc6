import { offerProblem, type Page, type RewardOffer, type RewardTerms, type RouteInput } from '@quietword/contract';

import { lockManagedPlace, managedPlace } from '../access/places';
import { transact } from '../database/queries';
import { invalid, notFound } from '../http/errors';
import { pageByTime } from '../http/paging';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

type OfferFields = RouteInput<'createOffer'>['body'];

/** Each place's running offer with stock: the automatic one, which a rating earns, or else the newest manual one. */
export function shownOffers(db: Db, placeIds: string[]): Promise<RewardOffer[]> {
    return db
        .selectFrom('offers')
        .distinctOn('placeId')
        .selectAll()
        .where('placeId', 'in', placeIds)
        .where('active', '=', true)
        .where((eb) => eb('stock', 'is', null).or('stock', '>', 0))
        .orderBy('placeId')
        .orderBy('auto', 'desc')
        .orderBy('createdAt', 'desc')
        .execute();
}

export async function listOffers(db: Db, owner: Caller, placeId: string, cursor?: string): Promise<Page<RewardOffer>> {
    await managedPlace(db, owner, placeId);
    const offers = db.selectFrom('offers').selectAll().where('placeId', '=', placeId);
    return pageByTime(offers, { table: 'offers', by: 'createdAt', direction: 'desc' }, cursor);
}

function checkedWorth(offer: Omit<OfferFields, 'clientId'>): Pick<RewardTerms, 'value' | 'currency'> {
    const problem = offerProblem(offer);
    if (problem) throw invalid(problem);
    return { value: offer.value ?? 0, currency: offer.kind === 'fixed' ? (offer.currency ?? null) : null };
}

/** A place has one active automatic offer at most, and the latest takes over. */
async function stopAutomaticOffer(trx: Db, placeId: string): Promise<void> {
    await trx
        .updateTable('offers')
        .set({ active: false })
        .where((eb) => eb.and({ placeId, auto: true, active: true }))
        .execute();
}

export function createOffer(
    db: Db,
    owner: Caller,
    placeId: string,
    fields: OfferFields
): Promise<{ offer: RewardOffer; isRepeat: boolean }> {
    return transact(db, async (trx) => {
        await lockManagedPlace(trx, owner, placeId);
        const { clientId } = fields;
        const sentBefore = trx
            .selectFrom('offers')
            .selectAll()
            .where((eb) => eb.and({ placeId, clientId }));
        const first = clientId && (await sentBefore.executeTakeFirst());
        if (first) return { offer: first, isRepeat: true };
        if (fields.auto) await stopAutomaticOffer(trx, placeId);
        const offer = await trx
            .insertInto('offers')
            .values({ ...fields, ...checkedWorth(fields), placeId })
            .returningAll()
            .executeTakeFirstOrThrow();
        return { offer, isRepeat: false };
    });
}

export function changeOffer(
    db: Db,
    owner: Caller,
    id: string,
    change: RouteInput<'changeOffer'>['body']
): Promise<RewardOffer> {
    return transact(db, async (trx) => {
        const stored = trx.selectFrom('offers').selectAll().where('id', '=', id);
        const { placeId } = await stored.executeTakeFirstOrThrow(notFound);
        await lockManagedPlace(trx, owner, placeId);
        const offer = { ...(await stored.executeTakeFirstOrThrow(notFound)), ...change };
        if (offer.auto && offer.active) await stopAutomaticOffer(trx, placeId);
        // The stock is written only when it is named: a grant may have lowered it since the read.
        return trx
            .updateTable('offers')
            .set({ ...change, ...checkedWorth(offer), active: offer.active })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}
