import { durations, type Feedback, type RewardOffer, type RewardTerms } from '@quietword/contract';

/** The draft that holds what the last rating was promised. */
export const LAST_PROMISE = 'lastPromise';

export interface Promised {
    clientId: string;
    terms: RewardTerms;
}

export type RewardNews = 'unconfirmed' | 'already_rewarded' | 'sold_out' | 'changed' | 'too_late';

/** What a rating would earn. */
export function promiseOf(offer: RewardOffer | null): RewardTerms | undefined {
    if (!offer?.auto || offer.alreadyEarned) return undefined;
    const { title, description, kind, value, currency } = offer;
    return { title, description, kind, value, currency };
}

/** Why a rating has no reward, or another than the one that was shown. */
export function rewardNews(
    { withheldReward, rewards, createdAt }: Pick<Feedback, 'withheldReward' | 'rewards' | 'createdAt'>,
    promised: RewardTerms | undefined,
    now: number
): RewardNews | null {
    if (withheldReward === 'unconfirmed' && now - Date.parse(createdAt) >= durations.rewardClaimMs) return 'too_late';
    if (withheldReward) return withheldReward;
    if (!promised) return null;
    const given = rewards.find(({ automatic }) => automatic);
    if (!given) return 'sold_out';
    return (['title', 'kind', 'value', 'currency'] as const).every((term) => given[term] === promised[term])
        ? null
        : 'changed';
}
