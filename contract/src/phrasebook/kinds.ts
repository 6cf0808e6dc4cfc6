import { ingredientPhrases } from './ingredients';

import type { PhraseKey } from './keys';

export const emergencyPhrases: PhraseKey[] = [
    'problem.allergy',
    'problem.medical',
    'problem.fainted',
    'problem.lostChild',
    'problem.harassed',
    'problem.fire',
    'problem.trapped',
    'problem.hazard',
    'problem.unsafe'
];

/** Health and safety. A declared allergy is among them, since the kitchen must know before it serves. */
export const urgentPhrases: PhraseKey[] = [...emergencyPhrases, ...ingredientPhrases('allergy')];

export const moneyPhrases: PhraseKey[] = [
    'reply.correctBill',
    'reply.refundExtra',
    'reply.replace',
    'reply.exchange',
    'reply.noCharge',
    'reply.refund'
];

export function isUrgentPhrase(key: string | null | undefined): boolean {
    return urgentPhrases.includes(key as PhraseKey);
}

/** Every urgent phrase is a problem too. */
export function isProblemPhrase(key: string | null | undefined): boolean {
    return key?.startsWith('problem.') || isUrgentPhrase(key);
}

/** A promise that costs the business something, which it confirms before it is sent. */
export function isMoneyPhrase(key: string | null | undefined): boolean {
    return moneyPhrases.includes(key as PhraseKey);
}

export const phraseValueRanges = {
    minutes: { least: 1, most: 999 },
    hour: { least: 0, most: 23 },
    number: { least: 0, most: 99_999 }
} as const;
export type PhraseValueKind = keyof typeof phraseValueRanges;

const VALUE_KINDS = new Map<string | null | undefined, PhraseValueKind>([
    ['reply.inMinutes', 'minutes'],
    ['reply.toCounter', 'number'],
    ['reply.stayUntil', 'hour'],
    ['reply.comeAt', 'hour'],
    ['guest.atTable', 'number'],
    ['guest.inRoom', 'number'],
    ['guest.atSeat', 'number'],
    ['guest.age', 'number'],
    ['guest.waited', 'minutes'],
    ['guest.checkOutAt', 'hour']
] satisfies [PhraseKey, PhraseValueKind][]);

/** What a phrase's `phraseValue` is, or null when it takes none. */
export function phraseValueKind(key: string | null | undefined): PhraseValueKind | null {
    return VALUE_KINDS.get(key) ?? null;
}

export function takesValue(key: string | null | undefined): boolean {
    return VALUE_KINDS.has(key);
}

/** False when a phrase that takes a value lacks one in its range. */
export function fitsPhrase(key: string | null | undefined, value: number | null | undefined): boolean {
    const kind = phraseValueKind(key);
    if (kind === null) return true;
    const { least, most } = phraseValueRanges[kind];
    return typeof value === 'number' && Number.isInteger(value) && value >= least && value <= most;
}

/** Whether a phrase needs its number, or a confirmation, before it is sent. */
export function needsStep(key: PhraseKey): boolean {
    return phraseValueKind(key) !== null || isMoneyPhrase(key);
}
