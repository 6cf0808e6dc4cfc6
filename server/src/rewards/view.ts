import { type Reward, rewardStateAt, type ThreadReward } from '@quietword/contract';

import type { Row } from '../database/tables';

/** What `reward_json` gives. */
export type RewardRow = Omit<Row<'rewards'>, 'clientId' | 'stockVersion' | 'redeemedBy'>;

/** The state is not stored: it follows from the times, whenever the reward is read. */
export function toReward(row: RewardRow): Reward {
    const stored = row.redeemedAt ? 'redeemed' : row.expiredReason ? 'expired' : 'issued';
    return { ...row, state: rewardStateAt({ state: stored, expiresAt: row.expiresAt }, Date.now()) };
}

/** Without the code. Socket frames pass through no schema, so every field is named here. */
export function toThreadReward(row: RewardRow): ThreadReward {
    const { id, title, description, language, kind, value, currency, state, issuedAt, expiresAt } = toReward(row);
    return {
        id,
        title,
        description,
        language,
        kind,
        value,
        currency,
        state,
        issuedAt,
        expiresAt,
        automatic: row.automatic
    };
}
