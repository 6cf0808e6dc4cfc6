import * as z from 'zod';

import { siteSchema } from '../schemas/site';

import type { Route } from './route';

export const siteRoutes = {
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
    }
} as const satisfies Record<string, Route>;
