import { hash, verify } from '@node-rs/argon2';

import { transact } from '../database/queries';
import { ApiError, invalid } from '../http/errors';
import { endSessions, startSession } from './sessions';

import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { RouteInput, Session } from '@quietword/contract';

const WINDOW_MS = 15 * 60_000;
const GUESSES_FROM_ONE_ADDRESS: RateLimit = { name: 'guesses', most: 10, windowMs: WINDOW_MS };
const GUESSES_FROM_ANYWHERE: RateLimit = { name: 'all guesses', most: 100, windowMs: WINDOW_MS };
const HASHES_PER_ADDRESS: RateLimit = { name: 'passwords', most: 3000, windowMs: 5 * 60_000 };

/** Argon2id with 19 MiB and 2 passes, which are the library's defaults. */
export function hashPassword(password: string): Promise<string> {
    return hash(password);
}

async function matches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
    if (passwordHash) return verify(passwordHash, password);
    // An unknown address takes as long as a known one.
    await hashPassword(password);
    return false;
}

export async function signUp(
    { db, limiter }: Services,
    body: RouteInput<'signUp'>['body'],
    ip: string
): Promise<Session> {
    await limiter.takeShared(HASHES_PER_ADDRESS, ip);
    const { password, ...profile } = body;
    const passwordHash = await hashPassword(password);
    return transact(db, async (trx) => {
        const user = await trx
            .insertInto('users')
            .values({ ...profile, passwordHash })
            .onConflict((conflict) => conflict.column('email').doNothing())
            .returning('id')
            .executeTakeFirst();
        if (!user) throw new ApiError('email_taken', { field: 'email' });
        return startSession(trx, user.id);
    });
}

export async function signIn(
    { db, limiter }: Services,
    { email, password }: RouteInput<'signIn'>['body'],
    ip: string
): Promise<Session> {
    await limiter.takeShared(HASHES_PER_ADDRESS, ip);
    await limiter.takeShared(GUESSES_FROM_ONE_ADDRESS, `${ip} ${email}`);
    await limiter.takeShared(GUESSES_FROM_ANYWHERE, email);

    const user = await db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
    if (!(await matches(user?.passwordHash, password)) || !user) throw new ApiError('wrong_credentials');
    await limiter.clearShared(GUESSES_FROM_ONE_ADDRESS, `${ip} ${email}`);

    return transact(db, async (trx) => {
        // The password may have been changed or voided while it was being checked.
        await trx
            .selectFrom('users')
            .where('id', '=', user.id)
            .where('passwordHash', '=', user.passwordHash)
            .forShare()
            .executeTakeFirstOrThrow(() => new ApiError('wrong_credentials'));
        return startSession(trx, user.id);
    });
}

export async function setPassword(
    { db, limiter, callers }: Services,
    caller: Caller,
    { password, currentPassword }: RouteInput<'setPassword'>['body']
): Promise<void> {
    await limiter.takeShared(GUESSES_FROM_ONE_ADDRESS, caller.id);
    if (caller.needsCurrentPassword) {
        if (currentPassword === undefined) throw invalid({ field: 'currentPassword', reason: 'required' });
        const user = await db.selectFrom('users').select('passwordHash').where('id', '=', caller.id).executeTakeFirst();
        if (!(await matches(user?.passwordHash, currentPassword))) {
            throw invalid({ field: 'currentPassword', reason: 'wrong_password' });
        }
    }

    const passwordHash = await hashPassword(password);
    await transact(db, async (trx) => {
        await trx.updateTable('users').set({ passwordHash }).where('id', '=', caller.id).execute();
        // A session that ended meanwhile has lost the right.
        await trx
            .updateTable('sessions')
            .set({ byLink: false })
            .where('id', '=', caller.sessionId)
            .returning('id')
            .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
        await endSessions(trx, caller.id, caller.sessionId);
    });
    await callers.changed(caller.id);
}
