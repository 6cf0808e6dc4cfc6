import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { uploadOf } from '../http/scene';
import { newsOf } from '../notifications/news';
import { expectExactAggregates, HOUR_MS, outcome, stockOf } from '../support/checks';
import { callOf, MADRID, makeGuest, makeOffer, makePlace, makeSpot, makeUser, rate } from '../support/fixtures';
import { startServer } from '../support/server';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer();
afterAll(() => expectExactAggregates(server.db));

async function scene(placeFields = {}, on = server) {
    const [owner, guest] = [await makeUser(on, 'business'), await makeGuest(on)];
    const place = await makePlace(on, owner, placeFields);
    const spot = await makeSpot(on, owner, place);
    const call = (fields = {}, as = guest) => on.call(as, 'submitCall', { body: callOf(spot, fields) });
    return { owner, guest, place, spot, call };
}

describe('a call', () => {
    it('reaches the Inbox as a problem from its spot, with no name, score or position', async () => {
        const { owner, call } = await scene();
        const inbox = await connectAs(server, owner);
        const { status, body } = await call({ position: { ...MADRID, accuracy: 10 } });
        expect(status).toBe(201);
        expect(body.feedback).not.toHaveProperty('consumerLat');
        expect(await inbox.next('feedback:new')).toMatchObject({
            id: body.feedback.id,
            kind: 'call',
            spot: { kind: 'table', label: '12' },
            consumerName: '',
            score: null,
            opinionType: null,
            recommend: null,
            isProblem: true,
            needsReply: true,
            unread: true
        });
        expect(await newsOf(server.db, body.feedback.id)).toEqual([{ kind: 'feedback', to: 'business' }]);
    });

    it('counts in no average, report or 24-hour limit, and earns nothing', async () => {
        const { owner, place, call } = await scene();
        const [offer, consumer] = [await makeOffer(server, place, { stock: 2 }), await makeUser(server, 'consumer')];
        const first = (await call({}, consumer)).body.feedback;
        expect(await stockOf(server.db, offer)).toBe(2);
        expect(await server.ok(owner, 'getPlace', { params: place })).toMatchObject({ ratingCount: 0, avgScore: null });
        const { days } = await server.ok(owner, 'getReport', { query: { placeId: place.id, days: 7 } });
        expect(days.at(-1)).toMatchObject({ count: 0, complaintShare: null });

        expect((await rate(server, consumer, place)).reward).not.toBeNull();
        await server.ok(consumer, 'resolveFeedback', { params: first });
        expect(outcome(await call({}, consumer))).toBe('201');
    });

    it('is one at a time for a guest and a place, however many are sent together', async () => {
        const { owner, place, call } = await scene();
        const other = await makeSpot(server, owner, place, '13');
        const replies = await Promise.all([call(), call(), call({ spotCode: other.code })]);
        expect(replies.map(outcome).sort()).toEqual(['201', '409 already_rated', '409 already_rated']);
        expect(new Set(replies.map(({ body, error }) => error?.feedbackId ?? body.feedback.id)).size).toBe(1);
    });

    it('sent again gets the first, even once its card is revoked, and stays deleted once deleted', async () => {
        const { owner, guest, spot, call } = await scene();
        const withdrawn = (await call({ clientId: 'first' })).body.feedback;
        await server.ok(guest, 'deleteFeedback', { params: withdrawn });
        expect(outcome(await call({ clientId: 'first' }))).toBe('404 not_found');

        const first = await call({ clientId: 'second' });
        await server.ok(owner, 'deleteSpot', { params: spot });
        expect(await call({ clientId: 'second' })).toMatchObject({ status: 200, body: first.body });
        expect(outcome(await call({}, await makeGuest(server)))).toBe('404 not_found');
    });

    it.each([
        [{ phraseKeys: [], text: ' ' }, '400 invalid'],
        [{ phraseKeys: [], text: 'Agua, por favor' }, '201'],
        [{ spotCode: 'nothing' }, '404 not_found'],
        [{ ageMs: 2 * HOUR_MS + 1 }, '422 too_old'],
        [{ position: { lat: 41, lng: 2, accuracy: 10 } }, '422 too_far'],
        [{ position: { lat: 41, lng: 2, accuracy: 5000 } }, '201']
    ])('with %j gives %s', async (fields, expected) => {
        expect(outcome(await (await scene()).call(fields))).toBe(expected);
    });

    it.each([
        [{ status: 'pending' }, '404 not_found'],
        [{ status: 'suspended' }, '404 not_found'],
        [{ closedAt: '2020-01-01T00:00:00Z' }, '404 not_found'],
        [{ kind: 'event', startsAt: '2020-01-01T00:00:00Z', endsAt: '2020-01-02T00:00:00Z' }, '422 outside_event_dates']
    ])('to a place with %j gives %s', async (fields, expected) => {
        expect(outcome(await (await scene(fields)).call())).toBe(expected);
    });

    it('may be only a photo, and can be edited but never into a rating or into nothing', async () => {
        const { guest, call } = await scene();
        const photo = await server.ok(guest, 'uploadPhoto', uploadOf());
        const params = (await call({ phraseKeys: [], photoId: photo.id })).body.feedback;
        const edit = (body) => server.call(guest, 'changeFeedback', { params, body });
        expect((await edit({ score: 5 })).error).toMatchObject({ code: 'invalid', field: 'score' });
        expect((await edit({ photoId: null })).error).toMatchObject({ code: 'invalid', field: 'text' });
        expect((await edit({ phraseKeys: ['problem.fire'] })).body).toMatchObject({ score: null, urgent: true });
    });

    it('passes no block', async () => {
        const { owner, guest, place, call } = await scene();
        await server.ok(owner, 'block', { params: (await rate(server, guest, place)).feedback });
        expect(outcome(await call())).toBe('403 blocked');
    });

    it('is limited for each card, until the card is replaced, and repeats use none of that up', async () => {
        const limited = await startServer({ RATE_LIMIT: 'on' });
        onTestFinished(() => limited.close());
        const { owner, place, spot, call } = await scene({}, limited);
        const fresh = () => makeUser(limited, 'consumer');
        for (let count = 0; count < 25; count++) await call({ clientId: `same${count % 2}` });
        for (let count = 1; count < 20; count++) expect(outcome(await call({}, await fresh()))).toBe('201');
        const refused = await call({}, await fresh());
        expect([outcome(refused), Number(refused.headers['retry-after']) > 3000]).toEqual(['429 too_fast', true]);
        expect(outcome(await call({ clientId: 'same0' }))).toBe('200');

        const cards = [
            await makeSpot(limited, owner, place, '13'),
            await limited.ok(owner, 'replaceSpot', { params: spot })
        ];
        for (const { code } of cards) expect(outcome(await call({ spotCode: code }, await fresh()))).toBe('201');
    });
});
