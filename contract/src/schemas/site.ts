import * as z from 'zod';

export const siteSchema = z.object({ publicUrl: z.string(), operatorContact: z.string() });
