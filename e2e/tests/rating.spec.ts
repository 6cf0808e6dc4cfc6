import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { button, field, row, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

import type { Reward } from '@quietword/contract';

const radio = (page: Page, name: string) => page.getByRole('radio', { name });

/** From Nearby, at the place. */
async function complain(guest: Page, words?: string) {
    await radio(guest, '2 stars').click();
    await radio(guest, 'Complaint').click();
    if (words) await field(guest, 'Your words, in any language (optional)').fill(words);
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
    await button(guest, 'Submit').click();
}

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
    await expect(radio(guest, '2 stars')).toBeVisible();
    // The web app saves the place's questions and the later screens a moment after Nearby appears.
    await guest.waitForFunction(() => {
        const fetched = performance.getEntriesByType('resource').map(({ name }) => name);
        return ['/place-details', '/Rate-', '/Thanks-'].every((part) => fetched.some((url) => url.includes(part)));
    });
    await guest.context().setOffline(true);

    await complain(guest, COMPLAINT);
    await expect(text(guest, 'Saved on this device')).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toEqual([]);

    await guest.context().setOffline(false);
    await expect(text(guest, `Sent to ${place.name}`)).toBeVisible();
    expect(await seed.list(manager, '/feedback')).toMatchObject([{ text: COMPLAINT }]);
});
