// Times each tap of a rating in the built web app, with 50 places nearby. Not part of the tests.
import { chromium, type Locator, type Page } from '@playwright/test';
import { limits, textLimits } from '@quietword/contract';

import { findBrowser } from '../scripts/lib/browser';
import { addQuestions, sidewaysPhoto, WORDS } from './support/rating';
import { button, field, row } from './support/screens';
import { northOf, seedAt } from './support/seed';
import { startServer } from './support/server';

const RUNS = 5;
const HERE = { lat: 38, lng: -3.7 };
const SETTLE_MS = 400;

const server = await startServer();
const seed = seedAt(server, HERE);
const manager = await seed.manager();
const place = await seed.place(manager);
await addQuestions(server, manager, place);
for (let n = 1; n < limits.pageSize; n++) {
    const spot = northOf({ ...HERE, lng: HERE.lng + 0.004 * Math.sin(n) }, 12 * n * Math.cos(n));
    await seedAt(server, spot).place(await seed.manager(), `Sample Shop ${n}`);
}
const photo = await sidewaysPhoto(4000, 3000);
const times: Record<string, number[]> = {};

/** From the input's own time to the end of the first frame in which `answer`, a selector or a text, has changed. */
async function time(page: Page, name: string, answer: string, act: Locator | (() => Promise<unknown>)) {
    if (typeof act !== 'function') await act.hover();
    await page.waitForTimeout(SETTLE_MS);
    const watch = await page.evaluateHandle(`({ done: new Promise((resolve) => {
        const answer = ${JSON.stringify(answer)};
        const read = () => answer.startsWith('[')
            ? [...document.querySelectorAll(answer)].map((node) => node.outerHTML.length + node.textContent).join()
            : document.body.textContent.split(answer).length;
        const before = read();
        let start;
        for (const type of ['pointerup', 'keydown', 'change'])
            addEventListener(type, (event) => (start ??= event.timeStamp), { capture: true, once: true });
        const check = () => read() === before
            ? requestAnimationFrame(check)
            : setTimeout(() => resolve(Math.round(performance.now() - start)));
        requestAnimationFrame(check);
    }) })`);
    if (typeof act === 'function') await act();
    else await page.mouse.down().then(() => page.mouse.up());
    (times[name] ??= []).push(await watch.evaluate((held: any) => held.done));
}

const browser = await chromium.launch({ executablePath: await findBrowser() });
for (let run = 0; run < RUNS; run++) {
    const { user, sessionToken, refreshToken } = await seed.consumer();
    const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        permissions: ['geolocation'],
        geolocation: { latitude: HERE.lat, longitude: HERE.lng, accuracy: 10 }
    });
    await page.addInitScript((items) => void Object.assign(localStorage, items), {
        'quietword.user': JSON.stringify(user),
        'quietword.tokens': JSON.stringify({ userId: user.id, sessionToken, refreshToken })
    });
    await page.goto(server.url);
    await page.waitForTimeout(5000);
    const radio = (name: string) => page.getByRole('radio', { name });
    const chosen = '[aria-checked=true]';

    await time(page, 'Filter by kind', chosen, radio('Business'));
    await time(page, 'Clear the filter', chosen, radio('All'));
    await time(page, 'Zoom the map', '[aria-label=Map]', button(page, 'Zoom in'));
    await time(page, 'Open a place', 'Rate now', row(page, `${place.name} ${place.address}`));
    await time(page, 'Back to Nearby', 'Rate now', button(page, 'Back'));
    await time(page, 'Stars', 'A few questions', radio('2 stars'));
    await time(page, 'Answer a question', chosen, radio('Yes'));
    await time(page, 'Next, to the words', 'Kind of feedback', button(page, 'Next'));
    await time(page, 'Tap a phrase', chosen, page.getByRole('checkbox').first());
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Choose a photo').click();
    await time(page, 'Shrink a 12 MP photo', 'Remove photo', async () => (await choosing).setFiles(photo));
    await field(page, WORDS).fill('Cold soup 🥶 '.repeat((textLimits.feedback - 20) / 12));
    await time(page, 'Type near the limit', '1,981', () => page.keyboard.press('a'));
    await time(page, 'Next, to recommend', 'Would you recommend', button(page, 'Next'));
    await time(page, 'Recommend', chosen, radio('No'));
    await time(page, 'Submit', 'Done', button(page, 'Submit'));
    await time(page, 'Done', 'Done', button(page, 'Done'));
    await page.close();
}
console.table(
    Object.entries(times).map(([tap, all]) => ({
        tap,
        medianMs: all.sort((a, b) => a - b)[Math.floor(RUNS / 2)],
        worstMs: all.at(-1)
    }))
);
await browser.close();
await server.stop();
