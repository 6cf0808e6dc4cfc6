import { hash, verify } from '@node-rs/argon2';

import { transact } from '../database/queries';
import { ApiError, invalid } from '../http/errors';
import { accountOf, lockAddress, storedAddress, voidLinks } from './addresses';
import { mailFirstCode } from './codes';
import { changingAccounts, joinAccount } from './guests';
import { reloadCaller } from './profile';
import { endSessions, requireRecentSignIn, startSession } from './sessions';

import type { Caller, Origin } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { RouteInput, Session } from '@quietword/contract';

const WINDOW_MS = 15 * 60_000;
const GUESSES_FROM_ONE_ADDRESS: RateLimit = { name: 'guesses', most: 10, windowMs: WINDOW_MS };
const GUESSES_FROM_ANYWHERE: RateLimit = { name: 'all guesses', most: 100, windowMs: WINDOW_MS };
const SIGN_UPS_PER_ADDRESS: RateLimit = { name: 'sign-ups', most: 3000, windowMs: 5 * 60_000 };
// Only these share an allowance, so that using it up keeps nobody out of their account.
const UNKNOWN_EMAILS_PER_ADDRESS: RateLimit = { name: 'unknown sign-ins', most: 1000, windowMs: 5 * 60_000 };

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
    services: Services,
    { password, ...profile }: RouteInput<'signUp'>['body'],
    { ip, caller }: Origin
): Promise<Session> {
    const taken = new ApiError('email_taken', { field: 'email' });
    const email = storedAddress(profile.email);
    if (await accountOf(services.db, email)) throw taken;
    await services.limiter.takeShared(SIGN_UPS_PER_ADDRESS, ip);
    const passwordHash = await hashPassword(password);

    const session = await changingAccounts(services, async (trx, changes) => {
        if (await lockAddress(trx, email)) throw taken;
        const user = await trx
            .insertInto('users')
            .values({ ...profile, email, passwordHash })
            .returningAll()
            .executeTakeFirstOrThrow();
        await joinAccount(trx, caller, user, changes);
        return startSession(trx, user.id);
    });
    await mailFirstCode(services, session.user, email, ip);
    return session;
}

export async function signIn(
    services: Services,
    body: RouteInput<'signIn'>['body'],
    { ip, caller }: Origin
): Promise<Session> {
    const { db, limiter } = services;
    const email = storedAddress(body.email);
    const user = await accountOf(db, body.email);
    if (!user) limiter.take(UNKNOWN_EMAILS_PER_ADDRESS, ip);
    // The narrower limit comes first, so that what it refuses doesn't count against the wider one.
    await limiter.takeShared(GUESSES_FROM_ONE_ADDRESS, `${ip} ${email}`);
    await limiter.takeShared(GUESSES_FROM_ANYWHERE, email);

    if (!(await matches(user?.passwordHash, body.password)) || !user) throw new ApiError('wrong_credentials');
    await limiter.clearShared(GUESSES_FROM_ONE_ADDRESS, `${ip} ${email}`);

    return changingAccounts(services, async (trx, changes) => {
        // The password may have been changed or voided while it was being checked.
        await trx
            .selectFrom('users')
            .where('id', '=', user.id)
            .where('passwordHash', '=', user.passwordHash)
            .forShare()
            .executeTakeFirstOrThrow(() => new ApiError('wrong_credentials'));
        await joinAccount(trx, caller, user, changes);
        return startSession(trx, user.id);
    });
}

export async function setPassword(
    { db, limiter, callers }: Services,
    caller: Caller,
    { password, currentPassword }: RouteInput<'setPassword'>['body']
): Promise<void> {
    await limiter.takeShared(GUESSES_FROM_ONE_ADDRESS, caller.id);
    // The right that a link gave may have run out since the caller was cached.
    const { needsCurrentPassword, email } = await reloadCaller(db, caller);
    if (email === null) throw new ApiError('forbidden', { message: 'Confirm an e-mail address first.' });
    if (needsCurrentPassword) {
        if (currentPassword === undefined) throw invalid({ field: 'currentPassword', reason: 'required' });
        const user = await db.selectFrom('users').select('passwordHash').where('id', '=', caller.id).executeTakeFirst();
        if (!(await matches(user?.passwordHash, currentPassword))) {
            throw invalid({ field: 'currentPassword', reason: 'wrong_password' });
        }
    } else {
        await requireRecentSignIn(db, caller);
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
        await voidLinks(trx, email);
    });
    await callers.changed(caller.id);
}
