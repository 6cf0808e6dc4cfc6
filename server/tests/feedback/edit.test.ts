import { afterAll, describe, expect, it } from 'vitest';

import { uploadOf } from '../http/scene';
import { newsOf } from '../notifications/news';
import { backdate, expectExactAggregates, HOUR_MS, outcome, stockOf } from '../support/checks';
import { makeOffer, makePlace, makeQuestion, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer();
afterAll(() => expectExactAggregates(server.db));

describe('an edit', () => {
    it('changes only what it names, moves the aggregates, and shows in the open Inbox', async () => {
        const text = 'La sopa estaba fría y nadie vino a la mesa.';
        const { owner, consumer, place, feedback, params } = await makeThread(server, {
            text,
            phraseKeys: ['problem.cold']
        });
        const inbox = await connectAs(server, owner);
        const body = { score: 5, opinionType: 'praise', recommend: true };

        expect(await server.ok(consumer, 'changeFeedback', { params, body })).toEqual({
            ...feedback,
            ...body,
            needsReply: false,
            waitingSince: null,
            version: 2,
            updatedAt: expect.any(String)
        });
        expect(await inbox.next('feedback:state')).toEqual(await server.ok(owner, 'getFeedback', { params }));
        expect(await server.ok(owner, 'getPlace', { params: place })).toMatchObject({ avgScore: 5, recommendCount: 1 });
    });

    it('that makes it a problem, or urgent, alerts the business again', async () => {
        const { consumer, params } = await makeThread(server, { score: 5, opinionType: 'praise' });
        const edit = (body) => server.ok(consumer, 'changeFeedback', { params, body });
        expect(await edit({ score: 4 })).toMatchObject({ isProblem: false });
        expect(await edit({ score: 1 })).toMatchObject({ isProblem: true, urgent: false });
        expect(await edit({ phraseKeys: ['problem.cold', 'problem.allergy'] })).toMatchObject({
            urgent: true,
            latestProblem: 'problem.allergy'
        });
        expect(await edit({ phraseKeys: [] })).toMatchObject({ urgent: false, latestProblem: null });
        expect(await newsOf(server.db, params.id)).toHaveLength(3);
    });

    it('tags new text anew, and checks new answers', async () => {
        const { consumer, place, params } = await makeThread(server);
        const { id } = await makeQuestion(server, place);
        const edit = (body) => server.call(consumer, 'changeFeedback', { params, body });

        expect((await edit({ text: 'Die Suppe war leider schon ganz kalt.' })).body.language).toBe('de');
        expect(outcome(await edit({ score: 1, answers: { [id]: true } }))).toBe('400 invalid');
        expect((await edit({ answers: { [id]: 3 } })).body).toMatchObject({
            score: 2,
            language: 'de',
            asked: [{ id }]
        });
        expect((await edit({ answers: {}, text: '' })).body).toMatchObject({ asked: [], language: 'und' });
        expect(outcome(await edit({}))).toBe('200');
    });
});

describe('a photo that follows its words', () => {
    it('is taken once, also after the business has opened them, and only from its uploader', async () => {
        const { owner, consumer, params } = await makeThread(server);
        const upload = async (user) => (await server.ok(user, 'uploadPhoto', uploadOf())).id;
        const attach = (photoId: string) => server.call(consumer, 'attachPhoto', { params, body: { photoId } });
        await server.ok(owner, 'openFeedback', { params });
        const inbox = await connectAs(server, owner);

        expect(outcome(await attach(await upload(owner)))).toBe('400 invalid');
        const photoId = await upload(consumer);
        const first = await attach(photoId);
        expect((await attach(photoId)).body).toEqual(first.body);
        expect((await inbox.next('feedback:state')).photoUrl).toBe(`/api/v1/photos/${photoId}`);
        expect(outcome(await attach(await upload(consumer)))).toBe('409 locked');
    });

    it('passes no block, and is not taken after a day', async () => {
        const { owner, consumer, params } = await makeThread(server);
        const body = { photoId: (await server.ok(consumer, 'uploadPhoto', uploadOf())).id };
        await server.ok(owner, 'block', { params });
        expect(outcome(await server.call(consumer, 'attachPhoto', { params, body }))).toBe('403 blocked');
        await backdate(server.db, params.id, 25 * HOUR_MS);
        expect(outcome(await server.call(consumer, 'attachPhoto', { params, body }))).toBe('409 locked');
    });
});

describe('the state', () => {
    it('follows the table, and a change that does not apply changes nothing', async () => {
        const { owner, consumer, params } = await makeThread(server);
        const steps = [
            [owner, 'reopenFeedback', 'new', 1],
            [server.ok(null, 'signIn', { body: server.operator }), 'getFeedback', 'new', 1],
            [owner, 'getFeedback', 'new', 1],
            [owner, 'openFeedback', 'seen', 2],
            [owner, 'openFeedback', 'seen', 2],
            [consumer, 'resolveFeedback', 'resolved', 3],
            [consumer, 'resolveFeedback', 'resolved', 3],
            [owner, 'openFeedback', 'resolved', 4],
            [owner, 'openFeedback', 'resolved', 4],
            [consumer, 'reopenFeedback', 'in_conversation', 5]
        ] as const;
        for (const [user, route, state, version] of steps) {
            expect(await server.ok(await user, route, { params })).toMatchObject({ state, version });
        }
        expect((await newsOf(server.db, params.id)).slice(1)).toEqual([
            { kind: 'resolved', to: 'business' },
            { kind: 'reopened', to: 'business' }
        ]);
    });

    it('locks editing and deleting once it is not new', async () => {
        const { owner, consumer, params } = await makeThread(server);
        await server.ok(owner, 'openFeedback', { params });
        expect(outcome(await server.call(consumer, 'changeFeedback', { params, body: { score: 1 } }))).toBe(
            '409 locked'
        );
        expect(outcome(await server.call(consumer, 'deleteFeedback', { params }))).toBe('409 locked');
    });
});

describe('deleting rewarded feedback', () => {
    async function rewarded() {
        const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
        const place = await makePlace(server, owner);
        const offer = await makeOffer(server, place, { stock: 3 });
        return { owner, consumer, place, offer, ...(await rate(server, consumer, place)) };
    }

    it('withdraws and restocks what is unredeemed, and lets the consumer rate again', async () => {
        const { owner, consumer, place, offer, feedback } = await rewarded();
        await server.ok(owner, 'grantReward', { params: feedback, body: { offerId: offer.id } });
        const inbox = await connectAs(server, owner);

        await server.ok(consumer, 'deleteFeedback', { params: feedback });
        expect(await inbox.next('feedback:deleted')).toEqual({ id: feedback.id });
        expect(await stockOf(server.db, offer)).toBe(3);
        expect((await server.ok(consumer, 'listRewards')).items).toEqual([]);
        expect((await rate(server, consumer, place)).reward).not.toBeNull();
    });

    it('keeps a redeemed reward on record, and earns no other within the 24 hours', async () => {
        const { owner, consumer, place, offer, feedback, reward } = await rewarded();
        await server.ok(owner, 'redeemReward', { body: { code: reward!.code } });
        await server.ok(consumer, 'deleteFeedback', { params: feedback });
        for (let round = 0; round < 2; round++) {
            const again = await rate(server, consumer, place);
            expect(again.reward).toBeNull();
            await server.ok(consumer, 'deleteFeedback', { params: again.feedback });
        }
        expect((await server.ok(consumer, 'listRewards')).items).toMatchObject([
            { state: 'redeemed', feedbackId: null }
        ]);
        expect(await stockOf(server.db, offer)).toBe(2);
    });

    it('earns again after the 24 hours', async () => {
        const { owner, consumer, place, feedback, reward } = await rewarded();
        await server.ok(owner, 'redeemReward', { body: { code: reward!.code } });
        await backdate(server.db, feedback.id, 25 * HOUR_MS);
        await server.ok(consumer, 'deleteFeedback', { params: feedback });
        expect((await rate(server, consumer, place)).reward).not.toBeNull();
    });
});
