import * as z from 'zod';

import { failsAs } from '../errors';
import { placeDetailSchema } from './places';

export const cardQuery = z
    .object({ placeId: z.string().max(100).optional(), code: z.string().max(100).optional() })
    .refine(({ placeId, code }) => (placeId === undefined) !== (code === undefined), {
        ...failsAs('required'),
        path: ['code']
    });
export type CardQuery = z.infer<typeof cardQuery>;

export const cardSchema = z.object({
    state: z.enum(['open', 'upcoming', 'ended', 'closed', 'pending', 'suspended', 'revoked', 'unknown']),
    /** Only while the place is public. Its owner and its figures are left blank. */
    place: placeDetailSchema.nullable(),
    spot: z.object({ kind: z.enum(['table', 'room', 'seat', 'area']), label: z.string(), code: z.string() }).nullable()
});
export type Card = z.infer<typeof cardSchema>;
