import cookie from '@fastify/cookie';
import { API_PREFIX, routes, SIGNED_IN_COOKIE } from '@quietword/contract';

import { ApiError } from '../http/errors';
import { REFRESH_TOKEN_MS, refreshSession } from './sessions';

import type { Api } from '../http/api';
import type { Services } from '../services';
import type { FastifyReply, FastifyRequest } from 'fastify';

const REFRESH_COOKIE = 'quietword_refresh';

/**
 * Another origin can't label a body as JSON without asking first, and is never allowed cookies when it asks. That
 * also covers a neighbouring subdomain or port, which SameSite lets through.
 */
function requireOwnPage({ headers }: FastifyRequest): void {
    const isJson = /^application\/json\s*(;|$)/i.test(headers['content-type'] ?? '');
    if (!isJson || (headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin') {
        throw new ApiError('forbidden', { message: "Only this site's own pages may use the cookie." });
    }
}

function setCookies(request: FastifyRequest, reply: FastifyReply, refreshToken: string): void {
    const secure = request.protocol === 'https' || request.headers.origin?.startsWith('https:');
    const shared = { secure, maxAge: REFRESH_TOKEN_MS / 1000 };
    const path = API_PREFIX + routes.setCookie.path;
    reply.setCookie(REFRESH_COOKIE, refreshToken, { ...shared, path, httpOnly: true, sameSite: 'strict' });
    // A card or a mail opens the page from outside, where Safari hides a strict cookie from scripts.
    reply.setCookie(SIGNED_IN_COOKIE, '1', { ...shared, path: '/', sameSite: 'lax' });
}

/** Only these two routes touch the cookie. Every other call carries a bearer token, which no other site can add. */
export async function cookieRoutes({ app, handle }: Api, services: Services): Promise<void> {
    await app.register(async (scope) => {
        await scope.register(cookie);
        scope.addHook('onRequest', async (request) => requireOwnPage(request));

        handle('setCookie', async ({ body, request, reply }) => setCookies(request, reply, body.refreshToken), {
            scope
        });

        handle(
            'refreshByCookie',
            async ({ request, reply }) => {
                const held = request.cookies[REFRESH_COOKIE];
                if (!held) throw new ApiError('unauthorized');
                const { refreshToken, ...session } = await refreshSession(services, held);
                setCookies(request, reply, refreshToken);
                return session;
            },
            { scope, limitsItself: true }
        );
    });
}
