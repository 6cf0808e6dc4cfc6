import { randomUUID } from 'node:crypto';

import { DAY_MS, REWARD_CODE_ALPHABET } from '@quietword/contract';
import { describe, expect, it } from 'vitest';

import { newRewardCode } from '../../src/rewards/codes';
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
        expect(
            await server.db.selectFrom('notices').select('kind').where('recipientId', '=', consumer.id).execute()
        ).toEqual([{ kind: 'reward' }]);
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
