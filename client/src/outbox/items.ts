import type { FailureCode } from '../api/ApiError';
import type { CallInput, MessageInput, RatingInput } from '@quietword/contract';

// These shapes are stored on the device. See the outbox's version in storage/collection.ts before changing them.

export interface OutgoingRating {
    kind: 'rating';
    clientId: string;
    placeName: string;
    rating: Omit<RatingInput, 'clientId' | 'ageMs'>;
    /** The photo on this device, until it has been uploaded. */
    photoUri: string | null;
}

export interface OutgoingMessage {
    kind: 'message';
    clientId: string;
    message: Omit<MessageInput, 'clientId'>;
    /** Marks the feedback resolved once the message has arrived. */
    resolves?: boolean;
}

export interface OutgoingCall {
    kind: 'call';
    clientId: string;
    placeId: string;
    placeName: string;
    call: Omit<CallInput, 'clientId'>;
    photoUri: string | null;
}

/** What is left of a rating or a call once its words have arrived. It keeps their `clientId`. */
export interface OutgoingPhoto {
    kind: 'photo';
    clientId: string;
    feedbackId: string;
    placeName: string;
    photoUri: string;
    /** Set once it has been uploaded. */
    photoId?: string;
}

export type OutgoingFeedback = OutgoingRating | OutgoingCall;
export type Outgoing = OutgoingFeedback | OutgoingMessage | OutgoingPhoto;

export type Queued<Kind extends Outgoing = Outgoing> = Kind & {
    /** By the device's clock. Only differences are used. */
    queuedAt: number;
    order: number;
    /** Set once the server has refused it for good, or it has run out of time. Until then it is waiting. */
    failure?: { code: FailureCode; feedbackId?: string };
};

export function isFeedback(item: Queued): item is Queued<OutgoingFeedback> {
    return item.kind === 'rating' || item.kind === 'call';
}

/** Items with the same key go in the order written. Those with different keys never wait for each other. */
export function queueKeyOf(item: Outgoing): string {
    switch (item.kind) {
        case 'message':
            return `thread ${item.message.feedbackId}`;
        case 'rating':
            return `rating ${item.rating.placeId}`;
        case 'call':
            return `call ${item.placeId}`;
        case 'photo':
            return `photo ${item.feedbackId}`;
    }
}

/** The photo that is still to be sent, now that the item's words have become this feedback. */
export function photoAfter(item: Queued<OutgoingFeedback>, feedbackId: string): Queued<OutgoingPhoto> | undefined {
    const { clientId, placeName, photoUri, queuedAt, order } = item;
    // Earlier releases uploaded first, and stored the photo's id in the rating.
    if (photoUri === null || (item.kind === 'rating' && item.rating.photoId)) return undefined;
    return { kind: 'photo', clientId, feedbackId, placeName, photoUri, queuedAt, order };
}
