import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@quietword/contract';
import { LRUCache } from 'lru-cache';

import { prepared } from '../database/queries';
import { type Outcome, runBatch } from './leasing';
import { enqueue, intervalOf, type Job } from './queue';

import type { Db } from '../database/tables';
import type { FastifyBaseLogger } from 'fastify';

type Task = () => Promise<unknown>;

interface Pace {
    /** How many steps may be under way together. One, unless given. */
    mostAtOnce?: number;
    /** While requests take nearly all of the processor, it sits out four polls in five. */
    yields?: boolean;
}

export interface Jobs {
    /** Does each job of a kind, one at a time. After a crash or an error it runs again, so it must be safe to repeat. */
    work: <Data>(job: Job<Data>, handler: (data: Data) => Promise<Outcome>) => void;
    /** For work in batches. `step` takes what is due by itself, and tells whether to go on before the next poll. */
    whenDue: (job: Job<unknown>, step: () => Promise<boolean>, options?: Pace) => void;
    /** Recurs on one of the processes, and keeps its time through a restart. */
    every: (name: string, intervalMs: number, task: Task) => void;
    /** Recurs in each process, for what that process holds, such as its sockets. */
    everyHere: (name: string, intervalMs: number, task: Task) => void;
    /** Starts on a kind's due jobs without waiting for the next poll. */
    wake: (job: Job<unknown>) => void;
    /** Runs a recurring task out of turn. */
    runNow: (name: string) => Promise<void>;
    /** Does what is due, and waits for it. */
    runOnce: () => Promise<void>;
    start: () => void;
    /** Waits for what is under way. */
    stop: () => Promise<void>;
}

const POLL_MS = 200;
const BUSY_SHARE = 0.7;
const LEASE_MS = 2 * MINUTE_MS;
// A server that is restarted often still gets round to its daily tasks.
const LONGEST_FIRST_WAIT_MS = MINUTE_MS;

/** All that an idle server runs. */
const findDue = prepared<{ name: string }, [names: string[]]>(`
    select name from unnest($1::text[]) as kinds (name)
    where (select due_at from jobs where jobs.name = kinds.name order by due_at limit 1) <= now()
`);
const claimTurn = prepared<unknown, [name: string, interval: string]>(
    'update jobs set due_at = now() + $2::interval where name = $1 and due_at <= now() returning id'
);

/** Polls rather than being woken by each job, so that the busier the server is, the larger and cheaper its batches get. */
export function createJobs(db: Db, log: FastifyBaseLogger): Jobs {
    const steps = new Map<string, () => Promise<boolean>>();
    const recurring = new Map<string, Task>();
    const unscheduled = new Map<string, number>();
    const paces = new Map<string, Pace | undefined>();
    const running = new Map<Promise<unknown>, string>();
    const timers: NodeJS.Timeout[] = [];
    const reported = new LRUCache<string, true>({ max: 100, ttl: MINUTE_MS });
    const stopping = new AbortController();
    let polling: Promise<void> | undefined;

    function report(job: string, err: unknown): void {
        if (!reported.has(job)) log.warn({ err, job }, 'A job failed');
        reported.set(job, true, { noUpdateTTL: true });
    }

    /** Each kind runs by itself, so that a slow mail server holds up no push. */
    function begin(name: string, task: Task): void {
        const begun = [...running.values()].filter((other) => other === name).length;
        if (begun >= (paces.get(name)?.mostAtOnce ?? 1) || stopping.signal.aborted) return;
        const run = task().catch((error: unknown) => report(name, error));
        running.set(run, name);
        void run.then(() => running.delete(run));
    }

    function wake({ name }: Job<unknown>): void {
        begin(name, async () => {
            while ((await steps.get(name)?.()) && !stopping.signal.aborted);
        });
    }

    async function beginDue(isBusy = false): Promise<void> {
        for (const [name, delayMs] of unscheduled) {
            await enqueue(db, { name }, {}, { key: name, delayMs });
            unscheduled.delete(name);
        }
        const names = [...steps.keys()].filter((name) => !(isBusy && paces.get(name)?.yields));
        (await findDue(db, names)).forEach(wake);
    }

    async function poll(): Promise<void> {
        let load = performance.eventLoopUtilization();
        for (let turn = 0; !stopping.signal.aborted; turn++) {
            const isBusy = turn % 5 > 0 && performance.eventLoopUtilization(load).utilization > BUSY_SHARE;
            load = performance.eventLoopUtilization();
            await beginDue(isBusy).catch((error: unknown) => report('poll', error));
            await sleep(POLL_MS, undefined, { signal: stopping.signal }).catch(() => {});
        }
    }

    async function finishRunning(): Promise<void> {
        while (running.size > 0) await Promise.all(running.keys());
    }

    return {
        work(job, handler) {
            const one = { batchSize: 1, leaseMs: LEASE_MS, mostAttempts: Infinity };
            steps.set(job.name, () => runBatch(db, job, { ...one, prepare: async () => (each) => handler(each.data) }));
        },
        whenDue({ name }, step, options) {
            steps.set(name, step);
            paces.set(name, options);
        },
        every(name, intervalMs, task) {
            recurring.set(name, task);
            unscheduled.set(name, Math.min(intervalMs, LONGEST_FIRST_WAIT_MS));
            steps.set(name, async () => {
                if ((await claimTurn(db, name, intervalOf(intervalMs))).length > 0) await task();
                return false;
            });
        },
        everyHere(name, intervalMs, task) {
            recurring.set(name, task);
            timers.push(setInterval(() => begin(name, task), intervalMs).unref());
        },
        wake,
        async runNow(name) {
            const task = recurring.get(name);
            if (!task) throw new Error(`No recurring job is named ${name}`);
            await task();
        },
        async runOnce() {
            await beginDue();
            await finishRunning();
        },
        start: () => void (polling ??= poll()),
        async stop() {
            stopping.abort();
            timers.forEach(clearInterval);
            await polling;
            await finishRunning();
        }
    };
}
