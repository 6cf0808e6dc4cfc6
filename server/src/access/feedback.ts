import { type Side, sideOf } from '@quietword/contract';
import { type RawBuilder, sql } from 'kysely';

import { type FeedbackRow, feedbackWhere } from '../database/feedbackRows';
import { ApiError, notFound } from '../http/errors';
import { worksAt } from './places';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';

/** An operator reads threads, but takes no part in one. */
export function partySide(caller: Caller): Side {
    const side = sideOf(caller);
    if (!side) throw new ApiError('forbidden');
    return side;
}

/** For a query on `feedback`. It is for its two sides and operators; to anyone else it does not exist. */
export function visibleTo(caller: Caller): RawBuilder<boolean> {
    if (caller.role === 'operator') return sql`true`;
    return caller.role === 'business' ? worksAt(caller, 'feedback.placeId') : sql`feedback.consumer_id = ${caller.id}`;
}

const findVisible = feedbackWhere<[id: string, readerId: string, isOperator: boolean]>(
    'id = $1 and ($3 or side_in(consumer_id, owner_id, place_id, $2) is not null)'
);

export async function readableFeedback(db: Db, caller: Caller, id: string): Promise<FeedbackRow> {
    return (await findVisible(db, id, caller.id, caller.role === 'operator')) ?? notFound();
}

/** For the two sides only. The row stays locked until the transaction ends. */
export function lockOwnFeedback(trx: Db, caller: Caller, id: string): Promise<Row<'feedback'>> {
    return trx
        .selectFrom('feedback')
        .selectAll()
        .where('id', '=', id)
        .where(sql<boolean>`side_in(consumer_id, owner_id, place_id, ${caller.id}) is not null`)
        .forUpdate()
        .executeTakeFirstOrThrow(notFound);
}

/** A block stops everything that could carry words: messages, rewards and photos. */
export function isBlocked(thread: Pick<Row<'feedback'>, 'blockedByConsumer' | 'blockedByOwner'>): boolean {
    return thread.blockedByConsumer || thread.blockedByOwner;
}
