import * as z from 'zod';

export const siteSchema = z.object({
    publicUrl: z.string(),
    /** Empty when the operator has no address that mail can reach. */
    operatorContact: z.string(),
    hasTranslator: z.boolean(),
    /** For Google's map on the web. */
    googleMaps: z.object({ key: z.string(), mapId: z.string() }).nullable()
});
