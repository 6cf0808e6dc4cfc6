import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import { northOf, type Point, type Seed, seedAt } from './seed';
import { type Server, startServer } from './server';
import { storedSession } from './storedSession';

import type { Session } from '@quietword/contract';

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

interface WindowOptions {
    at?: Point;
    wide?: boolean;
    /** Lets the browser keep the app's files, which takes requests out of Playwright's sight. */
    keepsApp?: boolean;
    /** Another name for the server. */
    origin?: string;
}

interface Fixtures {
    /** Tests share a server, so each one gets a spot that is out of the others' sight. */
    here: Point;
    seed: Seed;
    /** A window with its own storage, signed in unless the session is null. */
    open: (session: Session | null, options?: WindowOptions) => Promise<Page>;
}

let spotsTaken = 0;

export const test = base.extend<Fixtures, { server: Server }>({
    server: [
        async ({}, use) => {
            const server = await startServer();
            await use(server);
            await server.stop();
        },
        { scope: 'worker', timeout: 120_000 }
    ],
    here: ({}, use) => use(northOf({ lat: 38, lng: -3.7 }, 20_000 * spotsTaken++)),
    seed: ({ server, here }, use) => use(seedAt(server, here)),
    async open({ browser, server, here }, use) {
        const contexts: BrowserContext[] = [];
        const crashes: Error[] = [];
        const outsideRequests: string[] = [];
        await use(async (session, { at = here, wide = false, keepsApp = false, origin = server.url } = {}) => {
            const context = await browser.newContext({
                viewport: wide ? DESKTOP : PHONE,
                locale: session?.user.language ?? 'en',
                serviceWorkers: keepsApp ? 'allow' : 'block',
                permissions: ['geolocation'],
                geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 },
                storageState: session ? storedSession(origin, session) : undefined
            });
            contexts.push(context);
            await context.route(
                (url) => url.protocol.startsWith('http') && url.origin !== origin,
                (route) => {
                    outsideRequests.push(route.request().url());
                    return route.abort();
                }
            );
            const page = await context.newPage();
            page.on('pageerror', (error) => crashes.push(error));
            await page.goto(origin);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(crashes).toEqual([]);
        expect(outsideRequests).toEqual([]);
    }
});
