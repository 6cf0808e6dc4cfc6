import type { OfferKind } from '@quietword/contract';

export interface RewardColumns {
    offers: { kind: OfferKind };
    rewards: { kind: OfferKind; expiredReason: 'place_closed' | null };
}
