import { durations } from '@quietword/contract';
import { LRUCache } from 'lru-cache';

import { hashToken } from '../access/tokens';
import { prepared } from '../database/queries';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Peers } from '../live/news';

export interface Callers {
    find: (sessionToken: string) => Promise<Caller | undefined>;
    ofSession: (sessionId: string) => Promise<Caller | undefined>;
    /** Call after committing a change to a user or their sessions. It resolves once every process has taken note. */
    changed: (userId: string) => Promise<void>;
    /** Also runs for a change that another process made. */
    onChanged: (listener: (userId: string) => Promise<void>) => void;
    /** Rises whenever a lookup that is under way may have gone stale. */
    changeCount: () => number;
}

const SESSION_TOKEN_MS = 30 * 60_000;
const MOST_CACHED = 50_000;

const CALLER_COLUMNS = `
    users.id, role, display_name, email, email_verified, is_guest, language, language_chosen, notify_by_push,
    notify_by_mail, users.created_at, sessions.id as session_id, password_hash is not null
        and not (by_link and signed_in_at > now() - ${durations.signInLinkMs} * interval '1 ms') as needs_current_password`;

const findByToken = prepared<Caller & { ageMs: number; generation: number; isNewer: boolean }, [hash: string]>(`
    select ${CALLER_COLUMNS}, extract(epoch from now() - issued_at) * 1000 as age_ms,
        tokens.generation, tokens.generation > sessions.generation as is_newer
    from session_tokens tokens join sessions on sessions.id = session_id join users on users.id = user_id
    where token_hash = $1 and not suspended
`);

const findBySession = prepared<Caller, [sessionId: string]>(`
    select ${CALLER_COLUMNS} from sessions join users on users.id = user_id where sessions.id = $1 and not suspended
`);

/** Notes that the device holds this generation of tokens, which starts the grace period of the one before. */
export const confirmGeneration = prepared<never, [sessionId: string, generation: number]>(
    'update sessions set generation = $2, generation_since = now() where id = $1 and generation < $2'
);

export async function callerOfSession(db: Db, sessionId: string): Promise<Caller | undefined> {
    return (await findBySession(db, sessionId))[0];
}

export function createCallers(db: Db, peers: Peers): Callers {
    const tokensByUser = new Map<string, Set<string>>();
    const cache = new LRUCache<string, Caller>({
        max: MOST_CACHED,
        ttl: SESSION_TOKEN_MS,
        onInsert: ({ id }, token) => tokensByUser.set(id, (tokensByUser.get(id) ?? new Set<string>()).add(token)),
        dispose({ id }, token) {
            tokensByUser.get(id)?.delete(token);
            if (tokensByUser.get(id)?.size === 0) tokensByUser.delete(id);
        }
    });
    const listeners: ((userId: string) => Promise<void>)[] = [];
    let changes = 0;

    async function forget(userId: string): Promise<void> {
        changes++;
        for (const token of [...(tokensByUser.get(userId) ?? [])]) cache.delete(token);
        await Promise.all(listeners.map((listener) => listener(userId)));
    }

    async function load(token: string): Promise<Caller | undefined> {
        const changesBefore = changes;
        const [found] = await findByToken(db, hashToken(token));
        if (!found || found.ageMs >= SESSION_TOKEN_MS) return undefined;

        const { ageMs, generation, isNewer, ...caller } = found;
        if (isNewer) await confirmGeneration(db, caller.sessionId, generation);
        if (changes === changesBefore && peers.isListening()) {
            cache.set(token, caller, { ttl: Math.ceil(SESSION_TOKEN_MS - ageMs) });
        }
        return caller;
    }

    peers.onNews(async (batch) => {
        await Promise.all(batch.map((news) => news.kind === 'account' && forget(news.userId)));
    });
    peers.onGap(() => {
        changes++;
        cache.clear();
    });

    return {
        find: async (token) => cache.get(token) ?? load(token),
        ofSession: (sessionId) => callerOfSession(db, sessionId),
        async changed(userId) {
            await Promise.all([forget(userId), peers.tellAndWait({ kind: 'account', userId })]);
        },
        onChanged: (listener) => void listeners.push(listener),
        changeCount: () => changes
    };
}
