import { DAY_MS, durations } from '@quietword/contract';
import { sql } from 'kysely';

import { fromNow, prepared } from '../database/queries';

import type { Db } from '../database/tables';
import type { RawBuilder } from 'kysely';

// Each step is one statement over a batch, so it happens once, and a rating costs the worker no round trip.

const NOTICES_PER_BATCH = 2000;
const THREADS_PER_BATCH = 5000;
const DUE_THREADS_PER_BATCH = 500;
/** In a flood, a phone gets the newest few of each batch, and a mail covers the rest. */
export const PUSHES_PER_PERSON = 50;
export const SUBJECTS_PER_MAIL = 10;
const SWEEP_EVERY_SECONDS = 30;

/** These two are conditions on the row named `feedback`. */
export const AWAITS_FIRST_REPLY = sql<boolean>`(feedback.first_reply_at is null and feedback.state <> 'resolved')`;

export function isUnreadBy(userId: RawBuilder<unknown>): RawBuilder<boolean> {
    return sql`case ${userId} when feedback.owner_id then feedback.unread_by_owner
        else feedback.consumer_unread_count > 0 end`;
}

const SAME_ROW = sql`
    (kept.feedback_id, kept.recipient_id, kept.reminder) = (judged.feedback_id, judged.recipient_id, judged.reminder)
`;

/** All that an idle server runs. */
export const findDueWork = prepared<Record<'reminders' | 'notices' | 'digests' | 'push' | 'mail', boolean | null>, []>(`
    select (select swept_at from reminder_sweep) <= now() - interval '${SWEEP_EVERY_SECONDS} seconds' as reminders,
        (select min(id) from notices) is not null as notices,
        (select min(due_at) from pending_mail) <= now() as digests,
        (select min(due_at) from deliveries where channel = 'push') <= now() as push,
        (select min(due_at) from deliveries where channel = 'mail') <= now() as mail
`);

/** Looks at each feedback once, as it passes the reminder's age, so an edit before then counts. */
export async function sweepReminders(db: Db): Promise<void> {
    const wait = sql`${durations.replyReminderMs}::float8 * interval '1 millisecond'`;
    await sql`
        with last as (
            select greatest(swept_at, ${fromNow(-DAY_MS)}) as since from reminder_sweep
            where swept_at < now()::timestamptz(3) for update skip locked
        ), this as (
            update reminder_sweep set swept_at = now() where exists (select from last) returning swept_at as until
        )
        insert into notices (recipient_id, kind, feedback_id)
        select owner_id, 'reminder', id from feedback
        where created_at > (select since - ${wait} from last) and created_at <= (select until - ${wait} from this)
            and (opinion_type = 'complaint' or score <= 2) and ${AWAITS_FIRST_REPLY}
    `.execute(db);
}

/** Turns notices into pushes, and into mail that an accepted push calls off. Tells whether more may wait. */
export async function addressNotices(db: Db): Promise<boolean> {
    const { rows } = await sql<{ count: number }>`
        with taken as (
            delete from notices
            where id = any (array(select id from notices order by id limit ${NOTICES_PER_BATCH} for update skip locked))
            returning *
        ), addressed as (
            select taken.*, notify_by_mail as by_mail,
                notify_by_push and (select true from devices where user_id = recipient_id limit 1) as by_push,
                row_number() over (partition by recipient_id, kind order by taken.id desc) as newness
            from taken join users on users.id = recipient_id where not suspended
        ), pushes as (
            insert into deliveries (channel, recipient_id, kind, subject_ids)
            select 'push', recipient_id, kind, array[feedback_id] from addressed
            where by_push and kind <> 'place_waiting' and newness <= ${PUSHES_PER_PERSON} order by id
        ), operator_mails as (
            insert into deliveries (channel, recipient_id, kind, subject_ids)
            select 'mail', recipient_id, kind, array_agg(place_id) from addressed
            where by_mail and kind = 'place_waiting' and newness <= ${SUBJECTS_PER_MAIL} group by recipient_id, kind
        ), thread_mails as (
            insert into pending_mail
            select feedback_id, recipient_id, kind = 'reminder', created_at
                + case when kind <> 'reminder' or by_push then ${fromNow(durations.unreadMailMs)} - now() else '0' end
            from addressed where by_mail and kind in ('feedback', 'message', 'reminder')
            order by 1, 2, 3, 4
            on conflict do nothing
        )
        select count(*) from taken
    `.execute(db);
    return rows[0]?.count === NOTICES_PER_BATCH;
}

/**
 * Turns due threads into mails. A manager's mail takes their younger threads along, so the next is a minute away.
 * The lock keeps two processes from splitting one mail between them. Tells whether more may wait.
 */
export async function gatherDigests(db: Db): Promise<boolean> {
    const { rows } = await sql<{ count: number }>`
        with taken as (
            select * from pending_mail
            where (select pg_try_advisory_xact_lock(hashtext('digests'))) and due_at is not null
                and recipient_id = any (array(
                    select recipient_id from pending_mail where due_at <= now()
                    order by due_at limit ${DUE_THREADS_PER_BATCH}
                ))
            order by recipient_id, due_at limit ${THREADS_PER_BATCH} for update skip locked
        ), judged as (
            select taken.*, coalesce(thread.wanted, false) as wanted, thread.batch,
                bool_or(thread.wanted and due_at <= now()) over (partition by recipient_id, reminder, batch) as sends
            from taken left join lateral (
                select case when reminder then ${AWAITS_FIRST_REPLY} else ${isUnreadBy(sql`recipient_id`)} end as wanted,
                    case recipient_id when owner_id then owner_id else id end as batch
                from feedback where id = feedback_id limit 1
            ) thread on true
        ), dropped as (
            delete from pending_mail as kept using judged
            where ${SAME_ROW} and (not wanted or sends and judged.reminder)
        ), marked as (
            update pending_mail as kept set due_at = null from judged
            where ${SAME_ROW} and wanted and sends and not judged.reminder
        ), mails as (
            insert into deliveries (channel, recipient_id, kind, subject_ids)
            select 'mail', recipient_id, case when reminder then 'reminder' else 'unread' end,
                (array_agg(feedback_id order by due_at))[:${sql.lit(SUBJECTS_PER_MAIL + 1)}]
            from judged where wanted and sends group by recipient_id, reminder, batch
        )
        select count(*) from taken
    `.execute(db);
    return (rows[0]?.count ?? 0) >= DUE_THREADS_PER_BATCH;
}
