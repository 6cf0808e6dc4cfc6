import { retrying } from '../database/queries';
import { refusable } from '../feedback/refusals';

import type { FeedbackRow } from '../database/feedbackRows';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { readInput } from '@quietword/contract';
import type * as z from 'zod';

const storeReading = refusable<[feedbackId: string, readerId: string, upTo: string], FeedbackRow | undefined>(
    'mark_read($1, $2, $3)'
);

/** Marks the other side's messages as read, up to one message. Reading again, or an older one, changes nothing. */
export async function markRead(
    { db, live }: Services,
    caller: Caller,
    { feedbackId, upTo }: z.output<typeof readInput>
): Promise<void> {
    const row = await retrying(() => storeReading(db, feedbackId, caller.id, upTo));
    if (row) live.read(row, upTo, row.updatedAt);
}
