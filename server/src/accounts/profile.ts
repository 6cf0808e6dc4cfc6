import { transact } from '../database/queries';
import { ApiError, invalid, notFound } from '../http/errors';
import { touchFeedback } from '../live/changes';
import { callerOfSession } from './callers';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { RouteInput } from '@quietword/contract';

export async function reloadCaller(db: Db, caller: Caller): Promise<Caller> {
    const current = await callerOfSession(db, caller.sessionId);
    if (!current) throw new ApiError('unauthorized');
    return current;
}

export async function changeProfile(
    { db, callers, live }: Services,
    caller: Caller,
    change: RouteInput<'changeMe'>['body']
): Promise<void> {
    if (Object.keys(change).length === 0) return;
    const renamedIn = await transact(db, async (trx) => {
        const before = await trx
            .selectFrom('users')
            .select(['role', 'displayName'])
            .where('id', '=', caller.id)
            // The full lock also waits for a rating that is being stored under the old name.
            .forUpdate()
            .executeTakeFirstOrThrow(notFound);
        if (change.role && before.role && change.role !== before.role) {
            throw invalid({ field: 'role', reason: 'not_allowed' }, 'is chosen once');
        }
        await trx.updateTable('users').set(change).where('id', '=', caller.id).execute();
        const isRenamed = change.displayName !== undefined && change.displayName !== before.displayName;
        return isRenamed ? touchFeedback(trx, { consumerId: caller.id }) : [];
    });
    await callers.changed(caller.id);
    await live.feedbackChanged(renamedIn);
}

export async function clearDevice(db: Db, caller: Caller): Promise<void> {
    await db.deleteFrom('devices').where('sessionId', '=', caller.sessionId).execute();
}

/** A push token belongs to the last session that claimed it, so a shared phone gets one person's pushes. */
export function setDevice(db: Db, caller: Caller, device: RouteInput<'setDevice'>['body']): Promise<void> {
    const row = { ...device, sessionId: caller.sessionId, userId: caller.id };
    return transact(db, async (trx) => {
        await trx.selectFrom('sessions').where('id', '=', caller.sessionId).forNoKeyUpdate().execute();
        await clearDevice(trx, caller);
        await trx
            .insertInto('devices')
            .values(row)
            .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
            .execute();
    });
}
