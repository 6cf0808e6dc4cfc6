import { randomUUID } from 'node:crypto';

import { eventPhase, positionRefusal } from '@quietword/contract';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { newsOf } from '../notifications/news';
import { backdate, expectExactAggregates, HOUR_MS, outcome, stockOf } from '../support/checks';
import {
    MADRID,
    makeGuest,
    makeOffer,
    makePlace,
    makeQuestion,
    makeSpot,
    makeThread,
    makeUser,
    rate,
    ratingOf
} from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();
afterAll(() => expectExactAggregates(server.db));

async function scene(placeFields = {}) {
    const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
    const place = await makePlace(server, owner, placeFields);
    const submit = (fields = {}, as = consumer) => server.call(as, 'submitFeedback', { body: ratingOf(place, fields) });
    return { owner, consumer, place, submit };
}
const hoursFromNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const north = (metres: number, accuracy = 10) => ({ ...MADRID, lat: MADRID.lat + metres / 111_195, accuracy });

describe('a rating', () => {
    it('is stored with its language, reward, aggregates and notice', async () => {
        const { owner, consumer, place } = await scene();
        const offer = await makeOffer(server, place, { stock: 1 });
        const text = 'La sopa estaba fría y el camarero no vino nunca.';
        const { feedback, reward } = await rate(server, consumer, place, { text, languageHint: 'es-ES' });

        expect(feedback).toMatchObject({
            text,
            language: 'es',
            state: 'new',
            needsReply: true,
            consumerLat: MADRID.lat
        });
        expect(reward).toMatchObject({
            state: 'issued',
            offerId: offer.id,
            feedbackId: feedback.id,
            placeName: place.name
        });
        expect(Date.parse(reward!.expiresAt) - Date.parse(reward!.issuedAt)).toBe(30 * 24 * HOUR_MS);
        expect(await stockOf(server.db, offer)).toBe(0);
        expect(await newsOf(server.db, feedback.id)).toEqual([{ kind: 'feedback', to: 'business' }]);

        const seen = JSON.stringify(await server.ok(owner, 'getFeedback', { params: feedback }));
        expect(seen).toContain(reward!.id);
        for (const secret of ['consumerLat', consumer.email, reward!.code]) expect(seen).not.toContain(secret);
    });

    it('is answered with exactly what reading it gives, with a reward or while that waits for an address', async () => {
        const { owner, consumer, place } = await scene();
        const [{ code: spotCode }] = [await makeSpot(server, owner, place), await makeOffer(server, place)];
        for (const author of [consumer, await makeGuest(server)]) {
            const { feedback, reward, claimable } = await rate(server, author, place, { spotCode });
            expect(await server.ok(author, 'getFeedback', { params: feedback })).toEqual(feedback);
            expect([reward === null, claimable]).toEqual([author.isGuest, author.isGuest]);
        }
    });

    it('is stored as written, less NUL and lone surrogates', async () => {
        const { submit } = await scene();
        expect((await submit({ text: ' cold\u0000soup\ud800\\u0000 "\n' })).body.feedback.text).toBe(
            ' coldsoup\\u0000 "\n'
        );
    });

    it('earns nothing from an offer that is sold out, stopped or manual', async () => {
        for (const fields of [{ stock: 0 }, { active: false }, { auto: false }]) {
            const { place, submit } = await scene();
            await makeOffer(server, place, fields);
            expect((await submit()).body).toMatchObject({ reward: null, feedback: { language: 'und', rewards: [] } });
        }
    });

    it.each([
        [{ position: north(199, 100) }, '201'],
        [{ position: north(201) }, '422 too_far'],
        [{ position: north(0, 100.5) }, '422 poor_accuracy'],
        [{ position: north(0, 0) }, '422 poor_accuracy'],
        [{ ageMs: 2 * HOUR_MS }, '201'],
        [{ ageMs: 1e-9 }, '201'],
        [{ ageMs: 2 * HOUR_MS + 1 }, '422 too_old'],
        [{ ageMs: 1e300 }, '422 too_old'],
        [{ placeId: randomUUID() }, '404 not_found'],
        [{ placeId: 'nowhere' }, '404 not_found'],
        [{ score: 6 }, '400 invalid'],
        [{ text: 'a'.repeat(2001) }, '400 invalid'],
        [{ photoId: '' }, '400 invalid']
    ])('with %j gives %s', async (fields, expected) => {
        expect(outcome(await (await scene()).submit(fields))).toBe(expected);
    });

    it("is on site exactly when the contract's rule says so, anywhere on Earth", async () => {
        const offset = fc.integer({ min: -2500, max: 2500 }).map((millionths) => millionths / 1e6);
        const spot = fc.record({ lat: fc.constantFrom(0, -16.8, 60, 89.99), lng: fc.constantFrom(0, 179.9995) });
        await fc.assert(
            fc.asyncProperty(spot, offset, offset, async (at, north, east) => {
                const position = { lat: at.lat + north, lng: ((at.lng + east + 540) % 360) - 180, accuracy: 10 };
                const { error } = await (await scene(at)).submit({ position });
                expect(error?.code ?? null).toBe(positionRefusal(position, at));
            }),
            { seed: 5, numRuns: 80 }
        );
    });

    it.each(['pending', 'suspended'])('finds no %s place', async (status) => {
        expect(outcome(await (await scene({ status })).submit())).toBe('404 not_found');
    });

    it('finds no closed place', async () => {
        expect(outcome(await (await scene({ closedAt: hoursFromNow(0) })).submit())).toBe('404 not_found');
    });

    it("is within an event's dates exactly when the contract's rule says so", async () => {
        const hours = fc.integer({ min: -6, max: 6 }).map((halves) => halves / 2 + 0.25);
        await fc.assert(
            fc.asyncProperty(hours, hours, fc.constantFrom(0, HOUR_MS, 2 * HOUR_MS), async (a, b, ageMs) => {
                const dates = { startsAt: hoursFromNow(Math.min(a, b)), endsAt: hoursFromNow(Math.max(a, b)) };
                const { place, submit } = await scene({ kind: 'event', ...dates });
                const isRunning = eventPhase(place, Date.now() - ageMs) === 'running';
                expect(outcome(await submit({ ageMs }))).toBe(isRunning ? '201' : '422 outside_event_dates');
            }),
            { seed: 5, numRuns: 25 }
        );
    });

    it('of an event counts by when it was given, not by when it arrived', async () => {
        const ended = await scene({ kind: 'event', startsAt: hoursFromNow(-5), endsAt: hoursFromNow(-1) });
        expect(outcome(await ended.submit())).toBe('422 outside_event_dates');
        const { feedback } = (await ended.submit({ ageMs: 1.5 * HOUR_MS })).body;
        expect(Date.parse(feedback.createdAt) - Date.parse(feedback.ratedAt)).toBe(1.5 * HOUR_MS);

        const begun = await scene({ kind: 'event', startsAt: hoursFromNow(-1), endsAt: hoursFromNow(1) });
        expect(outcome(await begun.submit({ ageMs: 1.5 * HOUR_MS }))).toBe('422 outside_event_dates');
    });

    it("takes only its author's own photo", async () => {
        const { owner, consumer, submit } = await scene();
        const [theirs, mine] = await server.db
            .insertInto('photos')
            .values([owner, consumer].map(({ id }) => ({ ownerId: id, data: Buffer.from('sample') })))
            .returning('id')
            .execute();
        expect((await submit({ photoId: theirs.id })).error).toMatchObject({ code: 'invalid', field: 'photoId' });
        expect((await submit({ photoId: mine.id })).body.feedback.photoUrl).toBe(`/api/v1/photos/${mine.id}`);
    });
});

describe('a rating sent again', () => {
    it('gets the first feedback and reward, even once it is too old and the place is suspended', async () => {
        const { place, submit } = await scene();
        const offer = await makeOffer(server, place, { stock: 5 });
        const clientId = randomUUID();
        const first = await submit({ clientId });
        const second = await submit({ clientId, score: 5 });
        await server.db.updateTable('places').set({ status: 'suspended' }).where('id', '=', place.id).execute();
        const third = await submit({ clientId, ageMs: 3 * HOUR_MS });

        expect([first, second, third].map(outcome)).toEqual(['201', '200', '200']);
        expect([second.body, third.body]).toEqual([first.body, first.body]);
        expect(await stockOf(server.db, offer)).toBe(4);
        expect(await newsOf(server.db, first.body.feedback.id)).toHaveLength(1);
    });

    it("does not collide with another consumer's client id", async () => {
        const { submit } = await scene();
        await submit({ clientId: 'same' });
        expect(outcome(await submit({ clientId: 'same' }, await makeUser(server, 'consumer')))).toBe('201');
    });

    it('does not come back after its author deleted it', async () => {
        const { consumer, submit } = await scene();
        await server.ok(consumer, 'deleteFeedback', { params: (await submit({ clientId: 'once' })).body.feedback });
        expect(outcome(await submit({ clientId: 'once' }))).toBe('404 not_found');
    });
});

describe('the 24 hours', () => {
    it.each([
        { firstAge: 0, secondAge: 0, allowed: false },
        { firstAge: 23.9, secondAge: 0, allowed: false },
        { firstAge: 24.1, secondAge: 0, allowed: true },
        { firstAge: 25, secondAge: 1.5, allowed: false },
        { firstAge: 0, secondAge: 1.5, allowed: false }
    ])('go by when each was given: %j', async ({ firstAge, secondAge, allowed }) => {
        const { consumer, place, feedback } = await makeThread(server);
        await backdate(server.db, feedback.id, firstAge * HOUR_MS);
        const second = await server.call(consumer, 'submitFeedback', {
            body: ratingOf(place, { ageMs: secondAge * HOUR_MS })
        });
        expect([outcome(second), second.error?.feedbackId]).toEqual(
            allowed ? ['201', undefined] : ['409 already_rated', feedback.id]
        );
    });
});

describe('answers', () => {
    it('keep the wording asked, in order, also of a retired question', async () => {
        const { place, submit } = await scene();
        const words = await makeQuestion(server, place, { order: 2, type: 'text', text: 'Anything else?' });
        const blank = await makeQuestion(server, place, { order: 3, type: 'text' });
        const yesno = await makeQuestion(server, place, { order: 1, type: 'yesno', active: false });
        const stars = await makeQuestion(server, place, { order: 0 });
        const answers = { [words.id]: 'Die Suppe war leider schon ganz kalt', [yesno.id]: false, [stars.id]: 4 };

        const { feedback } = (await submit({ answers: { ...answers, [blank.id]: ' ' }, languageHint: 'de' })).body;
        expect(feedback.answers).toEqual(answers);
        expect(feedback.asked).toMatchObject([
            { id: stars.id, answerLanguage: null },
            { id: yesno.id, type: 'yesno' },
            { id: words.id, text: 'Anything else?', answerLanguage: 'de' }
        ]);
    });

    it("are refused when of the wrong type, or to another place's question", async () => {
        const { owner, place, submit } = await scene();
        const stars = await makeQuestion(server, place);
        const foreign = await makeQuestion(server, await makePlace(server, owner));
        for (const [id, answer] of [
            [stars.id, true],
            [stars.id, '4'],
            [stars.id, 6],
            [foreign.id, 4],
            ['constructor', 4]
        ]) {
            expect((await submit({ answers: { [id as string]: answer } })).error).toMatchObject({
                code: 'invalid',
                field: `answers.${id}`
            });
        }
    });
});
