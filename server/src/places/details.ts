import { visiblePlaces } from '../access/places';
import { isId } from '../http/errors';
import { shownOffers } from '../rewards/offers';
import { activeQuestions } from './questions';
import { toPlace } from './view';

import type { Db } from '../database/tables';
import type { Caller } from '../http/caller';
import type { PlaceDetail } from '@quietword/contract';

/** In the order asked for, without those that the caller may not see. */
export async function readDetails(db: Db, caller: Caller, wantedIds: string[]): Promise<PlaceDetail[]> {
    const ids = wantedIds.filter(isId);
    if (ids.length === 0) return [];
    const [places, questions, offers] = await Promise.all([
        visiblePlaces(db, caller).where('id', 'in', ids).execute(),
        activeQuestions(db, ids),
        shownOffers(db, ids, caller.id)
    ]);
    return places
        .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
        .map((place) => ({
            ...toPlace(place, caller),
            questions: questions.filter(({ placeId }) => placeId === place.id),
            offer: offers.find(({ placeId }) => placeId === place.id) ?? null
        }));
}
