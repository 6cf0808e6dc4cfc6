import { createHash } from 'node:crypto';

import { DAY_MS } from '@quietword/contract';

import { fromNow } from '../database/queries';

import type { Db } from '../database/tables';
import type { Original } from './originals';

const KEPT_MS = 7 * DAY_MS;

/** The text is part of it, so an edited one is translated afresh. */
export function cacheKey({ source, text }: Original, target: string): string {
    return createHash('sha256')
        .update(JSON.stringify([source, target, text]))
        .digest('base64url');
}

export async function readCached(db: Db, key: string): Promise<string | undefined> {
    return (await db.selectFrom('translations').select('text').where('key', '=', key).executeTakeFirst())?.text;
}

export async function keepCached(db: Db, key: string, { source }: Original, text: string): Promise<void> {
    await db
        .insertInto('translations')
        .values({ key, text, ...source })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export async function forgetOldTranslations(db: Db): Promise<void> {
    await db.deleteFrom('translations').where('createdAt', '<', fromNow(-KEPT_MS)).execute();
}
