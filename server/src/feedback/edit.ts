import { sql } from 'kysely';

import { lockOwnFeedback, readableFeedback } from '../access/feedback';
import { prepared, transact } from '../database/queries';
import { ApiError } from '../http/errors';
import { checkOwnPhoto } from '../photos/queries';
import { readAnswers, taggerFor } from './opinion';
import { toFeedback } from './view';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Feedback, RouteInput } from '@quietword/contract';

const tally = prepared<unknown, [id: string, step: 1 | -1]>(
    'select tally_feedback(feedback, $2) from feedback where id = $1'
);

/** The lock settles a race with the owner's opening: whoever comes second sees what the first did. */
async function lockWhileNew(trx: Db, caller: Caller, id: string): Promise<Row<'feedback'>> {
    const feedback = await lockOwnFeedback(trx, caller, id);
    if (feedback.state !== 'new') throw new ApiError('locked');
    return feedback;
}

export async function editFeedback(
    { db, live, detectLanguage }: Services,
    caller: Caller,
    id: string,
    { answers, phraseKeys, languageHint, ...fields }: RouteInput<'changeFeedback'>['body']
): Promise<Feedback> {
    const tag = taggerFor(detectLanguage, languageHint ?? caller.language);
    const row = await transact(db, async (trx) => {
        const before = await lockWhileNew(trx, caller, id);
        if (fields.photoId != null) await checkOwnPhoto(trx, caller, fields.photoId, 'photoId');
        const text = fields.text ?? before.text;
        const answered = answers && (await readAnswers(trx, before.placeId, answers, tag));

        await tally(trx, id, -1);
        await trx
            .updateTable('feedback')
            .set({
                ...fields,
                language: text !== before.text || languageHint ? await tag(text) : before.language,
                phraseKeys: JSON.stringify(phraseKeys),
                answers: JSON.stringify(answered?.answers),
                asked: JSON.stringify(answered?.asked)
            })
            .where('id', '=', id)
            .execute();
        await tally(trx, id, 1);
        return readableFeedback(trx, caller, id);
    });
    live.feedback('feedback:state', row);
    return toFeedback(row, caller.id);
}

export async function deleteFeedback({ db, live }: Services, caller: Caller, id: string): Promise<void> {
    const deleted = await transact(db, async (trx) => {
        const feedback = await lockWhileNew(trx, caller, id);
        await sql`select remove_feedback(feedback) from feedback where id = ${id}`.execute(trx);
        return feedback;
    });
    await live.feedbackDeleted([deleted]);
}
