import { isIP } from 'node:net';

import { emailInput, newPasswordInput } from '@quietword/contract';
import * as z from 'zod';

import { type PushSettings, pushSettings } from './notifications/push/settings';

const text = z.string().trim();
const word = text.toLowerCase();

function wholeNumber(least: number, most: number): z.ZodType<number> {
    const error = `must be a whole number from ${least} to ${most}`;
    return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
}

const origin = text
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https address' }))
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === '/', 'must be an address without a path')
    .transform((url) => url.origin);

const list = text.transform((items) => items.split(/[\s,]+/).filter(Boolean));

const PROXY_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
const proxy = word.refine(
    (entry) => PROXY_NAMES.includes(entry) || isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0,
    `must list the proxies' addresses or ranges, or ${PROXY_NAMES.join(', ')}`
);

const environment = z.object({
    HOST: text.default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(3000),
    DATA_DIR: text.default('./data'),
    DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must start with postgres://').optional(),
    DATABASE_POOL: wholeNumber(2, 500).default(10),
    PUBLIC_URL: origin.optional(),
    WEB_DIR: text.optional(),
    OPERATOR_EMAIL: emailInput.optional(),
    OPERATOR_PASSWORD: newPasswordInput.optional(),
    OPERATOR_CONTACT: text.optional(),
    SMTP_URL: text.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://').optional(),
    MAIL_FROM: text.optional(),
    TERMS_FILE: text.optional(),
    TRANSLATOR_URL: text.pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https address' })).optional(),
    TRANSLATOR_KEY: text.optional(),
    GOOGLE_MAPS_WEB_KEY: text.optional(),
    GOOGLE_MAPS_MAP_ID: text.optional(),
    RATE_LIMIT: text.pipe(z.stringbool({ error: 'must be on or off' })).default(true),
    // Only a program on this machine connects from loopback, and that is where a proxy usually is.
    TRUST_PROXY: list
        .transform((entries) => (entries.join().toLowerCase() === 'off' ? [] : entries))
        .pipe(z.array(proxy))
        .default(['loopback']),
    CORS_ORIGINS: list.pipe(z.array(origin)).optional(),
    LOG_LEVEL: word.pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent'])).default('warn')
});

export type Settings = z.infer<typeof environment> & { push: PushSettings };

function readWith<Value>(schema: z.ZodType<Value>, env: object): Value {
    const result = schema.safeParse(env);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new Error(`${String(issue?.path[0])}: ${issue?.message}`);
}

/** An empty value counts as unset. A bad one throws a single line that names the setting, without its value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
    return { ...readWith(environment, given), push: readWith(pushSettings, given) };
}

export function publicUrlOf({ PUBLIC_URL, HOST, PORT }: Settings, boundPort = PORT): string {
    const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : isIP(HOST) === 6 ? `[${HOST}]` : HOST;
    return PUBLIC_URL ?? `http://${host}:${boundPort}`;
}
