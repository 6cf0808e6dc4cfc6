import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, openTab, row, text } from '../support/screens';

const read = (path: string) => JSON.parse(readFileSync(new URL(`../../${path}.json`, import.meta.url), 'utf8'));

const wordsIn = (language: string) => ({
    screens: read(`mobile/src/locales/${language}`),
    phrases: read(`contract/src/phrasebook/languages/${language}`)
});

test('a Japanese guest and an Arabic manager settle a complaint by phrases', async ({ seed, open }) => {
    const [ja, ar] = [wordsIn('ja'), wordsIn('ar')];
    const manager = await seed.manager('ar');
    await seed.place(manager);
    const pushes = await seed.phone(manager, 'android');
    const inbox = await open(manager, { wide: true });
    await openTab(inbox, ar.screens.common.tabs.inbox);
    const guest = await open(await seed.consumer('ja'));

    await guest.getByRole('radiogroup', { name: ja.screens.rate.score }).getByRole('radio').first().click();
    await guest.getByRole('checkbox', { name: ja.phrases['problem.cold'] }).click();
    await button(guest, ja.screens.rate.next).click();
    await guest.getByRole('radio', { name: ja.screens.common.no }).click();
    await button(guest, ja.screens.rate.submit).click();
    await expect(button(guest, ja.screens.thanks.done)).toBeVisible();
    await button(guest, ja.screens.thanks.openChat).click();
    await expect.poll(pushes).toMatchObject([{ body: ar.phrases['notice.feedback'] }]);

    await row(inbox, ar.phrases['problem.cold']).click();
    await button(inbox, ar.phrases['reply.sorry']).click();
    await expect(text(guest, ja.phrases['reply.sorry']).first()).toBeVisible();
    await button(inbox, ar.phrases['settled.ask']).click();
    await button(guest, ja.phrases['settled.yes']).click();

    await expect(row(inbox, ar.phrases['settled.yes'])).toContainText(ar.screens.common.feedbackStates.resolved);
    await expect(button(guest, ja.screens.thread.reopen)).toBeVisible();
    await expect(inbox.getByRole('navigation')).toHaveCSS('direction', 'rtl');
    expect((await inbox.getByRole('navigation').boundingBox())!.x).toBeGreaterThan(inbox.viewportSize()!.width / 2);
});

test('in Arabic, a Latin password stays clear of the button that shows it', async ({ server, seed, open }) => {
    const page = await open(await seed.consumer('ar'));
    await page.goto(`${server.url}/settings/password`);
    const password = page.locator('input[type=password]').first();
    await password.fill('sample-password');

    const [input, eye] = [await password.boundingBox(), await password.locator('..').getByRole('button').boundingBox()];
    expect(eye.x + eye.width).toBeLessThanOrEqual(input.x);
});
