import { MINUTE_MS, type ThreadAlert } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { prepared } from '../database/queries';
import { defineJob } from '../jobs/queue';
import { noticeLetter, threadLetter, THREADS_PER_MAIL, waitingPlacesLetter } from './letters';

import type { Db } from '../database/tables';
import type { BatchWork, LeasedJob, Outcome } from '../jobs/leasing';
import type { Notice } from './announce';
import type { Letter, Stationery, ThreadNews } from './letters';
import type { Mail, Mailer } from './mailer';

type MailJob = { userId: string } & (
    { threads: { id: string; alert: ThreadAlert }[] } | { notice: Notice } | { waitingPlaces: true }
);

export const mailJob = defineJob<MailJob>('mail');

/** Writing a mail takes the processor from requests. */
export const MAILS_PER_POLL = 5;

const findThreads = prepared<ThreadNews, [userId: string, threads: string]>(`
    select thread.id, alert, score, spot, urgent, is_problem, (select name from places where id = place_id) as place_name
    from rows from (jsonb_to_recordset($2::text::jsonb) as (id uuid, alert text)) with ordinality as listed,
        lateral (select * from alert_threads where id = listed.id offset 0) as thread
    where wants_mail(thread, alert, $1) order by ordinality
`);

const hasSome = <Item>(items: Item[]): items is [Item, ...Item[]] => items.length > 0;

async function letterFor(db: Db, job: MailJob, stationery: Stationery): Promise<Letter | null> {
    if ('threads' in job) {
        const threads = await findThreads(db, job.userId, JSON.stringify(job.threads));
        return hasSome(threads) ? threadLetter(threads, stationery) : null;
    }
    const places = db.selectFrom('places').select('name');
    if ('notice' in job) {
        const { placeId } = job.notice;
        const place = placeId ? await places.where('id', '=', placeId).executeTakeFirst() : { name: null };
        return place ? noticeLetter(job.notice, place.name, stationery) : null;
    }
    const waiting = places.where('status', '=', 'pending').orderBy('createdAt', 'desc').limit(THREADS_PER_MAIL);
    const names = (await waiting.execute()).map(({ name }) => name);
    return hasSome(names) ? waitingPlacesLetter(names, stationery) : null;
}

/** Written when it is sent, so that nothing is said that has stopped being true. */
async function write(db: Db, job: MailJob, publicUrl: string): Promise<Mail | null> {
    const user = await db
        .selectFrom('users')
        .select(['email', 'emailVerified', 'language', 'role', 'notifyByMail', 'suspended'])
        .where('id', '=', job.userId)
        .executeTakeFirst();
    // Someone who is locked out can learn of it, and of its end, in no other way.
    const isOfAccount = 'notice' in job && job.notice.kind.startsWith('account');
    if (!user?.email || !(isOfAccount || (user.notifyByMail && !user.suspended))) return null;

    const letter = await letterFor(db, job, {
        phrasebook: await loadPhrasebook(user.language),
        language: user.language,
        side: user.role === 'business' ? 'business' : 'consumer',
        isConfirmed: user.emailVerified,
        publicUrl
    });
    return letter && { ...letter, to: user.email };
}

interface MailError {
    code?: string;
    command?: string;
    responseCode?: number;
}

/** Only a refused recipient stays refused. The rest, such as a sign-in that is wanted, is the operator's to mend. */
function isFinal({ command, responseCode = 0 }: MailError): boolean {
    return command === 'RCPT TO' && responseCode >= 500 && responseCode !== 530;
}

export function mailChannel(
    db: Db,
    mailer: Mailer,
    publicUrl: () => string,
    warn: (line: string) => void
): BatchWork<MailJob> {
    async function send({ id, data }: LeasedJob<MailJob>): Promise<Outcome> {
        const mail = await write(db, data, publicUrl());
        try {
            // The id is the same at every attempt, so that a mailbox can tell a repeat.
            if (mail) await mailer.send({ ...mail, messageId: `<${id}@${new URL(publicUrl()).hostname}>` });
        } catch (error) {
            warn(`A mail could not be sent: ${(error as MailError).code}`);
            if (!isFinal(error as MailError)) return { retryAfterMs: 0 };
        }
    }

    return { batchSize: MAILS_PER_POLL, leaseMs: 5 * MINUTE_MS, prepare: async () => send };
}
