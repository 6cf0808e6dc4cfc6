import { beforeEach, describe, expect, it } from 'vitest';

import { makePlace, makeQuestion } from '../support/fixtures';
import { useServer } from '../support/useServer';
import { useCast } from './useCast';

const server = useServer();
const cast = useCast(server);
const CLEAN = { text: 'Was the table clean when you arrived?', type: 'yesno' };
const SOUP = { text: 'スープはいかがでしたか', type: 'stars' };
let place;
beforeEach(async () => void (place = await makePlace(server, cast.owner)));

const put = (questions, sender = cast.owner) =>
    server.call(sender, 'setQuestions', { params: place, body: { questions } });
const set = async (questions) => (await put(questions)).body.items;

describe('a questionnaire', () => {
    it('is stored in order, each question with its language', async () => {
        const questions = await set([CLEAN, SOUP, { text: 'Bar', type: 'text', phraseKey: 'question.any' }]);
        expect(questions).toMatchObject([
            { ...CLEAN, order: 0, language: 'en', active: true, phraseKey: null },
            { ...SOUP, order: 1, language: 'ja' },
            { order: 2, language: 'en', phraseKey: 'question.any' }
        ]);
        expect((await server.ok(cast.guest, 'getPlace', { params: place })).questions).toEqual(questions);
    });

    it('keeps ids through reordering and repeated requests', async () => {
        const [clean, soup] = await set([CLEAN, SOUP]);
        expect(await set([CLEAN, SOUP])).toEqual([clean, soup]);
        expect(await set([soup, clean])).toEqual([
            { ...soup, order: 0 },
            { ...clean, order: 1 }
        ]);
    });

    it.each([{ text: 'Was it tidy?' }, { type: 'stars' }])(
        'retires a question when it changes to %o',
        async (change) => {
            const [old] = await set([CLEAN]);
            const [renewed] = await set([{ ...old, ...change }]);
            expect(renewed).toMatchObject(change);
            expect(renewed.id).not.toBe(old.id);
            expect(await set([{ ...old, ...change }])).toEqual([renewed]);
            expect(await server.db.selectFrom('questions').selectAll().where('id', '=', old.id).execute()).toEqual([
                { ...old, active: false }
            ]);
        }
    );

    it('can be emptied, and can ask the same twice', async () => {
        const [clean] = await set([CLEAN]);
        expect((await set([CLEAN, clean])).map(({ id }) => id === clean.id)).toEqual([false, true]);
        expect(await set([])).toEqual([]);
    });

    it("refuses a repeated id, another place's question and another manager, and loses nothing", async () => {
        const [clean] = await set([CLEAN]);
        const foreign = await makeQuestion(server, await makePlace(server, cast.rival));
        expect((await put([clean, clean])).error).toMatchObject({ code: 'invalid', field: 'questions.1.id' });
        expect((await put([foreign])).status).toBe(404);
        expect((await put([], cast.rival)).status).toBe(404);
        expect((await server.ok(cast.owner, 'getPlace', { params: place })).questions).toEqual([clean]);
    });

    it('gives a question that is asked again its old id', async () => {
        const [clean] = await set([CLEAN]);
        await set([SOUP]);
        expect(await set([CLEAN])).toEqual([clean]);
    });

    it("refuses an editor that started before another device's save, but not a repeat", async () => {
        const [clean] = await set([CLEAN]);
        const save = (questions) =>
            server.call(cast.owner, 'setQuestions', { params: place, body: { questions, basedOn: [clean.id] } });
        const { body } = await save([clean, SOUP]);
        expect((await save([clean, SOUP])).body).toEqual(body);
        expect((await save([])).error.code).toBe('outdated');
        expect((await server.ok(cast.owner, 'getPlace', { params: place })).questions).toEqual(body.items);
    });

    it('takes no new wording past the bound on retired questions, and can still be rearranged', async () => {
        const [clean] = await set([CLEAN]);
        const retired = { placeId: place.id, order: 0, type: 'stars', language: 'en', active: false } as const;
        const rows = Array.from({ length: 509 }, (_, n) => ({ ...retired, text: `Old ${n}` }));
        await server.db.insertInto('questions').values(rows).execute();
        expect((await put([clean, SOUP])).error.code).toBe('limit_reached');
        expect(await set([{ text: 'Old 7', type: 'stars' }, clean])).toHaveLength(2);
    });

    it('ends as one of two that are saved at once', async () => {
        const ten = (prefix) => Array.from({ length: 10 }, (_, n) => ({ text: `${prefix} ${n}`, type: 'stars' }));
        await Promise.all([set(ten('A')), set(ten('B'))]);
        const { questions } = await server.ok(cast.owner, 'getPlace', { params: place });
        expect(questions).toMatchObject(ten(questions[0].text[0]));
    });
});
