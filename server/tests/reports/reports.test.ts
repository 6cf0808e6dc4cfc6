import { TZDate } from '@date-fns/tz';
import { opinionTypes } from '@quietword/contract';
import { format, subDays } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { recountDays } from '../../src/feedback/businesses';
import { useCast } from '../places/useCast';
import { makePlace, makeQuestion, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer();
const cast = useCast(server);
const EMPTY = { count: 0, average: null, recommendRate: null, complaintShare: null };
const report = (place, days?) => server.ok(cast.owner, 'getReport', { query: { placeId: place.id, days } });
const dayIn = (zone, time) => format(new TZDate(new Date(time).getTime(), zone), 'yyyy-MM-dd');
const guestRates = async (place, fields = {}) =>
    (await rate(server, await makeUser(server, 'consumer'), place, fields)).feedback;

const backdate = ({ id }, ratedAt) => server.db.updateTable('feedback').set({ ratedAt }).where('id', '=', id).execute();

describe('a report', () => {
    it.each([7, 30, 90])('over %d days has a row for each, ending on the local today', async (length) => {
        const zone = 'Pacific/Kiritimati';
        const place = await makePlace(server, cast.owner, { timeZone: zone });
        const before = dayIn(zone, Date.now());
        const { days, total } = await report(place, length);
        const today = days.at(-1)!.date;
        expect([before, dayIn(zone, Date.now())]).toContain(today);
        const dateOf = (ago) => format(subDays(new Date(`${today}T12:00`), ago), 'yyyy-MM-dd');
        expect(days).toEqual(Array.from({ length }, (_, n) => ({ date: dateOf(length - 1 - n), ...EMPTY })));
        expect(total).toEqual(EMPTY);
    });

    it('puts 15:30 UTC in Tokyo on the next day, and follows a corrected zone', async () => {
        const place = await makePlace(server, cast.owner, { timeZone: 'Asia/Tokyo' });
        const [date, next] = [3, 2].map((ago) => dayIn('UTC', subDays(Date.now(), ago)));
        await backdate(await guestRates(place), `${date}T15:30:00Z`);
        const filled = async () => (await report(place)).days.filter(({ count }) => count > 0);
        expect(await filled()).toEqual([{ date: next, count: 1, average: 2, recommendRate: 0, complaintShare: 1 }]);
        await server.ok(cast.owner, 'changePlace', { params: place, body: { timeZone: 'Europe/London' } });
        expect(await filled()).toMatchObject([{ date, count: 1 }]);
    });

    it('breaks down each question, and keeps old answers under the old wording', async () => {
        const place = await makePlace(server, cast.owner);
        const put = async (questions) =>
            (await server.ok(cast.owner, 'setQuestions', { params: place, body: { questions } })).items;
        const [stars, yesno, text] = await put(
            ['stars', 'yesno', 'text', 'text'].map((type, n) => ({ text: `Question ${n}`, type }))
        );
        await guestRates(place, { answers: { [stars.id]: 5, [yesno.id]: true } });
        const first = await guestRates(place, {
            answers: { [stars.id]: 2, [yesno.id]: false, [text.id]: 'スープが冷たかった' }
        });
        const old = await guestRates(place, { answers: { [stars.id]: 1, [text.id]: 'Long ago' } });
        await backdate(old, subDays(Date.now(), 10).toISOString());
        await put([yesno, text, { ...stars, text: 'Reworded' }]);

        expect((await report(place)).questions).toMatchObject([
            { id: yesno.id, count: 2, yesShare: 0.5, average: null, starCounts: null, latestTexts: [] },
            {
                id: text.id,
                count: 1,
                latestTexts: [{ feedbackId: first.id, text: 'スープが冷たかった', language: 'ja' }]
            },
            { text: 'Reworded', active: true, count: 0, average: null, starCounts: [0, 0, 0, 0, 0] },
            { text: 'Question 0', active: false, count: 2, average: 3.5, starCounts: [0, 1, 0, 0, 1] }
        ]);
    });

    it('equals a count of the rows after racing edits, deletions and changes of zone', async () => {
        const place = await makePlace(server, cast.owner);
        const question = await makeQuestion(server, place);
        const score = fc.integer({ min: 1, max: 5 });
        const opinion = fc.record({
            score,
            recommend: fc.boolean(),
            opinionType: fc.constantFrom(...opinionTypes),
            answers: fc.record({ [question.id]: score }, { requiredKeys: [], noNullPrototype: true })
        });
        const visits = fc.sample(
            fc.record({
                first: opinion,
                edit: opinion,
                hoursAgo: fc.nat(480),
                then: fc.constantFrom('keep', 'edit', 'delete', 'leave', 'rezone')
            }),
            { numRuns: 40, seed: 9 }
        );

        await Promise.all(
            visits.map(async ({ first, edit, hoursAgo, then }) => {
                const guest = await makeUser(server, 'consumer');
                const { feedback: params } = await rate(server, guest, place, first);
                await backdate(params, new Date(Date.now() - hoursAgo * 3_600_000).toISOString());
                if (then === 'edit') await server.ok(guest, 'changeFeedback', { params, body: edit });
                if (then === 'delete') await server.ok(guest, 'deleteFeedback', { params });
                if (then === 'leave') await server.ok(guest, 'deleteMe');
                const timeZone = hoursAgo % 2 ? 'Pacific/Pago_Pago' : 'Asia/Kathmandu';
                if (then === 'rezone')
                    await server.ok(cast.owner, 'changePlace', { params: place, body: { timeZone } });
            })
        );

        // What a job does a minute after each change of zone, for the ratings that raced it.
        await recountDays(server.db, place.id);
        const { timeZone } = await server.ok(cast.owner, 'getPlace', { params: place });
        const rows = await server.db.selectFrom('feedback').selectAll().where('placeId', '=', place.id).execute();
        const figures = (some) => {
            const mean = (valueOf) =>
                some.length ? some.reduce((sum, row) => sum + valueOf(row), 0) / some.length : null;
            return {
                count: some.length,
                average: mean((row) => row.score),
                recommendRate: mean((row) => row.recommend),
                complaintShare: mean((row) => row.opinionType === 'complaint')
            };
        };
        const { days, total, questions } = await report(place, 30);
        expect(rows.length).toBeGreaterThan(10);
        expect(total).toEqual(figures(rows));
        expect(days).toEqual(
            days.map(({ date }) => ({ date, ...figures(rows.filter((row) => dayIn(timeZone, row.ratedAt) === date)) }))
        );
        expect(questions[0].starCounts).toEqual(
            [1, 2, 3, 4, 5].map((stars) => rows.filter((row) => row.answers[question.id] === stars).length)
        );
    });

    it.each(['getReport', 'exportReport', 'exportFeedback'] as const)(
        'through %s is for the owner and operators',
        async (name) => {
            const query = { placeId: (await makePlace(server, cast.owner)).id };
            const replies = await Promise.all(
                [cast.owner, cast.operator, cast.rival, cast.guest].map((user) => server.call(user, name, { query }))
            );
            expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 403]);
            expect((await server.call(cast.owner, name, { query: { placeId: 'nonsense' } })).status).toBe(404);
            expect((await server.call(cast.owner, name, { query: { ...query, days: 8 } })).error.field).toBe('days');
        }
    );
});

describe('all places', () => {
    it("add up the owner's own, and count each problem phrase", async () => {
        const owner = await makeUser(server, 'business');
        const [east, west] = await Promise.all(
            ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].map((timeZone) => makePlace(server, owner, { timeZone }))
        );
        await guestRates(east, { score: 1, phraseKeys: ['problem.cold', 'problem.wait'] });
        await guestRates(west, { score: 4, phraseKeys: ['problem.wait', 'compliment.staff'] });
        await guestRates(await makePlace(server, cast.rival), { phraseKeys: ['problem.rude'] });

        const { days, total, problems } = await server.ok(owner, 'getReport', { query: { days: 7 } });
        expect(days).toHaveLength(7);
        expect(total).toMatchObject({ count: 2, average: 2.5 });
        expect(problems).toEqual([
            { phraseKey: 'problem.wait', count: 2 },
            { phraseKey: 'problem.cold', count: 1 }
        ]);
    });

    it('are empty days for an owner who has none', async () => {
        const { days, total } = await server.ok(await makeUser(server, 'business'), 'getReport');
        expect([days.length, total]).toEqual([7, EMPTY]);
    });
});

describe('a question that was removed and added again', () => {
    it('shows once, and all of its answers can be read', async () => {
        const place = await makePlace(server, cast.owner);
        const put = async (questions) =>
            (await server.ok(cast.owner, 'setQuestions', { params: place, body: { questions } })).items;
        const written = [];
        for (const round of [1, 2]) {
            await put([]);
            const [{ id }] = await put([{ text: 'Anything else?', type: 'text' }]);
            for (let n = 0; n < 27; n++) {
                written.push(`Answer ${round}.${n}`);
                await guestRates(place, { answers: { [id]: written.at(-1) } });
            }
        }
        const { questions } = await report(place);
        expect(questions).toMatchObject([{ active: true, count: 54 }]);

        const query = { placeId: place.id, questionId: questions[0].id };
        const first = await server.ok(cast.owner, 'listAnswers', { query });
        const rest = await server.ok(cast.owner, 'listAnswers', { query: { ...query, cursor: first.nextCursor } });
        expect([...first.items, ...rest.items].map(({ text }) => text).sort()).toEqual(written.sort());
        expect(first.items.slice(0, 5)).toEqual(questions[0].latestTexts);
        expect(rest.nextCursor).toBeNull();

        const placeId = (await makePlace(server, cast.rival)).id;
        expect((await server.ok(cast.rival, 'listAnswers', { query: { ...query, placeId } })).items).toEqual([]);
    });
});

describe('the CSV of feedback', () => {
    const rowsOf = async (user, query) =>
        (await server.call(user, 'exportFeedback', { query })).body.toString().trimEnd().split('\r\n');

    it('has a row for each rating and call, with what came of it', async () => {
        const place = await makePlace(server, cast.owner, { name: 'Río', timeZone: 'Asia/Tokyo' });
        const question = await makeQuestion(server, place, { text: 'Warm?', type: 'yesno' });
        const [spot] = (
            await server.ok(cast.owner, 'createSpots', { params: place, body: { kind: 'table', labels: ['12'] } })
        ).items;
        const guest = await makeUser(server, 'consumer');
        const { feedback } = await rate(server, guest, place, {
            text: 'La sopa estaba fría',
            phraseKeys: ['problem.cold'],
            answers: { [question.id]: false },
            spotCode: spot.code
        });
        const [guestSocket, ownerSocket] = [await connectAs(server, guest), await connectAs(server, cast.owner)];
        await guestSocket.say(feedback.id, 'Wrong bill', { phraseKey: 'problem.bill' });
        await ownerSocket.say(feedback.id, 'Sorry');
        await server.ok(guest, 'resolveFeedback', { params: feedback });
        await server.ok(await makeUser(server, 'consumer'), 'submitCall', {
            body: { clientId: 'call', spotCode: spot.code, phraseKeys: ['guest.bill'] }
        });

        const [header, rating, call] = await rowsOf(cast.owner, { placeId: place.id });
        expect(header).toBe(
            '\ufefftime,place,spot,score,type,recommend,phrases,text,language,answers,minutes_to_first_reply,outcome'
        );
        expect(rating.slice(0, 19)).toBe(
            format(new TZDate(Date.parse(feedback.ratedAt), 'Asia/Tokyo'), 'yyyy-MM-dd HH:mm:ss')
        );
        expect(rating.slice(20)).toMatch(
            /^Río,Table 12,2,complaint,no,Cold food \| Wrong bill,La sopa estaba fría,es,Warm\? no,[\d.]+,resolved$/
        );
        expect(call.slice(20)).toMatch(/^Río,Table 12,,call,,"The bill, please.",,\w+,,,new$/);
    });

    it('goes on past one slice, and holds only its place and period', async () => {
        const owner = await makeUser(server, 'business');
        const [place, other] = [await makePlace(server, owner), await makePlace(server, owner)];
        await backdate(await guestRates(place), subDays(Date.now(), 10).toISOString());
        for (let n = 0; n < 210; n++) await guestRates(n % 2 ? place : other);
        expect(await rowsOf(owner, { placeId: place.id })).toHaveLength(1 + 105);
        expect(await rowsOf(owner, { days: 30 })).toHaveLength(1 + 211);
    });

    it.each([
        ['=1+1', "'=1+1"],
        ['a\n=1+1', `"a\n'=1+1"`],
        ['a; @SUM(A1)', "a;' @SUM(A1)"],
        ['two\nlines', '"two\nlines"']
    ])("keeps a guest's %j as text", async (text, cell) => {
        const place = await makePlace(server, cast.owner);
        await guestRates(place, { text });
        expect((await rowsOf(cast.owner, { placeId: place.id }))[1]).toContain(`,${cell},`);
    });
});

describe('the CSV', () => {
    const csvOf = (place, decimalMark?) =>
        server.call(cast.owner, 'exportReport', { query: { placeId: place.id, days: 7, decimalMark } });

    it('is UTF-8 with a byte order mark, a header and a row a day', async () => {
        const place = await makePlace(server, cast.owner, { name: '寿司, "Río"' });
        for (const score of [1, 1, 2])
            await backdate(
                await guestRates(place, { score, recommend: score === 2 }),
                `${dayIn('UTC', subDays(Date.now(), 2))}T12:00:00Z`
            );
        const { body, headers } = await csvOf(place);
        const [header, ...rows] = body.toString().trimEnd().split('\r\n');
        expect(headers).toMatchObject({
            'content-type': 'text/csv; charset=utf-8',
            'content-disposition': expect.stringMatching(/^attachment; filename="[\w-]+\.csv"$/)
        });
        expect(header).toBe('\ufeffdate,count,average,recommend_rate,complaint_share,place');
        expect(rows.map((row) => row.replace(/^\d{4}-\d\d-\d\d,/, '')).sort()).toEqual([
            ...Array(6).fill('0,,,,"寿司, ""Río"""'),
            '3,1.3333,0.3333,1,"寿司, ""Río"""'
        ]);
    });

    it('has semicolons between cells where the decimal mark is a comma', async () => {
        const place = await makePlace(server, cast.owner, { name: 'Río; a,=1+1' });
        for (const score of [3, 4]) await guestRates(place, { score, recommend: score === 4 });
        const csv = (await csvOf(place, ',')).body.toString();
        expect(csv).toMatch(/^\ufeffdate;count;average;/);
        expect(csv).toContain(`;2;3,5;0,5;1;"Río; a,'=1+1"\r\n`);
    });

    it.each([
        ['=1+1', "'=1+1"],
        ['@SUM(A1)', "'@SUM(A1)"],
        ['a;=1+1', "a;'=1+1"]
    ])('keeps %s as text', async (name, cell) => {
        const { body } = await csvOf(await makePlace(server, cast.owner, { name }));
        expect(body.toString()).toContain(`,${cell}\r\n`);
    });
});
