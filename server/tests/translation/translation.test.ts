import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { makeOffer, makePlace, makeQuestion, makeThread, makeUser, rate } from '../support/fixtures';
import { startServer } from '../support/server';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';
import { startMockTranslator } from './mockTranslator';

const mock = await startMockTranslator(['en', 'ko', 'de', 'pt', 'pt-BR', 'zh-Hans', 'zt', 'nb'], 'sample-key');
const server = useServer({ TRANSLATOR_URL: `${mock.url}/`, TRANSLATOR_KEY: 'sample-key', RATE_LIMIT: 'on' });
afterAll(mock.close);
beforeEach(() => void Object.assign(mock, { asked: [], failWith: 0, hold: Promise.resolve() }));

const SHRIMP = '새우 알레르기가 있어요';
const korean = () => makeThread(server, { text: SHRIMP, languageHint: 'ko' });
const translate = (user, params, body = {}) =>
    server.call(user, 'translateFeedback', { params, body: { target: 'en', ...body } });

async function say(user, feedback, text) {
    const socket = await connectAs(server, user);
    const message = await socket.say(feedback.id, text);
    socket.close();
    return message;
}

describe("the operator's translator", () => {
    it('serves both sides, and is asked once for each text', async () => {
        const { owner, consumer, feedback } = await korean();
        const replies = await Promise.all([1, 2, 3].map(() => translate(owner, feedback, { target: 'en-GB' })));
        expect(replies.map(({ body }) => body.text)).toEqual(Array(3).fill(`ko>en ${SHRIMP}`));
        await translate(owner, feedback);
        expect(mock.asked).toHaveLength(1);

        const message = await say(owner, feedback, 'We will make it again without any shrimp.');
        const { body } = await translate(consumer, feedback, { target: 'ko', messageId: message.id });
        expect(body.text).toBe(`en>ko ${message.text}`);
    });

    it.each([
        ['zh-TW', 'zt'],
        ['zh-CN', 'zh-Hans'],
        ['pt-BR', 'pt'],
        ['no', 'nb']
    ])('asks for %s as %s', async (target, code) => {
        const { owner, feedback } = await korean();
        expect((await translate(owner, feedback, { target })).body.text).toBe(`ko>${code} ${SHRIMP}`);
    });

    it('translates a text answer, and an edited text afresh', async () => {
        const [owner, guest] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
        const place = await makePlace(server, owner);
        const question = await makeQuestion(server, place, { type: 'text' });
        const { feedback } = await rate(server, guest, place, {
            text: SHRIMP,
            answers: { [question.id]: '음식이 차가워요' }
        });
        expect((await translate(owner, feedback, { questionId: question.id })).body.text).toBe('ko>en 음식이 차가워요');
        expect((await translate(owner, feedback, { questionId: 'constructor' })).status).toBe(404);
        await translate(owner, feedback);
        await server.ok(guest, 'changeFeedback', { params: feedback, body: { text: '땅콩도 안 돼요' } });
        expect((await translate(owner, feedback)).body.text).toBe('ko>en 땅콩도 안 돼요');
    });

    it("keeps another's thread and message private", async () => {
        const [mine, other] = [await korean(), await korean()];
        const message = await say(other.consumer, other.feedback, SHRIMP);
        expect((await translate(mine.owner, other.feedback)).status).toBe(404);
        expect((await translate(mine.owner, mine.feedback, { messageId: message.id })).status).toBe(404);
        expect(mock.asked).toEqual([]);
    });

    it("translates an offer's title for those who can see the offer", async () => {
        const { owner, consumer, place } = await korean();
        const titled = { title: 'Ein Kaffee gratis', language: 'de' };
        const [shown, hidden] = [
            await makeOffer(server, place, { ...titled, auto: true }),
            await makeOffer(server, place, { ...titled, auto: false })
        ];
        const ask = (user, params) => server.call(user, 'translateOffer', { params, body: { target: 'ko' } });
        expect((await ask(consumer, shown)).body.text).toBe('de>ko Ein Kaffee gratis');
        expect([(await ask(consumer, hidden)).status, (await ask(owner, hidden)).status]).toEqual([404, 200]);
    });

    it("translates a reward's title for its holder and its business", async () => {
        const { owner, consumer, place, feedback } = await korean();
        const offer = await makeOffer(server, place, { title: 'Ein Kaffee gratis', language: 'de', auto: false });
        const params = await server.ok(owner, 'grantReward', { params: feedback, body: { offerId: offer.id } });
        const readers = [consumer, owner, await makeUser(server, 'consumer')];
        const replies = await Promise.all(
            readers.map((user) => server.call(user, 'translateReward', { params, body: { target: 'ko' } }))
        );
        expect(replies.map(({ body, status }) => body.text ?? status)).toEqual([
            'de>ko Ein Kaffee gratis',
            'de>ko Ein Kaffee gratis',
            404
        ]);
    });

    it('leaves nothing behind when the thread is deleted', async () => {
        const { owner, consumer, feedback } = await korean();
        const held = () =>
            server.db.selectFrom('translations').selectAll().where('feedbackId', '=', feedback.id).execute();
        await translate(owner, feedback);
        expect(await held()).toHaveLength(1);
        await server.ok(consumer, 'deleteFeedback', { params: feedback });
        expect(await held()).toEqual([]);
    });

    it.each([400, 403, 429, 500])('gives 503 for its %d, and works once it has recovered', async (failWith) => {
        const { owner, feedback } = await korean();
        mock.failWith = failWith;
        expect(await translate(owner, feedback)).toMatchObject({ status: 503, error: { code: 'unavailable' } });
        mock.failWith = 0;
        expect((await translate(owner, feedback)).status).toBe(200);
    });

    it('is not sent a text for a language that it lacks', async () => {
        const { owner, feedback } = await korean();
        expect((await server.ok(null, 'getTranslator')).languages.sort()).toEqual([
            'de',
            'en',
            'ko',
            'nb',
            'pt',
            'zh-Hans',
            'zh-Hant'
        ]);
        expect((await translate(owner, feedback, { target: 'yo' })).status).toBe(503);
        expect(mock.asked).toEqual([]);
    });

    it('holds up no message while it hangs, and is given up on', { timeout: 30_000 }, async () => {
        const { owner, consumer, feedback } = await korean();
        mock.hold = new Promise(() => {});
        const waiting = translate(owner, feedback);
        await vi.waitFor(() => expect(mock.asked).toHaveLength(1));
        expect(await say(consumer, feedback, 'Hello?')).toMatchObject({ text: 'Hello?' });
        expect((await waiting).status).toBe(503);
    });

    it('is limited in rate for each user', async () => {
        const { owner, consumer, feedback } = await korean();
        mock.failWith = 500;
        for (let n = 0; n < 120; n++) await translate(owner, feedback);
        expect([(await translate(owner, feedback)).status, (await translate(consumer, feedback)).status]).toEqual([
            429, 503
        ]);
    });
});

it('is off by default', async () => {
    const plain = await startServer();
    const { owner, feedback } = await makeThread(plain, { text: SHRIMP });
    const { status } = await plain.call(owner, 'translateFeedback', { params: feedback, body: { target: 'en' } });
    const { languages } = await plain.ok(null, 'getTranslator');
    await plain.close();
    expect([status, languages]).toEqual([503, []]);
});
