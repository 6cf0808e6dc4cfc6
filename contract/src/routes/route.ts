import type { Role } from '../rules/roles';
import type * as z from 'zod';

export interface Route {
    summary: string;
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    /** Who may call it. Ownership is checked after this, per resource. */
    access: 'anyone' | 'signedIn' | readonly Role[];
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    reply?: z.ZodType;
    /** The media type of a reply that is not JSON. */
    file?: string;
    /** 200 unless given. */
    status?: number;
}

export const CONSUMER = ['consumer'] as const;
export const BUSINESS = ['business'] as const;
export const OPERATOR = ['operator'] as const;
export const PARTIES = ['consumer', 'business'] as const;
export const BUSINESS_OR_OPERATOR = ['business', 'operator'] as const;
export const EVERY_ROLE = ['consumer', 'business', 'operator'] as const;
