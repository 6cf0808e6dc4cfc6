import { brotliCompressSync } from 'node:zlib';

import { expect, type Page, type Response } from '@playwright/test';
import axe from 'axe-core';

import { cardAt, dressedPlace, holdBack, rateOnCard, test } from '../support/card';
import { radio, WORDS } from '../support/rating';
import { button, field, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

import type { Feedback } from '@quietword/contract';

const MOST_BYTES = 85_000;

/** The page's own words, in whichever language it came. */
const wordsOn = async (page: Page) => JSON.parse((await page.locator('#card').textContent())!).firstTexts.texts;

for (const locale of ['en', 'ta', 'my']) {
    test(`a guest can send in ${locale} after two files, within the budget`, async ({ server, seed, scan }) => {
        const owner = await seed.manager();
        const card = await cardAt(seed, owner, await dressedPlace(server, seed, owner));
        const files: Response[] = [];
        const guest = await scan(card.path, {
            locale,
            async prepare(page) {
                await holdBack(page, /later-|\.json$/);
                page.on(
                    'response',
                    (file) => file.url().startsWith('http') && !file.url().includes('/api/') && files.push(file)
                );
            }
        });
        const words = await wordsOn(guest);
        await guest.getByRole('radio').first().tap();
        for (let step = 0; step < 2; step++) {
            await button(guest, words['rate.next']).tap();
            await expect(guest.getByRole('main')).not.toContainText(/\b[a-z]+\.[a-z]\w+/);
        }
        await guest.getByRole('radio').last().tap();
        await button(guest, words['rate.submit']).tap();
        await expect.poll(() => seed.list(owner, '/feedback')).toHaveLength(1);

        const [page, script] = files;
        expect(files).toHaveLength(2);
        const bytes = Number(page.headers()['content-length']) + brotliCompressSync(await script.body()).length;
        expect(bytes).toBeLessThan(MOST_BYTES);
    });
}

test("a place's name and texts stay text", async ({ seed, scan }) => {
    const name = `</script><img src=x onerror=alert(1)>&amp;"$&{{count}}`;
    const owner = await seed.manager();
    const card = await cardAt(seed, owner, await seed.place(owner, name), '<b>1</b>');
    for (const javaScriptEnabled of [false, true]) {
        const guest = await scan(card.path, { javaScriptEnabled });
        await expect(guest.getByRole('heading', { level: 1 })).toHaveText(name);
        await expect(guest).toHaveTitle(name);
        await expect(guest.locator('img, b')).toHaveCount(0);
    }
});

test('a chosen language applies at once, and is the language of the next card', async ({ server, cafe, scan }) => {
    const guest = await scan(`${cafe.card.path}?lang=de`);
    await expect(guest.locator('html')).toHaveAttribute('lang', 'de');
    await guest.getByRole('button', { name: 'Deutsch' }).tap();
    await radio(guest, 'العربية').tap();
    await expect(guest.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect(text(guest, 'How was it?')).toBeHidden();

    const next = await guest.goto(`${server.url}/place/${cafe.place.id}`);
    expect(await next!.text()).toContain('<html lang="ar" dir="rtl">');
});

test("the page survives Chrome's translation, which swaps its text nodes", async ({ seed, cafe, scan }) => {
    const swap = () =>
        new MutationObserver(() => {
            const walker = document.createTreeWalker(
                document.querySelector('#root') ?? document.createElement('p'),
                NodeFilter.SHOW_TEXT
            );
            const nodes: Text[] = [];
            while (walker.nextNode()) nodes.push(walker.currentNode as Text);
            for (const node of nodes.filter(({ parentElement }) => !parentElement!.matches('font, textarea'))) {
                node.replaceWith(Object.assign(document.createElement('font'), { textContent: node.data }));
            }
        }).observe(document, { childList: true, subtree: true });
    const guest = await scan(cafe.card.path, { prepare: (page) => page.addInitScript(swap) });
    await rateOnCard(guest, { words: COMPLAINT });
    await expect(text(guest, 'Not seen yet')).toBeVisible();

    const [{ id }] = await seed.list<Feedback>(cafe.owner, '/feedback');
    await seed.call(cafe.owner, 'POST', `/feedback/${id}/open`);
    await expect(text(guest, 'Seen by the team')).toBeVisible();
    await expect(text(guest, 'Not seen yet')).toBeHidden();
    await field(guest, 'Message').fill('It is fine now.');
    await button(guest, 'Send').tap();
    await button(guest, 'Mark as resolved').tap();
    await expect(button(guest, 'Reopen')).toBeVisible();
});

test('the keyboard alone rates, and keeps its place when the script arrives', async ({ seed, cafe, scan }) => {
    let release = () => {};
    const guest = await scan(cafe.card.path, { prepare: async (page) => (release = await holdBack(page, /first-/)) });
    await radio(guest, '1 star').focus();
    release();
    await guest.waitForFunction(() => (window as any).earlyTap === null);
    await guest.keyboard.press('ArrowRight');
    await guest.keyboard.press('Enter');
    await field(guest, WORDS).pressSequentially('Too cold');
    await button(guest, 'Next').press('Space');
    await radio(guest, 'No').press('Space');
    await button(guest, 'Submit').press('Enter');
    await expect.poll(() => seed.list(cafe.owner, '/feedback')).toMatchObject([{ score: 2, text: 'Too cold' }]);
});

for (const [locale, textSize] of [
    ['en', '100%'],
    ['de', '200%'],
    ['ar', '200%']
]) {
    test(`each screen passes axe and fits 320 wide, in ${locale} with text at ${textSize}`, async ({
        server,
        seed,
        scan
    }) => {
        const owner = await seed.manager();
        const card = await cardAt(seed, owner, await dressedPlace(server, seed, owner));
        const guest = await scan(card.path, { locale, viewport: { width: 320, height: 568 } });
        const words = await wordsOn(guest);
        await guest.addStyleTag({ content: `html { font-size: ${textSize} }` });
        await guest.evaluate(axe.source);

        async function inspect(screen: string) {
            const { violations } = await guest.evaluate<axe.AxeResults>('axe.run()');
            expect
                .soft(
                    violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                    screen
                )
                .toEqual([]);
            const spilled = await guest.evaluate(() =>
                [...document.querySelectorAll<HTMLElement>('main *')]
                    .filter((part) => !part.closest('[role=group], svg'))
                    .filter(
                        (part) =>
                            part.getBoundingClientRect().right > innerWidth + 1 ||
                            part.getBoundingClientRect().left < -1
                    )
                    .map((part) => part.textContent)
            );
            expect.soft(spilled, screen).toEqual([]);
            await expect
                .soft(guest.locator('svg', { hasText: 'undefined' }), 'an icon that the build missed')
                .toHaveCount(0);
        }

        await inspect('the front');
        await guest.getByRole('radio').nth(1).tap();
        for (const step of ['the questions', 'the words']) {
            await button(guest, words['rate.next']).waitFor();
            await inspect(step);
            await button(guest, words['rate.next']).tap();
        }
        await guest.getByRole('radio').last().tap();
        await inspect('the last step');
        await button(guest, words['rate.submit']).tap();
        await guest.getByRole('textbox').waitFor();
        await inspect('the thread');
    });
}
