import { cityOfAddress } from './cities';
import { geocode } from './geocode';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

// Enough for a search at every pause in typing, and for the pins of a long queue of places.
const SEARCHES: RateLimit = { name: 'geocoding', most: 300, windowMs: 60_000 };

export function geocodingRoutes({ handle }: Api, { db, limiter }: Services): void {
    handle('geocode', async ({ caller, query }) => {
        limiter.take(SEARCHES, caller.id);
        return { items: await geocode(db, query.q, caller), nextCursor: null };
    });

    handle('checkPin', async ({ caller, query }) => {
        limiter.take(SEARCHES, caller.id);
        return { city: await cityOfAddress(query.address, query, caller.language) };
    });
}
