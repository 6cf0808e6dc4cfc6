import { DAY_MS } from '@quietword/contract';
import { sql } from 'kysely';

import { fromNow } from '../database/queries';

import type { Db, Row } from '../database/tables';

export const MOST_ATTEMPTS = 10;
const LONGEST_BACKOFF_MS = 60 * 60_000;

export type Delivery = Row<'deliveries'>;

export interface Retry {
    /** The least wait that the service asked for. */
    afterMs: number;
    settledTokens?: string[];
}

export interface Channel {
    name: Delivery['channel'];
    batchSize: number;
    /** Longer than a batch can take, after which another process tries it. */
    leaseMs: number;
    /** Gives those that must be tried again. */
    send: (deliveries: Delivery[]) => Promise<Map<Delivery, Retry>>;
}

function claim(db: Db, { name, batchSize, leaseMs }: Channel): Promise<Delivery[]> {
    const due = db
        .selectFrom('deliveries')
        .select('id')
        .where('channel', '=', name)
        .where('dueAt', '<=', fromNow(0))
        .orderBy('dueAt')
        .limit(batchSize)
        .forUpdate()
        .skipLocked();
    return db
        .updateTable('deliveries')
        .set({ dueAt: fromNow(leaseMs), attempts: sql`attempts + 1` })
        .where('id', '=', sql<number>`any (array${due})`)
        .returningAll()
        .execute();
}

/** 3 seconds, then 9, 27 and so on, with jitter so that a backlog does not return all at once. */
function backoffMs(attempts: number): number {
    return Math.min(LONGEST_BACKOFF_MS, 1000 * 3 ** attempts) * (1 + Math.random() / 4);
}

/** Sends one batch of what is due. Tells whether more may wait. */
export async function deliver(db: Db, channel: Channel): Promise<boolean> {
    const claimed = (await claim(db, channel)).sort((one, other) => one.id - other.id);
    const live = claimed.filter(({ attempts }) => attempts <= MOST_ATTEMPTS);
    const retries = live.length > 0 ? await channel.send(live) : new Map<Delivery, Retry>();

    const done = claimed.filter((delivery) => !retries.has(delivery)).map(({ id }) => id);
    if (done.length > 0) await db.deleteFrom('deliveries').where('id', 'in', done).execute();
    for (const [{ id, attempts }, { afterMs, settledTokens }] of retries) {
        const dueAt = fromNow(Math.max(backoffMs(attempts), Math.min(afterMs, DAY_MS)));
        await db.updateTable('deliveries').set({ dueAt, settledTokens }).where('id', '=', id).execute();
    }
    return claimed.length === channel.batchSize;
}
