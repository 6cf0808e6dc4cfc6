import {
    feedbackChangeInput,
    feedbackListSchema,
    feedbackQuery,
    feedbackSchema,
    inboxSummaryQuery,
    inboxSummarySchema,
    ratingInput,
    ratingResultSchema
} from '../schemas/feedback';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { messageSchema } from '../schemas/messages';
import { BUSINESS, CONSUMER, EVERY_ROLE, PARTIES, type Route } from './route';

export const feedbackRoutes = {
    submitFeedback: {
        summary: 'Rate a place; a repeated clientId gets 200 and the first result',
        method: 'POST',
        path: '/feedback',
        access: CONSUMER,
        body: ratingInput,
        reply: ratingResultSchema,
        status: 201
    },
    listFeedback: {
        summary: "The caller's feedback, or what changed since a sync token",
        method: 'GET',
        path: '/feedback',
        access: EVERY_ROLE,
        query: feedbackQuery,
        reply: feedbackListSchema
    },
    getFeedback: {
        summary: 'One feedback; changes nothing',
        method: 'GET',
        path: '/feedback/:id',
        access: EVERY_ROLE,
        params: idParams,
        reply: feedbackSchema
    },
    changeFeedback: {
        summary: 'Edit feedback while it is new',
        method: 'PATCH',
        path: '/feedback/:id',
        access: CONSUMER,
        params: idParams,
        body: feedbackChangeInput,
        reply: feedbackSchema
    },
    deleteFeedback: {
        summary: 'Delete feedback while it is new',
        method: 'DELETE',
        path: '/feedback/:id',
        access: CONSUMER,
        params: idParams,
        status: 204
    },
    openFeedback: {
        summary: 'Mark it seen',
        method: 'POST',
        path: '/feedback/:id/open',
        access: BUSINESS,
        params: idParams,
        reply: feedbackSchema
    },
    resolveFeedback: {
        summary: 'Mark it resolved',
        method: 'POST',
        path: '/feedback/:id/resolve',
        access: CONSUMER,
        params: idParams,
        reply: feedbackSchema
    },
    reopenFeedback: {
        summary: 'Reopen resolved feedback',
        method: 'POST',
        path: '/feedback/:id/reopen',
        access: PARTIES,
        params: idParams,
        reply: feedbackSchema
    },
    listMessages: {
        summary: 'Messages: the newest page first, each page oldest first',
        method: 'GET',
        path: '/feedback/:id/messages',
        access: EVERY_ROLE,
        params: idParams,
        query: pageQuery,
        reply: pageOf(messageSchema)
    },
    block: {
        summary: 'Stop messages between this consumer and this place',
        method: 'PUT',
        path: '/feedback/:id/block',
        access: PARTIES,
        params: idParams,
        reply: feedbackSchema
    },
    unblock: {
        summary: "Lift the caller's block",
        method: 'DELETE',
        path: '/feedback/:id/block',
        access: PARTIES,
        params: idParams,
        reply: feedbackSchema
    },
    getInboxSummary: {
        summary: 'Reply time and share resolved, over 30 days',
        method: 'GET',
        path: '/inbox/summary',
        access: BUSINESS,
        query: inboxSummaryQuery,
        reply: inboxSummarySchema
    }
} as const satisfies Record<string, Route>;
