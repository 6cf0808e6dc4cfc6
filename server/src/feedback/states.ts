import { type Feedback, stateAfter, type ThreadLine } from '@quietword/contract';
import { type RawBuilder, sql } from 'kysely';

import { isBlocked } from '../access/feedback';
import { isStaff } from '../access/places';
import { announce } from '../notifications/announce';
import { changeThread, updateThread } from './changing';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

const NOW = sql<string>`now()`;

const withLine = (kind: ThreadLine['kind'], actor: Caller): RawBuilder<string> =>
    sql`with_line(feedback, ${kind}, ${actor.id})`;

const hasSeenAll = ({ movedAt }: Row<'feedback'>, upTo?: string): boolean =>
    upTo === undefined || Date.parse(upTo) >= Date.parse(movedAt);

async function tellOtherSide(trx: Db, thread: Row<'feedback'>, actor: Caller, kind: ThreadLine['kind']): Promise<void> {
    if (!isBlocked(thread)) await announce(trx, thread.id, kind, actor.role === 'consumer' ? 'business' : 'consumer');
}

export function openFeedback(services: Services, staff: Caller, id: string, upTo?: string): Promise<Feedback> {
    return changeThread(services, staff, id, async (trx, thread) => {
        const state = stateAfter(thread.state, 'open');
        const unreadByOwner = thread.unreadByOwner && !hasSeenAll(thread, upTo);
        if (thread.seenAt && state === thread.state && unreadByOwner === thread.unreadByOwner) return;
        await updateThread(trx, id, { state, unreadByOwner, seenAt: thread.seenAt ?? NOW });
    });
}

export function markSeen(services: Services, consumer: Caller, id: string, upTo?: string): Promise<Feedback> {
    return changeThread(services, consumer, id, async (trx, thread) => {
        if (thread.consumerHasNews && hasSeenAll(thread, upTo)) await updateThread(trx, id, { consumerHasNews: false });
    });
}

export function resolveFeedback(services: Services, consumer: Caller, id: string): Promise<Feedback> {
    return changeThread(services, consumer, id, async (trx, thread) => {
        const state = stateAfter(thread.state, 'resolve');
        if (state === thread.state) return;
        const raised = isBlocked(thread) ? {} : { unreadByOwner: true, movedAt: sql<string>`next_move(moved_at)` };
        await updateThread(trx, id, { state, lines: withLine('resolved', consumer), ...raised });
        await tellOtherSide(trx, thread, consumer, 'resolved');
    });
}

export function reopenFeedback(services: Services, caller: Caller, id: string): Promise<Feedback> {
    return changeThread(services, caller, id, async (trx, thread) => {
        if (stateAfter(thread.state, 'reopen') === thread.state) return;
        await sql`select reopen_thread(feedback, ${caller.id}) is null from feedback where id = ${id}`.execute(trx);
        await tellOtherSide(trx, thread, caller, 'reopened');
    });
}

/** Of two who take it together, the second finds a name that they did not ask to take over from. */
export function takeFeedback(services: Services, staff: Caller, id: string, from?: string): Promise<Feedback> {
    return changeThread(services, staff, id, async (trx, thread) => {
        const { takenBy, placeId } = thread;
        if (takenBy === staff.id) return;
        if (takenBy && takenBy !== from && (await isStaff(trx, takenBy, placeId))) return;
        await updateThread(trx, id, { takenBy: staff.id, lines: withLine('taken', staff) });
        await tellOtherSide(trx, thread, staff, 'taken');
    });
}

export function handleFeedback(services: Services, staff: Caller, id: string): Promise<Feedback> {
    return changeThread(services, staff, id, async (trx, thread) => {
        if (thread.handledAt || thread.state === 'resolved') return;
        await updateThread(trx, id, { handledAt: NOW, unansweredSince: null, lines: withLine('handled', staff) });
        await tellOtherSide(trx, thread, staff, 'handled');
    });
}
