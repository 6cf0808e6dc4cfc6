import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { renewSyncEpoch, renewSyncEpochIfMoved } from '../../src/database/syncEpoch';
import { expectExactAggregates, outcome } from '../support/checks';
import { onPostgres } from '../support/databases';
import { makeOffer, makePlace, makeThread, makeUser, rate, ratingOf } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { fetchAll, mirrorOf, seedFeedback } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer();

async function world() {
    const owner = await makeUser(server, 'business');
    const consumers = [await makeUser(server, 'consumer'), await makeUser(server, 'consumer')];
    const places = [await makePlace(server, owner), await makePlace(server, owner)];
    const offers = await Promise.all(places.map((place) => makeOffer(server, place)));
    const users = [owner, ...consumers];
    const sockets = await Promise.all(users.map((user) => connectAs(server, user)));
    const mirrors = await Promise.all(users.map((user) => mirrorOf(server, user)));
    const ids = new Map<string, string>();

    /** Many of these are refused, depending on what came before. */
    function actions(guest: number, spot: number, byOwner: boolean): Record<string, () => Promise<any>> {
        const [consumer, place, actor] = [consumers[guest], places[spot], byOwner ? 0 : guest + 1];
        const params = { id: ids.get(`${guest}${spot}`) ?? randomUUID() };
        return {
            async submit() {
                const { body } = await server.call(consumer, 'submitFeedback', { body: ratingOf(place) });
                if (body.feedback) ids.set(`${guest}${spot}`, body.feedback.id);
            },
            edit: () => server.call(consumer, 'changeFeedback', { params, body: { score: 4, opinionType: 'praise' } }),
            delete: () => server.call(consumer, 'deleteFeedback', { params }),
            open: () => server.call(owner, 'openFeedback', { params }),
            resolve: () => server.call(consumer, 'resolveFeedback', { params }),
            reopen: () => server.call(users[actor], 'reopenFeedback', { params }),
            block: () => server.call(users[actor], 'block', { params }),
            unblock: () => server.call(users[actor], 'unblock', { params }),
            say: () =>
                sockets[actor].ask('message:send', { feedbackId: params.id, clientId: randomUUID(), text: 'Hi' }),
            async read() {
                const upTo = (await server.call(owner, 'listMessages', { params })).body.items?.at(-1)?.id;
                await sockets[actor].ask('message:read', { feedbackId: params.id, upTo });
            },
            grant: () => server.call(owner, 'grantReward', { params, body: { offerId: offers[spot].id } }),
            async redeem() {
                const code = (await server.ok(consumer, 'listRewards')).items[0]?.code;
                await server.call(owner, 'redeemReward', { body: { code } });
            },
            renameUser: () => server.ok(consumer, 'changeMe', { body: { displayName: randomUUID() } }),
            renamePlace: () => server.ok(owner, 'changePlace', { params: place, body: { name: randomUUID() } }),
            sync: () => mirrors[actor].step()
        };
    }
    return { users, sockets, mirrors, actions };
}

it('gives old state plus changes equal to a fresh fetch, whatever happens at once', async () => {
    const names = ['submit', 'submit', 'say', ...Object.keys((await world()).actions(0, 0, true))];
    const action = fc.tuple(fc.constantFrom(...names), fc.nat(1), fc.nat(1), fc.boolean());
    const rounds = fc.array(fc.array(action, { minLength: 1, maxLength: 5 }), { minLength: 10, maxLength: 20 });
    await fc.assert(
        fc.asyncProperty(rounds, async (rounds) => {
            const { users, sockets, mirrors, actions } = await world();
            for (const [index, round] of rounds.entries()) {
                // A device syncs one page at a time.
                const once = round.filter(
                    ([name], at) => name !== 'sync' || at === round.findIndex(([n]) => n === name)
                );
                await Promise.all(once.map(([name, ...who]) => actions(...who)[name]()));
                const who = index % users.length;
                expect(await mirrors[who].catchUp()).toEqual(await fetchAll(server, users[who]));
            }
            for (const socket of sockets) socket.close();
        }),
        { seed: 7, numRuns: 15 }
    );
    await expectExactAggregates(server.db);
});

it('brings all of 1,001 changes, also when more happen between its pages', async () => {
    const { owner, consumer, place, params } = await makeThread(server);
    const mirror = await mirrorOf(server, owner);
    await seedFeedback(server, consumer, place, 1001);
    expect(await mirror.step()).toBe(true);
    await server.ok(consumer, 'deleteFeedback', { params });
    await server.ok(consumer, 'changeMe', { body: { displayName: 'Renamed' } });

    const held = await mirror.catchUp();
    expect(held).toHaveLength(1001);
    expect(held).toEqual(await fetchAll(server, owner));
});

it('shows a reply that came during a disconnect once', async () => {
    const { owner, consumer, params } = await makeThread(server);
    const mirror = await mirrorOf(server, consumer);
    const reply = await (await connectAs(server, owner)).say(params.id, 'Sorry');
    expect(await mirror.catchUp()).toMatchObject([{ messageCount: 1, unreadCount: 1, lastMessage: { text: 'Sorry' } }]);
    expect((await server.ok(consumer, 'listMessages', { params })).items).toEqual([reply]);
});

it('misses no change that commits after a later one', async () => {
    const { owner, place, params } = await makeThread(server);
    const other = await makeUser(server, 'consumer');
    const mirror = await mirrorOf(server, owner);
    const later = async () => {
        await rate(server, other, place);
        await mirror.catchUp();
    };
    await server.db.transaction().execute(async (trx) => {
        await trx.updateTable('feedback').set({ text: 'slow' }).where('id', '=', params.id).execute();
        // The embedded database has one connection, so there the two can only take turns.
        if (onPostgres) await later();
    });
    if (!onPostgres) await later();
    expect((await mirror.catchUp()).map(({ text }) => text).sort()).toEqual(['', 'slow']);
});

it('refuses a token from before a restore or a move, or from the future', async () => {
    const { owner, params } = await makeThread(server);
    const token = async () => (await server.ok(owner, 'listFeedback')).syncToken;
    const sync = async (since: string) => outcome(await server.call(owner, 'listFeedback', { query: { since } }));

    const first = await token();
    await renewSyncEpochIfMoved(server.db);
    expect([await sync(first), await sync(`${first}000`)]).toEqual(['200', '409 expired']);
    await renewSyncEpoch(server.db);
    expect(await sync(first)).toBe('409 expired');

    const second = await token();
    await sql`update sync_epoch set cluster = 'another'; update feedback set changed = 1e12`.execute(server.db);
    await renewSyncEpochIfMoved(server.db);
    expect(await sync(second)).toBe('409 expired');
    const { changed } = await server.db
        .selectFrom('feedback')
        .select('changed')
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow();
    expect(changed).toBe(0);
});
