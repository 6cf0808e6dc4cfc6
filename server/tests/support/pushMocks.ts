import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { claimsOf } from './jwt';
import { createWebPushMock } from './webPushMock';

import type { KeyObject } from 'node:crypto';
import type { AddressInfo, Server, Socket } from 'node:net';

// Stand-ins for APNs, FCM and the browsers' push services, written from their documented requests and errors. They check the credentials' signatures.

export interface ArrivedPush {
    platform: 'ios' | 'android';
    token: string;
    /** What the phone tells a repeat by. */
    key: string;
    title: string;
    body: string;
    badge: number;
    data: { feedbackId: string; userId: string };
    raw: any;
}

export interface Refusal {
    status: number;
    /** APNs's `reason`, or FCM's `errorCode`. */
    reason: string;
    retryAfter?: string;
}

export type PushMocks = Awaited<ReturnType<typeof startPushMocks>>;

/** As a refusal's status: the connection stays open, and never answers again. */
export const NO_ANSWER = 0;

const TOPIC = 'app.quietword.test';
const ACCESS_TOKEN = 'access-token';

/** Start the server with `env`; accepted pushes then gather in `pushes`. */
export async function startPushMocks() {
    const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const pushes: ArrivedPush[] = [];
    const attempts: { token: string; at: number; authorization?: string }[] = [];
    const refusals = new Map<string, Refusal[]>();
    const silent = new Set<number | undefined>();
    const issuedAccess = { count: 0 };

    function attempt(token: string, authorization?: string) {
        attempts.push({ token, authorization, at: Date.now() });
        return refusals.get(token)?.shift();
    }
    const headersOf = ({ retryAfter }: Refusal) => (retryAfter ? { 'retry-after': retryAfter } : {});

    const apple = createHttp2Server(async (request, response) => {
        const refuse = (refusal: Refusal) =>
            void response.writeHead(refusal.status, headersOf(refusal)).end(JSON.stringify({ reason: refusal.reason }));
        const raw = JSON.parse(await text(request));
        const token = decodeURIComponent(request.url.replace('/3/device/', ''));
        const claims = claimsOf(request.headers.authorization?.replace('bearer ', ''), appleKeys.publicKey);
        if (claims?.iss !== 'TEAM' || claims.kid !== 'KEY' || Math.abs(claims.iat - Date.now() / 1000) > 3600) {
            return refuse({ status: 403, reason: 'InvalidProviderToken' });
        }
        if (request.headers['apns-topic'] !== TOPIC) return refuse({ status: 400, reason: 'BadTopic' });
        const key = String(request.headers['apns-collapse-id']);
        if (Buffer.byteLength(key) > 64) return refuse({ status: 400, reason: 'BadCollapseId' });
        const refusal = attempt(token, request.headers.authorization);
        if (refusal?.status === NO_ANSWER) return void silent.add(request.stream.session!.socket.remotePort);
        if (silent.has(request.stream.session!.socket.remotePort)) return;
        if (refusal) return refuse(refusal);
        pushes.push({ platform: 'ios', token, key, ...raw.aps.alert, badge: raw.aps.badge, data: raw.body, raw });
        response.end();
    });

    const google = createServer(async (request, response) => {
        const reply = (status: number, body: object, headers = {}) =>
            void response
                .writeHead(status, { 'content-type': 'application/json', ...headers })
                .end(JSON.stringify(body));
        const refuse = (refusal: Refusal) =>
            reply(refusal.status, { error: { details: [{ errorCode: refusal.reason }] } }, headersOf(refusal));
        const body = await text(request);
        if (request.url === '/token') {
            const claims = claimsOf(new URLSearchParams(body).get('assertion'), googleKeys.publicKey);
            if (!claims?.scope.endsWith('/firebase.messaging')) return reply(400, { error: 'invalid_grant' });
            issuedAccess.count++;
            return reply(200, { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 });
        }
        if (request.url !== '/v1/projects/test/messages:send') return reply(404, { error: { status: 'NOT_FOUND' } });
        if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
            return reply(401, { error: { status: 'UNAUTHENTICATED' } });
        }
        const raw = JSON.parse(body);
        const { token, data } = raw.message;
        if (Object.values(data).some((value) => typeof value !== 'string')) {
            return refuse({ status: 400, reason: 'INVALID_ARGUMENT' });
        }
        const refusal = attempt(token);
        if (refusal) return refuse(refusal);
        // Without this part, an app that is in front is not told.
        const { tag: key, title, body: said } = raw.message.android.notification;
        const shown = { key, title, body: said, badge: Number(data.badge) };
        pushes.push({ platform: 'android', token, ...shown, data: JSON.parse(data.body), raw });
        reply(200, { name: 'projects/test/messages/1' });
    });

    const web = createWebPushMock(attempt);

    const sockets = new Set<Socket>();
    async function listen(server: Server) {
        await once(server.on('connection', (socket) => sockets.add(socket)).listen(0, '127.0.0.1'), 'listening');
        return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    }
    const dropConnections = () => sockets.forEach((socket) => socket.destroy());

    const folder = await mkdtemp(join(tmpdir(), 'quietword-push-'));
    const env = {
        APNS_URL: await listen(apple),
        APNS_KEY_FILE: join(folder, 'apns.p8'),
        APNS_KEY_ID: 'KEY',
        APNS_TEAM_ID: 'TEAM',
        APNS_TOPIC: TOPIC,
        FCM_URL: await listen(google),
        FCM_KEY_FILE: join(folder, 'fcm.json'),
        // No setting of the server's: the tests' own start-up turns it into a dispatcher.
        WEB_PUSH_MOCK_URL: await listen(web.server)
    };
    const pem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' });
    const account = { project_id: 'test', client_email: 'push@example.com', token_uri: `${env.FCM_URL}/token` };
    await writeFile(env.APNS_KEY_FILE, pem(appleKeys.privateKey));
    await writeFile(env.FCM_KEY_FILE, JSON.stringify({ ...account, private_key: pem(googleKeys.privateKey) }));

    return {
        env,
        pushes,
        webPushes: web.pushes,
        subscribe: web.subscribe,
        attempts,
        issuedAccess,
        dropConnections,
        /** The next pushes to this token get these answers, in order. */
        refuse: (token: string, ...answers: Refusal[]) => void refusals.set(token, answers),
        async close() {
            apple.close();
            google.close();
            web.server.close();
            dropConnections();
            await rm(folder, { recursive: true, force: true });
        }
    };
}
