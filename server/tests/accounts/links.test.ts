import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { closeCodes } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { simpleParser } from 'mailparser';
import { expect, it, vi } from 'vitest';

import { fromNow } from '../../src/database/queries';
import { outcome } from '../support/checks';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer({ PUBLIC_URL: 'https://quietword.example/' });
const opened = new Set<string>();
const newEmail = () => `${randomUUID()}@example.com`;
const exchange = (token: string) => server.call(null, 'exchangeLink', { body: { token } });

async function mailedLink(body: object) {
    const { status } = await server.call(null, 'requestLink', { body, headers: { host: 'elsewhere.example' } });
    expect(status).toBe(202);
    const folder = join(server.settings.DATA_DIR, 'mail');
    const name = readdirSync(folder).find((file) => !opened.has(file))!;
    opened.add(name);
    const mail = await simpleParser(readFileSync(join(folder, name)));
    const url = new URL(/https:\S+/.exec(mail.text!)![0]);
    return { mail, url, token: url.searchParams.get('token')! };
}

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

it('at its first use shuts out whoever signed up with the address, and later is only a way to reset the password', async () => {
    const email = newEmail();
    const signIn = async (password: string) => server.call(null, 'signIn', { body: { email, password } });
    const squatter = await server.ok(null, 'signUp', {
        body: { email, password: 'the squatter', displayName: 'S', role: 'consumer' }
    });
    const socket = await connectAs(server, squatter);

    const { body: holder } = await exchange((await mailedLink({ email })).token);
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
    expect(outcome(await server.call(null, 'requestLink', { body: { email: newEmail() } }))).toBe('503 unavailable');
});
