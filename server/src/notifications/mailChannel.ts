import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { sql } from 'kysely';

import { type Channel, type Delivery, keyOf, type Send } from './deliveries';
import { threadLetter, waitingPlacesLetter } from './letters';
import { AWAITS_FIRST_REPLY, isUnreadBy } from './planning';

import type { Db } from '../database/tables';
import type { ThreadNews } from './letters';
import type { Mail, Mailer } from './mailer';

async function findThreads(db: Db, { kind, recipientId, subjectIds }: Delivery): Promise<ThreadNews[]> {
    const threads = await db
        .selectFrom('feedback')
        .innerJoin('places', 'places.id', 'feedback.placeId')
        .select(['feedback.id', 'state', 'name as placeName'])
        .where('feedback.id', 'in', subjectIds)
        .where(kind === 'reminder' ? AWAITS_FIRST_REPLY : isUnreadBy(sql`${recipientId}::uuid`))
        .orderBy('feedback.createdAt')
        .execute();
    return threads.map(({ state, ...thread }) => {
        const unread = state === 'new' ? 'feedback' : 'message';
        return { ...thread, news: kind === 'reminder' ? kind : unread };
    });
}

async function findWaitingPlaces(db: Db, { subjectIds }: Delivery): Promise<string[]> {
    const places = await db
        .selectFrom('places')
        .select('name')
        .where('id', 'in', subjectIds)
        .where('status', '=', 'pending')
        .orderBy('createdAt')
        .execute();
    return places.map(({ name }) => name);
}

const hasSome = <Item>(items: Item[]): items is [Item, ...Item[]] => items.length > 0;

/** Written when it is sent, so that nothing is said that has stopped being true. */
async function write(db: Db, delivery: Delivery, publicUrl: string): Promise<Mail | null> {
    const recipient = await db
        .selectFrom('users')
        .select(['email', 'language'])
        .where((row) => row.and({ id: delivery.recipientId, notifyByMail: true, suspended: false }))
        .executeTakeFirst();
    if (!recipient) return null;
    const stationery = { phrases: await loadPhrasebook(recipient.language), publicUrl };

    if (delivery.kind === 'place_waiting') {
        const names = await findWaitingPlaces(db, delivery);
        return hasSome(names) ? { to: recipient.email, ...waitingPlacesLetter(names, stationery) } : null;
    }
    const threads = await findThreads(db, delivery);
    return hasSome(threads) ? { to: recipient.email, ...threadLetter(threads, stationery) } : null;
}

interface MailError {
    code?: string;
    responseCode?: number;
}

/** A refused address or message stays refused. A refused sign-in or connection is the operator's to mend. */
function isFinal({ code, responseCode = 0 }: MailError): boolean {
    return (code === 'EENVELOPE' || code === 'EMESSAGE') && responseCode >= 500;
}

export function mailChannel(db: Db, mailer: Mailer, publicUrl: () => string, warn: (line: string) => void): Channel {
    const send: Send = async (delivery) => {
        try {
            const mail = await write(db, delivery, publicUrl());
            if (mail)
                await mailer.send({ ...mail, messageId: `<${keyOf(delivery)}@${new URL(publicUrl()).hostname}>` });
        } catch (error) {
            warn(`A mail could not be sent: ${(error as MailError).code}`);
            if (!isFinal(error as MailError)) return { afterMs: 0 };
        }
        return undefined;
    };

    return { name: 'mail', batchSize: 20, leaseMs: 5 * 60_000, senderFor: async () => send };
}
