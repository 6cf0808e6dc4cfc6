import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as z from 'zod';

const origin = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const originOf = (url: string): string => new URL(url).origin;

/** A setting that names a file. Nothing of the file's content goes into the complaint. */
function fileHolding<Content>(what: string, read: (text: string) => Content): z.ZodType<Content, string> {
    return z.string().transform((path, context) => {
        try {
            return read(readFileSync(path, 'utf8'));
        } catch {
            context.addIssue(`must be the path of a readable ${what}`);
            return z.NEVER;
        }
    });
}

const privateKey = (type: 'ec' | 'rsa'): z.ZodString =>
    z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === type);

const serviceAccount = z.object({
    project_id: z.string(),
    client_email: z.string(),
    private_key: privateKey('rsa'),
    token_uri: origin
});

const APNS_CREDENTIALS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'] as const;

export interface ApnsSettings {
    url: string;
    key: string;
    keyId: string;
    teamId: string;
    topic: string;
}

export interface FcmSettings {
    url: string;
    account: z.infer<typeof serviceAccount>;
}

export interface PushSettings {
    apns?: ApnsSettings;
    fcm?: FcmSettings;
}

/** Reads the environment. */
export const pushSettings = z
    .object({
        APNS_KEY_FILE: fileHolding('.p8 key', (text) => privateKey('ec').parse(text)).optional(),
        APNS_KEY_ID: z.string().trim().optional(),
        APNS_TEAM_ID: z.string().trim().optional(),
        APNS_TOPIC: z.string().trim().optional(),
        APNS_URL: origin.default('https://api.push.apple.com').transform(originOf),
        FCM_KEY_FILE: fileHolding('service account key', (text) => serviceAccount.parse(JSON.parse(text))).optional(),
        FCM_URL: origin.default('https://fcm.googleapis.com').transform(originOf)
    })
    .transform((env, context): PushSettings => {
        const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_TOPIC: topic } = env;
        const given = APNS_CREDENTIALS.find((name) => env[name]);
        const missing = APNS_CREDENTIALS.find((name) => !env[name]);
        if (given && missing)
            context.addIssue({ code: 'custom', path: [missing], message: `must be set with ${given}` });
        return {
            apns: key && keyId && teamId && topic ? { url: env.APNS_URL, key, keyId, teamId, topic } : undefined,
            fcm: env.FCM_KEY_FILE && { url: env.FCM_URL, account: env.FCM_KEY_FILE }
        };
    });
