import { createHash, randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { mailboxOf } from '../../src/accounts/addresses';
import { fromNow } from '../../src/database/queries';
import { makeUser } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();
const PASSWORD = 'correct horse';

const signUpBody = (fields = {}) => ({
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Ana',
    role: 'consumer',
    ...fields
});
const refresh = ({ refreshToken }) => server.call(null, 'refreshSession', { body: { refreshToken } });
const statusOf = async (session) => (await server.call(session, 'getMe')).status;

async function passTime(userId: string, minutes: number) {
    const then = fromNow(-minutes * 60_000);
    const sessions = server.db.selectFrom('sessions').select('id').where('userId', '=', userId);
    await server.db.updateTable('sessions').set({ generationSince: then }).where('id', 'in', sessions).execute();
    await server.db.updateTable('sessionTokens').set({ issuedAt: then }).where('sessionId', 'in', sessions).execute();
    await server.services.callers.changed(userId);
}

describe('signing up and in', () => {
    it('gives a session, and a user without private columns', async () => {
        const body = signUpBody({ language: 'es' });
        const { status, body: session } = await server.call(null, 'signUp', { body });
        expect(status).toBe(201);
        expect(session.user).toEqual({
            id: expect.any(String),
            role: 'consumer',
            displayName: 'Ana',
            email: body.email,
            emailVerified: false,
            isGuest: false,
            language: 'es',
            languageChosen: false,
            notifyByPush: true,
            notifyByMail: true,
            needsCurrentPassword: true,
            createdAt: expect.stringMatching(/^\d{4}-.*\.\d{3}Z$/)
        });
        expect(await server.ok(session, 'getMe')).toEqual(session.user);
    });

    it('treats " Ana@Example.com" and "ana@example.com" as one account', async () => {
        const { user } = await server.ok(null, 'signUp', { body: signUpBody({ email: ' Ana@Example.com' }) });
        const again = await server.call(null, 'signUp', { body: signUpBody({ email: 'ana@example.com' }) });
        expect([again.status, again.error.code]).toEqual([409, 'email_taken']);
        const session = await server.ok(null, 'signIn', { body: { email: 'ANA@example.com ', password: PASSWORD } });
        expect(session.user.id).toBe(user.id);
    });

    it('treats both spellings of a domain as one account, also one that an earlier release stored', async () => {
        await server.ok(null, 'signUp', { body: signUpBody({ email: 'ana@xn--bcher-kva.example' }) });
        await makeUser(server, 'consumer', { email: 'old@xn--bcher-kva.example' });
        for (const email of ['ana@bücher.example', 'old@bücher.example']) {
            expect((await server.call(null, 'signUp', { body: signUpBody({ email }) })).status).toBe(409);
        }
        const { user } = await server.ok(null, 'signIn', { body: { email: 'ana@Bücher.example', password: PASSWORD } });
        expect(user.email).toBe('ana@bücher.example');
    });

    it('counts the same mailboxes in SQL and in TypeScript', async () => {
        const parts = [
            fc.stringMatching(/^[ab.+]{1,6}$/),
            fc.constantFrom('gmail.com', 'googlemail.com', 'gmailxcom', 'a.example')
        ];
        const emails = new Set(fc.sample(fc.tuple(...parts), { seed: 1, numRuns: 200 }).map((pair) => pair.join('@')));
        const rows = await server.db
            .insertInto('users')
            .values([...emails].map((email) => ({ email, displayName: 'Sample', language: 'en' })))
            .returning(['email', 'mailbox'])
            .execute();
        for (const { email, mailbox } of rows) {
            expect(mailbox, email!).toBe(createHash('md5').update(mailboxOf(email!)).digest('hex'));
        }
    });

    it('makes one account from two sign-ups at once', async () => {
        const body = signUpBody();
        const replies = await Promise.all([1, 2].map(() => server.call(null, 'signUp', { body })));
        expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    });

    it.each([
        [{ role: 'operator' }, { field: 'role' }],
        [{ password: 'short' }, { field: 'password', reason: 'too_short', limit: 8 }],
        [{ email: 'ana' }, { field: 'email', reason: 'not_email' }],
        [{ email: 'typo@gmail' }, { field: 'email', reason: 'not_email' }],
        [{ email: 'ana..ruiz@example.com' }, { field: 'email', reason: 'not_email' }],
        [{ displayName: '  ' }, { field: 'displayName', reason: 'required' }]
    ])('refuses %j', async (fields, problem) => {
        const { status, error } = await server.call(null, 'signUp', { body: signUpBody(fields) });
        expect(status).toBe(400);
        expect(error).toMatchObject({ code: 'invalid', ...problem });
    });

    it('answers a wrong password, an unknown address and an account without a password alike', async () => {
        const { user } = await server.ok(null, 'signUp', { body: signUpBody() });
        for (const email of [user.email, 'nobody@example.com', (await makeUser(server, 'consumer')).email]) {
            const { status, error } = await server.call(null, 'signIn', { body: { email, password: 'wrong horse' } });
            expect([status, error.code]).toEqual([401, 'wrong_credentials']);
        }
    });

    it('stores the password as Argon2id, and no token in the clear', async () => {
        const session = await server.ok(null, 'signUp', { body: signUpBody() });
        const stored = JSON.stringify(
            (
                await sql`select * from users, sessions, session_tokens where users.id = ${session.user.id}`.execute(
                    server.db
                )
            ).rows
        );
        expect(stored).toContain('$argon2id$v=19$m=19456,t=2');
        for (const secret of [PASSWORD, session.sessionToken, session.refreshToken])
            expect(stored).not.toContain(secret);
    });
});

describe('a session', () => {
    it('needs a refresh after half an hour', async () => {
        const user = await makeUser(server, 'consumer');
        await passTime(user.id, 31);
        expect(await statusOf(user)).toBe(401);
        expect(await statusOf((await refresh(user)).body)).toBe(200);
    });

    it('survives a lost reply to a refresh, however late the next try comes', async () => {
        const user = await makeUser(server, 'consumer');
        await refresh(user);
        await passTime(user.id, 600);
        expect(await statusOf((await refresh(user)).body)).toBe(200);
    });

    it('survives five refreshes at once, whichever reply the device keeps', async () => {
        const user = await makeUser(server, 'consumer');
        const replies = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(user)));
        for (const { body } of replies) expect(await statusOf(body)).toBe(200);
        await passTime(user.id, 31);
        expect((await refresh(replies[2].body)).status).toBe(200);
    });

    it('retires a rotated refresh token shortly after its successor is used', async () => {
        const user = await makeUser(server, 'consumer');
        const { body: next } = await refresh(user);
        await statusOf(next);
        expect((await refresh(user)).status).toBe(200);
        await passTime(user.id, 2);
        expect((await refresh(user)).status).toBe(401);
        expect((await refresh(next)).status).toBe(200);
    });

    it('ends at sign-out with all its tokens, and leaves other devices alone', async () => {
        const body = signUpBody();
        const phone = await server.ok(null, 'signUp', { body });
        const laptop = await server.ok(null, 'signIn', { body });
        const { body: rotated } = await refresh(phone);
        expect(await statusOf(phone)).toBe(200);

        expect((await server.call(rotated, 'signOut')).status).toBe(204);
        for (const session of [phone, rotated]) {
            expect([await statusOf(session), (await refresh(session)).status]).toEqual([401, 401]);
        }
        expect(await statusOf(laptop)).toBe(200);
    });

    it('can be ended later by a device that signed out offline', async () => {
        const user = await makeUser(server, 'consumer');
        await passTime(user.id, 3 * 24 * 60);
        await server.services.jobs.runNow('forget sessions');
        for (let time = 0; time < 2; time++) await server.ok(null, 'revokeSession', { body: user });
        expect((await refresh(user)).status).toBe(401);
    });

    it('is forgotten after 90 idle days, and no sooner', async () => {
        const [idle, recent] = [await makeUser(server, 'consumer'), await makeUser(server, 'consumer')];
        await passTime(idle.id, 91 * 24 * 60);
        await passTime(recent.id, 89 * 24 * 60);
        expect((await refresh(idle)).status).toBe(401);
        await server.services.jobs.runNow('forget sessions');
        expect(await server.db.selectFrom('sessions').select('id').where('userId', '=', idle.id).execute()).toEqual([]);
        expect((await refresh(recent)).status).toBe(200);
    });
});
