import { useEffect, useEffectEvent, useMemo } from 'react';

import { listOf, rangeKey } from '@quietword/client/sync/sync';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import type { PagedSource } from './useApi';
import type { Feedback, FeedbackFilter } from '@quietword/contract';

/** A shorter list may not scroll, so nothing else would ask for its next page. */
const SCREENFUL = 15;

/** The cached feedback that matches a filter, as far as paging has reached. Socket events keep it live. */
export function useFeedbackList(filter: FeedbackFilter): PagedSource<Feedback> {
    const { cache, connection, sync } = useAccount().conversations;
    const key = rangeKey(filter);
    const feedback = useStore(cache, (state) => state.feedback);
    const ranges = useStore(cache, (state) => state.ranges);
    const generation = useStore(cache, (state) => state.generation);
    const isOnline = useStore(connection.store, ({ status }) => status === 'online');
    const first = useQuery({
        queryKey: ['listFeedback', key, generation],
        queryFn: () => sync.loadPage(filter, 'first').then(() => null)
    });
    const next = useMutation({ mutationKey: [key], mutationFn: () => sync.loadPage(filter, 'next') });
    const items = useMemo(() => listOf({ feedback, ranges }, filter), [feedback, ranges, filter]);
    const cursor = ranges[key]?.nextCursor;
    const loadMore = (): void => void (cursor && !next.isPending && next.mutate());

    const resume = useEffectEvent(() => next.error && loadMore());
    useEffect(() => void (isOnline && resume()), [isOnline]);

    const fill = useEffectEvent(loadMore);
    const needsMore = items.length < SCREENFUL && !next.isPending && !next.error;
    useEffect(() => void (needsMore && fill()), [needsMore, cursor]);

    return {
        items,
        isLoading: first.isLoading || (items.length === 0 && Boolean(cursor)),
        error: first.error ?? next.error,
        isLoadingMore: next.isPending,
        loadMore,
        refresh: () => first.refetch().then(() => next.error && loadMore())
    };
}
