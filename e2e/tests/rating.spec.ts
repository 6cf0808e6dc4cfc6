import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { addQuestions, complain, keptForOffline, moveTo, radio, step, WORDS, writeComplaint } from '../support/rating';
import { button, field, row, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

import type { Feedback, Reward } from '@quietword/contract';

test('check 4: a complaint on site takes 5 taps and earns the last reward', async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    await seed.lastAutomaticOffer(manager, place);
    const guest = await open(consumer);
    const taps = await guest.evaluateHandle(() => {
        const counter = { count: 0 };
        window.addEventListener('pointerdown', () => counter.count++, { capture: true });
        return counter;
    });

    await complain(guest);

    await expect(text(guest, 'Your reward')).toBeVisible();
    const [reward] = await seed.list<Reward>(consumer, '/rewards');
    await expect(text(guest, reward.code)).toBeVisible();
    expect(await taps.jsonValue()).toEqual({ count: 5 });
    expect(await seed.list(manager, `/places/${place.id}/offers`)).toMatchObject([{ stock: 0 }]);
    expect(await seed.list(manager, '/feedback')).toMatchObject([
        { score: 2, opinionType: 'complaint', recommend: false }
    ]);
});

test('check 9: rating again within 24 hours opens the existing feedback', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    const place = await seed.place(await seed.manager());
    const { feedback } = await seed.rating(consumer, place);
    const guest = await open(consumer);
    await row(guest, place.address).click();
    await expect(button(guest, 'Rate now')).toBeEnabled();
    await expect(text(guest, 'You have already rated this place').last()).toBeVisible();

    await button(guest, 'Rate now').click();

    await expect(guest).toHaveURL(new RegExp(`/thread/${feedback.id}$`));
    await expect(field(guest, 'Message')).toBeVisible();
    await expect(text(guest, COMPLAINT).last()).toBeVisible();
});

test('check 11: a rating made offline is queued, and sent when the connection returns', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const guest = await open(await seed.consumer());
    await keptForOffline(guest);
    await guest.context().setOffline(true);

    await complain(guest, COMPLAINT);
    await expect(text(guest, 'Saved on this device')).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toEqual([]);

    await guest.context().setOffline(false);
    await expect(text(guest, `Sent to ${place.name}`)).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toMatchObject([{ text: COMPLAINT }]);
});

test('questions of all three types are answered, and an answer can be taken back', async ({ seed, open }) => {
    const manager = await seed.manager();
    await addQuestions(seed, manager, await seed.place(manager));
    const guest = await open(await seed.consumer());

    await radio(guest, '2 stars').click();
    await expect(step(guest, 2, 4)).toBeVisible();
    await radio(guest, '4 stars').click();
    await radio(guest, 'Yes').click();
    await radio(guest, 'Yes').click();
    await expect(radio(guest, 'Yes')).not.toBeChecked();
    await radio(guest, 'No').click();
    await field(guest, 'What did you order?').fill('Sopa de ajo');
    await button(guest, 'Next').click();
    await expect(step(guest, 3, 4)).toBeVisible();
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
    await expect(text(guest, /Only the business, its team.*Sample Guest/)).toBeVisible();
    await button(guest, 'Submit').click();

    await expect(text(guest, 'Sent to')).toBeVisible();
    const [{ asked, answers }] = await seed.list<Feedback>(manager, '/feedback');
    expect(asked.map(({ id }) => answers[id])).toEqual([4, false, 'Sopa de ajo']);
});

test('a questionnaire of one choice moves on by itself', async ({ seed, open }) => {
    const manager = await seed.manager();
    await addQuestions(seed, manager, await seed.place(manager), [{ text: 'Was it clean?', type: 'yesno' }]);
    const guest = await open(await seed.consumer());

    await radio(guest, '2 stars').click();
    await radio(guest, 'Yes').click();

    await expect(step(guest, 3, 4)).toBeVisible();
});

test("the browser's Back goes one step back, and never from Thanks into the steps", async ({ seed, open }) => {
    const place = await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await row(guest, place.address).click();
    await button(guest, 'Rate now').click();
    await writeComplaint(guest, COMPLAINT);

    await guest.goBack();
    await expect(field(guest, WORDS)).toHaveValue(COMPLAINT);
    await guest.goBack();
    await expect(step(guest, 1, 3)).toBeVisible();
    await expect(radio(guest, '2 stars')).toBeChecked();
    await guest.goForward();
    await button(guest, 'Next').click();
    await button(guest, 'Back').click();
    await expect(step(guest, 2, 3)).toBeVisible();
    await expect(guest).toHaveURL(/step=opinion/);

    await button(guest, 'Next').click();
    await button(guest, 'Submit').click();
    await expect(text(guest, 'Sent to')).toBeVisible();
    await expect(guest).toHaveURL(/thanks/);
    await guest.goBack();
    await expect(guest).toHaveURL(/nearby$/);
    await expect(text(guest, 'You have already rated this place')).toBeVisible();
});

test('a draft survives a reload and a restart indoors, until it is discarded', async ({ server, seed, open, here }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await writeComplaint(guest, COMPLAINT);
    await moveTo(guest, here, 900);

    await guest.reload();
    await expect(radio(guest, 'No')).toBeChecked();
    await expect(button(guest, 'Submit')).toBeEnabled();
    await button(guest, 'Back').click();
    await expect(field(guest, WORDS)).toHaveValue(COMPLAINT);

    await guest.goto(server.url);
    await button(guest, 'Continue your rating').click();
    await expect(field(guest, WORDS)).toHaveValue(COMPLAINT);

    await button(guest, 'Discard').click();
    await guest.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(text(guest, 'Move outdoors to confirm you are here.')).toBeVisible();
});

test('a rating goes on without the questions when they never come', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    await addQuestions(seed, manager, place);
    const guest = await open(await seed.consumer(), { at: { lat: 0, lng: 0 } });
    await guest.route(new RegExp(`/place-details|/places/${place.id}`), () => undefined);
    await moveTo(guest, place);

    await complain(guest, COMPLAINT);

    await expect(text(guest, 'Sent to')).toBeVisible();
});

test('the whole rating works by keyboard', async ({ seed, open }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    const focused = guest.locator(':focus');
    const press = async (...keys: string[]) => {
        for (const key of keys) await guest.keyboard.press(key);
    };

    await radio(guest, '2 stars').press('Space');
    await expect(focused).toContainText('Step 2 of 3');
    await button(guest, 'Next').press('Enter');
    await expect(focused).toContainText('Step 3 of 3');
    await press('Tab', 'Space', 'Tab', 'Tab', 'Tab', 'Enter');

    await expect(focused).toContainText('Sent to');
});

test('answers to questions that have changed since are not sent, and hold nothing up', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    await addQuestions(seed, manager, place);
    const guest = await open(await seed.consumer());
    await radio(guest, '2 stars').click();
    await radio(guest, 'Yes').click();
    await field(guest, 'What did you order?').fill('a'.repeat(301));
    await button(guest, 'Back').click();
    await addQuestions(seed, manager, place, [{ text: 'Was it quiet?', type: 'yesno' }]);
    await guest.reload();

    await button(guest, 'Continue your rating').click();
    await expect(text(guest, 'Was it quiet?')).toBeVisible();
    await button(guest, 'Next').click();
    await expect(step(guest, 3, 4)).toBeVisible();
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
    await button(guest, 'Submit').click();

    await expect(text(guest, 'Sent to')).toBeVisible();
    expect((await seed.list<Feedback>(manager, '/feedback'))[0].answers).toEqual({});
});

test("a place's first questionnaire is asked though Nearby was open already", async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const guest = await open(await seed.consumer());
    await keptForOffline(guest);
    await addQuestions(seed, manager, place);

    await radio(guest, '2 stars').click();

    await expect(text(guest, 'How was the service?')).toBeVisible();
});

test('Thanks for a problem shows it being seen and answered, and a long name is shown whole', async ({
    seed,
    open
}) => {
    const manager = await seed.manager();
    const place = await seed.place(manager, `Sample ${'Very '.repeat(20)}Long Café`);
    const guest = await open(await seed.consumer());
    await row(guest, place.address).click();
    await expect(guest.getByText(place.name, { exact: true }).filter({ visible: true })).toHaveCount(2);
    await button(guest, 'Rate now').click();
    await complain(guest);
    await expect(text(guest, 'Not seen yet')).toBeVisible();

    const [{ id }] = await seed.list<Feedback>(manager, '/feedback');
    await seed.call(manager, 'POST', `/feedback/${id}/open`);

    await expect(text(guest, 'Seen by the team')).toBeVisible();
    await expect(field(guest, 'Message')).toBeVisible();
});

test("a pending place's link says that it isn't approved yet", async ({ server, seed, open }) => {
    const place = await seed.pendingPlace(await seed.manager());
    const guest = await open(await seed.consumer());

    await guest.goto(`${server.url}/nearby/${place.id}`);

    await expect(text(guest, "This place isn't approved yet")).toBeVisible();
});

test('a place that has closed says so, and keeps a begun rating readable', async ({ seed, open }) => {
    const manager = await seed.manager();
    const place = await seed.place(manager);
    const guest = await open(await seed.consumer());
    await radio(guest, '2 stars').click();
    await field(guest, WORDS).fill(COMPLAINT);
    await button(guest, 'Back').click();
    await row(guest, place.address).click();

    await seed.call(manager, 'POST', `/places/${place.id}/close`);
    await guest.reload();

    await expect(text(guest, 'This place has closed')).toBeVisible();
    await expect(text(guest, COMPLAINT)).toBeVisible();
});
