import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { complain } from '../support/rating';
import { button, field, openTab, row, text } from '../support/screens';

import type { Seed } from '../support/seed';
import type { Place, Reward, RewardOffer, Session } from '@quietword/contract';

const addOffer = (seed: Seed, owner: Session, { id }: Place, title: string, auto: boolean) =>
    seed.call<RewardOffer>(owner, 'POST', `/places/${id}/offers`, { title, kind: 'gift', expiryDays: 30, auto });

for (const [change, words] of [
    [{ stock: 0 }, 'the offer ran out'],
    [{ kind: 'percent', value: 5 }, 'The offer changed']
] as const) {
    test(`Thanks says so when ${words}`, async ({ seed, open }) => {
        const manager = await seed.manager();
        const place = await seed.place(manager);
        const offer = await seed.lastAutomaticOffer(manager, place);
        const guest = await open(await seed.consumer());
        await row(guest, place.address).click();
        await expect(text(guest, offer.title)).toBeVisible();
        await button(guest, 'Rate now').click();

        await seed.call(manager, 'PATCH', `/offers/${offer.id}`, change);
        await complain(guest);

        await expect(text(guest, words)).toBeVisible();
    });
}

test('a reward whose reply was lost is not given twice, and another is not mistaken for it', async ({
    server,
    seed,
    open
}) => {
    const [owner, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(owner);
    await addOffer(seed, owner, place, 'A coffee', false);
    await addOffer(seed, owner, place, 'A dessert', false);
    const { feedback } = await seed.rating(consumer, place);
    const manager = await open(owner);
    const give = async (title: string) => {
        await manager.goto(`${server.url}/thread/${feedback.id}`);
        await button(manager, 'Give a reward').click();
        await row(manager, title).click();
    };
    await manager.route(/\/reward$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await give('A coffee');
    await expect(text(manager, "Can't reach the server")).toBeVisible();

    await give('A dessert');

    await expect(text(manager, 'Already given: A coffee.')).toBeVisible();
    expect(await seed.list(consumer, '/rewards')).toMatchObject([{ title: 'A coffee' }]);
});

test('starting an offer again asks before it stops another, and keeps an edit', async ({ server, seed, open }) => {
    const owner = await seed.manager();
    const place = await seed.place(owner);
    const stopped = await addOffer(seed, owner, place, 'A coffee', true);
    await addOffer(seed, owner, place, 'A dessert', true);
    const manager = await open(owner);
    await manager.goto(`${server.url}/places/${place.id}/offers/${stopped.id}`);

    await field(manager, 'Title').fill('A large coffee');
    await button(manager, 'Start offer again').click();
    await expect(text(manager, 'This stops your other automatic offer')).toBeVisible();
    await button(manager, 'Replace').click();

    await expect
        .poll(() => seed.list(owner, `/places/${place.id}/offers`))
        .toMatchObject([{ active: false }, { title: 'A large coffee', active: true }]);
});

test('a reward leads to its place, and its redemption is listed with a name', async ({ seed, open }) => {
    const [owner, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(owner);
    await seed.lastAutomaticOffer(owner, place);
    const { code } = (await seed.rating(consumer, place)).reward as Reward;
    const guest = await open(consumer);
    await openTab(guest, 'Wallet');
    await row(guest, code).click();
    await button(guest, 'Show the place').click();
    await expect(guest).toHaveURL(new RegExp(`/nearby/${place.id}$`));

    const manager = await open(owner);
    await openTab(manager, 'Redeem');
    await field(manager, 'Reward code').fill(code);
    await button(manager, 'Redeem').click();

    await expect(text(manager, new RegExp(`Sample Manager.*${code}`))).toBeVisible();
});
