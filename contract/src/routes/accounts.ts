import {
    deletionPreviewSchema,
    linkExchangeInput,
    linkRequestInput,
    passwordChangeInput,
    profileInput,
    refreshInput,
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
    }
} as const satisfies Record<string, Route>;
