import { describe, expect, it } from 'vitest';

import { outcome } from '../support/checks';
import { callOf, makePlace, makeSpot, makeUser, rate } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();

async function scene() {
    const owner = await makeUser(server, 'business');
    const place = await makePlace(server, owner);
    const add = (labels: unknown, kind = 'table') =>
        server.call(owner, 'createSpots', { params: place, body: { kind, labels } });
    const spotOfRating = async (spotCode: string) =>
        (await rate(server, await makeUser(server, 'consumer'), place, { spotCode })).feedback;
    return { owner, place, add, spotOfRating };
}

describe('spots', () => {
    it('come from a range or a list, each with a code and an address of its own', async () => {
        const { add } = await scene();
        const { status, body } = await add('1-3, Terrace');
        expect([status, ...body.items.map(({ label }) => label)]).toEqual([201, '1', '2', '3', 'Terrace']);
        expect(new Set(body.items.map(({ code }) => code)).size).toBe(4);
        const { id, code } = body.items[0];
        expect(code).toMatch(/^[2-9A-Y]{8}$/);
        expect(body.items[0]).toEqual({ id, code, kind: 'table', label: '1', url: `${server.url}/c/${code}` });
        expect((await add(['1-3'], 'room')).body.items).toMatchObject([{ kind: 'room', label: '1-3' }]);
        expect((await add('9-1')).error).toMatchObject({ field: 'labels', reason: 'not_labels' });
    });

    it('asked for again, or twice at once, are the same ones', async () => {
        const { add } = await scene();
        const [first, second] = await Promise.all([add('1-3'), add(['1', '2', '3', '3'])]);
        expect([first.status, second.status].sort()).toEqual([200, 201]);
        expect(second.body).toEqual(first.body);
        expect((await add('3-4')).body.items).toMatchObject([first.body.items[2], { label: '4' }]);
    });

    it('are 1,000 at most, and are listed in order', async () => {
        const { owner, place, add } = await scene();
        const made = [...(await add('501-1000')).body.items, ...(await add('1-500', 'seat')).body.items];
        expect((await add('Bar')).error).toMatchObject({ code: 'limit_reached', limit: 1000 });
        const listed = [];
        for (let cursor: string | null = ''; cursor !== null;) {
            const page = await server.ok(owner, 'listSpots', { params: place, query: { cursor } });
            listed.push(...page.items);
            cursor = page.nextCursor;
        }
        expect(listed).toEqual(made);
    });

    it('get a new code once when replaced, and the old card stops', async () => {
        const { owner, place } = await scene();
        const old = await makeSpot(server, owner, place);
        const replace = () => server.ok(owner, 'replaceSpot', { params: old, body: { code: old.code } });
        const replaced = await replace();
        expect(await replace()).toEqual(replaced);
        const consumer = await makeUser(server, 'consumer');
        expect(outcome(await server.call(consumer, 'submitCall', { body: callOf(old) }))).toBe('404 not_found');
        expect(outcome(await server.call(consumer, 'submitCall', { body: callOf(replaced) }))).toBe('201');
    });

    it("name a rating, which keeps the label; a revoked code or another place's is ignored", async () => {
        const [{ owner, place, spotOfRating }, other] = [await scene(), await scene()];
        const spot = await makeSpot(server, owner, place);
        const feedback = await spotOfRating(`${spot.code.slice(0, 4)}-${spot.code.slice(4)}`.toLowerCase());
        expect((await other.spotOfRating(spot.code)).spot).toBeNull();

        await server.ok(owner, 'deleteSpot', { params: spot });
        expect((await spotOfRating(spot.code)).spot).toBeNull();
        expect((await server.ok(owner, 'getFeedback', { params: feedback })).spot).toEqual({
            kind: 'table',
            label: '12'
        });
    });
});
