import { DAY_MS } from '@quietword/contract';
import { sql } from 'kysely';

import { batchWrites } from '../database/batchWrites';
import { fromNow } from '../database/queries';

import type { Db, Row } from '../database/tables';

export const MOST_ATTEMPTS = 10;
const LONGEST_BACKOFF_MS = 60 * 60_000;

export type Delivery = Row<'deliveries'>;

interface Retry {
    /** The least wait that the service asked for. */
    afterMs: number;
    settledTokens?: string[];
}

/** Gives a retry if it must be tried again. */
export type Send = (delivery: Delivery) => Promise<Retry | undefined>;

export interface Channel {
    name: Delivery['channel'];
    batchSize: number;
    /** Longer than a batch can take, after which another process tries it. */
    leaseMs: number;
    /** Looks up what a batch needs, and gives the way to send each of it. */
    senderFor: (batch: Delivery[]) => Promise<Send>;
}

/** The same at every attempt, so that a phone or a mailbox can tell a repeat. Numbers start again after a restore. */
export function keyOf({ recipientId, createdAt, id }: Delivery): string {
    return `${recipientId}.${Date.parse(createdAt).toString(36)}.${id.toString(36)}`;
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

function postpone(db: Db, { id, attempts }: Delivery, { afterMs, settledTokens }: Retry): Promise<unknown> {
    const dueAt = fromNow(Math.max(backoffMs(attempts), Math.min(afterMs, DAY_MS)));
    return db.updateTable('deliveries').set({ dueAt, settledTokens }).where('id', '=', id).execute();
}

/**
 * Sends one batch of what is due, and tells whether more may wait. Each is struck off as soon as it is answered, so
 * a crash repeats only those that were under way.
 */
export async function deliver(db: Db, channel: Channel): Promise<boolean> {
    const claimed = (await claim(db, channel)).sort((one, other) => one.id - other.id);
    if (claimed.length === 0) return false;
    const send = await channel.senderFor(claimed);
    const strikeOff = batchWrites((ids: number[]) => db.deleteFrom('deliveries').where('id', 'in', ids).execute());

    const endings = claimed.map(async (delivery) => {
        const retry = delivery.attempts <= MOST_ATTEMPTS && (await send(delivery));
        await (retry ? postpone(db, delivery, retry) : strikeOff(delivery.id));
    });
    // A failure is reported only once the others have ended, since a stop waits for this.
    await Promise.allSettled(endings);
    await Promise.all(endings);
    return claimed.length === channel.batchSize;
}
