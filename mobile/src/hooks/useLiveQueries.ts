import { useEffect } from 'react';

import { AppState } from 'react-native';

import { failedWith } from '@quietword/client/api/ApiError';
import NetInfo from '@react-native-community/netinfo';
import debounce from 'lodash.debounce';

import { useAccount } from '@providers/AccountProvider';

import { call, keepUser } from '@util/account/session';

import { refreshQueries, useApiPages } from './useApi';
import { useSocketProbe } from './useSocketProbe';

import type { Role, RouteName } from '@quietword/contract';

/** A guest's rating moves a place's average, and may use up its offer. */
const CHANGED_BY_FEEDBACK: Record<Role, RouteName[]> = {
    consumer: ['listRewards', 'findPlaces', 'getPlace', 'getCard'],
    business: ['getWaiting', 'getInboxSummary', 'getReport', 'listOffers', 'listMyPlaces'],
    operator: []
};
const GATHER_MS = 500;

// The socket's heartbeat is the probe. NetInfo's own would call Google on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the socket awake and the cached queries current, as the network, the app and the feedback change. */
export function useLiveQueries(): void {
    const { conversations, queryClient, user } = useAccount();
    const role = user.role ?? 'consumer';
    useSocketProbe();
    // The Wallet must be there offline, also for a guest who has never opened it.
    useApiPages('listRewards', { query: {} }, { enabled: role === 'consumer' });

    useEffect(() => {
        const { connection } = conversations;
        const refreshAll = (): void => void queryClient.invalidateQueries({}, { cancelRefetch: false });
        const refreshChanged = debounce(() => refreshQueries(queryClient, CHANGED_BY_FEEDBACK[role]), GATHER_MS, {
            maxWait: 4 * GATHER_MS
        });
        const appState = AppState.addEventListener('change', (state) => state === 'active' && refreshAll());
        const stops = [
            () => appState.remove(),
            refreshChanged.cancel,
            NetInfo.addEventListener(({ isConnected }) =>
                isConnected === false ? connection.restart() : connection.check()
            ),
            conversations.listen(({ event }) => void (event.startsWith('feedback:') && refreshChanged())),
            conversations.cache.subscribe(({ generation }, before) => {
                // What was read about a place goes too, when the user has left its team.
                if (role === 'business' && generation !== before.generation)
                    queryClient.removeQueries({ type: 'inactive' });
            }),
            connection.store.subscribe(({ status }) => {
                if (status !== 'online') return;
                refreshAll();
                call('getMe', {}).then(keepUser, console.warn);
            }),
            queryClient.getQueryCache().subscribe((change) => {
                if (change.type === 'updated' && change.action.type === 'failed') {
                    if (failedWith(change.action.error, 'offline')) connection.check();
                }
            })
        ];
        return () => stops.forEach((stop) => stop());
    }, [conversations, queryClient, role]);
}
