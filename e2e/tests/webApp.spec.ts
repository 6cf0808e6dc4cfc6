import { appendFile, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, type Page } from '@playwright/test';
import { glob } from 'tinyglobby';

import { buildServiceWorker } from '../../scripts/lib/buildServiceWorker';
import { test } from '../support/fixtures';
import { button, openTab, row, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';
import { startServer, WEB_DIR } from '../support/server';

const BUDGET = 800_000;

/** With gzip, the weaker of the two compressions that the server offers. */
async function scriptWeight(page: Page) {
    const paths = await page.evaluate(() =>
        performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname)
    );
    const scripts = await Promise.all(
        paths.filter((path) => path.endsWith('.js')).map((path) => readFile(join(WEB_DIR, path)))
    );
    expect(scripts.length).toBeGreaterThan(1);
    return scripts.reduce((sum, script) => sum + gzipSync(script, { level: 9 }).length, 0);
}

const appIsKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('the first screen stays within its weight, signed in or not', async ({ seed, open }) => {
    const visitor = await open(null);
    await expect(button(visitor, 'Sign in')).toBeVisible();
    expect(await scriptWeight(visitor)).toBeLessThan(BUDGET);

    const guest = await open(await seed.consumer('hi'));
    await expect(guest.getByRole('textbox')).toBeVisible();
    expect(await scriptWeight(guest)).toBeLessThan(BUDGET);
});

test('after one visit, the app opens with no network', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    await seed.rating(consumer, await seed.place(await seed.manager()));
    const guest = await open(consumer, { keepsApp: true });
    await openTab(guest, 'My Feedback');
    await expect(row(guest, COMPLAINT)).toBeVisible();
    await appIsKept(guest);

    await guest.context().setOffline(true);
    await guest.reload();

    await expect(text(guest, /offline/i)).toBeVisible();
    await row(guest, COMPLAINT).click();
    await expect(guest.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('an upgrade leaves an open page working, and shows on a later load', async ({ page }) => {
    const folder = await mkdtemp(join(tmpdir(), 'quietword-web-'));
    await cp(WEB_DIR, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const server = await startServer({ WEB_DIR: folder });
    try {
        await page.goto(server.url);
        await appIsKept(page);
        await appendFile(join(folder, 'index.html'), '<i id="second-release"></i>');
        for (const file of await glob('**/SignUp-*.js', { cwd: folder, absolute: true })) await rm(file);
        await buildServiceWorker(folder);
        await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

        await page.evaluate(async () => {
            const upgraded = new Promise((done) => navigator.serviceWorker.addEventListener('controllerchange', done));
            await (await navigator.serviceWorker.ready).update();
            await upgraded;
        });
        await button(page, 'Create account').click();
        await expect(page.getByRole('radio', { name: 'Business' })).toBeVisible();
        await expect(page.locator('#second-release')).toHaveCount(0);

        await page.goto(server.url);
        await expect(page.locator('#second-release')).toHaveCount(1);
    } finally {
        await server.stop();
        await rm(folder, { recursive: true });
    }
});

test("a browser that keeps release 0.2.0 gets a spot's card at the first scan, and from then on", async ({ page }) => {
    const folder = await mkdtemp(join(tmpdir(), 'quietword-web-'));
    await cp(WEB_DIR, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    // That worker answered every address with its app, which sent one that it didn't know to its sign-in screen.
    const oldApp = `<script>history.replaceState(null, '', '/sign-in?next=' + encodeURIComponent(location.pathname))</script>`;
    await writeFile(
        join(folder, 'serviceWorker.js'),
        `oninstall = (event) => event.waitUntil(caches.open('0a1b2c'));
        onactivate = () => clients.claim();
        onfetch = (event) => event.request.mode === 'navigate' &&
            event.respondWith(new Response(${JSON.stringify(oldApp)}, { headers: { 'content-type': 'text/html' } }));`
    );
    const server = await startServer({ WEB_DIR: folder });
    try {
        await page.goto(server.url);
        await appIsKept(page);
        await buildServiceWorker(folder);

        const card = `${server.url}/c/UNKNOWN123`;
        await page.goto(card);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page).toHaveURL(card);
        await appIsKept(page);
        expect((await page.reload())?.fromServiceWorker()).toBe(false);
        expect((await page.goto(server.url))?.fromServiceWorker()).toBe(true);
    } finally {
        await server.stop();
        await rm(folder, { recursive: true });
    }
});

test('a screen that fails to draw says so, and the other tabs still work', async ({ seed, open }) => {
    const guest = await open(await seed.consumer());
    await guest.route('**/api/v1/rewards*', (route) => route.fulfill({ json: { items: [null], nextCursor: null } }));
    await guest.reload();

    await openTab(guest, 'Wallet');
    await expect(text(guest, "This screen couldn't be shown.")).toBeVisible();

    await openTab(guest, 'Settings');
    await expect(button(guest, 'Sign out')).toBeVisible();
});
