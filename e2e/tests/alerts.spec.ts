import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, field, openTab, row, text } from '../support/screens';
import { COMPLAINT, newEmail, PASSWORD } from '../support/seed';
import { joinPushService } from '../support/webPush';

test('a manager turns alerts on, tests them, is pushed a complaint, and a tap opens it', async ({
    seed,
    open,
    server
}) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const page = await open(manager, { keepsApp: true });
    const browser = await joinPushService(page, server);
    await page.goto(`${server.url}/settings/notifications`);
    await expect(text(page, 'Notifications are not turned on')).toBeVisible();
    await browser.allowWhenAsked();
    await button(page, 'Turn on').click();
    await expect(text(page, 'This device will be notified.')).toBeVisible();

    await button(page, 'Send a test').click();
    expect((await browser.deliverNext()).publicKey).toBe(await browser.subscribedWith());
    await expect.poll(browser.shown).toEqual(['Quietword: Notifications work on this device.']);
    await browser.tap();

    const { feedback } = await seed.rating(await seed.consumer(), place);
    await browser.deliverNext();
    await expect.poll(browser.shown).toEqual([`${place.name}: 2 stars\nYou have new feedback.`]);
    await browser.tap();
    await expect(page).toHaveURL(new RegExp(`/thread/${feedback.id}`));
    await expect(text(page, COMPLAINT)).toBeVisible();

    await page.goto(`${server.url}/settings`);
    await row(page, 'Sign out').click();
    await expect.poll(browser.subscribedWith).toBeNull();
});

test("a card's guest is pushed the reply without downloading the app, and a tap opens the card's thread", async ({
    seed,
    page,
    server
}) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const spots = await seed.call<any>(manager, 'POST', `/places/${place.id}/spots`, { kind: 'table', labels: ['12'] });
    const browser = await joinPushService(page, server);
    await page.goto(`${server.url}/c/${spots.items[0].code}`);
    await page.getByRole('button', { name: 'Send someone' }).click();
    await page.getByRole('button', { name: /^Send/ }).last().click();
    await browser.allowWhenAsked();
    await button(page, 'Turn on').click();
    await expect.poll(browser.subscribedWith).not.toBeNull();
    await page.waitForLoadState('networkidle');

    const [call] = await seed.list<any>(manager, '/feedback');
    await seed.call(manager, 'POST', `/feedback/${call.id}/take`, {});
    await page.goto(`${server.url}/api/v1/health`);
    await browser.deliverNext();
    await expect.poll(browser.shown).toEqual([`${place.name}: Someone is taking care of it.`]);
    expect(await page.evaluate(() => caches.keys())).toEqual([]);
    await page.goto(`${server.url}${await browser.tap({ withPagesClosed: true })}`);
    await expect(text(page, 'Sample Manager').first()).toBeVisible();
    expect(
        await page.evaluate(() => performance.getEntriesByType('resource').some(({ name }) => name.includes('_expo')))
    ).toBe(false);
});

test('an open Inbox rings for a problem but not for praise or off duty, and can keep the screen on', async ({
    seed,
    open,
    server
}) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const page = await open(manager);
    await page.addInitScript(() => {
        const counts = Object.assign(window, { chimes: 0, buzzes: 0, locks: 0 });
        OscillatorNode.prototype.start = () => void counts.chimes++;
        OscillatorNode.prototype.stop = () => undefined;
        navigator.vibrate = () => Boolean(++counts.buzzes);
        navigator.wakeLock.request = async () => (counts.locks++, { release: () => counts.locks-- }) as any;
    });
    await page.goto(`${server.url}/settings/notifications`);
    await page.getByRole('switch', { name: 'Keep the screen on' }).click();
    await page.reload();
    await expect.poll(() => page.evaluate('locks')).toBe(1);
    await openTab(page, 'Inbox');
    async function ringsAfter(fields: object, words: string) {
        await seed.rating(await seed.consumer(), place, { ...fields, text: words });
        await expect(row(page, words)).toBeVisible();
        return page.evaluate('[chimes, buzzes]');
    }
    expect(await ringsAfter({ score: 5, opinionType: 'praise' }, 'Lovely')).toEqual([0, 0]);
    expect(await ringsAfter({}, 'No napkins')).toEqual([1, 1]);

    await openTab(page, 'Settings');
    await button(page, 'Back').click();
    await page.getByRole('switch', { name: 'On duty' }).click();
    await openTab(page, 'Inbox');
    await expect(text(page, "You're off duty.")).toBeVisible();
    expect(await ringsAfter({}, 'No forks')).toEqual([1, 1]);
});

test("an iPhone's manager is led to the Home Screen, where the app can be installed", async ({
    seed,
    open,
    server
}) => {
    const manager = await seed.manager();
    await seed.place(manager);
    const page = await open(manager);
    await page.addInitScript(() => {
        Reflect.deleteProperty(window, 'PushManager');
        Object.defineProperties(navigator, { standalone: { value: false }, maxTouchPoints: { value: 5 } });
    });
    await page.goto(`${server.url}/inbox`);
    await expect(text(page, 'Add to Home Screen')).toBeVisible();

    const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
    const { display, icons } = JSON.parse(data!);
    expect([errors, display]).toEqual([[], 'standalone']);
    for (const { src } of icons) expect((await fetch(server.url + src)).headers.get('content-type')).toBe('image/png');
});

test('a newcomer joins by the link, has three tabs, and loses the Inbox when removed', async ({
    seed,
    open,
    server
}) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    await seed.rating(await seed.consumer(), place);
    const owner = await open(manager);
    await owner.goto(`${server.url}/places/${place.id}/team`);
    await button(owner, 'Invite someone').click();
    const link = await text(owner, '/join?token=').innerText();

    const member = await open(null);
    await member.goto(link);
    await expect(text(member, place.name)).toBeVisible();
    await button(member, 'Create account').click();
    await field(member, 'Your name').fill('Sample Waiter');
    await field(member, 'E-mail').fill(newEmail());
    await field(member, 'Password').fill(PASSWORD);
    await button(member, 'Create account').click();
    await button(member, 'Join the team').dblclick();
    await expect(row(member, COMPLAINT)).toBeVisible();
    await expect(member.getByRole('tab')).toHaveCount(3);
    await member.goto(server.url);
    await expect(row(member, COMPLAINT)).toBeVisible();

    await expect(text(owner, 'has joined.')).toBeVisible();
    const waiter = owner.getByRole('group', { name: 'Sample Waiter' });
    await expect(waiter).toContainText(/On duty.*Can't be reached/);
    await waiter.getByRole('button', { name: 'Remove' }).click();
    await owner.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
    await expect(waiter).toHaveCount(0);
    await expect(row(member, COMPLAINT)).toHaveCount(0);
    await expect(member.getByRole('tab')).toHaveCount(5);

    await member.goto(link);
    await expect(text(member, 'This invitation has expired or was already used.')).toBeVisible();
});

test('a member can add a place of their own, and leave the team', async ({ seed, open }) => {
    const [manager, member] = [await seed.manager(), await seed.manager()];
    const place = await seed.place(manager);
    const { token } = await seed.call<any>(manager, 'POST', `/places/${place.id}/invitations`);
    await seed.call(member, 'POST', '/invitations/accept', { token });
    const page = await open(member);
    await expect(page.getByRole('tab')).toHaveCount(3);

    await openTab(page, 'Settings');
    await row(page, 'Add a place of your own').click();
    await expect(page).toHaveURL(/places\/new/);
    await openTab(page, 'Settings');
    await button(page, 'Leave').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
    await expect(button(page, 'Leave')).toHaveCount(0);
    expect(await seed.list(manager, `/places/${place.id}/members`)).toEqual([]);
});
