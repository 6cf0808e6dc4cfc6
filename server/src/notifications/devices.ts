import { ECDH, randomUUID } from 'node:crypto';

import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { workplace } from '../access/places';
import { prepared, transact } from '../database/queries';
import { invalid } from '../http/errors';

import type { Db } from '../database/tables';
import type { Platform } from '../database/tables/notices';
import type { Caller } from '../http/caller';
import type { Device, Pusher } from './pusher';
import type { DeviceStatus, Reach, WebPushInput } from '@quietword/contract';

const findReach = prepared<{ userId: string; reach: Reach }, [placeId: string, platforms: Platform[]]>(`
    select user_id, case
        when suspended then 'none'
        when notify_by_push and exists (
            select from devices where devices.user_id = users.id and platform = any ($2) and not is_failing
        ) then 'push'
        when notify_by_mail then 'mail' else 'none'
    end as reach
    from staff join users on users.id = user_id where place_id = $1
`);

export async function clearDevice(db: Db, caller: Caller): Promise<void> {
    await db.deleteFrom('devices').where('sessionId', '=', caller.sessionId).execute();
}

/** A push token belongs to the last session that claimed it, so a shared phone gets one person's pushes. */
export function setDevice(db: Db, caller: Caller, { token, platform, keys }: Omit<Device, 'isFailing'>): Promise<void> {
    const { sessionId } = caller;
    const row = { token, platform, keys: keys ? JSON.stringify(keys) : undefined, sessionId, userId: caller.id };
    return transact(db, async (trx) => {
        await trx.selectFrom('sessions').where('id', '=', sessionId).forNoKeyUpdate().execute();
        await trx.deleteFrom('devices').where('sessionId', '=', sessionId).where('token', '<>', token).execute();
        await trx
            .insertInto('devices')
            .values(row)
            .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
            .execute();
    });
}

export async function setWebPush(db: Db, caller: Caller, { endpoint, keys }: WebPushInput): Promise<void> {
    try {
        ECDH.convertKey(keys.p256dh, 'prime256v1', 'base64url');
    } catch {
        throw invalid({ field: 'keys.p256dh', reason: 'not_allowed' }, 'is no P-256 public key');
    }
    await setDevice(db, caller, { token: endpoint, platform: 'web', keys });
}

function deviceOf(db: Db, { sessionId }: Caller): Promise<Device | undefined> {
    return db.selectFrom('devices').selectAll().where('sessionId', '=', sessionId).executeTakeFirst();
}

export async function deviceStatus(db: Db, { platforms }: Pusher, caller: Caller): Promise<DeviceStatus> {
    const device = await deviceOf(db, caller);
    if (!device) return 'none';
    if (!platforms.includes(device.platform)) return 'unsupported';
    return device.isFailing ? 'failing' : 'working';
}

export async function testDevice(db: Db, pusher: Pusher, caller: Caller): Promise<DeviceStatus> {
    const device = await deviceOf(db, caller);
    const { language, id: userId } = caller;
    const body = (await loadPhrasebook(language))['notice.test'];
    const test = {
        key: randomUUID(),
        title: 'Quietword',
        body,
        language,
        isProblem: false,
        path: '/',
        data: { userId }
    };
    if (device) await pusher.send(device, test);
    return deviceStatus(db, pusher, caller);
}

/** Mail that is only written to files reaches nobody. */
export async function listReach(
    db: Db,
    caller: Caller,
    placeId: string,
    { platforms, sendsMail }: { platforms: Platform[]; sendsMail: boolean }
): Promise<{ userId: string; reach: Reach }[]> {
    await workplace(db, caller, placeId);
    const people = await findReach(db, placeId, platforms);
    return people.map(({ userId, reach }) => ({ userId, reach: reach === 'mail' && !sendsMail ? 'none' : reach }));
}
