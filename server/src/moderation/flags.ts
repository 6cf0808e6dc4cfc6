import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';

import { lockOwnFeedback } from '../access/feedback';
import { visiblePlaces } from '../access/places';
import { transact } from '../database/queries';
import { notFound } from '../http/errors';
import { pageByTime } from '../http/paging';

import type { Db, Row, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Flag, Page } from '@quietword/contract';

type Complaint = Pick<Row<'flags'>, 'kind' | 'reason' | 'placeId' | 'accusedId'> & {
    reporterId: string;
    feedbackId?: string;
};

/** The same words again, as after a lost reply, make no second flag. */
async function raise(db: Db, complaint: Complaint): Promise<void> {
    const repeated = await db
        .selectFrom('flags')
        .select('id')
        .where((eb) => eb.and(complaint))
        .where('closedAt', 'is', null)
        .executeTakeFirst();
    if (!repeated) await db.insertInto('flags').values(complaint).execute();
}

export async function flagPlace(db: Db, caller: Caller, placeId: string, reason: string): Promise<void> {
    const { ownerId } = await visiblePlaces(db, caller).where('id', '=', placeId).executeTakeFirstOrThrow(notFound);
    await raise(db, { kind: 'place', reason, placeId, reporterId: caller.id, accusedId: ownerId });
}

export function flagThread(db: Db, caller: Caller, feedbackId: string, reason: string): Promise<void> {
    return transact(db, async (trx) => {
        const { placeId, consumerId, ownerId } = await lockOwnFeedback(trx, caller, feedbackId);
        const accusedId = caller.id === ownerId ? consumerId : ownerId;
        await raise(trx, { kind: 'thread', reason, placeId, feedbackId, reporterId: caller.id, accusedId });
    });
}

/** Closes the open flags that the caller's further conditions name. */
export function closeFlags(db: Db): UpdateQueryBuilder<Tables, 'flags', 'flags', UpdateResult> {
    return db
        .updateTable('flags')
        .set({ closedAt: sql`now()` })
        .where('closedAt', 'is', null);
}

export function listOpenFlags(db: Db, cursor?: string): Promise<Page<Flag>> {
    const flags = db
        .selectFrom('flags')
        .innerJoin('places', 'places.id', 'placeId')
        .innerJoin('users as accused', 'accused.id', 'accusedId')
        .leftJoin('users as reporter', 'reporter.id', 'reporterId')
        .selectAll('flags')
        .select([
            'places.name as placeName',
            'places.address',
            'places.lat',
            'places.lng',
            'accused.displayName as accusedName',
            'reporter.displayName as reporterName'
        ])
        .where('flags.closedAt', 'is', null);
    return pageByTime(flags, { table: 'flags', by: 'createdAt', direction: 'asc' }, cursor);
}
