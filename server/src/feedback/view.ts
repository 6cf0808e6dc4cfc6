import { photoUrl } from '../photos/url';
import { toThreadReward } from '../rewards/view';

import type { FeedbackRow } from '../database/feedbackRows';
import type { Feedback, Side } from '@quietword/contract';

/** A feedback as one side may see it, or an operator, who is on neither. Socket frames pass through no schema, so every field is named here. */
export function toFeedback(row: FeedbackRow, side: Side | null): Feedback {
    const isAuthor = side === 'consumer';
    const isBusiness = side === 'business';
    const { spotKind, spotLabel, takenBy, takerName } = row;
    return {
        id: row.id,
        clientId: row.clientId,
        version: row.version,
        kind: row.kind,
        placeId: row.placeId,
        placeName: row.placeName,
        placeKind: row.placeKind,
        placeLogoUrl: photoUrl(row.placeLogoId),
        consumerId: row.consumerId,
        consumerName: row.consumerName,
        spot: spotKind && spotLabel ? { kind: spotKind, label: spotLabel } : null,
        score: row.score,
        answers: row.answers,
        asked: row.asked,
        opinionType: row.opinionType,
        text: row.text,
        language: row.language,
        phraseKeys: row.phraseKeys,
        photoUrl: photoUrl(row.photoId),
        recommend: row.recommend,
        consumerLat: isAuthor ? (row.consumerLat ?? undefined) : undefined,
        consumerLng: isAuthor ? (row.consumerLng ?? undefined) : undefined,
        state: row.state,
        isProblem: row.isProblem,
        latestProblem: row.latestProblem,
        urgent: row.urgent,
        needsReply: row.needsReply,
        waitingSince: row.needsReply ? row.unansweredSince : null,
        seenAt: row.seenAt,
        firstReplyAt: row.firstReplyAt,
        takenBy: takenBy && takerName !== null ? { userId: takenBy, displayName: takerName } : null,
        handledAt: row.handledAt,
        lines: row.shownLines,
        messageCount: row.messageCount,
        lastMessage: row.lastMessage,
        consumerReadSeq: row.consumerReadSeq,
        ownerReadSeq: row.ownerReadSeq,
        unreadCount: isAuthor ? row.consumerUnreadCount : isBusiness ? row.ownerUnreadCount : 0,
        unread: isAuthor ? row.unreadByConsumer : isBusiness && row.unreadByOwner,
        blockedByConsumer: row.blockedByConsumer,
        blockedByOwner: row.blockedByOwner,
        otherSideSuspended: isAuthor ? row.ownerSuspended : row.consumerSuspended,
        rewards: (row.rewards ?? []).map(toThreadReward),
        withheldReward: isAuthor ? row.withheldReward : null,
        ratedAt: row.ratedAt,
        createdAt: row.createdAt,
        movedAt: row.movedAt,
        updatedAt: row.updatedAt
    };
}
