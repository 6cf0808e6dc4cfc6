import { useEffect, useMemo, useState } from 'react';

import { ApiError } from '@quietword/client/api/ApiError';
import { serverNow } from '@quietword/client/api/serverClock';
import { type Coordinates, distanceMetres, limits, type Place } from '@quietword/contract';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import { type PagedSource, useApiPages } from '@hooks/useApi';
import { useIsOffline } from '@hooks/useIsOffline';

import { call } from '@util/account/session';
import { isStillListed, missingFrom, nearestFirst, type PlaceFilter, searchSaved } from '@util/places/nearby';

const SEARCH_AGAIN_METRES = 100;
const DETAILS_FRESH_MS = 60_000;

/** Follows the origin in strides, so that a wandering fix neither refetches the list nor shakes the map. */
export function useAnchor(origin: Coordinates | null): Coordinates | null {
    const [anchor, setAnchor] = useState<Coordinates | null>(null);
    if (origin && (!anchor || distanceMetres(anchor, origin) > SEARCH_AGAIN_METRES)) {
        setAnchor({ lat: origin.lat, lng: origin.lng });
    }
    return origin && anchor;
}

/** The server's places around a point or, while it hasn't answered, the saved ones. */
export function useNearbyPlaces(
    anchor: Coordinates | null,
    filter: PlaceFilter,
    options?: { keepPrevious: boolean }
): PagedSource<Place> {
    const queryClient = useQueryClient();
    const isOffline = useIsOffline();
    const query = { lat: 0, lng: 0, ...anchor, ...filter };
    const answer = useApiPages('findPlaces', { query }, { ...options, enabled: anchor !== null });
    const items = useMemo(() => answer.items.filter((place) => isStillListed(place, serverNow())), [answer.items]);
    const found = { ...answer, items };

    useEffect(() => {
        if (!isOffline) void saveDetails(queryClient, items);
    }, [queryClient, items, isOffline]);

    const isUnanswered = found.isLoading || (found.error instanceof ApiError && found.error.isTransient);
    if (!anchor || found.items.length > 0 || !isUnanswered) return found;

    const saved = savedPlaces(queryClient);
    const matches = nearestFirst(searchSaved(saved, anchor, filter, serverNow()), anchor);
    // With no signal, the saved places are the whole answer, also when none of them matches.
    const isFinal = (isOffline || !found.isLoading) && searchSaved(saved, anchor, {}, serverNow()).length > 0;
    return isFinal ? { ...found, items: matches, isLoading: false, error: null } : { ...found, items: matches };
}

const keyOf = (id: string): unknown[] => ['getPlace', { params: { id } }];

function savedPlaces(queryClient: QueryClient): Place[] {
    return queryClient.getQueriesData<Place>({ queryKey: ['getPlace'] }).flatMap(([, place]) => place ?? []);
}

/** Takes the places that have left the server's unfiltered answer out of the offline search too. */
export function useForgetUnlisted(anchor: Coordinates | null, { items, isLoading, error }: PagedSource<Place>): void {
    const queryClient = useQueryClient();
    const isAnswered = !useIsOffline() && !isLoading && !error;

    useEffect(() => {
        if (!anchor || !isAnswered) return;
        for (const { id } of missingFrom(items, savedPlaces(queryClient), anchor)) {
            queryClient.removeQueries({ queryKey: keyOf(id), type: 'inactive' });
        }
    }, [queryClient, anchor, items, isAnswered]);
}

/** Keeps the listed places' questions and offers, so that they open at once and can be rated with no signal. */
async function saveDetails(queryClient: QueryClient, places: Place[]): Promise<void> {
    const ids = places
        .map(({ id }) => id)
        .filter((id) => Date.now() - (queryClient.getQueryState(keyOf(id))?.dataUpdatedAt ?? 0) > DETAILS_FRESH_MS)
        .slice(0, limits.pageSize)
        .join(',');
    if (ids === '') return;

    // After a failure, each place still loads when it is opened.
    await queryClient.prefetchQuery({
        queryKey: ['getPlaces', ids],
        gcTime: 0,
        async queryFn() {
            const { items } = await call('getPlaces', { query: { ids } });
            items.reverse().forEach((place) => queryClient.setQueryData(keyOf(place.id), place));
            return null;
        }
    });
}
