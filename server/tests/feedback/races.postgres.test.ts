import { afterEach, expect, it } from 'vitest';

import { expectExactAggregates, HOUR_MS, outcome, stockOf } from '../support/checks';
import { makeOffer, makePlace, makeQuestion, makeThread, makeUser, rate, ratingOf } from '../support/fixtures';
import { fetchAll, mirrorOf } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer();
afterEach(() => expectExactAggregates(server.db));

const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const submit = (consumer, place, fields = {}) =>
    server.call(consumer, 'submitFeedback', { body: ratingOf(place, fields) });

async function scene(stock: number, guests: number) {
    const owner = await makeUser(server, 'business');
    const place = await makePlace(server, owner);
    const consumers = await times(guests, () => makeUser(server, 'consumer'));
    return { owner, place, consumers, offer: await makeOffer(server, place, { stock }) };
}

it('gives one reward from a stock of 1 to 20 ratings at once', async () => {
    const { place, consumers, offer } = await scene(1, 20);
    const results = await Promise.all(consumers.map((consumer) => rate(server, consumer, place)));
    expect(results.filter(({ reward }) => reward)).toHaveLength(1);
    expect(await stockOf(server.db, offer)).toBe(0);
});

it("stores one of a consumer's ratings that race, whatever their ages", async () => {
    const { place, consumers, offer } = await scene(100, 10);
    for (const consumer of consumers) {
        const replies = await times(8, (index) => submit(consumer, place, { ageMs: (index * HOUR_MS) / 4 }));
        expect(replies.map(outcome).sort()).toEqual(['201', ...Array(7).fill('409 already_rated')]);
        expect(new Set(replies.map(({ body, error }) => error?.feedbackId ?? body.feedback.id)).size).toBe(1);
    }
    expect(await stockOf(server.db, offer)).toBe(90);
});

it('answers racing copies of one rating alike, even when they name different places', async () => {
    const { owner, place, consumers } = await scene(100, 10);
    const places = [place, await makePlace(server, owner)];
    for (const consumer of consumers) {
        const replies = await times(8, (index) => submit(consumer, places[index % 2], { clientId: 'one' }));
        expect(replies.map(outcome).sort()).toEqual([...Array(7).fill('200'), '201']);
        for (const { body } of replies) expect(body).toEqual(replies[0].body);
    }
});

it('lets an edit win only if the manager then sees it', async () => {
    await times(30, async () => {
        const { owner, consumer, params } = await makeThread(server);
        const [edit, opened] = await Promise.all([
            server.call(consumer, 'changeFeedback', { params, body: { score: 5 } }),
            server.ok(owner, 'openFeedback', { params })
        ]);
        expect([
            ['200', 5],
            ['409 locked', 2]
        ]).toContainEqual([outcome(edit), opened.score]);
    });
});

it('keeps stock, aggregates and tallies exact through racing submits, edits, opens, deletes, grants and redemptions', async () => {
    const { owner, place, consumers, offer } = await scene(40, 24);
    const question = await makeQuestion(server, place);
    const mirror = await mirrorOf(server, owner);
    for (let round = 0; round < 4; round++) {
        const racing = consumers.map(async (consumer, index) => {
            const { body, error } = await submit(consumer, place, { answers: { [question.id]: 1 + (index % 5) } });
            const params = { id: error?.feedbackId ?? body.feedback.id };
            const calls = [
                () =>
                    server.call(consumer, 'changeFeedback', {
                        params,
                        body: { score: 1 + (index % 5), recommend: true }
                    }),
                () => server.call(consumer, 'deleteFeedback', { params }),
                () => server.call(owner, 'redeemReward', { body: { code: body.reward?.code } }),
                () => server.call(owner, 'grantReward', { params, body: { offerId: offer.id } }),
                () => server.call(consumer, 'deleteFeedback', { params }),
                () => submit(consumer, place),
                () => server.call(owner, 'openFeedback', { params })
            ];
            const replies = await times(5, (step) => calls[(index + round + step) % calls.length]());
            for (const { status } of replies) expect(status).toBeLessThan(500);
        });
        await Promise.all([...racing, mirror.catchUp()]);
    }

    const all = await fetchAll(server, owner);
    const rewards = await server.db.selectFrom('rewards').select('id').where('offerId', '=', offer.id).execute();
    const report = await server.ok(owner, 'getReport', { query: { placeId: place.id } });
    expect(new Set(all.map(({ consumerId }) => consumerId)).size).toBe(all.length);
    expect(await stockOf(server.db, offer)).toBe(40 - rewards.length);
    expect(report.questions[0].count).toBe(all.filter(({ asked }) => asked.length > 0).length);
    expect(await mirror.catchUp()).toEqual(all);
});

it('leaves nothing of accounts that are deleted while ratings arrive', async () => {
    const { owner, place, consumers } = await scene(100, 16);
    const [leaving, staying] = [consumers.slice(0, 8), consumers.slice(8)];
    const mirrors = await Promise.all(staying.map((consumer) => mirrorOf(server, consumer)));
    const first = await Promise.all(leaving.flatMap((user) => [submit(user, place), server.call(user, 'deleteMe')]));
    expect(await fetchAll(server, owner)).toEqual([]);
    await expectExactAggregates(server.db);

    const second = await Promise.all([...staying.map((user) => submit(user, place)), server.call(owner, 'deleteMe')]);
    for (const { status } of [...first, ...second]) expect(status).toBeLessThan(500);
    for (const [index, consumer] of staying.entries()) {
        expect(await mirrors[index].catchUp()).toEqual([]);
        for (const { state } of (await server.ok(consumer, 'listRewards')).items) expect(state).toBe('expired');
    }
});
