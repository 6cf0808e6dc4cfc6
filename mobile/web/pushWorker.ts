// Shows the server's pushes, for the app and the card page alike. It keeps no files and controls no page.
import { isCardAddress } from './cardAddresses';

import type { WebPush } from '@quietword/contract';

const worker = self as unknown as ServiceWorkerGlobalScope;

const openPages = (): Promise<readonly WindowClient[]> =>
    worker.clients.matchAll({ type: 'window', includeUncontrolled: true });

/** Every push must show a notification, or Safari ends the subscription. One of a thread that is being read is withdrawn. */
async function show(push: WebPush): Promise<void> {
    const { title, body, language, badge, isProblem, path, data } = push;
    const isRead =
        data.feedbackId !== undefined &&
        (await openPages()).some(({ focused, url }) => focused && new URL(url).pathname === path);
    const tag = data.feedbackId ?? path;
    // TypeScript knows only the options that every browser has.
    const insistence = isRead ? { silent: true } : { renotify: true, vibrate: isProblem ? [300, 150, 300] : [200] };
    await worker.registration.showNotification(title, {
        ...insistence,
        body,
        tag,
        lang: language,
        icon: '/icons/192.png',
        badge: '/icons/badge.png',
        requireInteraction: isProblem && !isRead,
        data: push
    });
    if (isRead) for (const shown of await worker.registration.getNotifications({ tag })) shown.close();
    else if (badge !== undefined) await navigator.setAppBadge?.(badge).catch(() => {});
}

/** A page that is open already keeps what was typed in it, and is quicker than a new one. */
async function open({ path, data }: WebPush): Promise<void> {
    const page = (await openPages()).find(({ url }) => isCardAddress(url) === isCardAddress(path));
    page?.postMessage(data);
    await (page ? page.focus() : worker.clients.openWindow(path));
}

worker.addEventListener('install', () => void worker.skipWaiting());
worker.addEventListener('push', (event) => event.waitUntil(show(event.data?.json() as WebPush)));
worker.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data as WebPush));
});
