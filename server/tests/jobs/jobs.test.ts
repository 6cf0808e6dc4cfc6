import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';

import { defineJob, enqueue } from '../../src/jobs/queue';
import { createJobs, type Jobs } from '../../src/jobs/worker';
import { useServer } from '../support/useServer';

const server = useServer();
const job = defineJob<{ n: number }>('sample');
const warn = vi.fn();
const workers: Jobs[] = [];

function newWorker() {
    workers.push(createJobs(server.db, { warn } as never));
    return workers.at(-1)!;
}
const age = (seconds: number) =>
    sql`update jobs set due_at = due_at - ${seconds}::float8 * interval '1 second'`.execute(server.db);
const waiting = () => server.db.selectFrom('jobs').selectAll().execute();

function recording() {
    const done: number[] = [];
    const jobs = newWorker();
    jobs.work(job, async ({ n }) => void done.push(n));
    return { done, jobs };
}

afterEach(async () => {
    await Promise.all(workers.splice(0).map((jobs) => jobs.stop()));
    await server.db.deleteFrom('jobs').execute();
});

test('jobs run in order once they are due, and only if their transaction commits', async () => {
    const { done, jobs } = recording();
    await enqueue(server.db, job, { n: 3 }, { delayMs: 60_000 });
    await enqueue(server.db, job, { n: 1 });
    await age(1);
    await sql`select enqueue_job('sample', '{"n": 2}')`.execute(server.db);
    const undone = server.db.transaction().execute(async (trx) => {
        await enqueue(trx, job, { n: 9 });
        throw new Error('Undone');
    });
    await expect(undone).rejects.toThrow('Undone');
    await jobs.runOnce();
    expect(done).toEqual([1, 2]);
    await age(60);
    await jobs.runOnce();
    expect([done, await waiting()]).toEqual([[1, 2, 3], []]);
});

test('of jobs with one key the soonest stays, but one that has begun swallows none', async () => {
    const done: number[] = [];
    const jobs = newWorker();
    jobs.work(job, async ({ n }) => {
        if (done.push(n) === 1) await enqueue(server.db, job, { n: 4 }, { key: 'k', delayMs: 600_000 });
    });
    for (const [n, delayMs] of [
        [1, 60_000],
        [2, 0],
        [3, 30_000]
    ]) {
        await enqueue(server.db, job, { n }, { key: 'k', delayMs });
    }
    await jobs.runOnce();
    await age(600);
    await jobs.runOnce();
    expect(done).toEqual([2, 4]);
});

test('a job goes on slice by slice, and after an error is tried again later', async () => {
    let slices = 0;
    const jobs = newWorker();
    jobs.work(job, async () => {
        if (++slices === 15) throw new Error('Passing');
        return slices < 20 ? 'more' : undefined;
    });
    await enqueue(server.db, job, { n: 1 });
    await jobs.runOnce();
    await jobs.runOnce();
    expect([slices, warn.mock.calls.length]).toEqual([15, 1]);
    await age(4);
    await jobs.runOnce();
    expect([slices, await waiting()]).toEqual([20, []]);
});

test('several processes share the jobs, and do each once', async () => {
    const both = [recording(), recording()];
    for (let n = 0; n < 30; n++) await enqueue(server.db, job, { n });
    await Promise.all(both.map(({ jobs }) => jobs.runOnce()));
    expect(both.flatMap(({ done }) => done).sort((a, b) => a - b)).toEqual([...Array(30).keys()]);
});

test('a recurring job runs on one process at a time, and soon after the first start', async () => {
    const task = vi.fn(async () => {});
    const both = [newWorker(), newWorker()];
    for (const jobs of both) jobs.every('daily', 86_400_000, task);
    const runAfter = async (seconds: number) => {
        await age(seconds);
        await Promise.all(both.map((jobs) => jobs.runOnce()));
        return task.mock.calls.length;
    };
    expect([await runAfter(0), await runAfter(60), await runAfter(86_000), await runAfter(400)]).toEqual([0, 1, 1, 2]);
});

test('on a busy server, work that yields sits out four polls in five', async () => {
    const busy = vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ idle: 0, active: 1, utilization: 1 });
    const turns: string[] = [];
    const jobs = newWorker();
    for (const name of ['prompt', 'yielding']) {
        await enqueue(server.db, { name }, {});
        jobs.whenDue({ name }, async () => turns.push(name) < 0, { yields: name === 'yielding' });
    }
    jobs.start();
    await vi.waitFor(() => expect(turns.length).toBeGreaterThanOrEqual(8), 20_000);
    busy.mockRestore();
    expect(turns.slice(0, 8).filter((name) => name === 'yielding')).toHaveLength(2);
});
