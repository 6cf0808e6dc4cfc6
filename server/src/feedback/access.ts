import { notFound } from '../http/errors';

import type { Caller } from '../accounts/callers';
import type { Db, Row } from '../database/tables';
import type { Thread } from './changes';

export function isParty(thread: Omit<Thread, 'id'>, caller: Caller): boolean {
    return caller.id === thread.consumerId || caller.id === thread.ownerId;
}

/** For the two parties and operators. To anyone else it does not exist. */
export async function readableFeedback(db: Db, caller: Caller, id: string): Promise<Row<'feedbackViews'>> {
    const row = await db.selectFrom('feedbackViews').selectAll().where('id', '=', id).executeTakeFirst();
    return row && (caller.role === 'operator' || isParty(row, caller)) ? row : notFound();
}

/** For the two parties only. The row stays locked until the transaction ends. */
export function lockOwnFeedback(trx: Db, caller: Caller, id: string): Promise<Row<'feedback'>> {
    return trx
        .selectFrom('feedback')
        .selectAll()
        .where('id', '=', id)
        .where((eb) => eb.or({ consumerId: caller.id, ownerId: caller.id }))
        .forUpdate()
        .executeTakeFirstOrThrow(notFound);
}
