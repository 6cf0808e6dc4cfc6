import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { transact } from '../database/queries';
import { emptyBusiness } from '../feedback/businesses';
import { eraseConsumerFeedback } from '../feedback/consumers';
import { ApiError } from '../http/errors';
import { defineJob, enqueue } from '../jobs/queue';
import { countUnredeemed } from '../rewards/ending';
import { voidLinks } from './addresses';
import { endSessions, needsSignIn, requireRecentSignIn } from './sessions';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { RouteReply } from '@quietword/contract';

export const eraseBusinessJob = defineJob<{ userId: string }>('erase business');

// Less than the app waits for a reply. A business that takes longer is finished in the background.
const PATIENCE_MS = 5000;
const POLL_MS = 20;

async function placesOf(db: Db, ownerId: string): Promise<string[]> {
    return (await db.selectFrom('places').select('id').where('ownerId', '=', ownerId).execute()).map(({ id }) => id);
}

/** The lock keeps two operators from each counting on the other. */
async function refuseLastOperator(db: Db, { role }: Caller): Promise<void> {
    if (role !== 'operator') return;
    const operators = await db
        .selectFrom('users')
        .select('id')
        .where('role', '=', role)
        .orderBy('id')
        .forUpdate()
        .execute();
    if (operators.length < 2) throw new ApiError('locked', { message: 'The last operator cannot be deleted.' });
}

/** A manager's count is of the rewards that guests hold for their places, and a consumer's of their own. */
export async function previewDeletion(db: Db, caller: Caller): Promise<RouteReply<'previewDeletion'>> {
    await refuseLastOperator(db, caller);
    const placeIds = await placesOf(db, caller.id);
    return {
        places: placeIds.length,
        unredeemedRewards: await countUnredeemed(
            db,
            caller.role === 'business' ? { placeIds } : { consumerId: caller.id }
        ),
        needsSignIn: await needsSignIn(db, caller)
    };
}

/** Goes in slices, so that a large business holds up nobody's chat. */
export async function eraseBusiness(services: Services, userId: string): Promise<void> {
    const { db } = services;
    await emptyBusiness(services, userId);
    for (const id of await placesOf(db, userId)) await db.deleteFrom('places').where('id', '=', id).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** From here on nobody can sign in to it or rate its places, and its address is free. */
async function closeBusiness(trx: Db, userId: string): Promise<void> {
    await trx.updateTable('users').set({ email: null, passwordHash: null }).where('id', '=', userId).execute();
    await endSessions(trx, userId);
    await trx
        .updateTable('places')
        .set({ closedAt: sql`now()` })
        .where('ownerId', '=', userId)
        .execute();
    await enqueue(trx, eraseBusinessJob, { userId });
}

async function awaitErasure({ db, jobs }: Services, userId: string): Promise<void> {
    const deadline = performance.now() + PATIENCE_MS;
    const row = db.selectFrom('users').select('id').where('id', '=', userId);
    while (performance.now() < deadline && (await row.executeTakeFirst())) {
        jobs.wake(eraseBusinessJob);
        await sleep(POLL_MS);
    }
}

/** Sessions, devices, photos, rewards and blocks follow the user's row. Flags about them stay, with no name. */
export async function deleteAccount(services: Services, caller: Caller): Promise<void> {
    const { db, callers, live } = services;
    const { id, email, role } = caller;
    await requireRecentSignIn(db, caller);

    const threads = await transact(db, async (trx) => {
        await refuseLastOperator(trx, caller);
        await trx.selectFrom('users').where('id', '=', id).forUpdate().execute();
        await voidLinks(trx, email);
        if (role === 'business') return closeBusiness(trx, id).then(() => []);
        const erased = await eraseConsumerFeedback(trx, id);
        await trx.deleteFrom('users').where('id', '=', id).execute();
        return erased;
    });
    await callers.changed(id);
    await live.feedbackDeleted(threads);
    if (role === 'business') await awaitErasure(services, id);
}
