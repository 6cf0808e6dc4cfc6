import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { siteRoutes } from '../../src/accounts/siteRoutes';
import { readSettings } from '../../src/settings';
import { startServer } from '../support/server';

it("tells of the operator's terms, translator and map, and keeps the translator's key to itself", async () => {
    const folder = await mkdtemp(join(tmpdir(), 'quietword-terms-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const TERMS_FILE = join(folder, 'terms.txt');
    await writeFile(TERMS_FILE, '\ufeffBe kind.\n');
    const server = await startServer({
        TERMS_FILE,
        TRANSLATOR_URL: 'http://translator.invalid',
        TRANSLATOR_KEY: 'secret',
        GOOGLE_MAPS_WEB_KEY: 'sample-key',
        GOOGLE_MAPS_MAP_ID: 'sample-map'
    });
    onTestFinished(server.close);

    expect(await server.ok(null, 'getTerms')).toEqual({ text: 'Be kind.' });
    expect(await server.ok(null, 'getSite')).toEqual({
        publicUrl: server.url,
        operatorContact: '',
        hasTranslator: true,
        googleMaps: { key: 'sample-key', mapId: 'sample-map' }
    });
    const settings = { ...server.settings, TERMS_FILE: join(folder, 'missing.txt') };
    await expect(siteRoutes({} as never, { ...server.services, settings })).rejects.toThrow(/^TERMS_FILE: /);
});

it('trusts a proxy on the same machine, unless told otherwise', () => {
    const trusted = (TRUST_PROXY?: string) => readSettings({ TRUST_PROXY }).TRUST_PROXY;
    expect([trusted(), trusted('Off'), trusted('10.0.0.0/8')]).toEqual([['loopback'], [], ['10.0.0.0/8']]);
});
