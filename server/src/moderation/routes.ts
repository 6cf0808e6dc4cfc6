import { toPlace } from '../places/view';
import { BURST_CHECK_MS, flagBursts } from './bursts';
import { flagPlace, flagThread, listFlags } from './flags';
import { listQueuedPlaces, listUsers } from './queues';
import { reviewGroup, reviewUser } from './suspension';
import { dismissFlag, reviewPlace } from './verdicts';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const FLAGS: RateLimit = { name: 'flags', most: 60, windowMs: 3_600_000 };

export function moderationRoutes({ handle }: Api, services: Services): void {
    const { db, jobs, limiter } = services;
    jobs.every('flag bursts', BURST_CHECK_MS, () => flagBursts(db));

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

    handle('listFlags', async ({ query }) => {
        if (!query.cursor) await flagBursts(db);
        return listFlags(db, 'open', query.cursor);
    });
    handle('listSuspendedGroups', ({ query }) => listFlags(db, 'suspendedGroups', query.cursor));
    handle('reviewGroup', ({ params, body }) => reviewGroup(services, params.id, body));
    handle('dismissFlag', ({ caller, params }) => dismissFlag(db, caller, params.id));

    handle('listUsers', ({ query }) => listUsers(db, query));
    handle('reviewUser', ({ params, body }) => reviewUser(services, params.id, body));
}
