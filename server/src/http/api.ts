import { API_PREFIX, type Route, type RouteInput, type RouteName, type RouteReply, routes } from '@quietword/contract';
import * as z from 'zod';

import { ApiError, isId, notFound, validated } from './errors';

import type { Services } from '../services';
import type { Caller } from './caller';
import type { RateLimit } from './rateLimits';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { Readable } from 'node:stream';

declare module 'fastify' {
    interface FastifyRequest {
        caller: Caller | null;
    }
}

type Call<Name extends RouteName> = RouteInput<Name> & {
    caller: (typeof routes)[Name]['access'] extends 'anyone' ? null : Caller;
    request: FastifyRequest;
    reply: FastifyReply;
};

/** A string stands for a reply that is already JSON. It goes out unchecked. */
type Result<Name extends RouteName> = (typeof routes)[Name] extends { file: string }
    ? Buffer | string | Readable
    : RouteReply<Name> | string;

interface HandleOptions extends Pick<RouteOptions, 'bodyLimit'> {
    /** Leaves out the limit per network address, which a flood could use up for everyone there. */
    limitsItself?: boolean;
    /** A part of the app with plugins of its own, which then cost the other routes nothing. */
    scope?: FastifyInstance;
}

export interface Api {
    app: FastifyInstance;
    handle: <Name extends RouteName>(
        name: Name,
        handler: (call: Call<Name>) => Promise<Result<Name>>,
        options?: HandleOptions
    ) => void;
}

const CALLS_PER_USER: RateLimit = { name: 'calls', most: 1200, windowMs: 60_000 };
// A whole festival can stand behind one address. Each route counts by itself, so a flood of one starves no other.
const CALLS_PER_ADDRESS: RateLimit = { name: 'anonymous calls', most: 12_000, windowMs: 60_000 };

/** The serializer runs a validator for every `anyOf`, but needs none for a list of types. */
function withNullAsType(_key: string, schema: { anyOf?: { type?: string }[] } | null): unknown {
    const [value, other] = schema?.anyOf ?? [];
    return other?.type === 'null' && typeof value?.type === 'string'
        ? { ...value, type: [value.type, 'null'] }
        : schema;
}

function replySchema(reply: z.ZodType): unknown {
    return JSON.parse(JSON.stringify(z.toJSONSchema(reply, { target: 'draft-7' }), withNullAsType));
}

function readInput(route: Route, request: FastifyRequest): Record<string, unknown> {
    if (route.params && !isId((request.params as { id: string }).id)) notFound();
    return {
        params: route.params && validated(route.params, request.params),
        query: route.query && validated(route.query, request.query),
        body: route.body && validated(route.body, request.body ?? {})
    };
}

export function bearerToken(request: FastifyRequest): string | undefined {
    return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function createApi(app: FastifyInstance, { callers, limiter }: Services): Api {
    app.decorateRequest('caller', null);

    /** Runs before the body is read, so that a stranger's upload costs nothing. */
    async function admit({ access, path }: Route, request: FastifyRequest): Promise<void> {
        if (access === 'anyone') return limiter.take(CALLS_PER_ADDRESS, `${path} ${request.ip}`);

        const token = bearerToken(request);
        const caller = token && (await callers.find(token));
        if (!caller) throw new ApiError('unauthorized');
        limiter.take(CALLS_PER_USER, caller.id);
        if (access !== 'signedIn' && !access.some((role) => role === caller.role)) throw new ApiError('forbidden');
        request.caller = caller;
    }

    const handle: Api['handle'] = (name, handler, { limitsItself, scope = app, ...options } = {}) => {
        const route: Route = routes[name];
        scope.route({
            ...options,
            method: route.method,
            url: API_PREFIX + route.path,
            exposeHeadRoute: route.access === 'anyone',
            schema: route.reply && { response: { '2xx': replySchema(route.reply) } },
            onRequest: limitsItself && route.access === 'anyone' ? [] : (request) => admit(route, request),
            async handler(request, reply) {
                reply.code(route.status ?? 200).header('cache-control', 'no-store');
                const call = { ...readInput(route, request), caller: request.caller, request, reply };
                const result = await handler(call as Parameters<typeof handler>[0]);
                if (route.file && !reply.hasHeader('content-type')) reply.type(route.file);
                if (route.reply && typeof result === 'string') reply.type('application/json');
                return reply.send(result);
            }
        });
    };

    return { app, handle };
}
