import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, field, openTab, text } from '../support/screens';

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
    await expect(text(guest, /^Redeemed$/)).toBeVisible();

    await button(till, 'Next code').click();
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
