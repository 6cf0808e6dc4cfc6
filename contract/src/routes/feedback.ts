import {
    callInput,
    callResultSchema,
    feedbackChangeInput,
    feedbackListSchema,
    feedbackQuery,
    feedbackSchema,
    inboxSummaryQuery,
    inboxSummarySchema,
    latePhotoInput,
    ratingInput,
    ratingResultSchema,
    sightingInput,
    takeInput,
    unreadSchema,
    waitingQuery,
    waitingSchema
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
    submitCall: {
        summary:
            "Call somebody to a spot; while the caller's last call there is unresolved, 409 already_rated names it",
        method: 'POST',
        path: '/calls',
        access: CONSUMER,
        body: callInput,
        reply: callResultSchema,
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
    attachPhoto: {
        summary: 'Add the photo that feedback was sent without, within a day, also once it is opened',
        method: 'PUT',
        path: '/feedback/:id/photo',
        access: CONSUMER,
        params: idParams,
        body: latePhotoInput,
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
        summary: 'Mark it seen, and no longer unread for the whole team',
        method: 'POST',
        path: '/feedback/:id/open',
        access: BUSINESS,
        params: idParams,
        body: sightingInput,
        reply: feedbackSchema
    },
    markSeen: {
        summary: 'The consumer has seen its given rewards and reopenings',
        method: 'POST',
        path: '/feedback/:id/seen',
        access: CONSUMER,
        params: idParams,
        body: sightingInput,
        reply: feedbackSchema
    },
    takeFeedback: {
        summary: "Put the caller's name on it, unless somebody else's is there: takenBy tells who has it",
        method: 'POST',
        path: '/feedback/:id/take',
        access: BUSINESS,
        params: idParams,
        body: takeInput,
        reply: feedbackSchema
    },
    handleFeedback: {
        summary: 'Mark it handled, which ends the wait and leaves the state',
        method: 'POST',
        path: '/feedback/:id/handle',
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
    getUnread: {
        summary: "How many of the caller's threads are unread",
        method: 'GET',
        path: '/me/unread',
        access: EVERY_ROLE,
        reply: unreadSchema
    },
    getWaiting: {
        summary: 'How many threads need a reply, and since when',
        method: 'GET',
        path: '/inbox/waiting',
        access: BUSINESS,
        query: inboxSummaryQuery,
        reply: waitingSchema
    },
    listWaiting: {
        summary: 'What needs a reply: urgent first, then the longest wait',
        method: 'GET',
        path: '/inbox/waiting/feedback',
        access: BUSINESS,
        query: waitingQuery,
        reply: pageOf(feedbackSchema)
    },
    getInboxSummary: {
        summary: 'How soon the problems of 30 days were answered, and how many are settled',
        method: 'GET',
        path: '/inbox/summary',
        access: BUSINESS,
        query: inboxSummaryQuery,
        reply: inboxSummarySchema
    }
} as const satisfies Record<string, Route>;
