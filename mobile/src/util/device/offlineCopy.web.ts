import { HOUR_MS } from '@quietword/contract';

// The copy's download must not compete with the first screen's.
const COPY_AFTER_MS = 3000;

async function register(): Promise<void> {
    const registration = await navigator.serviceWorker.register('/serviceWorker.js');
    // A browser looks for a new release only when a page loads, and a counter's tablet keeps one open for weeks.
    setInterval(() => registration.update().catch(console.warn), HOUR_MS);
}

/** Has the browser keep the app's files. Browsers offer that only over HTTPS and on localhost. */
export function keepOfflineCopy(): void {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    setTimeout(() => register().catch(console.error), COPY_AFTER_MS);
}
