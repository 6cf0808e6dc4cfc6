import {
    limits,
    offerProblem,
    type Page,
    type RewardOffer,
    type RewardTerms,
    type RouteInput
} from '@quietword/contract';
import { sql } from 'kysely';

import { lockManagedPlace, workplace } from '../access/places';
import { transact } from '../database/queries';
import { ApiError, invalid, notFound } from '../http/errors';
import { pageByTime } from '../http/paging';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

type OfferFields = RouteInput<'createOffer'>['body'];

/** Each place's running offer with stock: the automatic one, which a rating earns, or else the newest manual one. */
export async function shownOffers(db: Db, placeIds: string[], viewerId?: string): Promise<RewardOffer[]> {
    const alreadyEarned = sql<boolean>`auto and exists (
        select from users, recent_earners(offers.place_id, users.id, earners_of(users.id, mailbox, null), now())
        where users.id = ${viewerId ?? null}
    )`;
    const offers = await db
        .selectFrom('offers')
        .distinctOn('placeId')
        .selectAll()
        .select(alreadyEarned.as('alreadyEarned'))
        .where('placeId', 'in', placeIds)
        .where('active', '=', true)
        .where((eb) => eb('stock', 'is', null).or('stock', '>', 0))
        .orderBy('placeId')
        .orderBy('auto', 'desc')
        .orderBy('createdAt', 'desc')
        .execute();
    return offers.map((offer) => ({ ...offer, alreadyEarned: offer.alreadyEarned || undefined }));
}

export async function listOffers(db: Db, staff: Caller, placeId: string, cursor?: string): Promise<Page<RewardOffer>> {
    await workplace(db, staff, placeId);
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

async function checkRoom(trx: Db, placeId: string): Promise<void> {
    const limit = limits.offersPerPlace;
    const offers = trx.selectFrom('offers').select('id').where('placeId', '=', placeId);
    if (await offers.offset(limit - 1).executeTakeFirst()) {
        throw new ApiError('limit_reached', {
            message: `A place has at most ${limit} offers. Edit an old one.`,
            limit
        });
    }
}

export async function createOffer(
    { db, detectLanguage }: Services,
    owner: Caller,
    placeId: string,
    fields: OfferFields
): Promise<{ offer: RewardOffer; isRepeat: boolean }> {
    const language = await detectLanguage(fields.title, owner.language);
    return transact(db, async (trx) => {
        await lockManagedPlace(trx, owner, placeId);
        const { clientId } = fields;
        const sentBefore = trx
            .selectFrom('offers')
            .selectAll()
            .where((eb) => eb.and({ placeId, clientId }));
        const first = clientId && (await sentBefore.executeTakeFirst());
        if (first) return { offer: first, isRepeat: true };
        await checkRoom(trx, placeId);
        if (fields.auto) await stopAutomaticOffer(trx, placeId);
        const offer = await trx
            .insertInto('offers')
            .values({ ...fields, ...checkedWorth(fields), language, placeId })
            .returningAll()
            .executeTakeFirstOrThrow();
        return { offer, isRepeat: false };
    });
}

export async function changeOffer(
    { db, detectLanguage }: Services,
    owner: Caller,
    id: string,
    change: RouteInput<'changeOffer'>['body']
): Promise<RewardOffer> {
    const language = change.title && (await detectLanguage(change.title, owner.language));
    // An offer that an earlier release accepted can always be stopped or restocked.
    const { value, ...rest } = change;
    const changesWorth = [value, change.kind, change.currency].some((field) => field !== undefined);
    return transact(db, async (trx) => {
        const stored = trx.selectFrom('offers').selectAll().where('id', '=', id);
        const { placeId } = await stored.executeTakeFirstOrThrow(notFound);
        await lockManagedPlace(trx, owner, placeId);
        const offer = { ...(await stored.executeTakeFirstOrThrow(notFound)), ...change };
        if (offer.auto && offer.active) await stopAutomaticOffer(trx, placeId);
        // The stock is written only when it is named: a grant may have lowered it since the read.
        return trx
            .updateTable('offers')
            .set({ ...rest, ...(changesWorth && checkedWorth(offer)), language, active: offer.active })
            .$if(change.stock !== undefined, (update) => update.set('stockVersion', offer.stockVersion + 1))
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}
