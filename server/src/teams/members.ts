import { managedPlace, workplace, workplaces } from '../access/places';
import { releaseThreads } from '../feedback/businesses';
import { isId, notFound } from '../http/errors';
import { pageByTime } from '../http/paging';
import { photoUrl } from '../photos/url';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';
import type { Page, RouteReply, Workplace } from '@quietword/contract';

const MEMBER_COLUMNS = ['id', 'id as userId', 'displayName', 'onDuty'] as const;

export async function listMembers(
    db: Db,
    caller: Caller,
    placeId: string,
    cursor?: string
): Promise<RouteReply<'listMembers'>> {
    const { ownerId } = await workplace(db, caller, placeId);
    const team = db
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'userId')
        .select([...MEMBER_COLUMNS, 'joinedAt'])
        .where('placeId', '=', placeId);
    const [page, owner] = await Promise.all([
        pageByTime(
            db.selectFrom(team.as('team')).selectAll(),
            { table: 'team', by: 'joinedAt', direction: 'asc' },
            cursor
        ),
        db.selectFrom('users').select(MEMBER_COLUMNS).where('id', '=', ownerId).executeTakeFirstOrThrow(notFound)
    ]);
    return { ...page, owner };
}

/** By the time that it returns, no process sends that person anything more of the place. */
export async function removeMember(services: Services, caller: Caller, placeId: string, userId: string): Promise<void> {
    const { db, callers } = services;
    if (userId !== caller.id) await managedPlace(db, caller, placeId);
    if (!isId(userId)) notFound();
    await db
        .deleteFrom('members')
        .where((eb) => eb.and({ placeId, userId }))
        .returning('userId')
        .executeTakeFirstOrThrow(notFound);
    await callers.changed(userId);
    await releaseThreads(services, userId, placeId);
}

export async function listWorkplaces(db: Db, caller: Caller, cursor?: string): Promise<Page<Workplace>> {
    const page = await pageByTime(
        workplaces(db, caller),
        { table: 'places', by: 'createdAt', direction: 'asc' },
        cursor
    );
    const items = page.items.map((place) => ({
        ...place,
        logoUrl: photoUrl(place.logoId),
        isOwner: place.ownerId === caller.id
    }));
    return { ...page, items };
}

export function readDuty(db: Db, caller: Caller): Promise<{ onDuty: boolean }> {
    return db.selectFrom('users').select('onDuty').where('id', '=', caller.id).executeTakeFirstOrThrow(notFound);
}

export async function setDuty(db: Db, caller: Caller, onDuty: boolean): Promise<{ onDuty: boolean }> {
    await db.updateTable('users').set({ onDuty }).where('id', '=', caller.id).execute();
    return { onDuty };
}
