import { createSigner } from 'fast-jwt';
import { Client, H2CClient } from 'undici';

import { failureOf, PUSH_TIMEOUT_MS, unreachable } from './sender';

import type { Push, PushResult, PushSender } from './sender';
import type { ApnsSettings } from './settings';

// Apple refuses a provider token that is over an hour old, and one that is renewed within 20 minutes.
const TOKEN_LIFE_MS = 40 * 60_000;
const CONCURRENT_STREAMS = 100;

export function createApnsSender({ url, key, keyId, teamId, topic }: ApnsSettings): PushSender {
    const connection = { pipelining: CONCURRENT_STREAMS, keepAliveTimeout: 10 * 60_000 };
    const client = url.startsWith('http:')
        ? new H2CClient(url, connection)
        : new Client(url, { ...connection, allowH2: true });
    const sign = createSigner({ key, algorithm: 'ES256', kid: keyId, iss: teamId });
    let provider = { token: '', renewAt: 0 };

    async function post(token: string, { key: collapseId, title, body, badge, data }: Push): Promise<PushResult> {
        if (Date.now() >= provider.renewAt) provider = { token: sign({}), renewAt: Date.now() + TOKEN_LIFE_MS };
        const used = provider;
        const response = await client.request({
            method: 'POST',
            path: `/3/device/${encodeURIComponent(token)}`,
            headers: {
                authorization: `bearer ${used.token}`,
                'apns-topic': topic,
                'apns-push-type': 'alert',
                'apns-collapse-id': collapseId
            },
            // expo-notifications hands the app what is under the top-level `body`.
            body: JSON.stringify({
                aps: { alert: { title, body }, badge, sound: 'default', 'thread-id': data.feedbackId },
                body: data
            }),
            // Without these two, a POST waits for the one before it.
            idempotent: true,
            blocking: false,
            signal: AbortSignal.timeout(PUSH_TIMEOUT_MS)
        });
        const { reason } = (await response.body.json().catch(() => ({}))) as { reason?: string };
        if (response.statusCode === 200) return { outcome: 'accepted' };
        if (response.statusCode === 410 || reason === 'BadDeviceToken') return { outcome: 'dead' };
        if (reason !== 'ExpiredProviderToken') return failureOf(response, reason);
        used.renewAt = 0;
        return { outcome: 'retry', reason, afterMs: 0 };
    }

    return { send: (token, push) => post(token, push).catch(unreachable), close: () => client.destroy() };
}
