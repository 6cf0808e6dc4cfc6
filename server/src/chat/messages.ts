import { randomUUID } from 'node:crypto';

import {
    limits,
    type Message,
    type messageInput,
    type Page,
    shorten,
    stateChanges,
    writtenLanguage
} from '@quietword/contract';

import { readableFeedback } from '../access/feedback';
import { preparedFeedback } from '../database/feedbackRows';
import { retrying } from '../database/queries';
import { ApiError } from '../http/errors';
import { badCursor } from '../http/paging';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type * as z from 'zod';

const PREVIEW_CHARACTERS = 120;
const MESSAGES_PER_USER: RateLimit = { name: 'messages', most: 300, windowMs: 60_000 };

const storeMessage =
    preparedFeedback<[draft: string, preview: string, from: readonly string[], to: string]>(
        'send_message($1, $2, $3, $4)'
    );

async function firstCopyOrRefusal(db: Db, caller: Caller, feedbackId: string, clientId: string): Promise<Message> {
    await readableFeedback(db, caller, feedbackId);
    return db
        .selectFrom('messages')
        .selectAll()
        .where((eb) => eb.and({ feedbackId, clientId, senderId: caller.id }))
        .executeTakeFirstOrThrow(() => new ApiError('blocked'));
}

export async function sendMessage(
    { db, live, limiter, detectLanguage }: Services,
    caller: Caller,
    { feedbackId, clientId, text, languageHint = caller.language, phraseKey = null }: z.output<typeof messageInput>
): Promise<Message> {
    limiter.take(MESSAGES_PER_USER, caller.id);
    const senderId = caller.id;
    const language = phraseKey ? writtenLanguage(languageHint) : await detectLanguage(text, languageHint);
    const content = { id: randomUUID(), text, language };
    const draft = {
        ...content,
        feedback_id: feedbackId,
        client_id: clientId,
        sender_id: senderId,
        phrase_key: phraseKey
    };
    const preview = { senderId, text: shorten(text, PREVIEW_CHARACTERS), phraseKey };
    const { from, to } = stateChanges.message;

    const [row] = await retrying(() => storeMessage(db, JSON.stringify(draft), JSON.stringify(preview), from, to));
    if (!row) return firstCopyOrRefusal(db, caller, feedbackId, clientId);

    const { id, messageCount: seq, updatedAt: sentAt } = row;
    const message = { ...content, clientId, feedbackId: id, seq, senderId, phraseKey, sentAt, readAt: null };
    live.message(message, row);
    return message;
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
    const items = await db
        .selectFrom('messages')
        .selectAll()
        .where('feedbackId', '=', feedbackId)
        .where((eb) => eb.between('seq', start, end - 1))
        .orderBy('seq')
        .execute();
    return { items, nextCursor: start > 1 ? String(start) : null };
}
