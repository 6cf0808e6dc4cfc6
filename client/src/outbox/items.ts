import type { FailureCode } from '../api/ApiError';
import type { MessageInput, RatingInput } from '@quietword/contract';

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

export type Outgoing = OutgoingRating | OutgoingMessage;

export type Queued<Kind extends Outgoing = Outgoing> = Kind & {
    /** By the device's clock. Only differences are used. */
    queuedAt: number;
    order: number;
    /** Set once the server has refused it for good, or a rating has run out of time. Until then it is waiting. */
    failure?: { code: FailureCode; feedbackId?: string };
};
