import { type Reward, rewardStateAt } from '@quietword/contract';

import type { Row } from '../database/tables';

/** The state is not stored: it follows from the times, whenever the reward is read. */
export function toReward(row: Omit<Row<'rewards'>, 'clientId'>): Reward {
    const stored = row.redeemedAt ? 'redeemed' : row.expiredReason ? 'expired' : 'issued';
    return { ...row, state: rewardStateAt({ state: stored, expiresAt: row.expiresAt }, Date.now()) };
}
