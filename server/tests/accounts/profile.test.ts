import { randomUUID } from 'node:crypto';

import { closeCodes } from '@quietword/contract';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
    createFirstOperator,
    DEFAULT_EMAIL,
    ignoredOperatorPassword,
    resetOperatorPassword
} from '../../src/accounts/operators';
import { fromNow } from '../../src/database/queries';
import { expectExactAggregates, outcome, stockOf } from '../support/checks';
import { makeOffer, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { fetchAll, mirrorOf } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer({ OPERATOR_EMAIL: 'Boss@Example.com' });

async function signedUp() {
    const body = {
        email: `${randomUUID()}@example.com`,
        password: 'the old one',
        displayName: 'Ana',
        role: 'consumer'
    };
    const session = await server.ok(null, 'signUp', { body });
    return {
        session,
        signIn: (password = body.password) => server.call(null, 'signIn', { body: { ...body, password } })
    };
}

it('changes only the named fields of a profile, and shows a new name in the open Inbox', async () => {
    const { owner, consumer } = await makeThread(server);
    const inbox = await connectAs(server, owner);
    const before = await server.ok(consumer, 'getMe');
    const body = { displayName: ' Ana  Ruiz ', notifyByMail: false, email: consumer.email };
    const refused = await server.call(consumer, 'changeMe', { body: { ...body, email: 'other@example.com' } });
    expect(refused.error).toMatchObject({ code: 'invalid', field: 'email' });
    const after = await server.ok(consumer, 'changeMe', { body });
    expect(after).toEqual({ ...before, displayName: 'Ana Ruiz', notifyByMail: false });
    expect(await server.ok(consumer, 'changeMe')).toEqual(after);
    expect((await inbox.next('feedback:state')).consumerName).toBe('Ana Ruiz');
});

it('needs the old password for a new one, and then ends the other sessions', async () => {
    const { session, signIn } = await signedUp();
    const { body: other } = await signIn();
    const change = (currentPassword?: string) =>
        server.call(session, 'setPassword', { body: { password: 'the new one', currentPassword } });

    expect((await change()).error).toMatchObject({ field: 'currentPassword', reason: 'required' });
    expect((await change('a guess')).error).toMatchObject({ field: 'currentPassword', reason: 'wrong_password' });
    await change('the old one');
    const replies = [
        await server.call(session, 'getMe'),
        await server.call(other, 'getMe'),
        await signIn(),
        await signIn('the new one')
    ];
    expect(replies.map(({ status }) => status)).toEqual([200, 401, 401, 200]);
});

it('keeps a push token with the one session that claimed it last', async () => {
    const [a, b] = [await makeUser(server, 'consumer'), await makeUser(server, 'consumer')];
    const claim = (user, token: string) => server.ok(user, 'setDevice', { body: { platform: 'ios', token } });
    const devices = () => server.db.selectFrom('devices').select(['userId', 'token']).execute();

    await claim(a, 'old');
    await claim(a, 'phone');
    expect(await devices()).toEqual([{ userId: a.id, token: 'phone' }]);
    await claim(b, 'phone');
    await server.ok(a, 'clearDevice');
    expect(await devices()).toEqual([{ userId: b.id, token: 'phone' }]);
    await server.ok(b, 'signOut');
    expect(await devices()).toEqual([]);
});

it('shuts a suspended user out until they are restored', async () => {
    const { session, signIn } = await signedUp();
    const operator = await server.ok(null, 'signIn', { body: server.operator });
    const socket = await connectAs(server, session);
    const review = (suspended: boolean) =>
        server.ok(operator, 'reviewUser', { params: session.user, body: { suspended, reason: 'Threats' } });

    await review(true);
    expect(await socket.closed).toBe(closeCodes.unauthorized);
    const replies = [
        await server.call(session, 'getMe'),
        await server.call(null, 'refreshSession', { body: session }),
        await signIn()
    ];
    expect(replies.map(outcome)).toEqual(['401 unauthorized', '403 suspended', '403 suspended']);
    expect(replies.map(({ error }) => error.suspensionReason)).toEqual([undefined, 'Threats', 'Threats']);
    await review(false);
    expect(outcome(await signIn())).toBe('200');
    expect(outcome(await server.call(session, 'getMe'))).toBe('401 unauthorized');
});

it("creates one first operator, whose address is the site's contact", async () => {
    expect(await createFirstOperator(server.services)).toBeNull();
    expect(await server.ok(null, 'getSite')).toEqual({
        publicUrl: server.url,
        operatorContact: 'boss@example.com',
        hasTranslator: false,
        googleMaps: null
    });
    expect(await server.ok(null, 'getTerms')).toEqual({ text: null });
});

it('gives a later OPERATOR_EMAIL to an operator who has only the default address', async () => {
    const startWith = (OPERATOR_EMAIL) =>
        createFirstOperator({ ...server.services, settings: { ...server.settings, OPERATOR_EMAIL } });
    await server.db
        .updateTable('users')
        .set({ email: DEFAULT_EMAIL })
        .where('email', '=', 'boss@example.com')
        .execute();
    expect((await server.ok(null, 'getSite')).operatorContact).toBe('');
    await expect(startWith((await makeUser(server, 'consumer')).email)).rejects.toThrow('has no account yet');
    for (const email of [undefined, 'boss@example.com', 'other@example.com']) expect(await startWith(email)).toBeNull();
    expect((await server.ok(null, 'signIn', { body: server.operator })).user.email).toBe('boss@example.com');
});

it("keeps a chosen language against any device's, until it is taken back", async () => {
    const user = await makeUser(server, 'consumer');
    const languages = [];
    for (const body of [
        { deviceLanguage: 'es' },
        { language: 'de' },
        { deviceLanguage: 'fr' },
        { language: null, deviceLanguage: 'fr' }
    ]) {
        const { language, languageChosen } = await server.ok(user, 'changeMe', { body });
        languages.push(`${language} ${languageChosen}`);
    }
    expect(languages).toEqual(['es false', 'de true', 'de true', 'fr false']);
});

it("exports a person's own data, and none of a guest's to the business", async () => {
    const { owner, consumer, feedback } = await makeThread(server, { text: 'Cold soup' });
    await (await connectAs(server, consumer)).say(feedback.id, 'Still cold');
    await (await connectAs(server, owner)).say(feedback.id, 'Sorry');
    const exported = async (user) => (await server.call(user, 'exportMe')).body;

    expect(await exported(consumer)).toMatchObject({
        profile: { email: consumer.email },
        feedback: [{ text: 'Cold soup', score: 2 }],
        messages: [
            { text: 'Still cold', isOwn: true },
            { text: 'Sorry', isOwn: false }
        ],
        rewards: []
    });
    expect(await exported(owner)).toMatchObject({ feedback: [], messages: [{ text: 'Sorry' }], places: [{}] });
});

it("resets an operator's password for the command line, and notices a setting that came too late", async () => {
    const before = await server.ok(null, 'signIn', { body: server.operator });
    const isIgnored = (OPERATOR_PASSWORD) =>
        ignoredOperatorPassword({ ...server.services, settings: { ...server.settings, OPERATOR_PASSWORD } });
    expect([await isIgnored(undefined), await isIgnored('set much later')]).toEqual([false, true]);
    const { email } = await makeUser(server, 'consumer');
    await expect(resetOperatorPassword(server.db, { email: email! })).rejects.toThrow('no such operator');

    Object.assign(server.operator, await resetOperatorPassword(server.db, { password: 'set much later' }));
    expect(await isIgnored('set much later')).toBe(false);
    expect(outcome(await server.call(null, 'refreshSession', { body: before }))).toBe('401 unauthorized');
    await server.ok(null, 'signIn', { body: server.operator });
});

it('asks a business, but no consumer, to sign in again before anything that gives the account away', async () => {
    const outcomes = [];
    for (const role of ['business', 'consumer'] as const) {
        const user = await makeUser(server, role);
        await server.db
            .updateTable('sessions')
            .set({ signedInAt: fromNow(-11 * 60_000) })
            .where('userId', '=', user.id)
            .execute();
        outcomes.push(
            outcome(await server.call(user, 'requestEmailCode', { body: { email: `new.${user.email}` } })),
            outcome(await server.call(user, 'setPassword', { body: { password: 'a first password' } })),
            outcome(await server.call(user, 'deleteMe'))
        );
    }
    expect(outcomes).toEqual([...Array(3).fill('403 sign_in_again'), '202', '200', '204']);
});

describe('deleting an account', () => {
    it('spares the last operator', async () => {
        const [first, second] = [
            await server.ok(null, 'signIn', { body: server.operator }),
            await makeUser(server, 'operator')
        ];
        expect([outcome(await server.call(second, 'deleteMe')), outcome(await server.call(first, 'deleteMe'))]).toEqual(
            ['204', '409 locked']
        );
    });

    async function busyThread() {
        const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
        const [logo, photo] = await server.db
            .insertInto('photos')
            .values([owner, consumer].map(({ id }) => ({ ownerId: id, data: Buffer.from('sample') })))
            .returning('id')
            .execute();
        const place = await makePlace(server, owner, { logoId: logo.id });
        const offer = await makeOffer(server, place, { stock: 5 });
        const { feedback, reward } = await rate(server, consumer, place, { photoId: photo.id });
        const [guest, manager] = [await connectAs(server, consumer), await connectAs(server, owner)];
        await Promise.all([guest, manager].map((socket) => socket.say(feedback.id, 'Hello')));
        await server.ok(owner, 'grantReward', { params: feedback, body: { offerId: offer.id } });
        await server.ok(owner, 'redeemReward', { body: { code: reward!.code } });
        await server.ok(consumer, 'flagThread', { params: feedback, body: { reason: 'Rude' } });
        await server.ok(owner, 'block', { params: feedback });
        return { owner, consumer, place, offer, feedback, guest, manager };
    }

    /** The job queue drops what has lost its subject, and who earned a reward is remembered for three days. */
    async function tablesThatHold(id: string) {
        const { rows } = await sql<{
            name: string;
        }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(server.db);
        const found = [];
        for (const { name } of rows.filter(({ name }) => name !== 'jobs' && name !== 'reward_earners')) {
            const matches = await sql`select 1 from ${sql.id(name)} t where t::text like ${`%${id}%`}`.execute(
                server.db
            );
            if (matches.rows.length > 0) found.push(name);
        }
        return found;
    }

    it("in mid-chat erases all that was the consumer's, and the Inbox still loads", async () => {
        const { owner, consumer, place, offer, feedback, guest, manager } = await busyThread();
        const kept = await rate(server, await makeUser(server, 'consumer'), place, { score: 5 });
        const mirror = await mirrorOf(server, owner);

        await server.ok(consumer, 'deleteMe');
        expect(await guest.closed).toBe(closeCodes.unauthorized);
        expect(await manager.next('feedback:deleted')).toEqual({ id: feedback.id });
        expect(
            (await manager.ask('message:send', { feedbackId: feedback.id, clientId: 'x', text: 'Hi' })).data.code
        ).toBe('not_found');
        expect(await mirror.catchUp()).toMatchObject([{ id: kept.feedback.id }]);
        expect(await fetchAll(server, owner)).toHaveLength(1);
        expect(await tablesThatHold(consumer.id)).toEqual([]);
        expect(await stockOf(server.db, offer)).toBe(3);
        await expectExactAggregates(server.db);
    });

    it("takes a manager's places along, and leaves their customers' rewards expired, with the reason", async () => {
        const { owner, consumer, place, feedback, guest } = await busyThread();
        const mirror = await mirrorOf(server, consumer);
        expect(await server.ok(owner, 'previewDeletion')).toEqual({
            places: 1,
            unredeemedRewards: 1,
            needsSignIn: false
        });

        await server.ok(owner, 'deleteMe');
        expect(await guest.next('feedback:deleted')).toEqual({ id: feedback.id });
        expect(await mirror.catchUp()).toEqual([]);
        expect((await server.ok(consumer, 'listRewards')).items).toMatchObject([
            { state: 'expired', expiredReason: 'place_closed', placeId: null, placeName: place.name },
            { state: 'redeemed', expiredReason: null }
        ]);
        expect(await tablesThatHold(owner.id)).toEqual([]);
    });
});
