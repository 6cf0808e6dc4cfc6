import { expect, type Locator, type Page } from '@playwright/test';

import { test as base } from '../support/fixtures';
import { moveTo, radio } from '../support/rating';
import { button, field, openTab, row, text } from '../support/screens';
import { northOf, seedAt } from '../support/seed';

const SHOPS = { Bakery: 0, Florist: 120, Library: 1500, Gallery: -1500, Museum: -1500 };

/** Shops along a line from south to north, and a guest at the bakery. */
const test = base.extend<{ guest: Page }>({
    async guest({ server, seed, open, here }, use) {
        const manager = await seed.manager();
        for (const [name, metres] of Object.entries(SHOPS)) {
            await seedAt(server, northOf(here, metres)).place(manager, name);
        }
        await use(await open(await seed.consumer()));
    }
});

const pin = (guest: Page, name: string) =>
    guest.getByRole('group', { name: 'Map' }).getByRole('button', { name, exact: true });
const preview = (guest: Page, name: string | RegExp) => guest.getByRole('group', { name });

async function middleOf(locator: Locator) {
    await locator.waitFor();
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

test('the card follows a walk next door, but not a wandering fix', async ({ guest, here }) => {
    const card = guest.getByRole('heading', { name: "You're at" });
    await expect(card).toContainText('Bakery');

    await moveTo(guest, northOf(here, 70), 30);
    await expect(row(guest, 'Florist Sample Street')).toContainText('50 m');
    await expect(card).toContainText('Bakery');
    await moveTo(guest, northOf(here, 120));
    await expect(card).toContainText('Florist');

    await button(guest, 'Somewhere else?').click();
    await guest.getByRole('dialog').getByRole('button', { name: 'Bakery' }).click();
    await expect(card).toContainText('Bakery');
});

test('a cluster opens, one building is stepped through, and a preview leads to its place', async ({ guest }) => {
    const [near, far] = [pin(guest, 'Places here: 2').first(), pin(guest, 'Places here: 2').last()];
    await far.click();
    const first = await preview(guest, /Gallery|Museum/).getAttribute('aria-label');
    await far.click();
    await expect(preview(guest, first === 'Gallery' ? 'Museum' : 'Gallery')).toBeVisible();
    await button(guest, 'Close').click();
    await expect(far).toBeFocused();

    await near.click();
    await pin(guest, 'Florist').click();
    await preview(guest, 'Florist').getByRole('button').click();
    await expect(guest.getByRole('heading', { name: 'Florist', exact: true })).toBeVisible();
});

test('the map is dragged, also by a pin, and zoomed, pinched and reset', async ({ guest }) => {
    const library = pin(guest, 'Library');
    const start = await middleOf(library);
    const you = await middleOf(guest.getByRole('img', { name: 'Your location' }));
    const expectAt = (x: number, y: number) =>
        expect.poll(() => middleOf(library)).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

    await guest.mouse.move(start.x, start.y);
    await guest.mouse.down();
    await guest.mouse.move(start.x - 80, start.y + 40, { steps: 8 });
    await guest.mouse.up();
    await expectAt(start.x - 80, start.y + 40);
    await expect(preview(guest, 'Library')).toHaveCount(0);

    await button(guest, 'Reset the map').click();
    await button(guest, 'Zoom out').click();
    await expectAt(start.x, (start.y + you.y) / 2);

    const touch = await guest.context().newCDPSession(guest);
    const fingers = (type: 'touchStart' | 'touchMove', apart: number) =>
        touch.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [-1, 1].map((side, id) => ({ id, x: you.x + side * apart, y: you.y }))
        });
    await fingers('touchStart', 50);
    for (const apart of [70, 85, 100]) await fingers('touchMove', apart);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expectAt(start.x, start.y);
});

test('search and the kind filter also work on the saved places', async ({ guest }) => {
    await expect(row(guest, 'Library Sample Street')).toBeVisible();
    await guest.waitForFunction(() => performance.getEntries().some(({ name }) => name.includes('/place-details')));
    await guest.context().setOffline(true);

    await field(guest, 'Search places').fill('LIBR');
    await expect(row(guest, 'Sample Street')).toHaveText([/Library/]);
    await radio(guest, 'Event').click();
    await expect(text(guest, 'No places match')).toBeVisible();
});

test('the plot names its pins, shows those in view, and searches where it was moved to', async ({
    server,
    seed,
    open,
    here
}) => {
    const manager = await seed.manager();
    await seedAt(server, northOf(here, 8000)).place(manager, 'Sample Mill');
    const guest = await open(await seed.consumer());
    const map = guest.getByRole('group', { name: 'Map' });
    await expect(text(guest, 'No places within 5 km')).toBeVisible();

    const { x, y } = await middleOf(map);
    await guest.mouse.move(x, y - 60);
    await guest.mouse.down();
    await guest.mouse.move(x, y + 60, { steps: 6 });
    await guest.mouse.up();
    await expect(pin(guest, 'Sample Mill')).toBeVisible();
    await expect(map).toContainText('Sample Mill');

    await button(guest, 'Search here').click();
    await expect(row(guest, 'Sample Mill Sample Street')).toContainText('8 km');
    await button(guest, 'Back to your location').click();
    await expect(text(guest, 'No places within 5 km')).toBeVisible();
});

test('a city is named in an empty result, and a search word leaves with its field', async ({ server, seed, open }) => {
    await seedAt(server, { lat: 59.913, lng: 10.746 }).place(await seed.manager(), 'Sample Fjord Café');
    const guest = await open(await seed.consumer());
    await guest.context().clearPermissions();
    await guest.reload();
    const chooseCity = async (name: string) => {
        await field(guest, 'City or postal code').fill(name);
        await row(guest, `${name}, Norway`).first().click();
    };

    await chooseCity('Bergen');
    await expect(text(guest, /No places within \W?5 km\W? of \W?Bergen/)).toBeVisible();
    await field(guest, 'Search places').fill('sushi');
    await expect(text(guest, 'No places match')).toBeVisible();
    await button(guest, /Around/).click();
    await chooseCity('Oslo');
    await expect(row(guest, 'Sample Fjord Café Sample Street')).toBeVisible();
});

test('a suspended place leaves the list, also offline, and an average follows', async ({ seed, open }) => {
    const manager = await seed.manager();
    const [kept, gone] = [await seed.place(manager, 'Sample Deli'), await seed.place(manager, 'Sample Diner')];
    const guest = await open(await seed.consumer());
    await expect(row(guest, 'Sample Street')).toHaveCount(2);
    await guest.waitForFunction(() => performance.getEntries().some(({ name }) => name.includes('/place-details')));

    await openTab(guest, 'Wallet');
    await seed.call(await seed.operator(), 'POST', `/places/${gone.id}/review`, { status: 'suspended' });
    for (const score of [3, 4, 5]) await seed.rating(await seed.consumer(), kept, { score });
    await openTab(guest, 'Nearby');
    await expect(row(guest, 'Sample Street')).toHaveText([/Deli.*Average \W?4/]);

    await guest.context().setOffline(true);
    await field(guest, 'Search places').fill('diner');
    await expect(text(guest, 'No places match')).toBeVisible();
});

test('paging that failed offline goes on with the connection', async ({ server, seed, open, here }) => {
    const [manager, operator] = [await seed.manager(), await seed.operator()];
    for (let n = 1; n <= 52; n++) {
        const { id } = await seedAt(server, northOf(here, 300 + 10 * n)).pendingPlace(manager, `Stall ${n}`);
        await seed.call(operator, 'POST', `/places/${id}/review`, { status: 'active' });
    }
    const guest = await open(await seed.consumer());
    const scrollTo = (name: string) =>
        expect(async () => {
            await guest.mouse.wheel(0, 1500);
            await expect(row(guest, `${name} Sample Street`)).toBeInViewport({ timeout: 300 });
        }).toPass();
    await row(guest, 'Stall 1 Sample Street').hover();
    await guest.context().setOffline(true);
    await scrollTo('Stall 50');
    await guest.waitForEvent('requestfailed', (request) => request.url().includes('cursor='));

    await guest.context().setOffline(false);
    await scrollTo('Stall 52');
});
