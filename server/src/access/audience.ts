import { prepared } from '../database/queries';

import type { Db, Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Side } from '@quietword/contract';

// A channel is the id of a user, or of a place for its team. So an event needs no look-up of who is in a team.

const findTeams = prepared<{ placeId: string }, [userId: string]>(
    'select place_id from staff where user_id = $1 and not is_owner order by place_id'
);

/** The channels on which one side of a thread hears its events. */
export function audienceOf(thread: Pick<Row<'feedback'>, 'consumerId' | 'ownerId' | 'placeId'>, side: Side): string[] {
    return side === 'consumer' ? [thread.consumerId] : [thread.ownerId, thread.placeId];
}

export async function channelsHeardBy(db: Db, caller: Caller): Promise<string[]> {
    const teams = caller.role === 'business' ? await findTeams(db, caller.id) : [];
    return [caller.id, ...teams.map(({ placeId }) => placeId)];
}
