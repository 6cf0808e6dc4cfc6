import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';

import { lockOwnFeedback } from '../access/feedback';
import { visiblePlaces } from '../access/places';
import { transact } from '../database/queries';
import { notFound } from '../http/errors';
import { pageByTime } from '../http/paging';
import { sendNotice } from '../notifications/announce';

import type { Db, Row, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Flag, Page } from '@quietword/contract';

type Complaint = Pick<Row<'flags'>, 'kind' | 'reason' | 'placeId'> & {
    accusedId: string;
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
        const accusedId = caller.id === consumerId ? ownerId : consumerId;
        await raise(trx, { kind: 'thread', reason, placeId, feedbackId, reporterId: caller.id, accusedId });
    });
}

/** Closes the open flags that fit, and tells those who raised them. Gives how many there were. */
export async function closeFlags(trx: Db, which: ExpressionOrFactory<Tables, 'flags', SqlBool>): Promise<number> {
    const closed = await trx
        .updateTable('flags')
        .set({ closedAt: sql`now()` })
        .where('closedAt', 'is', null)
        .where(which)
        .returning('reporterId')
        .execute();
    for (const reporterId of new Set(closed.map((flag) => flag.reporterId))) {
        if (reporterId !== null) await sendNotice(trx, reporterId, { kind: 'flagSettled' });
    }
    return closed.length;
}

const GROUP = sql<Flag['group']>`case when flags.kind = 'burst' then (
    select json_build_object(
        'size', count(distinct user_id), 'averageScore', round(avg(score), 1), 'suspended', group_suspended_at is not null
    )
    from flag_members left join feedback on consumer_id = user_id and feedback.place_id = flags.place_id
    where flag_id = flags.id
) end`;

/** Open flags come oldest first, and suspended groups newest first. */
export function listFlags(db: Db, which: 'open' | 'suspendedGroups', cursor?: string): Promise<Page<Flag>> {
    const flags = db
        .selectFrom('flags')
        .innerJoin('places', 'places.id', 'placeId')
        .leftJoin('users as accused', 'accused.id', 'accusedId')
        .leftJoin('users as reporter', 'reporter.id', 'reporterId')
        .selectAll('flags')
        .select([
            'places.name as placeName',
            'places.address',
            'places.lat',
            'places.lng',
            'accused.displayName as accusedName',
            'reporter.displayName as reporterName',
            sql<Flag['against']>`case when accused_id = places.owner_id then 'business' else 'consumer' end`.as(
                'against'
            ),
            GROUP.as('group')
        ])
        .where(which === 'open' ? sql<boolean>`flags.closed_at is null` : sql<boolean>`group_suspended_at is not null`);
    const direction = which === 'open' ? 'asc' : 'desc';
    return pageByTime(flags, { table: 'flags', by: 'createdAt', direction }, cursor);
}
