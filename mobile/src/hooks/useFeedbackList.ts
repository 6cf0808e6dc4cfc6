import { useMemo } from 'react';

import { newestFirst } from '@quietword/client/sync/cache';
import { rangeKey } from '@quietword/client/sync/sync';
import { type Feedback, type FeedbackFilter, matchesFilter } from '@quietword/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import type { PagedSource } from './useApi';

/** The cached feedback that matches a filter, as far as paging has reached. Socket events keep it live. */
export function useFeedbackList(filter: FeedbackFilter): PagedSource<Feedback> {
    const { conversations, user } = useAccount();
    const key = rangeKey(filter);
    const feedback = useStore(conversations.cache, (cache) => cache.feedback);
    const range = useStore(conversations.cache, (cache) => cache.ranges[key]);
    const first = useQuery({
        queryKey: ['listFeedback', key],
        queryFn: () => conversations.sync.loadPage(filter, 'first').then(() => null)
    });
    const next = useMutation({ mutationFn: () => conversations.sync.loadPage(filter, 'next') });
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
