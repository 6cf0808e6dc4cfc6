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
        summary: "This server's address, its operator's contact and its optional services",
        method: 'GET',
        path: '/site',
        access: 'anyone',
        reply: siteSchema
    },
    getTerms: {
        summary: "The operator's own terms of use, or null where the app's apply",
        method: 'GET',
        path: '/site/terms',
        access: 'anyone',
        reply: z.object({ text: z.string().nullable() })
    }
} as const satisfies Record<string, Route>;
