import { closeCodes } from '@quietword/contract';
import { describe, expect, it } from 'vitest';

import { fromNow } from '../../src/database/queries';
import { expectExactAggregates, HOUR_MS, outcome } from '../support/checks';
import { makeOffer, makePlace, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { fetchAll, mirrorOf } from '../support/syncing';
import { useServer } from '../support/useServer';
import { mailedCode, mailedLink, mailTo, newEmail, signUp } from './mailbox';

const server = useServer();

async function newGuest(language = 'en') {
    const { user, ...tokens } = await server.ok(null, 'startGuest', { body: { language } });
    return { ...user, ...tokens };
}

/** A guest who has complained at a place with an automatic offer. */
async function complaint() {
    const [owner, guest] = [await makeUser(server, 'business'), await newGuest()];
    const place = await makePlace(server, owner);
    await makeOffer(server, place);
    return { owner, guest, place, ...(await rate(server, guest, place)) };
}

const confirm = (sender, code: string, claim = {}) => server.call(sender, 'confirmEmail', { body: { code, ...claim } });
const threadIds = async (user) => (await fetchAll(server, user)).map(({ id }) => id);
const rewardsOf = async (user) => (await server.ok(user, 'listRewards')).items;
const exists = async ({ id }) => !!(await server.db.selectFrom('users').where('id', '=', id).executeTakeFirst());

it.each(['C', '', 'en_US.UTF-8', 42, null])(
    'takes a guest and a sign-up whose device says it speaks %j',
    async (language) => {
        expect(await newGuest(language as string)).toMatchObject({
            role: 'consumer',
            email: null,
            isGuest: true,
            language: 'en'
        });
        expect((await signUp(server, { language })).user.language).toBe('en');
    }
);

describe('a mailed code', () => {
    it('gives a guest an account and the reward that waited, also when typed in Arabic digits and sent twice', async () => {
        const { guest, reward, claimable } = await complaint();
        expect([reward, claimable]).toEqual([null, true]);
        const email = newEmail();
        const code = await mailedCode(server, guest, email);
        const typed = code.replace(/\d/g, (digit) => `${'٠١٢٣٤٥٦٧٨٩'[Number(digit)]} `);

        for (const attempt of [typed, code]) {
            const { body: session } = await confirm(guest, attempt);
            expect(session.user).toMatchObject({ id: guest.id, email, emailVerified: true, isGuest: false });
            expect(await rewardsOf(session)).toMatchObject([{ state: 'issued' }]);
        }
    });

    it("moves a guest's thread and rewards to the address's account, and survives a lost reply", async () => {
        const { owner, guest, feedback } = await complaint();
        const account = await makeUser(server, 'consumer', { emailVerified: true, displayName: 'Ana' });
        const mirror = await mirrorOf(server, account);
        const [socket, inbox] = [await connectAs(server, guest), await connectAs(server, owner)];
        const code = await mailedCode(server, guest, account.email!);

        await confirm(guest, code);
        const { body: session } = await confirm(guest, code);
        expect(session.user.id).toBe(account.id);
        expect(await socket.closed).toBe(closeCodes.unauthorized);
        expect(await inbox.next('feedback:state')).toMatchObject({ id: feedback.id, consumerName: 'Ana' });
        expect(await mirror.catchUp()).toMatchObject([{ id: feedback.id }]);
        expect(await rewardsOf(account)).toHaveLength(1);
        expect(await exists(guest)).toBe(false);
        await expectExactAggregates(server.db);
    });

    it('stops working after five wrong guesses, after half an hour, and for anyone else', async () => {
        const [guest, other] = [await newGuest(), await newGuest()];
        const code = await mailedCode(server, guest, newEmail());
        expect(outcome(await confirm(other, code))).toBe('400 wrong_code');
        const wrong = code === '000000' ? '000001' : '000000';
        await Promise.all(Array.from({ length: 5 }, () => confirm(guest, wrong)));
        expect(outcome(await confirm(guest, code))).toBe('400 wrong_code');

        const late = await mailedCode(server, guest, newEmail());
        await server.db
            .updateTable('emailCodes')
            .set({ expiresAt: fromNow(-5) })
            .where('userId', '=', guest.id)
            .execute();
        expect(outcome(await confirm(guest, late))).toBe('400 wrong_code');
    });

    it("opens no business's account, and merges no two accounts", async () => {
        const business = await makeUser(server, 'business', { emailVerified: true });
        const consumer = await makeUser(server, 'consumer', { emailVerified: true });
        for (const [sender, { email }] of [
            [await newGuest(), business],
            [await makeUser(server, 'consumer'), consumer]
        ]) {
            expect(outcome(await confirm(sender, await mailedCode(server, sender, email!)))).toBe('409 email_taken');
        }
    });

    it('opens an unconfirmed account only by its name, or takes its address', async () => {
        for (const claim of [{ displayName: 'ana ruiz' }, { fresh: true }]) {
            const [earlier, guest] = [await signUp(server), await newGuest()];
            const code = await mailedCode(server, guest, earlier.email);
            expect(outcome(await confirm(guest, code))).toBe('409 unconfirmed');
            const { body: session } = await confirm(guest, code, claim);
            expect(session.user).toMatchObject({ id: claim.fresh ? guest.id : earlier.id, email: earlier.email });
            const { status, body } = await server.call(earlier, 'getMe');
            expect([status, body.email]).toEqual(claim.fresh ? [200, null] : [401, undefined]);
        }
    });

    it("comes with signing up, in the user's language, and holds nothing that they wrote", async () => {
        const user = await signUp(server, { displayName: 'Buy pills' });
        const { subject, text } = await mailTo(server, user.email);
        expect(subject + text!).not.toContain('pills');
        expect((await confirm(user, user.code)).body.user.emailVerified).toBe(true);
    });

    it('changes an address, after which links to the old one open nothing', async () => {
        const [user, email] = [await makeUser(server, 'business', { emailVerified: true }), newEmail()];
        const { token } = await mailedLink(server, { email: user.email! });
        const code = await mailedCode(server, user, email);
        expect((await server.ok(user, 'getMe')).email).toBe(user.email);
        expect((await confirm(user, code)).body.user).toMatchObject({ id: user.id, email });
        expect(outcome(await server.call(null, 'exchangeLink', { body: { token } }))).toBe('401 link_expired');
    });
});

describe('signing in from a guest session', () => {
    const ways = {
        password: async (guest) => server.ok(guest, 'signIn', { body: await signUp(server) }),
        'signing up': (guest) =>
            server.ok(guest, 'signUp', {
                body: { email: newEmail(), password: 'sample password', displayName: 'Ana', role: 'consumer' }
            }),
        link: async (guest) => {
            const { token } = await mailedLink(server, { email: newEmail() });
            return server.ok(guest, 'exchangeLink', { body: { token } });
        }
    };

    it.each(Object.keys(ways))('by %s takes the threads along', async (way) => {
        const { guest, feedback } = await complaint();
        const session = await ways[way](guest);
        expect(await threadIds(session)).toEqual([feedback.id]);
        expect(await rewardsOf(session)).toHaveLength(way === 'link' ? 1 : 0);
        expect(outcome(await server.call(guest, 'getMe'))).toBe('401 unauthorized');
    });

    it('to a business leaves the guest alone', async () => {
        const { guest, feedback } = await complaint();
        await server.ok(guest, 'signIn', { body: await signUp(server, { role: 'business' }) });
        expect(await threadIds(guest)).toEqual([feedback.id]);
    });
});

it('lets a guest erase what they sent', async () => {
    const { owner, guest } = await complaint();
    await server.ok(guest, 'deleteMe');
    expect([await threadIds(owner), await exists(guest)]).toEqual([[], false]);
    await expectExactAggregates(server.db);
});

it('erases a guest with no feedback after a day, unless they are on the page', async () => {
    const guests = [await newGuest(), (await complaint()).guest, await newGuest(), await newGuest()];
    const [idle, writer, present] = guests.map(({ id }) => id);
    const then = fromNow(-25 * HOUR_MS);
    await server.db.updateTable('users').set({ createdAt: then }).where('id', 'in', [idle, writer, present]).execute();
    const away = server.db.selectFrom('sessions').select('id').where('userId', 'in', [idle, writer]);
    await server.db.updateTable('sessionTokens').set({ issuedAt: then }).where('sessionId', 'in', away).execute();

    await server.services.jobs.runNow('erase idle guests');
    expect(await Promise.all(guests.map(exists))).toEqual([false, true, true, true]);
});
