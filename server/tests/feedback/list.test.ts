import { feedbackStates, matchesFilter, mostPressingFirst, opinionTypes, scores } from '@quietword/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { outcome } from '../support/checks';
import { makeMember, makePlace, makeUser, type TestUser } from '../support/fixtures';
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

        // A chain with one busy place. Its members read by the owner's index or by the place's, as their share decides.
        const chain = await makeUser(server, 'business');
        const branches = await Promise.all(Array.from({ length: 6 }, () => makePlace(server, chain)));
        for (const [at, branch] of branches.entries()) await seedFeedback(server, users[1], branch, at ? 5 : 100);
        const members = await Promise.all([0, 1, 2].map(() => makeUser(server, 'business')));
        for (const branch of branches.slice(0, 5)) await makeMember(server, chain, branch, members[0]);
        for (const branch of branches.slice(2)) await makeMember(server, chain, branch, members[1]);
        await makeMember(server, stranger, places[2], members[1]);
        await makeMember(server, users[0], places[0], members[2]);
        await seedFeedback(server, users[1], await makePlace(server, members[2]), 10);
        users.push(...members);
    });

    it('is newest first, in pages of 50 that lose nothing among equal times', async () => {
        const all = await fetchAll(server, users[0]);
        const keys = all.map(({ createdAt, id }) => `${createdAt} ${id}`);
        expect(new Set(keys).size).toBe(300);
        expect(keys).toEqual([...keys].sort().reverse());
        expect((await server.ok(users[0], 'listFeedback')).items).toHaveLength(50);
    });

    it("holds a member's places and their own, and no others", async () => {
        const counts = await Promise.all(users.slice(3).map(async (user) => (await fetchAll(server, user)).length));
        expect(counts).toEqual([120, 170, 160]);
    });

    it('agrees with the count of what is unread', async () => {
        for (const user of users) {
            const unread = (await fetchAll(server, user)).filter((feedback) => feedback.unread);
            expect(await server.ok(user, 'getUnread')).toEqual({ count: unread.length });
        }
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
                    const expected = everything[index].filter((feedback) => matchesFilter(feedback, filter));
                    expect(await fetchAll(server, user, filter)).toEqual(expected);
                }
            }),
            { seed: 1, numRuns: 25, examples: single.map((filter) => [filter]) }
        );
    });

    it('agrees with what waits, which comes urgent first and then by the longest wait', async () => {
        const longer = { id: placeIds[0], ownerId: users[0].id };
        await seedFeedback(server, users[1], longer, 900);
        for (const user of users.filter(({ role }) => role === 'business')) {
            for (const placeId of [undefined, placeIds[0]]) {
                const expected = (await fetchAll(server, user, { placeId, needsReply: true })).sort(mostPressingFirst);
                const listed = [];
                for (let cursor: string | null = ''; cursor !== null;) {
                    const page = await server.ok(user, 'listWaiting', { query: { placeId, cursor } });
                    listed.push(...page.items);
                    cursor = page.nextCursor;
                }
                expect(listed).toEqual(expected);
                expect(await server.ok(user, 'getWaiting', { query: { placeId } })).toEqual({
                    count: expected.length,
                    urgentCount: expected.filter(({ urgent }) => urgent).length,
                    since: expected.map(({ waitingSince }) => waitingSince).sort()[0] ?? null
                });
            }
        }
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
