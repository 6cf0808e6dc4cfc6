import { failedWith } from '../api/ApiError';
import { type Call, type HeldSession, tokensOf, type TokenVault } from '../api/client';

import type { KeyValueStorage } from '../storage/collection';
import type { User } from '@quietword/contract';

/** A browser's cookie for the refresh token. Only the server reads and writes the token in it. */
export interface SessionCookie {
    isSet(): boolean;
    disown(): void;
}

export interface SessionStores {
    storage: KeyValueStorage;
    vault: TokenVault;
    /** Null on a phone, and in a browser that takes no cookie from the server. */
    cookie: SessionCookie | null;
}

/** Who is signed in on this device, across restarts and browser tabs. */
export interface StoredSession {
    read(): Promise<User | null>;
    /** Like `read`, but also finds a session of which only the cookie is left. */
    recover(): Promise<User | null>;
    write(session: HeldSession): Promise<void>;
    writeUser(user: User): Promise<void>;
    clear(): Promise<void>;
    /** Has the server end this session, now or at a later `settle`. */
    revoke(sessionToken: string): Promise<void>;
    /** Does what needs the server: ends revoked sessions, and moves the refresh token into the cookie. */
    settle(): Promise<void>;
}

const USER_KEY = 'quietword.user';
const REVOKED_PREFIX = 'quietword.revoked.';
/** What a user who was stored by an earlier release lacks, until the server has been asked. */
const ADDED_FIELDS = { isGuest: false, emailVerified: true, languageChosen: false };

export function openStoredSession({ storage, vault, cookie }: SessionStores, call: Call): StoredSession {
    const writeUser = (user: User): Promise<void> => storage.setItem(USER_KEY, JSON.stringify(user));

    async function read(): Promise<User | null> {
        const user = JSON.parse((await storage.getItem(USER_KEY)) ?? 'null') as User | null;
        return user && user.id === (await vault.read())?.userId ? { ...ADDED_FIELDS, ...user } : null;
    }

    async function write(session: HeldSession): Promise<void> {
        await writeUser(session.user);
        await vault.write(tokensOf(session));
    }

    async function clear(): Promise<void> {
        cookie?.disown();
        await Promise.all([vault.write(null), storage.removeItem(USER_KEY)]);
    }

    async function recover(): Promise<User | null> {
        const user = await read();
        if (user) return user;
        // iOS keeps secure storage after an uninstall, so tokens without a stored user are from an earlier install.
        await vault.write(null);
        // Safari erases what scripts stored after a week without a visit, but leaves the server's cookies.
        if (!cookie?.isSet()) return null;
        try {
            await write(await call('refreshByCookie', { body: {} }));
        } catch (error) {
            if (!failedWith(error, 'unauthorized', 'suspended')) throw error;
            cookie.disown();
        }
        return read();
    }

    async function moveToCookie(): Promise<void> {
        const { refreshToken, ...rest } = (await vault.read()) ?? { userId: '', sessionToken: '' };
        if (!cookie || !refreshToken) return;
        cookie.disown();
        await call('setCookie', { body: { refreshToken } });
        if ((await vault.read())?.refreshToken !== refreshToken) cookie.disown();
        else if (cookie.isSet()) await vault.write(rest);
    }

    return {
        read,
        recover,
        write,
        writeUser,
        clear,
        revoke: (sessionToken) => storage.setItem(REVOKED_PREFIX + sessionToken, ''),
        async settle() {
            for (const key of await storage.getAllKeys()) {
                if (!key.startsWith(REVOKED_PREFIX)) continue;
                await call('revokeSession', { body: { sessionToken: key.slice(REVOKED_PREFIX.length) } });
                await storage.removeItem(key);
            }
            await vault.exclusively(moveToCookie);
        }
    };
}
