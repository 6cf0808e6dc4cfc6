import { DAY_MS, HOUR_MS } from '@quietword/contract';
import { LRUCache } from 'lru-cache';
import { type Dispatcher, request } from 'undici';
import { encrypt, getVapidHeaders, type VapidKeys } from 'web-push';

import { failureOf, PUSH_TIMEOUT_MS, unreachable } from './sender';

import type { Address, Push, PushResult, PushSender } from './sender';

interface WebPushOptions {
    keys: () => Promise<VapidKeys>;
    publicUrl: () => string;
    /** In place of undici's own. */
    dispatcher?: Dispatcher;
}

const ENCODING = 'aes128gcm';
// A signature is good for 12 hours, and Apple asks that it be renewed no more than hourly.
const SIGNATURE_LIFE_MS = 6 * HOUR_MS;

/** Whom a push service may contact about this server. */
function subjectOf(publicUrl: string): string {
    return publicUrl.startsWith('https:') ? publicUrl : `mailto:quietword@${new URL(publicUrl).hostname}`;
}

export function createWebPushSender({ keys, publicUrl, dispatcher }: WebPushOptions): PushSender {
    const signatures = new LRUCache<string, string>({
        max: 1000,
        ttl: SIGNATURE_LIFE_MS,
        async fetchMethod(origin) {
            const { publicKey, privateKey } = await keys();
            return getVapidHeaders(origin, subjectOf(publicUrl()), publicKey, privateKey, ENCODING).Authorization;
        }
    });

    async function post({ token, keys: browser }: Address, { key: _key, ...payload }: Push): Promise<PushResult> {
        if (!browser) return { outcome: 'dead' };
        // undici follows no redirect, which could lead anywhere.
        const response = await request(token, {
            dispatcher,
            method: 'POST',
            headers: {
                authorization: await signatures.forceFetch(new URL(token).origin),
                'content-type': 'application/octet-stream',
                'content-encoding': ENCODING,
                ttl: String(DAY_MS / 1000),
                urgency: 'high'
            },
            body: encrypt(browser.p256dh, browser.auth, JSON.stringify(payload), ENCODING).cipherText,
            signal: AbortSignal.timeout(PUSH_TIMEOUT_MS)
        });
        await response.body.dump();
        if (response.statusCode < 300) return { outcome: 'accepted' };
        return [404, 410].includes(response.statusCode) ? { outcome: 'dead' } : failureOf(response);
    }

    return { send: (address, push) => post(address, push).catch(unreachable), async close() {} };
}
