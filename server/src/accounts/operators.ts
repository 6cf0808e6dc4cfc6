import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { transact } from '../database/queries';
import { hashPassword } from './passwords';

import type { Db } from '../database/tables';
import type { Services } from '../services';

/** No mail can reach it. */
export const DEFAULT_EMAIL = 'operator@quietword.invalid';

const addressTaken = (): Error => new Error('OPERATOR_EMAIL: must be an address that has no account yet');

export async function firstOperatorEmail(db: Db): Promise<string | undefined> {
    const first = await db
        .selectFrom('users')
        .select('email')
        .where('role', '=', 'operator')
        .orderBy('createdAt')
        .limit(1)
        .executeTakeFirst();
    return first?.email;
}

async function replaceDefaultEmail(trx: Db, email: string): Promise<void> {
    if (await trx.selectFrom('users').where('email', '=', email).executeTakeFirst()) throw addressTaken();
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
        const existing = await firstOperatorEmail(trx);
        if (existing === DEFAULT_EMAIL && email !== existing) await replaceDefaultEmail(trx, email);
        if (existing) return null;

        const password = settings.OPERATOR_PASSWORD ?? randomBytes(12).toString('base64url');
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
