import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { deliver } from './deliveries';
import { mailChannel } from './mailChannel';
import { addressNotices, findDueWork, gatherDigests, sweepReminders } from './planning';
import { createApnsSender } from './push/apns';
import { createFcmSender } from './push/fcm';
import { pushChannel } from './pushChannel';

import type { Services } from '../services';

const PAUSE_MS = 500;

export interface NoticeWorker {
    /** Does one round of what is due, and waits for its pushes and mail. */
    runOnce(): Promise<void>;
    start(): void;
    /** Waits for what is being sent. */
    stop(): Promise<void>;
}

/** Polls rather than being woken, so that the busier the server is, the larger and cheaper its batches get. */
export function createNoticeWorker({ db, mailer, settings: { push }, publicUrl, log }: Services): NoticeWorker {
    const said = new LRUCache<string, true>({ max: 100, ttl: 60_000 });
    function warnOnce(line: string): void {
        if (said.has(line)) return;
        said.set(line, true);
        log.warn(line);
    }
    const report = (error: NodeJS.ErrnoException): void => warnOnce(`Notices are held up: ${error.code ?? error.name}`);

    const senders = { ios: push.apns && createApnsSender(push.apns), android: push.fcm && createFcmSender(push.fcm) };
    const pushes = pushChannel(db, senders, warnOnce);
    const mail = mailChannel(db, mailer, publicUrl, warnOnce);
    const stopping = new AbortController();
    const lanes = new Map<string, Promise<unknown>>();
    let polling: Promise<void> | undefined;

    /** Each channel runs by itself, so that a slow mail server holds up no push. */
    function inLane(name: string, work: () => Promise<unknown>): void {
        if (lanes.has(name)) return;
        const running = work().catch(report);
        lanes.set(name, running);
        void running.then(() => lanes.delete(name));
    }

    async function drainPushes(): Promise<void> {
        while ((await deliver(db, pushes)) && !stopping.signal.aborted);
    }

    /** Tells whether a backlog is left. */
    async function round(): Promise<boolean> {
        const [due] = await findDueWork(db);
        if (!due) return false;
        if (due.reminders) await sweepReminders(db);
        const addressed = due.reminders || due.notices;
        const moreNotices = addressed && (await addressNotices(db));
        const moreDigests = due.digests && (await gatherDigests(db));
        if (due.push || addressed) inLane('push', drainPushes);
        // One batch a round: writing a mail takes the processor from requests.
        if (due.mail) inLane('mail', () => deliver(db, mail));
        return Boolean(moreNotices || moreDigests);
    }

    async function poll(): Promise<void> {
        while (!stopping.signal.aborted) {
            if (await round().catch(report)) continue;
            await sleep(PAUSE_MS, undefined, { signal: stopping.signal }).catch(() => {});
        }
    }

    return {
        async runOnce() {
            await round();
            await Promise.all(lanes.values());
        },
        start: () => void (polling ??= poll()),
        async stop() {
            stopping.abort();
            await polling;
            await Promise.all(lanes.values());
            await Promise.all([senders.ios?.close(), senders.android?.close()]);
        }
    };
}
