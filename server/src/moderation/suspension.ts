import { sql } from 'kysely';

import { type Changes, changingAccounts } from '../accounts/guests';
import { endSessions } from '../accounts/sessions';
import { announceOwnerReview } from '../feedback/businesses';
import { setConsumerSuspended } from '../feedback/consumers';
import { ApiError, notFound } from '../http/errors';
import { sendNotice } from '../notifications/announce';
import { closeFlags } from './flags';

import type { Db, Row } from '../database/tables';
import type { Services } from '../services';
import type { QueuedUser, RouteInput } from '@quietword/contract';

type Verdict = RouteInput<'reviewUser'>['body'];

const USERS_AT_ONCE = 5;

/** Their sessions stay, shut, so that a device which comes back can be told the reason. */
async function suspend(trx: Db, userId: string): Promise<void> {
    await trx.deleteFrom('devices').where('userId', '=', userId).execute();
    // No one would answer their guests, or honour the rewards.
    await trx
        .updateTable('places')
        .set({ status: 'suspended', suspendedWithOwner: true })
        .where('ownerId', '=', userId)
        .where('status', '=', 'active')
        .execute();
    await closeFlags(trx, (eb) => eb('accusedId', '=', userId).and('reporterId', 'is not', null));
}

async function restore(trx: Db, { id, email }: Row<'users'>): Promise<void> {
    // One with no address has no other way back in.
    if (email !== null) await endSessions(trx, id);
    await trx
        .updateTable('places')
        .set({ status: 'active', suspendedWithOwner: false })
        .where('ownerId', '=', id)
        .where('suspendedWithOwner', '=', true)
        .execute();
}

/** Gives the user as they were before. */
async function applyVerdict(
    trx: Db,
    id: string,
    { suspended, reason }: Verdict,
    changes: Changes
): Promise<Row<'users'>> {
    const user = await trx
        .selectFrom('users')
        .selectAll()
        .where('id', '=', id)
        .forUpdate()
        .executeTakeFirstOrThrow(notFound);
    if (user.role === 'operator') throw new ApiError('forbidden', { message: 'An operator cannot be suspended.' });
    const suspensionReason = suspended && reason?.trim() ? reason : null;
    await trx.updateTable('users').set({ suspended, suspensionReason }).where('id', '=', id).execute();
    if (user.suspended === suspended) return user;

    await (suspended ? suspend(trx, id) : restore(trx, user));
    changes.users.add(id);
    changes.threads.push(...(await setConsumerSuspended(trx, id, suspended)));
    return user;
}

function tell(trx: Db, userId: string, { suspended, reason }: Verdict): Promise<void> {
    return sendNotice(trx, userId, suspended ? { kind: 'accountSuspended', reason } : { kind: 'accountRestored' });
}

export async function reviewUser(services: Services, id: string, verdict: Verdict): Promise<QueuedUser> {
    const user = await changingAccounts(services, async (trx, changes) => {
        const before = await applyVerdict(trx, id, verdict, changes);
        // A verdict on one person stands, whatever becomes of a group that they are in.
        await trx.updateTable('flagMembers').set({ suspended: false }).where('userId', '=', id).execute();
        if (before.suspended !== verdict.suspended) await tell(trx, id, verdict);
        return { ...before, suspended: verdict.suspended };
    });
    if (user.role === 'business') await announceOwnerReview(services, id);
    return user;
}

/** Goes a few users at a time, so that it holds up no chat. Cut short, it is finished by calling it again. */
export async function reviewGroup(services: Services, flagId: string, verdict: Verdict): Promise<void> {
    const { db } = services;
    const { suspended } = verdict;
    const flag = { id: flagId, kind: 'burst' } as const;
    await db
        .selectFrom('flags')
        .select('id')
        .where((eb) => eb.and(flag))
        .executeTakeFirstOrThrow(notFound);

    for (let done = USERS_AT_ONCE; done === USERS_AT_ONCE;) {
        done = await changingAccounts(services, async (trx, changes) => {
            const members = await trx
                .selectFrom('flagMembers')
                .innerJoin('users', 'users.id', 'userId')
                .select(['userId', 'emailVerified'])
                .where('flagId', '=', flagId)
                .where('flagMembers.suspended', '=', !suspended)
                .$if(suspended, (all) => all.where('users.suspended', '=', false))
                .orderBy('userId')
                .limit(USERS_AT_ONCE)
                .execute();
            for (const { userId, emailVerified } of members) {
                await applyVerdict(trx, userId, verdict, changes);
                await trx
                    .updateTable('flagMembers')
                    .set({ suspended })
                    .where((eb) => eb.and({ flagId, userId }))
                    .execute();
                // Made-up accounts often carry strangers' addresses.
                if (emailVerified) await tell(trx, userId, verdict);
            }
            return members.length;
        });
    }

    await db
        .updateTable('flags')
        .set({ closedAt: sql`now()`, groupSuspendedAt: suspended ? sql`now()` : null })
        .where('id', '=', flagId)
        .execute();
}
