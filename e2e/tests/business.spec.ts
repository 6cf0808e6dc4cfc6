import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, field, openTab, row, text } from '../support/screens';

test('check 8: a reward is redeemed once, and is then "Already used."', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    await seed.lastAutomaticOffer(manager, place);
    const { code } = (await seed.rating(consumer, place)).reward!;
    const guest = await open(consumer);
    await openTab(guest, 'Wallet');
    await expect(text(guest, 'Ready to use')).toBeVisible();
    const till = await open(manager);
    await openTab(till, 'Redeem');

    await field(till, 'Reward code').fill(code);
    await button(till, 'Redeem').click();
    await expect(text(till, 'Redeemed. Give the guest:')).toBeVisible();
    await expect(text(guest, /^Redeemed on /)).toBeVisible();

    await field(till, 'Reward code').fill(code);
    await button(till, 'Redeem').click();
    await expect(text(till, 'Already used.')).toBeVisible();
});

test('check 10: the CSV of 7 days has one row a day', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    await seed.rating(await seed.consumer(), place);
    await seed.rating(await seed.consumer(), place, { score: 5, opinionType: 'praise', recommend: true });
    const panel = await open(manager, { wide: true });
    await openTab(panel, 'Reports');

    await panel.getByRole('radio', { name: '7 days' }).click();
    const [download] = await Promise.all([panel.waitForEvent('download'), button(panel, 'Export CSV').click()]);

    const [header, ...days] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
    expect(header).toBe('date,count,average,recommend_rate,complaint_share,place');
    expect(new Set(days.map((day) => day.split(',')[0])).size).toBe(7);
    expect(days.map((day) => day.split(',').slice(1, 5).join()).sort()).toEqual([
        ...Array(6).fill('0,,,'),
        '2,3.5,0.5,0.5'
    ]);
});

test('after a lost reply, the retry tells what to hand over and when it was used', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    await seed.lastAutomaticOffer(manager, place);
    const { code } = (await seed.rating(await seed.consumer(), place)).reward!;
    const till = await open(manager);
    await openTab(till, 'Redeem');
    await till.route('**/rewards/redeem', (route) => route.fetch().then(() => route.abort()), { times: 1 });

    await field(till, 'Reward code').fill(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
    await button(till, 'Redeem').click();
    await expect(till.getByRole('alert')).toContainText("Can't reach the server.");
    await button(till, 'Redeem').click();

    await expect(till.getByRole('alert')).toContainText(/Already used\.Redeemed on .*Free coffee/);
});

test('a Wallet that was never opened shows its reward offline', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    await seed.lastAutomaticOffer(manager, place);
    const { code } = (await seed.rating(consumer, place)).reward!;
    const guest = await open(consumer, { keepsApp: true });
    await expect.poll(() => guest.evaluate(() => JSON.stringify(localStorage))).toContain(code);
    await guest.evaluate(() => navigator.serviceWorker.ready.then(() => true));

    await guest.context().setOffline(true);
    await guest.reload();
    await openTab(guest, 'Wallet');
    await row(guest, code).click();

    await expect(guest.getByRole('dialog').getByRole('img', { name: 'QR code' })).toBeVisible();
});

test("a chart tells each day's value to a pointer and to the arrow keys", async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const panel = await open(manager);
    await openTab(panel, 'Reports');
    await panel.getByRole('radio', { name: '90 days' }).click();
    const [average, complaints] = ['Average score', 'Complaint share'].map((name) =>
        panel.getByRole('slider', { name })
    );
    await expect(average).toHaveAttribute('aria-valuetext', /: No ratings$/);

    await seed.rating(await seed.consumer(), place);
    await expect(average).toHaveAttribute('aria-valuetext', /: 2\.0$/);
    await average.click({ position: { x: 1, y: 40 } });
    await expect(complaints).toHaveAttribute('aria-valuenow', '0');
    await average.press('ArrowRight');
    await expect(complaints).toHaveAttribute('aria-valuenow', '1');
    await average.press('End');
    await expect(text(panel, /: 100%$/)).toBeVisible();
});

test("a German device's CSV has semicolons and decimal commas, and the place's name", async ({ seed, open }) => {
    const manager = await seed.manager('de');
    const place = await seed.place(manager, 'Sample: Café/Bar');
    for (const score of [3, 4]) await seed.rating(await seed.consumer(), place, { score });
    const panel = await open(manager);
    await openTab(panel, 'Berichte');

    const [download] = await Promise.all([panel.waitForEvent('download'), row(panel, 'CSV').click()]);

    expect(download.suggestedFilename()).toMatch(/^Sample-Caf.-Bar-[\d-]{10}-7-days\.csv$/);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffdate;count;.*;2;3,5;0;1;Sample: Café/s);
});

test('Reports cover all places, export each feedback, and keep their choices over a reload', async ({ seed, open }) => {
    const manager = await seed.manager();
    for (const place of [await seed.place(manager), await seed.place(manager, 'Sample Bar')])
        await seed.rating(await seed.consumer(), place, { phraseKeys: ['problem.cold'] });
    const panel = await open(manager, { wide: true });
    await openTab(panel, 'Reports');
    const coldFood = text(panel, 'Cold food').locator('../..');
    await expect(coldFood).toHaveText('Cold food2');

    const [download] = await Promise.all([
        panel.waitForEvent('download'),
        button(panel, 'Export all feedback').click()
    ]);
    expect((await readFile(await download.path(), 'utf8')).match(/,Cold food,The soup was cold\.,/g)).toHaveLength(2);

    for (const name of ['Sample Bar', '30 days']) await panel.getByRole('radio', { name }).click();
    await expect(panel).toHaveURL(/days=30/);
    await panel.reload();
    for (const name of ['Sample Bar', '30 days']) await expect(panel.getByRole('radio', { name })).toBeChecked();
    await expect(coldFood).toHaveText('Cold food1');
});
