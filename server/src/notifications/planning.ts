import { MINUTE_MS } from '@quietword/contract';
import { sql } from 'kysely';

import { prepared, retrying, transact } from '../database/queries';
import { defineJob, enqueue } from '../jobs/queue';
import { THREADS_PER_MAIL } from './letters';
import { mailJob, MAILS_PER_POLL } from './mailChannel';
import { pushJob } from './pushChannel';

import type { Db } from '../database/tables';
import type { Platform } from '../database/tables/notices';
import type { Notice } from './announce';

// These jobs are made and taken by the functions in ./sql.
export const newsJob = defineJob('thread news');
export const reminderJob = defineJob('reminder');
export const digestJob = defineJob('digest');
export const waitingPlacesJob = defineJob<{ hasNews: boolean }>('waiting places');

// Few enough to hold up the embedded database for no more than a moment.
const BATCH_SIZE = 200;
/** In a flood, a phone gets the weightiest and newest few of each batch, and a mail covers the rest. */
export const PUSHES_PER_PERSON = 50;
const BETWEEN_OPERATOR_MAILS_MS = 10 * MINUTE_MS;

type Count = { count: number };
const plan = prepared<Count, [number, number, Platform[]]>('select plan_alerts($1, $2, $3) as count');
const climb = prepared<Count, [number]>('select climb_ladders($1) as count');
const gather = prepared<Count, [number, number]>('select gather_mails($1, $2) as count');

/** Tells whether more may wait. */
export async function planAlerts(db: Db, platforms: Platform[]): Promise<boolean> {
    const [taken] = await retrying(() => plan(db, BATCH_SIZE, PUSHES_PER_PERSON, platforms));
    return taken?.count === BATCH_SIZE;
}

/** Tells whether more may wait. */
export async function climbLadders(db: Db): Promise<boolean> {
    const [taken] = await retrying(() => climb(db, BATCH_SIZE));
    return taken?.count === BATCH_SIZE;
}

export async function gatherMails(db: Db): Promise<void> {
    // One more than a mail lists, so that it can say that there are more.
    await retrying(() => gather(db, MAILS_PER_POLL, THREADS_PER_MAIL + 1));
}

export function planNotice(db: Db, userId: string, notice: Notice): Promise<void> {
    return transact(db, async (trx) => {
        const devices = await trx.selectFrom('devices').select('token').where('userId', '=', userId).execute();
        const { kind, placeId } = notice;
        for (const { token } of devices) await enqueue(trx, pushJob, { userId, token, kind, placeId });
        await enqueue(trx, mailJob, { userId, notice });
    });
}

/** The first waiting place is mailed at once. Those that follow within the pause share the next mail. */
export function planOperatorMails(db: Db): Promise<void> {
    return transact(db, async (trx) => {
        const { rows } =
            await sql`select from take_jobs(${waitingPlacesJob.name}, 1) where data ->> 'hasNews' = 'true'`.execute(
                trx
            );
        if (rows.length === 0) return;
        const operators = await trx.selectFrom('users').select('id').where('role', '=', 'operator').execute();
        for (const { id } of operators) await enqueue(trx, mailJob, { userId: id, waitingPlaces: true });
        await enqueue(trx, waitingPlacesJob, { hasNews: false }, { key: 'all', delayMs: BETWEEN_OPERATOR_MAILS_MS });
    });
}
