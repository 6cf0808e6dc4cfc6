// Keeps the web app's own files in the browser, so that it opens at once on a poor signal, and with none.
// It never sees the API's data: the app stores that itself, per account.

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

async function answer(request: Request): Promise<Response> {
    const file = request.mode === 'navigate' ? '/index.html' : request;
    return (await caches.match(file, { cacheName: RELEASE })) ?? (await caches.match(file)) ?? fetch(request);
}

worker.addEventListener('install', (event) => event.waitUntil(download()));
// Claiming lets the page of the first visit use the copy too.
worker.addEventListener('activate', (event) => event.waitUntil(dropOldReleases().then(() => worker.clients.claim())));
worker.addEventListener('fetch', (event) => {
    const { request } = event;
    const isApi = /^\/api(\/|$)/.test(new URL(request.url).pathname);
    if (request.method === 'GET' && !isApi) event.respondWith(answer(request));
});
