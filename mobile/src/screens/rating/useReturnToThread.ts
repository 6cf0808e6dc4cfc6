import { type Earlier, useEarlierCall, useEarlierRating } from './useEarlierRating';

/** Where a second scan leads. An open call comes first, since somebody is waiting on it. */
export function useReturnToThread(placeId: string, spotCode: string | undefined): Earlier | null {
    const rating = useEarlierRating(placeId, spotCode);
    return useEarlierCall(placeId, spotCode) ?? rating;
}
