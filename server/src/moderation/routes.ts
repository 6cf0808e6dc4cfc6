import { toPlace } from '../places/view';
import { flagPlace, flagThread, listOpenFlags } from './flags';
import { listQueuedPlaces, listUsers } from './queues';
import { dismissFlag, reviewPlace, reviewUser } from './verdicts';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const FLAGS: RateLimit = { name: 'flags', most: 60, windowMs: 3_600_000 };

export function moderationRoutes({ handle }: Api, services: Services): void {
    const { db, limiter } = services;

    handle('flagPlace', async ({ caller, params, body }) => {
        limiter.take(FLAGS, caller.id);
        await flagPlace(db, caller, params.id, body.reason);
    });

    handle('flagThread', async ({ caller, params, body }) => {
        limiter.take(FLAGS, caller.id);
        await flagThread(db, caller, params.id, body.reason);
    });

    handle('listQueuedPlaces', ({ caller, query }) => listQueuedPlaces(db, caller, query));
    handle('reviewPlace', async ({ caller, params, body }) => toPlace(await reviewPlace(db, params.id, body), caller));

    handle('listFlags', ({ query }) => listOpenFlags(db, query.cursor));
    handle('dismissFlag', ({ caller, params }) => dismissFlag(db, caller, params.id));

    handle('listUsers', ({ query }) => listUsers(db, query));
    handle('reviewUser', ({ params, body }) => reviewUser(services, params.id, body.suspended));
}
