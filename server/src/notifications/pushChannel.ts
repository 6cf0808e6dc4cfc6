import { feedbackStates, opinionTypes, scores } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { sql } from 'kysely';

import { batchWrites } from '../database/batchWrites';
import { type Channel, type Delivery, keyOf, type Send } from './deliveries';
import { AWAITS_FIRST_REPLY } from './planning';

import type { Db, Row } from '../database/tables';
import type { PushKind } from '../database/tables/notices';
import type { PushResult, PushSender } from './push/sender';

type Platform = Row<'devices'>['platform'];
type PushSenders = Partial<Record<Platform, PushSender>>;

const KINDS_WITH_MAIL: PushKind[] = ['feedback', 'message', 'reminder'];
const LARGEST_BADGE = 99;
// A payload holds 4,096 bytes, and a name of stacked marks can be longer.
const TITLE_CODE_POINTS = 500;

interface Target {
    deliveryId: number;
    userId: string;
    feedbackId: string;
    kind: PushKind;
    token: string;
    platform: Platform;
    language: string;
    placeName: string;
    badge: number;
}

/** The devices that still need each push. The owner's count lists every filter value, to stay within the index. */
async function findTargets(db: Db, deliveries: Delivery[]): Promise<Target[]> {
    const { rows } = await sql<Target>`
        with due as (select * from deliveries where id = any (${deliveries.map(({ id }) => id)}::bigint[])),
        people as materialized (
            select id, language, (
                select count(*) from (
                    select from feedback
                    where owner_id = users.id and score = any (${scores}::smallint[])
                        and opinion_type = any (${opinionTypes}::text[]) and state = any (${feedbackStates}::text[])
                        and needs_reply = any ('{true,false}') and unread_by_owner
                    union all
                    select from feedback where consumer_id = users.id and consumer_unread_count > 0
                    limit ${LARGEST_BADGE}
                ) unread
            ) as badge
            from users where id = any (array(select recipient_id from due)) and notify_by_push and not suspended
        )
        select due.id as delivery_id, people.id as user_id, feedback.id as feedback_id, due.kind, token, platform,
            people.language, places.name as place_name, badge
        from due
        join people on people.id = recipient_id
        join devices on user_id = recipient_id and token <> all (settled_tokens)
        join feedback on feedback.id = subject_ids[1] and (due.kind <> 'reminder' or ${AWAITS_FIRST_REPLY})
        join places on places.id = place_id
        order by due.id
    `.execute(db);
    return rows;
}

async function callOffMail(db: Db, accepted: Target[]): Promise<void> {
    await sql`
        delete from pending_mail where due_at is not null and (feedback_id, recipient_id, reminder) in (
            select "feedbackId", "userId", kind = 'reminder'
            from jsonb_to_recordset(${JSON.stringify(accepted)}::text::jsonb)
                as push ("feedbackId" uuid, "userId" uuid, kind text)
        )
    `.execute(db);
}

export function pushChannel(db: Db, senders: PushSenders, warn: (line: string) => void): Channel {
    const spareMail = batchWrites((accepted: Target[]) => callOffMail(db, accepted));
    const dropDevice = batchWrites((tokens: string[]) =>
        db.deleteFrom('devices').where('token', 'in', tokens).execute()
    );

    async function push(target: Target, key: string): Promise<PushResult | undefined> {
        const result = await senders[target.platform]?.send(target.token, {
            key,
            title: Array.from(target.placeName).slice(0, TITLE_CODE_POINTS).join(''),
            body: (await loadPhrasebook(target.language))[`notice.${target.kind}`],
            badge: target.badge,
            data: { feedbackId: target.feedbackId, userId: target.userId }
        });
        if (result && 'reason' in result) warn(`A push to ${target.platform} failed: ${result.reason}`);
        if (result?.outcome === 'accepted' && KINDS_WITH_MAIL.includes(target.kind)) await spareMail(target);
        if (result?.outcome === 'dead') await dropDevice(target.token);
        return result;
    }

    async function senderFor(batch: Delivery[]): Promise<Send> {
        const targets = await findTargets(db, batch);
        return async (delivery) => {
            const own = targets.filter(({ deliveryId }) => deliveryId === delivery.id);
            const results = await Promise.all(own.map((target) => push(target, keyOf(delivery))));
            const waits = results.flatMap((result) => (result?.outcome === 'retry' ? result.afterMs : []));
            if (waits.length === 0) return undefined;
            const settled = own.filter((_, index) => results[index]?.outcome !== 'retry').map(({ token }) => token);
            return { afterMs: Math.max(...waits), settledTokens: [...delivery.settledTokens, ...settled] };
        };
    }

    return { name: 'push', batchSize: 200, leaseMs: 60_000, senderFor };
}
