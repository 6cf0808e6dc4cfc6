import { idParams, pageOf, pageQuery } from '../schemas/fields';
import {
    flagInput,
    flagSchema,
    placeQueueQuery,
    placeReviewInput,
    queuedPlaceSchema,
    queuedUserSchema,
    userQueueQuery,
    userReviewInput
} from '../schemas/moderation';
import { placeSchema } from '../schemas/places';
import { OPERATOR, PARTIES, type Route } from './route';

export const moderationRoutes = {
    flagPlace: {
        summary: 'Report a place to the operator',
        method: 'POST',
        path: '/places/:id/flags',
        access: PARTIES,
        params: idParams,
        body: flagInput,
        status: 204
    },
    flagThread: {
        summary: 'Report a thread to the operator',
        method: 'POST',
        path: '/feedback/:id/flags',
        access: PARTIES,
        params: idParams,
        body: flagInput,
        status: 204
    },
    reviewPlace: {
        summary: 'Approve or suspend a place',
        method: 'POST',
        path: '/places/:id/review',
        access: OPERATOR,
        params: idParams,
        body: placeReviewInput,
        reply: placeSchema
    },
    listQueuedPlaces: {
        summary: 'Places by status',
        method: 'GET',
        path: '/operator/places',
        access: OPERATOR,
        query: placeQueueQuery,
        reply: pageOf(queuedPlaceSchema)
    },
    listFlags: {
        summary: 'Open flags, oldest first',
        method: 'GET',
        path: '/operator/flags',
        access: OPERATOR,
        query: pageQuery,
        reply: pageOf(flagSchema)
    },
    dismissFlag: {
        summary: 'Close a flag',
        method: 'POST',
        path: '/operator/flags/:id/dismiss',
        access: OPERATOR,
        params: idParams,
        status: 204
    },
    reviewGroup: {
        summary: "Suspend or restore all accounts of a burst's flag",
        method: 'POST',
        path: '/operator/flags/:id/group',
        access: OPERATOR,
        params: idParams,
        body: userReviewInput,
        status: 204
    },
    listSuspendedGroups: {
        summary: 'The flags of bursts whose accounts are suspended, newest first',
        method: 'GET',
        path: '/operator/groups',
        access: OPERATOR,
        query: pageQuery,
        reply: pageOf(flagSchema)
    },
    listUsers: {
        summary: 'Users, by name or address',
        method: 'GET',
        path: '/operator/users',
        access: OPERATOR,
        query: userQueueQuery,
        reply: pageOf(queuedUserSchema)
    },
    reviewUser: {
        summary: 'Suspend or restore a user',
        method: 'POST',
        path: '/operator/users/:id/review',
        access: OPERATOR,
        params: idParams,
        body: userReviewInput,
        reply: queuedUserSchema
    }
} as const satisfies Record<string, Route>;
