import { setTimeout } from 'node:timers/promises';

import { expect, mergeTests } from '@playwright/test';

import { test as withCard } from '../support/card';
import { test as withChat } from '../support/chat';
import { onPath, OTHER_BROWSERS } from '../support/otherBrowsers';
import { COMPLAINT } from '../support/seed';

import type { Feedback } from '@quietword/contract';

const test = mergeTests(withCard, withChat);

const named = (name: string) => `//*[@role and (@aria-label="${name}" or normalize-space()="${name}")][@tabindex]`;

for (const [name, { needs, start }] of Object.entries(OTHER_BROWSERS)) {
    test(`in ${name}, a guest scans, rates, gets a reply and resolves`, async ({ server, seed, here, cafe, say }) => {
        const missing = needs.filter((program) => !onPath(program));
        if (missing.length > 0) console.log(`Skipped ${name}: this machine lacks ${missing.join(' and ')}.`);
        test.skip(missing.length > 0 && !process.env.CI);

        const guest = await start();
        const shows = (words: string) =>
            expect.poll(() => guest.run('return document.body.innerText')).toContain(words);
        // The pause keeps two taps on one spot from being a double tap.
        const tap = (label: string) =>
            setTimeout(400).then(() => expect(() => guest.click(named(label))).toPass({ timeout: 20_000 }));
        const inbox = () => seed.list<Feedback>(cafe.owner, '/feedback');
        try {
            await guest.visit(`${server.url}${cafe.card.path}?lang=en`);
            // Neither driver can set a position.
            await guest.run(`
                const coords = { latitude: ${here.lat}, longitude: ${here.lng}, accuracy: 10 };
                const locate = (found) => setTimeout(() => found({ coords, timestamp: Date.now() }));
                Object.assign(Geolocation.prototype, { getCurrentPosition: locate, watchPosition: locate });
            `);
            await shows('Table 12');
            await tap('2 stars');
            await expect(() => guest.type('//textarea', COMPLAINT)).toPass({ timeout: 20_000 });
            await tap('Next');
            await tap('No');
            await tap('Submit');
            await expect.poll(inbox).toMatchObject([{ score: 2, text: COMPLAINT, spot: { label: '12' } }]);

            await say(cafe.owner, (await inbox())[0], 'A new bowl is on its way.');
            await shows('A new bowl is on its way.');
            await guest.visit(`${server.url}${cafe.card.path}?lang=en`);
            await shows('A new bowl is on its way.');
            await tap('Mark as resolved');
            await expect.poll(inbox).toMatchObject([{ state: 'resolved' }]);
        } finally {
            await guest.close();
        }
    });
}
