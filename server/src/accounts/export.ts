import { sql } from 'kysely';

import { visibleTo } from '../access/feedback';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

const THREADS_AT_ONCE = 200;

function feedbackOf(db: Db, consumerId: string): Promise<{ id: string }[]> {
    return db
        .selectFrom('feedback')
        .innerJoin('places', 'places.id', 'placeId')
        .select(['feedback.id', 'places.name as placeName', 'score', 'opinionType', 'recommend', 'text', 'language'])
        .select(['phraseKeys', 'asked as questions', 'answers', 'consumerLat as lat', 'consumerLng as lng', 'state'])
        .select(['feedback.kind', 'spotKind', 'spotLabel', 'photoId', 'ratedAt'])
        .where('consumerId', '=', consumerId)
        .orderBy('ratedAt')
        .execute();
}

/** A consumer gets their conversations whole. Anyone else gets what they wrote themselves, and no guest's words. */
async function messagesOf(db: Db, { id, role }: Caller, threadIds: string[]): Promise<object[]> {
    const messages = [];
    for (let start = 0; start < threadIds.length; start += THREADS_AT_ONCE) {
        const slice = await db
            .selectFrom('messages')
            .select([
                'feedbackId',
                sql<boolean>`sender_id = ${id}`.as('isOwn'),
                'text',
                'phraseKey',
                'language',
                'sentAt'
            ])
            .where('feedbackId', 'in', threadIds.slice(start, start + THREADS_AT_ONCE))
            .$if(role !== 'consumer', (all) => all.where('senderId', '=', id))
            .orderBy('feedbackId')
            .orderBy('seq')
            .execute();
        messages.push(...slice);
    }
    return messages;
}

/** One file with all that is the caller's own. */
export async function exportAccount(db: Db, caller: Caller): Promise<string> {
    const { id, role, displayName, email, language, createdAt } = caller;
    const feedback = await feedbackOf(db, id);
    const answered = await db
        .selectFrom('feedback')
        .select('id')
        .where(role === 'business' ? visibleTo(caller) : sql<boolean>`false`)
        .where('firstReplyAt', 'is not', null)
        .execute();
    const threadIds = [...feedback, ...answered].map((thread) => thread.id);
    const messages = await messagesOf(db, caller, threadIds);
    const rewards = await db
        .selectFrom('rewards')
        .select(['code', 'title', 'description', 'placeName', 'feedbackId', 'issuedAt', 'expiresAt', 'redeemedAt'])
        .where('consumerId', '=', id)
        .orderBy('issuedAt')
        .execute();
    const places = await db
        .selectFrom('places')
        .select(['id', 'name', 'kind', 'address', 'lat', 'lng', 'openingHours', 'status', 'createdAt'])
        .where('ownerId', '=', id)
        .orderBy('createdAt')
        .execute();
    const profile = { id, role, displayName, email, language, createdAt };
    return JSON.stringify({ profile, feedback, messages, rewards, places }, null, 2);
}
