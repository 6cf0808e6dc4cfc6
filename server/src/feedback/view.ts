import { photoUrl } from '../photos/url';
import { toReward } from '../rewards/view';

import type { FeedbackRow } from '../database/feedbackRows';
import type { Feedback } from '@quietword/contract';

/** A feedback as one reader may see it. Socket frames pass through no schema, so every field is named here. */
export function toFeedback(row: FeedbackRow, readerId: string): Feedback {
    const isAuthor = readerId === row.consumerId;
    return {
        id: row.id,
        clientId: row.clientId,
        version: row.version,
        placeId: row.placeId,
        placeName: row.placeName,
        placeLogoUrl: photoUrl(row.placeLogoId),
        consumerId: row.consumerId,
        consumerName: row.consumerName,
        score: row.score,
        answers: row.answers,
        asked: row.asked,
        opinionType: row.opinionType,
        text: row.text,
        language: row.language,
        phraseKeys: row.phraseKeys,
        photoUrl: photoUrl(row.photoId),
        recommend: row.recommend,
        consumerLat: isAuthor ? row.consumerLat : undefined,
        consumerLng: isAuthor ? row.consumerLng : undefined,
        state: row.state,
        needsReply: row.needsReply,
        waitingSince: row.needsReply ? row.unansweredSince : null,
        firstReplyAt: row.firstReplyAt,
        messageCount: row.messageCount,
        lastMessage: row.lastMessage,
        consumerReadSeq: row.consumerReadSeq,
        ownerReadSeq: row.ownerReadSeq,
        unreadCount: isAuthor ? row.consumerUnreadCount : readerId === row.ownerId ? row.ownerUnreadCount : 0,
        blockedByConsumer: row.blockedByConsumer,
        blockedByOwner: row.blockedByOwner,
        rewards: (row.rewards ?? []).map((reward) => {
            const { id, title, description, kind, value, currency, state, issuedAt, expiresAt } = toReward(reward);
            return { id, title, description, kind, value, currency, state, issuedAt, expiresAt };
        }),
        ratedAt: row.ratedAt,
        createdAt: row.createdAt,
        updatedAt: row.updatedAt
    };
}
