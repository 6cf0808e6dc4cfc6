import type { User } from '@quietword/contract';

/** A signed-in user, and the session through which they call. */
export interface Caller extends User {
    sessionId: string;
}
