import * as z from 'zod';

import { textLimits } from '../limits';
import { clientIdInput, idInput, languageInput, phraseKeyInput, requiredText, time } from './fields';

export const messageSchema = z.object({
    id: z.string(),
    clientId: z.string(),
    feedbackId: z.string(),
    /** Its place in the thread, from 1 and without gaps. As a `cursor`, it gives the page before that message. */
    seq: z.number(),
    senderId: z.string(),
    text: z.string(),
    language: z.string(),
    phraseKey: z.string().nullable(),
    sentAt: time,
    readAt: time.nullable()
});
export type Message = z.infer<typeof messageSchema>;

export const messageInput = z.object({
    feedbackId: idInput,
    clientId: clientIdInput,
    text: requiredText(textLimits.message),
    languageHint: languageInput.optional(),
    phraseKey: phraseKeyInput.nullish()
});
export type MessageInput = z.input<typeof messageInput>;

export const readInput = z.object({ feedbackId: idInput, upTo: idInput });
