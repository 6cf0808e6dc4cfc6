import { promiseOf } from '@quietword/client/rating/promise';

import { useTracker } from '@providers/TrackerProvider';

import { push } from '@util/navigation/navigate';

import { useDraftChange } from './useRatingDraft';

import type { PlaceDetail } from '@quietword/contract';

/** A card's first star. It asks for the position, which settles while the guest goes on. */
export function useStartRating(place: PlaceDetail, spotCode: string | undefined): (score: number) => void {
    const change = useDraftChange();
    const tracker = useTracker();

    return (score) => {
        change(place.id, { score, spotCode, promised: promiseOf(place.offer) });
        void tracker.request();
        push('Rate', { placeId: place.id, step: 'questions', spotCode });
    };
}
