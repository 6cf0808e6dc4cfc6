import type { FastifyBaseLogger } from 'fastify';

export interface Maintenance {
    /** Runs on every process, never overlapping itself, so the task must be safe to repeat. */
    every: (name: string, intervalMs: number, task: () => Promise<unknown>) => void;
    runNow: (name: string) => Promise<void>;
    stop: () => Promise<void>;
}

// A server that is restarted often still gets round to its daily tasks.
const LONGEST_FIRST_WAIT_MS = 60_000;

export function createMaintenance(log: FastifyBaseLogger): Maintenance {
    const tasks = new Map<string, { task: () => Promise<unknown>; timer?: NodeJS.Timeout; run?: Promise<void> }>();

    return {
        every(name, intervalMs, task) {
            tasks.set(name, { task });
            const schedule = (waitMs: number): void => {
                const entry = tasks.get(name);
                if (!entry) return;
                entry.timer = setTimeout(() => {
                    entry.run = task()
                        .catch((err: unknown) => log.warn({ err, task: name }, 'Maintenance failed'))
                        .then(() => schedule(intervalMs));
                }, waitMs).unref();
            };
            schedule(Math.min(intervalMs, LONGEST_FIRST_WAIT_MS));
        },
        async runNow(name) {
            const entry = tasks.get(name);
            if (!entry) throw new Error(`No maintenance task is named ${name}`);
            await entry.task();
        },
        async stop() {
            const entries = [...tasks.values()];
            tasks.clear();
            for (const { timer } of entries) clearTimeout(timer);
            await Promise.all(entries.map(({ run }) => run));
        }
    };
}
