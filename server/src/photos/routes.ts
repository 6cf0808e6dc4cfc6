import multipart from '@fastify/multipart';
import { HOUR_MS } from '@quietword/contract';

import { cleanPhoto } from './cleaning';
import { deleteUnusedPhotos, readPhoto, storePhoto } from './queries';
import { readUpload, uploadOptions } from './upload';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const UPLOADS: RateLimit = { name: 'uploads', most: 60, windowMs: HOUR_MS / 6 };

export async function photoRoutes({ app, handle }: Api, { db, limiter, maintenance }: Services): Promise<void> {
    await app.register(multipart, uploadOptions);
    maintenance.every('delete unused photos', HOUR_MS, () => deleteUnusedPhotos(db));

    handle('uploadPhoto', async ({ caller, request }) => {
        limiter.take(UPLOADS, caller.id);
        return storePhoto(db, caller, await cleanPhoto(await readUpload(request)));
    });

    handle('getPhoto', async ({ caller, params, reply }) => {
        const photo = await readPhoto(db, caller, params.id);
        // A photo never changes, but the next person at a shared browser must not get it from the cache.
        reply.header('cache-control', 'private, max-age=86400, immutable').header('vary', 'authorization, origin');
        return photo;
    });
}
