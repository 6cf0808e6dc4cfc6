import { generateVAPIDKeys, type VapidKeys } from 'web-push';

import type { Db } from '../../database/tables';

/** Made at the first need. They are in the database, since every subscription is bound to them. */
export async function pushKeys(db: Db): Promise<VapidKeys> {
    const stored = db.selectFrom('pushKeys').select(['publicKey', 'privateKey']);
    const keys = await stored.executeTakeFirst();
    if (keys) return keys;
    await db
        .insertInto('pushKeys')
        .values(generateVAPIDKeys())
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return stored.executeTakeFirstOrThrow();
}
