import { asciiDigits } from './text';

import type { Reward, RewardState } from '../schemas/rewards';

/** For new codes. No 0, O, 1, I or L, and no B, G, S, U or Z, which pass for 8, 6, 5, V and 2. */
export const REWARD_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';

// Cyrillic, then Greek.
const FOREIGN_LETTERS = ['АВЕЗКМНРСТУХЅЈΑΒΕΖΗΚΜΝΡΤΥΧ', 'ABE3KMHPCTYXSJABEZHKMNPTYX'] as const;
const MISREAD_LETTERS = ['BGSUZ', '865V2'] as const;

function swapped(code: string, [from, to]: readonly [string, string]): string {
    return [...code].map((letter) => to[from.indexOf(letter)] ?? letter).join('');
}

export function plainRewardCode(typed: string): string {
    const code = asciiDigits(typed.normalize('NFKC')).replace(/[\s\p{Pd}\p{Cf}\u2212\u30fc]/gu, '');
    return swapped(code.toUpperCase(), FOREIGN_LETTERS);
}

/** As typed, since codes of earlier releases hold the misread letters too, and as it was probably meant. */
export function rewardCodeReadings(code: string): string[] {
    return [code, swapped(code, MISREAD_LETTERS)];
}

export function rewardStateAt(reward: Pick<Reward, 'state' | 'expiresAt'>, atMs: number): RewardState {
    return reward.state === 'issued' && Date.parse(reward.expiresAt) <= atMs ? 'expired' : reward.state;
}
