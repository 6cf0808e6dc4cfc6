import { useEffect } from 'react';

import type { PagedSource } from './useApi';

/** Goes on to the end of a list that is known to be short. */
export function useAllPages<Item>(source: PagedSource<Item>): PagedSource<Item> {
    const { error, loadMore } = source;
    useEffect(() => {
        if (!error) loadMore();
    });
    return source;
}
