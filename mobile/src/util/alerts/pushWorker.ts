// For web twins only.

// No page lies here. The push worker is apart from the one that keeps the app's files, so a guest downloads only this.
const SCOPE = '/alerts/';

let silencing: Promise<void> | undefined;

export async function activeWorker(): Promise<ServiceWorkerRegistration> {
    // One user's clean-up must end before the next one subscribes.
    await silencing;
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
    silencing = unsubscribe().catch(console.warn);
}
