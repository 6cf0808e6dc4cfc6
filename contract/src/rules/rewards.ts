import { asciiDigits } from './text';

import type { Reward, RewardState } from '../schemas/rewards';

/** For new codes. No 0, O, 1, I or L, and no B, G, S, U or Z, which pass for 8, 6, 5, V and 2. */
export const REWARD_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';

export function plainRewardCode(typed: string): string {
    return asciiDigits(typed.normalize('NFKC'))
        .replace(/[\s\p{Pd}\p{Cf}\u2212\u30fc]/gu, '')
        .toUpperCase();
}

export function rewardStateAt(reward: Pick<Reward, 'state' | 'expiresAt'>, atMs: number): RewardState {
    return reward.state === 'issued' && Date.parse(reward.expiresAt) <= atMs ? 'expired' : reward.state;
}
