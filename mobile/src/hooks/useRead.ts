import { useMemo } from 'react';

import {
    keepPreviousData,
    type QueryClient,
    useInfiniteQuery,
    useQuery,
    type UseQueryResult
} from '@tanstack/react-query';

import { call } from '@util/account/session';

import type { Page, RouteName } from '@quietword/contract';
import type { Reply, Request } from '@util/api/client';

interface ReadOptions {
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

type ListRoute = { [Name in RouteName]: Reply<Name> extends Page<unknown> ? Name : never }[RouteName];
type ItemOf<Name extends ListRoute> = Reply<Name> extends Page<infer Item> ? Item : never;

function queryOptions({ keepPrevious, ...options }: ReadOptions): object {
    return { ...options, placeholderData: keepPrevious ? keepPreviousData : undefined };
}

/** A cached GET. Its query key is `[name, request]`. */
export function useRead<Name extends RouteName>(
    name: Name,
    request: Request<Name>,
    options: ReadOptions = {}
): UseQueryResult<Reply<Name>> {
    return useQuery({ queryKey: [name, request], queryFn: () => call(name, request), ...queryOptions(options) });
}

/** A cached list that continues by cursor. Its query key is `[name, request, 'pages']`. */
export function useReadPages<Name extends ListRoute>(
    name: Name,
    request: Request<Name> & { query: object },
    options: ReadOptions = {}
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
export function refreshReads(reads: QueryClient, names: RouteName[]): Promise<void> {
    return reads.invalidateQueries({ predicate: ({ queryKey }) => names.includes(queryKey[0] as RouteName) });
}
