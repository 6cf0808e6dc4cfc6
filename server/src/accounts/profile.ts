import { transact } from '../database/queries';
import { ApiError, invalid, notFound } from '../http/errors';
import { touchFeedback, touchInSlices } from '../live/changes';
import { callerOfSession } from './callers';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { RouteInput } from '@quietword/contract';

export async function reloadCaller(db: Db, caller: Caller): Promise<Caller> {
    const current = await callerOfSession(db, caller.sessionId);
    if (!current) throw new ApiError('unauthorized');
    return current;
}

export async function changeProfile(
    { db, callers, live }: Services,
    caller: Caller,
    { email, language, deviceLanguage, ...change }: RouteInput<'changeMe'>['body']
): Promise<void> {
    if (email !== undefined && email !== caller.email) {
        throw invalid({ field: 'email', reason: 'not_allowed' }, 'is changed with POST /me/email');
    }
    const { isRenamed, own } = await transact(db, async (trx) => {
        const before = await trx
            .selectFrom('users')
            .select(['role', 'displayName', 'language', 'languageChosen'])
            .where('id', '=', caller.id)
            // The full lock also waits for a rating that is being stored under the old name.
            .forUpdate()
            .executeTakeFirstOrThrow(notFound);
        if (change.role && before.role && change.role !== before.role) {
            throw invalid({ field: 'role', reason: 'not_allowed' }, 'is chosen once');
        }
        const languageChosen = language === undefined ? before.languageChosen : language !== null;
        const inUse = (languageChosen ? language : deviceLanguage) ?? before.language;
        await trx
            .updateTable('users')
            .set({ ...change, languageChosen, language: inUse })
            .where('id', '=', caller.id)
            .execute();
        const isRenamed = change.displayName !== undefined && change.displayName !== before.displayName;
        return { isRenamed, own: isRenamed ? await touchFeedback(trx, { consumerId: caller.id }) : [] };
    });
    await callers.changed(caller.id);
    await live.feedbackChanged(own);
    if (isRenamed) await live.feedbackChanged(await touchInSlices(db, { takenBy: caller.id }));
}
