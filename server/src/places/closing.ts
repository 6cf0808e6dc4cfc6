import { sql } from 'kysely';

import { lockManagedPlace } from '../access/places';
import { transact } from '../database/queries';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';

export function setClosed(db: Db, owner: Caller, id: string, isClosed: boolean): Promise<Row<'places'>> {
    return transact(db, async (trx) => {
        await lockManagedPlace(trx, owner, id);
        return trx
            .updateTable('places')
            .set({ closedAt: isClosed ? sql`coalesce(closed_at, now())` : null })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}
