import type { Time } from './columns';
import type { OfferKind } from '@quietword/contract';
import type { Generated } from 'kysely';

export interface RewardTables {
    offers: {
        id: Generated<string>;
        clientId: string | null;
        placeId: string;
        title: string;
        description: Generated<string>;
        kind: OfferKind;
        value: Generated<number>;
        currency: string | null;
        expiryDays: number;
        stock: number | null;
        auto: boolean;
        active: Generated<boolean>;
        createdAt: Generated<Time>;
    };
    rewards: {
        id: Generated<string>;
        clientId: string | null;
        offerId: string | null;
        feedbackId: string | null;
        consumerId: string;
        placeId: string | null;
        placeName: string;
        code: string;
        automatic: boolean;
        title: string;
        description: string;
        kind: OfferKind;
        value: number;
        currency: string | null;
        issuedAt: Generated<Time>;
        expiresAt: Time;
        redeemedAt: Time | null;
        expiredReason: 'place_closed' | null;
    };
}
