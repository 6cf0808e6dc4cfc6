import { geocode } from './geocode';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

// Enough for a search at every pause in typing.
const SEARCHES: RateLimit = { name: 'geocoding', most: 120, windowMs: 60_000 };

export function geocodingRoutes({ handle }: Api, { db, limiter }: Services): void {
    handle('geocode', async ({ caller, query }) => {
        limiter.take(SEARCHES, caller.id);
        return { items: await geocode(db, query.q, caller), nextCursor: null };
    });
}
