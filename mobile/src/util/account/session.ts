import { type Call, type Client, createClient, tokensOf } from '@quietword/client/api/client';
import { createTransport } from '@quietword/client/api/transport';
import { create } from 'zustand';

import { serverUrl } from '../api/serverUrl';
import { onTokensChangedElsewhere, tokenVault } from '../api/tokenVault';
import { deviceStorage } from '../storage/deviceStorage';
import { eraseStored } from './eraseStored';
import { type Account, openAccount } from './openAccount';

import type { CollectionName } from '@quietword/client/storage/collection';
import type { Session, User } from '@quietword/contract';

const USER_KEY = 'quietword.user';

/** Unsent words wait for their author to return, unless the account itself is gone. */
const ERASED_BY = {
    expired: ['cache'],
    signedOut: ['cache', 'drafts'],
    deleted: ['cache', 'drafts', 'outbox']
} satisfies Record<string, CollectionName[]>;
export type SessionEnd = keyof typeof ERASED_BY;

interface SessionState {
    /** Rises whenever the user or their role changes. */
    number: number;
    user: User | null;
    /** Null until the user has a role. */
    account: Account | null;
    /** Where the app opens. Null at launch, when the launching address decides. */
    landingPath: string | null;
    endedBy: SessionEnd | null;
}

export const useSession = create<SessionState>(() => ({
    number: 0,
    user: null,
    account: null,
    landingPath: null,
    endedBy: null
}));

const transport = createTransport(serverUrl);
let client = clientFor(null);

function clientFor(userId: string | null): Client {
    const onSessionEnded = (): void => {
        if (useSession.getState().user?.id === userId) void endSession('expired');
    };
    return createClient({ transport, vault: tokenVault, userId, onSessionEnded });
}

/** Calls a route of the contract as whoever is signed in. Rejects with an `ApiError`. */
export const call: Call = (name, request) => client.call(name, request);

async function enter(user: User | null, landingPath: string | null, endedBy: SessionEnd | null = null): Promise<void> {
    useSession.getState().account?.close();
    client = clientFor(user?.id ?? null);
    const account = user?.role ? await openAccount(user, client) : null;
    useSession.setState(({ number }) => ({ number: number + 1, user, account, landingPath, endedBy }));
}

async function storedUser(): Promise<User | null> {
    const user = JSON.parse((await deviceStorage.getItem(USER_KEY)) ?? 'null') as User | null;
    return user?.id === (await tokenVault.read())?.userId ? user : null;
}

export async function restoreSession(): Promise<void> {
    const user = await storedUser();
    // iOS keeps secure storage after an uninstall, so tokens without a stored user are from an earlier install.
    if (!user) await tokenVault.write(null);
    await enter(user, null);
}

export async function startSession(session: Session, landingPath = '/'): Promise<void> {
    const previous = useSession.getState().user;
    await deviceStorage.setItem(USER_KEY, JSON.stringify(session.user));
    await tokenVault.write(tokensOf(session));
    await enter(session.user, landingPath);
    if (previous && previous.id !== session.user.id) await eraseStored(previous.id, ERASED_BY.signedOut);
}

/** Takes the server's latest copy of the signed-in user. */
export async function keepUser(user: User): Promise<void> {
    const { user: current, landingPath } = useSession.getState();
    if (current?.id !== user.id) return;
    if (current.role === user.role) useSession.setState({ user });
    else await enter(user, landingPath);
    await deviceStorage.setItem(USER_KEY, JSON.stringify(user));
}

/**
 * Ends the session on this device. Telling the server is the caller's part. A caller that did so names the `user`,
 * because the closed socket may already have ended the session as expired.
 */
export async function endSession(endedBy: SessionEnd, user = useSession.getState().user): Promise<void> {
    await enter(null, '/', endedBy);
    if ((await tokenVault.read())?.userId === user?.id) {
        await Promise.all([tokenVault.write(null), deviceStorage.removeItem(USER_KEY)]);
    }
    if (user) await eraseStored(user.id, ERASED_BY[endedBy]);
}

onTokensChangedElsewhere(async () => {
    const user = await storedUser();
    if (user?.id !== useSession.getState().user?.id) await enter(user, '/');
});
