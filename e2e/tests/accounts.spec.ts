import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { mailedLink } from '../support/links';
import { button, field, openTab, row, text } from '../support/screens';
import { newEmail, PASSWORD } from '../support/seed';

const NEW_PASSWORD = 'another-sample-password';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function signIn(page: Page, email: string, password: string) {
    await field(page, 'E-mail').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
}

async function openSetting(page: Page, name: string) {
    await openTab(page, 'Settings');
    await row(page, name).click();
}

test('a link signs up a new address, asks its role, offers a password, and works once', async ({ open, server }) => {
    const [page, email] = [await open(null), newEmail()];
    await field(page, 'E-mail').fill(email);
    await button(page, 'Sign in with an e-mail link').click();
    await button(page, 'Send link').click();
    await expect(text(page, `We sent a link to`)).toBeVisible();
    const link = await mailedLink(server, email);

    // As a mail scanner does first.
    for (let loads = 0; loads < 3; loads++) await page.goto(link);
    await button(page, 'Sign in').click();
    await page.getByRole('radio', { name: 'Business' }).click();
    await button(page, 'Continue').click();
    await expect(field(page, 'Your name')).toBeFocused();
    await field(page, 'Your name').fill('Sample Manager');
    await button(page, 'Continue').click();
    await field(page, 'New password').fill(PASSWORD);
    await button(page, 'Save').click();
    await expect(heading(page, 'My Places')).toBeVisible();

    const other = await open(null);
    await other.goto(link);
    await button(other, 'Sign in').click();
    await expect(text(other, 'This link has expired or was already used.')).toBeVisible();
    await button(other, 'Cancel').click();
    await signIn(other, ` ${email.toUpperCase()}`, PASSWORD);
    await expect(heading(other, 'My Places')).toBeVisible();
});

test("a known address's first link ends its other sessions and its password", async ({ seed, open, server }) => {
    const consumer = await seed.consumer();
    const { email } = consumer.user;
    const place = await seed.place(await seed.manager());
    const earlier = await open(consumer);
    await expect(heading(earlier, 'Nearby')).toBeVisible();

    const page = await open(null);
    await page.goto(`${server.url}/place/${place.id}`);
    await button(page, 'Sign in with an e-mail link').click();
    await field(page, 'E-mail').fill(email);
    await button(page, 'Send link').click();
    await expect(text(page, 'We sent a link to')).toBeVisible();
    await page.goto(await mailedLink(server, email));
    await button(page, 'Sign in').click();
    await button(page, 'Not now').click();
    await expect(button(page, 'Rate now')).toBeVisible();

    await expect(text(earlier, 'Your session has ended.')).toBeVisible();
    await signIn(earlier, email, PASSWORD);
    await expect(text(earlier, "That e-mail and password don't match.")).toBeVisible();
});

test('the name, the notification switches and the password are saved', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    const page = await open(consumer);
    await openSetting(page, consumer.user.displayName);
    await field(page, 'Your name').fill('Sample Renamed');
    await button(page, 'Save').click();
    await expect(row(page, 'Sample Renamed')).toBeVisible();

    await row(page, 'Notifications').click();
    const mail = page.getByRole('switch', { name: 'E-mail' });
    await mail.click();
    await expect
        .poll(() => seed.call(consumer, 'GET', '/me'))
        .toMatchObject({ displayName: 'Sample Renamed', notifyByMail: false, notifyByPush: true });
    await page.route('**/api/v1/me', (route) => route.abort());
    await mail.click();
    await expect(text(page, "Can't reach the server.")).toBeVisible();
    await expect(mail).not.toBeChecked();
    await page.unrouteAll();

    await openSetting(page, 'Password');
    await field(page, 'Current password').fill('not the password');
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Save').click();
    await expect(field(page, 'Current password')).toHaveAccessibleDescription('This password is wrong.');
    await expect(field(page, 'Current password')).toBeFocused();
    await field(page, 'Current password').fill(PASSWORD);
    await button(page, 'Save').click();
    await row(page, 'Sign out').click();
    await signIn(page, consumer.user.email, NEW_PASSWORD);
    await expect(heading(page, 'Nearby')).toBeVisible();
});

test('signing out works offline, and leaves nothing of the account on the device', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const page = await open(manager, { keepsApp: true });
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain(place.name);
    await openTab(page, 'Settings');
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await page.context().setOffline(true);
    await row(page, 'Sign out').click();

    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(text(page, 'Your session has ended.')).toBeHidden();
    await expect.poll(stored).not.toContain(manager.user.id);
});

test("a manager's deletion counts the open rewards, which then show why they ended", async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    await seed.lastAutomaticOffer(manager, place);
    await seed.rating(consumer, place);
    const [guest, page] = [await open(consumer), await open(manager)];
    await openTab(guest, 'Wallet');
    await expect(row(guest, 'Free coffee')).toContainText('Ready to use');

    await openSetting(page, 'Delete account');
    await button(page, 'Delete account').click();
    await expect(page.getByRole('dialog')).toContainText(/Unredeemed rewards that will stop working: \W?1/);
    await button(page, 'Delete').click();

    await expect(text(page, 'Your account has been deleted.')).toBeVisible();
    await expect(row(guest, 'Free coffee')).toContainText('This place has closed its account');
    await expect(guest.getByRole('img', { name: 'QR code' })).toBeHidden();
});
