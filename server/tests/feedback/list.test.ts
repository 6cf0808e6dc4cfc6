import { feedbackStates, matchesFilter, opinionTypes, scores } from '@quietword/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { outcome } from '../support/checks';
import { makePlace, makeUser, type TestUser } from '../support/fixtures';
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
