import { randomUUID } from 'node:crypto';

import {
    limits,
    type Message,
    type messageInput,
    type Page,
    type PhraseKey,
    shorten,
    type Side,
    writtenLanguage
} from '@quietword/contract';

import { readableFeedback } from '../access/feedback';
import { prepared, retrying } from '../database/queries';
import { problemsIn } from '../feedback/opinion';
import { refusable } from '../feedback/refusals';
import { ApiError, notFound } from '../http/errors';
import { badCursor } from '../http/paging';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type * as z from 'zod';

type Draft = z.output<typeof messageInput>;

const PREVIEW_CHARACTERS = 120;
const MESSAGES_PER_USER: RateLimit = { name: 'messages', most: 300, windowMs: 60_000 };
const THANKS: PhraseKey = 'guest.thanks';
const YESES: unknown[] = ['settled.yes', 'chat.yes'] satisfies PhraseKey[];

const storeMessage = refusable<[draft: string, preview: string, meaning: string]>('send_message($1, $2, $3)');
const findFirstCopy = prepared<Message, [feedbackId: string, senderId: string, clientId: string]>(
    'select * from message_views where feedback_id = $1 and sender_id = $2 and client_id = $3'
);
const findRange = prepared<Message, [feedbackId: string, start: number, end: number]>(
    'select * from message_views where feedback_id = $1 and seq >= $2 and seq < $3 order by seq'
);

/** What a consumer's message does to its thread. Only what holds is named. */
function meaningOf({ phraseKey, reopen, spotCode }: Draft): object {
    const { latestProblem, problemKeys, holdsUrgent } = problemsIn(phraseKey ? [phraseKey] : []);
    const meaning = {
        problem: latestProblem,
        isTallied: problemKeys.length > 0,
        isUrgent: holdsUrgent,
        isThanks: phraseKey === THANKS,
        isYes: YESES.includes(phraseKey),
        reopens: reopen,
        spotCode
    };
    return Object.fromEntries(Object.entries(meaning).filter(([, value]) => value));
}

async function store(services: Services, sender: Caller, side: Side, draft: Draft): Promise<Message> {
    const { db, live, detectLanguage } = services;
    const { feedbackId, clientId, text, languageHint = sender.language, phraseKey = null } = draft;
    const language = phraseKey ? writtenLanguage(languageHint) : await detectLanguage(text, languageHint);
    const phraseValue = phraseKey ? (draft.phraseValue ?? null) : null;
    const content = { id: randomUUID(), side, text, language };
    const source = { senderId: sender.id, phraseKey, phraseValue };
    const row = JSON.stringify({
        ...content,
        feedback_id: feedbackId,
        client_id: clientId,
        sender_id: sender.id,
        phrase_key: phraseKey,
        phrase_value: phraseValue
    });
    const preview = JSON.stringify({ ...source, side, text: shorten(text, PREVIEW_CHARACTERS) });
    const meaning = JSON.stringify(side === 'consumer' ? meaningOf(draft) : {});

    const thread = await retrying(() => storeMessage(db, row, preview, meaning));
    const message = {
        ...content,
        ...source,
        clientId,
        feedbackId: thread.id,
        seq: thread.messageCount,
        senderName: sender.displayName || null,
        sentAt: thread.updatedAt,
        readAt: null
    };
    live.message(message, thread);
    return message;
}

export async function sendMessage(services: Services, sender: Caller, side: Side, draft: Draft): Promise<Message> {
    services.limiter.take(MESSAGES_PER_USER, sender.id);
    try {
        return await store(services, sender, side, draft);
    } catch (error) {
        if (!(error instanceof ApiError && error.detail.code === 'already_used')) throw error;
        return (await findFirstCopy(services.db, draft.feedbackId, sender.id, draft.clientId))[0] ?? notFound();
    }
}

export async function listMessages(
    db: Db,
    caller: Caller,
    feedbackId: string,
    cursor?: string
): Promise<Page<Message>> {
    const { messageCount } = await readableFeedback(db, caller, feedbackId);
    if (cursor && !/^\d{1,9}$/.test(cursor)) badCursor();
    // A thread's numbers have no gaps, so a page is a range of them.
    const end = Math.min(cursor ? Number(cursor) : Infinity, messageCount + 1);
    const start = end - limits.pageSize;
    return { items: await findRange(db, feedbackId, start, end), nextCursor: start > 1 ? String(start) : null };
}
