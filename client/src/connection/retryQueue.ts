import { createBackoff } from './backoff';

interface RetryQueueOptions<Item> {
    /** The item whose turn it is. */
    next: () => Item | undefined;
    /** Resolves to false when the item has to wait. */
    attempt: (item: Item) => Promise<boolean>;
    onEmpty?: () => void;
    firstRetryMs: number;
}

/** Works through items one at a time, backing off when one has to wait. Returns the way to wake it. */
export function createRetryQueue<Item>({ next, attempt, onEmpty, firstRetryMs }: RetryQueueOptions<Item>): () => void {
    const backoff = createBackoff(firstRetryMs);
    let isRunning = false;
    let wakings = 0;

    async function run(): Promise<void> {
        isRunning = true;
        for (let item = next(); item; item = next()) {
            const wakingsBefore = wakings;
            if (await attempt(item)) backoff.reset();
            // A connection that came back during the attempt is worth another try at once.
            else if (wakings === wakingsBefore) await backoff.wait();
        }
        isRunning = false;
        onEmpty?.();
    }

    return () => {
        wakings++;
        if (isRunning) backoff.skip();
        else void run();
    };
}
