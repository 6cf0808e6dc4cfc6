import { randomUUID } from 'node:crypto';

import { DAY_MS, REWARD_CODE_ALPHABET } from '@quietword/contract';
import { describe, expect, it } from 'vitest';

import { newRewardCode } from '../../src/rewards/codes';
import { newsOf } from '../notifications/news';
import { allPages, hoursFromNow } from '../places/support';
import { makeOffer, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer({ RATE_LIMIT: 'on' });
const redeem = (sender, code) => server.call(sender, 'redeemReward', { body: { code } });
const stockOf = async ({ id }) =>
    (await server.db.selectFrom('offers').select('stock').where('id', '=', id).executeTakeFirstOrThrow()).stock;
const outcomes = (replies) => replies.map(({ status, error }) => error?.code ?? String(status)).sort();

async function threadWithOffer(fields = {}) {
    const thread = await makeThread(server);
    const offer = await makeOffer(server, thread.place, { auto: false, ...fields });
    const grant = (body = {}, params = thread.params) =>
        server.call(thread.owner, 'grantReward', { params, body: { offerId: offer.id, ...body } });
    return { ...thread, offer, grant };
}

it('draws codes from the whole alphabet', () => {
    const codes = Array.from({ length: 500 }, newRewardCode);
    expect(new Set(codes.map(({ length }) => length))).toEqual(new Set([8]));
    expect([...new Set(codes.join(''))].sort().join('')).toBe(REWARD_CODE_ALPHABET);
});

describe('a granted reward', () => {
    it('reaches the wallet, the thread and the notice queue', async () => {
        const { consumer, grant, offer, feedback } = await threadWithOffer({ stock: 2 });
        const socket = await connectAs(server, consumer);
        const { status, body: reward } = await grant();
        expect(status).toBe(201);
        expect(reward).toMatchObject({
            state: 'issued',
            title: offer.title,
            consumerId: consumer.id,
            feedbackId: feedback.id
        });
        expect(Date.parse(reward.expiresAt) - Date.parse(reward.issuedAt)).toBe(30 * DAY_MS);
        expect(await stockOf(offer)).toBe(1);
        expect(await allPages(server, consumer, 'listRewards')).toEqual([reward]);
        expect(await allPages(server, await makeUser(server, 'consumer'), 'listRewards')).toEqual([]);
        expect(await socket.next('feedback:state')).toMatchObject({
            state: 'new',
            version: feedback.version + 1,
            rewards: [{ id: reward.id }]
        });
        expect(await newsOf(server.db, feedback.id)).toContainEqual({ kind: 'reward', to: 'consumer' });
        socket.close();
    });

    it('is issued once for one clientId', async () => {
        const { grant, offer } = await threadWithOffer({ stock: 5 });
        const clientId = randomUUID();
        const replies = await Promise.all([1, 2, 3].map(() => grant({ clientId })));
        expect(outcomes(replies)).toEqual(['200', '200', '201']);
        expect(new Set(replies.map(({ body }) => body.code)).size).toBe(1);
        expect(await stockOf(offer)).toBe(4);
    });

    it('never overdraws the stock', async () => {
        const { grant, offer, place } = await threadWithOffer({ stock: 2 });
        const ratings = await Promise.all(
            Array.from({ length: 10 }, async () => rate(server, await makeUser(server, 'consumer'), place))
        );
        const replies = await Promise.all(ratings.map(({ feedback }) => grant({}, feedback)));
        expect(outcomes(replies)).toEqual(['201', '201', ...Array(8).fill('out_of_stock')]);
        expect(await stockOf(offer)).toBe(0);
    });

    it("needs the place's own running offer, its owner and no block", async () => {
        const { grant, owner, consumer, place, params } = await threadWithOffer();
        const stopped = await makeOffer(server, place, { active: false });
        const elsewhere = await makeOffer(server, await makePlace(server, owner));
        expect((await grant({ offerId: stopped.id })).error.code).toBe('out_of_stock');
        expect((await grant({ offerId: elsewhere.id })).status).toBe(404);
        expect((await grant({ offerId: 'nonsense' })).status).toBe(404);
        expect((await grant({}, (await makeThread(server)).params)).status).toBe(404);
        await server.ok(consumer, 'block', { params });
        expect((await grant()).error.code).toBe('blocked');
        expect(await allPages(server, consumer, 'listRewards')).toEqual([]);
    });
});

describe('redeeming', () => {
    it('accepts lower case with a space or a dash, and then says "Already used."', async () => {
        const { grant, owner, consumer } = await threadWithOffer();
        const { code } = (await grant()).body;
        const socket = await connectAs(server, consumer);
        const typed = (gap) => `${code.slice(0, 4)}${gap}${code.slice(4)}`.toLowerCase();
        expect((await redeem(owner, typed(' '))).body).toMatchObject({
            code,
            state: 'redeemed',
            redeemedAt: expect.any(String)
        });
        expect(await redeem(owner, typed('-'))).toMatchObject({
            status: 409,
            error: { code: 'already_used', message: 'Already used.' }
        });
        expect(await socket.next('feedback:state')).toMatchObject({ rewards: [{ state: 'redeemed' }] });
        socket.close();
    });

    it('tells the owner what a used code was and when, as after a lost reply', async () => {
        const { grant, owner } = await threadWithOffer();
        const { code } = (await grant({ clientId: randomUUID() })).body;
        const first = (await redeem(owner, code)).body;
        expect((await redeem(owner, code)).error.reward).toEqual(first);
        expect((await redeem(await makeUser(server, 'business'), code)).error).not.toHaveProperty('reward');
    });

    it('accepts letters that look like those of the code, and prefers the code as it was typed', async () => {
        const { grant, owner } = await threadWithOffer();
        const codeOf = async (code) => {
            const { id } = (await grant()).body;
            await server.db.updateTable('rewards').set({ code }).where('id', '=', id).execute();
        };
        for (const code of ['25AKX869', '22225555', 'ZZZZSSSS']) await codeOf(code);
        expect((await redeem(owner, 'zs акх bg9')).body.code).toBe('25AKX869');
        expect((await redeem(owner, 'zzzzssss')).body.code).toBe('ZZZZSSSS');
    });

    it('is open to the team, names who did it, and is listed', async () => {
        const { offer, owner, consumer, place, params } = await threadWithOffer();
        const member = await makeUser(server, 'business', { displayName: 'Sample Waiter' });
        await server.db.insertInto('members').values({ placeId: place.id, userId: member.id }).execute();
        expect(await allPages(server, member, 'listOffers', { params: place })).toHaveLength(1);
        const { code } = await server.ok(member, 'grantReward', { params, body: { offerId: offer.id } });
        expect((await redeem(member, code)).body.redeemedByName).toBe('Sample Waiter');

        const listed = async (user) => (await server.ok(user, 'listRedemptions', {})).items;
        expect(await listed(owner)).toMatchObject([{ code, redeemedByName: 'Sample Waiter' }]);
        expect(await listed(member)).toHaveLength(1);
        expect((await allPages(server, consumer, 'listRewards'))[0].redeemedByName).toBeUndefined();
        await server.db.deleteFrom('members').where('userId', '=', member.id).execute();
        expect(await listed(member)).toEqual([]);
        expect((await redeem(member, code)).status).toBe(404);
    });

    it("shows the place's name and address as they are now", async () => {
        const { grant, owner, consumer, place } = await threadWithOffer();
        const { code } = (await grant()).body;
        await server.ok(owner, 'changePlace', { params: place, body: { name: 'Sample Bistro' } });
        const now = { placeName: 'Sample Bistro', placeAddress: place.address };
        expect(await allPages(server, consumer, 'listRewards')).toMatchObject([now]);
        expect((await redeem(owner, code)).body).toMatchObject(now);
    });

    it("waits while the holder or the place's owner is suspended", async () => {
        const { grant, owner, consumer } = await threadWithOffer();
        const { code } = (await grant()).body;
        const suspend = ({ id }, suspended) =>
            server.db.updateTable('users').set({ suspended }).where('id', '=', id).execute();
        await suspend(owner, true);
        expect(await allPages(server, consumer, 'listRewards')).toMatchObject([{ state: 'issued', paused: true }]);
        await suspend(owner, false);
        await suspend(consumer, true);
        expect((await redeem(owner, code)).error).toMatchObject({ code: 'locked', reward: { paused: true } });
        await suspend(consumer, false);
        expect((await redeem(owner, code)).status).toBe(200);
    });

    it('takes any other QR code for no reward code', async () => {
        const { error } = await redeem(await makeUser(server, 'business'), `https://example.com/${'a'.repeat(200)}`);
        expect(error).toMatchObject({ field: 'code', reason: 'not_reward_code' });
    });

    it("works once, for the place's owner alone, also when several try together", async () => {
        const { grant, owner } = await threadWithOffer();
        const { code } = (await grant()).body;
        expect((await redeem(await makeUser(server, 'business'), code)).status).toBe(404);
        const replies = await Promise.all(Array.from({ length: 8 }, () => redeem(owner, code)));
        expect(outcomes(replies)).toEqual(['200', ...Array(7).fill('already_used')]);
    });

    it('either beats a deletion of the feedback or finds the reward withdrawn', async () => {
        for (let round = 0; round < 6; round++) {
            const { grant, owner, consumer, offer, params } = await threadWithOffer({ stock: 1 });
            const { code } = (await grant()).body;
            const [{ status }] = await Promise.all([
                redeem(owner, code),
                server.ok(consumer, 'deleteFeedback', { params })
            ]);
            const states = (await allPages(server, consumer, 'listRewards')).map(({ state }) => state);
            expect([
                [200, 0, ['redeemed']],
                [404, 1, []]
            ]).toContainEqual([status, await stockOf(offer), states]);
        }
    });

    it('sees expiry on read and on redeem', async () => {
        const { grant, owner, consumer } = await threadWithOffer();
        const { id, code } = (await grant()).body;
        await server.db
            .updateTable('rewards')
            .set({ expiresAt: hoursFromNow(-0.001) })
            .where('id', '=', id)
            .execute();
        expect((await redeem(owner, code)).error).toMatchObject({ code: 'expired', reward: { id, state: 'expired' } });
        expect(await allPages(server, consumer, 'listRewards')).toMatchObject([{ state: 'expired', redeemedAt: null }]);
    });

    it('stops a run of guesses, even at a right one, but never a busy till', async () => {
        const { grant, owner } = await threadWithOffer();
        for (let count = 0; count < 25; count++)
            expect((await redeem(owner, (await grant()).body.code)).status).toBe(200);
        const { code } = (await grant()).body;
        for (let count = 0; count < 20; count++) expect((await redeem(owner, '00000000')).status).toBe(404);
        expect(await redeem(owner, code)).toMatchObject({
            status: 429,
            headers: { 'retry-after': expect.any(String) }
        });
    });
});
