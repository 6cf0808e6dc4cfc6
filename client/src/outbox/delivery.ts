import { ApiError } from '../api/ApiError';
import { type Cache, keepFeedback } from '../sync/cache';

import type { Call } from '../api/client';
import type { Connection } from '../connection/connection';
import type { Threads } from '../sync/threads';
import type { OutgoingMessage, OutgoingRating, Queued } from './items';
import type { Attempt } from './outbox';
import type { Reward } from '@quietword/contract';

export interface PhotoFiles {
    /** The multipart body for a photo, or null when the file is gone. */
    formOf(uri: string): Promise<FormData | null>;
    discard(uri: string): void;
}

interface DeliveryOptions {
    call: Call;
    request: Connection['request'];
    cache: Cache;
    threads: Threads;
    photos: PhotoFiles;
    onReward: (clientId: string, reward: Reward) => void;
    onPhotoLeftOut: (placeName: string) => void;
}

/** How each kind of outbox item reaches the server. */
export function createDelivery(options: DeliveryOptions): (item: Queued, attempt: Attempt) => Promise<void> {
    const { call, request, cache, threads, photos, onReward, onPhotoLeftOut } = options;

    async function upload(uri: string): Promise<string | undefined> {
        const form = await photos.formOf(uri);
        try {
            return form ? (await call('uploadPhoto', { form })).id : undefined;
        } catch (error) {
            // A photo that the server refuses must not cost the words.
            if (error instanceof ApiError && !error.isTransient) return undefined;
            throw error;
        }
    }

    async function deliverRating(item: Queued<OutgoingRating>, { ageMs, save }: Attempt): Promise<void> {
        let { rating } = item;
        if (item.photoUri !== null && !rating.photoId) {
            rating = { ...rating, photoId: await upload(item.photoUri) };
            await save({ ...item, rating });
        }
        const body = { ...rating, clientId: item.clientId, ageMs: ageMs() };
        const { feedback, reward } = await call('submitFeedback', { body });
        if (reward) onReward(item.clientId, reward);
        if (item.photoUri !== null && feedback.photoUrl === null) onPhotoLeftOut(item.placeName);
        keepFeedback(cache, [feedback]);
    }

    async function deliverMessage({ clientId, message, resolves }: Queued<OutgoingMessage>): Promise<void> {
        await threads.receive(await request('message:send', { ...message, clientId }));
        if (resolves) keepFeedback(cache, [await call('resolveFeedback', { params: { id: message.feedbackId } })]);
    }

    return (item, attempt) => (item.kind === 'rating' ? deliverRating(item, attempt) : deliverMessage(item));
}
