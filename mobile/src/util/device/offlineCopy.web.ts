// The copy's download must not compete with the first screen's.
const COPY_AFTER_MS = 3000;

/** Has the browser keep the app's files. Browsers offer that only over HTTPS and on localhost. */
export function keepOfflineCopy(): void {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    setTimeout(() => navigator.serviceWorker.register('/serviceWorker.js').catch(console.error), COPY_AFTER_MS);
}
