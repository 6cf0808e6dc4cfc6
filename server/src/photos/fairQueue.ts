import pLimit, { type LimitFunction } from 'p-limit';

/** Runs one job at a time, and takes users in turn: only one job of each waits in the shared line. */
export function createFairQueue(): <Result>(userId: string, job: () => Promise<Result>) => Promise<Result> {
    const shared = pLimit(1);
    const users = new Map<string, { own: LimitFunction; jobs: number }>();

    return (userId, job) => {
        const user = users.get(userId) ?? { own: pLimit(1), jobs: 0 };
        users.set(userId, user);
        user.jobs++;
        return user.own(() => shared(job)).finally(() => --user.jobs === 0 && users.delete(userId));
    };
}
