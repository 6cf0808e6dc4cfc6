import { prepared } from '../database/queries';
import { defineJob, enqueue } from '../jobs/queue';

import type { Db } from '../database/tables';
import type { Side, ThreadEvent } from '@quietword/contract';

/** Something that was decided about a person or their place. The reason is the operator's, and goes by mail only. */
export type Notice =
    | { kind: 'placeApproved' | 'placeSuspended' | 'placeRestored'; placeId: string; reason?: string | null }
    | { kind: 'accountSuspended' | 'accountRestored' | 'flagSettled'; placeId?: undefined; reason?: string | null };

export const noticeJob = defineJob<{ userId: string; notice: Notice }>('notice');

const insertNews = prepared<unknown, [feedbackId: string, kind: string, to: string]>('select announce($1, $2, $3)');

// While the job waits out the pause after the last mail, it only learns that there is something new to tell.
const markPlaceWaiting = prepared<unknown, []>(`
    insert into jobs (name, key, data) values ('waiting places', 'all', '{"hasNews": true}')
    on conflict (name, key) where key is not null do update set data = excluded.data
`);

/** Call in the transaction in which it happened. `to` is the side to be told. */
export async function announce(trx: Db, feedbackId: string, kind: ThreadEvent, to: Side): Promise<void> {
    await insertNews(trx, feedbackId, kind, to);
}

/** Tells one person by push and by mail, once the transaction commits. */
export function sendNotice(trx: Db, userId: string, notice: Notice): Promise<void> {
    return enqueue(trx, noticeJob, { userId, notice });
}

/** Tells the operators that a place waits for review. Many places share one mail. */
export async function announceWaitingPlace(trx: Db): Promise<void> {
    await markPlaceWaiting(trx);
}
