import { type RawBuilder, sql } from 'kysely';

import { type FeedbackRow, preparedFeedback } from '../database/feedbackRows';
import { notFound } from '../http/errors';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';

/** A role is chosen once, so a user is always on the same side of a thread. An operator is on neither. */
function asParty(caller: Caller): RawBuilder<boolean> {
    return caller.role === 'business' ? sql`owner_id = ${caller.id}` : sql`consumer_id = ${caller.id}`;
}

/** Feedback is for its two parties and operators. To anyone else it does not exist. */
export function visibleTo(caller: Caller): RawBuilder<boolean> {
    return caller.role === 'operator' ? sql`true` : asParty(caller);
}

// Planning the view takes longer than reading it.
const findVisible = preparedFeedback<[id: string, readerId: string, isOperator: boolean]>(
    'feedback_views',
    'id = $1 and ($2 in (owner_id, consumer_id) or $3)'
);

export async function readableFeedback(db: Db, caller: Caller, id: string): Promise<FeedbackRow> {
    return (await findVisible(db, id, caller.id, caller.role === 'operator'))[0] ?? notFound();
}

/** For the two parties only. The row stays locked until the transaction ends. */
export function lockOwnFeedback(trx: Db, caller: Caller, id: string): Promise<Row<'feedback'>> {
    return trx
        .selectFrom('feedback')
        .selectAll()
        .where('id', '=', id)
        .where(asParty(caller))
        .forUpdate()
        .executeTakeFirstOrThrow(notFound);
}
