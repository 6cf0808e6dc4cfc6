import { expect, type Page } from '@playwright/test';

import { test as base } from '../support/fixtures';
import { moveTo, radio, WORDS } from '../support/rating';
import { button, field, text } from '../support/screens';
import { COMPLAINT, northOf } from '../support/seed';

import type { Feedback, Spot } from '@quietword/contract';

interface AtTable {
    guest: Page;
    scan: (table?: number) => Promise<void>;
    received: () => Promise<Feedback[]>;
}

const test = base.extend<{ atTable: AtTable }>({
    async atTable({ server, seed, open }, use) {
        const manager = await seed.manager();
        const { id } = await seed.place(manager);
        const spots = { kind: 'table', labels: ['12', '13'] };
        const { items } = await seed.call<{ items: Spot[] }>(manager, 'POST', `/places/${id}/spots`, spots);
        const guest = await open(await seed.consumer());
        await use({
            guest,
            received: () => seed.list<Feedback>(manager, '/feedback'),
            async scan(table = 12) {
                await guest.goto(`${server.url}/nearby/scan`);
                await field(guest, "Or type the card's web address").fill(items[table - 12].url);
                await button(guest, 'Next').click();
            }
        });
    }
});

async function reachLastStep(guest: Page) {
    await radio(guest, '2 stars').click();
    await field(guest, WORDS).fill(COMPLAINT);
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
}

test('a scanned card puts its table on the rating, and a second scan opens the thread', async ({ atTable }) => {
    const { guest, scan, received } = atTable;
    await scan();
    await reachLastStep(guest);
    await button(guest, 'Submit').click();
    await expect(text(guest, 'Sent to')).toBeVisible();
    const [feedback] = await received();
    expect(feedback).toMatchObject({ kind: 'rating', spot: { kind: 'table', label: '12' } });

    await scan(13);

    await expect(guest).toHaveURL(new RegExp(`/thread/${feedback.id}`));
    await expect(button(guest, 'Something else is wrong')).toBeVisible();
});

test('"Send someone" is a call in 2 taps', async ({ atTable: { guest, scan, received } }) => {
    await scan();

    await button(guest, 'Send someone').click();
    await button(guest, 'Send').click();

    await expect(text(guest, 'Not seen yet')).toBeVisible();
    expect(await received()).toMatchObject([{ kind: 'call', score: null, phraseKeys: ['guest.sendSomeone'] }]);
});

test('an urgent phrase tells the guest not to wait', async ({ atTable: { guest, scan, received } }) => {
    await scan();
    await button(guest, 'Send someone').click();

    await button(guest, 'Something else').click();
    await button(guest, 'Health and safety').click();
    await guest.getByRole('dialog').getByRole('checkbox').nth(1).click();

    await expect(text(guest, "don't wait for a reply")).toBeVisible();
    await button(guest, 'Send').click();
    await expect.poll(received).toMatchObject([{ urgent: true }]);
});

const UNUSABLE = {
    refused: (guest: Page) =>
        guest
            .context()
            .clearPermissions()
            .then(() => guest.context().grantPermissions([])),
    poor: (guest: Page) => moveTo(guest, { lat: 38, lng: -3 }, 900),
    silent: (guest: Page) =>
        guest.addInitScript(() => {
            Reflect.deleteProperty(Navigator.prototype, 'permissions');
            Geolocation.prototype.getCurrentPosition = () => undefined;
            Geolocation.prototype.watchPosition = () => 0;
        })
};
for (const [name, spoil] of Object.entries(UNUSABLE)) {
    test(`with a ${name} location, the same words go as a call`, async ({ atTable: { guest, scan, received } }) => {
        await spoil(guest);
        await scan();
        await reachLastStep(guest);

        await expect(text(guest, "It won't count as a rating.")).toBeVisible();
        await button(guest, 'Send without a rating').click();

        await expect(text(guest, 'Sent to')).toBeVisible();
        expect(await received()).toMatchObject([{ kind: 'call', text: COMPLAINT, spot: { label: '12' } }]);
    });
}

test('a good fix that is far away makes neither a rating nor a call', async ({ atTable: { guest, scan }, here }) => {
    await moveTo(guest, northOf(here, 3000));
    await scan();
    await button(guest, 'Send someone').click();
    await expect(text(guest, 'You are 3 km away.')).toBeVisible();
    await expect(button(guest, 'Send')).toBeDisabled();

    await button(guest, 'Back').click();
    await reachLastStep(guest);

    await expect(button(guest, 'Submit')).toBeDisabled();
    await expect(button(guest, 'Send without a rating')).toHaveCount(0);
});

test('a call can be edited until it is seen', async ({ atTable: { guest, scan, received } }) => {
    await scan();
    await button(guest, 'Send someone').click();
    await button(guest, 'Send').click();

    await button(guest, 'Edit').click();
    await field(guest, WORDS).fill('With the card machine, please.');
    await button(guest, 'Save').click();

    await expect.poll(received).toMatchObject([{ kind: 'call', text: 'With the card machine, please.' }]);
});
