import { type Reward, rewardStateAt } from '@quietword/contract';

export interface WalletEntry {
    id: string;
    reward: Reward;
    isUsable: boolean;
    /** Beside another of the same place, a scanner could spend the wrong one. */
    isScannable: boolean;
}

/** The usable rewards first, and otherwise in the order given. */
export function walletEntries(rewards: Reward[], now: number): WalletEntry[] {
    const usable = new Set(rewards.filter((reward) => rewardStateAt(reward, now) === 'issued' && !reward.paused));
    const counts = new Map<string | null, number>();
    for (const { placeId } of usable) counts.set(placeId, (counts.get(placeId) ?? 0) + 1);
    return [...new Set([...usable, ...rewards])].map((reward) => {
        const isUsable = usable.has(reward);
        return { id: reward.id, reward, isUsable, isScannable: isUsable && counts.get(reward.placeId) === 1 };
    });
}
