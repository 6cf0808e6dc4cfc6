import { DAY_MS, MINUTE_MS, type Session } from '@quietword/contract';
import { sql } from 'kysely';

import { hashToken, newToken } from '../access/tokens';
import { fromNow, transact } from '../database/queries';
import { ApiError } from '../http/errors';
import { callerOfSession, confirmGeneration } from './callers';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

export const REFRESH_TOKEN_MS = 90 * DAY_MS;
const GRACE_MS = MINUTE_MS;
const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

/** A rotated refresh token works until its successor has been in use for a while, so a lost reply signs no one out. */
const isRefreshable = sql<boolean>`(
    session_tokens.issued_at > ${fromNow(-REFRESH_TOKEN_MS)} and session_tokens.generation >= sessions.generation
        - (sessions.generation_since > ${fromNow(-GRACE_MS)})::integer
)`;

async function suspensionOf(trx: Db, sessionId: string): Promise<ApiError> {
    const user = await trx
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'userId')
        .select('suspensionReason')
        .where('sessions.id', '=', sessionId)
        .executeTakeFirst();
    return new ApiError('suspended', { suspensionReason: user?.suspensionReason ?? undefined });
}

async function issueTokens(trx: Db, sessionId: string, generation: number): Promise<Session> {
    const user = await callerOfSession(trx, sessionId);
    if (!user) throw await suspensionOf(trx, sessionId);
    const [sessionToken, refreshToken] = [newToken(), newToken()];
    await trx
        .insertInto('sessionTokens')
        .values({ sessionId, generation, tokenHash: hashToken(sessionToken), refreshHash: hashToken(refreshToken) })
        .execute();
    return { sessionToken, refreshToken, user };
}

export async function startSession(trx: Db, userId: string, byLink = false): Promise<Session> {
    const { id } = await trx
        .insertInto('sessions')
        .values({ userId, byLink })
        .returning('id')
        .executeTakeFirstOrThrow();
    return issueTokens(trx, id, 0);
}

/** Gives a caller's session new tokens. It is no new sign-in, and the device's pushes go on. */
export async function continueSession(trx: Db, { sessionId }: Caller): Promise<Session> {
    const { generation } = await trx
        .selectFrom('sessions')
        .select('generation')
        .where('id', '=', sessionId)
        .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
    return issueTokens(trx, sessionId, generation + 1);
}

/** A business's or an operator's device often lies about unlocked. One with no address has no way to sign in again. */
export async function needsSignIn(db: Db, { role, email, sessionId }: Caller): Promise<boolean> {
    if ((role !== 'business' && role !== 'operator') || email === null) return false;
    const recent = await db
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sessionId)
        .where('signedInAt', '>', fromNow(-RECENT_SIGN_IN_MS))
        .executeTakeFirst();
    return !recent;
}

export async function requireRecentSignIn(db: Db, caller: Caller): Promise<void> {
    if (await needsSignIn(db, caller)) throw new ApiError('sign_in_again');
}

export function refreshSession({ db, limiter }: Services, refreshToken: string): Promise<Session> {
    return transact(db, async (trx) => {
        const held = await trx
            .selectFrom('sessionTokens')
            .innerJoin('sessions', 'sessions.id', 'sessionId')
            .select(['sessionId', 'sessionTokens.generation'])
            .where('refreshHash', '=', hashToken(refreshToken))
            .where(isRefreshable)
            .forNoKeyUpdate('sessions')
            .executeTakeFirst();
        if (!held) throw new ApiError('unauthorized');
        limiter.take({ name: 'refreshes', most: 60, windowMs: 60_000 }, held.sessionId);
        await confirmGeneration(trx, held.sessionId, held.generation);
        return issueTokens(trx, held.sessionId, held.generation + 1);
    });
}

export async function signOut({ db, callers }: Services, caller: Caller): Promise<void> {
    await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    await callers.changed(caller.id);
}

/** For a device that signed out while it was offline. Its token may have run out since. */
export async function revokeSession({ db, callers }: Services, sessionToken: string): Promise<void> {
    const ended = await db
        .deleteFrom('sessions')
        .where(
            'id',
            '=',
            db.selectFrom('sessionTokens').select('sessionId').where('tokenHash', '=', hashToken(sessionToken))
        )
        .returning('userId')
        .executeTakeFirst();
    if (ended) await callers.changed(ended.userId);
}

/** Their push tokens go with them. After the commit, call `callers.changed`. */
export async function endSessions(trx: Db, userId: string, keptSessionId: string | null = null): Promise<void> {
    await trx
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', 'is distinct from', keptSessionId)
        .execute();
}

export async function forgetSpentSessions(db: Db): Promise<void> {
    await db
        .deleteFrom('sessionTokens')
        .using('sessions')
        .whereRef('sessions.id', '=', 'sessionId')
        .where('issuedAt', '<', fromNow(-DAY_MS))
        .where((eb) => eb.not(isRefreshable))
        .execute();
    await db
        .deleteFrom('sessions')
        .where((eb) => eb.not(eb.exists(eb.selectFrom('sessionTokens').whereRef('sessionId', '=', 'sessions.id'))))
        .execute();
}
