import { sql } from 'kysely';

import { type Thread, THREAD_COLUMNS } from '../live/changes';
import { copyBlocks } from './blocks';

import type { Db } from '../database/tables';

// What happens to a consumer's threads with their account. Each runs in the transaction that changes the user's row,
// and gives the threads to hand to `live` after the commit.

function lockThreads(trx: Db, consumerId: string): Promise<Thread[]> {
    return trx.selectFrom('feedback').select(THREAD_COLUMNS).where('consumerId', '=', consumerId).forUpdate().execute();
}

/** Takes a suspended consumer's feedback out of the averages, the reports and what waits, or puts it back. */
export async function setConsumerSuspended(trx: Db, consumerId: string, suspended: boolean): Promise<Thread[]> {
    return trx
        .updateTable('feedback')
        .set({ consumerSuspended: suspended })
        .where((eb) => eb.and({ consumerId, consumerSuspended: !suspended }))
        .returning(THREAD_COLUMNS)
        .execute();
}

/** Gives a guest's threads, messages and blocks to an account. A block by either of them, or against either, stands. */
export async function moveThreads(trx: Db, guestId: string, accountId: string): Promise<Thread[]> {
    const ids = (await lockThreads(trx, guestId)).map(({ id }) => id);
    await sql`
        with moved_messages as (
            update messages set sender_id = ${accountId} where feedback_id = any (${ids}::uuid[]) and side = 'consumer'
        ), moved_tombstones as (
            update deleted_feedback set consumer_id = ${accountId} where consumer_id = ${guestId}
        ), moved_blocks as (
            delete from blocks where consumer_id = ${guestId} returning *
        )
        insert into blocks as kept select ${accountId}, place_id, by_consumer, by_owner from moved_blocks
        on conflict (consumer_id, place_id) do update
        set by_consumer = kept.by_consumer or excluded.by_consumer, by_owner = kept.by_owner or excluded.by_owner
    `.execute(trx);

    const moved = await trx
        .updateTable('feedback')
        .set({
            consumerId: accountId,
            clientId: sql`case when client_id in (select client_id from feedback where consumer_id = ${accountId})
                then id::text else client_id end`,
            lastMessage: sql`case last_message ->> 'side' when 'consumer'
                then last_message || jsonb_build_object('senderId', ${accountId}::text) else last_message end`
        })
        .where('consumerId', '=', guestId)
        .returning(THREAD_COLUMNS)
        .execute();
    const newlyBlocked = await copyBlocks(trx, accountId);
    return [...moved, ...newlyBlocked.filter(({ id }) => !ids.includes(id))];
}

/** Erases all of a consumer's feedback and messages, reverses the aggregates and withdraws unredeemed rewards. */
export async function eraseConsumerFeedback(trx: Db, consumerId: string): Promise<Thread[]> {
    const threads = await lockThreads(trx, consumerId);
    await sql`select remove_feedback(feedback) from feedback where consumer_id = ${consumerId} order by place_id`.execute(
        trx
    );
    return threads;
}
