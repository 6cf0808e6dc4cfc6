import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenVault } from '@quietword/client/api/client';
import type { SessionCookie } from '@quietword/client/session/storedSession';

const KEY = 'quietword.tokens';

let held: Tokens | null | undefined;

export const tokenVault: TokenVault = {
    async read() {
        if (held === undefined) {
            const stored = JSON.parse((await SecureStore.getItemAsync(KEY)) ?? 'null') as Tokens | null;
            if (held === undefined) held = stored;
        }
        return held;
    },
    async write(tokens) {
        held = tokens;
        await (tokens ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens)) : SecureStore.deleteItemAsync(KEY));
    },
    exclusively: (job) => job()
};

export const sessionCookie: SessionCookie | null = null;

/** A phone app has one window, so nothing else changes its tokens. */
export function onTokensChangedElsewhere(_listener: () => void): void {}
