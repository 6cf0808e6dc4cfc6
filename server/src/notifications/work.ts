import { MINUTE_MS } from '@quietword/contract';
import { LRUCache } from 'lru-cache';

import { runBatch } from '../jobs/leasing';
import { noticeJob } from './announce';
import { mailChannel, mailJob } from './mailChannel';
import {
    climbLadders,
    digestJob,
    gatherMails,
    newsJob,
    planAlerts,
    planNotice,
    planOperatorMails,
    reminderJob,
    waitingPlacesJob
} from './planning';
import { pushChannel, pushJob } from './pushChannel';
import { createPusher, type Pusher } from './pusher';

import type { Services } from '../services';

// A batch ends with its slowest push, which must not hold up the next alert.
const PUSH_BATCHES_AT_ONCE = 50;

/** Gives the job queue all that turns news into pushes and mail. */
export function workOnAlerts(services: Services): Pusher {
    const { db, jobs, mailer, publicUrl, log } = services;
    const said = new LRUCache<string, true>({ max: 100, ttl: MINUTE_MS });
    function warnOnce(line: string): void {
        if (said.has(line)) return;
        said.set(line, true);
        log.warn(line);
    }
    const pusher = createPusher(services, warnOnce);
    const pushes = pushChannel(db, pusher);
    const mails = mailChannel(db, mailer, publicUrl, warnOnce);
    const oncePerPoll = (step: () => Promise<unknown>) => (): Promise<boolean> => step().then(() => false);

    jobs.whenDue(newsJob, async () => {
        const hasMore = await planAlerts(db, pusher.platforms);
        jobs.wake(pushJob);
        return hasMore;
    });
    jobs.whenDue(pushJob, () => runBatch(db, pushJob, pushes), { mostAtOnce: PUSH_BATCHES_AT_ONCE });
    jobs.whenDue(reminderJob, () => climbLadders(db));
    jobs.whenDue(
        digestJob,
        oncePerPoll(() => gatherMails(db)),
        { yields: true }
    );
    jobs.whenDue(
        mailJob,
        oncePerPoll(() => runBatch(db, mailJob, mails)),
        { yields: true }
    );
    jobs.whenDue(
        waitingPlacesJob,
        oncePerPoll(() => planOperatorMails(db))
    );
    jobs.work(noticeJob, ({ userId, notice }) => planNotice(db, userId, notice));
    return pusher;
}
