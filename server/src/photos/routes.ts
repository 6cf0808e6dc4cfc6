import multipart from '@fastify/multipart';
import { HOUR_MS } from '@quietword/contract';
import pLimit from 'p-limit';

import { cleanPhoto } from './cleaning';
import { checkAllowance, deleteUnusedPhotos, readPhoto, storePhoto } from './queries';
import { deleteAbandonedUploads, uploadOptions, withUpload } from './upload';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const UPLOADS: RateLimit = { name: 'uploads', most: 60, windowMs: HOUR_MS / 6 };

export async function photoRoutes({ app, handle }: Api, { db, limiter, settings, jobs }: Services): Promise<void> {
    await app.register(multipart, uploadOptions);
    jobs.every('delete unused photos', HOUR_MS, () =>
        Promise.all([deleteUnusedPhotos(db), deleteAbandonedUploads(settings.DATA_DIR)])
    );

    // On the embedded database a photo holds the one connection for a while, so only one at a time waits for it.
    const inTurn = pLimit(settings.DATABASE_URL ? Math.ceil(settings.DATABASE_POOL / 2) : 1);

    handle('uploadPhoto', async ({ caller, request }) => {
        limiter.take(UPLOADS, caller.id);
        if (settings.RATE_LIMIT) await inTurn(() => checkAllowance(db, caller));
        const jpeg = await withUpload(request, settings.DATA_DIR, (path) => cleanPhoto(path, caller.id));
        return inTurn(() => storePhoto(db, caller, jpeg));
    });

    handle('getPhoto', async ({ caller, params, reply }) => {
        const photo = await inTurn(() => readPhoto(db, caller, params.id));
        // A photo never changes, but the next person at a shared browser must not get it from the cache.
        reply.header('cache-control', 'private, max-age=86400, immutable').header('vary', 'authorization, origin');
        return photo;
    });
}
