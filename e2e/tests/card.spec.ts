import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { cardAt, dressedPlace, holdBack, rateOnCard, test, writeOnCard } from '../support/card';
import { attachPhoto, radio, sidewaysPhoto, WORDS } from '../support/rating';
import { button, field, row, text } from '../support/screens';
import { COMPLAINT, newEmail, northOf, type Seed } from '../support/seed';

import type { Feedback, Session } from '@quietword/contract';

const inbox = (seed: Seed, owner: Session) => seed.list<Feedback>(owner, '/feedback');
const arrived = async (seed: Seed, owner: Session, expected: object[]) =>
    expect.poll(() => inbox(seed, owner)).toMatchObject(expected);

async function say(page: Page, words: string) {
    await field(page, 'Message').fill(words);
    await button(page, 'Send').click();
}

test('five taps and no typing rate a place with ten questions, and only the last makes a guest', async ({
    server,
    seed,
    scan
}) => {
    const owner = await seed.manager();
    const card = await cardAt(seed, owner, await dressedPlace(server, seed, owner));
    const posts: string[] = [];
    const guest = await scan(card.path, {
        prepare: async (page) => page.on('request', (sent) => sent.method() === 'POST' && posts.push(sent.url()))
    });
    for (const words of ['Sample Café', 'Table 12', 'Free coffee']) await expect(text(guest, words)).toBeVisible();
    expect(await guest.locator('img').evaluate((logo: HTMLImageElement) => logo.naturalWidth)).toBeGreaterThan(0);

    await radio(guest, '4 stars').tap();
    await button(guest, 'Next').tap();
    await button(guest, 'Next').tap();
    await radio(guest, 'Yes').tap();
    expect(posts.filter((url) => url.endsWith('/auth/guest'))).toEqual([]);
    await button(guest, 'Submit').tap();

    await expect(text(guest, 'Sent to Sample Café')).toBeVisible();
    await arrived(seed, owner, [{ score: 4, recommend: true, spot: { kind: 'table', label: '12' }, consumerName: '' }]);
});

test('a star that is tapped before the script has come counts', async ({ seed, cafe, scan }) => {
    let release = () => {};
    const guest = await scan(`/place/${cafe.place.id}`, {
        prepare: async (page) => (release = await holdBack(page, /first-/))
    });
    await radio(guest, '5 stars').tap();
    await radio(guest, '3 stars').tap();
    await expect(guest.getByRole('radio', { checked: true })).toHaveAccessibleName('3 stars');
    release();

    await button(guest, 'Next').tap();
    await radio(guest, 'Yes').tap();
    await button(guest, 'Submit').tap();
    await arrived(seed, cafe.owner, [{ score: 3, spot: null }]);
});

test('a problem leads into the thread, where it is seen, answered and resolved, and a second scan returns there', async ({
    server,
    seed,
    cafe,
    scan,
    open
}) => {
    const manager = await open(cafe.owner, { wide: true });
    await manager.goto(`${server.url}/inbox`);
    const guest = await scan(cafe.card.path);
    await rateOnCard(guest, { words: COMPLAINT });
    await expect(text(guest, 'Not seen yet')).toBeVisible();

    await row(manager, 'Table 12').click();
    await expect(text(guest, 'Seen by the team')).toBeVisible();
    await say(manager, 'A hot one is coming.');
    await expect(text(guest, 'A hot one is coming.').first()).toBeVisible();

    await guest.reload();
    await say(guest, 'Thank you kindly.');
    await expect(text(manager, 'Thank you kindly.').first()).toBeVisible();

    const again = await guest.context().newPage();
    await again.goto(server.url + (await cardAt(seed, cafe.owner, cafe.place, '7')).path);
    await expect(button(again, 'Something else is wrong')).toBeVisible();
    await button(again, 'Mark as resolved').tap();
    await arrived(seed, cafe.owner, [{ state: 'resolved' }]);

    await button(again, 'Back').tap();
    await expect(text(again, 'Table 7')).toBeVisible();
});

test('"Send someone" is a call in two taps, with no location, and the guest can still rate', async ({
    seed,
    cafe,
    scan,
    here
}) => {
    const guest = await scan(cafe.card.path, { at: null });
    await button(guest, 'Send someone').tap();
    await button(guest, 'Send').tap();
    await expect(text(guest, 'Not seen yet')).toBeVisible();
    await arrived(seed, cafe.owner, [{ kind: 'call', score: null, phraseKeys: ['guest.sendSomeone'] }]);

    await guest.context().grantPermissions(['geolocation']);
    await guest.context().setGeolocation({ latitude: here.lat, longitude: here.lng, accuracy: 10 });
    await guest.goBack();
    await rateOnCard(guest);
    await arrived(seed, cafe.owner, [{ kind: 'rating' }, { kind: 'call' }]);
});

for (const [trouble, options] of Object.entries({
    refused: { at: null },
    silent: {
        prepare: (page: Page) =>
            page.addInitScript(`
                navigator.geolocation.watchPosition = navigator.geolocation.getCurrentPosition = () => 1;
                delete Navigator.prototype.permissions;`)
    }
})) {
    test(`with location ${trouble}, the same words go as a call`, async ({ seed, cafe, scan }) => {
        const guest = await scan(cafe.card.path, options);
        await writeOnCard(guest, { words: COMPLAINT });
        await expect(text(guest, "It won't count as a rating")).toBeVisible();
        await button(guest, 'Send without a rating').tap();
        await arrived(seed, cafe.owner, [{ kind: 'call', text: COMPLAINT }]);
    });
}

test('a good fix that is far away makes neither a rating nor a call', async ({ cafe, scan, here }) => {
    const guest = await scan(cafe.card.path, { at: northOf(here, 4000) });
    await writeOnCard(guest);
    await expect(text(guest, '4 km away')).toBeVisible();
    await expect(button(guest, 'Submit')).toBeDisabled();
    await expect(button(guest, 'Send without a rating')).toBeHidden();
});

test('a rating waits out a signal that went right after the first script, and arrives once', async ({
    seed,
    cafe,
    scan
}) => {
    const guest = await scan(cafe.card.path, { prepare: (page) => page.route(/later-/, (route) => route.abort()) });
    await radio(guest, '2 stars').tap();
    await field(guest, WORDS).fill(COMPLAINT);
    await guest.context().setOffline(true);
    await button(guest, 'Next').tap();
    await radio(guest, 'No').tap();
    await button(guest, 'Submit').tap();
    await expect(text(guest, 'Saved on this device')).toBeVisible();

    await guest.unroute(/later-/);
    await guest.context().setOffline(false);
    await expect(text(guest, 'Not seen yet')).toBeVisible();
    await arrived(seed, cafe.owner, [{ text: COMPLAINT }]);
});

test("the browser's Back and a reload keep the step and the words, and Back after sending skips the steps", async ({
    cafe,
    scan
}) => {
    const guest = await scan(cafe.card.path);
    await writeOnCard(guest, { words: COMPLAINT });
    await guest.goBack();
    await guest.reload();
    await expect(field(guest, WORDS)).toHaveValue(COMPLAINT);
    await guest.goForward();
    await button(guest, 'Submit').tap();
    await expect(text(guest, 'Not seen yet')).toBeVisible();

    await guest.goBack();
    await expect(button(guest, 'Open conversation')).toBeVisible();
});

test('a double tap acts once, wherever its second half lands', async ({ server, seed, scan }) => {
    const owner = await seed.manager();
    const guest = await scan((await cardAt(seed, owner, await dressedPlace(server, seed, owner))).path);
    await radio(guest, '2 stars').tap();
    const { x, y } = (await button(guest, 'Next').boundingBox())!;
    for (let tap = 0; tap < 2; tap++) await guest.touchscreen.tap(x + 100, y + 20);
    await expect(field(guest, WORDS)).toBeVisible();
    await expect(text(guest, 'Step 3 of 4')).toBeVisible();
});

test('a photo goes along, and a guest can edit, and then erase all that they sent', async ({ seed, cafe, scan }) => {
    const guest = await scan(cafe.card.path);
    await radio(guest, '2 stars').tap();
    await attachPhoto(guest, await sidewaysPhoto(800, 600));
    await expect(button(guest, 'Remove photo')).toBeVisible();
    await button(guest, 'Next').tap();
    await radio(guest, 'No').tap();
    await button(guest, 'Submit').tap();
    await arrived(seed, cafe.owner, [{ photoUrl: expect.any(String) }]);
    await expect(guest.locator('img')).toBeVisible();

    await button(guest, 'Edit').tap();
    await field(guest, WORDS).fill(COMPLAINT);
    await button(guest, 'Save').tap();
    await arrived(seed, cafe.owner, [{ text: COMPLAINT }]);

    await button(guest, 'Back').tap();
    await button(guest, 'Erase what I sent').tap();
    await button(guest, 'Delete').tap();
    await expect(radio(guest, '2 stars')).toBeVisible();
    expect(await inbox(seed, cafe.owner)).toEqual([]);
});

test('a guest confirms an address with a mailed code, and gets the reward', async ({ server, seed, cafe, scan }) => {
    await seed.lastAutomaticOffer(cafe.owner, cafe.place);
    const guest = await scan(cafe.card.path);
    await rateOnCard(guest, { stars: '5 stars', recommend: 'Yes' });
    const email = newEmail();
    await button(guest, 'Get your reward').tap();
    await guest.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await button(guest, 'Send code').tap();
    await expect(field(guest, '6-digit code')).toBeVisible();

    const folder = join(server.dataDir, 'mail');
    const mails = await Promise.all((await readdir(folder)).map((name) => readFile(join(folder, name), 'utf8')));
    await field(guest, '6-digit code').fill(
        /^Subject:.*(\d{6})/m.exec(mails.find((mail) => mail.includes(email))!)![1]
    );
    await expect(text(guest, /^Your reward$/)).toBeVisible();
    await guest.reload();
    await expect(text(guest, 'Free coffee')).toBeVisible();
});

test('someone who is signed in rates as themselves', async ({ seed, cafe, scan }) => {
    await rateOnCard(await scan(cafe.card.path, { session: await seed.consumer() }));
    await arrived(seed, cafe.owner, [{ consumerName: 'Sample Guest' }]);
});

test('an owner gets a preview that sends nothing, and another business none', async ({ seed, cafe, scan }) => {
    const owner = await scan(cafe.card.path, { session: cafe.owner });
    await expect(text(owner, 'Preview')).toBeVisible();
    await rateOnCard(owner);
    await expect(radio(owner, '2 stars')).toBeVisible();
    expect(await inbox(seed, cafe.owner)).toEqual([]);

    const other = await scan(cafe.card.path, { session: await seed.manager() });
    await expect(text(other, "you can't rate")).toBeVisible();
});

test("an owner who stands far from the pin of a place that isn't approved yet is offered to move it", async ({
    seed,
    scan,
    here
}) => {
    const session = await seed.manager();
    const { id } = await seed.pendingPlace(session);
    const at = northOf(here, 900);
    const owner = await scan(`/place/${id}`, { session, at });
    await expect(text(owner, 'Preview')).toBeVisible();
    await expect(text(owner, "isn't approved yet")).toBeVisible();
    await owner.getByRole('button', { name: /pin/i }).tap();
    await expect.poll(() => seed.call(session, 'GET', `/places/${id}`)).toMatchObject(at);
});

test('a thread can still be reached from the card of a place that has closed', async ({ server, seed, cafe, scan }) => {
    const guest = await scan(cafe.card.path);
    await rateOnCard(guest, { words: COMPLAINT });
    await expect(text(guest, 'Not seen yet')).toBeVisible();
    await seed.call(cafe.owner, 'POST', `/places/${cafe.place.id}/close`);

    const again = await guest.context().newPage();
    await again.goto(server.url + cafe.card.path);
    await expect(text(again, 'This place has closed')).toBeVisible();
    await button(again, 'Your conversation with Sample Café').tap();
    await expect(text(again, COMPLAINT)).toBeVisible();
});

test('"Send someone" that is tapped before the script has come counts too', async ({ cafe, scan }) => {
    let release = () => {};
    const guest = await scan(cafe.card.path, { prepare: async (page) => (release = await holdBack(page, /first-/)) });
    await button(guest, 'Send someone').tap();
    release();
    await expect(button(guest, 'Send')).toBeVisible();
});

test('a browser that stores nothing can still rate', async ({ seed, cafe, scan }) => {
    const refuse = () =>
        Object.defineProperty(window, 'localStorage', {
            get() {
                throw new DOMException('Access is denied.', 'SecurityError');
            }
        });
    const guest = await scan(cafe.card.path, { prepare: (page) => page.addInitScript(refuse) });
    await rateOnCard(guest, { words: COMPLAINT });
    await expect(text(guest, 'Not seen yet')).toBeVisible();
    await arrived(seed, cafe.owner, [{ text: COMPLAINT }]);
});

test('a guest whose browser has erased what scripts stored still returns to the thread', async ({
    server,
    cafe,
    scan
}) => {
    const guest = await scan(cafe.card.path);
    await rateOnCard(guest, { words: COMPLAINT });
    await expect.poll(() => guest.context().cookies()).toContainEqual(expect.objectContaining({ httpOnly: true }));
    await guest.goto(`${server.url}/api/v1/health`);
    await guest.evaluate(() => localStorage.clear());

    await guest.goto(server.url + cafe.card.path);
    await expect(text(guest, COMPLAINT)).toBeVisible();
});

test('a guest who waits for a reply is offered mail, also where there is no reward', async ({ cafe, scan }) => {
    const guest = await scan(cafe.card.path);
    await rateOnCard(guest);
    await button(guest, 'Add your e-mail').tap();
    await expect(button(guest, 'Send code')).toBeVisible();
});
