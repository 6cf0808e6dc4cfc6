import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, field, openTab, row, text } from '../support/screens';
import { COMPLAINT, newEmail, northOf, PASSWORD } from '../support/seed';

test("check 1: a new business's place is pending, and consumers can't find it", async ({ seed, open }) => {
    const manager = await open(null);
    await button(manager, 'Create account').click();
    await manager.getByRole('radio', { name: 'Business' }).click();
    await field(manager, 'Your name').fill('Sample Manager');
    await field(manager, 'E-mail').fill(newEmail());
    await field(manager, 'Password').fill(PASSWORD);
    await button(manager, 'Create account').click();

    await expect(text(manager, 'Add your first place')).toBeVisible();
    await button(manager, 'Add a place').last().click();
    await field(manager, 'Name').fill('Sample Bakery');
    await field(manager, 'Address').fill('Sample Street 2');
    await button(manager, "I'm there now").click();
    await expect(field(manager, 'Map link or coordinates')).not.toBeEmpty();
    await button(manager, 'Save').click();
    await expect(button(manager, 'Save')).toBeHidden();
    await openTab(manager, 'My Places');
    await expect(row(manager, 'Sample Bakery')).toContainText('Pending');

    const approved = await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await expect(row(guest, approved.name).first()).toBeVisible();
    await expect(text(guest, 'Sample Bakery')).toHaveCount(0);
    await guest.getByPlaceholder('Search places').fill('Bakery');
    await expect(text(guest, 'No places match')).toBeVisible();
});

test('check 2: an approved place shows on Nearby within 5 km', async ({ seed, open, here }) => {
    const place = await seed.pendingPlace(await seed.manager(), 'Sample Library');
    const guest = await open(await seed.consumer(), { at: northOf(here, 4000) });
    await expect(text(guest, 'No places within 5 km')).toBeVisible();

    const operator = await open(await seed.operator(), { wide: true });
    await operator.getByPlaceholder('Search places').fill(place.name);
    await expect(text(operator, place.name)).toBeVisible();
    await expect(button(operator, 'Approve')).toHaveCount(1);
    await button(operator, 'Approve').click();
    await expect(text(operator, 'No places here')).toBeVisible();

    await openTab(guest, 'Wallet');
    await openTab(guest, 'Nearby');
    await expect(row(guest, place.name).filter({ hasText: '4 km' })).toBeVisible();
});

test('check 3: 500 m away, Rate now is disabled and the distance shows', async ({ seed, open, here }) => {
    const place = await seed.place(await seed.manager());
    const guest = await open(await seed.consumer(), { at: northOf(here, 500) });

    await row(guest, place.name).filter({ hasText: '500 m' }).click();

    await expect(text(guest, 'You are 500 m away.')).toBeVisible();
    await expect(button(guest, 'Rate now')).toBeDisabled();
});

test('check 12: others see no feedback text, and an average only from 3 ratings', async ({ seed, open, here }) => {
    const place = await seed.place(await seed.manager());
    for (const score of [2, 3]) await seed.rating(await seed.consumer(), place, { score });
    const guest = await open(await seed.consumer(), { at: northOf(here, 500) });
    await row(guest, place.name).filter({ hasText: '500 m' }).click();
    await expect(text(guest, 'Too few ratings for an average')).toBeVisible();
    await expect(guest.locator('body')).not.toContainText('2.5');

    await seed.rating(await seed.consumer(), place, { score: 5 });
    await guest.reload();

    await expect(text(guest, '3.3')).toBeVisible();
    await expect(text(guest, '3 ratings')).toBeVisible();
    await expect(guest.locator('body')).not.toContainText(COMPLAINT);
});
