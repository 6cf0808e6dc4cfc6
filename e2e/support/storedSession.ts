import type { Session } from '@quietword/contract';

/** A browser's storage as a sign-in at `origin` leaves it. */
export function storedSession(origin: string, { user, sessionToken, refreshToken }: Session) {
    const localStorage = [
        { name: 'quietword.user', value: JSON.stringify(user) },
        { name: 'quietword.tokens', value: JSON.stringify({ userId: user.id, sessionToken, refreshToken }) }
    ];
    return { cookies: [], origins: [{ origin, localStorage }] };
}
