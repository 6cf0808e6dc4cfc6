import { randomUUID } from 'node:crypto';

import { limits } from '@quietword/contract';
import { describe, expect, it, vi } from 'vitest';

import { outcome } from '../support/checks';
import { makePlace, makeQuestion, makeThread, makeUser, rate } from '../support/fixtures';
import { pathOf } from '../support/requests';
import { useServer } from '../support/useServer';

const server = useServer({ RATE_LIMIT: 'on' });
const JSON_TYPE = { 'content-type': 'application/json' };

describe('a body', () => {
    it.each([
        ['too large', JSON.stringify({ email: 'a'.repeat(limits.bodyBytes) }), '413 too_large', /too large/],
        ['deep', '['.repeat(200_000) + ']'.repeat(200_000), '400 invalid', /nested too deeply/],
        ['wide', JSON.stringify({ email: Array(100_000).fill(0) }), '400 invalid', /too many values/],
        ['cut short', '{"email":', '400 invalid', /not JSON/],
        ['empty', '', '400 invalid', /^email/]
    ])('that is %s is refused, with the cause', async (_kind, body, expected, words) => {
        const reply = await server.call(null, 'signIn', { body, headers: JSON_TYPE });
        expect([outcome(reply), reply.error.message]).toEqual([expected, expect.stringMatching(words)]);
    });

    it('may be the longest honest rating, with brackets and commas as text', async () => {
        const place = await makePlace(server, await makeUser(server, 'business'));
        const answers = {};
        for (let count = 0; count < limits.questionsPerPlace; count++) {
            answers[(await makeQuestion(server, place, { type: 'text' })).id] = '👨‍👩‍👧‍👦'.repeat(300);
        }
        const text = '\\"[,{'.repeat(400);
        const { feedback } = await rate(server, await makeUser(server, 'consumer'), place, { text, answers });
        expect(feedback).toMatchObject({ text, answers });
    });

    it.each(['application/json', 'application/x-www-form-urlencoded'])(
        'may be left out under the label %s',
        async (type) => {
            const { owner, params } = await makeThread(server);
            expect(
                outcome(await server.call(owner, 'openFeedback', { params, headers: { 'content-type': type } }))
            ).toBe('200');
        }
    );
});

it.each(['/api/v1/feedback/%', '/api/v1/nothing', `/api/v1/feedback/${'a'.repeat(300)}`])(
    'answers %s with an error of ours',
    async (path) => {
        const response = await fetch(server.url + path);
        expect([
            [400, 'invalid'],
            [404, 'not_found']
        ]).toContainEqual([response.status, ((await response.json()) as any).error.code]);
    }
);

describe('rate limits', () => {
    it("stop guesses at a password, but not its owner's sign-in from elsewhere, nor for ever", async () => {
        const body = { email: 'ana@example.com', password: 'the right one', displayName: 'Ana', role: 'consumer' };
        await server.ok(null, 'signUp', { body });
        const signIn = (address: string, password: string) =>
            server.call(null, 'signIn', { body: { ...body, password }, headers: { 'x-forwarded-for': address } });

        const guesses = await Promise.all(Array.from({ length: 12 }, () => signIn('192.0.2.1', 'a guess')));
        expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
        expect(Number((await signIn('192.0.2.1', body.password)).headers['retry-after'])).toBeGreaterThan(600);
        for (let time = 0; time < 12; time++) expect((await signIn('192.0.2.2', body.password)).status).toBe(200);

        await server.db.updateTable('attempts').set({ expire: 0 }).execute();
        expect((await signIn('192.0.2.1', body.password)).status).toBe(200);
    });

    it("let no flood of wrong passwords keep the address's other visitors out", async () => {
        const headers = { 'x-forwarded-for': '192.0.2.3' };
        const guess = (email: string) => server.call(null, 'signIn', { body: { email, password: 'a guess' }, headers });
        const statuses = new Set();
        for (let count = 0; count < 1100; count++) statuses.add((await guess('nobody@example.com')).status);
        expect([...statuses, (await guess('another@example.com')).status]).toEqual([401, 429, 429]);

        const body = { email: 'bea@example.com', password: 'the right one', displayName: 'Bea', role: 'consumer' };
        await server.ok(null, 'signUp', { body, headers });
        await server.ok(null, 'signIn', { body: server.operator, headers });
    }, 180_000);

    it('count each open route by itself, and never refuse a health check or a refresh for their address', async () => {
        const take = vi.spyOn(server.services.limiter, 'take');
        const user = await makeUser(server, 'consumer');
        await server.ok(null, 'health');
        await server.ok(null, 'refreshSession', { body: user });
        for (const name of ['getSite', 'getTerms'] as const) await server.ok(null, name);
        const byAddress = take.mock.calls.map(([, key]) => key).filter((key) => key.includes('127.0.0.1'));
        expect(byAddress).toEqual(['/site 127.0.0.1', '/site/terms 127.0.0.1']);
        take.mockRestore();
    });

    it('let 1,000 guests on one Wi-Fi each ask for a code', async () => {
        const send = vi.spyOn(server.services.mailer, 'send').mockResolvedValue();
        const headers = { 'x-forwarded-for': '192.0.2.4' };
        for (let count = 0; count < 1000; count++) {
            const guest = await server.ok(null, 'startGuest', { headers });
            await server.ok(guest, 'requestEmailCode', { body: { email: `guest${count}@example.com` }, headers });
        }
        expect(send).toHaveBeenCalledTimes(1000);
        send.mockRestore();
    }, 180_000);

    it.each(['requestLink', 'requestEmailCode'] as const)(
        'protect a mailbox from a stream of %s, whatever follows +',
        async (name) => {
            const mailbox = randomUUID();
            const statuses = [];
            for (let count = 0; count < 6; count++) {
                const body = { email: `${mailbox}+${count}@example.com` };
                statuses.push((await server.call(await makeUser(server, 'consumer'), name, { body })).status);
            }
            expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
        }
    );

    it("stop one user's flood, and spare their neighbour on the same address", async () => {
        const [flooder, neighbour] = [await makeUser(server, 'consumer'), await makeUser(server, 'consumer')];
        const flood = { url: pathOf('getMe'), headers: { authorization: `Bearer ${flooder.sessionToken}` } };
        for (let count = 0; count < 1200; count++) expect((await server.app.inject(flood)).statusCode).toBe(200);
        expect([outcome(await server.call(flooder, 'getMe')), outcome(await server.call(neighbour, 'getMe'))]).toEqual([
            '429 too_fast',
            '200'
        ]);
    });
});
