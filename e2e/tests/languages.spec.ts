import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { startMockTranslator } from '../../server/tests/translation/mockTranslator';
import { test } from '../support/fixtures';
import { button, field, openTab, openThread, row, text } from '../support/screens';
import { seedAt } from '../support/seed';
import { startServer } from '../support/server';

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
    await guest.getByRole('checkbox', { name: ja.phrases['problem.order'] }).click();
    await button(guest, ja.screens.rate.next).click();
    await guest.getByRole('radio', { name: ja.screens.common.no }).click();
    await button(guest, ja.screens.rate.submit).click();
    await expect.poll(() => pushes().at(-1)?.body).toContain(ar.phrases['notice.feedback']);

    await row(inbox, ar.phrases['problem.order']).click();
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

const SHRIMP = '새우 알레르기가 있어요';

// No phone's browser has one, and this one's can't download its models.
const removeTranslator = (page) => page.evaluate(() => delete (window as any).Translator);

test('numbers are chosen by taps, and a promise of money asks first', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    await seed.rating(consumer, await seed.place(manager), { phraseKeys: ['problem.extraItem'] });
    const [staff, guest] = [await open(manager), await open(consumer)];
    await openThread(staff, 'Inbox', 'Sample Guest');
    await openThread(guest, 'My Feedback', 'Sample Café');

    for (const name of ['More replies', 'Where I am', "I'm at table …", '1', '1', 'Send'])
        await guest.getByRole('button', { name, exact: true }).last().click();
    await expect(text(staff, "I'm at table 11.").last()).toBeVisible();
    for (const name of ['It will take about … minutes.', '1 min']) await button(staff, name).click();
    await expect(text(guest, 'It will take about 1 minute.').last()).toBeVisible();

    for (const name of ['More replies', 'Bills and bookings']) await button(staff, name).click();
    await button(staff.getByRole('dialog') as any, "We'll correct the bill.").click();
    await expect(text(staff, 'Send this promise?')).toBeVisible();
    await expect(text(guest, "We'll correct the bill.")).toHaveCount(0);
    await button(staff.getByRole('dialog') as any, 'Send').click();
    await expect(text(guest, "We'll correct the bill.").last()).toBeVisible();
});

test('with no translator, a tap selects the text, and the page survives being translated', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer('ko')];
    await seed.rating(consumer, await seed.place(manager), { text: SHRIMP });
    const staff = await open(manager);
    await removeTranslator(staff);
    await openThread(staff, 'Inbox', 'Sample Guest');

    await row(staff, 'Korean Translate').click();
    expect(await staff.evaluate(() => String(getSelection()).trim())).toBe(SHRIMP);

    // As Chrome does it: each text node gives way to a <font>.
    await staff.evaluate(() => {
        const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        const nodes = [];
        while (walker.nextNode()) nodes.push(walker.currentNode as Text);
        for (const node of nodes)
            node.replaceWith(Object.assign(document.createElement('font'), { textContent: node.data }));
    });
    await field(staff, 'Message').fill('One moment');
    await button(staff, 'Send').click();
    await expect(text(staff, /Sent$/)).toBeVisible();
    await button(staff, 'Back').click();
    await expect(row(staff, 'Sample Guest')).toContainText('One moment');
});

test("the operator's translator serves where the device can't", async ({ here, open }) => {
    const mock = await startMockTranslator(['en', 'ko'], 'sample-key');
    const server = await startServer({ TRANSLATOR_URL: mock.url, TRANSLATOR_KEY: 'sample-key' });
    try {
        const seed = seedAt(server, here);
        const manager = await seed.manager();
        await seed.rating(await seed.consumer('ko'), await seed.place(manager), { text: SHRIMP });
        const staff = await open(manager, { origin: server.url });
        await removeTranslator(staff);
        const asked = staff.waitForResponse('**/translator');
        await openThread(staff, 'Inbox', 'Sample Guest');
        await (await asked).finished();

        await row(staff, 'Korean Translate').click();
        await expect(text(staff, `ko>en ${SHRIMP}`)).toBeVisible();
        await row(staff, 'Show original').click();
        await expect(text(staff, `ko>en ${SHRIMP}`)).toHaveCount(0);
    } finally {
        await server.stop();
        await mock.close();
    }
});

test('the first screen offers every language under its own name, and Urdu mirrors it', async ({ open }) => {
    const page = await open(null);
    await button(page, 'Language: English').click();
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(70);
    await page.getByRole('radio', { name: 'اردو' }).click();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ur');
});
