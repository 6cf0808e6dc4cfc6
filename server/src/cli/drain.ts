import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const LOOK_EVERY_MS = 100;
const REQUESTS_END_WITHIN_MS = 15_000;

/**
 * Gives a way to close the app once its running requests are answered. Left alone, Node would also wait for
 * connections that a browser opened in advance, and for those kept alive after their last reply.
 */
export function drainerOf(app: FastifyInstance): () => Promise<void> {
    const sockets = new Set<Socket>();
    app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

    return async () => {
        const deadline = Date.now() + REQUESTS_END_WITHIN_MS;
        const timer = setInterval(() => {
            app.server.closeIdleConnections();
            for (const socket of sockets) if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
        }, LOOK_EVERY_MS);
        await app.close().finally(() => clearInterval(timer));
    };
}
