import { createContext, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { rangeKey } from '@quietword/client/sync/sync';
import { CommonActions } from '@react-navigation/native';

import { filterIn, isInboxRoute, paramsOf } from '@util/navigation/inboxAddress';
import { navigationRef } from '@util/navigation/navigate';

import type { FeedbackFilter } from '@quietword/contract';

type Filtering = [filter: FeedbackFilter, setFilter: (filter: FeedbackFilter) => void];

export const InboxFilterContext = createContext<Filtering>([{}, () => undefined]);

function openRoute(): { key: string; params?: object } | undefined {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    return route && isInboxRoute(route) ? route : undefined;
}

function writeAddress(filter: FeedbackFilter): void {
    const route = openRoute();
    if (route) navigationRef.dispatch({ ...CommonActions.setParams(paramsOf(filter)), source: route.key });
}

/** The Inbox's filters. The address of the Inbox, or of the open thread, carries them, so that a reload keeps them. */
export function useInboxFilter(): Filtering {
    const [filter, setFilter] = useState(() => filterIn(openRoute()?.params));

    const followAddress = useEffectEvent(() => {
        const route = openRoute();
        const given = filterIn(route?.params);
        if (!route || rangeKey(given) === rangeKey(filter)) return;
        if (Object.keys(given).length > 0) setFilter(given);
        else writeAddress(filter);
    });
    useEffect(() => navigationRef.addListener('state', () => followAddress()), []);

    return useMemo(
        () => [
            filter,
            (next) => {
                setFilter(next);
                writeAddress(next);
            }
        ],
        [filter]
    );
}
