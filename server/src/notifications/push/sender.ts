import type { WebPush, WebPushInput } from '@quietword/contract';
import type { Dispatcher } from 'undici';

export interface Push extends WebPush {
    /** A push replaces one with the same key on the phone. 64 bytes at most. */
    key: string;
}

export interface Address {
    /** For a browser, its endpoint. */
    token: string;
    keys?: WebPushInput['keys'] | null;
}

export type PushResult =
    | { outcome: 'accepted' }
    /** The token will never work again. */
    | { outcome: 'dead' }
    | { outcome: 'refused'; reason: string }
    | { outcome: 'retry'; reason: string; afterMs: number };

export interface PushSender {
    /** Never rejects. */
    send(address: Address, push: Push): Promise<PushResult>;
    close(): Promise<void>;
}

export const PUSH_TIMEOUT_MS = 10_000;

/** Too many requests and the service's own faults pass; anything else is ours to fix. */
export function failureOf({ statusCode, headers }: Dispatcher.ResponseData, detail = ''): PushResult {
    const reason = `${statusCode} ${detail}`.trim();
    if (statusCode !== 429 && statusCode < 500) return { outcome: 'refused', reason };
    return { outcome: 'retry', reason, afterMs: waitOf(String(headers['retry-after'] ?? 0)) };
}

/** `Retry-After` holds seconds or a date. */
function waitOf(retryAfter: string): number {
    const waitMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
    return waitMs > 0 ? waitMs : 0;
}

export function unreachable(error: NodeJS.ErrnoException): PushResult {
    return { outcome: 'retry', reason: String(error.code ?? error.name), afterMs: 0 };
}
