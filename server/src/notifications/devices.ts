import { transact } from '../database/queries';

import type { Db, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Insertable } from 'kysely';

type Device = Omit<Insertable<Tables['devices']>, 'sessionId' | 'userId'>;

export async function clearDevice(db: Db, caller: Caller): Promise<void> {
    await db.deleteFrom('devices').where('sessionId', '=', caller.sessionId).execute();
}

/** A push token belongs to the last session that claimed it, so a shared phone gets one person's pushes. */
export function setDevice(db: Db, caller: Caller, device: Device): Promise<void> {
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
