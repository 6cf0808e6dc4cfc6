import { type Claim, routes, type Session, type User } from '@quietword/contract';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, failedWith } from '../api/ApiError';
import { type Call, type Client, clientWith, createClient, type HeldSession, type Request } from '../api/client';
import { createBackoff } from '../connection/backoff';
import { openStoredSession, type SessionStores } from './storedSession';
import { adoptGuestWork, eraseWork, GUEST_STORAGE_ID, storageIdOf } from './storedWork';

import type { Transport } from '../api/transport';
import type { Conversations } from '../conversations';
import type { CollectionName } from '../storage/collection';

/** Unsent words wait for their author to return, unless the account itself is gone. */
const ERASED_BY = {
    expired: ['cache'],
    suspended: ['cache'],
    signedOut: ['cache', 'drafts'],
    deleted: ['cache', 'drafts', 'outbox']
} satisfies Record<string, CollectionName[]>;
export type SessionEnd = keyof typeof ERASED_BY;

/** Someone on the card page who has sent nothing yet. The server doesn't know of them. */
export const VISITOR: User = {
    id: '',
    role: 'consumer',
    displayName: '',
    email: null,
    emailVerified: false,
    isGuest: true,
    language: 'en',
    languageChosen: false,
    notifyByPush: true,
    notifyByMail: true,
    needsCurrentPassword: false,
    createdAt: ''
};

const FIRST_RETRY_MS = 1000;

const isTransient = (error: unknown): boolean => error instanceof ApiError && error.isTransient;

interface OpenAccount {
    conversations: Conversations;
    close(): void;
}

export interface SessionState<Account> {
    /** Rises whenever the person or their role changes. It stays when a visitor becomes a guest, or a guest an account. */
    number: number;
    user: User | null;
    /** Null until the user has a role. */
    account: Account | null;
    /** Where the app opens. Null at launch, when the launching address decides. */
    landingPath: string | null;
    endedBy: SessionEnd | null;
    /** The operator's words, when the session ended by a suspension. */
    suspensionReason: string | null;
}

interface SessionOptions<Account> extends SessionStores {
    transport: Transport;
    openAccount: (user: User, client: Client) => Promise<Account>;
    discardPhoto: (uri: string) => void;
    /** For a new guest's pushes and mail. */
    language: () => string;
}

type SignInRoute = 'signIn' | 'signUp' | 'exchangeLink';

export interface SessionManager<Account> {
    store: StoreApi<SessionState<Account>>;
    /** Calls a route of the contract as whoever is signed in. Rejects with an `ApiError`. */
    call: Call;
    /** With `allowsVisitor`, whoever has no session is a visitor, and becomes a guest when the outbox first delivers. */
    restoreSession(options?: { allowsVisitor?: boolean }): Promise<void>;
    /** Takes the place of the present session. A guest's threads move along, unless they are left `behind`. */
    signInWith<Name extends SignInRoute>(
        name: Name,
        request: Request<Name>,
        options?: { landingPath?: string; behind?: boolean }
    ): Promise<void>;
    startSession(session: HeldSession, landingPath?: string): Promise<void>;
    /** Opens the app anew at a path, with none of its present screens left behind. */
    landAt(path: string): void;
    confirmEmail(code: string, claim?: Claim): Promise<void>;
    /** Takes the server's latest copy of the signed-in user. */
    keepUser(user: User): Promise<void>;
    /** Ends the session on this device only. */
    endSession(endedBy: SessionEnd): Promise<void>;
    /** Works offline too. The server is told as soon as it can be reached. */
    signOut(landingPath?: string): Promise<void>;
    deleteAccount(): Promise<void>;
    /** Takes up what another browser tab did to the session. */
    followOtherWindow(): Promise<void>;
}

export function createSession<Account extends OpenAccount>(options: SessionOptions<Account>): SessionManager<Account> {
    const { transport, storage, vault, openAccount, discardPhoto, language } = options;
    type State = SessionState<Account>;
    const store = createStore<State>(() => ({
        number: 0,
        user: null,
        account: null,
        landingPath: null,
        endedBy: null,
        suspensionReason: null
    }));
    const stranger = clientWith(transport, () => Promise.reject(new ApiError('unauthorized')));
    const stored = openStoredSession(options, stranger.call);
    let client = stranger;
    let nobody: User | null = null;
    let isDeleting = false;
    // Changes of the session go one at a time, since each closes what the one before opened.
    const inTurn = pLimit(1);
    const settling = pLimit(1);
    const backoff = createBackoff(FIRST_RETRY_MS);

    /** Goes on in the background until the server has been reached. */
    function settle(): void {
        backoff.skip();
        void settling(async () => {
            while (await stored.settle().then(() => false, isTransient)) await backoff.wait();
            backoff.reset();
        });
    }

    function clientFor(userId: string): Client {
        const ifCurrent = (change: () => Promise<void>): void =>
            void inTurn(async () => store.getState().user?.id === userId && change()).catch(console.error);
        return createClient({
            transport,
            vault,
            userId,
            onSessionEnded({ code, detail }) {
                if (code === 'suspended') ifCurrent(() => shutOut(detail?.suspensionReason ?? null));
                else ifCurrent(() => end(isDeleting ? 'deleted' : 'expired'));
            },
            onOtherUser: (session) => ifCurrent(() => goOn(session))
        });
    }

    function visitorClient(): Client {
        let guest: Promise<Client> | null = null;
        const visitor = clientWith(transport, async (job) => {
            // Looking makes no guest. Only sending does.
            if (!guest && !store.getState().account?.conversations.outbox.store.getState().items.length) {
                throw new ApiError('unauthorized');
            }
            guest ??= vault.exclusively(becomeGuest).catch((error: unknown) => {
                guest = null;
                throw error;
            });
            return (await guest).authorized(job);
        });

        async function becomeGuest(): Promise<Client> {
            // Another tab may have been first.
            let user = await stored.read();
            if (!user) {
                const session = await stranger.call('startGuest', { body: { language: language() } });
                if (client === visitor) await stored.write(session);
                user = session.user;
            }
            if (client !== visitor || !user.isGuest) throw new ApiError('unauthorized');
            store.setState({ user });
            settle();
            return clientFor(user.id);
        }
        return visitor;
    }

    async function open(signedIn: User | null): Promise<Pick<State, 'user' | 'account'>> {
        const { user: previous, account } = store.getState();
        const user = signedIn ?? nobody;
        account?.close();
        if (user?.role === 'consumer' && !user.isGuest) {
            const isSameUser = previous?.isGuest && previous.id === user.id;
            await adoptGuestWork(storage, user.id, isSameUser ? ['outbox', 'drafts', 'cache'] : ['outbox', 'drafts']);
        }
        if (!signedIn?.isGuest) await erase(GUEST_STORAGE_ID, ['cache']);
        client = signedIn ? clientFor(signedIn.id) : nobody ? visitorClient() : stranger;
        isDeleting = false;
        return { user, account: user?.role ? await openAccount(user, client) : null };
    }

    async function enter(user: User | null, changes: Partial<State>): Promise<void> {
        const opened = await open(user);
        const number = store.getState().number + 1;
        store.setState({ ...opened, number, endedBy: null, suspensionReason: null, ...changes });
    }

    /** Follows a change of the user who is here, and keeps their screens where it can. */
    async function become(user: User): Promise<void> {
        const { user: current } = store.getState();
        const isSamePerson = current?.role === user.role && (current.id === user.id || current.isGuest);
        if (!isSamePerson) await enter(user, current?.id === user.id ? {} : { landingPath: '/' });
        else if (current.id === user.id && current.isGuest === user.isGuest) store.setState({ user });
        else store.setState(await open(user));
    }

    async function goOn(session: HeldSession): Promise<void> {
        await stored.write(session);
        await become(session.user);
        settle();
    }

    async function erase(storageId: string, names: CollectionName[]): Promise<void> {
        for (const uri of await eraseWork(storage, storageId, names)) discardPhoto(uri);
    }

    async function end(endedBy: SessionEnd, changes: Partial<State> = {}): Promise<void> {
        const { user, account } = store.getState();
        // Closed and erased first, or the visitor who follows a guest would find it all.
        account?.close();
        if ((await vault.read())?.userId === user?.id) await stored.clear();
        if (user) await erase(storageIdOf(user), ERASED_BY[endedBy]);
        await enter(null, { landingPath: '/', endedBy, ...changes });
    }

    /** Without an address there is no way back in, so that session is kept for when the suspension is lifted. */
    async function shutOut(suspensionReason: string | null): Promise<void> {
        const told = { endedBy: 'suspended', suspensionReason } as const;
        if (store.getState().user?.email !== null) await end('suspended', told);
        // As a visitor, they would come back as a new guest.
        else if (nobody) store.setState(told);
        else await enter(null, { landingPath: '/', ...told });
    }

    /** The server passes over a token that has run out, so it is tried first. */
    async function workingToken(): Promise<string | undefined> {
        try {
            await client.call('getMe', {});
            return (await vault.read())?.sessionToken;
        } catch (error) {
            if (failedWith(error, 'unauthorized')) return undefined;
            throw error;
        }
    }

    function startSession(session: HeldSession, landingPath = '/'): Promise<void> {
        return inTurn(async () => {
            const previous = store.getState().user;
            await stored.write(session);
            await enter(session.user, { landingPath });
            if (previous && !previous.isGuest && previous.id !== session.user.id) {
                await erase(previous.id, ERASED_BY.signedOut);
            }
            settle();
        });
    }

    return {
        store,
        call: (name, request) => client.call(name, request),
        restoreSession: ({ allowsVisitor = false } = {}) =>
            inTurn(async () => {
                nobody = allowsVisitor ? VISITOR : null;
                await enter(await stored.recover(), { landingPath: null });
                settle();
            }),
        async signInWith(name, request, { landingPath, behind = false } = {}) {
            const token = await workingToken();
            const isShown = !(behind && store.getState().user?.isGuest);
            const session = (await transport(routes[name], request, isShown ? token : undefined)) as Session;
            if (token) await stored.revoke(token);
            await startSession(session, landingPath);
        },
        startSession,
        landAt: (landingPath) => store.setState(({ number }) => ({ number: number + 1, landingPath })),
        async confirmEmail(code, claim) {
            const session = await client.call('confirmEmail', { body: { code, ...claim } });
            await inTurn(() => goOn(session));
        },
        keepUser: (user) =>
            inTurn(async () => {
                if (store.getState().user?.id !== user.id) return;
                await stored.writeUser(user);
                await become(user);
            }),
        endSession: (endedBy) => inTurn(() => end(endedBy)),
        signOut: (landingPath = '/') =>
            inTurn(async () => {
                const tokens = await vault.read();
                if (tokens) await stored.revoke(tokens.sessionToken);
                await end('signedOut', { landingPath });
                settle();
            }),
        async deleteAccount() {
            const { user } = store.getState();
            // If the reply is lost, the session's end is all that tells of the deletion.
            isDeleting = true;
            try {
                if (user !== VISITOR) await client.call('deleteMe', {});
            } catch (error) {
                isDeleting = isTransient(error);
                if (!failedWith(error, 'unauthorized')) throw error;
            }
            await inTurn(async () => store.getState().user?.id === user?.id && end('deleted'));
        },
        followOtherWindow: () =>
            inTurn(async () => {
                const user = await stored.read();
                if (user) await become(user);
                else if (store.getState().user !== nobody) await enter(null, { landingPath: '/' });
            })
    };
}
