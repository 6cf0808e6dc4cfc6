import * as z from 'zod';

import { idParams } from '../schemas/fields';
import { PARTIES, type Route } from './route';

export const photoRoutes = {
    uploadPhoto: {
        summary: 'Upload one picture, as multipart',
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
    }
} as const satisfies Record<string, Route>;
