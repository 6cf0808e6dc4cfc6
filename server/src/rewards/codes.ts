import { randomInt } from 'node:crypto';

import { limits, REWARD_CODE_ALPHABET } from '@quietword/contract';

/** Random, not unique: the caller tries another when the database already holds it. */
export function newRewardCode(): string {
    let code = '';
    while (code.length < limits.rewardCodeLength) {
        code += REWARD_CODE_ALPHABET.charAt(randomInt(REWARD_CODE_ALPHABET.length));
    }
    return code;
}
