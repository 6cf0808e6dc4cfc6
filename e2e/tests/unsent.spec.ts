import { expect } from '@playwright/test';
import sharp from 'sharp';

import { durations } from '../../contract/src/limits';
import { test } from '../support/fixtures';
import {
    attachPhoto,
    complain,
    keptForOffline,
    moveTo,
    radio,
    sidewaysPhoto,
    WORDS,
    writeComplaint
} from '../support/rating';
import { button, field, text } from '../support/screens';
import { COMPLAINT, northOf } from '../support/seed';

import type { Feedback } from '@quietword/contract';

const SENDING = /\/api\/v1\/(feedback|photos)$/;

test('a queued photo survives a reload, and arrives small, upright and bare', async ({ seed, open }) => {
    const manager = await seed.manager();
    await seed.lastAutomaticOffer(manager, await seed.place(manager));
    const guest = await open(await seed.consumer(), { keepsApp: true });
    await keptForOffline(guest);
    await guest.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await guest.context().setOffline(true);

    await radio(guest, '2 stars').click();
    await attachPhoto(guest, await sidewaysPhoto(1600, 1200));
    await expect(guest.getByRole('img', { name: 'Photo' })).toBeVisible();
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
    await button(guest, 'Submit').click();
    await expect(guest).toHaveURL(/thanks/);
    await guest.reload();
    await expect(text(guest, 'Saved on this device')).toBeVisible();
    await expect(text(guest, /reward/i)).toHaveCount(0);

    await guest.context().setOffline(false);
    await expect(text(guest, 'Your reward')).toBeVisible();
    await expect.poll(() => seed.list(manager, '/feedback')).toMatchObject([{ photoUrl: expect.any(String) }]);
    const [{ photoUrl }] = await seed.list<Feedback>(manager, '/feedback');
    const bytes = await seed.call<ArrayBuffer>(manager, 'GET', `/photos/${photoUrl?.split('/').at(-1)}`);
    const photo = sharp(Buffer.from(bytes));
    const { width, height, exif } = await photo.metadata();
    expect({ width, height, exif }).toEqual({ width: 810, height: 1080, exif: undefined });
    const [top, bottom] = await photo.greyscale().resize(1, 2, { fit: 'fill' }).raw().toBuffer();
    expect(top).toBeGreaterThan(2 * bottom);
});

test('a file that is no picture is refused in words', async ({ seed, open }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await radio(guest, '2 stars').click();

    for (const mimeType of ['image/heic', 'application/pdf']) {
        await attachPhoto(guest, { name: 'menu', mimeType, buffer: Buffer.from('No picture') });
        await expect(text(guest, 'Choose a picture, such as a JPEG or a PNG.')).toBeVisible();
        await guest.reload();
    }
});

test('after 2 hours, Nearby tells of the rating and its words are offered', async ({ server, seed, open }) => {
    const manager = await seed.manager();
    await seed.place(manager);
    const guest = await open(await seed.consumer());
    await guest.route(SENDING, (route) => route.abort());
    await complain(guest, COMPLAINT);
    await button(guest, 'Done').click();
    await expect(text(guest, 'Waiting to send')).toBeVisible();

    await guest.clock.setSystemTime(Date.now() + durations.queuedRatingMs + 60_000);
    await guest.goto(server.url);
    await expect(text(guest, /Your rating of .* wasn't sent/)).toBeVisible();
    await guest.unroute(SENDING);
    await button(guest, 'Show your rating').click();
    await expect(text(guest, "It couldn't be sent within 2 hours")).toBeVisible();
    await expect(text(guest, COMPLAINT)).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toEqual([]);

    await button(guest, 'Rate again with this').click();
    await button(guest, 'Next').click();
    await expect(field(guest, WORDS)).toHaveValue(COMPLAINT);
    await button(guest, 'Next').click();
    await button(guest, 'Submit').click();
    await expect(text(guest, 'Sent to')).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toMatchObject([{ text: COMPLAINT }]);
});

test('a second rating opens the first, with its words ready as a message', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    const place = await seed.place(await seed.manager());
    const guest = await open(consumer);
    await writeComplaint(guest, 'And the bread was stale.');
    const { feedback } = await seed.rating(consumer, place);

    await button(guest, 'Submit').click();

    await expect(field(guest, 'Message')).toHaveValue('And the bread was stale.');
    await expect(guest).toHaveURL(new RegExp(`/thread/${feedback.id}$`));
});

test('a rating of a suspended place keeps its words until they are discarded', async ({ seed, open }) => {
    const place = await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await writeComplaint(guest, COMPLAINT);
    await seed.call(await seed.operator(), 'POST', `/places/${place.id}/review`, { status: 'suspended' });

    await button(guest, 'Submit').click();

    await expect(text(guest, 'This is no longer available.')).toBeVisible();
    await expect(text(guest, COMPLAINT)).toBeVisible();
    await expect(button(guest, 'Rate again with this')).toHaveCount(0);
    await button(guest, 'Discard').click();
    await guest.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(guest).toHaveURL(/nearby$/);
    await expect(text(guest, "wasn't sent")).toHaveCount(0);
});

test('a rating whose reply is lost shows its one reward', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    await seed.lastAutomaticOffer(manager, await seed.place(manager));
    const guest = await open(consumer);
    await writeComplaint(guest);
    await guest.route(SENDING, (route) => route.fetch().then(() => route.abort()), { times: 1 });

    await button(guest, 'Submit').click();

    await expect(text(guest, 'Your reward')).toBeVisible();
    const rewards = await seed.list<{ code: string }>(consumer, '/rewards');
    expect(rewards).toHaveLength(1);
    await expect(text(guest, rewards[0].code)).toBeVisible();
});

test('a double click on Next does not submit', async ({ seed, open }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await writeComplaint(guest, COMPLAINT);
    await button(guest, 'Back').click();
    await button(guest, 'Next').hover();
    // The page's clock stands still, so the second click is a quick one however slow the machine is.
    await guest.clock.install();
    await guest.clock.pauseAt(Date.now() + 60_000);

    await button(guest, 'Next').click();
    await guest.clock.runFor(150);
    await button(guest, 'Submit').click({ force: true });
    await guest.clock.resume();

    await radio(guest, 'Yes').click();
    await button(guest, 'Submit').click();
    await expect(text(guest, /^Recommended$/)).toBeVisible();
});

test('a waiting rating can be read and withdrawn', async ({ seed, open }) => {
    const manager = await seed.manager();
    await seed.place(manager);
    const guest = await open(await seed.consumer());
    await guest.route(SENDING, (route) => route.abort());
    await complain(guest, COMPLAINT);
    await button(guest, 'Done').click();

    await button(guest, 'Show your rating').click();
    await expect(text(guest, COMPLAINT)).toBeVisible();
    await button(guest, 'Discard').click();
    await guest.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(radio(guest, '2 stars')).toBeVisible();
    await guest.unroute(SENDING);
    await guest.reload();

    await expect(radio(guest, '2 stars')).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toEqual([]);
});

test('away from the place, a failed rating keeps its notice and its words', async ({ seed, open, here }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await guest.route(SENDING, (route) => route.fulfill({ status: 422, json: { error: { code: 'too_old' } } }));
    await complain(guest, COMPLAINT);

    await moveTo(guest, northOf(here, 4000));

    await expect(text(guest, 'You are 4 km away.')).toBeVisible();
    await expect(button(guest, 'Rate again with this')).toBeDisabled();
    await expect(text(guest, COMPLAINT)).toBeVisible();
});

test("a picture that the browser can't shrink goes up as it is", async ({ seed, open }) => {
    const manager = await seed.manager();
    await seed.place(manager);
    const guest = await open(await seed.consumer());
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="60"><circle r="50" fill="red"/></svg>';
    await radio(guest, '2 stars').click();
    await attachPhoto(guest, { name: 'plan.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) });
    await expect(button(guest, 'Remove photo')).toBeVisible();
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
    await button(guest, 'Submit').click();

    await expect.poll(() => seed.list(manager, '/feedback')).toMatchObject([{ photoUrl: expect.any(String) }]);
});
