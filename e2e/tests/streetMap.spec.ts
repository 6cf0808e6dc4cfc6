import { fileURLToPath } from 'node:url';

import { expect, type Page } from '@playwright/test';

import { test as base } from '../support/fixtures';
import { button, field, row, text } from '../support/screens';
import { northOf, PASSWORD, seedAt } from '../support/seed';
import { startServer } from '../support/server';

import type { Session } from '@quietword/contract';

const STAND_IN = fileURLToPath(new URL('../support/googleMapsStandIn.js', import.meta.url));

const test = base.extend<{ openWithMap: (session: Session, script?: 'refuses' | 'missing') => Promise<Page> }>({
    server: [
        async ({}, use) => {
            const server = await startServer({ GOOGLE_MAPS_WEB_KEY: 'sample-key', GOOGLE_MAPS_MAP_ID: 'sample-map' });
            await use(server);
            await server.stop();
        },
        { scope: 'worker', timeout: 120_000 }
    ],
    // Starts on a screen without a map, so that no request for Google's script comes before the stand-in is in place.
    openWithMap: ({ open }, use) =>
        use(async (session, script) => {
            const page = await open(null);
            await page.route('https://maps.googleapis.com/**', (route) =>
                script === 'missing' ? route.abort() : route.fulfill({ path: STAND_IN })
            );
            if (script === 'refuses') {
                await page.route('**/api/v1/site', async (route) => {
                    const site = await (await route.fetch()).json();
                    await route.fulfill({ json: { ...site, googleMaps: { ...site.googleMaps, key: 'bad-key' } } });
                });
            }
            await field(page, 'E-mail').fill(session.user.email!);
            await field(page, 'Password').fill(PASSWORD);
            await field(page, 'Password').press('Enter');
            return page;
        })
});

test("with a key, Nearby's pins are on Google's map", async ({ server, seed, here, openWithMap }) => {
    const manager = await seed.manager();
    for (const [name, metres] of Object.entries({ Library: 1500, Gallery: -1500, Museum: -1520 })) {
        await seedAt(server, northOf(here, metres)).place(manager, name);
    }
    const guest = await openWithMap(await seed.consumer());
    const map = guest.getByRole('region', { name: 'Stand-in map' });

    await map.getByTitle('Library').click();
    await expect(guest.getByRole('group', { name: 'Library' })).toBeVisible();
    await button(guest, 'Close').click();
    await map.getByTitle('Places here').click();
    await expect(button(guest, 'Search here')).toBeVisible();
});

test('on a street map, a town centres the view and a tap sets the pin', async ({ seed, openWithMap }) => {
    const page = await openWithMap(await seed.manager());
    await button(page, 'Add a place').click();
    await field(page, 'Address').fill('1 Sample Park, Osaka');
    await button(page, 'Find address').click();
    await expect(text(page, 'Only the area was found.')).toBeVisible();
    await expect(field(page, 'Map link or coordinates')).toBeEmpty();

    await page.getByRole('region', { name: 'Stand-in map' }).click();
    await expect(field(page, 'Map link or coordinates')).toHaveValue(/^34\.\d+, 135\.\d+$/);
});

for (const script of ['refuses', 'missing'] as const) {
    test(`the plot takes over when Google's script ${script === 'missing' ? 'is missing' : 'refuses the key'}`, async ({
        seed,
        openWithMap
    }) => {
        const place = await seed.place(await seed.manager());
        const guest = await openWithMap(await seed.consumer(), script);
        await guest.waitForFunction(() => 'google' in window);

        await expect(guest.getByRole('group', { name: 'Map' }).getByRole('button', { name: place.name })).toBeVisible();
        await expect(row(guest, `${place.name} Sample Street`)).toBeVisible();
    });
}
