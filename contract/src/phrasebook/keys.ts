import accounts from './en/accounts.json';
import alerts from './en/alerts.json';
import phrases from './en/phrases.json';

import type { OpinionType } from '../rules/feedbackStates';
import type { QuestionType } from '../rules/placeKinds';

const english = { ...phrases, ...alerts, ...accounts };

export type PhraseKey = keyof typeof english;
export type Phrasebook = Record<PhraseKey, string>;

export const englishPhrasebook: Phrasebook = english;

export function isPhraseKey(key: string | null | undefined): key is PhraseKey {
    return typeof key === 'string' && Object.hasOwn(english, key);
}

/** The keys of one group, such as `guest` or `problem`, in the phrasebook's order. */
export function phraseGroup(group: 'reply' | 'guest' | 'problem' | 'compliment'): PhraseKey[] {
    return (Object.keys(english) as PhraseKey[]).filter((key) => key.startsWith(`${group}.`));
}

/** The manager's ready replies, likeliest first. */
export const repliesByOpinion: Record<OpinionType, PhraseKey[]> = {
    praise: ['reply.glad', 'reply.thanks', 'reply.tellTeam', 'reply.seeYou'],
    suggestion: ['reply.goodIdea', 'reply.thanks', 'reply.details', 'reply.tellTeam'],
    criticism: ['reply.sorry', 'reply.thanks', 'reply.details', 'reply.fixing', 'reply.coming'],
    complaint: ['reply.coming', 'reply.sorry', 'reply.where', 'reply.details', 'reply.fixing', 'reply.replace']
};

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
