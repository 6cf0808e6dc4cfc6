import * as z from 'zod';

import { textLimits } from '../limits';
import { sides } from '../rules/feedbackStates';
import { clientIdInput, idInput, languageInput, phraseKeyInput, requiredText, time } from './fields';
import { spotCodeInput } from './spots';

const LARGEST_PHRASE_VALUE = 9999;

export const messageSchema = z.object({
    id: z.string(),
    clientId: z.string(),
    feedbackId: z.string(),
    /** Its place in the thread, from 1 and without gaps. As a `cursor`, it gives the page before that message. */
    seq: z.number(),
    senderId: z.string(),
    side: z.enum(sides),
    /** Null for a guest, and once the writer's account is deleted. */
    senderName: z.string().nullable(),
    text: z.string(),
    language: z.string(),
    phraseKey: z.string().nullable(),
    phraseValue: z.number().nullable(),
    sentAt: time,
    readAt: time.nullable()
});
export type Message = z.infer<typeof messageSchema>;

export const messageInput = z.object({
    feedbackId: idInput,
    clientId: clientIdInput,
    text: requiredText(textLimits.message),
    languageHint: languageInput.optional(),
    phraseKey: phraseKeyInput.nullish(),
    phraseValue: z.int().min(0).max(LARGEST_PHRASE_VALUE).nullish(),
    // These two are the consumer's "Something else is wrong": it reopens a resolved thread, and moves it to the spot.
    reopen: z.boolean().optional(),
    spotCode: spotCodeInput.nullish()
});
export type MessageInput = z.input<typeof messageInput>;

export const readInput = z.object({ feedbackId: idInput, upTo: idInput });
