import * as z from 'zod';

import { roles } from './accounts';

export const siteSchema = z.object({
    publicUrl: z.string(),
    operatorContact: z.string(),
    /** Present under `npm run demo` only. */
    demo: z
        .object({
            accounts: z.array(z.object({ role: z.enum(roles), email: z.string(), password: z.string() })),
            spots: z.array(z.object({ name: z.string(), lat: z.number(), lng: z.number() }))
        })
        .optional()
});
export type Site = z.infer<typeof siteSchema>;
