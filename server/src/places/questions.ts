import { limits, type Question, type RouteInput, writtenLanguage } from '@quietword/contract';

import { lockManagedPlace } from '../access/places';
import { transact } from '../database/queries';
import { ApiError, invalid, notFound } from '../http/errors';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

type Questionnaire = RouteInput<'setQuestions'>['body'];
type Wanted = Questionnaire['questions'][number];

const MOST_STORED = limits.questionsPerPlace + limits.retiredQuestionsPerPlace;

export function activeQuestions(db: Db, placeIds: string[]): Promise<Question[]> {
    return db
        .selectFrom('questions')
        .selectAll()
        .where('placeId', 'in', placeIds)
        .where('active', '=', true)
        .orderBy('order')
        .execute();
}

function asksTheSame(stored: Question, { text, type, phraseKey }: Wanted): boolean {
    return stored.text === text && stored.type === type && (phraseKey === undefined || stored.phraseKey === phraseKey);
}

/**
 * For each wanted question, the stored one that it continues. A reworded question continues none, so that answers
 * keep their wording. Matching by wording too makes a repeated request change nothing, and gives a question that is
 * asked again its earlier answers.
 */
function continued(stored: Question[], wanted: Wanted[]): (Question | undefined)[] {
    const byId = wanted.map((question, index) => {
        if (question.id === undefined) return undefined;
        if (wanted.findIndex(({ id }) => id === question.id) < index) {
            throw invalid({ field: `questions.${index}.id`, reason: 'not_allowed' }, 'is given twice');
        }
        const named = stored.find(({ id }) => id === question.id) ?? notFound();
        return asksTheSame(named, question) ? named : undefined;
    });
    const unclaimed = stored
        .filter((question) => !byId.includes(question))
        .sort((a, b) => Number(b.active) - Number(a.active));
    return wanted.map((question, index) => {
        if (byId[index]) return byId[index];
        const twin = unclaimed.findIndex((candidate) => asksTheSame(candidate, question));
        return twin === -1 ? undefined : unclaimed.splice(twin, 1)[0];
    });
}

/** A request that would change nothing passes, as it may be a repeat after a lost reply. */
function checkUpToDate(stored: Question[], kept: (Question | undefined)[], basedOn?: string[]): void {
    const current = stored.filter(({ active }) => active).map(({ id }) => id);
    const isCurrent = (ids: (string | undefined)[]): boolean => JSON.stringify(ids) === JSON.stringify(current);
    if (basedOn && !isCurrent(basedOn) && !isCurrent(kept.map((question) => question?.id)))
        throw new ApiError('outdated');
}

export async function setQuestions(
    { db, detectLanguage }: Services,
    owner: Caller,
    placeId: string,
    { questions: wanted, basedOn }: Questionnaire
): Promise<Question[]> {
    const tagged = await Promise.all(
        wanted.map(async ({ text, type, phraseKey }, order) => {
            const language = phraseKey ? writtenLanguage(owner.language) : await detectLanguage(text, owner.language);
            return { placeId, order, text, type, phraseKey, language };
        })
    );
    return transact(db, async (trx) => {
        await lockManagedPlace(trx, owner, placeId);
        const stored = await trx
            .selectFrom('questions')
            .selectAll()
            .where('placeId', '=', placeId)
            .orderBy('order')
            .execute();
        const kept = continued(stored, wanted);
        checkUpToDate(stored, kept, basedOn);
        const added = kept.filter((question) => !question).length;
        if (added > 0 && stored.length + added > MOST_STORED) {
            throw new ApiError('limit_reached', {
                message: `A place keeps ${MOST_STORED} questions at most, retired ones too.`
            });
        }
        await trx
            .updateTable('questions')
            .set({ active: false })
            .where('placeId', '=', placeId)
            .where('active', '=', true)
            .execute();
        if (tagged.length === 0) return [];
        await trx
            .insertInto('questions')
            .values(tagged.map((question) => ({ ...question, id: kept[question.order]?.id })))
            .onConflict((conflict) =>
                conflict.column('id').doUpdateSet((eb) => ({ active: true, order: eb.ref('excluded.order') }))
            )
            .execute();
        return activeQuestions(trx, [placeId]);
    });
}
