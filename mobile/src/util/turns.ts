/** Makes a runner that starts each job only when the one before has ended, well or badly. */
export function createTurns(): <Result>(job: () => Promise<Result>) => Promise<Result> {
    let last: Promise<unknown> = Promise.resolve();
    return (job) => {
        const result = last.then(job);
        last = result.catch(() => null);
        return result;
    };
}
