import * as z from 'zod';

import {
    deletionPreviewSchema,
    emailChangeInput,
    emailConfirmationInput,
    guestInput,
    linkExchangeInput,
    linkInput,
    linkRequestInput,
    passwordChangeInput,
    profileInput,
    refreshInput,
    revocationInput,
    sessionSchema,
    signInInput,
    signUpInput,
    userSchema
} from '../schemas/accounts';

import type { Route } from './route';

export const accountRoutes = {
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
    startGuest: {
        summary: 'Start a session with no account',
        method: 'POST',
        path: '/auth/guest',
        access: 'anyone',
        body: guestInput,
        reply: sessionSchema,
        status: 201
    },
    requestLink: {
        summary: 'Mail a sign-in link',
        method: 'POST',
        path: '/auth/link',
        access: 'anyone',
        body: linkRequestInput,
        status: 202
    },
    describeLink: {
        summary: 'The address that a sign-in link is for. Spends nothing',
        method: 'POST',
        path: '/auth/link/describe',
        access: 'anyone',
        body: linkInput,
        reply: z.object({ email: z.string() })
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
    setCookie: {
        summary: "Put a refresh token into the browser's HttpOnly cookie",
        method: 'PUT',
        path: '/auth/cookie',
        access: 'anyone',
        body: refreshInput,
        status: 204
    },
    refreshByCookie: {
        summary: 'Rotate both tokens. The refresh token stays in the cookie',
        method: 'POST',
        path: '/auth/cookie/refresh',
        access: 'anyone',
        body: z.object({}),
        reply: sessionSchema.omit({ refreshToken: true })
    },
    revokeSession: {
        summary: 'End the session of a session token, also one that has run out',
        method: 'POST',
        path: '/auth/revoke',
        access: 'anyone',
        body: revocationInput,
        status: 204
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
    requestEmailCode: {
        summary: 'Mail a code that confirms an address',
        method: 'POST',
        path: '/me/email',
        access: 'signedIn',
        body: emailChangeInput,
        status: 202
    },
    confirmEmail: {
        summary: "Give a guest an account, or confirm or change anyone else's address",
        method: 'POST',
        path: '/me/email/confirm',
        access: 'signedIn',
        body: emailConfirmationInput,
        reply: sessionSchema
    },
    exportMe: {
        summary: "The caller's own profile, feedback, messages and rewards",
        method: 'GET',
        path: '/me/export.json',
        access: 'signedIn',
        file: 'application/json'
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
    }
} as const satisfies Record<string, Route>;
