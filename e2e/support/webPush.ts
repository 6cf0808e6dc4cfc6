import { expect, type Page } from '@playwright/test';

import type { Server } from './server';

/**
 * Joins a page to the mock push service. Only subscribing is played, since the browser would call its maker's service.
 * What the mock decrypts goes to the browser's real worker. Takes effect from the next load.
 */
export async function joinPushService(page: Page, server: Server) {
    // Granting one permission has refused all the others.
    await page.context().clearPermissions();
    const subscription = server.mocks.subscribe();
    await page.context().addInitScript((json) => {
        PushManager.prototype.getSubscription = async () => {
            const key = localStorage.getItem('subscribedWith');
            const bytes =
                key && Uint8Array.from(atob(key.replaceAll('-', '+').replaceAll('_', '/')), (c) => c.charCodeAt(0));
            const unsubscribe = async () => localStorage.removeItem('subscribedWith');
            return (
                bytes ? { options: { applicationServerKey: bytes.buffer }, toJSON: () => json, unsubscribe } : null
            ) as any;
        };
        PushManager.prototype.subscribe = async function (options) {
            localStorage.setItem('subscribedWith', String(options!.applicationServerKey));
            return (await this.getSubscription())!;
        };
    }, subscription);

    const devTools = await page.context().newCDPSession(page);
    let registrationId = '';
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
        registrationId =
            registrations.find(({ scopeURL }) => scopeURL.endsWith('/alerts/'))?.registrationId ?? registrationId;
    });
    await devTools.send('ServiceWorker.enable');
    const arrived = () => server.mocks.webPushes.filter(({ token }) => token === subscription.endpoint);
    const worker = () =>
        page
            .context()
            .serviceWorkers()
            .find((each) => each.url().endsWith('/pushWorker.js'))!;
    let delivered = 0;

    return {
        /** Answers the browser's question with yes, once the page asks it. */
        async allowWhenAsked() {
            await page.exposeFunction('allowNotifications', () =>
                page.context().grantPermissions(['notifications', 'geolocation'])
            );
            await page.evaluate('Notification.requestPermission = () => allowNotifications(); 0');
        },
        subscribedWith: () => page.evaluate(() => localStorage.getItem('subscribedWith')),
        /** Waits for the server's next push, and hands it to the browser. */
        async deliverNext() {
            await expect.poll(() => arrived().length).toBeGreaterThan(delivered);
            const push = arrived()[delivered++]!;
            await devTools.send('ServiceWorker.deliverPushMessage', {
                origin: server.url,
                registrationId,
                data: push.plainText
            });
            return push;
        },
        shown: () =>
            worker().evaluate(
                'registration.getNotifications().then((all) => all.map(({ title, body }) => `${title}: ${body}`))'
            ),
        /** A script's tap may not open a window, so this gives the address that one would have been opened at. */
        tap: ({ withPagesClosed = false } = {}) =>
            worker().evaluate(`(async () => {
                const [notification] = await registration.getNotifications();
                let opened, handled;
                clients.openWindow = async (path) => (opened = path);
                if (${withPagesClosed}) clients.matchAll = async () => [];
                const tap = new NotificationEvent('notificationclick', { notification });
                tap.waitUntil = (work) => (handled = work.catch(() => {}));
                dispatchEvent(tap);
                await handled;
                delete clients.matchAll;
                return opened;
            })()`)
    };
}
