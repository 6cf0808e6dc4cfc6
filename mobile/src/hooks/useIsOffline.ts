import { useSyncExternalStore } from 'react';

import { useOptionalAccount } from '@providers/AccountProvider';

const never = () => (): void => undefined;

/** True when the server has been slow or out of reach for a moment, whether it or the network is at fault. */
export function useIsOffline(): boolean {
    const conversations = useOptionalAccount()?.conversations;
    const connection = conversations?.connection.store;
    const isCut = useSyncExternalStore(
        connection?.subscribe ?? never,
        () => connection?.getState().status === 'offline'
    );
    const isLate = useSyncExternalStore(
        conversations?.isLate.subscribe ?? never,
        () => conversations?.isLate.getState() === true
    );
    return isCut || isLate;
}
