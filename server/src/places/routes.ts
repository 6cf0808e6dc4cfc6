import { managedPlaces } from '../access/places';
import { recountDays } from '../feedback/businesses';
import { notFound } from '../http/errors';
import { pageByTime } from '../http/paging';
import { deletePlace, previewDeletion, setClosed } from './closing';
import { readDetails } from './details';
import { changePlace, createPlace, finishRecount } from './editing';
import { nearbyPage } from './nearby';
import { setQuestions } from './questions';
import { renewStaleSearchTexts } from './searchText';
import { findTimeZones, likelyTimeZone } from './timeZones';
import { toPlace } from './view';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

// A chain can register all its branches in one sitting.
const NEW_PLACES: RateLimit = { name: 'new places', most: 500, windowMs: 3_600_000 };
const PLACE_EDITS: RateLimit = { name: 'place edits', most: 120, windowMs: 60_000 };

export async function placeRoutes({ handle }: Api, services: Services): Promise<void> {
    const { db, jobs, limiter } = services;
    await renewStaleSearchTexts(db);
    jobs.work(finishRecount, ({ placeId }) => recountDays(db, placeId));

    handle('findPlaces', ({ query }) => nearbyPage(db, query));

    handle('getPlace', async ({ caller, params }) => (await readDetails(db, caller, [params.id]))[0] ?? notFound());

    handle('getPlaces', async ({ caller, query }) => ({
        items: await readDetails(db, caller, query.ids),
        nextCursor: null
    }));

    handle('listMyPlaces', async ({ caller, query }) => {
        const page = await pageByTime(
            managedPlaces(db, caller),
            { table: 'places', by: 'createdAt', direction: 'asc' },
            query.cursor
        );
        return { ...page, items: page.items.map((place) => toPlace(place, caller)) };
    });

    handle('createPlace', async ({ caller, body, reply }) => {
        limiter.take(NEW_PLACES, caller.id);
        const { place, isRepeat } = await createPlace(db, caller, body);
        if (isRepeat) reply.code(200);
        return toPlace(place, caller);
    });

    handle('changePlace', async ({ caller, params, body }) => {
        limiter.take(PLACE_EDITS, caller.id);
        return toPlace(await changePlace(services, caller, params.id, body), caller);
    });

    handle('closePlace', async ({ caller, params }) => toPlace(await setClosed(db, caller, params.id, true), caller));

    handle('reopenPlace', async ({ caller, params }) => toPlace(await setClosed(db, caller, params.id, false), caller));

    handle('previewPlaceDeletion', ({ caller, params }) => previewDeletion(db, caller, params.id));

    handle('deletePlace', ({ caller, params }) => deletePlace(services, caller, params.id));

    handle('setQuestions', async ({ caller, params, body }) => {
        limiter.take(PLACE_EDITS, caller.id);
        return { items: await setQuestions(services, caller, params.id, body), nextCursor: null };
    });

    handle('findTimeZones', async ({ caller, query }) => ({
        items: await findTimeZones(query.q ?? '', caller.language),
        nextCursor: null
    }));

    handle('getTimeZone', async ({ query }) => ({ timeZone: likelyTimeZone(query) }));
}
