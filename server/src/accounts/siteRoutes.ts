import { readFile } from 'node:fs/promises';

import { checkDatabase } from '../database/queries';
import { operatorContact } from './operators';

import type { Api } from '../http/api';
import type { Services } from '../services';

const MOST_TERMS_CHARACTERS = 200_000;
// Google's own id for trying its markers out.
const DEFAULT_MAP_ID = 'DEMO_MAP_ID';

async function readTerms(file: string): Promise<string> {
    const text = (await readFile(file, 'utf8').catch(() => '')).trim();
    if (text !== '' && text.length <= MOST_TERMS_CHARACTERS) return text;
    throw new Error(`TERMS_FILE: must be a readable text file of 1 to ${MOST_TERMS_CHARACTERS} characters`);
}

export async function siteRoutes({ handle }: Api, services: Services): Promise<void> {
    const { db, settings, publicUrl } = services;
    const { TERMS_FILE, TRANSLATOR_URL, GOOGLE_MAPS_WEB_KEY: key, GOOGLE_MAPS_MAP_ID: mapId } = settings;
    const terms = TERMS_FILE ? await readTerms(TERMS_FILE) : null;
    let check: Promise<unknown> | null = null;

    // It is never refused. Calls that come together share one query.
    handle(
        'health',
        async () => {
            await (check ??= checkDatabase(db).finally(() => (check = null)));
            return { ok: true };
        },
        { limitsItself: true }
    );

    handle('getSite', async () => ({
        publicUrl: publicUrl(),
        operatorContact: await operatorContact(services),
        hasTranslator: TRANSLATOR_URL !== undefined,
        googleMaps: key ? { key, mapId: mapId ?? DEFAULT_MAP_ID } : null
    }));

    handle('getTerms', async () => ({ text: terms }));
}
