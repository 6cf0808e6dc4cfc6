import * as z from 'zod';

import { failsAs } from '../errors';
import { textLimits } from '../limits';
import { fitsPhrase } from '../phrasebook/kinds';
import { sides } from '../rules/feedbackStates';
import { clientIdInput, idInput, languageInput, phraseKeyInput, requiredText, time } from './fields';
import { spotCodeInput } from './spots';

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

export const messageInput = z
    .object({
        feedbackId: idInput,
        clientId: clientIdInput,
        text: requiredText(textLimits.message),
        languageHint: languageInput.optional(),
        phraseKey: phraseKeyInput.nullish(),
        phraseValue: z.int32().min(0).nullish(),
        // These two are the consumer's "Something else is wrong": it reopens a resolved thread, and moves it to the spot.
        reopen: z.boolean().optional(),
        spotCode: spotCodeInput.nullish()
    })
    .refine(({ phraseKey, phraseValue }) => fitsPhrase(phraseKey, phraseValue), {
        ...failsAs('not_allowed'),
        path: ['phraseValue']
    });
export type MessageInput = z.input<typeof messageInput>;

export const readInput = z.object({ feedbackId: idInput, upTo: idInput });
