import { deviceInput } from '../schemas/accounts';

import type { Route } from './route';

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
    }
} as const satisfies Record<string, Route>;
