import { readableFeedback } from '../access/feedback';
import { preparedFeedback } from '../database/feedbackRows';
import { retrying } from '../database/queries';
import { notFound } from '../http/errors';

import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { readInput } from '@quietword/contract';
import type * as z from 'zod';

const storeReading = preparedFeedback<[feedbackId: string, readerId: string, upTo: string]>('mark_read($1, $2, $3)');

/** Marks the other party's messages as read, up to one message. Reading again, or an older one, changes nothing. */
export async function markRead(
    { db, live }: Services,
    caller: Caller,
    { feedbackId, upTo }: z.output<typeof readInput>
): Promise<void> {
    const [row] = await retrying(() => storeReading(db, feedbackId, caller.id, upTo));
    if (row) return live.read(row, upTo, row.updatedAt);

    await readableFeedback(db, caller, feedbackId);
    await db
        .selectFrom('messages')
        .where((eb) => eb.and({ id: upTo, feedbackId }))
        .executeTakeFirstOrThrow(notFound);
}
