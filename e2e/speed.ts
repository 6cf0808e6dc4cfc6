// Times the built web app in a browser, against the real server. Not part of the tests.
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { findBrowser } from '../scripts/lib/browser';
import { makeUser, rate } from '../server/tests/support/fixtures';
import { startServer } from '../server/tests/support/server';
import { timeScroll, timeTap, whenPainted } from './speed/probes';
import { MESSAGES, seedLongInbox } from './speed/sample';
import { button, field, row } from './support/screens';

const RUNS = 5;
const START_UP_MS = 4000;
const NOTICEABLE_BLANK = 0.05;

const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../dist/web', import.meta.url));
const browser = await chromium.launch({ executablePath: await findBrowser() });
const figures: Record<string, number[]> = {};

function note(names: string[], values: number[]) {
    names.forEach((name, at) => (figures[name] ??= []).push(Math.round(values[at])));
}

function rank(values: number[], share: number): number {
    return values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))];
}

function noteScroll(list: string, frames: Awaited<ReturnType<typeof timeScroll>>) {
    const lengths = frames.map(({ frameMs }) => frameMs);
    const blanks = frames.filter(({ blank }) => blank > NOTICEABLE_BLANK);
    note(
        ['median frame, ms', '95th percentile frame, ms', 'longest frame, ms', 'frames with a blank area, %'].map(
            (figure) => `Scroll ${list}: ${figure}`
        ),
        [rank(lengths, 0.5), rank(lengths, 0.95), rank(lengths, 1), (100 * blanks.length) / frames.length]
    );
}

// Each run is a first visit: new data and a new page, with nothing cached and no code warmed up.
for (let run = 0; run < RUNS; run++) {
    const server = await startServer({ WEB_DIR });
    const { place, feedback, stored } = await seedLongInbox(server);
    const page = await browser.newPage({ viewport: { width: 390, height: 800 }, serviceWorkers: 'block' });
    const tab = (name: string) => page.getByRole('tab', { name });
    await page.addInitScript((items) => void Object.assign(localStorage, items), stored);
    await page.goto(`${server.url}/places`);
    await page.waitForTimeout(START_UP_MS);

    const preview = feedback.text;
    note(['Open the Inbox, ms'], await timeTap(tab('Inbox'), preview));
    note(['Switch to Settings, ms'], await timeTap(tab('Settings'), 'Language'));
    note(['Switch back to the Inbox, ms'], await timeTap(tab('Inbox'), preview));

    const guest = await makeUser(server, 'consumer');
    const arrived = whenPainted(page, 'Just rated');
    await page.waitForTimeout(100);
    const sentAt = Date.now();
    const sent = await rate(server, guest, place, { text: 'Just rated' });
    note(['A submit reaches the open Inbox, ms'], [(await arrived) - sentAt]);
    await server.ok(guest, 'deleteFeedback', { params: { id: sent.feedback.id } });

    note(['Open the filters, ms'], await timeTap(button(page, 'Filters'), 'Score'));
    await page.getByRole('radio', { name: '5 stars' }).click();
    await button(page, 'Show').click();
    note(['Clear a filter, ms'], await timeTap(page.getByRole('checkbox', { name: '5 stars' }), preview));

    const lastMessage = `Message ${MESSAGES}`;
    note(
        ['Open the thread: screen, ms', 'Open the thread: last message, ms'],
        await timeTap(row(page, preview), 'coming to you', lastMessage)
    );
    note(['Go back to the Inbox, ms'], await timeTap(button(page, 'Back'), 'Filters'));
    note(['Open the thread again, ms'], await timeTap(row(page, preview), lastMessage));
    await field(page, 'Message').fill('Which table?');
    note(['Send a message, ms'], await timeTap(button(page, 'Send'), 'Which table?'));
    await page.waitForTimeout(500);
    noteScroll('the thread', await timeScroll(page, -1));
    await button(page, 'Back').click();
    await page.waitForTimeout(500);
    noteScroll('the Inbox', await timeScroll(page, 1));
    await page.close();
    await server.close();
}

console.table(
    Object.fromEntries(
        Object.entries(figures).map(([name, all]) => [
            name,
            { median: rank(all, 0.5), least: rank(all, 0), most: rank(all, 1) }
        ])
    )
);
await browser.close();
