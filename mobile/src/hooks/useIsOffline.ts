import { useSyncExternalStore } from 'react';

import { useOptionalAccount } from '@providers/AccountProvider';

const never = () => (): void => undefined;

/** True when the server has been out of reach for a moment, whether the network or the server is at fault. */
export function useIsOffline(): boolean {
    const store = useOptionalAccount()?.loop.connection.store;
    return useSyncExternalStore(store?.subscribe ?? never, () => store?.getState().status === 'offline');
}
