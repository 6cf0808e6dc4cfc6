import type { User } from '@quietword/contract';

/** A signed-in user, and the session through which they call. */
export interface Caller extends User {
    sessionId: string;
}

/** Where a call that needs no session comes from. */
export interface Origin {
    ip: string;
    /** Whose token it carried all the same. */
    caller?: Caller;
}
