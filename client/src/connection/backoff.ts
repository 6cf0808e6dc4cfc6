interface Backoff {
    /** Waits twice as long as last time, or until `skip`. */
    wait(): Promise<void>;
    skip(): void;
    reset(): void;
}

const MOST_DOUBLINGS = 5;

export function createBackoff(firstWaitMs: number): Backoff {
    let failures = 0;
    let skip = (): void => undefined;
    return {
        wait() {
            // The spread keeps every phone from returning at once after a restart of the server.
            const waitMs = firstWaitMs * 2 ** Math.min(failures++, MOST_DOUBLINGS) * (0.5 + Math.random() / 2);
            return new Promise((resolve) => {
                const timer = setTimeout(resolve, waitMs);
                skip = () => {
                    clearTimeout(timer);
                    resolve();
                };
            });
        },
        skip: () => skip(),
        reset: () => void (failures = 0)
    };
}
