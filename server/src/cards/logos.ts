import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import type { Db } from '../database/tables';

/** Twice what the card page shows. */
const SIDE = 128;

// A photo never changes, and a crowd that scans at once waits for the same work.
const logos = new LRUCache<string, string, Db>({
    max: 500,
    ignoreFetchAbort: true,
    async fetchMethod(id, _stale, { context: db }) {
        const photo = await db.selectFrom('photos').select('data').where('id', '=', id).executeTakeFirst();
        if (!photo) return undefined;
        const small = await sharp(photo.data)
            .resize(SIDE, SIDE, { fit: 'inside', withoutEnlargement: true })
            .webp({ quality: 60 })
            .toBuffer();
        return `data:image/webp;base64,${small.toString('base64')}`;
    }
});

/** A logo of a few kilobytes as a `data:` address, which needs no session and no second request. */
export async function smallLogo(db: Db, logoId: string | null): Promise<string | null> {
    return logoId && ((await logos.fetch(logoId, { context: db })) ?? null);
}
