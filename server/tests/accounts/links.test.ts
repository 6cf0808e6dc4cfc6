import { randomUUID } from 'node:crypto';

import { closeCodes } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { describe, expect, it, vi } from 'vitest';

import { fromNow } from '../../src/database/queries';
import { latestMail } from '../../src/notifications/mailer';
import { outcome } from '../support/checks';
import { makePlace, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';
import { mailedLink as linkFrom, newEmail, signUp } from './mailbox';

const server = useServer({ PUBLIC_URL: 'https://quietword.example/' });
const exchange = (token: string, claim = {}) => server.call(null, 'exchangeLink', { body: { token, ...claim } });
const mailedLink = (body) => linkFrom(server, body);

it('signs up a new address, in its language, and asks for the role once', async () => {
    const placeId = randomUUID();
    const { mail, url, token } = await mailedLink({ email: ' New.Guest@Example.com', language: 'es-MX', placeId });
    expect(mail.subject).toBe((await loadPhrasebook('es'))['mail.linkSubject']);
    expect([url.origin, url.pathname, url.searchParams.get('placeId')]).toEqual([
        'https://quietword.example',
        '/link',
        placeId
    ]);

    const { body: session } = await exchange(token);
    expect(session.user).toMatchObject({
        role: null,
        email: 'new.guest@example.com',
        language: 'es-MX',
        needsCurrentPassword: false
    });
    const choose = async (role: string) => outcome(await server.call(session, 'changeMe', { body: { role } }));
    expect(outcome(await server.call(session, 'listFeedback'))).toBe('403 forbidden');
    expect([
        await choose('operator'),
        await choose('consumer'),
        await choose('consumer'),
        await choose('business')
    ]).toEqual(['400 invalid', '200', '200', '400 invalid']);
    expect(outcome(await server.call(session, 'listFeedback'))).toBe('200');
});

it('still works after a mail scanner loaded it twice, and then works once', async () => {
    const { url, token } = await mailedLink({ email: newEmail() });
    for (let scan = 0; scan < 2; scan++) await server.app.inject(url.pathname + url.search);
    const replies = await Promise.all([exchange(token), exchange(token)]);
    expect(replies.map(outcome).sort()).toEqual(['200', '401 link_expired']);
});

it('lasts 15 minutes', async () => {
    const email = newEmail();
    const { token } = await mailedLink({ email });
    const { expiresAt } = await server.db
        .selectFrom('signInLinks')
        .selectAll()
        .where('email', '=', email)
        .executeTakeFirstOrThrow();
    expect(Math.ceil((Date.parse(expiresAt) - Date.now() - 1000) / 60_000)).toBe(15);
    await server.db
        .updateTable('signInLinks')
        .set({ expiresAt: fromNow(-5) })
        .where('email', '=', email)
        .execute();
    expect(outcome(await exchange(token))).toBe('401 link_expired');
});

it('with the name of an unconfirmed account shuts out whoever signed up with the address, and later is only a way to reset the password', async () => {
    const email = newEmail();
    const signIn = async (password: string) => server.call(null, 'signIn', { body: { email, password } });
    const squatter = await signUp(server, { email, password: 'the squatter', displayName: 'S' });
    const socket = await connectAs(server, squatter);

    const { body: holder } = await exchange((await mailedLink({ email })).token, { displayName: 's' });
    expect([(await server.call(squatter, 'getMe')).status, (await signIn('the squatter')).status]).toEqual([401, 401]);
    expect(await socket.closed).toBe(closeCodes.unauthorized);
    expect((await server.ok(holder, 'setPassword', { body: { password: 'the first one' } })).needsCurrentPassword).toBe(
        true
    );

    const { body: later } = await exchange((await mailedLink({ email })).token);
    expect([(await server.call(holder, 'getMe')).status, (await signIn('the first one')).status]).toEqual([200, 200]);
    await server.ok(later, 'setPassword', { body: { password: 'the second one' } });
    expect([(await server.call(holder, 'getMe')).status, (await signIn('the second one')).status]).toEqual([401, 200]);
});

it('says so when the mail could not be sent', async () => {
    vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('refused'));
    expect(outcome(await server.call(null, 'requestLink', { body: { email: newEmail() } }))).toBe('502 mail_failed');
});

it('gives up on a mail server that hangs', async () => {
    vi.spyOn(server.services.mailer, 'send').mockReturnValueOnce(new Promise(() => {}));
    expect(outcome(await server.call(null, 'requestLink', { body: { email: newEmail() } }))).toBe('502 mail_failed');
});

describe('for an account that never confirmed its address', () => {
    it("shows the address's holder nothing, and lets them start afresh", async () => {
        const typist = await signUp(server);
        await rate(server, typist, await makePlace(server, await makeUser(server, 'business')));
        const { token } = await mailedLink({ email: typist.email });
        expect(outcome(await exchange(token))).toBe('409 unconfirmed');

        const { body: holder } = await exchange(token, { fresh: true });
        await server.ok(holder, 'changeMe', { body: { role: 'consumer' } });
        expect(holder.user).toMatchObject({ email: typist.email, emailVerified: true });
        expect((await server.ok(holder, 'listFeedback')).items).toEqual([]);
        expect((await server.ok(typist, 'listFeedback')).items).toHaveLength(1);
        expect((await server.ok(typist, 'getMe')).email).toBeNull();
    });

    it('takes three guesses at the name in all, however many links are used', async () => {
        const { email, displayName } = await signUp(server);
        const triesLeft = [];
        for (const guess of ['Bea', 'Cai', 'Dan', displayName]) {
            triesLeft.push((await exchange((await mailedLink({ email })).token, { displayName: guess })).error.limit);
        }
        expect(triesLeft).toEqual([2, 1, 0, 0]);
    });

    it('simply confirms it where that account is signed in', async () => {
        const user = await signUp(server);
        const { token } = await mailedLink({ email: user.email });
        expect((await server.ok(user, 'exchangeLink', { body: { token } })).user).toMatchObject({
            id: user.id,
            emailVerified: true
        });
        expect((await server.call(null, 'signIn', { body: user })).status).toBe(200);
    });
});

it('is void once a password is set, and gives the right to set one for 15 minutes', async () => {
    const { email, id } = await makeUser(server, 'consumer', { emailVerified: true });
    const [first, second] = [await mailedLink({ email }), await mailedLink({ email })];
    await server.ok((await exchange(second.token)).body, 'setPassword', { body: { password: 'the first one' } });
    expect(outcome(await exchange(first.token))).toBe('401 link_expired');

    const { body: session } = await exchange((await mailedLink({ email })).token);
    expect((await server.ok(session, 'getMe')).needsCurrentPassword).toBe(false);
    await server.db
        .updateTable('sessions')
        .set({ signedInAt: fromNow(-16 * 60_000) })
        .where('userId', '=', id)
        .execute();
    const late = await server.call(session, 'setPassword', { body: { password: 'the second one' } });
    expect(late.error).toMatchObject({ field: 'currentPassword', reason: 'required' });
});

it('names its address without being spent, and leads only to a path of the app', async () => {
    const email = newEmail();
    const nextOf = async (next: string) => (await mailedLink({ email, next })).url.searchParams.get('next');
    expect(await nextOf('/join?token=a-b_c')).toBe('/join?token=a-b_c');
    for (const next of ['//elsewhere.example', 'https://elsewhere.example', '/buy pills'])
        expect(await nextOf(next)).toBeNull();

    const { token } = await mailedLink({ email });
    expect(await server.ok(null, 'describeLink', { body: { token } })).toEqual({ email });
    expect(outcome(await exchange(token))).toBe('200');
});

it('goes to the very domain that was typed, in a file from which it can be copied', async () => {
    const { url } = await mailedLink({ email: 'ana@straße.example', language: 'de', next: '/thread/a' });
    const file = await latestMail(server.settings.DATA_DIR);
    expect(file).toContain('To: ana@xn--strae-oqa.example');
    expect(file).toContain(url.href);
});
