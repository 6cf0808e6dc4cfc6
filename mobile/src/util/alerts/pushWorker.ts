// For web twins only.
import pLimit from 'p-limit';

// No page lies here. The push worker is apart from the one that keeps the app's files, so a guest downloads only this.
const SCOPE = '/alerts/';

/** Subscribing and unsubscribing take turns, so that a sign-out can't be overtaken by a subscription under way. */
export const inTurn = pLimit(1);

export async function activeWorker(): Promise<ServiceWorkerRegistration> {
    const registration = await navigator.serviceWorker.register('/pushWorker.js', { scope: SCOPE });
    const worker = registration.active ? null : (registration.installing ?? registration.waiting);
    while (worker && !['activated', 'redundant'].includes(worker.state)) {
        await new Promise((changed) => worker.addEventListener('statechange', changed, { once: true }));
    }
    return registration;
}

async function unsubscribe(): Promise<void> {
    const registration = await navigator.serviceWorker.getRegistration(SCOPE);
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
}

/** Needs no server, so it also holds after a sign-out that the server never heard of. */
export function silenceBrowser(): void {
    inTurn(unsubscribe).catch(console.warn);
}
