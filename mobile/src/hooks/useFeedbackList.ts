import { useMemo } from 'react';

import { type Feedback, type FeedbackFilter, matchesFilter } from '@quietword/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import { newestFirst } from '@util/loop/cache';
import { rangeKey } from '@util/loop/sync';

import type { PagedSource } from './useRead';

/** The cached feedback that matches a filter, as far as paging has reached. Socket events keep it live. */
export function useFeedbackList(filter: FeedbackFilter): PagedSource<Feedback> {
    const { loop, user } = useAccount();
    const key = rangeKey(filter);
    const feedback = useStore(loop.cache, (cache) => cache.feedback);
    const range = useStore(loop.cache, (cache) => cache.ranges[key]);
    const first = useQuery({
        queryKey: ['listFeedback', key],
        queryFn: () => loop.sync.loadPage(filter, 'first').then(() => null)
    });
    const next = useMutation({ mutationFn: () => loop.sync.loadPage(filter, 'next') });
    const items = useMemo(() => {
        const edge = range?.nextCursor ? range.oldest : undefined;
        return [...feedback.values()]
            .filter((item) => matchesFilter(item, filter, user.id) && (!edge || newestFirst(item, edge) <= 0))
            .sort(newestFirst);
    }, [feedback, filter, range, user.id]);

    return {
        items,
        isLoading: first.isLoading,
        error: first.error,
        isLoadingMore: next.isPending,
        loadMore: () => void (range?.nextCursor && !next.isPending && next.mutate()),
        refresh: first.refetch
    };
}
