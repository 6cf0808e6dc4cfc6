import { execFileSync, spawnSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { expect, type Page, type TestInfo } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { test } from '../support/fixtures';
import { button, field, row, text } from '../support/screens';

import type { Spot } from '@quietword/contract';

const HAS_POPPLER = !spawnSync('pdftoppm', ['-v']).error;

/** Prints, and gives the paper's size, its words, and the addresses that a scanner finds on each page. */
async function print(page: Page, info: TestInfo, name: string) {
    await page.evaluate(() => void (window.print = () => void (document.body.dataset.printed = 'yes')));
    await button(page, 'Print').click();
    await expect(page.locator('body')).toHaveAttribute('data-printed', 'yes');
    await page.evaluate(() => delete document.body.dataset.printed);
    const path = info.outputPath(`${name}.pdf`);
    await page.pdf({ path, preferCSSPageSize: true });
    execFileSync('pdftoppm', ['-r', '100', '-png', path, info.outputPath(name)]);

    const wasm = await readFile(fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
    prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
    const pages: string[][] = [];
    for (const file of (await readdir(info.outputDir)).filter((each) => each.startsWith(`${name}-`)).sort()) {
        const codes = await readBarcodes(await readFile(info.outputPath(file)), { formats: ['QRCode'] });
        pages.push(codes.map((code) => code.text).sort());
    }
    return {
        pages,
        paper: /Page size:.*\((\w+)\)/.exec(execFileSync('pdfinfo', [path], { encoding: 'utf8' }))?.[1],
        words: execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' })
    };
}

test('every printed card scans to its own spot, on A4 and Letter, and a replaced one has a new code', async ({
    seed,
    open
}, info) => {
    test.skip(!HAS_POPPLER, 'Reading the PDF needs poppler (pdftoppm), which is not installed.');
    const manager = await seed.manager();
    const place = await seed.place(manager, '<b>Sample</b> Café');
    const urls = async () => (await seed.list<Spot>(manager, `/places/${place.id}/spots`)).map(({ url }) => url);
    const page = await open(manager);
    await row(page, place.name).click();
    await button(page, 'Spots and cards').click();
    await button(page, 'Add spots').click();
    await field(page, 'Numbers or names').fill('1–5, Terrace by the river');
    await button(page, 'Save').click();
    for (const language of ['Español', '日本語']) {
        await button(page, 'Add a language').click();
        await page.getByRole('radio', { name: language }).click();
    }
    await expect(button(page, 'Add a language')).toBeHidden();
    await page.getByRole('radio', { name: 'A4' }).click();

    const sheets = await print(page, info, 'sheets');
    const first = await urls();
    expect(sheets).toMatchObject({ paper: 'A4', pages: [first.slice(0, 4).sort(), first.slice(4).sort()] });
    expect(sheets.words).toContain(place.name);
    expect(sheets.words).not.toContain('Add spots');

    await button(page, 'Close').click();
    await button(page, 'Table 2').click();
    await button(page, 'Replace the card').click();
    await button(page, 'Replace the card').click({ delay: 400 });
    await page.getByRole('radio', { name: 'Letter' }).click();
    await page.getByRole('radio', { name: 'One to a page' }).click();
    const single = await print(page, info, 'single');
    const renewed = (await urls()).filter((url) => !first.includes(url));
    expect(renewed).toHaveLength(1);
    expect(single).toMatchObject({ paper: 'letter', pages: [renewed] });
});

test('a list that makes no sense says why and stays, and a removed spot leaves the list', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const page = await open(manager);
    await row(page, place.name).click();
    await button(page, 'Spots and cards').click();
    await button(page, 'Add spots').click();

    await field(page, 'Numbers or names').fill('1-1001');
    await button(page, 'Save').click();
    await expect(text(page, 'Too many. The limit is 1,000.')).toBeVisible();
    await page.getByRole('radio', { name: 'Rooms' }).click();
    await field(page, 'Numbers or names').fill('101 102');
    await button(page, 'Save').click();
    await expect(button(page, 'Print')).toBeVisible();
    await button(page, 'Close').click();

    await button(page, 'Room 101').click();
    await button(page, 'Remove the spot').click();
    await expect(text(page, /stops working at once/)).toBeVisible();
    await button(page, 'Remove the spot').click({ delay: 400 });
    await expect(page.getByRole('button', { name: /^Room/ })).toHaveText([/Room 102/]);
});
