import { sql } from 'kysely';

import { transact } from '../database/queries';
import { type Thread, THREAD_COLUMNS } from '../live/changes';
import { needsSignIn } from './sessions';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { RouteReply } from '@quietword/contract';

const STILL_VALID = sql`redeemed_at is null and expired_reason is null and expires_at > now()`;

/** A manager's count is of the rewards that customers hold for their places, and a consumer's of their own. */
export async function previewDeletion(db: Db, caller: Caller): Promise<RouteReply<'previewDeletion'>> {
    const { id, role } = caller;
    const affected =
        role === 'business'
            ? sql`place_id in (select id from places where owner_id = ${id})`
            : sql`consumer_id = ${id}`;
    const counts = await db
        .selectNoFrom([
            sql<number>`(select count(*) from places where owner_id = ${id})`.as('places'),
            sql<number>`(select count(*) from rewards where ${affected} and ${STILL_VALID})`.as('unredeemedRewards')
        ])
        .executeTakeFirstOrThrow();
    return { ...counts, needsSignIn: await needsSignIn(db, caller) };
}

function lockThreads(trx: Db, side: 'ownerId' | 'consumerId', userId: string): Promise<Thread[]> {
    return trx.selectFrom('feedback').select(THREAD_COLUMNS).where(side, '=', userId).forUpdate().execute();
}

async function eraseRatings(trx: Db, consumerId: string): Promise<Thread[]> {
    const threads = await lockThreads(trx, 'consumerId', consumerId);
    await sql`select remove_feedback(feedback) from feedback where consumer_id = ${consumerId} order by place_id`.execute(
        trx
    );
    return threads;
}

async function closePlaces(trx: Db, ownerId: string): Promise<Thread[]> {
    // With the places locked no rating can arrive, so every thread gets its tombstone.
    await trx.selectFrom('places').where('ownerId', '=', ownerId).forUpdate().execute();
    const threads = await lockThreads(trx, 'ownerId', ownerId);
    await sql`
        insert into deleted_feedback (id, client_id, place_id, consumer_id, rated_at)
        select id, client_id, place_id, consumer_id, rated_at from feedback where owner_id = ${ownerId}
    `.execute(trx);
    await sql`
        update rewards set place_id = null, offer_id = null, feedback_id = null,
            expired_reason = case when ${STILL_VALID} then 'place_closed' end
        where place_id in (select id from places where owner_id = ${ownerId})
    `.execute(trx);
    await trx.deleteFrom('places').where('ownerId', '=', ownerId).execute();
    return threads;
}

/** Sessions, devices, photos, rewards, blocks and flags follow the user's row. */
export async function deleteAccount({ db, callers, live }: Services, { id, email, role }: Caller): Promise<void> {
    const threads = await transact(db, async (trx) => {
        await trx.selectFrom('users').where('id', '=', id).forUpdate().execute();
        const threads = await (role === 'business' ? closePlaces : eraseRatings)(trx, id);
        await trx.deleteFrom('signInLinks').where('email', '=', email).execute();
        await trx.deleteFrom('users').where('id', '=', id).execute();
        return threads;
    });
    await callers.changed(id);
    await live.feedbackDeleted(threads);
}
