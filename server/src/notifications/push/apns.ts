import { createSigner } from 'fast-jwt';
import { Client, type Dispatcher, H2CClient } from 'undici';

import { failureOf, PUSH_TIMEOUT_MS, unreachable } from './sender';

import type { Address, Push, PushResult, PushSender } from './sender';
import type { ApnsSettings } from './settings';

// Apple refuses a provider token that is over an hour old, and one that is renewed within 20 minutes.
const TOKEN_LIFE_MS = 40 * 60_000;
const CONCURRENT_STREAMS = 100;

export function createApnsSender(
    { url, key, keyId, teamId, topic }: ApnsSettings,
    timeoutMs = PUSH_TIMEOUT_MS
): PushSender {
    const connection = { pipelining: CONCURRENT_STREAMS, keepAliveTimeout: 10 * 60_000 };
    const connect = (): Dispatcher =>
        url.startsWith('http:') ? new H2CClient(url, connection) : new Client(url, { ...connection, allowH2: true });
    let client = connect();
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
            signal: AbortSignal.timeout(timeoutMs)
        });
        const { reason } = (await response.body.json().catch(() => ({}))) as { reason?: string };
        if (response.statusCode === 200) return { outcome: 'accepted' };
        if (response.statusCode === 410 || reason === 'BadDeviceToken') return { outcome: 'dead' };
        if (reason !== 'ExpiredProviderToken') return failureOf(response, reason);
        used.renewAt = 0;
        return { outcome: 'retry', reason, afterMs: 0 };
    }

    async function send({ token }: Address, push: Push): Promise<PushResult> {
        const used = client;
        try {
            return await post(token, push);
        } catch (error) {
            // A timeout ends only its own stream, and leaves a dead connection open for the next push.
            if ((error as Error).name === 'TimeoutError' && client === used) {
                client = connect();
                void used.destroy();
            }
            return unreachable(error as Error);
        }
    }

    return { send, close: () => client.destroy() };
}
