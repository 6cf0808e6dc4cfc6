import { sql } from 'kysely';

import { acrossInbox, type Inbox } from '../access/inbox';
import { prepared } from '../database/queries';
import { badCursor, cutPage, readTimeCursor, ROWS_PER_PAGE, timeCursor } from '../http/paging';
import { toFeedback } from './view';

import type { FeedbackRow } from '../database/feedbackRows';
import type { Db } from '../database/tables';
import type { Feedback, Page, Waiting } from '@quietword/contract';

const PAGE = sql`limit ${sql.lit(ROWS_PER_PAGE)}`;
const MOST_PRESSING_FIRST = sql`order by urgent desc, unanswered_since, id`;

const readUnread = prepared<{ count: number }, [userId: string]>('select unread_count($1) as count');

export async function countUnread(db: Db, userId: string): Promise<{ count: number }> {
    return (await readUnread(db, userId))[0]!;
}

export async function countWaiting(db: Db, inbox: Inbox): Promise<Waiting> {
    const parts = acrossInbox(
        inbox,
        (inPart) => sql`
            select count(*), count(*) filter (where urgent) as urgent_count, min(unanswered_since) as since
            from feedback where ${inPart} and needs_reply`
    );
    const { rows } = await sql<Waiting>`
        select coalesce(sum(count), 0) as count, coalesce(sum(urgent_count), 0) as urgent_count, min(since) as since
        from (${parts}) parts
    `.execute(db);
    return rows[0]!;
}

function readCursor(cursor: string): { urgent: boolean; time: string; id: string } {
    const [, urgent, rest] = /^([01])_(.+)$/.exec(cursor) ?? badCursor();
    return { urgent: urgent === '1', ...readTimeCursor(rest!) };
}

export async function listWaiting(db: Db, inbox: Inbox, cursor: string | undefined): Promise<Page<Feedback>> {
    const after = cursor ? readCursor(cursor) : null;
    const ranges = (after?.urgent === false ? [false] : [true, false]).map((urgent) => {
        const rest = after?.urgent === urgent ? sql`(unanswered_since, id) > (${after.time}, ${after.id})` : sql`true`;
        return acrossInbox(
            inbox,
            (inPart) => sql`
                select urgent, unanswered_since, id from feedback
                where ${inPart} and needs_reply and urgent = ${urgent} and ${rest} order by unanswered_since, id ${PAGE}`
        );
    });
    const { rows } = await sql<FeedbackRow>`
        select * from feedback_views where id = any (array(
            select id from (${sql.join(ranges, sql` union all `)}) candidates ${MOST_PRESSING_FIRST} ${PAGE}
        )) ${MOST_PRESSING_FIRST}
    `.execute(db);
    const items = rows.map((row) => toFeedback(row, 'business'));
    return cutPage(items, ({ urgent, waitingSince, id }) => `${Number(urgent)}_${timeCursor(waitingSince!, id)}`);
}
