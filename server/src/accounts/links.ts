import { appPaths, durations, type RouteInput, type Session, shorten, textLimits } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { fromNow, transact } from '../database/queries';
import { ApiError } from '../http/errors';
import { endSessions, startSession } from './sessions';
import { hashToken, newToken } from './tokens';

import type { Db } from '../database/tables';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const LINKS_TO_ONE_MAILBOX: RateLimit = { name: 'links', most: 5, windowMs: durations.signInLinkMs };
const LINKS_FROM_ONE_ADDRESS: RateLimit = { name: 'link requests', most: 1500, windowMs: durations.signInLinkMs };

/** Does the same for a known and an unknown address, so that the reply tells nothing about it. */
export async function requestLink(
    { db, limiter, mailer, log, publicUrl }: Services,
    { email, placeId, language: asked = 'en' }: RouteInput<'requestLink'>['body'],
    ip: string
): Promise<void> {
    await limiter.takeShared(LINKS_FROM_ONE_ADDRESS, ip);
    await limiter.takeShared(LINKS_TO_ONE_MAILBOX, email);

    const user = await db.selectFrom('users').select('language').where('email', '=', email).executeTakeFirst();
    const language = user?.language ?? asked;
    const token = newToken();
    await db
        .insertInto('signInLinks')
        .values({ tokenHash: hashToken(token), email, language, expiresAt: fromNow(durations.signInLinkMs) })
        .execute();

    const phrases = await loadPhrasebook(language);
    const link = publicUrl() + appPaths.signInLink(token, placeId);
    const text = [phrases['mail.linkBody'], link, phrases['mail.linkIgnore']].join('\n\n');
    await mailer.send({ to: email, subject: phrases['mail.linkSubject'], text }).catch((error: { code?: string }) => {
        log.warn({ code: error.code }, 'A sign-in link could not be mailed');
        throw new ApiError('unavailable', { message: 'The mail could not be sent. Try again shortly.' });
    });
}

export async function exchangeLink({ db, callers }: Services, token: string): Promise<Session> {
    const session = await transact(db, async (trx) => {
        const { email, language } = await trx
            .deleteFrom('signInLinks')
            .where('tokenHash', '=', hashToken(token))
            .where('expiresAt', '>', fromNow(0))
            .returning(['email', 'language'])
            .executeTakeFirstOrThrow(() => new ApiError('link_expired'));

        const displayName = shorten(email.slice(0, email.lastIndexOf('@')), textLimits.displayName - 1);
        const user = await trx
            .insertInto('users')
            .values({ email, language, displayName })
            .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
            .returning(['id', 'emailVerified'])
            .executeTakeFirstOrThrow();

        // Anyone could have signed up with this address. Its true holder has now appeared, and starts alone.
        if (!user.emailVerified) {
            await trx
                .updateTable('users')
                .set({ emailVerified: true, passwordHash: null })
                .where('id', '=', user.id)
                .execute();
            await endSessions(trx, user.id);
        }
        return startSession(trx, user.id, true);
    });
    await callers.changed(session.user.id);
    return session;
}

export async function forgetExpiredLinks(db: Db): Promise<void> {
    await db.deleteFrom('signInLinks').where('expiresAt', '<', fromNow(0)).execute();
}
