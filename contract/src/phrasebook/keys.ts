import accounts from './en/accounts.json';
import alerts from './en/alerts.json';
import phrases from './en/phrases.json';
import { withIngredientPhrases } from './ingredients';

import type { QuestionType } from '../rules/placeKinds';

/** What is translated. A text with a count has its other plural forms beside it, as `key_one`, `key_few` and so on. */
export const englishPhrases = { ...phrases, ...alerts, ...accounts };

const english = withIngredientPhrases(englishPhrases);

export type PhraseKey = keyof typeof english;
export type Phrasebook = Record<PhraseKey, string>;

export const englishPhrasebook: Phrasebook = english;

export function isPhraseKey(key: string | null | undefined): key is PhraseKey {
    return typeof key === 'string' && Object.hasOwn(english, key);
}

export const questionBank = {
    'question.service': 'stars',
    'question.staff': 'stars',
    'question.speed': 'stars',
    'question.cleanliness': 'stars',
    'question.food': 'stars',
    'question.quality': 'stars',
    'question.value': 'stars',
    'question.atmosphere': 'stars',
    'question.organisation': 'stars',
    'question.found': 'yesno',
    'question.clear': 'yesno',
    'question.accessible': 'yesno',
    'question.firstVisit': 'yesno',
    'question.comeBack': 'yesno',
    'question.best': 'text',
    'question.improve': 'text'
} as const satisfies Partial<Record<PhraseKey, QuestionType>>;
