import { createECDH, createPublicKey, randomBytes, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import { Agent } from 'undici';

import { claimsOf } from './jwt';

import type { Refusal } from './pushMocks';
import type { WebPush } from '@quietword/contract';
import type { ECDH } from 'node:crypto';

export interface ArrivedWebPush extends WebPush {
    token: string;
    at: number;
    /** The key that signed it. */
    publicKey: string;
    headers: Record<string, unknown>;
    bytes: number;
    plainText: string;
}

// It has no types.
const ece = createRequire(import.meta.url)('http_ece');

const MEANT_FOR = 'x-meant-for';

/** Takes every request to the mock at `url`, whichever push service it was meant for. */
export function dispatcherTo(url: string) {
    return new Agent().compose(
        (dispatch) => (request, handler) =>
            dispatch(
                { ...request, origin: url, headers: { ...request.headers, [MEANT_FOR]: String(request.origin) } },
                handler
            )
    );
}

function keyOf(base64url: string) {
    const point = Buffer.from(base64url, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
    return createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
}

/** A push service and its browsers, by RFC 8030, 8291 and 8292: it checks the signature, and decrypts. */
export function createWebPushMock(attempt: (token: string) => Refusal | undefined) {
    const browsers = new Map<string, { privateKey: ECDH; authSecret: string }>();
    const pushes: ArrivedWebPush[] = [];

    const server = createServer(async (request, response) => {
        const at = performance.now();
        const { headers } = request;
        const body = await buffer(request);
        const token = `${headers[MEANT_FOR]}${request.url}`;
        const [, jwt, publicKey = ''] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization ?? '') ?? [];
        const claims = jwt && claimsOf(jwt, keyOf(publicKey));
        const hoursLeft = (claims?.exp - Date.now() / 1000) / 3600;
        const answer = (status: number, more = {}) => void response.writeHead(status, more).end();

        if (claims?.aud !== headers[MEANT_FOR] || !(hoursLeft > 0 && hoursLeft <= 24)) return answer(403);
        if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm') return answer(400);
        if (body.length > 4096) return answer(413);
        const refusal = attempt(token);
        if (refusal) return answer(refusal.status, { 'retry-after': refusal.retryAfter ?? '0', location: '/moved' });
        const browser = browsers.get(token);
        if (!browser) return answer(404);
        const plainText = ece.decrypt(body, { version: 'aes128gcm', ...browser }).toString();
        pushes.push({ ...JSON.parse(plainText), plainText, token, at, publicKey, headers, bytes: body.length });
        answer(201);
    });

    /** What a browser's `PushSubscription` gives as JSON. */
    function subscribe(service = 'https://fcm.googleapis.com/fcm/send') {
        const privateKey = createECDH('prime256v1');
        const keys = { p256dh: privateKey.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
        const endpoint = `${service}/${randomUUID()}`;
        browsers.set(endpoint, { privateKey, authSecret: keys.auth });
        return { endpoint, expirationTime: null, keys };
    }

    return { server, pushes, subscribe };
}
