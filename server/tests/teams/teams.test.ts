import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { fromNow } from '../../src/database/queries';
import { newsOf } from '../notifications/news';
import { outcome } from '../support/checks';
import { makeMember, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { fetchAll, mirrorOf } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer();

async function scene() {
    const thread = await makeThread(server);
    const { owner, place } = thread;
    const invite = () => server.ok(owner, 'createInvitation', { params: place });
    const accept = (as, body: object) => server.call(as, 'acceptInvitation', { body });
    const remove = (member, as = owner) =>
        server.call(as, 'removeMember', { params: { id: place.id, userId: member.id } });
    return { ...thread, invite, accept, remove };
}
const newcomer = (displayName = 'Ana') => makeUser(server, 'business', { displayName });

describe('an invitation', () => {
    it('names its place to anyone, and lets one person join, however many try together', async () => {
        const { owner, place, invite, accept } = await scene();
        const { token, url, expiresAt } = await invite();
        expect(url).toBe(`${server.url}/join?token=${token}`);
        expect(Math.round((Date.parse(expiresAt) - Date.now()) / 3_600_000)).toBe(7 * 24);
        expect(await server.ok(null, 'previewInvitation', { body: { token } })).toEqual({
            placeId: place.id,
            placeName: place.name,
            address: place.address,
            ownerName: owner.displayName,
            expiresAt
        });

        const people = await Promise.all([newcomer(), newcomer(), newcomer()]);
        const replies = await Promise.all(people.map((person) => accept(person, { token })));
        expect(replies.map(outcome).sort()).toEqual(['200', '404 not_found', '404 not_found']);
        expect(replies.find(({ status }) => status === 200)!.body).toMatchObject({ id: place.id, avgScore: null });
        expect(outcome(await server.call(null, 'previewInvitation', { body: { token } }))).toBe('404 not_found');
    });

    it('is not used up by the owner, survives a lost reply, and lets nobody back in', async () => {
        const { owner, invite, accept, remove } = await scene();
        const [{ token }, ana] = [await invite(), await newcomer()];
        expect(outcome(await accept(owner, { token }))).toBe('200');
        const copies = await Promise.all([1, 2].map(() => accept(ana, { token, clientId: 'one' })));
        expect([...copies, await accept(ana, { token, clientId: 'one' })].map(outcome)).toEqual(['200', '200', '200']);
        expect(outcome(await accept(ana, { token }))).toBe('404 not_found');
        await remove(ana);
        expect(outcome(await accept(ana, { token, clientId: 'one' }))).toBe('404 not_found');
    });

    it('ends when it expires or is revoked', async () => {
        const { owner, place, invite, accept } = await scene();
        const old = await invite();
        await server.db
            .updateTable('invitations')
            .set({ expiresAt: fromNow(-1) })
            .where('placeId', '=', place.id)
            .execute();
        expect(outcome(await accept(await newcomer(), old))).toBe('404 not_found');
        const revoked = await invite();
        await server.ok(owner, 'revokeInvitations', { params: place });
        expect(outcome(await accept(await newcomer(), revoked))).toBe('404 not_found');
    });

    it('waits while the team has 100 members, who are listed in pages', async () => {
        const { owner, place, invite, accept, remove } = await scene();
        const [invitation, ana] = [await invite(), await newcomer()];
        await sql`
            with people as (
                insert into users (email, display_name, role, language)
                select gen_random_uuid() || '@example.com', 'Sample', 'business', 'en' from generate_series(1, 100) returning id
            )
            insert into members (place_id, user_id) select ${place.id}, id from people
        `.execute(server.db);
        expect((await accept(ana, invitation)).error).toMatchObject({ code: 'limit_reached', limit: 100 });
        expect(outcome(await server.call(owner, 'createInvitation', { params: place }))).toBe('409 limit_reached');

        const first = await server.ok(owner, 'listMembers', { params: place });
        const second = await server.ok(owner, 'listMembers', { params: place, query: { cursor: first.nextCursor } });
        expect(new Set([...first.items, ...second.items].map(({ userId }) => userId)).size).toBe(100);
        await remove({ id: first.items[0].userId });
        expect(outcome(await accept(ana, invitation))).toBe('200');
    });
});

describe('a member', () => {
    it('is listed with their switch, and has the place among their workplaces', async () => {
        const { owner, place } = await scene();
        const ana = await makeMember(server, owner, place, await newcomer());
        const own = await makePlace(server, ana);
        expect(await server.ok(ana, 'getDuty')).toEqual({ onDuty: true });
        await server.ok(ana, 'setDuty', { body: { onDuty: false } });
        expect(await server.ok(ana, 'listMembers', { params: place })).toEqual({
            items: [{ userId: ana.id, displayName: 'Ana', onDuty: false }],
            owner: { userId: owner.id, displayName: owner.displayName, onDuty: true },
            nextCursor: null
        });
        expect((await server.ok(ana, 'listWorkplaces')).items).toMatchObject([
            { id: place.id, isOwner: false },
            { id: own.id, isOwner: true }
        ]);
    });

    it('hears the place on an open socket from joining until removal, and nothing of its sister', async () => {
        const { owner, place, remove } = await scene();
        const [ana, sister] = [await newcomer(), await makePlace(server, owner)];
        const socket = await connectAs(server, ana);
        const complain = async (at = place) => (await rate(server, await makeUser(server, 'consumer'), at)).feedback;
        await complain();
        await makeMember(server, owner, place, ana);
        await complain(sister);
        const { id } = await complain();
        await remove(ana);
        await complain();
        await (await connectAs(server, owner)).say(id, 'Sorry');

        expect(await socket.events()).toMatchObject([
            { event: 'team:changed', data: { placeIds: [place.id] } },
            { event: 'feedback:new', data: { id, unread: true } },
            { event: 'team:changed', data: { placeIds: [] } }
        ]);
        const refused = await socket.ask('message:send', { feedbackId: id, clientId: 'one', text: 'Hello' });
        expect(refused.data.code).toBe('not_found');
    });

    it("has a device that must fetch afresh on joining and leaving, and follows the place's changes between", async () => {
        const { owner, consumer, place, params, remove } = await scene();
        const [ana, sister] = [await newcomer(), await makePlace(server, owner)];
        const sinceNow = async () => {
            const { syncToken: since } = await server.ok(ana, 'listFeedback');
            return async () => outcome(await server.call(ana, 'listFeedback', { query: { since } }));
        };
        const beforeJoining = await sinceNow();
        await makeMember(server, owner, place, ana);
        expect(await beforeJoining()).toBe('409 expired');

        const mirror = await mirrorOf(server, ana);
        await server.ok(consumer, 'deleteFeedback', { params });
        const [{ feedback }] = [await rate(server, consumer, place), await rate(server, consumer, sister)];
        expect(await mirror.catchUp()).toMatchObject([{ id: feedback.id }]);

        const beforeLeaving = await sinceNow();
        expect(outcome(await remove(ana, ana))).toBe('204');
        expect([await beforeLeaving(), await fetchAll(server, ana)]).toEqual(['409 expired', []]);
    });

    it('signs their replies, which stay without the name once their account is deleted', async () => {
        const { owner, consumer, place, params } = await scene();
        const ana = await makeMember(server, owner, place, await newcomer());
        await server.ok(ana, 'takeFeedback', { params });
        const reply = await (await connectAs(server, ana)).say(params.id, 'Sorry');
        expect(reply).toMatchObject({ side: 'business', senderName: 'Ana' });
        expect((await server.ok(owner, 'getFeedback', { params })).unreadCount).toBe(0);

        await server.ok(ana, 'deleteMe');
        await server.services.jobs.runOnce();
        expect((await server.ok(consumer, 'listMessages', { params })).items).toEqual([{ ...reply, senderName: null }]);
        const thread = await server.ok(consumer, 'getFeedback', { params });
        expect(thread).toMatchObject({ takenBy: null, lines: [{ kind: 'taken', name: null }] });
        expect((await server.ok(owner, 'takeFeedback', { params })).takenBy!.userId).toBe(owner.id);
    });

    it('is shut out while the owner is suspended, and the guest is told', async () => {
        const { owner, consumer, place, params } = await scene();
        const [ana, operator] = [await makeMember(server, owner, place), await makeUser(server, 'operator')];
        const socket = await connectAs(server, ana);
        for (const suspended of [true, false]) {
            await server.ok(operator, 'reviewUser', { params: owner, body: { suspended, reason: 'Sample' } });
            await server.services.jobs.runOnce();
            expect((await socket.next('team:changed')).placeIds).toEqual(suspended ? [] : [place.id]);
            expect((await server.call(ana, 'getFeedback', { params })).status).toBe(suspended ? 404 : 200);
            expect((await server.ok(consumer, 'getFeedback', { params })).otherSideSuspended).toBe(suspended);
        }
    });
});

describe('taking a thread', () => {
    it('together has one winner, whom the others and the guest see at once', async () => {
        const { owner, consumer, place, params } = await scene();
        const team = [owner, await makeMember(server, owner, place), await makeMember(server, owner, place)];
        const guest = await connectAs(server, consumer);
        const seen = await Promise.all(team.map((person) => server.ok(person, 'takeFeedback', { params })));
        const { takenBy, lines, state } = await guest.next('feedback:state');
        expect(seen.map((thread) => thread.takenBy)).toEqual([takenBy, takenBy, takenBy]);
        expect([lines.length, state]).toEqual([1, 'new']);
        expect((await newsOf(server.db, params.id)).slice(1)).toEqual([{ kind: 'taken', to: 'consumer' }]);
    });

    it('happens by a first reply, passes only to whoever names its taker, and ends with removal', async () => {
        const { owner, place, params, remove } = await scene();
        const [ana, ben] = [await newcomer('Ana'), await newcomer('Ben')];
        for (const person of [ana, ben])
            await (await connectAs(server, await makeMember(server, owner, place, person))).say(params.id, 'Sorry');
        const take = async (as, from?: string) =>
            (await server.ok(as, 'takeFeedback', { params, body: { from } })).takenBy;

        expect(await take(ben)).toEqual({ userId: ana.id, displayName: 'Ana' });
        expect(await take(ben, ana.id)).toEqual({ userId: ben.id, displayName: 'Ben' });
        expect(await take(owner, ana.id)).toMatchObject({ userId: ben.id });
        await remove(ben);
        expect((await server.ok(owner, 'getFeedback', { params })).takenBy).toBeNull();
    });
});
