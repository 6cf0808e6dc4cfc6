import { fromNow, transact } from '../database/queries';
import { lockOwnFeedback, readableFeedback } from '../feedback/access';
import { notFound } from '../http/errors';

import type { Caller } from '../accounts/callers';
import type { Services } from '../services';
import type { readInput } from '@quietword/contract';
import type * as z from 'zod';

/** Marks the other party's messages as read, up to one message. Reading again, or an older one, changes nothing. */
export async function markRead(
    { db, live }: Services,
    caller: Caller,
    { feedbackId, upTo }: z.output<typeof readInput>
): Promise<void> {
    const change = await transact(db, async (trx) => {
        const thread = await lockOwnFeedback(trx, caller, feedbackId);
        const side = caller.id === thread.ownerId ? 'owner' : 'consumer';
        const { seq } = await trx
            .selectFrom('messages')
            .select('seq')
            .where((eb) => eb.and({ id: upTo, feedbackId }))
            .executeTakeFirstOrThrow(notFound);

        const read = await trx
            .updateTable('messages')
            .set({ readAt: fromNow(0) })
            .where('feedbackId', '=', feedbackId)
            .where('senderId', '<>', caller.id)
            .where((eb) => eb.between('seq', thread[`${side}ReadSeq`] + 1, seq))
            .returning('readAt')
            .execute();
        const readAt = read[0]?.readAt;
        if (!readAt) return null;

        await trx
            .updateTable('feedback')
            .set(`${side}ReadSeq`, seq)
            .set(`${side}UnreadCount`, thread[`${side}UnreadCount`] - read.length)
            .where('id', '=', feedbackId)
            .execute();
        return { row: await readableFeedback(trx, caller, feedbackId), readAt };
    });
    if (change) live.read(change.row, upTo, change.readAt);
}
