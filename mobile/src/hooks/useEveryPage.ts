import { useEffect } from 'react';

import type { PagedSource } from './useApi';

/** Loads a list to its end, for a screen that picks from it rather than scrolls it. */
export function useEveryPage<Item>(source: PagedSource<Item>): PagedSource<Item> {
    useEffect(() => {
        if (!source.error) source.loadMore();
    });
    return source;
}
