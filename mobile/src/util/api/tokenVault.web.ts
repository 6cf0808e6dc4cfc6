import { SIGNED_IN_COOKIE } from '@quietword/contract';

import { serverUrl } from './serverUrl';

import type { Tokens, TokenVault } from '@quietword/client/api/client';
import type { SessionCookie } from '@quietword/client/session/storedSession';

const KEY = 'quietword.tokens';

export const tokenVault: TokenVault = {
    async read() {
        return JSON.parse(localStorage.getItem(KEY) ?? 'null') as Tokens | null;
    },
    async write(tokens) {
        if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
        else localStorage.removeItem(KEY);
    },
    // Plain HTTP pages have no locks. There, the server's grace period covers two tabs that refresh together.
    exclusively: async (job) => ('locks' in navigator ? await navigator.locks.request(KEY, job) : job())
};

// The Expo dev server is another origin than the API, whose cookie it can't use.
export const sessionCookie: SessionCookie | null =
    navigator.cookieEnabled && serverUrl === location.origin
        ? {
              isSet: () => document.cookie.includes(`${SIGNED_IN_COOKIE}=`),
              disown: () => void (document.cookie = `${SIGNED_IN_COOKIE}=; Path=/; Max-Age=0`)
          }
        : null;

export function onTokensChangedElsewhere(listener: () => void): void {
    window.addEventListener('storage', ({ key }) => {
        if (key === KEY || key === null) listener();
    });
}
