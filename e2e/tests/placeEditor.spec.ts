import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, field, openTab, row, text } from '../support/screens';
import { northOf } from '../support/seed';

import type { Place, PlaceDetail } from '@quietword/contract';

const PIN = 'Map link or coordinates';

async function openPart(page: Page, place: Place, part: string) {
    await row(page, place.name).click();
    await button(page, part).click();
}

test('a town is no pin, a link is, and the dates and the logo are kept', async ({ seed, open }) => {
    const manager = await seed.manager();
    const page = await open(manager);
    await button(page, 'Add a place').click();
    await field(page, 'Name').fill('Sample Festival');
    await page.getByRole('radio', { name: 'Event' }).click();
    await field(page, 'Address').fill('1 Sample Park, Osaka');
    await button(page, 'Find address').click();
    await expect(text(page, "The address alone doesn't give the door.")).toBeVisible();
    await button(page, 'Save').click();
    await expect(field(page, PIN)).toBeFocused();
    await expect(field(page, PIN)).toBeEmpty();

    await expect(page.getByRole('group', { name: 'Map' })).toHaveCount(0);

    await field(page, PIN).fill('https://maps.app.goo.gl/Sample');
    await expect(text(page, 'This is a short link.')).toBeVisible();
    await field(page, PIN).fill('https://www.google.com/maps/place/Park/@34.6,135.4,12z/data=!3d34.6873!4d135.5262');
    await expect(text(page, /2\.\d km\W? from the centre of \W?Osaka/)).toBeVisible();
    await expect(button(page, 'Asia/Tokyo')).toBeVisible();
    await page.getByLabel('Starts').fill('2040-03-02T10:00');
    await page.getByLabel('Ends').fill('2040-03-01T18:00');
    await button(page, 'Save').click();
    await expect(text(page, 'The end must be after the start.')).toBeVisible();
    await page.getByLabel('Ends').fill('2040-03-02T18:00');
    await expect(text(page, 'The end must be after the start.')).toBeHidden();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose logo').click()]);
    const logo =
        '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="60"><rect width="300" height="60" fill="teal"/></svg>';
    await chooser.setFiles({ name: 'logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(logo) });
    await expect(button(page, 'Remove logo')).toBeVisible();
    await button(page, 'Save').click();

    await expect(row(page, 'Sample Festival').locator('img')).toBeVisible();
    expect(await seed.list(manager, '/me/places')).toMatchObject([
        { startsAt: '2040-03-02T01:00:00.000Z', endsAt: '2040-03-02T09:00:00.000Z', logoUrl: expect.any(String) }
    ]);
});

test("the address of a known place gives that place's pin", async ({ seed, open, here }) => {
    const manager = await seed.manager();
    const address = `Sample Arcade ${Math.round(here.lat * 100)}`;
    await seed.call(manager, 'POST', '/places', { name: 'Sample Kiosk', kind: 'business', address, ...here });
    const page = await open(manager);
    await button(page, 'Add a place').click();
    await field(page, 'Address').fill(address);
    await field(page, 'Address').press('Enter');
    await expect(field(page, PIN)).toHaveValue(`${Number(here.lat.toFixed(6))}, ${here.lng}`);
});

test('questions are added, moved and removed, and Reports follows live', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const asked = async () => (await seed.call<PlaceDetail>(manager, 'GET', `/places/${place.id}`)).questions;
    const page = await open(manager, { wide: true });
    await openPart(page, place, 'Questionnaire');
    for (const wording of ['Was it warm?', 'Was it quick?', 'Was it loud?']) {
        await button(page, 'Write your own').click();
        await page.keyboard.type(wording);
    }
    await button(page, 'Add a ready question').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Yes or no' }).first().click();
    await button(page, 'Move question 2 up').click();
    await expect(page.getByRole('heading', { name: /Question \W?1/ })).toBeFocused();
    await button(page, 'Remove question 3').click();
    await button(page, 'Save').click();
    await expect(button(page, 'Questionnaire')).toBeVisible();
    const questions = await asked();
    expect(questions).toMatchObject([{ text: 'Was it quick?' }, { text: 'Was it warm?' }, { type: 'yesno' }]);

    await openTab(page, 'Reports');
    await expect(text(page, 'No answers')).toHaveCount(3);
    await seed.rating(await seed.consumer(), place, { answers: { [questions[0].id]: 4 } });
    await expect(text(page, '1 answer')).toBeVisible();

    await openTab(page, 'My Places');
    await button(page, 'Questionnaire').click();
    await field(page, 'Question 1').fill('Was it fast?');
    await button(page, 'Save').click();
    await expect(button(page, 'Questionnaire')).toBeVisible();
    await openTab(page, 'Reports');
    for (const words of ['Was it fast?', 'Was it quick?', 'No longer asked', '1 answer'])
        await expect(text(page, words)).toBeVisible();
});

test('an offer is edited, restocked and stopped, and its rewards keep their terms', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    const shown = async () => (await seed.call<PlaceDetail>(consumer, 'GET', `/places/${place.id}`)).offer;
    await seed.lastAutomaticOffer(manager, place);
    await seed.rating(consumer, place);
    const page = await open(manager);
    await openPart(page, place, 'Reward Offers');
    await row(page, 'Out of stock').click();

    await field(page, 'Title').fill('Any drink');
    await page.getByRole('radio', { name: 'Fixed amount' }).click();
    await field(page, 'Amount off').fill('2,50');
    await field(page, 'Currency').fill('eur');
    await field(page, 'Stock').fill('١٠');
    await button(page, 'Save').click();
    await expect(row(page, 'Any drink')).toContainText('€2.50');
    expect(await shown()).toMatchObject({ value: 2.5, currency: 'EUR', stock: 10 });
    expect(await seed.list(consumer, '/rewards')).toMatchObject([{ title: 'Free coffee', kind: 'gift' }]);

    await button(page, 'New offer').click();
    await page.getByRole('switch', { name: 'Give after every rating' }).click();
    await field(page, 'Title').fill('Any cake');
    await page.getByRole('radio', { name: 'Gift' }).click();
    await button(page, 'Save').click();
    await expect(text(page, /This stops your other automatic offer: \W?Any drink/)).toBeVisible();
    await button(page, 'Cancel').click();
    await button(page, 'Back').click();

    await row(page, 'Any drink').click();
    await page.getByRole('switch', { name: 'Give after every rating' }).click();
    await button(page, 'Save').click();
    await expect(row(page, 'Any drink')).toContainText('Manual');
    const guest = await open(consumer);
    await guest.goto(new URL(`/nearby/${place.id}`, guest.url()).href);
    await expect(text(guest, 'The person in charge may give this reward')).toBeVisible();

    await row(page, 'Any drink').click();
    await button(page, 'Stop offer').click();
    await expect(row(page, 'Any drink')).toContainText('Stopped');
    expect(await shown()).toBeNull();
});

test('saving again after a lost reply, a reload and a correction leaves one place', async ({ seed, open, here }) => {
    const manager = await seed.manager();
    const page = await open(manager);
    await page.route('**/api/v1/places', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Add a place').click();
    await field(page, 'Name').fill('Sample Kiosk');
    await field(page, 'Address').fill('Sample Street 2');
    await field(page, PIN).fill(`${here.lat}, ${here.lng}`);
    await button(page, 'Save').click();
    await expect(text(page, "Can't reach the server")).toBeVisible();

    await page.reload();
    await expect(button(page, 'Start a different place')).toBeVisible();
    await field(page, 'Name').fill('Sample Kiosk II');
    await button(page, 'Save').click();

    await expect(row(page, 'Sample Kiosk II')).toBeVisible();
    expect(await seed.list(manager, '/me/places')).toHaveLength(1);
});

test('a short plus code is completed by its town', async ({ seed, open }) => {
    const page = await open(await seed.manager());
    await button(page, 'Add a place').click();
    await field(page, PIN).fill('V75V+9R Paris');
    await expect(field(page, PIN)).toHaveValue('8FW4V75V+9R');
    await expect(button(page, 'Europe/Paris')).toBeVisible();
});

test('a new address asks about the pin, and the time zone comes from a list', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const stored = () => seed.call<Place>(manager, 'GET', `/places/${place.id}`);
    const page = await open(manager);
    await openPart(page, place, 'Edit place');
    await field(page, 'Address').fill('Sample Square 9');
    await page.getByRole('group', { name: 'Time zone' }).getByRole('button').click();
    await field(page, 'City or time zone').fill('Osaka');
    await row(page, 'Asia/Tokyo').click();
    await button(page, 'Save').click();
    await expect(text(page, 'You changed the address but not the pin.')).toBeVisible();
    expect(await stored()).toMatchObject({ address: place.address });

    await button(page, 'Save anyway').click();
    await expect(text(page, 'Saved')).toBeVisible();
    expect(await stored()).toMatchObject({ address: 'Sample Square 9', timeZone: 'Asia/Tokyo', lat: place.lat });
});

test('past dates warn, and the event then shows as ended', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const page = await open(manager);
    await openPart(page, place, 'Edit place');
    await page.getByRole('radio', { name: 'Event' }).click();
    await page.getByLabel('Starts').fill('2020-03-02T10:00');
    await page.getByLabel('Ends').fill('2020-03-02T18:00');
    await button(page, 'Save').click();
    await expect(text(page, 'These dates are in the past')).toBeVisible();
    await button(page, 'Save anyway').click();
    await expect(page.getByRole('group', { name: place.name })).toContainText('Ended');
});

test("an old questionnaire draft doesn't overwrite what another device saved", async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const asked = async () => (await seed.call<PlaceDetail>(manager, 'GET', `/places/${place.id}`)).questions;
    const page = await open(manager);
    await openPart(page, place, 'Questionnaire');
    await button(page, 'Write your own').click();
    await page.keyboard.type('Was it warm?');
    await seed.call(manager, 'PUT', `/places/${place.id}/questions`, {
        questions: [{ text: 'Was it quick?', type: 'stars' }]
    });

    await button(page, 'Save').click();
    await expect(button(page, 'Show the saved questions')).toBeVisible();
    expect(await asked()).toMatchObject([{ text: 'Was it quick?' }]);

    await button(page, 'Keep my version').click();
    await button(page, 'Save').click();
    await expect.poll(asked).toMatchObject([{ text: 'Was it warm?' }]);
});

test('a place is closed, reopened, closed and deleted', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    await seed.lastAutomaticOffer(manager, place);
    await seed.rating(await seed.consumer(), place);
    const page = await open(manager);
    const [summary, dialog] = [page.getByRole('group', { name: place.name }), page.getByRole('dialog')];
    const close = async () => {
        await button(page, 'Close this place').click();
        await dialog.getByRole('button', { name: 'Close this place' }).click();
        await expect(summary).toContainText('Closed');
    };
    await row(page, place.name).click();
    await expect(summary).toContainText('Active');
    await expect(button(page, 'Delete this place')).toHaveCount(0);
    await close();
    await button(page, 'Reopen this place').click();
    await expect(summary).toContainText('Active');
    await close();

    await button(page, 'Delete this place').click();
    await expect(dialog).toContainText(/will stop working: \W?1/);
    await dialog.getByRole('button', { name: 'Delete' }).click();
    await expect(text(page, 'Add your first place')).toBeVisible();
});

test("another business gets no menu at a place's address", async ({ seed, open }) => {
    const place = await seed.place(await seed.manager());
    const page = await open(await seed.manager());
    await page.goto(new URL(`/places/${place.id}`, page.url()).href);
    await expect(text(page, "Your account can't do this.")).toBeVisible();
    await expect(button(page, 'Edit place')).toHaveCount(0);
});

test('an owner who scans their own card far from its pin can move the pin there', async ({ seed, open, here }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const door = northOf(here, 4300);
    const page = await open(manager, { at: door });
    await page.goto(new URL(`/place/${place.id}`, page.url()).href);

    await button(page, "I'm at the place: move the pin here").click();

    await expect(text(page, 'The pin was moved.')).toBeVisible();
    expect(await seed.call(manager, 'GET', `/places/${place.id}`)).toMatchObject(door);
});
