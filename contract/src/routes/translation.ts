import { idParams } from '../schemas/fields';
import { titleTranslationInput, translationInput, translationSchema, translatorSchema } from '../schemas/translation';
import { EVERY_ROLE, type Route } from './route';

export const translationRoutes = {
    getTranslator: {
        summary: "The languages that the operator's translator knows",
        method: 'GET',
        path: '/translator',
        access: 'anyone',
        reply: translatorSchema
    },
    translateFeedback: {
        summary: "A feedback's text, answer or message, by the operator's translator",
        method: 'POST',
        path: '/feedback/:id/translate',
        access: EVERY_ROLE,
        params: idParams,
        body: translationInput,
        reply: translationSchema
    },
    translateReward: {
        summary: "A reward's title, by the operator's translator",
        method: 'POST',
        path: '/rewards/:id/translate',
        access: EVERY_ROLE,
        params: idParams,
        body: titleTranslationInput,
        reply: translationSchema
    },
    translateOffer: {
        summary: "An offer's title, by the operator's translator",
        method: 'POST',
        path: '/offers/:id/translate',
        access: EVERY_ROLE,
        params: idParams,
        body: titleTranslationInput,
        reply: translationSchema
    }
} as const satisfies Record<string, Route>;
