import { DAY_MS, type Session } from '@quietword/contract';
import { sql } from 'kysely';

import { fromNow, transact } from '../database/queries';
import { ApiError } from '../http/errors';
import { callerOfSession, confirmGeneration } from './callers';
import { hashToken, newToken } from './tokens';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

const REFRESH_TOKEN_MS = 90 * DAY_MS;
const GRACE_MS = 60_000;

/** A rotated refresh token works until its successor has been in use for a while, so a lost reply signs no one out. */
const isRefreshable = sql<boolean>`(
    session_tokens.issued_at > ${fromNow(-REFRESH_TOKEN_MS)} and session_tokens.generation >= sessions.generation
        - (sessions.generation_since > ${fromNow(-GRACE_MS)})::integer
)`;

async function issueTokens(trx: Db, sessionId: string, generation: number): Promise<Session> {
    const user = await callerOfSession(trx, sessionId);
    if (!user) throw new ApiError('suspended');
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
