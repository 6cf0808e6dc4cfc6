import { type Feedback, stateAfter } from '@quietword/contract';

import { lockOwnFeedback, readableFeedback } from '../access/feedback';
import { transact } from '../database/queries';
import { toFeedback } from './view';

import type { Caller } from '../http/caller';
import type { Services } from '../services';

const NOTICES = { resolve: 'resolved', reopen: 'reopened' } as const;

/** A change that does not apply, such as a second opening, changes nothing and is no error. */
export async function changeState(
    { db, live }: Services,
    caller: Caller,
    id: string,
    change: 'open' | 'resolve' | 'reopen'
): Promise<Feedback> {
    const { row, isChanged } = await transact(db, async (trx) => {
        const before = await lockOwnFeedback(trx, caller, id);
        const state = stateAfter(before.state, change);
        const isChanged = state !== before.state;
        if (isChanged) await trx.updateTable('feedback').set({ state }).where('id', '=', id).execute();
        if (isChanged && change !== 'open') {
            const recipientId = caller.id === before.ownerId ? before.consumerId : before.ownerId;
            await trx.insertInto('notices').values({ recipientId, kind: NOTICES[change], feedbackId: id }).execute();
        }
        return { row: await readableFeedback(trx, caller, id), isChanged };
    });
    if (isChanged) live.feedback('feedback:state', row);
    return toFeedback(row, caller.id);
}
