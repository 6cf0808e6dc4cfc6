import type { Tokens, TokenVault } from '@quietword/client/api/client';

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

export function onTokensChangedElsewhere(listener: () => void): void {
    window.addEventListener('storage', ({ key }) => {
        if (key === KEY || key === null) listener();
    });
}
