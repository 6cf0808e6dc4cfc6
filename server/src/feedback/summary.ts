import { DAY_MS, type InboxSummary } from '@quietword/contract';
import { sql } from 'kysely';

import { fromNow } from '../database/queries';

import type { Db } from '../database/tables';

const PERIOD_MS = 30 * DAY_MS;

export function summarizeInbox(db: Db, ownerId: string, placeId: string | undefined): Promise<InboxSummary> {
    return db
        .selectFrom('feedback')
        .select([
            sql<number>`count(*)`.as('count'),
            sql<number | null>`avg((state = 'resolved')::integer)`.as('resolvedShare'),
            sql<number | null>`
                extract(epoch from percentile_cont(0.5) within group (order by first_reply_at - created_at)) * 1000
            `.as('medianFirstReplyMs')
        ])
        .where((eb) => eb.and({ ownerId, placeId }))
        .where('createdAt', '>', fromNow(-PERIOD_MS))
        .executeTakeFirstOrThrow();
}
