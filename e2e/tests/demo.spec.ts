import { expect, test } from '@playwright/test';
import { execa } from 'execa';

import { button, openTab, row, text } from '../support/screens';
import { ROOT, WEB_DIR } from '../support/server';

test.use({ serviceWorkers: 'block' });

test('the demo signs in each role with one tap, and stands at a place from a desk', async ({ browser }) => {
    const demo = execa(process.execPath, ['--import', 'tsx', 'server/demo/main.ts'], {
        cwd: ROOT,
        env: { PORT: '0', WEB_DIR },
        reject: false
    });
    try {
        let output = '';
        demo.stdout.on('data', (chunk) => (output += chunk));
        await expect.poll(() => output, { timeout: 100_000 }).toMatch(/running at \S+\n/);
        const url = /running at (\S+)/.exec(output)![1];
        const signIn = async (role: string) => {
            const page = await browser.newPage();
            await page.goto(url);
            await button(page, role).click();
            return page;
        };

        const guest = await signIn('Consumer');
        await button(guest, 'Demo: stand at a place').click();
        await guest.getByRole('dialog').getByRole('button', { name: 'Café Río' }).click();
        await expect(text(guest, /You.re at/)).toBeVisible();

        const manager = await signIn('Business');
        await openTab(manager, 'Inbox');
        await expect(row(manager, 'Sample guest').first()).toBeVisible();

        await expect(button(await signIn('Operator'), 'Approve').first()).toBeVisible();
    } finally {
        demo.kill();
        await demo;
    }
});
