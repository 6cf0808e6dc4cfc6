import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';

import { createPostgresDatabase, onPostgres } from '../support/databases';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
const KILLS = Number(process.env.KILLS ?? 3);
const STOCK = 100_000;
const HERE = { lat: 40.4168, lng: -3.7038 };
const password = 'sample-password';

test(
    'after kill -9 and SIGTERM under load, all that was acknowledged is there, and aggregates and stock match',
    { timeout: 900_000 },
    async () => {
        const DATA_DIR = mkdtempSync(join(tmpdir(), 'quietword-killed-'));
        const database = onPostgres ? { DATABASE_URL: await createPostgresDatabase() } : {};
        const env = {
            ...database,
            DATA_DIR,
            WEB_DIR: DATA_DIR,
            PORT: '0',
            RATE_LIMIT: 'off',
            OPERATOR_EMAIL: 'operator@example.com',
            OPERATOR_PASSWORD: password
        };
        let child, url;
        async function serve() {
            child = execa(process.execPath, ['--import', 'tsx', MAIN, 'serve'], {
                env,
                extendEnv: false,
                reject: false
            });
            let said = '';
            child.stdout.on('data', (chunk) => (said += chunk));
            url = `${await vi.waitUntil(() => /running at (\S+)\n/.exec(said)?.[1], 120_000)}/api/v1`;
        }
        const kill = () => (child.kill('SIGKILL'), child);
        async function drain() {
            child.kill('SIGTERM');
            const { exitCode, stdout } = await child;
            expect([exitCode, stdout]).toEqual([0, expect.not.stringContaining('"level":')]);
        }
        onTestFinished(() => kill().then(() => rmSync(DATA_DIR, { recursive: true })));
        async function call(session, path, body?) {
            const headers = { 'content-type': 'application/json', authorization: `Bearer ${session?.sessionToken}` };
            const reply = await fetch(url + path, {
                method: body ? 'POST' : 'GET',
                headers,
                body: JSON.stringify(body)
            });
            if (!reply.ok) throw new Error(`${path} gave ${reply.status}`);
            return reply.json();
        }
        const signUp = (role) =>
            call(null, '/auth/signup', { email: `${randomUUID()}@example.com`, password, displayName: 'Sample', role });

        await serve();
        const owner = await signUp('business');
        const { id: placeId } = await call(owner, '/places', {
            name: 'Sample',
            kind: 'business',
            address: 'Sample',
            ...HERE
        });
        const operator = await call(null, '/auth/signin', { email: env.OPERATOR_EMAIL, password });
        await call(operator, `/places/${placeId}/review`, { status: 'active' });
        await call(owner, `/places/${placeId}/offers`, {
            title: 'Tea',
            kind: 'gift',
            expiryDays: 7,
            auto: true,
            stock: STOCK
        });
        const acknowledged = [];

        async function visit() {
            const guest = await signUp('consumer');
            const rating = {
                clientId: randomUUID(),
                placeId,
                score: 1 + (acknowledged.length % 5),
                opinionType: 'praise',
                recommend: true
            };
            const { feedback, reward } = await call(guest, '/feedback', {
                ...rating,
                position: { ...HERE, accuracy: 5 }
            });
            const done = { id: feedback.id, messages: 0, redeemed: false };
            acknowledged.push(done);
            done.redeemed = Boolean(await call(owner, '/rewards/redeem', { code: reward.code }));
            const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`).on('error', () => {});
            socket.on('message', (frame) => (done.messages += Number(JSON.parse(String(frame)).event === 'ack')));
            await once(socket, 'open');
            socket.send(JSON.stringify({ event: 'auth', data: { token: guest.sessionToken } }));
            const data = { feedbackId: feedback.id, clientId: randomUUID(), text: 'Thank you' };
            socket.send(JSON.stringify({ event: 'message:send', ref: 1, data }));
        }

        for (let round = 0; round <= KILLS; round++) {
            const enough = acknowledged.length + 10;
            const guests = Promise.allSettled(
                Array.from({ length: 4 }, async () => {
                    for (let count = 0; count < 100; count++) await visit();
                })
            );
            await vi.waitUntil(() => acknowledged.length >= enough, { timeout: 120_000, interval: 7 });
            if (round < KILLS) await kill();
            else await drain();
            await guests;
            await serve();
        }

        const rows = [];
        for (let cursor = ''; cursor !== null;) {
            const page = await call(owner, `/feedback${cursor && `?cursor=${encodeURIComponent(cursor)}`}`);
            rows.push(...page.items);
            cursor = page.nextCursor;
        }
        for (const { id, messages, redeemed } of acknowledged) {
            const row = rows.find((candidate) => candidate.id === id);
            expect(row.messageCount).toBeGreaterThanOrEqual(messages);
            if (redeemed) expect(row.rewards[0].state).toBe('redeemed');
        }
        const place = await call(owner, `/places/${placeId}`);
        expect(acknowledged.some(({ messages }) => messages > 0)).toBe(true);
        expect([place.ratingCount, place.offer.stock]).toEqual([rows.length, STOCK - rows.length]);
        expect(place.avgScore).toBeCloseTo(rows.reduce((sum, { score }) => sum + score, 0) / rows.length);
    }
);
