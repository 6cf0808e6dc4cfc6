import { sql } from 'kysely';

import { lockManagedPlace, managedPlace } from '../access/places';
import { transact } from '../database/queries';
import { emptyPlace } from '../feedback/businesses';
import { ApiError } from '../http/errors';
import { countUnredeemed } from '../rewards/ending';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { RouteReply } from '@quietword/contract';

function writeClosed(trx: Db, id: string, isClosed: boolean): Promise<Row<'places'>> {
    return trx
        .updateTable('places')
        .set({ closedAt: isClosed ? sql`coalesce(closed_at, now())` : null })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
}

export function setClosed(db: Db, owner: Caller, id: string, isClosed: boolean): Promise<Row<'places'>> {
    return transact(db, async (trx) => {
        await lockManagedPlace(trx, owner, id);
        return writeClosed(trx, id, isClosed);
    });
}

async function hasFeedback(db: Db, placeId: string): Promise<boolean> {
    return (await db.selectFrom('feedback').select('id').where('placeId', '=', placeId).limit(1).execute()).length > 0;
}

function refuseOpenPlace(): never {
    throw new ApiError('locked', { message: 'This place has feedback. Close it first.' });
}

export async function previewDeletion(db: Db, owner: Caller, id: string): Promise<RouteReply<'previewPlaceDeletion'>> {
    const { closedAt } = await managedPlace(db, owner, id);
    return {
        mustClose: !closedAt && (await hasFeedback(db, id)),
        unredeemedRewards: await countUnredeemed(db, { placeIds: [id] })
    };
}

/** If it is interrupted, the place stays closed, and deleting it again finishes the work. */
export async function deletePlace(services: Services, owner: Caller, id: string): Promise<void> {
    await transact(services.db, async (trx) => {
        const { closedAt } = await lockManagedPlace(trx, owner, id);
        if (!closedAt && (await hasFeedback(trx, id))) refuseOpenPlace();
        await writeClosed(trx, id, true);
    });
    await emptyPlace(services, id);
    await transact(services.db, async (trx) => {
        await lockManagedPlace(trx, owner, id);
        // It was reopened meanwhile, and rated.
        if (await hasFeedback(trx, id)) refuseOpenPlace();
        await trx.deleteFrom('places').where('id', '=', id).execute();
    });
}
