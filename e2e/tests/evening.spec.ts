import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { cardAt } from '../support/card';
import { test } from '../support/installed';
import { button, row, text } from '../support/screens';
import { northOf, type Point, seedAt } from '../support/seed';
import { storedSession } from '../support/storedSession';

import type { Feedback, Session } from '@quietword/contract';

const HERE = { lat: 38, lng: -3.7 };

const read = (path: string) => JSON.parse(readFileSync(new URL(`../../${path}.json`, import.meta.url), 'utf8'));
const wordsIn = (language: string) => ({
    ...read(`mobile/src/locales/${language}`),
    phrases: read(`contract/src/phrasebook/languages/${language}`)
});

test('a busy evening goes on through a dropped signal and a killed server', async ({ browser, installed }) => {
    test.setTimeout(300_000);
    await installed.start();
    const { url } = installed;
    const seed = seedAt(installed as never, HERE);
    const [de, ar, es, th] = ['de', 'ar', 'es', 'th'].map(wordsIn);
    const [owner, member] = [await seed.manager(), await seed.manager('th')];
    const cafe = await seed.place(owner);
    const away = northOf(HERE, 2000);
    const bakery = await seedAt(installed as never, away).place(owner, 'Sample Bakery');
    await seed.call(
        member,
        'POST',
        '/invitations/accept',
        await seed.call<object>(owner, 'POST', `/places/${cafe.id}/invitations`, {})
    );

    const crashes: Error[] = [];
    async function open(
        path: string,
        locale: string,
        { session = undefined as Session | undefined, at = HERE as Point, width = 390 } = {}
    ) {
        const context = await browser.newContext({
            locale,
            viewport: { width, height: 800 },
            permissions: ['geolocation'],
            geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 },
            storageState: session && storedSession(url, session)
        });
        const page = await context.newPage();
        page.on('pageerror', (error) => crashes.push(error));
        await page.goto(url + path);
        return page;
    }
    async function complain(guest: Page, { rate, common, phrases }: typeof de, problem: string) {
        await guest.getByRole('radio').nth(1).click();
        await guest.getByRole('checkbox', { name: phrases[problem] }).click();
        await button(guest, rate.next).click();
        await guest.getByRole('radio', { name: common.no, exact: true }).click();
        await button(guest, rate.submit).click();
    }
    const desk = await open('/inbox', 'en', { session: owner, width: 1280 });
    const waiter = await open('/inbox', 'th', { session: member });
    const german = await open((await cardAt(seed, owner, cafe, '4')).path, 'de');
    const arab = await open((await cardAt(seed, owner, cafe, '9')).path, 'ar');
    const spaniard = await open('/nearby', 'es', { session: await seed.consumer('es'), at: away });

    await complain(german, de, 'problem.cold');
    await row(waiter, th.phrases['problem.cold']).click();
    await button(waiter, th.phrases['reply.coming']).click();
    await expect(text(german, de.phrases['reply.coming']).first()).toBeVisible();

    await complain(spaniard, es, 'problem.bill');
    await expect(row(desk, bakery.name)).toContainText('Wrong bill');

    // One guest has no signal, and the other writes while the server is down.
    await arab.context().setOffline(true);
    await button(arab, ar.card.sendSomeone).click();
    await arab.getByRole('checkbox', { name: ar.phrases['problem.allergy'] }).click();
    await button(arab, ar.common.send).click();
    await installed.kill();
    await german.getByRole('textbox').fill('Danke, wir warten.');
    await german.getByRole('textbox').press('Enter');
    await installed.start();
    await arab.context().setOffline(false);

    await expect(text(waiter, 'Danke, wir warten.').first()).toBeVisible({ timeout: 60_000 });
    await expect(row(desk, 'Table 9')).toContainText('Urgent', { timeout: 60_000 });
    await row(desk, 'Table 9').click();
    await button(desk, "I'm on it").click();
    await expect(text(arab, /Sample Manager/).first()).toBeVisible();
    await button(waiter, th.thread.handled).click();
    await button(german, de.phrases['settled.yes']).click();

    await expect
        .poll(() => seed.list<Feedback>(member, '/feedback'))
        .toMatchObject([
            { kind: 'call', urgent: true, takenBy: { userId: owner.user.id } },
            { state: 'resolved', messageCount: 3, takenBy: { userId: member.user.id } }
        ]);
    expect(await seed.list(owner, '/feedback')).toHaveLength(3);
    expect(crashes).toEqual([]);
    await Promise.all([desk, waiter, german, arab, spaniard].map((page) => page.context().close()));
});
