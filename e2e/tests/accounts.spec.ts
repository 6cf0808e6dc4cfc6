import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { mailedCode, mailedLink } from '../support/links';
import { button, field, openTab, openThread, row, text } from '../support/screens';
import { COMPLAINT, newEmail, PASSWORD } from '../support/seed';

import type { Session } from '@quietword/contract';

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
    await expect(text(page, email)).toBeVisible();
    await button(page, 'Sign in').click();
    await page.getByRole('radio', { name: 'Business' }).click();
    await button(page, 'Continue').click();
    await expect(field(page, 'Your name')).toBeFocused();
    await field(page, 'Your name').fill('Sample Manager');
    await button(page, 'Continue').click();
    await field(page, 'New password').fill(PASSWORD);
    await button(page, 'Save').click();
    await expect(heading(page, 'My Places')).toBeVisible();
    await openTab(page, 'Settings');
    await expect(row(page, 'Sign out')).toBeVisible();

    const other = await open(null);
    await other.goto(link);
    await expect(text(other, 'This link has expired or was already used.')).toBeVisible();
    await button(other, 'Cancel').click();
    await signIn(other, ` ${email.toUpperCase()}`, PASSWORD);
    await expect(heading(other, 'My Places')).toBeVisible();
});

test('a link and its name open an unconfirmed account alone, at the thread that was asked for', async ({
    seed,
    open,
    server
}) => {
    const consumer = await seed.consumer();
    const { email } = consumer.user;
    const { feedback } = await seed.rating(consumer, await seed.place(await seed.manager()));
    const earlier = await open(consumer);
    await expect(heading(earlier, 'Nearby')).toBeVisible();

    const page = await open(null);
    await page.goto(`${server.url}/thread/${feedback.id}`);
    await button(page, 'Sign in with an e-mail link').click();
    await field(page, 'E-mail').fill(email);
    await button(page, 'Send link').click();
    await expect(text(page, 'We sent a link to')).toBeVisible();
    await page.goto(await mailedLink(server, email));
    await button(page, 'Sign in').click();
    await field(page, 'Your name').fill('Somebody else');
    await button(page, 'Open my account').click();
    await expect(field(page, 'Your name')).toHaveAccessibleDescription(/Tries left: \W?2/);
    await field(page, 'Your name').fill(consumer.user.displayName);
    await field(page, 'Your name').press('Enter');
    await button(page, 'Not now').click();
    await expect(text(page, COMPLAINT).last()).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/thread/${feedback.id}`));

    await expect(text(earlier, 'You were signed out.')).toBeVisible();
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
    await expect(text(page, 'You were signed out.')).toBeHidden();
    await expect.poll(stored).not.toContain(manager.user.id);

    await page.context().setOffline(false);
    await page.reload();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(() => seed.call(manager, 'GET', '/me').catch(String)).toContain('401');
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
    await expect(row(guest, 'Free coffee')).toContainText('This place has left Quietword');
    await expect(guest.getByRole('img', { name: 'QR code' })).toBeHidden();
});

test('a stored refresh token moves to the cookie, which outlives all that scripts stored', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    const page = await open(consumer);
    const readable = () => page.evaluate(() => JSON.stringify(localStorage) + document.cookie);
    await expect.poll(readable).not.toContain(consumer.refreshToken);

    // As Safari does after a week.
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await expect(heading(page, 'Nearby')).toBeVisible();
    await page.evaluate((userId) => {
        localStorage.setItem('quietword.tokens', JSON.stringify({ userId, sessionToken: 'run-out' }));
    }, consumer.user.id);
    await Promise.all([page.waitForResponse((reply) => reply.url().endsWith('/refresh') && reply.ok()), page.reload()]);
    expect(await readable()).not.toContain('refreshToken');

    await openSetting(page, 'Sign out');
    await expect(button(page, 'Sign in')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Sign in')).toBeVisible();
});

test('a guest uses the whole app, and keeps their thread when they join an account', async ({ seed, open, server }) => {
    const [guest, consumer] = [await seed.call<Session>(null, 'POST', '/auth/guest', {}), await seed.consumer()];
    const { email } = consumer.user;
    await seed.call(consumer, 'POST', '/me/email/confirm', { code: await mailedCode(server, email) });
    await seed.rating(guest, await seed.place(await seed.manager()));
    const page = await open(guest);

    await openSetting(page, 'Add your e-mail');
    await field(page, 'E-mail').fill(email);
    await button(page, 'Send code').click();
    await expect(field(page, '6-digit code')).toBeVisible();
    await page.reload();
    await field(page, '6-digit code').fill(await mailedCode(server, email));
    await expect(row(page, consumer.user.displayName)).toBeVisible();
    await openTab(page, 'My Feedback');
    await expect(row(page, COMPLAINT)).toBeVisible();
});

test('a chosen language follows its account, and not the browser', async ({ seed, open }) => {
    const [first, second] = [await seed.consumer(), await seed.consumer()];
    const page = await open(null);
    await page.getByRole('button', { name: /^Language/ }).click();
    await page.getByRole('radio', { name: /Deutsch/ }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await page.locator('input').first().fill(first.user.email);
    await page.locator('input[type=password]').fill(PASSWORD);
    await page.keyboard.press('Enter');
    await expect.poll(() => seed.call(first, 'GET', '/me')).toMatchObject({ language: 'de', languageChosen: true });

    const other = await open(null);
    await signIn(other, first.user.email, PASSWORD);
    await expect(other.locator('html')).toHaveAttribute('lang', 'de');
    await other.getByRole('tab').last().click();
    await row(other, 'Abmelden').click();
    await signIn(other, second.user.email, PASSWORD);
    await expect(heading(other, 'Nearby')).toBeVisible();
    expect(await seed.call(first, 'GET', '/me')).toMatchObject({ language: 'de' });
    expect(await seed.call(second, 'GET', '/me')).toMatchObject({ language: 'en', languageChosen: false });
});

test('a person downloads their data, and is warned of unsent words before signing out', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    await seed.rating(consumer, await seed.place(await seed.manager()));
    const page = await open(consumer);
    await openThread(page, 'My Feedback', COMPLAINT);
    await page.getByRole('textbox').fill('Not sent yet');
    await button(page, 'Back').click();

    const [download] = await Promise.all([page.waitForEvent('download'), openSetting(page, 'Download my data')]);
    expect(JSON.parse(await readFile(await download.path(), 'utf8')).feedback).toMatchObject([{ text: COMPLAINT }]);
    await row(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText("hasn't been sent");
});

test('a business that signed in long ago gives its password before it can be deleted', async ({ seed, open }) => {
    const page = await open(await seed.manager());
    // What the server says once ten minutes have passed.
    const json = { places: 0, unredeemedRewards: 0, needsSignIn: true };
    await page.route('**/me/deletion', (route) => route.fulfill({ json }), { times: 1 });
    await openSetting(page, 'Delete account');
    await button(page, 'Delete account').click();
    await expect(text(page, 'Sign in again to do this.')).toBeVisible();

    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Sign in').click();
    await button(page, 'Delete account').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'Your account has been deleted.')).toBeVisible();
});

test('an invitation survives signing up by link, which asks for no role', async ({ seed, open, server }) => {
    const [manager, email] = [await seed.manager(), newEmail()];
    const place = await seed.place(manager);
    const { token } = await seed.call<{ token: string }>(manager, 'POST', `/places/${place.id}/invitations`, {});
    const page = await open(null);
    await page.goto(`${server.url}/request-link?next=${encodeURIComponent(`/join?token=${token}`)}`);
    await field(page, 'E-mail').fill(email);
    await button(page, 'Send link').click();
    await expect(text(page, 'We sent a link to')).toBeVisible();

    await page.goto(await mailedLink(server, email));
    await button(page, 'Sign in').click();
    await field(page, 'Your name').fill('Sample Waiter');
    await expect(page.getByRole('radio')).toHaveCount(0);
    await button(page, 'Continue').click();
    await button(page, 'Not now').click();
    await expect(text(page, place.name).first()).toBeVisible();
});
