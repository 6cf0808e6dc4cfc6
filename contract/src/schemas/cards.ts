import * as z from 'zod';

import { failsAs } from '../errors';
import { placeDetailSchema } from './places';
import { spotNameSchema } from './spots';

export const cardQuery = z
    .object({ placeId: z.string().max(100).optional(), code: z.string().max(100).optional() })
    .refine(({ placeId, code }) => (placeId === undefined) !== (code === undefined), {
        ...failsAs('required'),
        path: ['code']
    });
export type CardQuery = z.infer<typeof cardQuery>;

export const cardSchema = z.object({
    state: z.enum(['open', 'upcoming', 'ended', 'closed', 'pending', 'suspended', 'revoked', 'unknown']),
    /** Only while the place is public. Its owner and its figures are left blank. */
    place: placeDetailSchema.nullable(),
    spot: spotNameSchema.extend({ code: z.string() }).nullable()
});
export type Card = z.infer<typeof cardSchema>;

/** One language's words, by their dotted keys. */
export interface CardTexts {
    texts: Record<string, string>;
    phrasebook: Record<string, string>;
}

/** What the server knows of one visit to a card's address. */
export interface CardVisit {
    query: CardQuery;
    card: Card;
    /** From `?lang=`, or from an earlier choice. */
    chosenLanguage: string | null;
    /** From `Accept-Language`, most wanted first. */
    deviceLanguages: string[];
}

/** The module that the card page's build leaves for the server. */
export interface CardRenderer {
    /** The one script inside the page, which its content security policy has to name. */
    inlineScript: string;
    render(visit: CardVisit): string;
}

export const CARD_RENDERER_FILE = 'card/prerender.cjs';

/** Holds the language that a guest chose, so that their next card comes in it. */
export const LANGUAGE_COOKIE = 'quietword.language';
