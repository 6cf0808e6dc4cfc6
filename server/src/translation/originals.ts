import { NO_LANGUAGE } from '@quietword/contract';

import { readableFeedback } from '../access/feedback';
import { visiblePlaces, worksAt } from '../access/places';
import { notFound } from '../http/errors';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';

/** A stored text that the caller may read, and the rows that its translation goes with. */
export interface Original {
    text: string;
    language: string;
    source: { feedbackId?: string; messageId?: string; offerId?: string; rewardId?: string };
}

export async function threadText(
    db: Db,
    caller: Caller,
    feedbackId: string,
    { messageId, questionId }: { messageId?: string; questionId?: string }
): Promise<Original> {
    const feedback = await readableFeedback(db, caller, feedbackId);
    const source = { feedbackId: feedback.id, messageId };
    if (messageId !== undefined) {
        const message = await db
            .selectFrom('messages')
            .select(['text', 'language'])
            .where('feedbackId', '=', feedbackId)
            .where('id', '=', messageId)
            .executeTakeFirstOrThrow(notFound);
        return { ...message, source };
    }
    if (questionId === undefined) return { text: feedback.text, language: feedback.language, source };
    const asked = feedback.asked.find(({ id }) => id === questionId);
    const answer = feedback.answers[questionId];
    if (!asked || typeof answer !== 'string') notFound();
    return { text: answer, language: asked.answerLanguage ?? NO_LANGUAGE, source };
}

/** An offer shows to its business, and on its place while it is automatic. */
export async function offerTitle(db: Db, caller: Caller, offerId: string): Promise<Original> {
    const offer = await db
        .selectFrom('offers')
        .select(['title as text', 'language'])
        .where('id', '=', offerId)
        .where((eb) =>
            eb.or([
                worksAt(caller, 'offers.placeId'),
                eb.and([
                    eb('auto', '=', true),
                    eb('active', '=', true),
                    eb('placeId', 'in', visiblePlaces(db, caller).clearSelect().select('places.id'))
                ])
            ])
        )
        .executeTakeFirstOrThrow(notFound);
    return { ...offer, source: { offerId } };
}

/** A reward keeps the title that it was given with, and shows to its holder and its business. */
export async function rewardTitle(db: Db, caller: Caller, rewardId: string): Promise<Original> {
    const reward = await db
        .selectFrom('rewards')
        .select(['title as text', 'language'])
        .where('id', '=', rewardId)
        .where((eb) => eb('consumerId', '=', caller.id).or(worksAt(caller, 'rewards.placeId')))
        .executeTakeFirstOrThrow(notFound);
    return { ...reward, source: { rewardId } };
}
