import type { Thread } from './changes';

/** What one process tells the others. It holds ids only, and they read the rest from the database. */
export type News =
    | { kind: 'account'; userId: string }
    | { kind: 'catchUp'; channel: string }
    | { kind: 'feedback:new' | 'feedback:state' | 'feedback:deleted'; thread: Thread }
    | { kind: 'message:new'; thread: Thread; messageId: string }
    | { kind: 'message:read'; thread: Thread; upTo: string; readAt: string };

/** The other processes on the same database. */
export interface Peers {
    /** Call after the commit. News is sent in batches, in order. */
    tell: (news: News) => void;
    /** Resolves once every peer has acted on it, or has been given long enough. */
    tellAndWait: (news: News) => Promise<void>;
    /** The listener must not reject. */
    onNews: (listener: (batch: News[]) => Promise<void>) => void;
    /** News may have been missed: this process lost or regained its connection, or a peer died. */
    onGap: (listener: () => void) => void;
    isListening: () => boolean;
    leave: () => Promise<void>;
}

/** The embedded database has one process. */
export const noPeers: Peers = {
    tell() {},
    async tellAndWait() {},
    onNews() {},
    onGap() {},
    isListening: () => true,
    async leave() {}
};
