import { randomBytes } from 'node:crypto';

import { verify } from '@node-rs/argon2';
import { emailInput, newPasswordInput } from '@quietword/contract';
import { sql } from 'kysely';

import { transact } from '../database/queries';
import { accountOf } from './addresses';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';

import type { Db, Row } from '../database/tables';
import type { Services } from '../services';

/** No mail can reach it. */
export const DEFAULT_EMAIL = 'operator@quietword.invalid';

const addressTaken = (): Error => new Error('OPERATOR_EMAIL: must be an address that has no account yet');

const newPassword = (): string => randomBytes(12).toString('base64url');

function firstOperator(db: Db): Promise<Row<'users'> | undefined> {
    return db.selectFrom('users').selectAll().where('role', '=', 'operator').orderBy('createdAt').executeTakeFirst();
}

export async function firstOperatorEmail(db: Db): Promise<string | undefined> {
    return (await firstOperator(db))?.email ?? undefined;
}

/** Empty while the operator has only the default address. */
export async function operatorContact({ db, settings }: Services): Promise<string> {
    const email = settings.OPERATOR_CONTACT ?? (await firstOperatorEmail(db));
    return !email || email === DEFAULT_EMAIL ? '' : email;
}

async function replaceDefaultEmail(trx: Db, email: string): Promise<void> {
    if (await accountOf(trx, email)) throw addressTaken();
    await trx.updateTable('users').set({ email }).where('email', '=', DEFAULT_EMAIL).execute();
}

/**
 * Gives the sign-in of the operator that it created, or null when there already was one. One who still has the
 * default address takes OPERATOR_EMAIL.
 */
export function createFirstOperator({ db, settings }: Services): Promise<{ email: string; password: string } | null> {
    return transact(db, async (trx) => {
        await sql`select pg_advisory_xact_lock(hashtextextended('first operator', 0))`.execute(trx);
        const email = settings.OPERATOR_EMAIL ?? DEFAULT_EMAIL;
        const existing = await firstOperator(trx);
        if (existing?.email === DEFAULT_EMAIL && email !== DEFAULT_EMAIL) await replaceDefaultEmail(trx, email);
        if (existing) return null;

        const password = settings.OPERATOR_PASSWORD ?? newPassword();
        await trx
            .insertInto('users')
            .values({
                email,
                emailVerified: true,
                passwordHash: await hashPassword(password),
                displayName: 'Operator',
                role: 'operator',
                language: 'en'
            })
            .onConflict((conflict) => conflict.doNothing())
            .returning('id')
            // Promoting that account would hand the panel to whoever had signed up with the address.
            .executeTakeFirstOrThrow(addressTaken);
        return { email, password };
    });
}

/** OPERATOR_PASSWORD applies only when the first operator is created. This tells whether it is set to something else. */
export async function ignoredOperatorPassword({ db, settings }: Services): Promise<boolean> {
    if (settings.OPERATOR_PASSWORD === undefined) return false;
    const passwordHash = (await firstOperator(db))?.passwordHash;
    return !passwordHash || !(await verify(passwordHash, settings.OPERATOR_PASSWORD));
}

/** For the command line. It takes the first operator and makes up a password, unless they are given. */
export async function resetOperatorPassword(
    db: Db,
    given: { email?: string; password?: string }
): Promise<{ email: string; password: string }> {
    const password = newPasswordInput.parse(given.password ?? newPassword());
    const passwordHash = await hashPassword(password);
    return transact(db, async (trx) => {
        const operator = await (given.email === undefined
            ? firstOperator(trx)
            : accountOf(trx, emailInput.safeParse(given.email).data ?? ''));
        if (operator?.role !== 'operator' || operator.email === null) throw new Error('There is no such operator');
        await trx.updateTable('users').set({ passwordHash }).where('id', '=', operator.id).execute();
        await trx.deleteFrom('signInLinks').where('email', '=', operator.email).execute();
        await endSessions(trx, operator.id);
        return { email: operator.email, password };
    });
}
