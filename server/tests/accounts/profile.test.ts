import { randomUUID } from 'node:crypto';

import { closeCodes } from '@quietword/contract';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createFirstOperator, DEFAULT_EMAIL } from '../../src/accounts/operators';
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
    const body = { displayName: ' Ana  Ruiz ', notifyByMail: false, email: 'other@example.com' };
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
        server.ok(operator, 'reviewUser', { params: session.user, body: { suspended } });

    await review(true);
    expect(await socket.closed).toBe(closeCodes.unauthorized);
    const replies = [
        await server.call(session, 'getMe'),
        await server.call(null, 'refreshSession', { body: session }),
        await signIn()
    ];
    expect(replies.map(outcome)).toEqual(['401 unauthorized', '401 unauthorized', '403 suspended']);
    await review(false);
    expect(outcome(await signIn())).toBe('200');
});

it("creates one first operator, whose address is the site's contact", async () => {
    expect(await createFirstOperator(server.services)).toBeNull();
    expect(await server.ok(null, 'getSite')).toEqual({ publicUrl: server.url, operatorContact: 'boss@example.com' });
});

it('gives a later OPERATOR_EMAIL to an operator who has only the default address', async () => {
    const startWith = (OPERATOR_EMAIL) =>
        createFirstOperator({ ...server.services, settings: { ...server.settings, OPERATOR_EMAIL } });
    await server.db
        .updateTable('users')
        .set({ email: DEFAULT_EMAIL })
        .where('email', '=', 'boss@example.com')
        .execute();
    await expect(startWith((await makeUser(server, 'consumer')).email)).rejects.toThrow('has no account yet');
    for (const email of [undefined, 'boss@example.com', 'other@example.com']) expect(await startWith(email)).toBeNull();
    expect((await server.ok(null, 'signIn', { body: server.operator })).user.email).toBe('boss@example.com');
});

describe('deleting an account', () => {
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

    /** The job queue is left out: its worker drops what has lost its subject. */
    async function tablesThatHold(id: string) {
        const { rows } = await sql<{
            name: string;
        }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(server.db);
        const found = [];
        for (const { name } of rows.filter(({ name }) => name !== 'notices')) {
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
        expect(await server.ok(owner, 'previewDeletion')).toEqual({ places: 1, unredeemedRewards: 1 });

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
