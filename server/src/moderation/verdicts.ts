import { lockManagedPlace } from '../access/places';
import { transact } from '../database/queries';
import { ApiError, notFound } from '../http/errors';
import { sendNotice } from '../notifications/announce';
import { acceptEdit } from '../places/editFlags';
import { closeFlags } from './flags';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { RouteInput } from '@quietword/contract';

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
        const before = await trx
            .selectFrom('places')
            .select(['status', 'statusReason'])
            .where('id', '=', id)
            .forNoKeyUpdate()
            .executeTakeFirstOrThrow(notFound);
        const place = await trx
            .updateTable('places')
            .set({ status, statusReason: reason?.trim() ? reason : null, approved: null, suspendedWithOwner: false })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow(notFound);
        await closeFlags(trx, (eb) =>
            eb.and([
                eb.and({ placeId: id, accusedId: place.ownerId }),
                status === 'active' ? eb('reporterId', 'is', null) : eb.lit(true)
            ])
        );
        if (before.status !== status || before.statusReason !== place.statusReason) {
            const kind =
                status === 'suspended'
                    ? 'placeSuspended'
                    : before.status === 'suspended'
                      ? 'placeRestored'
                      : 'placeApproved';
            await sendNotice(trx, place.ownerId, { kind, placeId: id, reason: place.statusReason });
        }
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
        if ((await closeFlags(trx, (eb) => eb('id', '=', id))) > 0) await acceptEdit(trx, place, kind);
    });
}
