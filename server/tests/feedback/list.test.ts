import { feedbackStates, matchesFilter, opinionTypes, scores } from '@quietword/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';

import { backdate, outcome } from '../support/checks';
import { makeOffer, makePlace, makeThread, makeUser, rate, type TestUser } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { fetchAll, seedFeedback } from '../support/syncing';
import { useServer } from '../support/useServer';

const server = useServer();

describe('the list', () => {
    let users: TestUser[];
    let placeIds: string[];

    beforeAll(async () => {
        users = [
            await makeUser(server, 'business'),
            await makeUser(server, 'consumer'),
            await makeUser(server, 'operator')
        ];
        const stranger = await makeUser(server, 'business');
        const places = [
            await makePlace(server, users[0]),
            await makePlace(server, users[0]),
            await makePlace(server, stranger)
        ];
        placeIds = places.map(({ id }) => id);
        for (const place of places) await seedFeedback(server, users[1], place, 150);
    });

    it('is newest first, in pages of 50 that lose nothing among equal times', async () => {
        const all = await fetchAll(server, users[0]);
        const keys = all.map(({ createdAt, id }) => `${createdAt} ${id}`);
        expect(new Set(keys).size).toBe(300);
        expect(keys).toEqual([...keys].sort().reverse());
        expect((await server.ok(users[0], 'listFeedback')).items).toHaveLength(50);
    });

    it("filters as the app's own rule does, for every role", async () => {
        const everything = await Promise.all(users.map((user) => fetchAll(server, user)));
        const filters = fc.record(
            {
                placeId: fc.constantFrom(...placeIds),
                score: fc.constantFrom(...scores),
                opinionType: fc.constantFrom(...opinionTypes),
                state: fc.constantFrom(...feedbackStates),
                needsReply: fc.boolean(),
                unread: fc.boolean()
            },
            { requiredKeys: [] }
        );
        const single = [{ placeId: placeIds[0] }, { placeId: placeIds[2] }, { unread: true }, { needsReply: false }];
        await fc.assert(
            fc.asyncProperty(filters, async (filter) => {
                for (const [index, user] of users.entries()) {
                    const expected = everything[index].filter((feedback) => matchesFilter(feedback, filter, user.id));
                    expect(await fetchAll(server, user, filter)).toEqual(expected);
                }
            }),
            { seed: 1, numRuns: 40, examples: single.map((filter) => [filter]) }
        );
    });

    it('refuses a cursor or a token that it did not give', async () => {
        for (const query of [
            { cursor: '12_x' },
            { cursor: `${'9'.repeat(20)}_${placeIds[0]}` },
            { since: '2027-01-01' }
        ]) {
            expect(outcome(await server.call(users[0], 'listFeedback', { query }))).toBe('400 invalid');
        }
    });
});

describe('the Inbox summary', () => {
    it("times the first reply to a person's answer, not to the automatic reward", async () => {
        const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
        const [place, quiet] = [await makePlace(server, owner), await makePlace(server, owner)];
        await makeOffer(server, place);
        const { feedback } = await rate(server, consumer, place);
        await rate(server, consumer, quiet);
        expect(await server.ok(owner, 'getInboxSummary')).toEqual({
            count: 2,
            medianFirstReplyMs: null,
            resolvedShare: 0
        });

        await backdate(server.db, feedback.id, 10 * 60_000);
        await (await connectAs(server, owner)).say(feedback.id, 'Sorry');
        await server.ok(consumer, 'resolveFeedback', { params: feedback });
        const summary = await server.ok(owner, 'getInboxSummary');
        expect([Math.floor(summary.medianFirstReplyMs! / 60_000), summary.resolvedShare]).toEqual([10, 0.5]);
        expect((await server.ok(owner, 'getInboxSummary', { query: { placeId: quiet.id } })).count).toBe(1);
    });

    it("leaves out what is older than 30 days, and another manager's place", async () => {
        const [old, other] = [await makeThread(server), await makeThread(server)];
        await sql`update feedback set created_at = now() - interval '31 days' where id = ${old.feedback.id}`.execute(
            server.db
        );
        for (const query of [{}, { placeId: other.place.id }]) {
            expect(await server.ok(old.owner, 'getInboxSummary', { query })).toEqual({
                count: 0,
                medianFirstReplyMs: null,
                resolvedShare: null
            });
        }
    });
});
