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

export interface Tokens {
    userId: string;
    sessionToken: string;
    refreshToken: string;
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
    onSessionEnded: () => void;
}

export function tokensOf({ user, sessionToken, refreshToken }: Session): Tokens {
    return { userId: user.id, sessionToken, refreshToken };
}

export function createClient({ transport, vault, userId, onSessionEnded }: ClientOptions): Client {
    let refreshing: Promise<Tokens> | null = null;

    async function ownTokens(): Promise<Tokens> {
        const tokens = await vault.read();
        if (tokens?.userId !== userId) throw new ApiError('unauthorized');
        return tokens;
    }

    async function refresh(refused: Tokens): Promise<Tokens> {
        const current = await ownTokens();
        if (current.sessionToken !== refused.sessionToken) return current;
        try {
            const renewed = tokensOf(await call('refreshSession', { body: { refreshToken: current.refreshToken } }));
            // The user may have signed out while the call ran.
            await ownTokens();
            await vault.write(renewed);
            return renewed;
        } catch (error) {
            if (failedWith(error, 'unauthorized', 'suspended')) onSessionEnded();
            throw error;
        }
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

    function call<Name extends RouteName>(name: Name, request: Request<Name>): Promise<Reply<Name>> {
        const route: Route = routes[name];
        const send = (token?: string): Promise<unknown> => transport(route, request as RequestParts, token);
        return (route.access === 'anyone' ? send() : authorized(send)) as Promise<Reply<Name>>;
    }

    return { call, authorized };
}
