import { setTimeout as sleep } from 'node:timers/promises';

import websocket from '@fastify/websocket';
import { limits, SOCKET_PATH } from '@quietword/contract';

import { recheck, serveSocket } from './connection';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { WebSocket } from 'ws';

const HEARTBEAT_MS = 30_000;
// Pinging thousands of sockets in one go would hold up every message meanwhile.
const PINGS_AT_ONCE = 25;
const PAUSE_BETWEEN_PINGS_MS = 5;
// Pongs are sent by hand, so that they cannot pile up for a socket that never reads.
const SOCKET_OPTIONS = { maxPayload: limits.frameBytes, autoPong: false, closeTimeout: 2000 };
const SOCKETS_PER_ADDRESS: RateLimit = { name: 'sockets', most: 6000, windowMs: 60_000 };

export async function socketRoutes({ app }: Api, services: Services): Promise<void> {
    const { callers, live, limiter, jobs } = services;
    const unanswered = new WeakSet<WebSocket>();
    const endings = new Set<() => Promise<void>>();

    await app.register(websocket, {
        options: SOCKET_OPTIONS,
        // A broken or oversized frame is the sender's fault, and the library has already begun to close.
        errorHandler: () => {},
        // A message that was stored after this process had left its peers would never be announced to them.
        async preClose() {
            const closed = new Promise((done) => app.websocketServer.close(done));
            await Promise.all([closed, ...[...endings].map((end) => end())]);
        }
    });

    app.get(
        SOCKET_PATH,
        { websocket: true, onRequest: async (request) => limiter.take(SOCKETS_PER_ADDRESS, request.ip) },
        (socket, request) => {
            for (const sign of ['pong', 'message']) socket.on(sign, () => unanswered.delete(socket));
            const end = serveSocket(services, socket, request.raw.socket);
            endings.add(end);
            socket.once('close', () => endings.delete(end));
        }
    );

    callers.onChanged(async (userId) => {
        await Promise.all(live.sockets.of(userId).map((listener) => recheck(services, listener)));
    });

    jobs.everyHere('ping sockets', HEARTBEAT_MS, async () => {
        for (const [index, socket] of [...app.websocketServer.clients].entries()) {
            if ((index + 1) % PINGS_AT_ONCE === 0) await sleep(PAUSE_BETWEEN_PINGS_MS);
            if (unanswered.has(socket)) socket.terminate();
            else socket.ping();
            unanswered.add(socket);
        }
    });
}
