import { DAY_MS, HOUR_MS, type Session } from '@quietword/contract';

import { fromNow, transact } from '../database/queries';
import { moveThreads } from '../feedback/consumers';
import { ApiError } from '../http/errors';
import { type Thread, touchFeedback } from '../live/changes';
import { claimRewards } from '../rewards/claims';
import { startSession } from './sessions';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

/** What to announce once the transaction has committed. */
export interface Changes {
    users: Set<string>;
    threads: Thread[];
}

const GUESTS_PER_ADDRESS: RateLimit = { name: 'guests', most: 3000, windowMs: 5 * 60_000 };
const ERASED_AT_ONCE = 50;

/** Runs `work` in a transaction, and then announces its changes. A refusal that it returns is thrown after the commit. */
export async function changingAccounts<Result>(
    { db, callers, live }: Services,
    work: (trx: Db, changes: Changes) => Promise<Result | ApiError>
): Promise<Result> {
    const { result, users, threads } = await transact(db, async (trx) => {
        const changes: Changes = { users: new Set(), threads: [] };
        return { result: await work(trx, changes), ...changes };
    });
    await Promise.all([...users].map(callers.changed));
    await live.feedbackChanged(threads);
    if (result instanceof ApiError) throw result;
    return result;
}

export function startGuest({ db, limiter }: Services, language: string, ip: string): Promise<Session> {
    limiter.take(GUESTS_PER_ADDRESS, ip);
    return transact(db, async (trx) => {
        const { id } = await trx
            .insertInto('users')
            .values({ role: 'consumer', isGuest: true, displayName: '', language })
            .returning('id')
            .executeTakeFirstOrThrow();
        return startSession(trx, id);
    });
}

async function issueWaitingRewards(trx: Db, consumerId: string, changes: Changes): Promise<void> {
    for (const id of await claimRewards(trx, consumerId)) changes.threads.push(...(await touchFeedback(trx, { id })));
}

/** The user has shown that the address is theirs. A guest thereby has an account. */
export async function giveAddress(trx: Db, userId: string, email: string, changes: Changes): Promise<void> {
    await trx
        .updateTable('users')
        .set({ email, emailVerified: true, isGuest: false, nameGuesses: 0 })
        .where('id', '=', userId)
        .execute();
    changes.users.add(userId);
    await issueWaitingRewards(trx, userId, changes);
}

/** Moves all that a guest has to a consumer's account, and erases the guest. For any other pair it does nothing. */
export async function joinAccount(
    trx: Db,
    caller: Caller | undefined,
    account: Pick<Row<'users'>, 'id' | 'role' | 'emailVerified'>,
    changes: Changes
): Promise<void> {
    if (!caller?.isGuest || account.role !== 'consumer' || caller.id === account.id) return;
    const [from, to] = [caller.id, account.id];
    // The lock waits for a rating that is on its way. The guest may have confirmed an address since they were cached.
    const guest = await trx
        .selectFrom('users')
        .select('id')
        .where((eb) => eb.and({ id: from, isGuest: true }))
        .forUpdate()
        .executeTakeFirst();
    if (!guest) return;

    changes.threads.push(...(await moveThreads(trx, from, to)));
    await trx.updateTable('rewards').set({ consumerId: to }).where('consumerId', '=', from).execute();
    await trx.updateTable('photos').set({ ownerId: to }).where('ownerId', '=', from).execute();
    await trx.updateTable('flags').set({ reporterId: to }).where('reporterId', '=', from).execute();
    await trx.updateTable('flags').set({ accusedId: to }).where('accusedId', '=', from).execute();
    await trx
        .insertInto('flagMembers')
        .columns(['flagId', 'userId'])
        .expression((eb) =>
            eb
                .selectFrom('flagMembers')
                .select(['flagId', eb.cast<string>(eb.val(to), 'uuid').as('userId')])
                .where('userId', '=', from)
        )
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await trx.deleteFrom('users').where('id', '=', from).execute();
    changes.users.add(from);
    if (account.emailVerified) await issueWaitingRewards(trx, to, changes);
}

/** Erases guests who have no feedback left, a day after they came. One who is on the page just now waits. */
export async function eraseIdleGuests(db: Db): Promise<void> {
    const idle = await db
        .selectFrom('users')
        .select('id')
        .where('isGuest', '=', true)
        .where('createdAt', '<', fromNow(-DAY_MS))
        .where((eb) => eb.not(eb.exists(eb.selectFrom('feedback').whereRef('consumerId', '=', 'users.id'))))
        .where((eb) =>
            eb.not(
                eb.exists(
                    eb
                        .selectFrom('sessions')
                        .innerJoin('sessionTokens', 'sessionId', 'sessions.id')
                        .whereRef('userId', '=', 'users.id')
                        .where('issuedAt', '>', fromNow(-HOUR_MS))
                )
            )
        )
        .execute();
    for (let start = 0; start < idle.length; start += ERASED_AT_ONCE) {
        const ids = idle.slice(start, start + ERASED_AT_ONCE).map(({ id }) => id);
        await db
            .deleteFrom('users')
            .where('id', 'in', ids)
            .where('isGuest', '=', true)
            .where((eb) => eb.not(eb.exists(eb.selectFrom('feedback').whereRef('consumerId', '=', 'users.id'))))
            .execute();
    }
}
