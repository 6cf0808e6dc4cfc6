import { appPaths, durations, type RouteInput, type Session, shorten, textLimits } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { hashToken, newToken } from '../access/tokens';
import { fromNow } from '../database/queries';
import { ApiError } from '../http/errors';
import { accountOf, claimAddress, lockAddress, mailboxOf, storedAddress } from './addresses';
import { changingAccounts, giveAddress, joinAccount } from './guests';
import { mailNow } from './mail';
import { startSession } from './sessions';

import type { Db, Row } from '../database/tables';
import type { Origin } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const LINKS_TO_ONE_MAILBOX: RateLimit = { name: 'links', most: 5, windowMs: durations.signInLinkMs };
const LINKS_FROM_ONE_ADDRESS: RateLimit = { name: 'link requests', most: 1500, windowMs: durations.signInLinkMs };

/** Does the same for a known and an unknown address, so that the reply tells nothing about it. */
export async function requestLink(
    services: Services,
    { email: typed, placeId, next, language: asked }: RouteInput<'requestLink'>['body'],
    ip: string
): Promise<void> {
    const { db, limiter, publicUrl } = services;
    await limiter.takeShared(LINKS_TO_ONE_MAILBOX, mailboxOf(typed));
    await limiter.takeShared(LINKS_FROM_ONE_ADDRESS, ip);

    const user = await accountOf(db, typed);
    const email = user?.email ?? storedAddress(typed);
    const language = user?.emailVerified ? user.language : asked;
    // Some mail gateways read "=" and two hex digits as an escape.
    const token = `link_${newToken()}`;
    await db
        .insertInto('signInLinks')
        .values({ tokenHash: hashToken(token), email, language, expiresAt: fromNow(durations.signInLinkMs) })
        .execute();

    const phrases = await loadPhrasebook(language);
    const link = publicUrl() + appPaths.signInLink(token, placeId, next);
    const text = [phrases['mail.linkBody'], link, phrases['mail.linkIgnore']].join('\n\n');
    await mailNow(services, { to: email, subject: phrases['mail.linkSubject'], text });
}

export function findLink(db: Db, token: string): Promise<Row<'signInLinks'>> {
    return db
        .selectFrom('signInLinks')
        .selectAll()
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '>', fromNow(0))
        .forUpdate()
        .executeTakeFirstOrThrow(() => new ApiError('link_expired'));
}

export function exchangeLink(
    services: Services,
    { token, ...claim }: RouteInput<'exchangeLink'>['body'],
    { caller }: Origin
): Promise<Session> {
    return changingAccounts(services, async (trx, changes) => {
        const { email, language, tokenHash } = await findLink(trx, token);
        const holder = await lockAddress(trx, email);
        const isInDoubt = holder && !holder.emailVerified && holder.id !== caller?.id;
        const claimed = isInDoubt ? await claimAddress(trx, holder, claim, changes) : holder;
        if (claimed instanceof ApiError) return claimed;
        await trx.deleteFrom('signInLinks').where('tokenHash', '=', tokenHash).execute();

        const newcomer = caller?.isGuest
            ? { role: caller.role, displayName: caller.displayName }
            : { displayName: shorten(email.slice(0, email.lastIndexOf('@')), textLimits.displayName - 1) };
        const account =
            claimed ??
            (await trx
                .insertInto('users')
                .values({ language, ...newcomer })
                .returningAll()
                .executeTakeFirstOrThrow());
        await joinAccount(trx, caller, account, changes);
        if (!account.emailVerified) await giveAddress(trx, account.id, email, changes);
        return startSession(trx, account.id, true);
    });
}

export async function forgetExpiredLinks(db: Db): Promise<void> {
    await db.deleteFrom('signInLinks').where('expiresAt', '<', fromNow(0)).execute();
    await db.deleteFrom('emailCodes').where('expiresAt', '<', fromNow(0)).execute();
}
