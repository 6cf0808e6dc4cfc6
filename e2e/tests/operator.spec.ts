import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, field, openTab, row, text } from '../support/screens';
import { PASSWORD } from '../support/seed';

// The operator sees every test's places, so each is told by its name.
const verdict = (page: Page, about: string, name: string) =>
    page.getByRole('group', { name: about, exact: true }).getByRole('button', { name, exact: true });
const confirm = (page: Page) => page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();

test('a flag is dismissed, or leads to a suspension whose reason the manager sees', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const [fair, unfair] = [await seed.place(manager, 'Sample Florist'), await seed.place(manager, 'Sample Garage')];
    const [operator, owner] = [await open(await seed.operator(), { wide: true }), await open(manager)];
    await expect(row(owner, unfair.name)).toContainText('Active');
    await openTab(owner, 'Settings');
    for (const { id } of [fair, unfair]) await seed.call(consumer, 'POST', `/places/${id}/flags`, { reason: 'Closed' });

    await openTab(operator, 'Flags');
    await verdict(operator, fair.name, 'Dismiss').click();
    await expect(operator.getByRole('group', { name: fair.name })).toBeHidden();
    await verdict(operator, unfair.name, 'Suspend place').click();
    await field(operator, 'Reason, which they will see').fill('No such address.');
    await confirm(operator);
    await expect(operator.getByRole('group', { name: unfair.name })).toBeHidden();

    await openTab(owner, 'My Places');
    await expect(row(owner, fair.name)).toContainText('Active');
    await expect(row(owner, unfair.name)).toContainText(/Suspended.*No such address\./);
    await row(owner, unfair.name).click();
    await expect(text(owner, 'help@example.com')).toBeVisible();
});

test('a suspended user is signed out, and signs in again once restored', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    const { email } = consumer.user;
    const [operator, guest] = [await open(await seed.operator(), { wide: true }), await open(consumer)];
    await openTab(operator, 'Users');
    await operator.getByPlaceholder('Search by name or e-mail').fill(email);
    await expect(button(operator, 'Suspend')).toHaveCount(1);
    await button(operator, 'Suspend').click();
    await confirm(operator);
    await expect(field(operator, 'Reason, which they will see')).toBeFocused();
    await field(operator, 'Reason, which they will see').fill('Threats to staff.');
    await confirm(operator);
    await expect(text(guest, 'Threats to staff.')).toBeVisible();

    await field(guest, 'E-mail').fill(email);
    await field(guest, 'Password').fill(PASSWORD);
    await button(guest, 'Sign in').click();
    await expect(text(guest, 'This account is suspended.')).toBeVisible();

    await button(operator, 'Restore').click();
    await expect(text(operator, 'is restored.')).toBeVisible();
    await button(guest, 'Sign in').click();
    await expect(guest.getByRole('tab', { name: 'Nearby' })).toBeVisible();
});

test('a burst of guests is suspended in one action, and restored in one', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager, 'Sample Besieged');
    for (let count = 0; count < 20; count++) await seed.rating(await seed.call(null, 'POST', '/auth/guest', {}), place);
    const ratings = () => seed.call(manager, 'GET', `/places/${place.id}`);
    const operator = await open(await seed.operator(), { wide: true });

    await openTab(operator, 'Flags');
    await verdict(operator, place.name, 'Suspend group').click();
    await field(operator, 'Reason, which they will see').fill('Made-up ratings.');
    await confirm(operator);
    await expect(operator.getByRole('dialog')).toBeHidden();
    expect(await ratings()).toMatchObject({ ratingCount: 0 });

    await operator.getByRole('radio', { name: 'Suspended groups' }).click();
    await verdict(operator, place.name, 'Restore').click();
    await expect.poll(ratings).toMatchObject({ ratingCount: 20 });
});

test('a double click approves one place, and not also the one that moves up', async ({ seed, open }) => {
    const [manager, operator] = [await seed.manager(), await seed.operator()];
    const twins = [await seed.pendingPlace(manager, 'Sample Twin'), await seed.pendingPlace(manager, 'Sample Twin')];
    const panel = await open(operator, { wide: true });
    await Promise.all([panel.waitForResponse(/q=Twin/), panel.getByRole('textbox').fill('Twin')]);
    await expect(button(panel, 'Approve')).toHaveCount(2);

    await button(panel, 'Approve').first().click();
    await expect(button(panel, 'Approve')).toHaveCount(1);
    await button(panel, 'Approve').hover();
    await panel.mouse.down({ clickCount: 2 });
    await panel.mouse.up({ clickCount: 2 });

    await panel.getByRole('radio', { name: 'Active' }).click();
    await expect(button(panel, 'Approve')).toHaveCount(0);
    await expect(button(panel, 'Suspend').first()).toBeVisible();
    const places = await Promise.all(twins.map(({ id }) => seed.call(manager, 'GET', `/places/${id}`)));
    expect(places.map(({ status }) => status).sort()).toEqual(['active', 'pending']);
    // Other tests share the operator's queue.
    for (const { id } of twins) await seed.call(operator, 'POST', `/places/${id}/review`, { status: 'active' });
});
