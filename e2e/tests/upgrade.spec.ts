import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { backupOf, readRelease } from '../../server/tests/backup/releases';
import { timeline } from '../support/chat';
import { test } from '../support/installed';
import { radio, WORDS } from '../support/rating';
import { field } from '../support/screens';
import { PASSWORD, seedAt } from '../support/seed';

import type { Server } from '../support/server';
import type { Feedback, Place, Session } from '@quietword/contract';

// What release 0.2.0 left in a guest's browser just before its backup was made. Never regenerate it.
const STORED = new URL('../../server/tests/backup/releases/0.2.0-browser.json', import.meta.url);
const HERE = { lat: 40.4168, lng: -3.7038 };

test("a browser's sign-in, outbox and drafts from 0.2.0 go on, after that release's backup is restored", async ({
    browser,
    installed
}) => {
    const { url, dataDir } = installed;
    writeFileSync(join(dataDir, 'backup'), backupOf(readRelease('0.2.0')));
    await installed.run('restore', join(dataDir, 'backup'));
    await installed.start();

    const localStorage = Object.entries<string>(JSON.parse(readFileSync(STORED, 'utf8'))).map(([name, value]) => ({
        name,
        value: value.replace(/("(?:queuedAt|takenAt)":)\d+/g, `$1${Date.now()}`)
    }));
    const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
        permissions: ['geolocation'],
        geolocation: { latitude: HERE.lat, longitude: HERE.lng, accuracy: 10 }
    });
    const seed = seedAt({ url } as Server, HERE);
    const body = { email: 'business@example.com', password: PASSWORD };
    const owner = await seed.call<Session>(null, 'POST', '/auth/signin', body);
    const inbox = () => seed.list<Feedback>(owner, '/feedback');
    const guest = await context.newPage();

    await guest.goto(`${url}/thread/${(await inbox())[0].id}`);
    await expect(timeline(guest)).toContainText('Queued message');
    await expect(field(guest, 'Message')).toHaveValue('Typed message');
    await expect
        .poll(inbox)
        .toMatchObject([
            { text: 'Queued words', consumerName: 'Sample second', photoUrl: expect.any(String) },
            { lastMessage: { text: 'Queued message' } },
            { state: 'resolved' }
        ]);

    // The address on a card that 0.2.0 printed.
    const kiosk = (await seed.list<Place>(owner, '/me/places')).find(({ name }) => name === 'Sample Kiosk')!;
    await guest.goto(`${url}/place/${kiosk.id}`);
    await radio(guest, '3 stars').click();
    await expect(field(guest, WORDS)).toHaveValue('Drafted words');
    await context.close();
});
