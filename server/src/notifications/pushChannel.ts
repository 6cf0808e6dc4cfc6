import { type AlertFacts, alertLines, appPaths, MINUTE_MS, type ThreadAlert } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { batchWrites } from '../database/batchWrites';
import { prepared } from '../database/queries';
import { defineJob } from '../jobs/queue';

import type { Db } from '../database/tables';
import type { BatchWork, LeasedJob, Outcome } from '../jobs/leasing';
import type { Notice } from './announce';
import type { Push } from './push/sender';
import type { Device, Pusher } from './pusher';

/** One push to one device. `overdue` is the last reminder, which the owner gets by mail as well. */
type PushJob = { userId: string; token: string } & (
    | { kind: ThreadAlert | 'overdue'; feedbackId: string; placeId?: undefined }
    | { kind: Notice['kind']; feedbackId?: undefined; placeId?: string }
);

export const pushJob = defineJob<PushJob>('push');

const LARGEST_BADGE = 99;
// A web push holds about 2,000 bytes, and a name of stacked marks can be longer.
const TITLE_CODE_POINTS = 150;

interface Target extends Device, AlertFacts {
    jobId: string;
    language: string;
    isBusiness: boolean;
    cameByCard: boolean;
    isProblem: boolean;
    placeId: string | null;
    placeName: string | null;
    badge: number;
}

/** Those of the pushes that are still wanted. */
const findTargets = prepared<Target, [jobs: string]>(`
    with due as (
        select * from jsonb_to_recordset($1::text::jsonb)
            as job (id uuid, "userId" uuid, token text, kind text, "feedbackId" uuid, "placeId" uuid)
    ), people as materialized (
        select id, language, role = 'business' as is_business, display_name = '' as came_by_card,
            unread_count(id, ${LARGEST_BADGE}) as badge
        from users where id = any (array(select "userId" from due)) and notify_by_push and not suspended
    )
    select due.id as job_id, device.*, people.language, is_business, came_by_card, badge, (thread).place_id,
        (thread).score, (thread).spot,
        (thread).urgent, is_business and (thread).is_waiting is true as is_problem,
        (select name from places where id = coalesce((thread).place_id, "placeId")) as place_name
    from due
    join people on people.id = "userId"
    join lateral (
        select token, platform, keys, is_failing from devices where token = due.token and user_id = "userId" offset 0
    ) as device on true
    left join lateral (select thread from alert_threads as thread where id = "feedbackId" offset 0) as known on true
    where "feedbackId" is null or "userId" in (select * from alert_recipients(thread, kind, is_business))
`);

const callOffMail = prepared<unknown, [jobs: string]>(`
    delete from pending_mail
    using jsonb_to_recordset($1::text::jsonb) as push ("feedbackId" uuid, "userId" uuid, kind text)
    where (feedback_id, recipient_id, reminder) = ("feedbackId", "userId", kind = 'reminder') and due_at is not null
        and kind not in ('overdue', 'resolved', 'taken', 'handled')
`);

function pathOf({ feedbackId, placeId }: PushJob, target: Target): string {
    if (!feedbackId) return placeId ? `/places/${placeId}` : '/';
    return target.cameByCard
        ? `${appPaths.place(target.placeId ?? '')}?thread=${feedbackId}`
        : appPaths.thread(feedbackId);
}

async function pushOf({ id, data: job }: LeasedJob<PushJob>, target: Target): Promise<Push> {
    const { language, badge, isProblem, placeName } = target;
    const phrasebook = await loadPhrasebook(language);
    const reader = { phrasebook, language, side: target.isBusiness ? 'business' : 'consumer' } as const;
    const lines =
        job.feedbackId === undefined
            ? [phrasebook[`notice.${job.kind}`]]
            : alertLines(job.kind === 'overdue' ? 'reminder' : job.kind, target, reader);
    return {
        key: id,
        title: Array.from(placeName ?? 'Quietword')
            .slice(0, TITLE_CODE_POINTS)
            .join(''),
        body: lines.join('\n'),
        language,
        badge,
        isProblem,
        path: pathOf(job, target),
        data: { userId: job.userId, feedbackId: job.feedbackId, placeId: job.placeId }
    };
}

export function pushChannel(db: Db, pusher: Pick<Pusher, 'send'>): BatchWork<PushJob> {
    const spareMail = batchWrites((accepted: PushJob[]) => callOffMail(db, JSON.stringify(accepted)));

    return {
        batchSize: 100,
        leaseMs: MINUTE_MS,
        async prepare(batch) {
            const targets = await findTargets(db, JSON.stringify(batch.map(({ id, data }) => ({ ...data, id }))));
            return async (job): Promise<Outcome> => {
                const target = targets.find(({ jobId }) => jobId === job.id);
                const result = target && (await pusher.send(target, await pushOf(job, target)));
                if (result?.outcome === 'retry') return { retryAfterMs: result.afterMs };
                if (result?.outcome === 'accepted') await spareMail(job.data);
            };
        }
    };
}
