import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CARD_RENDERER_FILE, DAY_MS } from '@quietword/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { makeMember, makeOffer, makePlace, makeQuestion, makeSpot, makeUser } from '../support/fixtures';
import { useServer } from '../support/useServer';

// The real renderer is the browser tests' to check. This one shows what the server hands it.
const WEB_DIR = mkdtempSync(join(tmpdir(), 'quietword-card-'));
const RENDERER = join(WEB_DIR, CARD_RENDERER_FILE);
const writeRenderer = (script: string) =>
    writeFileSync(
        RENDERER,
        `module.exports = { inlineScript: '${script}', render: (visit) => JSON.stringify(visit) };`
    );
mkdirSync(join(WEB_DIR, 'card'));
writeRenderer('first');
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const server = useServer({ WEB_DIR, GOOGLE_MAPS_WEB_KEY: 'sample-key' });
const get = (path: string, headers = {}) => fetch(server.url + path, { headers });
const visit = async (path: string, headers = {}): Promise<any> => (await get(path, headers)).json();
const cardOf = (query: object) => server.ok(null, 'getCard', { query });
const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

describe('a card', () => {
    it('gives anyone the place, its spot and a small logo, and nothing of its owner or its figures', async () => {
        const owner = await makeUser(server, 'business');
        const data = await sharp({ create: { width: 1080, height: 540, channels: 3, background: 'teal' } })
            .jpeg()
            .toBuffer();
        const logo = await server.db
            .insertInto('photos')
            .values({ ownerId: owner.id, data })
            .returning('id')
            .executeTakeFirstOrThrow();
        const place = await makePlace(server, owner, { logoId: logo.id, statusReason: 'A private note' });
        await Promise.all([makeQuestion(server, place), makeOffer(server, place, { stock: 777 })]);
        const { code } = await makeSpot(server, owner, place, '12');

        const { card } = await visit(`/c/${code}`);
        expect(card).toEqual(await cardOf({ code }));
        expect(card).toMatchObject({
            state: 'open',
            spot: { kind: 'table', label: '12', code },
            place: { name: place.name, questions: [{ text: 'How was it?' }], offer: { title: 'A coffee', stock: null } }
        });
        expect(JSON.stringify(card)).not.toMatch(new RegExp(`${owner.id}|private|scoreSum|searchText`));
        const small = Buffer.from(card.place.logoUrl.split(',')[1], 'base64');
        expect(await sharp(small).metadata()).toMatchObject({ width: 128, height: 64 });
    });

    it('is found by its address as people type it', async () => {
        const owner = await makeUser(server, 'business');
        const place = await makePlace(server, owner);
        const { code } = await makeSpot(server, owner, place);
        const typed = `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
        for (const path of [`/c/${typed}`, `/C/${code}/`, `/place/${place.id.toUpperCase()}/?utm_source=x`]) {
            expect((await visit(path)).card.place.id).toBe(place.id);
        }
    });

    it.each([
        ['pending', { status: 'pending' }, false],
        ['suspended', { status: 'suspended', statusReason: 'A private note' }, false],
        ['closed', { closedAt: inDays(-1) }, false],
        ['upcoming', { kind: 'event', startsAt: inDays(1), endsAt: inDays(2) }, true],
        ['ended', { kind: 'event', startsAt: inDays(-2), endsAt: inDays(-0.5) }, true],
        ['ended', { kind: 'event', startsAt: inDays(-9), endsAt: inDays(-8) }, false]
    ] as const)('says that its place is %s, and names it only while it is public', async (state, fields, isPublic) => {
        const place = await makePlace(server, await makeUser(server, 'business'), fields);
        const response = await get(`/place/${place.id}`);
        expect(response.status).toBe(isPublic ? 200 : 404);
        expect(((await response.json()) as any).card).toEqual({
            state,
            spot: null,
            place: isPublic ? expect.objectContaining({ name: place.name }) : null
        });
    });

    it('says that it is revoked or unknown', async () => {
        const owner = await makeUser(server, 'business');
        const { id, code } = await makeSpot(server, owner, await makePlace(server, owner));
        await server.ok(owner, 'deleteSpot', { params: { id } });
        for (const [path, state] of [
            [`/c/${code}`, 'revoked'],
            ['/c/%00%F0%9F%8D%B2', 'revoked'],
            [`/place/${randomUUID()}`, 'unknown'],
            ["/place/'--", 'unknown']
        ]) {
            expect([(await get(path)).status, (await visit(path)).card]).toEqual([
                404,
                { state, place: null, spot: null }
            ]);
        }
        expect((await server.call(null, 'getCard', { query: {} })).status).toBe(400);
    });

    it('can be previewed by its owner and their team only', async () => {
        const owner = await makeUser(server, 'business');
        const place = await makePlace(server, owner);
        const member = await makeMember(server, owner, place);
        await server.ok(owner, 'closePlace', { params: { id: place.id } });
        const query = { placeId: place.id };
        for (const reader of [owner, member]) {
            expect(await server.ok(reader, 'previewCard', { query })).toMatchObject({
                state: 'closed',
                place: { ownerId: owner.id }
            });
        }
        expect((await server.call(await makeUser(server, 'business'), 'previewCard', { query })).status).toBe(404);
    });
});

describe('the page', () => {
    it.each([
        ['', { 'accept-language': 'en;q=0.2, fr-CH, *;q=0.1, de;q=0.9, es;q=0' }, null, ['fr-CH', 'de', 'en']],
        ['?lang=ar', { 'accept-language': 'C', cookie: 'a=b; quietword.language=th' }, 'ar', []],
        ['?lang="><script>', { 'accept-language': '', cookie: 'a=b; quietword.language=th' }, 'th', []],
        ['?lang=xx&lang=de', { 'accept-language': ';;,q=' }, null, []]
    ])('takes its language from %s and %j', async (search, headers, chosenLanguage, deviceLanguages) => {
        expect(await visit(`/c/x${search}`, headers)).toMatchObject({ chosenLanguage, deviceLanguages });
    });

    it.each([
        ['gzip, deflate, br', 'br'],
        ['gzip, br;q=0', 'gzip'],
        ['identity', null]
    ])('is packed for %s', async (accepted, encoding) => {
        const response = await get('/c/x', { 'accept-encoding': accepted });
        expect([response.headers.get('content-encoding'), await response.json()]).toMatchObject([
            encoding,
            { query: { code: 'x' } }
        ]);
    });

    it("has a policy of its own, which a map's key doesn't widen and which follows a new build", async () => {
        const policyAt = async (path: string) => (await get(path)).headers.get('content-security-policy');
        const policy = await policyAt('/c/x');
        expect(policy).toMatch(/^default-src 'none';script-src 'self' 'sha256-[^']+';/);
        expect(policy).not.toContain('google');
        expect(await policyAt('/nearby')).toContain('https://*.googleapis.com');

        writeRenderer('second');
        utimesSync(RENDERER, 1, 1);
        expect(await policyAt('/c/x')).not.toBe(policy);
    });
});
