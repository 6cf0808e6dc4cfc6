import {
    type Route,
    type RouteName,
    type RouteReply,
    type RouteRequest,
    routes,
    type Session
} from '@quietword/contract';

import { ApiError, failedWith } from './ApiError';

import type { RequestParts, Transport } from './transport';

/** A session as a client holds it. A browser's refresh token is in a cookie, where scripts can't reach it. */
export type HeldSession = Omit<Session, 'refreshToken'> & { refreshToken?: string };

export interface Tokens {
    userId: string;
    sessionToken: string;
    refreshToken?: string;
}

export interface TokenVault {
    read(): Promise<Tokens | null>;
    write(tokens: Tokens | null): Promise<void>;
    /** Runs `job` while no other window of the app does. */
    exclusively<Result>(job: () => Promise<Result>): Promise<Result>;
}

export type Request<Name extends RouteName> = Name extends 'uploadPhoto' ? { form: FormData } : RouteRequest<Name>;
export type Reply<Name extends RouteName> = (typeof routes)[Name] extends { file: string } ? Blob : RouteReply<Name>;
export type Call = <Name extends RouteName>(name: Name, request: Request<Name>) => Promise<Reply<Name>>;

export interface Client {
    call: Call;
    /** Runs `job` with a session token. If that is refused, refreshes once and runs it again. */
    authorized<Result>(job: (sessionToken: string) => Promise<Result>): Promise<Result>;
}

interface ClientOptions {
    transport: Transport;
    vault: TokenVault;
    /** A client speaks for one account only, whoever signs in later. */
    userId: string | null;
    onSessionEnded: (refusal: ApiError) => void;
    /** The session has become another user's, as when a guest joined an account and the reply was lost. */
    onOtherUser?: (session: HeldSession) => void;
}

export function tokensOf({ user, sessionToken, refreshToken }: HeldSession): Tokens {
    return { userId: user.id, sessionToken, refreshToken };
}

export function clientWith(transport: Transport, authorized: Client['authorized']): Client {
    function call<Name extends RouteName>(name: Name, request: Request<Name>): Promise<Reply<Name>> {
        const route: Route = routes[name];
        const send = (token?: string): Promise<unknown> => transport(route, request as RequestParts, token);
        return (route.access === 'anyone' ? send() : authorized(send)) as Promise<Reply<Name>>;
    }
    return { call, authorized };
}

export function createClient({ transport, vault, userId, onSessionEnded, onOtherUser }: ClientOptions): Client {
    const client = clientWith(transport, authorized);
    let refreshing: Promise<Tokens> | null = null;

    async function ownTokens(): Promise<Tokens> {
        const tokens = await vault.read();
        if (tokens?.userId !== userId) throw new ApiError('unauthorized');
        return tokens;
    }

    async function renew({ refreshToken }: Tokens): Promise<HeldSession> {
        try {
            return await (refreshToken
                ? client.call('refreshSession', { body: { refreshToken } })
                : client.call('refreshByCookie', { body: {} }));
        } catch (error) {
            if (!failedWith(error, 'unauthorized', 'suspended')) throw error;
            onSessionEnded(error);
            // What waits in the outbox is not refused for good: a suspension can be lifted.
            throw new ApiError('unauthorized');
        }
    }

    async function refresh(refused: Tokens): Promise<Tokens> {
        const current = await ownTokens();
        if (current.sessionToken !== refused.sessionToken) return current;
        const session = await renew(current);
        // The user may have signed out while the call ran.
        await ownTokens();
        if (session.user.id !== userId) {
            onOtherUser?.(session);
            throw new ApiError('unauthorized');
        }
        await vault.write(tokensOf(session));
        return tokensOf(session);
    }

    async function authorized<Result>(job: (sessionToken: string) => Promise<Result>): Promise<Result> {
        const tokens = await ownTokens();
        try {
            return await job(tokens.sessionToken);
        } catch (error) {
            if (!failedWith(error, 'unauthorized')) throw error;
            refreshing ??= vault.exclusively(() => refresh(tokens)).finally(() => (refreshing = null));
            return job((await refreshing).sessionToken);
        }
    }

    return client;
}
