import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { publicUrlOf, readSettings } from '../../src/settings';
import { useServer } from '../support/useServer';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const WEB_DIR = mkdtempSync(join(tmpdir(), 'quietword-web-'));
writeFileSync(join(WEB_DIR, 'index.html'), '<p>page</p>');
writeFileSync(join(WEB_DIR, BUNDLE), 'plain');
writeFileSync(join(WEB_DIR, `${BUNDLE}.br`), brotliCompressSync('packed'));
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const server = useServer({ WEB_DIR, CORS_ORIGINS: 'http://localhost:8081', OPERATOR_CONTACT: 'Desk 4' });
const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

describe('the web app', () => {
    it.each(['/', '/place/abc', '/link?token=x.y'])(
        'is served at %s, under a policy that names no other host',
        async (path) => {
            const response = await get(path);
            expect([response.status, await response.text(), response.headers.get('cache-control')]).toEqual([
                200,
                '<p>page</p>',
                'no-cache'
            ]);
            const policy = response.headers.get('content-security-policy');
            expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';");
            expect(policy).not.toMatch(/http|\*|upgrade/);
            expect([
                response.headers.get('strict-transport-security'),
                response.headers.get('referrer-policy')
            ]).toEqual([null, 'no-referrer']);
        }
    );

    it('serves a hashed file precompressed and for good', async () => {
        const response = await get(`/${BUNDLE}`, { 'accept-encoding': 'br' });
        expect([await response.text(), response.headers.get('cache-control')]).toEqual([
            'packed',
            'max-age=31536000, immutable'
        ]);
        expect(await (await get(`/${BUNDLE}`, { 'accept-encoding': 'identity' })).text()).toBe('plain');
    });

    it.each(['/api/v1/nothing', '/api', `/old-${BUNDLE}`])('is not the answer to %s', async (path) => {
        expect((await get(path)).status).toBe(404);
    });

    it.each(['/%00', '/..%2f..%2fpackage.json', `/${'a'.repeat(3000)}`, `/${BUNDLE}/x`])(
        'survives an odd path',
        async (path) => {
            const response = await get(path);
            expect(response.status).toBeLessThan(500);
            expect(await response.text()).toMatch(/^<p>page|^\{"error"/);
        }
    );
});

it('lets only the listed origins call from a browser', async () => {
    const allowed = async (origin: string) =>
        (await get('/api/v1/site', { origin })).headers.get('access-control-allow-origin');
    expect([await allowed('http://localhost:8081'), await allowed('http://other.example')]).toEqual([
        'http://localhost:8081',
        null
    ]);
    expect(await server.ok(null, 'getSite')).toMatchObject({ operatorContact: 'Desk 4' });
});

describe('settings', () => {
    it('have safe defaults, and read values as people type them', () => {
        expect(readSettings({ PORT: ' ' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, RATE_LIMIT: true });
        expect(readSettings({ RATE_LIMIT: ' OFF', TRUST_PROXY: '10.0.0.0/8, Loopback' })).toMatchObject({
            RATE_LIMIT: false,
            TRUST_PROXY: ['10.0.0.0/8', 'loopback']
        });
        expect(['::1', '0.0.0.0'].map((HOST) => publicUrlOf(readSettings({ HOST })))).toEqual([
            'http://[::1]:3000',
            'http://localhost:3000'
        ]);
    });

    it.each([
        ['PORT', 'eighty'],
        ['PUBLIC_URL', 'example.com'],
        ['PUBLIC_URL', 'https://example.com/secret'],
        ['DATABASE_URL', 'mysql://user:secret@host'],
        ['RATE_LIMIT', 'maybe'],
        ['TRUST_PROXY', 'true'],
        ['OPERATOR_PASSWORD', 'secret']
    ])('refuse %s=%s in one line, without the value', (name, value) => {
        expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*secret).+$`));
    });
});
