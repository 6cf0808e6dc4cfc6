import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { transact } from '../database/queries';
import { inSlices, THREAD_COLUMNS, touchInSlices } from '../live/changes';
import { endRewardsIn, endRewardsOf } from '../rewards/ending';

import type { Db } from '../database/tables';
import type { Services } from '../services';

// What happens to threads with a place or a business account. There may be tens of thousands, so each of these goes in
// slices, outside any transaction, and is safe to repeat.

const TOMBSTONES_PER_SLICE = 200;

/** After a place's time zone has changed, counts its feedback under the new local days. */
export async function recountDays(db: Db, placeId: string): Promise<void> {
    const localDay = sql<string>`(rated_at at time zone (select time_zone from places where id = ${placeId}))::date`;
    await inSlices(
        db,
        (eb) => eb('placeId', '=', placeId).and('day', '<>', localDay),
        (ids) =>
            db.updateTable('feedback').set({ day: localDay }).where('id', 'in', ids).returning(THREAD_COLUMNS).execute()
    );
}

/** Before a place is deleted, and after it has stopped taking feedback: dismisses its team and erases its threads. */
export async function emptyPlace({ db, callers, live }: Services, placeId: string): Promise<void> {
    await db.deleteFrom('invitations').where('placeId', '=', placeId).execute();
    const team = await db.deleteFrom('members').where('placeId', '=', placeId).returning('userId').execute();
    await Promise.all(team.map(({ userId }) => callers.changed(userId)));

    const erased = await inSlices(
        db,
        (eb) => eb('placeId', '=', placeId),
        (ids) =>
            transact(db, async (trx) => {
                const threads = await trx
                    .selectFrom('feedback')
                    .select(THREAD_COLUMNS)
                    .where('id', 'in', ids)
                    .forUpdate()
                    .execute();
                await trx.selectFrom('places').where('id', '=', placeId).forNoKeyUpdate().execute();
                await endRewardsIn(trx, ids);
                await sql`select bury_feedback(${ids}::uuid[])`.execute(trx);
                return threads;
            })
    );
    await endRewardsOf(db, [placeId]);
    await live.feedbackDeleted(erased);
}

/** Takes a person's name off the threads that they had, so that the rest of the team is alerted to them again. */
export async function releaseThreads({ db, live }: Services, takenBy: string, placeId?: string): Promise<void> {
    const released = await inSlices(
        db,
        (eb) => eb.and(placeId ? { takenBy, placeId } : { takenBy }),
        (ids) =>
            db
                .updateTable('feedback')
                .set({ takenBy: null })
                .where('id', 'in', ids)
                .where('takenBy', '=', takenBy)
                .returning(THREAD_COLUMNS)
                .execute()
    );
    await live.feedbackChanged(released);
}

/** Before a business account is deleted, and after its places have stopped taking feedback. */
export async function emptyBusiness(services: Services, userId: string): Promise<void> {
    const { db } = services;
    await db.deleteFrom('members').where('userId', '=', userId).execute();
    const places = await db.selectFrom('places').select('id').where('ownerId', '=', userId).execute();
    for (const { id } of places) await emptyPlace(services, id);
    await releaseThreads(services, userId);

    // Deleting the account would do the same in one long statement.
    const some = db
        .selectFrom('deletedFeedback')
        .select('id')
        .where('ownerId', '=', userId)
        .limit(TOMBSTONES_PER_SLICE);
    const disown = db.updateTable('deletedFeedback').set({ ownerId: null }).where('id', 'in', some);
    while ((await disown.executeTakeFirstOrThrow()).numUpdatedRows > 0) await setImmediate();
}

/** After an owner was suspended or restored: their teams are shut out or let in, and their guests see why. */
export async function announceOwnerReview({ db, callers, live }: Services, ownerId: string): Promise<void> {
    const team = await db
        .selectFrom('members')
        .innerJoin('places', 'places.id', 'placeId')
        .select('userId')
        .distinct()
        .where('ownerId', '=', ownerId)
        .execute();
    await Promise.all(team.map(({ userId }) => callers.changed(userId)));
    await live.feedbackChanged(await touchInSlices(db, { ownerId }));
}
