import websocket from '@fastify/websocket';
import { closeCodes, limits, SOCKET_PATH } from '@quietword/contract';

import { recheck, serveSocket } from './connection';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { WebSocket } from 'ws';

const HEARTBEAT_MS = 30_000;
// Pongs are sent by hand, so that they cannot pile up for a socket that never reads.
const SOCKET_OPTIONS = { maxPayload: limits.frameBytes, autoPong: false, closeTimeout: 2000 };
const SOCKETS_PER_ADDRESS: RateLimit = { name: 'sockets', most: 6000, windowMs: 60_000 };

export async function socketRoutes({ app }: Api, services: Services): Promise<void> {
    const { callers, live, limiter, maintenance } = services;
    const unanswered = new WeakSet<WebSocket>();

    await app.register(websocket, {
        options: SOCKET_OPTIONS,
        // A broken or oversized frame is the sender's fault, and the library has already begun to close.
        errorHandler: () => {},
        preClose(done) {
            for (const socket of app.websocketServer.clients) socket.close(closeCodes.catchUp);
            app.websocketServer.close(() => done());
        }
    });

    app.get(
        SOCKET_PATH,
        { websocket: true, onRequest: async (request) => limiter.take(SOCKETS_PER_ADDRESS, request.ip) },
        (socket, request) => {
            for (const sign of ['pong', 'message']) socket.on(sign, () => unanswered.delete(socket));
            serveSocket(services, socket, request.raw.socket);
        }
    );

    callers.onChanged(async (userId) => {
        await Promise.all(live.sockets.of(userId).map((listener) => recheck(services, listener)));
    });

    maintenance.every('ping sockets', HEARTBEAT_MS, async () => {
        for (const socket of app.websocketServer.clients) {
            if (unanswered.has(socket)) socket.terminate();
            else socket.ping();
            unanswered.add(socket);
        }
    });
}
