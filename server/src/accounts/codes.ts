import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, limits, MINUTE_MS, type RouteInput, type Session, type User } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { hashToken } from '../access/tokens';
import { fromNow } from '../database/queries';
import { ApiError } from '../http/errors';
import { claimAddress, lockAddress, mailboxOf, storedAddress, voidLinks } from './addresses';
import { changingAccounts, giveAddress, joinAccount } from './guests';
import { mailNow } from './mail';
import { continueSession, requireRecentSignIn } from './sessions';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Mail } from '../notifications/mailer';
import type { Services } from '../services';

const CODE_MS = 30 * MINUTE_MS;
const GUESSES_PER_CODE = 5;
const WINDOW_MS = 15 * MINUTE_MS;
const CODES_PER_USER: RateLimit = { name: 'codes asked', most: 5, windowMs: WINDOW_MS };
const CODES_TO_ONE_MAILBOX: RateLimit = { name: 'codes', most: 5, windowMs: WINDOW_MS };
// A code opens a consumer's account, so this bounds a stranger's guesses at one.
const DAILY_CODES_TO_ONE_MAILBOX: RateLimit = { name: 'daily codes', most: 15, windowMs: DAY_MS };
const CODES_FROM_ONE_ADDRESS: RateLimit = { name: 'code requests', most: 4000, windowMs: WINDOW_MS };
// Time for a mail file or a quick server. A slow one must not hold up signing up.
const SIGN_UP_WAITS_MS = 250;

/** Replaces the user's code, and gives the mail that tells it. It holds nothing that a user worded. */
async function newCode({ db, limiter }: Services, user: User, email: string, ip: string): Promise<Mail> {
    await limiter.takeShared(CODES_TO_ONE_MAILBOX, mailboxOf(email));
    await limiter.takeShared(DAILY_CODES_TO_ONE_MAILBOX, mailboxOf(email));
    await limiter.takeShared(CODES_FROM_ONE_ADDRESS, ip);

    const code = String(randomInt(10 ** limits.mailedCodeLength)).padStart(limits.mailedCodeLength, '0');
    const row = {
        userId: user.id,
        email,
        codeHash: hashToken(user.id + code),
        guesses: 0,
        expiresAt: fromNow(CODE_MS)
    };
    await db
        .insertInto('emailCodes')
        .values(row)
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
        .execute();

    const phrases = await loadPhrasebook(user.language);
    const text = [code, phrases['mail.codeBody'], phrases['mail.linkIgnore']].join('\n\n');
    return { to: email, subject: phrases['mail.codeSubject'].replace('{{code}}', code), text };
}

/** Signing up succeeds without it, and the app offers another. */
export async function mailFirstCode(services: Services, user: User, email: string, ip: string): Promise<void> {
    const sent = newCode(services, user, email, ip)
        .then((mail) => mailNow(services, mail))
        .catch(() => {});
    await Promise.race([sent, sleep(SIGN_UP_WAITS_MS, undefined, { ref: false })]);
}

/** Does the same whoever has the address, so that the reply tells nothing about it. */
export async function requestCode(services: Services, caller: Caller, typed: string, ip: string): Promise<void> {
    const email = storedAddress(typed);
    // Whoever can change the address can then sign in by a link.
    if (email !== storedAddress(caller.email ?? '')) await requireRecentSignIn(services.db, caller);
    await services.limiter.takeShared(CODES_PER_USER, caller.id);
    await mailNow(services, await newCode(services, caller, email, ip));
}

/** Gives the address that the code was mailed to, or counts a wrong guess. */
async function checkCode(trx: Db, userId: string, code: string): Promise<string | null> {
    const asked = await trx
        .selectFrom('emailCodes')
        .selectAll()
        .where('userId', '=', userId)
        .where('expiresAt', '>', fromNow(0))
        .where('guesses', '<', GUESSES_PER_CODE)
        .forUpdate()
        .executeTakeFirst();
    if (!asked) return null;
    if (asked.codeHash === hashToken(userId + code)) return asked.email;
    await trx
        .updateTable('emailCodes')
        .set({ guesses: asked.guesses + 1 })
        .where('userId', '=', userId)
        .execute();
    return null;
}

/** The device stays signed in with the tokens that it has, and can repeat the call, in case the reply is lost. */
async function moveSession(trx: Db, guest: Caller, userId: string, code: string): Promise<void> {
    await trx.updateTable('sessions').set({ userId }).where('id', '=', guest.sessionId).execute();
    await trx.updateTable('devices').set({ userId }).where('sessionId', '=', guest.sessionId).execute();
    await trx.deleteFrom('emailCodes').where('userId', '=', userId).execute();
    await trx
        .updateTable('emailCodes')
        .set({ userId, codeHash: hashToken(userId + code) })
        .where('userId', '=', guest.id)
        .execute();
}

export function confirmEmail(
    services: Services,
    caller: Caller,
    { code, displayName, fresh }: RouteInput<'confirmEmail'>['body']
): Promise<Session> {
    return changingAccounts(services, async (trx, changes) => {
        const email = await checkCode(trx, caller.id, code);
        if (email === null) return new ApiError('wrong_code', { field: 'code' });

        const holder = await lockAddress(trx, email);
        let other = holder?.id === caller.id ? undefined : holder;
        const canJoin = caller.isGuest && other?.role !== 'business' && other?.role !== 'operator';
        if (other && !other.emailVerified) {
            if (!canJoin && !fresh) return new ApiError('unconfirmed', { field: 'displayName', limit: 0 });
            const claimed = await claimAddress(trx, other, { displayName, fresh }, changes);
            if (claimed instanceof ApiError) return claimed;
            other = claimed;
        }

        if (other) {
            if (!canJoin) throw new ApiError('email_taken', { field: 'email' });
            // One who opened a link once and went no further has no role, and a stand-in name from their address.
            if (other.role === null) {
                await trx
                    .updateTable('users')
                    .set({ role: 'consumer', displayName: '' })
                    .where('id', '=', other.id)
                    .execute();
            }
            await moveSession(trx, caller, other.id, code);
            await joinAccount(trx, caller, { id: other.id, role: 'consumer', emailVerified: false }, changes);
        } else if (!holder || holder.id !== caller.id) {
            await voidLinks(trx, caller.email);
        }
        await giveAddress(trx, other?.id ?? caller.id, email, changes);
        return continueSession(trx, caller);
    });
}
