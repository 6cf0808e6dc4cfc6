import { domainToASCII, domainToUnicode } from 'node:url';

import { type Claim, searchForm } from '@quietword/contract';
import { sql } from 'kysely';

import { ApiError } from '../http/errors';
import { endSessions } from './sessions';

import type { Db, Row } from '../database/tables';
import type { Changes } from './guests';

const NAME_GUESSES = 3;

const withDomain = (email: string, spell: (domain: string) => string): string =>
    email.replace(/[^@]+$/, (domain) => spell(domain) || domain);

/** `bücher.example` and `xn--bcher-kva.example` are one domain. The first is stored. */
export function storedAddress(email: string): string {
    return withDomain(email, domainToUnicode);
}

/** Earlier releases stored an address in whichever spelling was typed. */
function spellingsOf(email: string): string[] {
    return [email, storedAddress(email), withDomain(email, domainToASCII)];
}

/** The same for all addresses that reach one mailbox. The column `users.mailbox` is its MD5. */
export function mailboxOf(email: string): string {
    const [local = '', domain = ''] = storedAddress(email).split('@');
    const [name = ''] = local.split('+');
    return /^(gmail|googlemail)\.com$/.test(domain) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

export function accountOf(db: Db, email: string): Promise<Row<'users'> | undefined> {
    return db
        .selectFrom('users')
        .selectAll()
        .where('email', 'in', spellingsOf(email))
        .orderBy(sql`email = ${email}`, 'desc')
        .executeTakeFirst();
}

/** Whatever gives or takes an address takes turns here. Gives the account that has it. */
export async function lockAddress(trx: Db, email: string): Promise<Row<'users'> | undefined> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${storedAddress(email)}, 0))`.execute(trx);
    return accountOf(trx, email);
}

export async function voidLinks(trx: Db, email: string | null): Promise<void> {
    if (email !== null) await trx.deleteFrom('signInLinks').where('email', 'in', spellingsOf(email)).execute();
}

const comparable = (name: string): string => searchForm(name).replace(/\s/g, '') || name;

/**
 * Anyone could have typed the address of an account that never confirmed it. Its holder either opens that account
 * by its name, and is then alone in it, or takes the address from it, which gives `undefined`. A refusal is
 * returned rather than thrown, so that a wrong guess is committed.
 */
export async function claimAddress(
    trx: Db,
    account: Row<'users'>,
    { displayName, fresh }: Claim,
    changes: Changes
): Promise<Row<'users'> | ApiError | undefined> {
    const update = trx.updateTable('users').where('id', '=', account.id);
    if (fresh) {
        await update.set({ email: null, nameGuesses: 0 }).execute();
        changes.users.add(account.id);
        return undefined;
    }

    let triesLeft = NAME_GUESSES - account.nameGuesses;
    if (displayName !== undefined && triesLeft > 0) {
        if (comparable(displayName) === comparable(account.displayName)) {
            await update.set({ passwordHash: null }).execute();
            await endSessions(trx, account.id);
            // A code that the earlier user asked for would let them back in with another address.
            await trx.deleteFrom('emailCodes').where('userId', '=', account.id).execute();
            changes.users.add(account.id);
            return account;
        }
        await update.set({ nameGuesses: account.nameGuesses + 1 }).execute();
        triesLeft--;
    }
    return new ApiError('unconfirmed', { field: 'displayName', limit: triesLeft });
}
