import { distanceMetres, type Flag, limits } from '@quietword/contract';
import { sql } from 'kysely';

import type { Db, Row } from '../database/tables';

type Place = Row<'places'>;

/** A stale flag is replaced, so that dismissing one never approves an edit that the operator has not seen. */
async function renewFlag(trx: Db, place: Place, kind: Flag['kind'], reason: string | null): Promise<void> {
    await trx
        .updateTable('flags')
        .set({ closedAt: sql`now()` })
        .where((eb) => eb.and({ placeId: place.id, kind }))
        .where('closedAt', 'is', null)
        .execute();
    if (reason === null) return;
    await trx.insertInto('flags').values({ kind, reason, placeId: place.id, accusedId: place.ownerId }).execute();
}

/** Compares a live place with what the operator approved, so that small steps add up. */
export async function flagEdit(trx: Db, before: Place, after: Place): Promise<void> {
    const isRenamed = after.name !== before.name;
    const isMoved = after.lat !== before.lat || after.lng !== before.lng;
    if (!isRenamed && !isMoved) return;

    const { name, lat, lng } = before.approved ?? before;
    await trx
        .updateTable('places')
        .set({ approved: JSON.stringify({ name, lat, lng }) })
        .where('id', '=', after.id)
        .execute();
    if (isRenamed) await renewFlag(trx, after, 'renamed', after.name === name ? null : name);
    if (isMoved) {
        const isFar = distanceMetres({ lat, lng }, after) > limits.onSiteMetres;
        await renewFlag(trx, after, 'moved', isFar ? `${lat}, ${lng}` : null);
    }
}

/** Takes the name or the pin that a dismissed flag was about as approved. */
export async function acceptEdit(trx: Db, place: Place, kind: Flag['kind']): Promise<void> {
    if (!place.approved || (kind !== 'renamed' && kind !== 'moved')) return;
    const accepted = kind === 'renamed' ? { name: place.name } : { lat: place.lat, lng: place.lng };
    await trx
        .updateTable('places')
        .set({ approved: JSON.stringify({ ...place.approved, ...accepted }) })
        .where('id', '=', place.id)
        .execute();
}
