import { PUSH_CHANNEL_ID } from '@quietword/contract';
import { JWT } from 'google-auth-library';
import { Pool } from 'undici';

import { failureOf, PUSH_TIMEOUT_MS, unreachable } from './sender';

import type { Push, PushResult, PushSender } from './sender';
import type { FcmSettings } from './settings';

interface FcmReply {
    error?: { status?: string; details?: { errorCode?: string }[] };
}

// What Google asks of a sender before it tries again.
const SHORTEST_WAIT_MS = 10_000;
const WAIT_AFTER_QUOTA_MS = 60_000;

function waitingAtLeast(waitMs: number, result: PushResult): PushResult {
    return result.outcome === 'retry' ? { ...result, afterMs: Math.max(waitMs, result.afterMs) } : result;
}

export function createFcmSender({ url, account }: FcmSettings): PushSender {
    const pool = new Pool(url, { connections: 32 });
    // JWT, unlike GoogleAuth, looks for no credentials but these. It ignores the key file's token address unless told.
    const auth = new JWT({
        email: account.client_email,
        key: account.private_key,
        scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
        transporterOptions: {
            timeout: PUSH_TIMEOUT_MS,
            fetchImplementation: (_url, request) => fetch(account.token_uri, request)
        }
    });

    async function post(token: string, { key, title, body, badge, data }: Push): Promise<PushResult> {
        const access = await auth.getAccessToken();
        const response = await pool.request({
            method: 'POST',
            path: `/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`,
            headers: { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' },
            // With data alone, expo-notifications would show nothing while the app is in front.
            body: JSON.stringify({
                message: {
                    token,
                    android: { priority: 'HIGH', notification: { title, body, tag: key, channel_id: PUSH_CHANNEL_ID } },
                    data: {
                        tag: key,
                        title,
                        message: body,
                        channelId: PUSH_CHANNEL_ID,
                        badge: badge?.toString(),
                        body: JSON.stringify(data)
                    }
                }
            }),
            signal: AbortSignal.timeout(PUSH_TIMEOUT_MS)
        });
        const { error } = (await response.body.json().catch(() => ({}))) as FcmReply;
        if (response.statusCode === 200) return { outcome: 'accepted' };
        const reason = error?.details?.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
        if (reason === 'UNREGISTERED') return { outcome: 'dead' };
        return waitingAtLeast(response.statusCode === 429 ? WAIT_AFTER_QUOTA_MS : 0, failureOf(response, reason));
    }

    return {
        send: async ({ token }, push) => waitingAtLeast(SHORTEST_WAIT_MS, await post(token, push).catch(unreachable)),
        close: () => pool.destroy()
    };
}
