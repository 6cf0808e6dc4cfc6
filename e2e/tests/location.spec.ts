import { expect } from '@playwright/test';

import { DAY_MS } from '../../contract/src/limits';
import { test } from '../support/fixtures';
import { complain, moveTo, radio, WORDS, writeComplaint } from '../support/rating';
import { button, field, row, text } from '../support/screens';
import { COMPLAINT, northOf } from '../support/seed';

test('the position is asked for with its reason, and a refusal leaves a search by city', async ({ seed, open }) => {
    const place = await seed.place(await seed.manager(), 'Sample Kiosk');
    const guest = await open(await seed.consumer());
    await guest.context().clearPermissions();
    await guest.reload();
    await expect(text(guest, 'confirms that you are on site')).toBeVisible();

    await guest.context().grantPermissions([]);
    await button(guest, 'Use my location').click();
    await expect(text(guest, "Allow it in the browser's site settings")).toBeVisible();
    await field(guest, 'City or postal code').fill('sample kiosk');
    await row(guest, place.name).click();
    await expect(row(guest, 'Around')).toBeVisible();
    await guest.reload();
    await row(guest, `${place.name} ${place.address} Business`).click();
    await expect(button(guest, 'Rate now')).toBeDisabled();

    await guest.context().grantPermissions(['geolocation']);
    await expect(button(guest, 'Rate now')).toBeEnabled();
});

test('Place Detail follows the guest from far away, through a vague fix, to the door', async ({ seed, open, here }) => {
    const place = await seed.place(await seed.manager());
    const guest = await open(await seed.consumer(), { at: northOf(here, 499.5) });
    await row(guest, place.address).click();
    await expect(text(guest, 'You are 500 m away. Come within 200 m to rate.')).toBeVisible();

    await moveTo(guest, northOf(here, 299.5));
    await expect(text(guest, 'You are 300 m away.')).toBeVisible();
    await moveTo(guest, here, 150);
    await expect(text(guest, 'Move outdoors to confirm you are here.')).toBeVisible();
    await expect(button(guest, 'Rate now')).toBeDisabled();
    await moveTo(guest, here);
    await expect(button(guest, 'Rate now')).toBeEnabled();
});

test('with no position in 10 seconds, a retry is offered and the draft stays', async ({ seed, open, here }) => {
    const manager = await seed.manager();
    await seed.place(manager);
    const guest = await open(await seed.consumer());
    await writeComplaint(guest, COMPLAINT);
    await guest.context().setGeolocation(null);
    await guest.clock.install({ time: Date.now() + 31 * 60_000 });
    await guest.reload();
    await expect(text(guest, 'Finding your location').last()).toBeVisible();

    await guest.clock.fastForward(10_000);
    await expect(text(guest, "Your location couldn't be found.").last()).toBeVisible();
    await expect(button(guest, 'Submit')).toBeDisabled();
    await button(guest, 'Try again').click();
    await expect(text(guest, 'Finding your location').last()).toBeVisible();
    await moveTo(guest, here);
    await button(guest, 'Submit').click();

    await expect(text(guest, 'Sent to')).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toMatchObject([{ text: COMPLAINT }]);
});

test.describe('an event can be rated only while it is on', () => {
    const phases = [
        { startsInDays: 1, tag: /Starts/, words: /hasn't started yet. You can rate it from/ },
        { startsInDays: -1.5, tag: /Ended/, words: /This event has ended/ }
    ];
    for (const { startsInDays, tag, words } of phases) {
        test(startsInDays > 0 ? 'not before' : 'not after', async ({ seed, open }) => {
            const manager = await seed.manager();
            const place = await seed.place(manager);
            const [startsAt, endsAt] = [0, 1].map((days) => new Date(Date.now() + (startsInDays + days) * DAY_MS));
            await seed.call(manager, 'PATCH', `/places/${place.id}`, { kind: 'event', startsAt, endsAt });
            const guest = await open(await seed.consumer());

            await expect(row(guest, place.address)).toContainText(tag);
            await expect(radio(guest, '2 stars')).toHaveCount(0);
            await row(guest, place.address).click();
            await expect(text(guest, words)).toBeVisible();
            await expect(button(guest, 'Rate now')).toBeDisabled();
        });
    }
});

test('a guest who has left can read their words, but not rate with the old fix', async ({ seed, open, here }) => {
    const place = await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await writeComplaint(guest, COMPLAINT);
    const lastStep = guest.url();
    await button(guest, 'Back').click();
    await button(guest, 'Back').click();

    await moveTo(guest, northOf(here, 4000));
    await row(guest, place.address).click();
    await expect(text(guest, 'You are 4 km away.')).toBeVisible();
    await expect(button(guest, 'Rate now')).toBeDisabled();
    await expect(text(guest, COMPLAINT)).toBeVisible();

    await moveTo(guest, here, 5000);
    await guest.goto(lastStep);
    await expect(text(guest, 'Move outdoors')).toBeVisible();
    await expect(button(guest, 'Submit')).toBeDisabled();
});

test('a rating that stays open can be sent on the way out', async ({ seed, open, here }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await radio(guest, '2 stars').click();
    await field(guest, WORDS).fill(COMPLAINT);

    await moveTo(guest, northOf(here, 400));
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
    await button(guest, 'Submit').click();

    await expect(text(guest, 'Sent to')).toBeVisible();
});

test('a browser that has no Permissions API can rate', async ({ seed, open }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await guest.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'permissions'));
    await guest.reload();

    await button(guest, 'Use my location').click();
    await complain(guest);

    await expect(text(guest, 'Sent to')).toBeVisible();
});
