import { sql } from 'kysely';

import { transact } from './queries';

import type { Db } from './tables';

// A timeline changes at a failover or a recovery to a point in time, after which transaction ids are used again.
const CLUSTER = sql<string>`(
    select system_identifier || '.' || timeline_id from pg_control_system(), pg_control_checkpoint()
)`;

/** Voids every sync token. Transaction ids mean nothing outside the cluster that gave them out. */
export async function renewSyncEpoch(db: Db): Promise<void> {
    await db
        .updateTable('syncEpoch')
        .set({ epoch: sql`left(gen_random_uuid()::text, 8)`, cluster: CLUSTER })
        .execute();
    for (const table of ['feedback', 'deletedFeedback'] as const) {
        await db
            .updateTable(table)
            .set({ changed: 0 })
            .where('changed', '>', sql<number>`(select current_change())`)
            .execute();
    }
}

export function renewSyncEpochIfMoved(db: Db): Promise<void> {
    return transact(db, async (trx) => {
        const moved = await trx
            .selectFrom('syncEpoch')
            .select('epoch')
            .where('cluster', '<>', CLUSTER)
            .forUpdate()
            .execute();
        if (moved.length > 0) await renewSyncEpoch(trx);
    });
}
