import * as z from 'zod';

import {
    deletionPreviewSchema,
    deviceInput,
    linkExchangeInput,
    linkRequestInput,
    passwordChangeInput,
    profileInput,
    refreshInput,
    type Role,
    sessionSchema,
    signInInput,
    signUpInput,
    userSchema
} from './schemas/accounts';
import {
    feedbackChangeInput,
    feedbackListSchema,
    feedbackQuery,
    feedbackSchema,
    inboxSummaryQuery,
    inboxSummarySchema,
    ratingInput,
    ratingResultSchema
} from './schemas/feedback';
import { idParams, pageOf, pageQuery } from './schemas/fields';
import { messageSchema } from './schemas/messages';
import {
    flagInput,
    flagSchema,
    placeQueueQuery,
    placeReviewInput,
    queuedPlaceSchema,
    queuedUserSchema,
    userQueueQuery,
    userReviewInput
} from './schemas/moderation';
import {
    geocodeMatchSchema,
    geocodeQuery,
    nearbyQuery,
    pinQuery,
    placeChangeInput,
    placeDetailSchema,
    placeIdsQuery,
    placeInput,
    placeSchema,
    questionSchema,
    questionsInput
} from './schemas/places';
import { exportQuery, reportQuery, reportSchema } from './schemas/reports';
import { grantInput, offerChangeInput, offerInput, offerSchema, redeemInput, rewardSchema } from './schemas/rewards';
import { siteSchema } from './schemas/site';

export const API_PREFIX = '/api/v1';

export interface Route {
    summary: string;
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    /** Who may call it. Ownership is checked after this, per resource. */
    access: 'anyone' | 'signedIn' | readonly Role[];
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    reply?: z.ZodType;
    /** The media type of a reply that is not JSON. */
    file?: string;
    /** 200 unless given. */
    status?: number;
}

const CONSUMER = ['consumer'] as const;
const BUSINESS = ['business'] as const;
const OPERATOR = ['operator'] as const;
const PARTIES = ['consumer', 'business'] as const;
const STAFF = ['business', 'operator'] as const;
const EVERY_ROLE = ['consumer', 'business', 'operator'] as const;

/** Every HTTP route. The server's handlers, the app's calls and the OpenAPI document all come from this table. */
export const routes = {
    health: {
        summary: 'Answers once the server is ready',
        method: 'GET',
        path: '/health',
        access: 'anyone',
        reply: z.object({ ok: z.boolean() })
    },
    getSite: {
        summary: "This server's address and its operator's contact",
        method: 'GET',
        path: '/site',
        access: 'anyone',
        reply: siteSchema
    },

    signUp: {
        summary: 'Create an account',
        method: 'POST',
        path: '/auth/signup',
        access: 'anyone',
        body: signUpInput,
        reply: sessionSchema,
        status: 201
    },
    signIn: {
        summary: 'Sign in with a password',
        method: 'POST',
        path: '/auth/signin',
        access: 'anyone',
        body: signInInput,
        reply: sessionSchema
    },
    requestLink: {
        summary: 'Mail a sign-in link',
        method: 'POST',
        path: '/auth/link',
        access: 'anyone',
        body: linkRequestInput,
        status: 202
    },
    exchangeLink: {
        summary: 'Spend a sign-in link',
        method: 'POST',
        path: '/auth/link/exchange',
        access: 'anyone',
        body: linkExchangeInput,
        reply: sessionSchema
    },
    refreshSession: {
        summary: 'Rotate both tokens',
        method: 'POST',
        path: '/auth/refresh',
        access: 'anyone',
        body: refreshInput,
        reply: sessionSchema
    },
    signOut: { summary: 'End this session', method: 'POST', path: '/auth/signout', access: 'signedIn', status: 204 },
    getMe: { summary: 'The caller', method: 'GET', path: '/me', access: 'signedIn', reply: userSchema },
    changeMe: {
        summary: 'Change the profile, or set the role once',
        method: 'PATCH',
        path: '/me',
        access: 'signedIn',
        body: profileInput,
        reply: userSchema
    },
    deleteMe: { summary: 'Erase the account', method: 'DELETE', path: '/me', access: 'signedIn', status: 204 },
    previewDeletion: {
        summary: 'What erasing the account would take with it',
        method: 'GET',
        path: '/me/deletion',
        access: 'signedIn',
        reply: deletionPreviewSchema
    },
    setPassword: {
        summary: 'Set a password and end other sessions',
        method: 'PUT',
        path: '/me/password',
        access: 'signedIn',
        body: passwordChangeInput,
        reply: userSchema
    },
    setDevice: {
        summary: "Store this session's push token",
        method: 'PUT',
        path: '/me/device',
        access: 'signedIn',
        body: deviceInput,
        status: 204
    },
    clearDevice: {
        summary: "Drop this session's push token",
        method: 'DELETE',
        path: '/me/device',
        access: 'signedIn',
        status: 204
    },

    listMyPlaces: {
        summary: "The manager's places",
        method: 'GET',
        path: '/me/places',
        access: BUSINESS,
        query: pageQuery,
        reply: pageOf(placeSchema)
    },
    createPlace: {
        summary: 'Register a place, pending review',
        method: 'POST',
        path: '/places',
        access: BUSINESS,
        body: placeInput,
        reply: placeSchema,
        status: 201
    },
    changePlace: {
        summary: 'Change a place',
        method: 'PATCH',
        path: '/places/:id',
        access: BUSINESS,
        params: idParams,
        body: placeChangeInput,
        reply: placeSchema
    },
    findPlaces: {
        summary: 'Active places, nearest first',
        method: 'GET',
        path: '/places',
        access: 'signedIn',
        query: nearbyQuery,
        reply: pageOf(placeSchema)
    },
    getPlace: {
        summary: 'A place with its questions and offer',
        method: 'GET',
        path: '/places/:id',
        access: 'signedIn',
        params: idParams,
        reply: placeDetailSchema
    },
    getPlaces: {
        summary: 'Several places with their questions and offers',
        method: 'GET',
        path: '/place-details',
        access: 'signedIn',
        query: placeIdsQuery,
        reply: pageOf(placeDetailSchema)
    },
    setQuestions: {
        summary: 'Replace the questionnaire',
        method: 'PUT',
        path: '/places/:id/questions',
        access: BUSINESS,
        params: idParams,
        body: questionsInput,
        reply: pageOf(questionSchema)
    },
    geocode: {
        summary: 'Turn an address, city or postal code into a pin',
        method: 'GET',
        path: '/geocode',
        access: 'signedIn',
        query: geocodeQuery,
        reply: pageOf(geocodeMatchSchema)
    },
    getTimeZone: {
        summary: 'The likely time zone of a pin',
        method: 'GET',
        path: '/time-zone',
        access: BUSINESS,
        query: pinQuery,
        reply: z.object({ timeZone: z.string() })
    },
    uploadPhoto: {
        summary: 'Upload one JPEG, PNG or WebP image, as multipart',
        method: 'POST',
        path: '/photos',
        access: PARTIES,
        reply: z.object({ id: z.string() }),
        status: 201
    },
    getPhoto: {
        summary: 'A photo or logo that the caller may see',
        method: 'GET',
        path: '/photos/:id',
        access: 'signedIn',
        params: idParams,
        file: 'image/jpeg'
    },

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
    },

    listOffers: {
        summary: "A place's offers",
        method: 'GET',
        path: '/places/:id/offers',
        access: BUSINESS,
        params: idParams,
        query: pageQuery,
        reply: pageOf(offerSchema)
    },
    createOffer: {
        summary: 'Create an active offer',
        method: 'POST',
        path: '/places/:id/offers',
        access: BUSINESS,
        params: idParams,
        body: offerInput,
        reply: offerSchema,
        status: 201
    },
    changeOffer: {
        summary: 'Edit, restock or stop an offer',
        method: 'PATCH',
        path: '/offers/:id',
        access: BUSINESS,
        params: idParams,
        body: offerChangeInput,
        reply: offerSchema
    },
    grantReward: {
        summary: 'Grant a reward in a thread',
        method: 'POST',
        path: '/feedback/:id/reward',
        access: BUSINESS,
        params: idParams,
        body: grantInput,
        reply: rewardSchema,
        status: 201
    },
    listRewards: {
        summary: "The consumer's rewards, newest first",
        method: 'GET',
        path: '/rewards',
        access: CONSUMER,
        query: pageQuery,
        reply: pageOf(rewardSchema)
    },
    redeemReward: {
        summary: 'Redeem a code, once',
        method: 'POST',
        path: '/rewards/redeem',
        access: BUSINESS,
        body: redeemInput,
        reply: rewardSchema
    },
    getReport: {
        summary: 'Figures per day and per question',
        method: 'GET',
        path: '/reports',
        access: STAFF,
        query: reportQuery,
        reply: reportSchema
    },
    exportReport: {
        summary: 'Figures per day, as CSV',
        method: 'GET',
        path: '/reports/export.csv',
        access: STAFF,
        query: exportQuery,
        file: 'text/csv'
    },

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

export type RouteName = keyof typeof routes;
type RequestPart = 'params' | 'query' | 'body';
type PartsOf<Name extends RouteName> = keyof (typeof routes)[Name] & RequestPart;

/** What a caller sends. */
export type RouteRequest<Name extends RouteName> = { [Part in PartsOf<Name>]: z.input<(typeof routes)[Name][Part]> };

/** What a handler receives, checked and cleaned. */
export type RouteInput<Name extends RouteName> = { [Part in PartsOf<Name>]: z.output<(typeof routes)[Name][Part]> };

export type RouteReply<Name extends RouteName> = (typeof routes)[Name] extends { reply: infer Reply }
    ? z.output<Reply>
    : void;
