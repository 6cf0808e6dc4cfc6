import { MINUTE_MS } from '@quietword/contract';

import { deviceStatus, listReach, setWebPush, testDevice } from './devices';
import { pushKeys } from './push/keys';
import { workOnAlerts } from './work';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const TESTS_PER_USER: RateLimit = { name: 'test pushes', most: 10, windowMs: MINUTE_MS };

export function alertRoutes({ app, handle }: Api, services: Services): void {
    const { db, jobs, limiter, settings } = services;
    const pusher = workOnAlerts(services);
    app.addHook('onClose', () => jobs.stop().then(pusher.close));

    handle('getPushKey', async () => ({ publicKey: (await pushKeys(db)).publicKey }));
    handle('setWebPush', ({ caller, body }) => setWebPush(db, caller, body));
    handle('getDevice', async ({ caller }) => ({ status: await deviceStatus(db, pusher, caller) }));
    handle('testDevice', async ({ caller }) => {
        await limiter.take(TESTS_PER_USER, caller.id);
        return { status: await testDevice(db, pusher, caller) };
    });
    handle('listReach', async ({ caller, params }) => {
        const channels = { platforms: pusher.platforms, sendsMail: Boolean(settings.SMTP_URL) };
        return { items: await listReach(db, caller, params.id, channels) };
    });
}
