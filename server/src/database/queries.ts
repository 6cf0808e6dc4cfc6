import { CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Db } from './tables';

const MOST_TRIES = 5;
const DEADLOCK = '40P01';

/** The names under which PostgreSQL keeps the plans of `prepared` statements, by their text. */
export const statementNames = new Map<string, string>();

function violates(error: unknown, constraint: string): boolean {
    return (error as { constraint?: string }).constraint === constraint;
}

/** Tries again after a deadlock or a clash of random reward codes, neither of which leaves anything behind. */
export async function retrying<Result>(work: () => Promise<Result>): Promise<Result> {
    for (let tries = 1; ; tries++) {
        try {
            return await work();
        } catch (error) {
            const isTransient = (error as { code?: string }).code === DEADLOCK || violates(error, 'rewards_code_key');
            if (!isTransient || tries === MOST_TRIES) throw error;
        }
    }
}

/** `work` may run more than once, and must query through `trx` alone: the embedded database has one connection. */
export function transact<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
    return retrying(() => db.transaction().execute(work));
}

/** A statement for a hot path, parsed and planned once per connection. Declare it at the top of a module. */
export function prepared<Result, Values extends unknown[] = unknown[]>(
    text: string
): (db: Db, ...values: Values) => Promise<Result[]> {
    if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
    return async (db, ...values) => (await db.executeQuery<Result>(CompiledQuery.raw(text, values))).rows;
}

/** A moment by the database's clock, which all processes share. */
export function fromNow(ms: number): RawBuilder<string> {
    return sql`(now() + ${ms}::float8 * interval '1 millisecond')`;
}

export const checkDatabase = prepared<unknown, []>('select 1');
