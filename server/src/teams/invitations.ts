import {
    appPaths,
    durations,
    type Invitation,
    type InvitationPreview,
    limits,
    type RouteInput
} from '@quietword/contract';

import { isStaff, lockManagedPlace, managedPlace, workplaces } from '../access/places';
import { hashToken, newToken } from '../access/tokens';
import { fromNow, transact } from '../database/queries';
import { ApiError, notFound } from '../http/errors';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Services } from '../services';

/** Showing the QR code makes one each time, so past this the oldest gives way. */
const OPEN_INVITATIONS_PER_PLACE = 5 * limits.membersPerPlace;

async function checkRoomInTeam(trx: Db, placeId: string): Promise<void> {
    const team = await trx.selectFrom('members').select('userId').where('placeId', '=', placeId).execute();
    if (team.length >= limits.membersPerPlace) throw new ApiError('limit_reached', { limit: limits.membersPerPlace });
}

export function createInvitation({ db, publicUrl }: Services, owner: Caller, placeId: string): Promise<Invitation> {
    return transact(db, async (trx) => {
        await lockManagedPlace(trx, owner, placeId);
        await checkRoomInTeam(trx, placeId);
        const oldest = trx
            .selectFrom('invitations')
            .select('tokenHash')
            .where('placeId', '=', placeId)
            .orderBy('expiresAt', 'desc')
            .offset(OPEN_INVITATIONS_PER_PLACE - 1);
        await trx.deleteFrom('invitations').where('tokenHash', 'in', oldest).execute();

        const token = newToken();
        const { expiresAt } = await trx
            .insertInto('invitations')
            .values({ placeId, tokenHash: hashToken(token), expiresAt: fromNow(durations.invitationMs) })
            .returning('expiresAt')
            .executeTakeFirstOrThrow();
        return { token, url: publicUrl() + appPaths.invitation(token), expiresAt };
    });
}

export async function revokeInvitations(db: Db, owner: Caller, placeId: string): Promise<void> {
    await managedPlace(db, owner, placeId);
    await db.deleteFrom('invitations').where('placeId', '=', placeId).execute();
}

export function previewInvitation(db: Db, token: string): Promise<InvitationPreview> {
    return db
        .selectFrom('invitations')
        .innerJoin('places', 'places.id', 'placeId')
        .innerJoin('users', 'users.id', 'ownerId')
        .select(['placeId', 'name as placeName', 'address', 'displayName as ownerName', 'expiresAt'])
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '>', fromNow(0))
        .where('suspended', '=', false)
        .executeTakeFirstOrThrow(notFound);
}

async function join(trx: Db, caller: Caller, token: string, clientId?: string): Promise<Row<'places'>> {
    const { placeId } = await previewInvitation(trx, token);
    const place = await trx
        .selectFrom('places')
        .selectAll()
        .where('id', '=', placeId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(notFound);
    // An owner who tries their own link must not use it up.
    if (await isStaff(trx, caller.id, placeId)) return place;

    await checkRoomInTeam(trx, placeId);
    await trx
        .deleteFrom('invitations')
        .where('tokenHash', '=', hashToken(token))
        .returning('placeId')
        .executeTakeFirstOrThrow(notFound);
    await trx.insertInto('members').values({ placeId, userId: caller.id, clientId }).execute();
    return place;
}

export async function acceptInvitation(
    { db, callers }: Services,
    caller: Caller,
    { token, clientId }: RouteInput<'acceptInvitation'>['body']
): Promise<Row<'places'>> {
    const joinedBefore = db
        .selectFrom('members')
        .select('placeId')
        .where('userId', '=', caller.id)
        .where('clientId', '=', clientId ?? null);
    const place = await transact(db, (trx) => join(trx, caller, token, clientId)).catch((error: Error) =>
        workplaces(db, caller)
            .where('id', 'in', joinedBefore)
            .executeTakeFirstOrThrow(() => error)
    );
    await callers.changed(caller.id);
    return place;
}

export async function forgetExpiredInvitations(db: Db): Promise<void> {
    await db.deleteFrom('invitations').where('expiresAt', '<', fromNow(0)).execute();
}
