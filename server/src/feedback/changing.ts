import { lockOwnFeedback, partySide, readableFeedback } from '../access/feedback';
import { transact } from '../database/queries';
import { toFeedback } from './view';

import type { Db, Row, Tables } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Feedback } from '@quietword/contract';
import type { UpdateObject } from 'kysely';

export async function updateThread(trx: Db, id: string, change: UpdateObject<Tables, 'feedback'>): Promise<void> {
    await trx.updateTable('feedback').set(change).where('id', '=', id).execute();
}

/**
 * Lets one side change its thread under the row's lock, so that of two at once the second sees what the first did.
 * A change that does not apply, such as a second opening, is no error, and nobody hears of it.
 */
export async function changeThread(
    { db, live }: Services,
    caller: Caller,
    id: string,
    change: (trx: Db, before: Row<'feedback'>) => Promise<void>
): Promise<Feedback> {
    const { before, after } = await transact(db, async (trx) => {
        const before = await lockOwnFeedback(trx, caller, id);
        await change(trx, before);
        return { before, after: await readableFeedback(trx, caller, id) };
    });
    if (after.version !== before.version) live.feedback('feedback:state', after);
    return toFeedback(after, partySide(caller));
}
