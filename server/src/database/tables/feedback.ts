import type { Json, Time } from './columns';
import type { RewardTables } from './rewards';
import type { Answers, Feedback, FeedbackState, OpinionType } from '@quietword/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

/** A trigger raises `version` and sets `changed` and `updatedAt` on every update. */
interface FeedbackTable {
    id: Generated<string>;
    clientId: string;
    placeId: string;
    ownerId: string;
    consumerId: string;
    score: number;
    answers: Json<Answers>;
    asked: Json<Feedback['asked']>;
    opinionType: OpinionType;
    text: Generated<string>;
    language: Generated<string>;
    phraseKeys: Json<string[]>;
    photoId: string | null;
    recommend: boolean;
    consumerLat: number;
    consumerLng: number;
    state: Generated<FeedbackState>;
    /** Null while the last word is the owner's. */
    unansweredSince: Generated<Time | null>;
    firstReplyAt: Time | null;
    messageCount: Generated<number>;
    lastMessage: Json<Feedback['lastMessage']>;
    consumerReadSeq: Generated<number>;
    ownerReadSeq: Generated<number>;
    consumerUnreadCount: Generated<number>;
    ownerUnreadCount: Generated<number>;
    needsReply: GeneratedAlways<boolean>;
    unreadByOwner: GeneratedAlways<boolean>;
    version: Generated<number>;
    /** The transaction that last changed it. */
    changed: Generated<number>;
    ratedAt: Generated<Time>;
    createdAt: Generated<Time>;
    updatedAt: Generated<Time>;
}

export interface FeedbackTables {
    syncEpoch: { epoch: string; cluster: string };
    feedback: FeedbackTable;
    feedbackViews: FeedbackTable & {
        placeName: string;
        placeLogoId: string | null;
        consumerName: string;
        blockedByConsumer: boolean;
        blockedByOwner: boolean;
        rewards: Omit<Selectable<RewardTables['rewards']>, 'clientId'>[] | null;
    };
    deletedFeedback: {
        id: string;
        clientId: string;
        placeId: string;
        ownerId: string | null;
        consumerId: string | null;
        ratedAt: Time;
        rewardRedeemed: Generated<boolean>;
        changed: Generated<number>;
    };
    /** Kept by triggers on `feedback`. `scopeId` is a place's id, or the owner's for all their places. */
    outcomes: {
        ownerId: string;
        scopeId: string;
        dayStart: Time;
        band: number;
        count: number;
        resolvedCount: number;
        waitMsSum: number;
    };
    blocks: { consumerId: string; placeId: string; byConsumer: Generated<boolean>; byOwner: Generated<boolean> };
    messages: {
        id: Generated<string>;
        clientId: string;
        feedbackId: string;
        seq: number;
        senderId: string;
        text: string;
        language: string;
        phraseKey: string | null;
        sentAt: Generated<Time>;
        readAt: Time | null;
    };
}
