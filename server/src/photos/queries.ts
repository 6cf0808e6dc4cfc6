import { DAY_MS } from '@quietword/contract';
import { sql } from 'kysely';

import { fromNow } from '../database/queries';
import { invalid, isId, notFound } from '../http/errors';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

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
            or exists (select from feedback where photo_id = photos.id and (owner_id = ${caller.id} or ${isOperator}))
            or exists (
                select from places where logo_id = photos.id and (
                    status = 'active' or ${isOperator}
                    or exists (select from feedback where consumer_id = ${caller.id} and place_id = places.id)
                )
            )
        )`
        )
        .executeTakeFirstOrThrow(notFound);
    return data;
}

/** Also takes those that were replaced, or whose feedback was deleted. One that is being attached right now stays. */
export async function deleteUnusedPhotos(db: Db): Promise<void> {
    await sql`
        delete from photos where id in (
            select id from photos
            where created_at < ${fromNow(-DAY_MS)}
                and not exists (select from feedback where photo_id = photos.id)
                and not exists (select from places where logo_id = photos.id)
            for update skip locked
        )
    `.execute(db);
}
