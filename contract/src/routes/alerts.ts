import { deviceInput } from '../schemas/accounts';
import { deviceStatusSchema, pushKeySchema, reachSchema, webPushInput } from '../schemas/alerts';
import { idParams } from '../schemas/fields';
import { BUSINESS, type Route } from './route';

export const alertRoutes = {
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
    getDevice: {
        summary: 'Whether pushes reach this session',
        method: 'GET',
        path: '/me/device',
        access: 'signedIn',
        reply: deviceStatusSchema
    },
    testDevice: {
        summary: 'Push a test to this session, and tell how the push service answered',
        method: 'POST',
        path: '/me/device/test',
        access: 'signedIn',
        reply: deviceStatusSchema
    },
    getPushKey: {
        summary: 'The key with which a browser subscribes to pushes',
        method: 'GET',
        path: '/push/key',
        access: 'anyone',
        reply: pushKeySchema
    },
    setWebPush: {
        summary: "Store this session's browser subscription, as its push token",
        method: 'PUT',
        path: '/me/web-push',
        access: 'signedIn',
        body: webPushInput,
        status: 204
    },
    listReach: {
        summary: "How an alert would reach a place's owner and each of its team",
        method: 'GET',
        path: '/places/:id/reach',
        access: BUSINESS,
        params: idParams,
        reply: reachSchema
    }
} as const satisfies Record<string, Route>;
