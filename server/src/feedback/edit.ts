import { DAY_MS, type Feedback, type RouteInput } from '@quietword/contract';
import { sql } from 'kysely';

import { isBlocked, lockOwnFeedback } from '../access/feedback';
import { transact } from '../database/queries';
import { ApiError, invalid } from '../http/errors';
import { announce } from '../notifications/announce';
import { checkOwnPhoto } from '../photos/queries';
import { changeThread, updateThread } from './changing';
import { problemsIn, readAnswers, taggerFor } from './opinion';

import type { Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

type Edit = RouteInput<'changeFeedback'>['body'];

const RATING_FIELDS = ['score', 'answers', 'opinionType', 'recommend'] as const;
const LATE_PHOTO_MS = DAY_MS;

function checkNew({ state }: Row<'feedback'>): void {
    if (state !== 'new') throw new ApiError('locked');
}

function checkFitsCall(call: Row<'feedback'>, edit: Edit): void {
    const field = RATING_FIELDS.find((name) => edit[name] !== undefined);
    if (field) throw invalid({ field, reason: 'not_allowed' }, 'is no part of a call');
    const { text, phraseKeys, photoId } = { ...call, ...edit };
    if (!text.trim() && phraseKeys.length === 0 && !photoId) throw invalid({ field: 'text', reason: 'required' });
}

export function editFeedback(services: Services, caller: Caller, id: string, edit: Edit): Promise<Feedback> {
    const { answers, phraseKeys, languageHint, ...fields } = edit;
    const tag = taggerFor(services.detectLanguage, languageHint ?? caller.language);
    return changeThread(services, caller, id, async (trx, before) => {
        checkNew(before);
        if (before.kind === 'call') checkFitsCall(before, edit);
        if (fields.photoId != null) await checkOwnPhoto(trx, caller, fields.photoId, 'photoId');
        const text = fields.text ?? before.text;
        const answered = answers && (await readAnswers(trx, before.placeId, answers, tag));

        const after = await trx
            .updateTable('feedback')
            .set({
                ...fields,
                ...(phraseKeys && problemsIn(phraseKeys)),
                language: text !== before.text || languageHint ? await tag(text) : before.language,
                phraseKeys: JSON.stringify(phraseKeys),
                answers: JSON.stringify(answered?.answers),
                asked: JSON.stringify(answered?.asked),
                // What was marked as handled is no longer what it says.
                handledAt: null,
                unansweredSince: before.unansweredSince ?? sql`now()`
            })
            .where('id', '=', id)
            .returning(['isProblem', 'urgent'])
            .executeTakeFirstOrThrow();
        const isGraver = after.isProblem > before.isProblem || after.urgent > before.urgent || before.handledAt;
        if (isGraver && !isBlocked(before)) await announce(trx, id, 'feedback', 'business');
    });
}

/** The words don't wait for a slow upload, so the business may have opened them by the time that it ends. */
export function attachPhoto(services: Services, caller: Caller, id: string, photoId: string): Promise<Feedback> {
    return changeThread(services, caller, id, async (trx, before) => {
        if (before.photoId === photoId) return;
        if (before.photoId || Date.now() - Date.parse(before.createdAt) > LATE_PHOTO_MS) throw new ApiError('locked');
        if (isBlocked(before)) throw new ApiError('blocked');
        await checkOwnPhoto(trx, caller, photoId, 'photoId');
        await updateThread(trx, id, { photoId });
    });
}

export async function deleteFeedback({ db, live }: Services, caller: Caller, id: string): Promise<void> {
    const deleted = await transact(db, async (trx) => {
        const feedback = await lockOwnFeedback(trx, caller, id);
        checkNew(feedback);
        await sql`select remove_feedback(feedback) from feedback where id = ${id}`.execute(trx);
        return feedback;
    });
    await live.feedbackDeleted([deleted]);
}
