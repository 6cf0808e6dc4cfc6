import * as z from 'zod';

// The browser names the address that the server will call, so only the browser makers' own services are taken.
const PUSH_HOSTS = [
    '(fcm|android)\\.googleapis\\.com',
    'jmt17\\.google\\.com',
    'updates\\.push\\.services\\.mozilla\\.com',
    '([a-z0-9-]+\\.)+(push\\.apple|notify\\.windows)\\.com'
];

/** A browser's `PushSubscription` as JSON. */
export const webPushInput = z.object({
    endpoint: z
        .string()
        .max(2048)
        .regex(new RegExp(`^https://(${PUSH_HOSTS.join('|')})/[!-~]*$`)),
    keys: z.object({ p256dh: z.string().regex(/^[\w+/-]{87}=?$/), auth: z.string().regex(/^[\w+/-]{22}={0,2}$/) })
});
export type WebPushInput = z.infer<typeof webPushInput>;

export const pushKeySchema = z.object({ publicKey: z.string() });

export const deviceStatusSchema = z.object({
    /**
     * `none`: this session has no push token. `unsupported`: the server has no credentials for its platform.
     * `failing`: the push service did not take the last push.
     */
    status: z.enum(['working', 'none', 'unsupported', 'failing'])
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>['status'];

export const reachSchema = z.object({
    items: z.array(z.object({ userId: z.string(), reach: z.enum(['push', 'mail', 'none']) }))
});
export type Reach = z.infer<typeof reachSchema>['items'][number]['reach'];
