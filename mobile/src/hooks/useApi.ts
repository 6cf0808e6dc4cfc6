import { useCallback, useMemo } from 'react';

import {
    keepPreviousData,
    type QueryClient,
    useInfiniteQuery,
    useQuery,
    useQueryClient,
    type UseQueryResult
} from '@tanstack/react-query';

import { call } from '@util/account/session';

import type { Reply, Request } from '@quietword/client/api/client';
import type { Page, RouteName } from '@quietword/contract';

interface QueryOptions {
    enabled?: boolean;
    /** Shows the last request's data while a changed one loads. */
    keepPrevious?: boolean;
    staleTime?: number;
}

/** What a list needs, wherever its items come from. */
export interface PagedSource<Item> {
    items: Item[];
    isLoading: boolean;
    error: unknown;
    isLoadingMore: boolean;
    loadMore: () => void;
    refresh: () => Promise<unknown>;
}

export type ListRoute = { [Name in RouteName]: Reply<Name> extends Page<unknown> ? Name : never }[RouteName];
export type ItemOf<Name extends ListRoute> = Reply<Name> extends Page<infer Item> ? Item : never;

function queryOptions({ keepPrevious, ...options }: QueryOptions): object {
    return { ...options, placeholderData: keepPrevious ? keepPreviousData : undefined };
}

/** A cached GET. Its query key is `[name, request]`. */
export function useApi<Name extends RouteName>(
    name: Name,
    request: Request<Name>,
    options: QueryOptions = {}
): UseQueryResult<Reply<Name>> {
    return useQuery({ queryKey: [name, request], queryFn: () => call(name, request), ...queryOptions(options) });
}

/** A cached list that continues by cursor. Its query key is `[name, request, 'pages']`. */
export function useApiPages<Name extends ListRoute>(
    name: Name,
    request: Request<Name> & { query: object },
    options: QueryOptions = {}
): PagedSource<ItemOf<Name>> {
    const { data, error, isLoading, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
        useInfiniteQuery({
            queryKey: [name, request, 'pages'],
            queryFn: ({ pageParam }) => {
                const query = { ...request.query, cursor: pageParam ?? undefined };
                return call(name, { ...request, query }) as Promise<Page<ItemOf<Name>>>;
            },
            initialPageParam: null as string | null,
            getNextPageParam: ({ nextCursor }) => nextCursor,
            ...queryOptions(options)
        });
    const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

    return {
        items,
        isLoading,
        error,
        isLoadingMore: isFetchingNextPage,
        loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
        refresh: refetch
    };
}

/** Marks every read of these routes as outdated, and fetches those that are on screen. */
export function refreshQueries(queryClient: QueryClient, names: RouteName[]): Promise<void> {
    return queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.includes(queryKey[0] as RouteName) });
}

/** `refreshQueries`, for a component. */
export function useRefresh(): (names: RouteName[]) => Promise<void> {
    const queryClient = useQueryClient();
    return useCallback((names) => refreshQueries(queryClient, names), [queryClient]);
}
