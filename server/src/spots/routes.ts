import { appPaths, type Spot } from '@quietword/contract';

import { createSpots, deleteSpot, listSpots, replaceSpot } from './spots';

import type { Row } from '../database/tables';
import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const SPOT_BATCHES: RateLimit = { name: 'new spots', most: 120, windowMs: 60_000 };

export function spotRoutes({ handle }: Api, { db, limiter, publicUrl }: Services): void {
    const toSpot = (row: Row<'spots'>): Spot => ({ ...row, url: publicUrl() + appPaths.spot(row.code) });

    handle('createSpots', async ({ caller, params, body, reply }) => {
        limiter.take(SPOT_BATCHES, caller.id);
        const { spots, isRepeat } = await createSpots(db, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return { items: spots.map(toSpot), nextCursor: null };
    });

    handle('listSpots', async ({ caller, params, query }) => {
        const page = await listSpots(db, caller, params.id, query.cursor);
        return { ...page, items: page.items.map(toSpot) };
    });

    handle('replaceSpot', async ({ caller, params, body }) =>
        toSpot(await replaceSpot(db, caller, params.id, body.code))
    );
    handle('deleteSpot', ({ caller, params }) => deleteSpot(db, caller, params.id));
}
