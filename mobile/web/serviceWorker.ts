// Keeps the web app's own files in the browser, so that it opens at once on a poor signal, and with none.
// It never sees the API's data: the app stores that itself, per account.
import { isCardAddress } from './cardAddresses';

// Filled in by the build.
declare const RELEASE: string;
declare const APP_FILES: string[];

const worker = self as unknown as ServiceWorkerGlobalScope;
// A page that is open during an upgrade still asks for the files of its own release.
const RELEASES_KEPT = 3;
const PAGE = '/index.html';

/**
 * One file at a time, which leaves the line free for the app. A download that broke off goes on where it stopped. The
 * page comes last, so a copy that has it is whole.
 */
async function download(): Promise<void> {
    const cache = await caches.open(RELEASE);
    if (await cache.match(PAGE)) return;
    for (const path of APP_FILES) if (path !== PAGE && !(await cache.match(path))) await cache.add(path);
    await cache.add(PAGE);
}

const earlierReleases = async (): Promise<string[]> => (await caches.keys()).filter((name) => name !== RELEASE);

/** The worker of release 0.2.0, whose caches have no prefix, answers a spot's address with an app that knows no spots. */
const cardsAreHidden = async (): Promise<boolean> => (await earlierReleases()).at(-1)?.startsWith('app-') === false;

async function install(): Promise<void> {
    // A guest at a table can't wait for the whole download.
    await ((await cardsAreHidden()) ? caches.open(RELEASE) : download());
    await worker.skipWaiting();
}

async function takeOver(): Promise<void> {
    const showsCards = await cardsAreHidden();
    await Promise.all((await earlierReleases()).slice(0, 1 - RELEASES_KEPT).map((name) => caches.delete(name)));
    // Claiming lets the page of the first visit use the copy too.
    await worker.clients.claim();
    for (const page of showsCards ? await worker.clients.matchAll({ type: 'window' }) : []) {
        // That app moves on to its sign-in screen, and keeps the address in a parameter.
        const { pathname, searchParams } = new URL(page.url);
        const card = [pathname, searchParams.get('next')].find((path) => path?.startsWith('/c/'));
        if (card) void page.navigate(card);
    }
}

async function answer(request: Request): Promise<Response> {
    if (request.mode === 'navigate') return (await caches.match(PAGE, { cacheName: RELEASE })) ?? fetch(request);
    return (await caches.match(request, { cacheName: RELEASE })) ?? (await caches.match(request)) ?? fetch(request);
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(takeOver()));
worker.addEventListener('fetch', (event) => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    const isApps = origin === location.origin && !/^\/api(\/|$)/.test(pathname) && !isCardAddress(request.url);
    if (request.method !== 'GET' || !isApps) return;
    event.respondWith(answer(request));
    if (request.mode === 'navigate') event.waitUntil(download());
});
