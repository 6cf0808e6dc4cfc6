import { expect, test as base } from '@playwright/test';
import { execa } from 'execa';

import spanish from '../../contract/src/phrasebook/languages/es.json' with { type: 'json' };
import { complain } from '../support/rating';
import { button, row, text } from '../support/screens';
import { PASSWORD, seedAt } from '../support/seed';
import { ROOT, type Server, startServer, WEB_DIR } from '../support/server';

import type { Session } from '@quietword/contract';

const test = base.extend<{ startDemo: (port?: string) => Promise<string> }>({
    async startDemo({}, use) {
        const stop = new AbortController();
        let ended;
        await use(async (PORT = '0') => {
            const options = { cwd: ROOT, env: { PORT, WEB_DIR }, cancelSignal: stop.signal, reject: false };
            const demo = (ended = execa(process.execPath, ['--import', 'tsx', 'server/demo/main.ts'], options));
            let output = '';
            demo.stdout.on('data', (chunk) => (output += chunk));
            await expect.poll(() => output, { timeout: 100_000 }).toMatch(/running at \S+\n/);
            return /running at (\S+)/.exec(output)![1];
        });
        stop.abort();
        await ended;
    }
});

test("the demo opens on a Spanish guest's card beside the waiter's Inbox", async ({ page, startDemo }) => {
    await page.goto(await startDemo());
    const [guest, waiter] = ['A guest at table 7', 'The waiter'].map((title) =>
        page.frameLocator(`[title="${title}"]`)
    );
    await expect(guest.getByText('Mesa 7')).toBeVisible();
    await expect(waiter.getByRole('button', { name: 'Table 12' })).toBeVisible();

    await guest.getByRole('radio').nth(1).click();
    await guest.getByRole('button', { name: 'Siguiente' }).click();
    await guest.getByRole('checkbox', { name: spanish['problem.cold'] }).click();
    await guest.getByRole('button', { name: 'Siguiente' }).click();
    await guest.getByRole('radio', { name: 'No', exact: true }).click();
    await guest.getByRole('button', { name: 'Enviar', exact: true }).click();
    await waiter.getByRole('button', { name: /Table 7.*Cold food/ }).click();
    await waiter.getByRole('button', { name: 'Someone is coming to you now.' }).click();

    await expect(guest.getByText(spanish['reply.coming']).first()).toBeVisible();
});

test('the demo shows mailed codes, and lets a suspended sample person back in', async ({ page, startDemo }) => {
    const url = await startDemo();
    const seed = seedAt({ url } as Server, { lat: 0, lng: 0 });
    const signIn = (name: string) =>
        seed.call<Session>(null, 'POST', '/auth/signin', { email: `${name}@example.com`, password: PASSWORD });
    const [operator, manager] = [await signIn('operator'), await signIn('manager')];
    await seed.call(operator, 'POST', `/operator/users/${manager.user.id}/review`, { suspended: true });

    await page.goto(`${url}/sign-in`);
    await button(page, 'Waiter').click();
    await expect(row(page, 'Table 12')).toBeVisible();

    const guest = await seed.call<Session>(null, 'POST', '/auth/guest', { language: 'en' });
    await expect(async () => {
        await page.keyboard.press('Escape');
        await seed.call(guest, 'POST', '/me/email', { email: 'sample@example.com' });
        await button(page, 'Latest mail').click();
        await expect(page.getByRole('dialog')).toContainText(/sample@example.com[^]*\d{6}/, { timeout: 3000 });
    }).toPass();
});

test('the demo gives each tab a role with one tap, and stands at a place from a desk', async ({
    context,
    startDemo
}) => {
    const url = await startDemo();
    const become = async (role: string) => {
        const tab = await context.newPage();
        await tab.goto(url);
        await button(tab, role).click();
        return tab;
    };
    const [guest, manager] = [await become('Guest'), await become('Manager')];
    await expect(text(guest, /You.re at .*Café Río/)).toBeVisible();
    await expect(row(manager, 'Sample guest').first()).toBeVisible();

    await guest.getByLabel('Stand at').selectOption('Bakery Luna (sample)');
    await expect(text(guest, /You.re at .*Bakery Luna/)).toBeVisible();
    await complain(guest, 'The bread was stale.');
    await expect(row(manager, 'The bread was stale.')).toBeVisible();

    await expect(button(await become('Operator'), 'Approve').first()).toBeVisible();
});

test("the demo's card page has the bar, and each tab there is a guest of its own", async ({ context, startDemo }) => {
    const url = await startDemo();
    const [app, first, second] = [await context.newPage(), await context.newPage(), await context.newPage()];
    await app.goto(url);
    const [nearby] = await Promise.all([app.waitForResponse(/\/places\?/), button(app, 'Guest').click()]);
    const card = `${url}/place/${(await nearby.json()).items[0].id}`;

    for (const [tab, words] of [
        [first, 'The bread was stale.'],
        [second, 'The tea was cold.']
    ] as const) {
        await tab.goto(card);
        await expect(tab.getByLabel('Stand at')).toBeVisible();
        await tab.getByRole('radio', { name: '2 stars' }).click();
        await button(tab, 'Next').click();
        await tab.getByRole('textbox', { name: 'Your words' }).fill(words);
        await button(tab, 'Next').press('Enter');
        await tab.getByRole('radio', { name: 'No', exact: true }).click();
        await button(tab, 'Submit').click();
        await expect(text(tab, 'Not seen yet')).toBeVisible();
    }
    await expect(text(second, 'The bread was stale.')).toHaveCount(0);
    expect(await context.cookies()).toEqual([]);
});

test('the demo shows in a browser that has kept the real app at the same address', async ({ page, startDemo }) => {
    const server = await startServer();
    try {
        await page.goto(server.url);
        await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
        await expect(button(page, 'Guest')).toHaveCount(0);
    } finally {
        await server.stop();
    }
    await page.goto(await startDemo(new URL(server.url).port));
    await expect(button(page, 'Guest')).toBeVisible();
});
