import { storedSignIn } from '../../server/demo/bar/storedSignIn';

import type { Session } from '@quietword/contract';

/** A browser's storage as a sign-in at `origin` leaves it. */
export function storedSession(origin: string, session: Session) {
    return { cookies: [], origins: [{ origin, localStorage: storedSignIn(session) }] };
}
