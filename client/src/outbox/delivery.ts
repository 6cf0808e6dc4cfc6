import { ApiError, failedWith } from '../api/ApiError';
import { type Cache, keepFeedback } from '../sync/cache';
import { type OutgoingFeedback, type OutgoingMessage, type OutgoingPhoto, photoAfter, type Queued } from './items';

import type { Call } from '../api/client';
import type { Connection } from '../connection/connection';
import type { Threads } from '../sync/threads';
import type { Attempt, Deliver } from './outbox';
import type { RatingResult } from '@quietword/contract';

export interface PhotoFiles {
    /** The multipart body for a photo, or null when the file is gone. */
    formOf(uri: string): Promise<FormData | null>;
    discard(uri: string): void;
}

/** What the server answered to a rating or a call. */
export type Receipt = { feedbackId: string } & Partial<Omit<RatingResult, 'feedback'>>;

interface DeliveryOptions {
    call: Call;
    request: Connection['request'];
    cache: Cache;
    threads: Threads;
    photos: PhotoFiles;
    onReceipt: (clientId: string, receipt: Receipt) => void;
}

/** How each kind of outbox item reaches the server. */
export function createDelivery({ call, request, cache, threads, photos, onReceipt }: DeliveryOptions): Deliver {
    async function deliverFeedback(item: Queued<OutgoingFeedback>, { ageMs }: Attempt): Promise<Queued | undefined> {
        const stamp = { clientId: item.clientId, ageMs: ageMs() };
        const { feedback, ...outcome } =
            item.kind === 'rating'
                ? await call('submitFeedback', { body: { ...item.rating, ...stamp } })
                : await call('submitCall', { body: { ...item.call, ...stamp } });
        onReceipt(item.clientId, { ...outcome, feedbackId: feedback.id });
        keepFeedback(cache, [feedback]);
        return photoAfter(item, feedback.id);
    }

    async function deliverPhoto(item: Queued<OutgoingPhoto>, { save }: Attempt): Promise<void> {
        let { photoId } = item;
        if (photoId === undefined) {
            const form = await photos.formOf(item.photoUri);
            if (!form) throw new ApiError('invalid');
            photoId = (await call('uploadPhoto', { form })).id;
            await save({ ...item, photoId });
        }
        const params = { id: item.feedbackId };
        const feedback = await call('attachPhoto', { params, body: { photoId } }).catch(async (error: unknown) => {
            // Another tab may have sent the same photo meanwhile, and then nothing was left out.
            const current = failedWith(error, 'locked') && (await call('getFeedback', { params }));
            if (current && current.photoUrl !== null) return current;
            throw error;
        });
        keepFeedback(cache, [feedback]);
    }

    async function deliverMessage({ clientId, message, resolves }: Queued<OutgoingMessage>): Promise<void> {
        await threads.receive(await request('message:send', { ...message, clientId }));
        if (resolves) await threads.act('resolveFeedback', message.feedbackId);
    }

    return (item, attempt) => {
        if (item.kind === 'message') return deliverMessage(item);
        return item.kind === 'photo' ? deliverPhoto(item, attempt) : deliverFeedback(item, attempt);
    };
}
