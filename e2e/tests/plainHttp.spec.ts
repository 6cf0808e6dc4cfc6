import { expect } from '@playwright/test';

import { test, timeline, write } from '../support/chat';
import { button, field, openTab, openThread, row, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

import type { Server } from '../support/server';

// Browsers count localhost as secure, so the same server goes by another name.
const plainly = ({ url }: Server) => ({ origin: url.replace('127.0.0.1', 'plain.test') });
test.use({
    launchOptions: ({ launchOptions }, use) =>
        use({ ...launchOptions, args: ['--host-resolver-rules=MAP plain.test 127.0.0.1', '--no-proxy-server'] })
});

test('over plain HTTP, the app says why it has no position', async ({ server, seed, open }) => {
    const guest = await open(await seed.consumer(), plainly(server));
    await expect(text(guest, "because it isn't secure")).toBeVisible();
    await expect(field(guest, 'City or postal code')).toBeVisible();
});

test('over plain HTTP, a manager replies, gives a reward and adds a place', async ({ server, seed, chat, open }) => {
    await seed.lastAutomaticOffer(chat.manager, chat.place);
    const manager = await open(chat.manager, { ...plainly(server), wide: true });

    await openThread(manager, 'Inbox', COMPLAINT);
    await write(manager, 'Which table?');
    await expect(timeline(manager)).toContainText(/Which table\?.*Sent/);
    await button(manager, 'Give a reward').click();
    await row(manager, 'Free coffee').click();
    await expect(timeline(manager)).toContainText('Free coffee');

    await openTab(manager, 'My Places');
    await button(manager, 'Add a place').click();
    await field(manager, 'Name').fill('Sample Bakery');
    await field(manager, 'Address').fill('Sample Street 2');
    await field(manager, 'Map link or coordinates').fill('38.1, -3.6');
    await button(manager, 'Save').click();
    await expect.poll(() => seed.list(chat.manager, '/me/places')).toHaveLength(2);
});
