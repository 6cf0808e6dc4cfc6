import { DAY_MS } from '@quietword/contract';
import { sql } from 'kysely';

import { visibleTo } from '../access/feedback';
import { worksAt } from '../access/places';
import { fromNow } from '../database/queries';
import { ApiError, invalid, isId, notFound } from '../http/errors';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

const DAILY_PHOTOS = 200;
const DAILY_BYTES = 100 * 1024 * 1024;
const UNAPPROVED_LOGO_MS = 90 * DAY_MS;
const PHOTOS_PER_DELETION = 20;

/** Refuses an account that has stored its share for the last 24 hours. */
export async function checkAllowance(db: Db, owner: Caller): Promise<void> {
    const { isUsedUp } = await db
        .selectFrom('photos')
        .select(sql<boolean>`count(*) >= ${DAILY_PHOTOS} or sum(length(data)) >= ${DAILY_BYTES}`.as('isUsedUp'))
        .where('ownerId', '=', owner.id)
        .where('createdAt', '>', fromNow(-DAY_MS))
        .executeTakeFirstOrThrow();
    if (isUsedUp) throw new ApiError('limit_reached', { message: "This account has stored today's share of photos." });
}

export function storePhoto(db: Db, owner: Caller, data: Buffer): Promise<{ id: string }> {
    return db.insertInto('photos').values({ ownerId: owner.id, data }).returning('id').executeTakeFirstOrThrow();
}

export async function checkOwnPhoto(db: Db, caller: Caller, id: string, field: string): Promise<void> {
    const photo =
        isId(id) &&
        (await db
            .selectFrom('photos')
            .select('id')
            .where((eb) => eb.and({ id, ownerId: caller.id }))
            .executeTakeFirst());
    if (!photo) throw invalid({ field, reason: 'not_allowed' }, 'is not a photo that you uploaded');
}

/** For its uploader, and for whoever may see the feedback or the place that shows it. */
export async function readPhoto(db: Db, caller: Caller, id: string): Promise<Buffer> {
    const isOperator = sql<boolean>`${caller.role === 'operator'}::boolean`;
    const { data } = await db
        .selectFrom('photos')
        .select('data')
        .where('id', '=', id)
        .where(
            sql<boolean>`(
            owner_id = ${caller.id}
            or exists (select from feedback where photo_id = photos.id and ${visibleTo(caller)})
            or exists (
                select from places where logo_id = photos.id and (
                    status = 'active' or ${isOperator} or ${worksAt(caller, 'places.id')}
                    or exists (select from feedback where consumer_id = ${caller.id} and place_id = places.id)
                )
            )
        )`
        )
        .executeTakeFirstOrThrow(notFound);
    return data;
}

/**
 * Also takes those that were replaced or whose feedback was deleted, and the old logos of places that never got to take
 * feedback. One that is being attached right now stays.
 */
export async function deleteUnusedPhotos(db: Db): Promise<void> {
    const isUnused = sql<boolean>`
        created_at < ${fromNow(-DAY_MS)}
        and not exists (select from feedback where photo_id = photos.id)
        and not exists (
            select from places where logo_id = photos.id and (
                status = 'active' or photos.created_at > ${fromNow(-UNAPPROVED_LOGO_MS)}
                or exists (select from feedback where place_id = places.id)
            )
        )
    `;
    const unused = (await db.selectFrom('photos').select('id').where(isUnused).execute()).map(({ id }) => id);
    // A few at a time, so that requests get their turns in between.
    while (unused.length > 0) {
        const some = db.selectFrom('photos').select('id').where('id', 'in', unused.splice(0, PHOTOS_PER_DELETION));
        await db.deleteFrom('photos').where('id', 'in', some.where(isUnused).forUpdate().skipLocked()).execute();
    }
}
