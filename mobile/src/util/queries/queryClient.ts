import { ApiError } from '@quietword/client/api/ApiError';
import { storageKey } from '@quietword/client/storage/collection';
import { withinBudget } from '@quietword/client/storage/withinBudget';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
    type PersistedClient,
    persistQueryClientRestore,
    persistQueryClientSubscribe
} from '@tanstack/react-query-persist-client';

import { deviceStorage } from '../storage/deviceStorage';

import type { RouteName } from '@quietword/contract';

const STORED_CHARACTERS = 600_000;

/** What can be read offline. */
const STORED_QUERIES: RouteName[] = [
    'getSite',
    'listRewards',
    'listMyPlaces',
    'listWorkplaces',
    'getWaiting',
    'getInboxSummary',
    'listOffers',
    'getPlace',
    'findPlaces',
    'getReport'
];

export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            // The socket, not the device, tells whether the server is there. See AccountProvider.
            queries: {
                networkMode: 'always',
                // What is stored for offline use comes from here, so nothing is dropped while the app runs.
                gcTime: Infinity,
                retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isTransient
            },
            mutations: { networkMode: 'always', gcTime: 0 }
        }
    });
}

function serialize(client: PersistedClient): string {
    // The newest of each kind come first, then the second newest, so that no kind crowds out another.
    const seen = new Map<unknown, number>();
    const ranked = [...client.clientState.queries]
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .map((query) => {
            const [name] = query.queryKey;
            const rank = (seen.get(name) ?? 0) + 1;
            seen.set(name, rank);
            // A list of places is only useful with the details of the places in it.
            return { rank: name === 'getPlace' ? rank / 50 : rank, query };
        })
        .sort((a, b) => a.rank - b.rank)
        .map(({ query }) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
    return JSON.stringify({
        ...client,
        clientState: { mutations: [], queries: withinBudget(ranked, STORED_CHARACTERS) }
    });
}

/** Restores an account's cached queries and keeps storing them. Resolves to the way to stop. */
export async function persistQueries(queryClient: QueryClient, userId: string): Promise<() => void> {
    let isOpen = true;
    const persister = createAsyncStoragePersister({
        key: storageKey(userId, 'cache', 'reads'),
        serialize,
        storage: {
            getItem: (key) => deviceStorage.getItem(key),
            removeItem: (key) => deviceStorage.removeItem(key),
            // A throttled write must not bring the cache back after sign-out.
            setItem: async (key, value) => (isOpen ? deviceStorage.setItem(key, value) : undefined)
        }
    });
    await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
    const unsubscribe = persistQueryClientSubscribe({
        queryClient,
        persister,
        dehydrateOptions: {
            shouldDehydrateQuery: ({ queryKey, state }) =>
                state.data !== undefined && STORED_QUERIES.includes(queryKey[0] as RouteName)
        }
    });
    return () => {
        isOpen = false;
        unsubscribe();
    };
}
