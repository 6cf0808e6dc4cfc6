import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { test } from '../support/fixtures';

test.describe.configure({ timeout: 300_000 });

async function expectAccessible(page: Page, paths: string[]) {
    for (const path of paths) {
        await page.goto(new URL(path, page.url()).href);
        await page.getByRole('heading').first().waitFor();
        await page.waitForLoadState('networkidle');
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
            .soft(
                serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                path
            )
            .toEqual([]);
    }
}

test("axe finds nothing serious on a consumer's screens", async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const [rated, { id }] = [await seed.place(manager), await seed.place(manager, 'Sample Bakery')];
    await seed.lastAutomaticOffer(manager, rated);
    const { feedback } = await seed.rating(consumer, rated);
    const settings = ['', '/profile', '/password', '/notifications', '/delete-account'].map((end) => `/settings${end}`);
    const thread = [`/thanks/${feedback.clientId}`, `/thread/${feedback.id}`, `/thread/${feedback.id}/edit`];
    await expectAccessible(await open(consumer), [
        '/nearby',
        `/place/${id}`,
        `/place/${id}/rate`,
        '/feedback',
        '/wallet',
        ...thread,
        ...settings
    ]);
});

test("axe finds nothing serious on a manager's, the operator's and the sign-in screens", async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const { feedback } = await seed.rating(await seed.consumer(), place);
    const ofPlace = ['', '/edit', '/questions', '/offers', '/offers/new', '/card'].map(
        (end) => `/places/${place.id}${end}`
    );
    await expectAccessible(await open(manager, { wide: true }), [
        '/places',
        ...ofPlace,
        `/thread/${feedback.id}`,
        '/reports',
        '/redeem'
    ]);
    await expectAccessible(await open(await seed.operator()), [
        '/operator/places',
        '/operator/flags',
        '/operator/users'
    ]);
    await expectAccessible(await open(null), ['/sign-in', '/sign-up', '/request-link', '/privacy']);
});

for (const [language, ahead] of [
    ['en', 'ArrowRight'],
    ['ar', 'ArrowLeft']
]) {
    test(`arrow keys move through the stars and the tabs, in ${language}`, async ({ seed, open }) => {
        await seed.place(await seed.manager());
        const guest = await open(await seed.consumer(language));
        const stars = guest.getByRole('radiogroup').filter({ has: guest.getByRole('radio', { name: '5' }) });
        await stars.getByRole('radio').first().focus();
        await guest.keyboard.press(ahead);
        await expect(stars.getByRole('radio').nth(1)).toBeFocused();

        await guest.getByRole('tab').first().focus();
        await guest.keyboard.press('ArrowUp');
        await expect(guest.getByRole('tab').last()).toBeFocused();
        await guest.keyboard.press('Space');
        await expect(guest).toHaveURL(/\/settings$/);
    });
}

test('the Tab key stays out of a tab that was left', async ({ seed, open }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await expect(guest.getByRole('radio', { name: '2 stars' })).toBeVisible();
    await guest.getByRole('tab', { name: 'Wallet' }).click();

    for (let presses = 0; presses < 12; presses++) {
        await guest.keyboard.press('Tab');
        await expect(guest.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
});
