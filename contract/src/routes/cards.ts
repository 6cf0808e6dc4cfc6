import { cardQuery, cardSchema } from '../schemas/cards';
import { BUSINESS, type Route } from './route';

export const cardRoutes = {
    getCard: {
        summary: "What a card leads to, by its place's id or its spot's code",
        method: 'GET',
        path: '/card',
        access: 'anyone',
        query: cardQuery,
        reply: cardSchema
    },
    previewCard: {
        summary: "A card of the caller's own place, which is shown whatever its state",
        method: 'GET',
        path: '/card/preview',
        access: BUSINESS,
        query: cardQuery,
        reply: cardSchema
    }
} as const satisfies Record<string, Route>;
