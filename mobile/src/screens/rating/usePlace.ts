import { failedWith } from '@quietword/client/api/ApiError';
import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@hooks/useApi';

import type { Page, Place, PlaceDetail } from '@quietword/contract';

interface KnownPlace {
    place: PlaceDetail | undefined;
    /** Its questions and offer are still on their way. */
    isLoading: boolean;
    error: unknown;
    refetch: () => unknown;
}

function listed(queryClient: QueryClient, id: string): PlaceDetail | undefined {
    const place = queryClient
        .getQueriesData<InfiniteData<Page<Place>>>({ queryKey: ['findPlaces'] })
        .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
        .find((item) => item.id === id);
    return place && { ...place, questions: [], offer: null };
}

/** A place's details or, when the signal went before they came, what Nearby knew of it. That is enough to rate it. */
export function usePlace(id: string, staleTime = 0): KnownPlace {
    const queryClient = useQueryClient();
    const { data, isLoading, error, refetch } = useApi('getPlace', { params: { id } }, { staleTime });
    const place = failedWith(error, 'not_found') ? undefined : (data ?? listed(queryClient, id));
    return { place, isLoading, error, refetch };
}
