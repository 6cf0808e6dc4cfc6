// Keeps the web app's own files in the browser, so that it opens at once on a poor signal, and with none.
// It never sees the API's data: the app stores that itself, per account.
import { isCardAddress } from './cardAddresses';

// Filled in by the build.
declare const RELEASE: string;
declare const APP_FILES: string[];

const worker = self as unknown as ServiceWorkerGlobalScope;
// A page that is open during an upgrade still asks for the files of its own release.
const RELEASES_KEPT = 3;

/** One file at a time, which leaves the line free for the app. A download that broke off goes on where it stopped. */
async function download(): Promise<void> {
    const cache = await caches.open(RELEASE);
    for (const path of APP_FILES) if (!(await cache.match(path))) await cache.add(path);
    await worker.skipWaiting();
}

async function dropOldReleases(): Promise<void> {
    const earlier = (await caches.keys()).filter((name) => name !== RELEASE);
    await Promise.all(earlier.slice(0, 1 - RELEASES_KEPT).map((name) => caches.delete(name)));
}

async function takeOver(): Promise<void> {
    // The worker of release 0.2.0 answered a spot's address with an app that knows no spots. Its caches have no prefix.
    const earlier = (await caches.keys()).filter((name) => name !== RELEASE);
    const showedAppForCards = earlier.at(-1)?.startsWith('app-') === false;
    await dropOldReleases();
    // Claiming lets the page of the first visit use the copy too.
    await worker.clients.claim();
    for (const page of showedAppForCards ? await worker.clients.matchAll({ type: 'window' }) : []) {
        // That app moves on to its sign-in screen, and keeps the address in a parameter.
        const { pathname, searchParams } = new URL(page.url);
        const card = [pathname, searchParams.get('next')].find((path) => path?.startsWith('/c/'));
        if (card) void page.navigate(card);
    }
}

async function answer(request: Request): Promise<Response> {
    const file = request.mode === 'navigate' ? '/index.html' : request;
    return (await caches.match(file, { cacheName: RELEASE })) ?? (await caches.match(file)) ?? fetch(request);
}

worker.addEventListener('install', (event) => event.waitUntil(download()));
worker.addEventListener('activate', (event) => event.waitUntil(takeOver()));
worker.addEventListener('fetch', (event) => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    const isOwn = origin === location.origin;
    const isApi = /^\/api(\/|$)/.test(pathname);
    if (request.method === 'GET' && isOwn && !isApi && !isCardAddress(request.url)) event.respondWith(answer(request));
});
