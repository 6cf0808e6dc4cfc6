import { feedbackStates, opinionTypes, scores } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { sql } from 'kysely';

import { AWAITS_FIRST_REPLY } from './planning';

import type { Db, Row } from '../database/tables';
import type { PushKind } from '../database/tables/notices';
import type { Channel, Delivery, Retry } from './deliveries';
import type { PushResult, PushSender } from './push/sender';

type Platform = Row<'devices'>['platform'];
export type PushSenders = Partial<Record<Platform, PushSender>>;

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
    const threads = accepted.filter(({ kind }) => kind !== 'reward' && kind !== 'resolved');
    await sql`
        delete from pending_mail where due_at is not null and (feedback_id, recipient_id, reminder) in (
            select "feedbackId", "userId", kind = 'reminder'
            from jsonb_to_recordset(${JSON.stringify(threads)}::text::jsonb)
                as push ("feedbackId" uuid, "userId" uuid, kind text)
        )
    `.execute(db);
}

export function pushChannel(db: Db, senders: PushSenders, warn: (line: string) => void): Channel {
    async function push(target: Target): Promise<PushResult | undefined> {
        const result = await senders[target.platform]?.send(target.token, {
            title: Array.from(target.placeName).slice(0, TITLE_CODE_POINTS).join(''),
            body: (await loadPhrasebook(target.language))[`notice.${target.kind}`],
            badge: target.badge,
            data: { feedbackId: target.feedbackId, userId: target.userId }
        });
        if (result && 'reason' in result) warn(`A push to ${target.platform} failed: ${result.reason}`);
        return result;
    }

    async function send(deliveries: Delivery[]): Promise<Map<Delivery, Retry>> {
        const targets = await findTargets(db, deliveries);
        const sent = await Promise.all(targets.map(async (target) => ({ ...target, result: await push(target) })));
        const ended = (outcome: PushResult['outcome']): Target[] =>
            sent.filter(({ result }) => result?.outcome === outcome);

        await callOffMail(db, ended('accepted'));
        const dead = ended('dead').map(({ token }) => token);
        if (dead.length > 0) await db.deleteFrom('devices').where('token', 'in', dead).execute();

        const retries = new Map<Delivery, Retry>();
        for (const delivery of deliveries) {
            const own = sent.filter(({ deliveryId }) => deliveryId === delivery.id);
            const waits = own.flatMap(({ result }) => (result?.outcome === 'retry' ? result.afterMs : []));
            if (waits.length === 0) continue;
            const settled = own.filter(({ result }) => result?.outcome !== 'retry').map(({ token }) => token);
            retries.set(delivery, {
                afterMs: Math.max(...waits),
                settledTokens: [...delivery.settledTokens, ...settled]
            });
        }
        return retries;
    }

    return { name: 'push', batchSize: 200, leaseMs: 60_000, send };
}
