import {
    type Answer,
    type Answers,
    type Feedback,
    isPhraseKey,
    isProblemPhrase,
    isUrgentPhrase,
    NO_LANGUAGE,
    type QuestionType,
    type Wording
} from '@quietword/contract';

import { prepared } from '../database/queries';
import { invalid } from '../http/errors';

import type { Db, Row } from '../database/tables';
import type { LanguageDetector } from '../language/detector';

/** Tags a text with its language. */
type Tagger = (text: string) => Promise<string>;

const ANSWER_TYPES: Record<QuestionType, string> = { stars: 'number', yesno: 'boolean', text: 'string' };

// Retired questions count too: the consumer may have answered before the manager's edit.
const findQuestions = prepared<Wording, [placeId: string, ids: string[]]>(`
    select id, text, type, phrase_key, language from questions
    where place_id = $1 and id::text = any ($2) order by "order", id
`);

export function taggerFor(detect: LanguageDetector, hint: string): Tagger {
    return async (text) => (text === '' ? NO_LANGUAGE : detect(text, hint));
}

/** What phrases that were sent together say is wrong. A newer app's problem counts as one, but is in no report. */
export function problemsIn(
    phraseKeys: string[]
): Pick<Row<'feedback'>, 'problemKeys' | 'latestProblem' | 'holdsUrgent'> {
    const problems = [...new Set(phraseKeys.filter(isProblemPhrase))];
    const urgent = problems.find(isUrgentPhrase);
    return {
        problemKeys: problems.filter(isPhraseKey),
        latestProblem: urgent ?? problems[0] ?? null,
        holdsUrgent: urgent !== undefined
    };
}

function isBlank(answer: Answer): boolean {
    return typeof answer === 'string' && answer.trim() === '';
}

/** Checks each answer against its question, and records the wording that was asked. A blank text is no answer. */
export async function readAnswers(
    db: Db,
    placeId: string,
    given: Answers,
    tag: Tagger
): Promise<Pick<Feedback, 'answers' | 'asked'>> {
    const entries = Object.entries(given).filter(([, answer]) => !isBlank(answer));
    const answers = Object.fromEntries(entries);
    const questions = entries.length > 0 ? await findQuestions(db, placeId, Object.keys(answers)) : [];

    for (const [id, answer] of entries) {
        const question = questions.find((candidate) => candidate.id === id);
        if (question && typeof answer === ANSWER_TYPES[question.type]) continue;
        const words = question ? `must be a ${ANSWER_TYPES[question.type]}` : 'is not a question of this place';
        throw invalid({ field: `answers.${id}`, reason: 'not_allowed' }, words);
    }

    const asked = questions.map(async (question) => {
        const answer = answers[question.id];
        return { ...question, answerLanguage: typeof answer === 'string' ? await tag(answer) : null };
    });
    return { answers, asked: await Promise.all(asked) };
}
