import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { transact } from '../../src/database/queries';
import { claimRewards, forgetOldEarners, UNCONFIRMED_REWARDS_PER_DAY } from '../../src/rewards/claims';
import { allPages, hoursFromNow } from '../places/support';
import { makeGuest, makeOffer, makePlace, makeUser, rate } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer({ RATE_LIMIT: 'on' });
let owner, place, offer;
beforeEach(async () => {
    owner = await makeUser(server, 'business');
    place = await makePlace(server, owner);
    offer = await makeOffer(server, place, { stock: 50 });
});

const consumer = (fields = {}) => makeUser(server, 'consumer', { emailVerified: true, ...fields });
const guest = () => makeGuest(server);
const outcome = async (user, fields = {}) => {
    const { reward, feedback } = await rate(server, user, place, fields);
    return reward ? 'reward' : feedback.withheldReward;
};
const stock = async () => (await allPages(server, owner, 'listOffers', { params: place }))[0].stock;
const setStock = (to) => server.ok(owner, 'changeOffer', { params: offer, body: { stock: to } });
const remove = (user, { feedback }) => server.ok(user, 'deleteFeedback', { params: feedback });

async function confirm({ id }, email = `${randomUUID()}@example.com`) {
    await server.db.updateTable('users').set({ email, emailVerified: true }).where('id', '=', id).execute();
    await transact(server.db, (trx) => claimRewards(trx, id));
}

describe('one reward in 24 hours', () => {
    it('holds for a mailbox, whatever follows the plus, and after its account is deleted', async () => {
        const name = randomUUID();
        const first = await consumer({ email: `${name}@example.com` });
        expect(await outcome(first)).toBe('reward');
        expect(await outcome(await consumer({ email: `${name}+2@example.com` }))).toBe('already_rewarded');
        await server.ok(first, 'deleteMe', {});
        expect(await outcome(await consumer({ email: `${name}@example.com` }))).toBe('already_rewarded');
    });

    it('holds for a device, also when its ratings arrive together', async () => {
        const deviceId = randomUUID();
        const users = await Promise.all(Array.from({ length: 6 }, () => consumer()));
        const outcomes = await Promise.all(users.map((user) => outcome(user, { deviceId })));
        expect(outcomes.sort()).toEqual([...Array(5).fill('already_rewarded'), 'reward']);
        expect(await stock()).toBe(49);
    });

    it('is per place, and ends after the day', async () => {
        const [deviceId, elsewhere] = [randomUUID(), await makePlace(server, owner)];
        await makeOffer(server, elsewhere);
        await outcome(await consumer(), { deviceId });
        expect((await rate(server, await consumer(), elsewhere, { deviceId })).reward).not.toBeNull();
        const earners = server.db.updateTable('rewardEarners').where('placeId', '=', place.id);
        await earners.set({ ratedAt: hoursFromNow(-24.01) }).execute();
        expect(await outcome(await consumer(), { deviceId })).toBe('reward');

        await earners.set({ ratedAt: hoursFromNow(-73) }).execute();
        await forgetOldEarners(server.db);
        expect(await server.db.selectFrom('rewardEarners').where('placeId', '=', place.id).execute()).toEqual([]);
    });

    it("is told to its author alone, and on the place's page beforehand", async () => {
        const user = await consumer();
        const shown = async () => (await server.ok(user, 'getPlace', { params: place })).offer.alreadyEarned;
        expect(await shown()).toBeUndefined();
        const first = await rate(server, user, place);
        await server.ok(owner, 'redeemReward', { body: { code: first.reward.code } });
        await remove(user, first);
        expect(await shown()).toBe(true);
        const { feedback } = await rate(server, user, place);
        expect(feedback.withheldReward).toBe('already_rewarded');
        expect((await server.ok(owner, 'getFeedback', { params: feedback })).withheldReward).toBeNull();
    });
});

describe('deleting rewarded feedback', () => {
    it('restocks, and lets the same account earn it again', async () => {
        const [user, deviceId] = [await consumer(), randomUUID()];
        await remove(user, await rate(server, user, place, { deviceId }));
        expect(await stock()).toBe(50);
        expect(await outcome(user, { deviceId })).toBe('reward');
    });

    it('leaves a stock that the owner has set since', async () => {
        const user = await consumer();
        const rated = await rate(server, user, place);
        await setStock(0);
        await remove(user, rated);
        expect(await stock()).toBe(0);
    });
});

describe('a reward that waits for an address', () => {
    it('takes no stock until it is claimed, and is claimed once', async () => {
        const user = await guest();
        expect(await rate(server, user, place)).toMatchObject({ reward: null, claimable: true });
        expect(await stock()).toBe(50);
        await confirm(user);
        await confirm(user);
        expect(await allPages(server, user, 'listRewards')).toMatchObject([{ state: 'issued', automatic: true }]);
        expect(await allPages(server, user, 'listFeedback')).toMatchObject([{ withheldReward: null }]);
        expect(await stock()).toBe(49);
    });

    it.each([
        ['sold_out', () => setStock(0)],
        ['already_rewarded', async (deviceId) => outcome(await consumer(), { deviceId })],
        [
            'unconfirmed',
            () =>
                server.db
                    .updateTable('feedback')
                    .set({ createdAt: hoursFromNow(-24.01) })
                    .where('placeId', '=', place.id)
                    .execute()
        ]
    ])('can be lost, and stays %s', async (withheldReward, meanwhile) => {
        const [user, deviceId] = [await guest(), randomUUID()];
        await outcome(user, { deviceId });
        await meanwhile(deviceId);
        await confirm(user);
        expect(await allPages(server, user, 'listRewards')).toEqual([]);
        expect(await allPages(server, user, 'listFeedback')).toMatchObject([{ withheldReward }]);
    });

    it('is not promised when there is none', async () => {
        await setStock(0);
        expect((await rate(server, await guest(), place)).claimable).toBeFalsy();
    });

    it("is an unconfirmed account's too, past the day's share", async () => {
        const unconfirmed = () => consumer({ emailVerified: false });
        for (let count = 0; count < UNCONFIRMED_REWARDS_PER_DAY; count++) {
            expect(await outcome(await unconfirmed(), { deviceId: randomUUID() })).toBe('reward');
        }
        const late = await unconfirmed();
        expect(await outcome(late)).toBe('unconfirmed');
        expect(await outcome(await consumer())).toBe('reward');
        await confirm(late);
        expect(await allPages(server, late, 'listRewards')).toHaveLength(1);
    });
});
