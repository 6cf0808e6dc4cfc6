import { type BrowserContextOptions, expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { test as base } from './fixtures';
import { radio, WORDS } from './rating';
import { button, field } from './screens';
import { storedSession } from './storedSession';

import type { Point, Seed } from './seed';
import type { Server } from './server';
import type { Place, Session, Spot } from '@quietword/contract';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="1080" viewBox="0 0 100 100">
    <defs><radialGradient id="g" cx=".3" cy=".2"><stop stop-color="#2E7D6B"/><stop offset="1" stop-color="#12382F"/></radialGradient></defs>
    <rect width="100" height="100" fill="url(#g)"/><circle cx="50" cy="50" r="43" fill="none" stroke="#E9C987" stroke-dasharray="1 2"/>
    <path d="M30 40h34v10a17 17 0 0 1-34 0zM64 43h4a6 6 0 0 1 0 12h-5M40 34q-4-5 0-9t0-8M53 34q-4-5 0-9t0-8" fill="none" stroke="#F7EBD0" stroke-width="3" stroke-linecap="round"/>
    <text x="50" y="81" font-family="serif" font-size="10" text-anchor="middle" fill="#E9C987">SAMPLE</text></svg>`;

/** A place with all that weighs on its card: a logo, an offer, and as many questions as there can be. */
export async function dressedPlace(server: Server, seed: Seed, owner: Session, name?: string): Promise<Place> {
    const place = await seed.place(owner, name);
    const form = new FormData();
    form.append('photo', new Blob([new Uint8Array(await sharp(Buffer.from(LOGO)).png().toBuffer())]), 'logo.png');
    const headers = { authorization: `Bearer ${owner.sessionToken}` };
    const logo = await (await fetch(`${server.url}/api/v1/photos`, { method: 'POST', headers, body: form })).json();
    await seed.call(owner, 'PATCH', `/places/${place.id}`, { logoId: logo.id });

    const topics = 'soup bread coffee music welcome terrace wine dessert bill washroom'.split(' ');
    const questions = topics.map((topic, at) => ({
        text: [`Tell us about the ${topic}`, `How was the ${topic}?`, `Did you like the ${topic}?`][at % 3],
        type: ['text', 'stars', 'yesno'][at % 3]
    }));
    await seed.call(owner, 'PUT', `/places/${place.id}/questions`, { questions });
    const offer = { title: 'Free coffee', kind: 'gift', expiryDays: 30, auto: true };
    await seed.call(owner, 'POST', `/places/${place.id}/offers`, offer);
    return place;
}

export async function cardAt(seed: Seed, owner: Session, { id }: Place, label = '12') {
    const body = { kind: 'table', labels: [label] };
    const [spot] = (await seed.call<{ items: Spot[] }>(owner, 'POST', `/places/${id}/spots`, body)).items;
    return { ...spot, path: `/c/${spot.code}` };
}

interface ScanOptions extends BrowserContextOptions {
    /** Null refuses the position. */
    at?: Point | null;
    session?: Session;
    /** Runs before the page is asked for. */
    prepare?: (page: Page) => Promise<unknown>;
}

interface CardFixtures {
    /** A place with a card on table 12. */
    cafe: { owner: Session; place: Place; card: Awaited<ReturnType<typeof cardAt>> };
    /** Opens an address on a phone that has never been here. */
    scan: (path: string, options?: ScanOptions) => Promise<Page>;
}

export const test = base.extend<CardFixtures>({
    async cafe({ seed }, use) {
        const owner = await seed.manager();
        const place = await seed.place(owner);
        await use({ owner, place, card: await cardAt(seed, owner, place) });
    },

    async scan({ browser, server, here }, use) {
        const pages: Page[] = [];
        const faults: string[] = [];

        await use(async (path, { at = here, session, prepare, ...options } = {}) => {
            const context = await browser.newContext({
                viewport: { width: 390, height: 664 },
                hasTouch: true,
                locale: 'en',
                serviceWorkers: 'block',
                permissions: at ? ['geolocation'] : [],
                geolocation: at ? { latitude: at.lat, longitude: at.lng, accuracy: 10 } : undefined,
                storageState: session && storedSession(server.url, session),
                ...options
            });
            const page = await context.newPage();
            pages.push(page);
            page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
            page.on('console', (line) => line.text().includes('Content Security Policy') && faults.push(line.text()));
            await prepare?.(page);
            await page.goto(server.url + path, { waitUntil: 'commit' });
            return page;
        });

        await Promise.all(pages.map((page) => page.context().close()));
        expect(faults).toEqual([]);
    }
});

/** From the first screen of a place without questions, up to the last tap. */
export async function writeOnCard(guest: Page, { stars = '2 stars', words = '', recommend = 'No' } = {}) {
    await radio(guest, stars).tap();
    if (words) await field(guest, WORDS).fill(words);
    await button(guest, 'Next').tap();
    await guest.getByRole('radio', { name: recommend, exact: true }).tap();
}

export async function rateOnCard(guest: Page, choices?: Parameters<typeof writeOnCard>[1]) {
    await writeOnCard(guest, choices);
    await button(guest, 'Submit').tap();
}

/** Holds back the files whose addresses match, until the returned function is called. */
export async function holdBack(page: Page, address: RegExp) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route(address, (route) => released.then(() => route.continue()));
    return release;
}
