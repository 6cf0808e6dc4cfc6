import { lockManagedPlace } from '../access/places';
import { endSessions } from '../accounts/sessions';
import { transact } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { acceptEdit } from '../places/editFlags';
import { closeFlags } from './flags';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { QueuedUser, RouteInput } from '@quietword/contract';

/** Either verdict is about the place as it now stands. Only a suspension also answers what users reported. */
export function reviewPlace(
    db: Db,
    id: string,
    { status, reason }: RouteInput<'reviewPlace'>['body']
): Promise<Row<'places'>> {
    return transact(db, async (trx) => {
        // The lock makes a suspension of the owner come wholly before this, or after it.
        const owner = await trx
            .selectFrom('users')
            .select('suspended')
            .where('id', '=', trx.selectFrom('places').select('ownerId').where('id', '=', id))
            .forShare()
            .executeTakeFirstOrThrow(notFound);
        if (owner.suspended && status === 'active') {
            throw new ApiError('suspended', { message: "The place's manager is suspended. Restore them first." });
        }
        const place = await trx
            .updateTable('places')
            .set({ status, statusReason: reason?.trim() ? reason : null, approved: null, suspendedWithOwner: false })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow(notFound);
        await closeFlags(trx)
            .where('placeId', '=', id)
            .where('accusedId', '=', place.ownerId)
            .$if(status === 'active', (flags) => flags.where('reporterId', 'is', null))
            .execute();
        return place;
    });
}

export function dismissFlag(db: Db, operator: Caller, id: string): Promise<void> {
    return transact(db, async (trx) => {
        const { placeId, kind } = await trx
            .selectFrom('flags')
            .select(['placeId', 'kind'])
            .where('id', '=', id)
            .executeTakeFirstOrThrow(notFound);
        const place = await lockManagedPlace(trx, operator, placeId);
        const closed = await closeFlags(trx).where('id', '=', id).returning('id').executeTakeFirst();
        if (closed) await acceptEdit(trx, place, kind);
    });
}

async function suspend(trx: Db, userId: string): Promise<void> {
    await endSessions(trx, userId);
    // No one would answer their guests, or honour the rewards.
    await trx
        .updateTable('places')
        .set({ status: 'suspended', suspendedWithOwner: true })
        .where('ownerId', '=', userId)
        .where('status', '=', 'active')
        .execute();
    await closeFlags(trx).where('accusedId', '=', userId).where('reporterId', 'is not', null).execute();
}

async function restore(trx: Db, userId: string): Promise<void> {
    await trx
        .updateTable('places')
        .set({ status: 'active', suspendedWithOwner: false })
        .where('ownerId', '=', userId)
        .where('suspendedWithOwner', '=', true)
        .execute();
}

export async function reviewUser({ db, callers }: Services, id: string, suspended: boolean): Promise<QueuedUser> {
    const user = await transact(db, async (trx) => {
        const reviewed = await trx
            .updateTable('users')
            .set({ suspended })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow(notFound);
        if (reviewed.role === 'operator')
            throw new ApiError('forbidden', { message: 'An operator cannot be suspended.' });
        await (suspended ? suspend : restore)(trx, id);
        return reviewed;
    });
    await callers.changed(id);
    return user;
}
