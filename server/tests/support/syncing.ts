import { type Feedback, type FeedbackFilter, feedbackStates, opinionTypes } from '@quietword/contract';
import { sql } from 'kysely';

import type { Sender } from './requests';
import type { TestServer } from './server';

export async function fetchAll(server: TestServer, user: Sender, filter: FeedbackFilter = {}) {
    const all: Feedback[] = [];
    let cursor: string | null = null;
    do {
        const page = await server.ok(user, 'listFeedback', { query: { ...filter, cursor } });
        all.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return all;
}

/** What a device keeps: a first fetch, and then only the changes. */
export async function mirrorOf(server: TestServer, user: Sender) {
    let token = (await server.ok(user, 'listFeedback')).syncToken;
    const items = new Map((await fetchAll(server, user)).map((feedback) => [feedback.id, feedback]));

    /** Takes one page, and tells whether more follow. */
    async function step() {
        const page = await server.ok(user, 'listFeedback', { query: { since: token } });
        for (const feedback of page.items) items.set(feedback.id, feedback);
        for (const id of page.deletedIds!) items.delete(id);
        token = page.syncToken;
        return page.more!;
    }

    return {
        step,
        /** Gives everything that it then holds, in the list's order. */
        async catchUp() {
            while (await step());
            const key = ({ createdAt, id }: Feedback) => createdAt + id;
            return [...items.values()].sort((a, b) => (key(a) < key(b) ? 1 : -1));
        }
    };
}

/** Many varied rows in one statement, several to each moment. */
export async function seedFeedback(
    { db }: Pick<TestServer, 'db'>,
    consumer: { id: string },
    place: { id: string; ownerId: string },
    count: number
) {
    const pick = (salt: string, choices: number) => sql`(abs(hashtext(${salt} || n)) % ${choices})`;
    await sql`
        insert into feedback (
            client_id, place_id, owner_id, consumer_id, score, opinion_type, state, recommend, consumer_lat, consumer_lng,
            unanswered_since, owner_unread_count, unread_by_owner, consumer_unread_count, holds_urgent, kind, rated_at, created_at
        )
        select gen_random_uuid(), ${place.id}, ${place.ownerId}, ${consumer.id}, case when n % 9 > 0 then 1 + ${pick('score', 5)} end,
            case when n % 9 > 0 then (${opinionTypes}::text[])[1 + ${pick('opinion', 4)}] end, (${feedbackStates}::text[])[1 + ${pick('state', 4)}],
            case when n % 9 > 0 then n % 2 = 0 end, 0, 0, case when ${pick('waits', 2)} = 0 then moment end, ${pick('owner', 2)}, ${pick('owner', 2)} = 1, ${pick('consumer', 2)},
            ${pick('urgent', 5)} = 0, case when n % 9 > 0 then 'rating' else 'call' end,
            moment, moment
        from generate_series(1, ${count}::integer) n,
            lateral (select date_trunc('day', now()) - interval '2 days' - n / 7 * interval '1 minute' as moment) m
    `.execute(db);
    await sql`select recount_place(${place.id})`.execute(db);
}
