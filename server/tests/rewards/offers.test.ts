import { limits } from '@quietword/contract';
import { beforeEach, describe, expect, it } from 'vitest';

import { allPages } from '../places/support';
import { useCast } from '../places/useCast';
import { makeOffer, makePlace, rate } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();
const cast = useCast(server);
const TERMS = { title: '10% off', kind: 'percent', value: 10, expiryDays: 14, auto: true };
let place;
beforeEach(async () => void (place = await makePlace(server, cast.owner)));

const create = (fields = {}, sender = cast.owner) =>
    server.call(sender, 'createOffer', { params: place, body: { ...TERMS, ...fields } });
const offer = async (fields = {}) => (await create(fields)).body;
const change = ({ id }, body, sender = cast.owner) => server.call(sender, 'changeOffer', { params: { id }, body });
const activeIds = async () =>
    (await allPages(server, cast.owner, 'listOffers', { params: place }))
        .filter(({ active }) => active)
        .map(({ id }) => id)
        .sort();

describe('an offer', () => {
    it('is created once under one clientId, and stays active', async () => {
        const clientId = crypto.randomUUID();
        const replies = await Promise.all([create({ clientId }), create({ clientId })]);
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
        expect(await activeIds()).toEqual([replies[0].body.id]);
        expect(replies[1].body).toEqual(replies[0].body);
    });

    it('starts active, and unlimited unless it has a stock', async () => {
        expect(await create()).toMatchObject({
            status: 201,
            body: { ...TERMS, placeId: place.id, active: true, stock: null, description: '' }
        });
        expect(await offer({ kind: 'fixed', value: 2.5, currency: 'eur', stock: 0 })).toMatchObject({
            value: 2.5,
            currency: 'EUR',
            stock: 0
        });
        expect(await offer({ kind: 'gift', value: undefined, currency: 'EUR' })).toMatchObject({
            value: 0,
            currency: null
        });
    });

    it('is checked as a whole after a change, which touches only the fields named', async () => {
        const fixed = await offer({ kind: 'fixed', value: 500, currency: 'JPY', stock: 3 });
        expect((await change(fixed, { kind: 'percent' })).error).toMatchObject({
            field: 'value',
            reason: 'too_big',
            limit: 100
        });
        expect((await change(fixed, {})).body).toEqual(fixed);
        expect((await change(fixed, { stock: null })).body).toEqual({ ...fixed, stock: null });
    });

    it.each([
        [{ kind: 'fixed', value: 0.001, currency: 'EUT' }, 'not_currency'],
        [{ kind: 'fixed', value: 0.001, currency: 'EUR' }, 'too_precise'],
        [{ kind: 'fixed', value: 99.5, currency: 'JPY' }, 'too_precise'],
        [{ value: 0.001 }, 'too_precise'],
        [{ value: undefined }, 'required'],
        [{ kind: 'fixed', value: 0.125, currency: 'KWD' }, undefined],
        [{ kind: 'fixed', value: 19.99, currency: 'EUR' }, undefined]
    ])('with %j is refused as %s', async (fields, reason) => {
        expect((await create(fields)).error?.reason).toBe(reason);
    });

    it('that an earlier release accepted can still be stopped', async () => {
        const old = await makeOffer(server, place, { kind: 'fixed', value: 0.001, currency: 'EUT' });
        expect((await change(old, { active: false })).body).toMatchObject({ active: false, value: 0.001 });
    });

    it("knows its title's language", async () => {
        const made = await offer({ title: 'Un café gratis con tu próxima comida' });
        expect(made.language).toBe('es');
        expect((await change(made, { title: 'Ein Kaffee zum nächsten Mittagessen' })).body.language).toBe('de');
    });

    it('is refused past the limit of its place', async () => {
        const row = { placeId: place.id, title: 'A coffee', kind: 'gift', expiryDays: 1, auto: false } as const;
        await server.db
            .insertInto('offers')
            .values(Array(limits.offersPerPlace - 1).fill(row))
            .execute();
        expect((await create()).status).toBe(201);
        expect((await create()).error).toMatchObject({ code: 'limit_reached', limit: limits.offersPerPlace });
    });

    it("is the owner's alone", async () => {
        const made = await offer();
        expect((await create({}, cast.rival)).status).toBe(404);
        expect((await change(made, { active: false }, cast.rival)).status).toBe(404);
        expect((await server.call(cast.rival, 'listOffers', { params: place })).status).toBe(404);
        expect(await activeIds()).toEqual([made.id]);
    });

    it('leaves issued rewards their terms', async () => {
        const made = await offer();
        const { reward } = await rate(server, cast.guest, place);
        await change(made, { title: '1% off', value: 1, expiryDays: 1, active: false });
        expect(await allPages(server, cast.guest, 'listRewards')).toEqual([reward]);
    });
});

it('Place Detail shows the automatic offer, or else the newest manual one that runs and has stock', async () => {
    const shown = async () => (await server.ok(cast.guest, 'getPlace', { params: place })).offer;
    const [automatic, older] = [await offer(), await offer({ auto: false })];
    await server.db
        .updateTable('offers')
        .set({ createdAt: '2020-01-01T00:00:00Z' })
        .where('id', '=', older.id)
        .execute();
    const newer = await offer({ auto: false });
    expect(await shown()).toEqual(automatic);
    await change(automatic, { stock: 0 });
    expect(await shown()).toEqual(newer);
    await change(newer, { active: false });
    expect(await shown()).toEqual(older);
    await change(older, { stock: 0 });
    expect(await shown()).toBeNull();
});

describe('automatic offers', () => {
    it('take over from each other, and leave manual ones alone', async () => {
        const [manual, first, second] = [await offer({ auto: false }), await offer(), await offer()];
        expect(await activeIds()).toEqual([manual.id, second.id].sort());
        await change(first, { title: 'Still stopped' });
        expect(await activeIds()).toEqual([manual.id, second.id].sort());
        await change(first, { active: true });
        expect(await activeIds()).toEqual([manual.id, first.id].sort());
        await change(manual, { auto: true });
        expect(await activeIds()).toEqual([manual.id]);
    });

    it('are not stopped by one that is refused', async () => {
        const first = await offer();
        expect((await create({ value: 0 })).error).toMatchObject({ field: 'value', reason: 'not_above_zero' });
        expect(await activeIds()).toEqual([first.id]);
    });

    it('leave one active when made at once', async () => {
        const replies = await Promise.all(Array.from({ length: 8 }, () => create()));
        expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(201));
        expect(await activeIds()).toHaveLength(1);
    });
});
