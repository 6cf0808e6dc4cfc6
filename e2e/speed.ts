// Times the built web app in a browser, against the real server. Not part of the tests.
import { fileURLToPath } from 'node:url';

import { chromium, type Page } from '@playwright/test';
import { sql } from 'kysely';

import { findBrowser } from '../scripts/lib/browser';
import { makeThread, makeUser, rate } from '../server/tests/support/fixtures';
import { startServer } from '../server/tests/support/server';
import { seedFeedback } from '../server/tests/support/syncing';

const RUNS = 5;
const MESSAGES = 2000;

const server = await startServer({ WEB_DIR: fileURLToPath(new URL('../dist/web', import.meta.url)) });
const { consumer, owner, place, feedback } = await makeThread(server, { text: 'The soup was cold.' });
await seedFeedback(server, consumer, place, 10_000);
await sql`
    insert into messages (client_id, feedback_id, seq, sender_id, text, language)
    select n, ${feedback.id}, n, ${consumer.id}, 'Message ' || n, 'en' from generate_series(1, ${MESSAGES}::integer) n
`.execute(server.db);
await sql`update feedback set message_count = ${MESSAGES} where id = ${feedback.id}`.execute(server.db);
const stored = {
    'quietword.user': JSON.stringify(await server.ok(owner, 'getMe')),
    'quietword.tokens': JSON.stringify({ userId: owner.id, sessionToken: owner.sessionToken, refreshToken: 'unused' })
};

async function timeUntil(page: Page, text: string, act: () => Promise<unknown>): Promise<number> {
    const shown = page.waitForFunction((wanted) => document.body.textContent.includes(wanted) && Date.now(), text);
    const start = Date.now();
    await act();
    return Number(await (await shown).jsonValue()) - start;
}

const browser = await chromium.launch({ executablePath: await findBrowser() });
const times = { openInboxMs: [] as number[], submitToInboxMs: [] as number[], openThreadMs: [] as number[] };
for (let run = 0; run < RUNS; run++) {
    const page = await browser.newPage({ viewport: { width: 390, height: 800 } });
    await page.addInitScript((items) => void Object.assign(localStorage, items), stored);
    await page.goto(`${server.url}/places`);
    await page.waitForTimeout(4000);
    times.openInboxMs.push(
        await timeUntil(page, feedback.text, () => page.getByRole('tab', { name: /Inbox/ }).dispatchEvent('click'))
    );
    const [guest, text] = [await makeUser(server, 'consumer'), `Rating number ${run}`];
    times.submitToInboxMs.push(await timeUntil(page, text, () => rate(server, guest, place, { text })));
    times.openThreadMs.push(
        await timeUntil(page, `Message ${MESSAGES}`, () => page.getByText(feedback.text).dispatchEvent('click'))
    );
    await page.close();
}
console.table(times);
await browser.close();
await server.close();
