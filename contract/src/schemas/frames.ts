import * as z from 'zod';

import { tokenInput } from './fields';
import { messageInput, readInput } from './messages';

export const clientEvents = {
    auth: z.object({ token: tokenInput }),
    ping: z.unknown(),
    'message:send': messageInput,
    'message:read': readInput
} as const;
